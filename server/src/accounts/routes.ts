import {limits, type accountRoutes} from '@halqa/contract';
import {eq} from 'drizzle-orm';
import type {FastifyInstance} from 'fastify';
import {applications} from '../applications/tables';
import {buildSearchText, requireRow} from '../database/queries';
import type {Handlers} from '../http/handlers';
import {createRateLimit} from '../http/rateLimit';
import {MINUTE_MS} from '../runtime/clock';
import type {Context} from '../runtime/context';
import {eraseAllOwnStories} from '../stories/authoring';
import {sendCode, verifyCode} from './codeSignIn';
import {
  addEditor,
  assertNotLastEditor,
  listEditors,
  removeEditor,
} from './editors';
import {signInWithPassword} from './passwordSignIn';
import {endSessions} from './sessions';
import {sessions, users} from './tables';
import {toUser} from './users';

export function createAccountHandlers(
  context: Context,
  app: FastifyInstance,
): Handlers<typeof accountRoutes> {
  const {database} = context;
  const enforceSignInLimit = createRateLimit(app, 'tooManyRequests', {
    max: limits.signInRequestsPerIp,
    timeWindow: limits.signInRequestWindowMinutes * MINUTE_MS,
  });

  return {
    async requestCode({body, request}) {
      await enforceSignInLimit(request);
      await sendCode(context, body);
      return {};
    },

    async verifyCode({body, request}) {
      await enforceSignInLimit(request);
      return verifyCode(context, body);
    },

    async signInWithPassword({body, request}) {
      await enforceSignInLimit(request);
      return signInWithPassword(context, body);
    },

    async signOut({query, session}) {
      await endSessions(
        database,
        query.scope === 'account'
          ? eq(sessions.userId, session.user.id)
          : eq(sessions.tokenHash, session.tokenHash),
      );
      return {};
    },

    async revokeSession({body, request}) {
      await enforceSignInLimit(request);
      await endSessions(database, eq(sessions.tokenHash, body.revocationKey));
      return {};
    },

    getMe: async ({session}) => toUser(session.user),

    updateMe: ({body, session: {user}}) =>
      database
        .update(users)
        .set({
          ...body,
          searchText: buildSearchText(
            body.displayName ?? user.displayName,
            user.email,
          ),
        })
        .where(eq(users.id, user.id))
        .returning()
        .then(requireRow)
        .then(toUser),

    async deleteMe({query, session: {user}}) {
      await database.transaction(async transaction => {
        await assertNotLastEditor(transaction, user.id);
        // "keep" writes no story row: author tags cannot be computed without user.id.
        if (query.stories === 'delete') {
          await eraseAllOwnStories(context, transaction, user.id);
        }
        await endSessions(transaction, eq(sessions.userId, user.id));
        // A decision locks the application and then its user; the cascade would deadlock with it.
        await transaction
          .delete(applications)
          .where(eq(applications.userId, user.id));
        await transaction.delete(users).where(eq(users.id, user.id));
      });
      return {};
    },

    listEditors: async () => ({
      items: await listEditors(database),
      nextCursor: null,
    }),

    addEditor: ({body}) => addEditor(context, body.email),

    async removeEditor({params}) {
      await removeEditor(database, params.id);
      return {};
    },
  };
}
