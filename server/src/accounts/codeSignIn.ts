import {randomInt} from 'node:crypto';
import {limits, type RouteRequest, type Session} from '@halqa/contract';
import {and, eq, gt, lt, sql} from 'drizzle-orm';
import type {Transaction} from '../database/connection';
import {acquireLock} from '../database/locks';
import {requireRow} from '../database/queries';
import {ApiError, createFieldError} from '../http/ApiError';
import {isUnknownRecipientError} from '../mail/mailer';
import {addMilliseconds, MINUTE_MS} from '../runtime/clock';
import type {Context} from '../runtime/context';
import {computeTag} from '../runtime/keys';
import {countAttempt} from './attemptLimits';
import {createCodeMail} from './codeMail';
import {hashPassword} from './passwordSignIn';
import {createSession, endSessions} from './sessions';
import {sessions, signInCodes, users} from './tables';
import {buildNewUser} from './users';

type Verification = RouteRequest<'verifyCode'>['body'];

export async function sendCode(
  context: Context,
  {email, locale}: RouteRequest<'requestCode'>['body'],
) {
  const {database, clock, keys, mailer, logger} = context;
  const discardAttempt = await countAttempt(context, 'code', email);
  const code = String(randomInt(10 ** limits.codeDigits)).padStart(
    limits.codeDigits,
    '0',
  );
  try {
    // Not a job, because a job's payload would store the code.
    await mailer.send({to: email, ...createCodeMail(code, locale)});
  } catch (error) {
    if (isUnknownRecipientError(error)) {
      throw createFieldError('email', 'invalidEmail');
    }
    logger.error('Sending a sign-in code failed', error);
    await discardAttempt();
    throw new ApiError('mailUnavailable');
  }
  // Stored last: a code whose mail fails is not counted, so it must never be guessable.
  await database.insert(signInCodes).values({
    emailTag: computeTag(keys.signIn, email),
    codeTag: computeTag(keys.signIn, email, code),
    expiresAt: addMilliseconds(
      clock.now(),
      limits.codeLifetimeMinutes * MINUTE_MS,
    ),
  });
}

async function consumeCode(
  {clock, keys}: Context,
  transaction: Transaction,
  {email, code}: Verification,
) {
  const emailTag = computeTag(keys.signIn, email);
  const isForEmail = eq(signInCodes.emailTag, emailTag);
  await acquireLock(transaction, emailTag);
  const matchCount = await transaction.$count(
    signInCodes,
    and(
      isForEmail,
      eq(signInCodes.codeTag, computeTag(keys.signIn, email, code)),
      gt(signInCodes.expiresAt, clock.now()),
      lt(signInCodes.wrongTryCount, limits.codeAttempts),
    ),
  );
  if (matchCount === 0) {
    await transaction
      .update(signInCodes)
      .set({wrongTryCount: sql`${signInCodes.wrongTryCount} + 1`})
      .where(isForEmail);
    return false;
  }
  await transaction.delete(signInCodes).where(isForEmail);
  return true;
}

async function findOrCreateUser(
  transaction: Transaction,
  {email, displayName, locale}: Verification,
  now: Date,
) {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.email, email));
  if (user) {
    return user;
  }
  if (!displayName) {
    // The rollback keeps the code valid.
    throw new ApiError('displayNameRequired', {
      displayName: {code: 'required'},
    });
  }
  return transaction
    .insert(users)
    .values(buildNewUser({email, displayName, locale}, now))
    .returning()
    .then(requireRow);
}

export async function verifyCode(
  context: Context,
  verification: Verification,
): Promise<Session> {
  const now = context.clock.now();
  const session = await context.database.transaction(async transaction => {
    if (!(await consumeCode(context, transaction, verification))) {
      // Throwing here would roll back wrongTryCount.
      return null;
    }
    const user = await findOrCreateUser(transaction, verification, now);
    if (verification.password) {
      user.passwordHash = await hashPassword(
        context.keys,
        verification.password,
      );
      await transaction
        .update(users)
        .set({passwordHash: user.passwordHash})
        .where(eq(users.id, user.id));
      await endSessions(transaction, eq(sessions.userId, user.id));
    }
    return createSession(transaction, user, now);
  });
  if (!session) {
    throw new ApiError('wrongCode');
  }
  return session;
}
