import {limits} from '@halqa/contract';
import {and, eq, gt} from 'drizzle-orm';
import {acquireLock} from '../database/locks';
import {requireRow} from '../database/queries';
import {ApiError} from '../http/ApiError';
import {addMilliseconds, HOUR_MS, MINUTE_MS} from '../runtime/clock';
import type {Context} from '../runtime/context';
import {computeTag} from '../runtime/keys';
import {signInAttempts} from './tables';

const RULES = {
  code: {
    maxCount: limits.codesPerHour,
    windowMs: HOUR_MS,
    errorCode: 'tooManyCodes',
  },
  password: {
    maxCount: limits.wrongPasswords,
    windowMs: limits.wrongPasswordWindowMinutes * MINUTE_MS,
    errorCode: 'tooManyPasswords',
  },
} as const;

/**
 * Counts an attempt before it is made, so that parallel requests cannot exceed
 * the limit. Returns a function that deletes the attempt.
 */
export async function countAttempt(
  {database, clock, keys}: Context,
  kind: keyof typeof RULES,
  email: string,
) {
  const {maxCount, windowMs, errorCode} = RULES[kind];
  const emailTag = computeTag(keys.signIn, email);
  const now = clock.now();
  const attempt = await database.transaction(async transaction => {
    await acquireLock(transaction, emailTag);
    const attemptCount = await transaction.$count(
      signInAttempts,
      and(
        eq(signInAttempts.emailTag, emailTag),
        eq(signInAttempts.kind, kind),
        gt(signInAttempts.expiresAt, now),
      ),
    );
    if (attemptCount >= maxCount) {
      throw new ApiError(errorCode);
    }
    return transaction
      .insert(signInAttempts)
      .values({emailTag, kind, expiresAt: addMilliseconds(now, windowMs)})
      .returning()
      .then(requireRow);
  });
  return async function discardAttempt() {
    await database
      .delete(signInAttempts)
      .where(eq(signInAttempts.id, attempt.id));
  };
}
