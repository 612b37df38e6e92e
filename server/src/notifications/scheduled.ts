import {and, lte, or} from 'drizzle-orm';
import {events} from '../events/tables';
import {addMilliseconds, formatDay} from '../runtime/clock';
import type {Context} from '../runtime/context';
import {queueConditions} from '../stories/moderation';
import {stories} from '../stories/tables';
import {publishNotifications, type NewNotification} from './publishing';
import {
  getReminderKey,
  REMINDER_LEAD_MS,
  isEventStartingAfter,
} from './reminders';

// Morning from Morocco to the Gulf.
const DAILY_COUNT_UTC_HOUR = 7;

async function findDueReminders(
  {database}: Context,
  now: Date,
): Promise<NewNotification[]> {
  const rows = await database
    .select({id: events.id, startsAt: events.startsAt})
    .from(events)
    .where(
      and(
        isEventStartingAfter(now),
        lte(events.startsAt, addMilliseconds(now, REMINDER_LEAD_MS)),
      ),
    );
  return rows.map(event => ({
    type: 'reminder',
    key: getReminderKey(event),
    eventId: event.id,
    eventStartsAt: event.startsAt,
  }));
}

/**
 * Also written when the count is 0, and then shown to nobody. Otherwise the row
 * would appear, and record the minute, when the day's first story arrived.
 */
async function buildDailyCount(
  {database}: Context,
  now: Date,
): Promise<NewNotification[]> {
  if (now.getUTCHours() < DAILY_COUNT_UTC_HOUR) {
    return [];
  }
  const storyCount = await database.$count(
    stories,
    or(queueConditions.pending, queueConditions.reported),
  );
  return [{type: 'moderation', key: `waiting:${formatDay(now)}`, storyCount}];
}

/** Safe to run at any time and on several servers: every key is unique. */
export async function sendDueNotifications(context: Context) {
  const now = context.clock.now();
  const dueNotifications = [
    ...(await findDueReminders(context, now)),
    ...(await buildDailyCount(context, now)),
  ];
  await context.database.transaction(transaction =>
    publishNotifications(transaction, dueNotifications, now),
  );
}
