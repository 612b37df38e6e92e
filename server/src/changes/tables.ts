import {changeTypes} from '@halqa/contract';
import {date, index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../database/columns';

/** The latest change of each item that has ever been public. */
export const changes = pgTable(
  'changes',
  {
    id: uuid().primaryKey(),
    type: text({enum: changeTypes}).notNull(),
    version: integer(),
    /** Set for an article, which can be rescheduled: it is withdrawn until then. */
    hiddenUntil: instant(),
    changedOn: date().notNull(),
  },
  table => [index('changes_day').on(table.changedOn)],
);
