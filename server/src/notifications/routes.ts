import type {notificationRoutes} from '@halqa/contract';
import {and, eq, gt, isNull, or} from 'drizzle-orm';
import {equalsAny} from '../database/queries';
import type {Handlers} from '../http/handlers';
import {createCursor, createOrdering, loadPage} from '../http/pagination';
import type {Context} from '../runtime/context';
import {getRetentionStart} from './cleanup';
import {
  getSubscribedTypes,
  selectValidNotifications,
} from './notificationQueries';
import {listPlannedReminders} from './reminders';
import {renderNotification} from './rendering';
import {devices, notifications} from './tables';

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
      const isSubscribedBroadcast = and(
        isNull(notifications.userId),
        equalsAny(notifications.type, getSubscribedTypes(user)),
      );
      const filters = and(
        or(isSubscribedBroadcast, eq(notifications.userId, user.id)),
        gt(notifications.createdAt, getRetentionStart(now)),
        gt(notifications.sequence, query.after),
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
