import {articleKinds} from '@halqa/contract';
import {sql} from 'drizzle-orm';
import {index, integer, pgTable, text, unique, uuid} from 'drizzle-orm/pg-core';
import {users} from '../accounts/tables';
import {
  instant,
  language,
  primaryId,
  publicationStatus,
  version,
} from '../database/columns';
import {topics} from '../topics/tables';

const isPublished = sql`status = 'published'`;

export const articles = pgTable(
  'articles',
  {
    id: primaryId(),
    kind: text({enum: articleKinds}).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    excerpt: text().notNull(),
    readingMinutes: integer().notNull(),
    topic: uuid()
      .notNull()
      .references(() => topics.id),
    language: language(),
    coverUrl: text(),
    status: publicationStatus(),
    publishedAt: instant(),
    translationGroup: uuid().notNull(),
    authorId: uuid().references(() => users.id, {onDelete: 'set null'}),
    updatedAt: instant().notNull(),
    version: version(),
  },
  table => [
    unique('articles_translation').on(table.translationGroup, table.language),
    index('articles_newest').on(table.publishedAt, table.id).where(isPublished),
    index('articles_by_kind')
      .on(table.language, table.kind, table.publishedAt, table.id)
      .where(isPublished),
    index('articles_by_topic').on(
      table.topic,
      table.language,
      table.publishedAt,
      table.id,
    ),
    index('articles_last_edited').on(table.updatedAt, table.id),
    index('articles_last_edited_by_kind').on(
      table.kind,
      table.updatedAt,
      table.id,
    ),
    index('articles_drafts')
      .on(table.updatedAt, table.id)
      .where(sql`status = 'draft'`),
    index('articles_author').on(table.authorId),
  ],
);
export type ArticleRow = typeof articles.$inferSelect;
