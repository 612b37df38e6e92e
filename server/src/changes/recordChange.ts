import type {Change} from '@halqa/contract';
import {and, eq, sql} from 'drizzle-orm';
import type {Executor} from '../database/connection';
import {formatDay} from '../runtime/clock';
import {changes} from './tables';

type ChangeRecord = Change & {wasPublic: boolean; hiddenUntil?: Date | null};

/** Inserts no row for an item that has never been public. */
export async function recordChange(
  executor: Executor,
  {wasPublic, hiddenUntil = null, ...change}: ChangeRecord,
  changedAt: Date,
) {
  const row = {...change, hiddenUntil, changedOn: formatDay(changedAt)};
  if (wasPublic) {
    await executor
      .insert(changes)
      .values(row)
      .onConflictDoUpdate({
        target: [changes.id, changes.type],
        // A change already recorded for a future day must still be listed on that day.
        set: {
          ...row,
          changedOn: sql`greatest(${changes.changedOn}, ${row.changedOn})`,
        },
      });
  } else {
    // changedOn is kept: the day on which a hidden item changes is not public.
    await executor
      .update(changes)
      .set({version: change.version, hiddenUntil})
      .where(and(eq(changes.id, change.id), eq(changes.type, change.type)));
  }
}
