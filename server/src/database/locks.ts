import {sql} from 'drizzle-orm';
import type {Database, Transaction} from './connection';

/** Holds an advisory lock until the transaction ends. It writes nothing to disk. */
export async function acquireLock(transaction: Transaction, name: string) {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`,
  );
}

/** Runs action under a lock that PostgreSQL releases if this process dies. */
export async function runExclusively(
  database: Database,
  lock: {name: string; whenHeld: 'wait' | 'skip'},
  action: () => Promise<void>,
) {
  const client = await database.$client.connect();
  try {
    const lockFunction =
      lock.whenHeld === 'wait' ? 'pg_advisory_lock' : 'pg_try_advisory_lock';
    const {rows} = await client.query(
      `select ${lockFunction}(hashtextextended($1, 0)) as result`,
      [lock.name],
    );
    if (rows[0].result !== false) {
      await action();
    }
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
