import {createHash, randomBytes} from 'node:crypto';
import {limits, type Session} from '@halqa/contract';
import {and, eq, gt, type SQL} from 'drizzle-orm';
import type {Executor} from '../database/connection';
import {sendSignal} from '../database/signals';
import {addMilliseconds, DAY_MS, formatDay} from '../runtime/clock';
import type {Context} from '../runtime/context';
import {sessions, users, type UserRow} from './tables';
import {toUser} from './users';

export type ActiveSession = {tokenHash: string; user: UserRow};

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function isSessionActive(now: Date) {
  return gt(sessions.expiresOn, formatDay(now));
}

export async function createSession(
  executor: Executor,
  user: UserRow,
  now: Date,
): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  await executor.insert(sessions).values({
    tokenHash: hashToken(token),
    userId: user.id,
    expiresOn: formatDay(addMilliseconds(now, limits.sessionDays * DAY_MS)),
  });
  return {token, revocationKey: hashToken(token), user: toUser(user)};
}

export async function findSession(
  {database, clock}: Context,
  token: string,
): Promise<ActiveSession | null> {
  const [session] = await database
    .select({tokenHash: sessions.tokenHash, user: users})
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, hashToken(token)),
        isSessionActive(clock.now()),
      ),
    );
  return session ?? null;
}

export async function endSessions(executor: Executor, condition: SQL) {
  await executor.delete(sessions).where(condition);
  await sendSignal(executor, 'session_ended');
}
