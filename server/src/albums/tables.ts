import {sql} from 'drizzle-orm';
import {index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instant, localizedText, primaryId, version} from '../database/columns';
import {events} from '../events/tables';

export const albums = pgTable(
  'albums',
  {
    id: primaryId(),
    title: localizedText(),
    searchText: text().notNull(),
    eventId: uuid().references(() => events.id, {onDelete: 'set null'}),
    /** The chosen cover. When it is unset or gone, the first item is the cover. */
    coverId: uuid(),
    createdAt: instant().notNull(),
    version: version(),
  },
  table => [
    index('albums_newest').on(table.createdAt, table.id),
    index('albums_event').on(table.eventId),
  ],
);

export const mediaItems = pgTable(
  'media_items',
  {
    id: primaryId(),
    albumId: uuid()
      .notNull()
      .references(() => albums.id, {onDelete: 'cascade'}),
    /** Names the files. The server picks it, so an immutable URL is never reused. */
    fileId: uuid().notNull(),
    type: text({enum: ['photo', 'video']}).notNull(),
    status: text({enum: ['processing', 'ready', 'failed']}).notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    durationSec: integer(),
    position: integer().notNull(),
  },
  table => [
    index('media_items_order').on(table.albumId, table.position, table.id),
    index('media_items_ready')
      .on(table.albumId, table.type)
      .where(sql`status = 'ready'`),
    index('media_items_processing')
      .on(table.position)
      .where(sql`status = 'processing'`),
  ],
);
export type MediaRow = typeof mediaItems.$inferSelect;
