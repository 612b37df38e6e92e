import {
  contentNotes,
  languages,
  rejectionReasons,
  reportReasons,
} from '@halqa/contract';
import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {version} from '../database/columns';
import {topics} from '../topics/tables';

// Exported for drizzle-kit, which generates migrations from the exports.
export const queueSequence = pgSequence('story_sequence');
// Separate, because feed cursors are public: a gap in them would reveal a submission.
export const feedSequence = pgSequence('story_feed_sequence');
export const nextQueueSequence = sql<number>`nextval('story_sequence')`;
export const nextFeedSequence = sql<number>`nextval('story_feed_sequence')`;

/**
 * No column may identify the author, link two stories, or hold a time of day
 * (docs/anonymity.md). A deleted story keeps its row, so that its id and its
 * author tag are never used again.
 */
export const stories = pgTable(
  'stories',
  {
    id: uuid().primaryKey(),
    authorTag: text().notNull().unique('stories_author_tag'),
    status: text({
      enum: ['pending', 'approved', 'rejected', 'deleted'],
    }).notNull(),
    topic: uuid().references(() => topics.id),
    title: text(),
    body: text().notNull(),
    language: text({enum: languages}),
    contentNote: text({enum: contentNotes}),
    reason: text({enum: rejectionReasons}),
    /** Reports since the last approval. */
    reportCount: integer().notNull().default(0),
    /** The ids of recent edits, so that a repeated request changes nothing. */
    editIds: uuid().array().notNull().default([]),
    queueSequence: bigint({mode: 'number'}),
    feedSequence: bigint({mode: 'number'}),
    createdOn: date().notNull(),
    approvedOn: date(),
    version: version(),
  },
  table => [
    index('stories_feed')
      .on(table.language, table.feedSequence, table.id)
      .where(sql`status = 'approved'`),
    index('stories_by_topic').on(
      table.topic,
      table.language,
      table.feedSequence,
      table.id,
    ),
    index('stories_queue').on(table.status, table.queueSequence, table.id),
    index('stories_reported')
      .on(table.queueSequence, table.id)
      .where(sql`report_count > 0`),
  ],
);
export type StoryRow = typeof stories.$inferSelect;

export const storyReports = pgTable(
  'story_reports',
  {
    storyId: uuid()
      .notNull()
      .references(() => stories.id),
    reporterTag: text().notNull(),
    reason: text({enum: reportReasons}).notNull(),
    /** An approval dismisses a report; the row stays so that it is never repeated. */
    isDismissed: boolean().notNull().default(false),
    createdOn: date().notNull(),
  },
  table => [primaryKey({columns: [table.storyId, table.reporterTag]})],
);
