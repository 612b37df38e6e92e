import {SESSION_ENDED_CLOSE_CODE, type Language} from '@halqa/contract';
import type {WebSocket} from '@fastify/websocket';
import {and, eq, gt, max, sql} from 'drizzle-orm';
import {isSessionActive} from '../accounts/sessions';
import {sessions, users} from '../accounts/tables';
import {equalsAny} from '../database/queries';
import type {Context} from '../runtime/context';
import {isRecipient, selectValidNotifications} from './notificationQueries';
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

  function findRecipients(sequences: number[]) {
    const language = sql<Language>`coalesce(${devices.locale}, ${users.locale})`;
    return database
      .select({
        sequence: notifications.sequence,
        language,
        tokenHashes: sql<string[]>`json_agg(${sessions.tokenHash})`,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .leftJoin(devices, eq(devices.sessionTokenHash, sessions.tokenHash))
      .innerJoin(
        notifications,
        and(equalsAny(notifications.sequence, sequences), isRecipient),
      )
      .where(isActiveAmong([...socketsBySession.keys()]))
      .groupBy(notifications.sequence, language);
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
      const recipients =
        rows.length > 0
          ? await findRecipients(rows.map(row => row.notification.sequence))
          : [];
      for (const row of rows) {
        const {sequence} = row.notification;
        for (const {language, tokenHashes} of recipients.filter(
          group => group.sequence === sequence,
        )) {
          const message = JSON.stringify(renderNotification(row, language));
          for (const tokenHash of tokenHashes) {
            socketsBySession
              .get(tokenHash)
              ?.forEach(socket => socket.send(message));
          }
        }
        deliveredSequence = sequence;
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
