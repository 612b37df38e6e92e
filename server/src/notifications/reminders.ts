import {limits, type Language, type PlannedReminder} from '@halqa/contract';
import {and, eq, gt} from 'drizzle-orm';
import {events, type EventRow} from '../events/tables';
import {addMilliseconds, HOUR_MS} from '../runtime/clock';
import type {Context} from '../runtime/context';
import {renderEventAlert} from './rendering';

export const REMINDER_LEAD_MS = limits.reminderHours * HOUR_MS;

export function getReminderKey(
  event: Pick<EventRow, 'id' | 'startsAt'>,
): string {
  return `reminder:${event.id}:${event.startsAt.getTime()}`;
}

export function isEventStartingAfter(instant: Date) {
  return and(eq(events.status, 'published'), gt(events.startsAt, instant));
}

/** The reminders that are not due yet, for a phone to schedule. */
export async function listPlannedReminders(
  {database, clock}: Context,
  language: Language,
): Promise<PlannedReminder[]> {
  const rows = await database
    .select()
    .from(events)
    .where(isEventStartingAfter(addMilliseconds(clock.now(), REMINDER_LEAD_MS)))
    .orderBy(events.startsAt)
    .limit(limits.scheduledReminders);
  return rows.map(event => ({
    ...renderEventAlert('reminder', event, language),
    type: 'reminder',
    key: getReminderKey(event),
    showAt: addMilliseconds(event.startsAt, -REMINDER_LEAD_MS).toISOString(),
  }));
}
