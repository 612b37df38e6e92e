import {
  customType,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant} from '../database/columns';

const tsvector = customType<{data: string}>({dataType: () => 'tsvector'});

/** Every article, and every approved story. */
export const searchDocuments = pgTable(
  'search_documents',
  {
    id: uuid().notNull(),
    type: text({enum: ['article', 'story']}).notNull(),
    /** Null for a draft, which only editors can find. Midnight for a story. */
    publishedAt: instant(),
    vector: tsvector().notNull(),
  },
  table => [
    // Clients choose ids, so a story can have the id of an article.
    primaryKey({columns: [table.id, table.type]}),
    index('search_documents_published').on(table.publishedAt),
    // Writes are rare, and a pending list would slow every search.
    index('search_documents_vector')
      .using('gin', table.vector)
      .with({fastupdate: false}),
  ],
);
