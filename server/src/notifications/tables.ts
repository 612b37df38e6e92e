import {notificationTypes} from '@halqa/contract';
import {bigint, index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {sessions, userReference} from '../accounts/tables';
import {instant, language, primaryId} from '../database/columns';
import {eventReference} from '../events/tables';

/** One row however many members it is for. Text is built when a row is read. */
export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    sequence: bigint({mode: 'number'}).generatedAlwaysAsIdentity().unique(),
    key: text().notNull().unique(),
    type: text({enum: notificationTypes}).notNull(),
    /** Set only for a decision, which is for one member. */
    userId: userReference(),
    decision: text({enum: ['accepted', 'declined']}),
    eventId: eventReference(),
    /** The start that a reminder is for. */
    eventStartsAt: instant(),
    quizGroup: uuid(),
    /** Set for the editors' daily count; null for an urgent report. */
    storyCount: integer(),
    createdAt: instant().notNull(),
  },
  table => [
    index('notifications_by_user').on(table.userId, table.createdAt),
    index('notifications_event').on(table.eventId),
  ],
);
export type NotificationRow = typeof notifications.$inferSelect;

export const devices = pgTable('devices', {
  sessionTokenHash: text()
    .primaryKey()
    .references(() => sessions.tokenHash, {onDelete: 'cascade'}),
  pushToken: text().notNull(),
  platform: text({enum: ['ios', 'android']}).notNull(),
  locale: language(),
});
