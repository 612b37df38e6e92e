import type {Change} from '@halqa/contract';
import {and, eq} from 'drizzle-orm';
import type {Executor} from '../database/connection';
import {formatDay} from '../runtime/clock';
import {changes} from './tables';

type ChangeRecord = Change & {wasPublic: boolean; hiddenUntil?: Date | null};

/** An item that was never public leaves no trace. */
export async function recordChange(
  executor: Executor,
  {wasPublic, hiddenUntil = null, ...change}: ChangeRecord,
  now: Date,
) {
  const row = {...change, hiddenUntil, changedOn: formatDay(now)};
  if (wasPublic) {
    await executor
      .insert(changes)
      .values(row)
      .onConflictDoUpdate({target: [changes.id, changes.type], set: row});
  } else {
    // The day stays: what happens to a hidden item is not public.
    await executor
      .update(changes)
      .set({version: change.version, hiddenUntil})
      .where(and(eq(changes.id, change.id), eq(changes.type, change.type)));
  }
}
