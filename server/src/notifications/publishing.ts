import type {Transaction} from '../database/connection';
import {acquireLock} from '../database/locks';
import {equalsAny} from '../database/queries';
import {sendSignal} from '../database/signals';
import {notifications} from './tables';

// PostgreSQL accepts 65,535 parameters in one statement.
const ROWS_PER_INSERT = 1_000;

export type NewNotification = Omit<
  typeof notifications.$inferInsert,
  'createdAt'
>;

/** Skips each notification whose key was published before. */
export async function publishNotifications(
  transaction: Transaction,
  newNotifications: NewNotification[],
  createdAt: Date,
) {
  if (newNotifications.length === 0) {
    return;
  }
  // Sequences must commit in order, or a reader's cursor could skip one.
  await acquireLock(transaction, 'notifications');
  // A conflicting insert would use up a sequence number on every sweep, and the
  // sequence of an urgent report would then reveal the minute it was sent.
  const publishedRows = await transaction
    .select({key: notifications.key})
    .from(notifications)
    .where(
      equalsAny(
        notifications.key,
        newNotifications.map(({key}) => key),
      ),
    );
  const publishedKeys = new Set(publishedRows.map(({key}) => key));
  const rows = newNotifications
    .filter(({key}) => !publishedKeys.has(key))
    .map(notification => ({...notification, createdAt}));
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await transaction
      .insert(notifications)
      .values(rows.slice(start, start + ROWS_PER_INSERT));
  }
  if (rows.length > 0) {
    await sendSignal(transaction, 'notification_added');
  }
}
