import {notificationTypes, type LocalizedText} from '@halqa/contract';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {sessions, userReference} from '../accounts/tables';
import {instant, language, primaryId} from '../database/columns';

/** A broadcast is one row for all members. Text is built when a row is read. */
export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    sequence: bigint({mode: 'number'}).generatedAlwaysAsIdentity().unique(),
    key: text().notNull().unique(),
    type: text({enum: notificationTypes}).notNull(),
    /** The applicant that an update is for; null for a broadcast. */
    userId: userReference(),
    decision: text({enum: ['accepted', 'declined']}),
    /** No foreign key: a cancellation is still delivered after its event is deleted. */
    eventId: uuid(),
    /** Set for an update to an applicant. */
    eventTitle: jsonb().$type<LocalizedText>(),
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

export const devices = pgTable('devices', {
  sessionTokenHash: text()
    .primaryKey()
    .references(() => sessions.tokenHash, {onDelete: 'cascade'}),
  pushToken: text().notNull(),
  platform: text({enum: ['ios', 'android']}).notNull(),
  locale: language(),
});
