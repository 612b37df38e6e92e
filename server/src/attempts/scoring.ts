import {
  scoreAnswers,
  type Attempt,
  type EditorQuestion,
  type RouteRequest,
} from '@halqa/contract';
import {and, eq} from 'drizzle-orm';
import type {Database} from '../database/connection';
import {requireRow} from '../database/queries';
import {ApiError, createFieldError} from '../http/ApiError';
import {quizVersions, quizzes} from '../quizzes/tables';
import type {Context} from '../runtime/context';
import {attempts} from './tables';

const quizColumns = {
  quizTitle: quizzes.title,
  language: quizzes.language,
  questions: quizVersions.questions,
};

export function selectAttempts(database: Database) {
  return database
    .select({attempt: attempts, ...quizColumns})
    .from(attempts)
    .innerJoin(quizzes, eq(quizzes.id, attempts.quizId))
    .innerJoin(
      quizVersions,
      and(
        eq(quizVersions.quizId, attempts.quizId),
        eq(quizVersions.version, attempts.quizVersion),
      ),
    );
}

type AttemptDetails = Pick<Attempt, 'quizTitle' | 'language'> & {
  attempt: {id: string; quizId: string; answers: number[]; finishedAt: Date};
  questions: EditorQuestion[];
};

export function toAttempt({
  attempt,
  questions,
  ...quiz
}: AttemptDetails): Attempt {
  return {
    ...attempt,
    ...quiz,
    ...scoreAnswers(questions, attempt.answers),
    finishedAt: attempt.finishedAt.toISOString(),
  };
}

function validateAnswers(questions: EditorQuestion[], answers: number[]) {
  if (answers.length !== questions.length) {
    throw createFieldError('answers', 'wrongAnswerCount', questions.length);
  }
  const invalidIndex = answers.findIndex(
    (answer, index) => questions[index]?.options[answer] === undefined,
  );
  if (invalidIndex >= 0) {
    throw createFieldError(`answers.${invalidIndex}`, 'unknownOption');
  }
}

async function findStoredAttempt(
  database: Database,
  id: string,
  userId: string | undefined,
) {
  const [row] = await selectAttempts(database).where(eq(attempts.id, id));
  if (row && row.attempt.userId !== userId) {
    throw new ApiError('idTaken');
  }
  return row && toAttempt(row);
}

/** Scores the answers, and stores them unless userId is undefined (a guest). */
export async function submitAttempt(
  {database, clock}: Context,
  userId: string | undefined,
  {params, body: {id, version, answers}}: RouteRequest<'createAttempt'>,
): Promise<Attempt> {
  const storedAttempt = await findStoredAttempt(database, id, userId);
  if (storedAttempt) {
    return storedAttempt;
  }
  const {questions, ...quiz} = await database
    .select(quizColumns)
    .from(quizzes)
    .leftJoin(
      quizVersions,
      and(
        eq(quizVersions.quizId, quizzes.id),
        eq(quizVersions.version, version),
      ),
    )
    .where(and(eq(quizzes.id, params.id), eq(quizzes.status, 'published')))
    .then(requireRow);
  if (!questions) {
    throw createFieldError('version', 'unknownReference');
  }
  validateAnswers(questions, answers);

  const attempt = {
    id,
    quizId: params.id,
    quizVersion: version,
    answers,
    finishedAt: clock.now(),
  };
  const result = toAttempt({attempt, questions, ...quiz});
  if (!userId) {
    return result;
  }
  const {rowCount} = await database
    .insert(attempts)
    .values({...attempt, userId, score: result.score, total: result.total})
    .onConflictDoNothing();
  // No row means that a concurrent request with this id was stored first.
  return rowCount
    ? result
    : ((await findStoredAttempt(database, id, userId)) ?? result);
}
