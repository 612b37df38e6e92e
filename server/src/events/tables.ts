import {eventStatuses, type EditorFormField} from '@halqa/contract';
import {index, integer, jsonb, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instant, localizedText, primaryId, version} from '../database/columns';

export const events = pgTable(
  'events',
  {
    id: primaryId(),
    title: localizedText(),
    description: localizedText(),
    location: localizedText(),
    searchText: text().notNull(),
    coverUrl: text(),
    timeZone: text().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    applyDeadline: instant().notNull(),
    capacity: integer(),
    status: text({enum: eventStatuses}).notNull(),
    /** The current row of event_forms. */
    formId: uuid().notNull(),
    version: version(),
  },
  table => [
    index('events_start').on(table.startsAt, table.id),
    index('events_end').on(table.endsAt),
  ],
);
export type EventRow = typeof events.$inferSelect;

export const eventReference = () =>
  uuid().references(() => events.id, {onDelete: 'cascade'});

/** Never updated: an edit adds a row, so earlier answers keep their questions. */
export const eventForms = pgTable(
  'event_forms',
  {
    id: primaryId(),
    eventId: eventReference().notNull(),
    eventVersion: integer().notNull(),
    fields: jsonb().$type<EditorFormField[]>().notNull(),
  },
  table => [index('event_forms_event').on(table.eventId)],
);
