import {sql} from 'drizzle-orm';
import pg from 'pg';
import type {Context} from '../runtime/context';
import type {Executor} from './connection';

type Signal = 'notification_added' | 'session_ended' | 'events_changed';

const RECONNECT_DELAY_MS = 1_000;

/** Reaches every server process when the surrounding transaction commits. */
export async function sendSignal(executor: Executor, signal: Signal) {
  await executor.execute(sql`select pg_notify(${signal}, '')`);
}

/** Calls every handler after each connection, to cover signals missed meanwhile. */
export async function listenForSignals(
  {database, logger}: Context,
  handlers: Record<Signal, () => void>,
) {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  async function connect() {
    client = new pg.Client(database.$client.options);
    client.on('error', error => logger.error('Signal connection lost', error));
    client.on('notification', ({channel}) => handlers[channel as Signal]());
    client.once('end', () => {
      if (!isClosed) {
        reconnectTimer = setTimeout(connect, RECONNECT_DELAY_MS);
      }
    });
    try {
      await client.connect();
      for (const [signal, handler] of Object.entries(handlers)) {
        await client.query(`listen ${signal}`);
        handler();
      }
    } catch (error) {
      logger.error('Signal connection failed', error);
      await client.end();
    }
  }

  await connect();
  return async function stopListening() {
    isClosed = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
