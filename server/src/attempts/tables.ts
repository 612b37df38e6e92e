import {index, integer, pgTable, smallint, uuid} from 'drizzle-orm/pg-core';
import {userReference} from '../accounts/tables';
import {instant} from '../database/columns';
import {quizReference} from '../quizzes/tables';

export const attempts = pgTable(
  'attempts',
  {
    id: uuid().primaryKey(),
    quizId: quizReference(),
    quizVersion: integer().notNull(),
    userId: userReference().notNull(),
    answers: smallint().array().notNull(),
    score: integer().notNull(),
    total: integer().notNull(),
    finishedAt: instant().notNull(),
    sequence: integer().generatedAlwaysAsIdentity(),
  },
  table => [
    index('attempts_by_user').on(table.userId, table.sequence, table.id),
    index('attempts_by_quiz').on(table.quizId, table.userId, table.sequence),
  ],
);
