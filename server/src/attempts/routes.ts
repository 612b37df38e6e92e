import {getPercentage, type attemptRoutes} from '@halqa/contract';
import {and, desc, eq, sql} from 'drizzle-orm';
import type {Handlers} from '../http/handlers';
import {createCursor, createOrdering, loadPage} from '../http/pagination';
import type {Context} from '../runtime/context';
import {selectAttempts, submitAttempt, toAttempt} from './scoring';
import {getQuizStatistics} from './statistics';
import {attempts} from './tables';

const ordering = createOrdering(attempts.sequence, attempts.id, 'desc');

export function createAttemptHandlers(
  context: Context,
): Handlers<typeof attemptRoutes> {
  const {database} = context;
  return {
    createAttempt: input =>
      submitAttempt(context, input.session?.user.id, input),

    listMyAttempts: ({query, session}) =>
      loadPage(query, {
        loadRows: ({cursor, rowLimit}) =>
          selectAttempts(database)
            .where(
              and(
                eq(attempts.userId, session.user.id),
                ordering.isAfter(cursor),
              ),
            )
            .orderBy(...ordering.columns)
            .limit(rowLimit),
        getCursor: ({attempt}) => createCursor(attempt.sequence, attempt.id),
        toItem: toAttempt,
      }),

    async listMyBestScores({session}) {
      const {quizId, score, total} = attempts;
      const rows = await database
        .selectDistinctOn([quizId], {quizId, score, total})
        .from(attempts)
        .where(eq(attempts.userId, session.user.id))
        .orderBy(
          quizId,
          desc(sql`${score}::float / ${total}`),
          desc(attempts.sequence),
        );
      return {
        items: rows.map(row => ({
          ...row,
          percentage: getPercentage(row.score, row.total),
        })),
        nextCursor: null,
      };
    },

    getQuizStatistics: ({params}) => getQuizStatistics(database, params.id),
  };
}
