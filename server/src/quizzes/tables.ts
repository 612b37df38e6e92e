import type {EditorQuestion} from '@halqa/contract';
import {sql} from 'drizzle-orm';
import {
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  instant,
  language,
  primaryId,
  publicationStatus,
  version,
} from '../database/columns';

const questions = () => jsonb().$type<EditorQuestion[]>().notNull();

export const quizzes = pgTable(
  'quizzes',
  {
    id: primaryId(),
    title: text().notNull(),
    description: text().notNull(),
    searchText: text().notNull(),
    language: language(),
    status: publicationStatus(),
    questions: questions(),
    translationGroup: uuid().notNull(),
    publishedAt: instant(),
    updatedAt: instant().notNull(),
    version: version(),
  },
  table => [
    unique('quizzes_translation').on(table.translationGroup, table.language),
    index('quizzes_newest')
      .on(table.language, table.publishedAt, table.id)
      .where(sql`status = 'published'`),
    index('quizzes_last_edited').on(table.updatedAt, table.id),
  ],
);
export type QuizRow = typeof quizzes.$inferSelect;

export const quizReference = () =>
  uuid()
    .notNull()
    .references(() => quizzes.id, {onDelete: 'cascade'});

/** Each published version, so that an attempt is scored against the one taken. */
export const quizVersions = pgTable(
  'quiz_versions',
  {
    quizId: quizReference(),
    version: integer().notNull(),
    questions: questions(),
  },
  table => [primaryKey({columns: [table.quizId, table.version]})],
);
