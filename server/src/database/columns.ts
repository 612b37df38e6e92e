import {languages, type LocalizedText} from '@halqa/contract';
import {integer, jsonb, text, timestamp, uuid} from 'drizzle-orm/pg-core';

// Named like Drizzle's own column builders.
export const primaryId = () => uuid().primaryKey().defaultRandom();
export const language = () => text({enum: languages}).notNull();
export const localizedText = () => jsonb().$type<LocalizedText>().notNull();
export const version = () => integer().notNull().default(1);
export const publicationStatus = () =>
  text({enum: ['draft', 'published']}).notNull();

/** Millisecond precision, so that a JavaScript Date is an exact cursor. */
export const instant = () => timestamp({withTimezone: true, precision: 3});
