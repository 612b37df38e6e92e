import type {notificationRoutes} from '@halqa/contract';
import {and, eq, gt, isNull, or, sql} from 'drizzle-orm';
import type {Handlers} from '../http/handlers';
import {createCursor, createOrdering, loadPage} from '../http/pagination';
import {addMilliseconds, DAY_MS} from '../runtime/clock';
import type {Context} from '../runtime/context';
import {isRecipient, selectValidNotifications} from './notificationQueries';
import {listPlannedReminders} from './reminders';
import {renderNotification} from './rendering';
import {devices, notifications} from './tables';

const LISTED_AGE_MS = 60 * DAY_MS;
const ordering = createOrdering(
  notifications.sequence,
  notifications.id,
  'desc',
);

export function createNotificationHandlers(
  context: Context,
): Handlers<typeof notificationRoutes> {
  const {database, clock} = context;
  return {
    async registerDevice({body, session}) {
      await database
        .insert(devices)
        .values({...body, sessionTokenHash: session.tokenHash})
        .onConflictDoUpdate({target: devices.sessionTokenHash, set: body});
      return {};
    },

    async unregisterDevice({session}) {
      await database
        .delete(devices)
        .where(eq(devices.sessionTokenHash, session.tokenHash));
      return {};
    },

    listMyNotifications({query, session: {user}}) {
      const now = clock.now();
      const filters = and(
        or(isNull(notifications.userId), eq(notifications.userId, user.id)),
        gt(notifications.createdAt, addMilliseconds(now, -LISTED_AGE_MS)),
        gt(notifications.sequence, query.after),
        sql`(select ${isRecipient} from users where users.id = ${user.id})`,
      );
      return loadPage(query, {
        loadRows: ({cursor, rowLimit}) =>
          selectValidNotifications(
            database,
            now,
            and(filters, ordering.isAfter(cursor)),
          )
            .orderBy(...ordering.columns)
            .limit(rowLimit),
        getCursor: ({notification}) =>
          createCursor(notification.sequence, notification.id),
        toItem: row => renderNotification(row, query.locale ?? user.locale),
      });
    },

    async listMyReminders({query, session: {user}}) {
      const items = user.notifyEvents
        ? await listPlannedReminders(context, query.locale ?? user.locale)
        : [];
      return {items, nextCursor: null};
    },
  };
}
