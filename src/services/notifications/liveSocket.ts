import {
  buildRoutePath,
  notificationSchema,
  SESSION_ENDED_CLOSE_CODE,
  SOCKET_PROTOCOL,
  type AppNotification,
} from '@halqa/contract';
import {getBackoffMs} from '../../utils/async';

type SocketHandlers = {
  /** Called on every connection, and when the server ends the session. */
  onStateChange(): void;
  onNotification(notification: AppNotification): void;
};

/** Keeps a socket open, reconnecting with backoff, until the result is called. */
export function openLiveSocket(
  apiUrl: string,
  token: string,
  handlers: SocketHandlers,
) {
  const url = apiUrl.replace(/^http/, 'ws') + buildRoutePath('openLiveSocket');
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect() {
    socket = new WebSocket(url, [SOCKET_PROTOCOL, token]);
    socket.onopen = () => {
      failureCount = 0;
      handlers.onStateChange();
    };
    socket.onmessage = ({data}) => {
      // A newer server may send a type that this version does not know.
      const {data: notification} = notificationSchema.safeParse(
        JSON.parse(data),
      );
      if (notification) {
        handlers.onNotification(notification);
      }
    };
    socket.onclose = ({code}) => {
      failureCount += 1;
      reconnectTimer = setTimeout(connect, getBackoffMs(failureCount));
      if (code === SESSION_ENDED_CLOSE_CODE) {
        handlers.onStateChange();
      }
    };
  }

  connect();
  return function closeSocket() {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
