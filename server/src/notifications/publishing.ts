import type {Transaction} from '../database/connection';
import {acquireLock} from '../database/locks';
import {sendSignal} from '../database/signals';
import {notifications} from './tables';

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
  // Sequences must commit in order, or a reader's cursor could pass one by.
  await acquireLock(transaction, 'notifications');
  const {rowCount} = await transaction
    .insert(notifications)
    .values(
      newNotifications.map(notification => ({...notification, createdAt})),
    )
    .onConflictDoNothing();
  if (rowCount) {
    await sendSignal(transaction, 'notification_added');
  }
}
