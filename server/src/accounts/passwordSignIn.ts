import type {RouteRequest, Session} from '@halqa/contract';
import {hash, verify} from '@node-rs/argon2';
import {eq} from 'drizzle-orm';
import {ApiError} from '../http/ApiError';
import type {Context} from '../runtime/context';
import type {Keys} from '../runtime/keys';
import {countAttempt} from './attemptLimits';
import {createSession} from './sessions';
import {users} from './tables';

/** The library's default algorithm is argon2id. */
export function hashPassword(keys: Keys, password: string): Promise<string> {
  return hash(password, {secret: keys.password});
}

export async function signInWithPassword(
  context: Context,
  {email, password}: RouteRequest<'signInWithPassword'>['body'],
): Promise<Session> {
  const {database, keys, clock} = context;
  const discardAttempt = await countAttempt(context, 'password', email);
  const [user] = await database
    .select()
    .from(users)
    .where(eq(users.email, email));
  if (!user?.passwordHash) {
    // The same work as a real check, so that timing does not reveal accounts.
    await hashPassword(keys, password);
    throw new ApiError('wrongPassword');
  }
  if (!(await verify(user.passwordHash, password, {secret: keys.password}))) {
    throw new ApiError('wrongPassword');
  }
  await discardAttempt();
  return database.transaction(async transaction => {
    const [lockedUser] = await transaction
      .select()
      .from(users)
      .where(eq(users.id, user.id))
      .for('share');
    // Otherwise the old password's session would survive a concurrent reset.
    if (!lockedUser || lockedUser.passwordHash !== user.passwordHash) {
      throw new ApiError('wrongPassword');
    }
    return createSession(transaction, lockedUser, clock.now());
  });
}
