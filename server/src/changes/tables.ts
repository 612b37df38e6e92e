import {changeTypes} from '@halqa/contract';
import {
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {instant} from '../database/columns';

/** The latest change of each item that has ever been public. */
export const changes = pgTable(
  'changes',
  {
    id: uuid().notNull(),
    type: text({enum: changeTypes}).notNull(),
    version: integer(),
    /** Set for an article, which can be rescheduled: it is withdrawn until then. */
    hiddenUntil: instant(),
    changedOn: date().notNull(),
  },
  table => [
    // Clients choose ids, so items of two types can share one.
    primaryKey({columns: [table.id, table.type]}),
    index('changes_day').on(table.changedOn),
  ],
);
