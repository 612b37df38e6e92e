import {lte, not} from 'drizzle-orm';
import type {Context} from '../runtime/context';
import {endSessions, isSessionActive} from './sessions';
import {signInAttempts, signInCodes} from './tables';

export async function deleteExpiredSignInData({database, clock}: Context) {
  const now = clock.now();
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  await database
    .delete(signInAttempts)
    .where(lte(signInAttempts.expiresAt, now));
  await endSessions(database, not(isSessionActive(now)));
}
