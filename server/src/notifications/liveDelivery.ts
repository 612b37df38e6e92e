import {
  SESSION_ENDED_CLOSE_CODE,
  type Language,
  type LiveMessage,
} from '@halqa/contract';
import type {WebSocket} from '@fastify/websocket';
import {and, eq, gt, max, sql} from 'drizzle-orm';
import {isSessionActive} from '../accounts/sessions';
import {sessions, users} from '../accounts/tables';
import {equalsAny} from '../database/queries';
import type {Context} from '../runtime/context';
import {
  getSubscribedTypes,
  selectValidNotifications,
  type NotificationDetails,
} from './notificationQueries';
import {renderNotification} from './rendering';
import {devices, notifications} from './tables';

/** Sends new notifications to the sockets that this process holds. */
export async function createLiveDelivery({database, clock}: Context) {
  const socketsBySession = new Map<string, Set<WebSocket>>();
  const [latest] = await database
    .select({sequence: max(notifications.sequence)})
    .from(notifications);
  let deliveredSequence = latest?.sequence ?? 0;

  const isActiveAmong = (tokenHashes: string[]) =>
    and(
      equalsAny(sessions.tokenHash, tokenHashes),
      isSessionActive(clock.now()),
    );

  /** The connected sessions, grouped by all that decides what they receive. */
  function findAudiences() {
    const preferences = {
      language: sql<Language>`coalesce(${devices.locale}, ${users.locale})`,
      role: users.role,
      notifyEvents: users.notifyEvents,
      notifyQuizzes: users.notifyQuizzes,
    };
    return database
      .select({
        ...preferences,
        sessions: sql<
          [tokenHash: string, userId: string][]
        >`json_agg(array[${sessions.tokenHash}, ${users.id}::text])`,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .leftJoin(devices, eq(devices.sessionTokenHash, sessions.tokenHash))
      .where(isActiveAmong([...socketsBySession.keys()]))
      .groupBy(...Object.values(preferences));
  }
  type Audience = Awaited<ReturnType<typeof findAudiences>>[number];

  function sendToAudience(row: NotificationDetails, audience: Audience) {
    const {type, userId: recipientId} = row.notification;
    const isSubscribed = getSubscribedTypes(audience).includes(type);
    const recipients = audience.sessions.filter(([, userId]) =>
      recipientId === null ? isSubscribed : userId === recipientId,
    );
    if (recipients.length === 0) {
      return;
    }
    const message = JSON.stringify(renderNotification(row, audience.language));
    for (const [tokenHash] of recipients) {
      socketsBySession.get(tokenHash)?.forEach(socket => socket.send(message));
    }
  }

  return {
    addSocket(tokenHash: string, socket: WebSocket) {
      const sockets = socketsBySession.get(tokenHash) ?? new Set();
      socketsBySession.set(tokenHash, sockets.add(socket));
      socket.once('close', () => {
        sockets.delete(socket);
        if (sockets.size === 0) {
          socketsBySession.delete(tokenHash);
        }
      });
    },

    /** Calls must not overlap. */
    async deliverNewNotifications() {
      const rows = await selectValidNotifications(
        database,
        clock.now(),
        gt(notifications.sequence, deliveredSequence),
      ).orderBy(notifications.sequence);
      const audiences = rows.length > 0 ? await findAudiences() : [];
      for (const row of rows) {
        audiences.forEach(audience => sendToAudience(row, audience));
        deliveredSequence = row.notification.sequence;
      }
    },

    /** Goes to everyone: only applicants are notified, but any phone may hold a reminder. */
    async announceEventChange() {
      const message = JSON.stringify({
        type: 'eventsChanged',
      } satisfies LiveMessage);
      for (const sockets of socketsBySession.values()) {
        sockets.forEach(socket => socket.send(message));
      }
    },

    async closeEndedSessions() {
      const endedTokenHashes = new Set(socketsBySession.keys());
      const activeSessions = await database
        .select({tokenHash: sessions.tokenHash})
        .from(sessions)
        .where(isActiveAmong([...endedTokenHashes]));
      activeSessions.forEach(session =>
        endedTokenHashes.delete(session.tokenHash),
      );
      for (const tokenHash of endedTokenHashes) {
        socketsBySession
          .get(tokenHash)
          ?.forEach(socket => socket.close(SESSION_ENDED_CLOSE_CODE));
      }
    },
  };
}
