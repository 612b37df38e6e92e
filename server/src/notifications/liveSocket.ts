import {routes} from '@halqa/contract';
import type {WebSocket} from '@fastify/websocket';
import type {FastifyInstance} from 'fastify';
import pLimit from 'p-limit';
import {listenForSignals} from '../database/signals';
import {createAccessCheck} from '../http/access';
import {ApiError} from '../http/ApiError';
import type {PublicCache} from '../http/publicCache';
import {createRouteOptions} from '../http/registerRoutes';
import type {Context} from '../runtime/context';
import {createLiveDelivery} from './liveDelivery';

// Below the 60 s after which common proxies close an idle connection.
const HEARTBEAT_INTERVAL_MS = 50_000;

export async function registerLiveSocket(
  app: FastifyInstance,
  context: Context,
  publicCache: PublicCache,
) {
  const delivery = await createLiveDelivery(context);
  const socketsAwaitingPong = new WeakSet<WebSocket>();
  const runInOrder = pLimit(1);

  function scheduleTask(task: () => Promise<void>) {
    runInOrder(task).catch(error =>
      context.logger.error('Live delivery failed', error),
    );
  }

  /** Phones refetch on a message, and the write may have been another process's. */
  function scheduleDelivery(deliver: () => Promise<void>) {
    publicCache.clear();
    scheduleTask(deliver);
  }

  function pingSocket(socket: WebSocket) {
    if (socketsAwaitingPong.has(socket)) {
      socket.terminate();
    } else {
      socketsAwaitingPong.add(socket);
      socket.ping();
    }
  }

  app.route({
    ...createRouteOptions('openLiveSocket'),
    onRequest: createAccessCheck(context, routes.openLiveSocket.access),
    handler() {
      throw new ApiError('invalidInput', {upgrade: {code: 'required'}});
    },
    wsHandler(socket, {session}) {
      if (session) {
        socket.on('pong', () => socketsAwaitingPong.delete(socket));
        delivery.addSocket(session.tokenHash, socket);
      }
    },
  });

  const stopListening = await listenForSignals(context, {
    notification_added: () =>
      scheduleDelivery(delivery.deliverNewNotifications),
    events_changed: () => scheduleDelivery(delivery.announceEventChange),
    session_ended: () => scheduleTask(delivery.closeEndedSessions),
  });
  const heartbeat = setInterval(() => {
    app.websocketServer.clients.forEach(pingSocket);
    // Retries a delivery whose query failed.
    scheduleTask(delivery.deliverNewNotifications);
    // No signal covers a session that expires, or that ends during the handshake.
    scheduleTask(delivery.closeEndedSessions);
  }, HEARTBEAT_INTERVAL_MS);

  app.addHook('onClose', async () => {
    clearInterval(heartbeat);
    await stopListening();
    await runInOrder(async () => {});
  });
}
