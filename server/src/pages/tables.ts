import type {EditorPage, PageName} from '@halqa/contract';
import {jsonb, pgTable, text} from 'drizzle-orm/pg-core';
import {localizedText, version} from '../database/columns';

/** A migration inserts both pages, so they can be edited but never missing. */
export const pages = pgTable('pages', {
  name: text().$type<PageName>().primaryKey(),
  body: localizedText(),
  contacts: jsonb().$type<EditorPage['contacts']>().notNull(),
  version: version(),
});
