import type {RouteResponse} from '@halqa/contract';
import {count, countDistinct, eq, sql} from 'drizzle-orm';
import type {Database} from '../database/connection';
import {requireRow} from '../database/queries';
import {quizzes} from '../quizzes/tables';
import {attempts} from './tables';

type QuestionTotals = {id: string; answerCount: number; correctCount: number};

export async function getQuizStatistics(
  database: Database,
  quizId: string,
): Promise<RouteResponse<'getQuizStatistics'>> {
  const quiz = await database
    .select()
    .from(quizzes)
    .where(eq(quizzes.id, quizId))
    .then(requireRow);
  const counts = await database
    .select({
      memberCount: countDistinct(attempts.userId),
      attemptCount: count(),
    })
    .from(attempts)
    .where(eq(attempts.quizId, quizId))
    .then(requireRow);
  const {rows} = await database.execute<QuestionTotals>(sql`
    with first_attempts as (
      select distinct on (user_id) quiz_version, answers from attempts
      where quiz_id = ${quizId} order by user_id, sequence
    ), choices as (
      select quiz_version, position::int - 1 as question_index, option_index, count(*) as total
      from first_attempts, unnest(answers) with ordinality as answer(option_index, position)
      group by 1, 2, 3
    )
    select questions -> question_index ->> 'id' as id,
      sum(total)::int as "answerCount",
      coalesce(sum(total) filter (
        where option_index = (questions -> question_index ->> 'correctIndex')::int), 0)::int as "correctCount"
    from choices join quiz_versions on quiz_id = ${quizId} and version = quiz_version
    group by 1`);

  return {
    ...quiz,
    ...counts,
    questions: quiz.questions.map(({id, text}) => ({
      id,
      text,
      answerCount: 0,
      correctCount: 0,
      ...rows.find(row => row.id === id),
    })),
  };
}
