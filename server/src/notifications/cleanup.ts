import {and, eq, isNotNull, lte, ne} from 'drizzle-orm';
import type {Transaction} from '../database/connection';
import {addMilliseconds, DAY_MS} from '../runtime/clock';
import type {Context} from '../runtime/context';
import {notifications} from './tables';

const RETENTION_MS = 60 * DAY_MS;

/** Notifications created before this instant are no longer listed. */
export function getRetentionStart(now: Date): Date {
  return addMilliseconds(now, -RETENTION_MS);
}

/** Broadcasts stay: their keys prevent a second "new" notification. */
export async function deleteOldNotifications({database, clock}: Context) {
  await database
    .delete(notifications)
    .where(
      and(
        isNotNull(notifications.userId),
        lte(notifications.createdAt, getRetentionStart(clock.now())),
      ),
    );
}

/** Cancellations stay, for applicants who have not received them yet. */
export async function deleteEventNotifications(
  transaction: Transaction,
  eventId: string,
) {
  await transaction
    .delete(notifications)
    .where(
      and(
        eq(notifications.eventId, eventId),
        ne(notifications.type, 'cancelled'),
      ),
    );
}
