import {randomUUID} from 'node:crypto';
import {eq} from 'drizzle-orm';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';
import type {Database, Transaction} from './connection';
import {acquireLock} from './locks';

/** Runs insertRow unless table has this id, so that a repeated POST changes nothing. */
export async function insertRowOnce(
  database: Database,
  {
    table,
    id = randomUUID(),
  }: {table: PgTable & {id: PgColumn}; id: string | undefined},
  insertRow: (transaction: Transaction, id: string) => Promise<unknown>,
): Promise<string> {
  await database.transaction(async transaction => {
    await acquireLock(transaction, id);
    if ((await transaction.$count(table, eq(table.id, id))) === 0) {
      await insertRow(transaction, id);
    }
  });
  return id;
}
