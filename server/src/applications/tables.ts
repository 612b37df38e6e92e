import {applicationStatuses, type Answers} from '@halqa/contract';
import {sql} from 'drizzle-orm';
import {
  index,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {userReference} from '../accounts/tables';
import {instant} from '../database/columns';
import {eventForms, eventReference} from '../events/tables';

export const applications = pgTable(
  'applications',
  {
    id: uuid().primaryKey(),
    eventId: eventReference().notNull(),
    userId: userReference().notNull(),
    formId: uuid()
      .notNull()
      .references(() => eventForms.id, {onDelete: 'cascade'}),
    answers: jsonb().$type<Answers>().notNull(),
    status: text({enum: applicationStatuses}).notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  table => [
    uniqueIndex('applications_one_active')
      .on(table.eventId, table.userId)
      .where(sql`status <> 'withdrawn'`),
    index('applications_by_event').on(table.eventId, table.createdAt, table.id),
    index('applications_by_status').on(
      table.status,
      table.eventId,
      table.createdAt,
      table.id,
    ),
    index('applications_by_user').on(table.userId, table.createdAt, table.id),
    index('applications_form').on(table.formId),
  ],
);
export type ApplicationRow = typeof applications.$inferSelect;
