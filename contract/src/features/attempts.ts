import {z} from 'zod';
import type {RouteTable} from '../http/route';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  languageSchema,
  pageQuerySchema,
  versionSchema,
} from '../http/schemas';
import {limits} from '../limits';
import type {EditorQuestion} from './quizzes';

const scoreSchema = z.object({
  score: z.number(),
  total: z.number(),
  percentage: z.number(),
});

const quizResultSchema = scoreSchema.extend({
  questions: z.array(
    z.object({
      text: z.string(),
      options: z.array(z.string()),
      chosenIndex: z.number(),
      correctIndex: z.number(),
      explanation: z.string().nullable(),
    }),
  ),
});
export type QuizResult = z.infer<typeof quizResultSchema>;

const attemptSchema = quizResultSchema.extend({
  id: z.string(),
  quizId: z.string(),
  quizTitle: z.string(),
  language: languageSchema,
  finishedAt: z.string(),
});
export type Attempt = z.infer<typeof attemptSchema>;

const bestScoreSchema = scoreSchema.extend({quizId: z.string()});
export type BestScore = z.infer<typeof bestScoreSchema>;

export function getPercentage(score: number, total: number): number {
  // Multiplying first keeps exact halves exact: 23/40 is 57.5, not 57.499….
  return Math.round((score * 100) / total);
}

export function scoreAnswers(
  questions: EditorQuestion[],
  answers: number[],
): QuizResult {
  const reviewedQuestions = questions.map(
    ({text, options, correctIndex, explanation}, index) => {
      const chosenIndex = answers[index];
      if (chosenIndex === undefined || correctIndex === null) {
        throw new Error(`questions[${index}] has no answer or no correctIndex`);
      }
      return {
        text,
        options,
        chosenIndex,
        correctIndex,
        explanation: explanation || null,
      };
    },
  );
  const score = reviewedQuestions.filter(
    question => question.chosenIndex === question.correctIndex,
  ).length;
  const total = questions.length;
  return {
    score,
    total,
    percentage: getPercentage(score, total),
    questions: reviewedQuestions,
  };
}

export const attemptRoutes = {
  createAttempt: {
    method: 'POST',
    path: '/quizzes/:id/attempts',
    access: 'guestOrMember',
    params: idParamsSchema,
    body: z.object({
      id: idSchema,
      version: versionSchema,
      answers: z.array(z.int().min(0)).max(limits.questionsPerQuiz),
    }),
    response: attemptSchema,
    status: 201,
  },
  listMyAttempts: {
    method: 'GET',
    path: '/me/attempts',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(attemptSchema),
  },
  listMyBestScores: {
    method: 'GET',
    path: '/me/best-scores',
    access: 'member',
    response: createPageSchema(bestScoreSchema),
  },
  getQuizStatistics: {
    method: 'GET',
    path: '/editor/quizzes/:id/statistics',
    access: 'editor',
    params: idParamsSchema,
    response: z.object({
      title: z.string(),
      language: languageSchema,
      memberCount: z.number(),
      attemptCount: z.number(),
      /** Counted over each member's first attempt. */
      questions: z.array(
        z.object({
          id: z.string(),
          text: z.string(),
          answerCount: z.number(),
          correctCount: z.number(),
        }),
      ),
    }),
  },
} as const satisfies RouteTable;
