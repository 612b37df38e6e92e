import {and, eq, inArray, sql} from 'drizzle-orm';
import {changes} from '../changes/tables';
import type {Transaction} from '../database/connection';
import {acquireLock} from '../database/locks';
import {stories} from './tables';

/**
 * A dump lists rows in storage order, where stories erased together would be
 * adjacent. Reinserting every deleted story's rows by id removes that grouping.
 */
export async function rewriteTombstones(transaction: Transaction) {
  await acquireLock(transaction, 'tombstones');
  const isDeleted = eq(stories.status, 'deleted');
  const deletedIds = transaction
    .select({id: stories.id})
    .from(stories)
    .where(isDeleted);
  for (const [table, condition] of [
    [changes, and(eq(changes.type, 'story'), inArray(changes.id, deletedIds))],
    [stories, isDeleted],
  ]) {
    await transaction.execute(
      sql`with removed as (delete from ${table} where ${condition} returning *)
        insert into ${table} select * from removed order by id`,
    );
  }
}
