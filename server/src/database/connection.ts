import {userInfo} from 'node:os';
import {drizzle} from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type {Logger} from '../runtime/logger';

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;

/** Adds the system user to a databaseUrl that names none: pg would read only $USER. */
export function addDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user') && !process.env.PGUSER) {
    url.searchParams.set('user', userInfo().username);
  }
  return url.href;
}

export function createDatabase(databaseUrl: string, logger: Logger) {
  const pool = new pg.Pool({
    connectionString: addDefaultUser(databaseUrl),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: POOL_SIZE,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without both listeners a dropped connection would crash the process.
  pool.on('connect', client =>
    client.on('error', error =>
      logger.error('Database connection lost', error),
    ),
  );
  pool.on('error', () => {});

  const casing = 'snake_case';
  const database = drizzle({client: pool, casing});
  // Drizzle's own version never releases a connection whose BEGIN fails, so
  // each outage would shrink the pool until no request could be served.
  database.transaction = async (action, config) => {
    const client = await pool.connect();
    try {
      return await drizzle({client, casing}).transaction(action, config);
    } finally {
      client.release();
    }
  };
  return database;
}

export type Database = ReturnType<typeof createDatabase>;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Executor = Database | Transaction;
