import {once} from 'node:events';
import {buildRoutePath, SOCKET_PROTOCOL} from '@halqa/contract';
import {WebSocket} from 'ws';

/** Connects to /live as the app does, and collects the notifications that arrive. */
export async function openLiveSocket(
  origin: string,
  token: string,
  onMessage?: (message: object) => void,
) {
  const socket = new WebSocket(origin + buildRoutePath('openLiveSocket'), [
    SOCKET_PROTOCOL,
    token,
  ]);
  const messages = [];
  socket.on('message', data => {
    const message = JSON.parse(data.toString());
    if (message.type !== 'eventsChanged') {
      messages.push(message);
      onMessage?.(message);
    }
  });
  const closeCode = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');
  return {
    messages,
    closeCode,
    /** Delivery is ordered, so every earlier notification has arrived by then too. */
    async waitForMessage(type: string, id: string) {
      const findMessage = () =>
        messages.findLast(
          message => message.type === type && message.id === id,
        );
      while (!findMessage()) {
        await once(socket, 'message');
      }
      return findMessage();
    },
    close: () => socket.terminate(),
  };
}
