import {once} from 'node:events';
import {afterAll, describe, expect, test, vi} from 'vitest';
import {WebSocket} from 'ws';
import {insertMember} from '../../../test/support/insertMember';
import {openLiveSocket} from '../../../test/support/liveSocket';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {DAY_MS, MINUTE_MS} from '../runtime/clock';

vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
afterAll(() => vi.useRealTimers());
const backend = await setUpBackend();

describe('the heartbeat', () => {
  test('closes the socket of a session that has expired', async () => {
    const socket = await openLiveSocket(
      backend.url,
      (await insertMember(backend)).token,
    );
    backend.clock.advanceBy(365 * DAY_MS);
    vi.advanceTimersByTime(MINUTE_MS);
    expect(await socket.closeCode).toBe(4401);
  });

  test('drops a socket that does not respond to a ping', async () => {
    const {token} = await insertMember(backend);
    const socket = new WebSocket(`${backend.url}/v1/live`, ['bearer', token], {
      autoPong: false,
    });
    await once(socket, 'open');
    vi.advanceTimersByTime(2 * MINUTE_MS);
    const [closeCode] = await once(socket, 'close');
    expect(closeCode).toBe(1006);
  });
});
