import {limits} from '@halqa/contract';
import {eq} from 'drizzle-orm';
import type {Database, Executor, Transaction} from '../database/connection';
import {acquireLock} from '../database/locks';
import {requireRow} from '../database/queries';
import {ApiError} from '../http/ApiError';
import type {Context} from '../runtime/context';
import {users} from './tables';
import {buildNewUser} from './users';

export function listEditors(executor: Executor) {
  return executor
    .select()
    .from(users)
    .where(eq(users.role, 'editor'))
    .orderBy(users.email);
}

export function addEditor(
  {database, clock}: Pick<Context, 'database' | 'clock'>,
  email: string,
) {
  const displayName = email.slice(
    0,
    Math.min(email.indexOf('@'), limits.displayNameLength),
  );
  return database
    .insert(users)
    .values({
      ...buildNewUser({email, displayName}, clock.now()),
      role: 'editor',
    })
    .onConflictDoUpdate({target: users.email, set: {role: 'editor'}})
    .returning()
    .then(requireRow);
}

export async function assertNotLastEditor(
  transaction: Transaction,
  userId: string,
) {
  await acquireLock(transaction, 'editors');
  const editors = await listEditors(transaction);
  if (editors.length === 1 && editors[0]?.id === userId) {
    throw new ApiError('lastEditor');
  }
}

export async function removeEditor(database: Database, userId: string) {
  await database.transaction(async transaction => {
    await assertNotLastEditor(transaction, userId);
    await transaction
      .update(users)
      .set({role: 'member'})
      .where(eq(users.id, userId));
  });
}
