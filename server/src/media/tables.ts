import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {sql} from 'drizzle-orm';
import {instant} from '../database/columns';

/** Covers and images inside articles and pages. */
export const images = pgTable(
  'images',
  {
    id: uuid().primaryKey(),
    url: text().notNull().unique(),
    /** An item stopped using it; it is deleted unless another item uses it. */
    isReleased: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  table => [
    index('images_released')
      .on(table.id)
      .where(sql`is_released`),
  ],
);

export const imageUses = pgTable(
  'image_uses',
  {
    /** The id of an article or event, or the name of a page. */
    owner: text().notNull(),
    imageId: uuid()
      .notNull()
      .references(() => images.id),
  },
  table => [
    primaryKey({columns: [table.owner, table.imageId]}),
    index('image_uses_image').on(table.imageId),
  ],
);
