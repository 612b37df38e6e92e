import {
  buildRoutePath,
  liveMessageSchema,
  SESSION_ENDED_CLOSE_CODE,
  SOCKET_PROTOCOL,
  type LiveMessage,
} from '@halqa/contract';
import {getBackoffMs, ignoreFailure} from '../../utils/async';

/** When a handler rejects, the socket reconnects, and so onStateChange runs again. */
type SocketHandlers = {
  /** Called when a connection opens or fails to, and when the server ends the session. */
  onStateChange(): Promise<void>;
  onMessage(message: LiveMessage): Promise<void>;
};

/** Keeps a socket open, reconnecting with backoff, until the result is called. */
export function openLiveSocket(
  apiUrl: string,
  token: string,
  handlers: SocketHandlers,
) {
  const url = apiUrl.replace(/^http/, 'ws') + buildRoutePath('openLiveSocket');
  let currentSocket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect() {
    const socket = new WebSocket(url, [SOCKET_PROTOCOL, token]);
    currentSocket = socket;
    let hasOpened = false;
    socket.onopen = () => {
      hasOpened = true;
      handlers.onStateChange().then(
        () => {
          failureCount = 0;
        },
        () => socket.close(),
      );
    };
    socket.onmessage = ({data}) => {
      // A newer server may send a type that this version does not know.
      const {data: message} = liveMessageSchema.safeParse(JSON.parse(data));
      if (message) {
        handlers.onMessage(message).catch(() => socket.close());
      }
    };
    socket.onclose = ({code}) => {
      failureCount += 1;
      reconnectTimer = setTimeout(connect, getBackoffMs(failureCount));
      // Some networks block WebSockets and let requests through.
      if (!hasOpened || code === SESSION_ENDED_CLOSE_CODE) {
        handlers.onStateChange().catch(ignoreFailure);
      }
    };
  }

  connect();
  return function closeSocket() {
    clearTimeout(reconnectTimer);
    currentSocket.onopen = null;
    currentSocket.onmessage = null;
    currentSocket.onclose = null;
    currentSocket.close();
  };
}
