import {changeTypes, type changeRoutes} from '@halqa/contract';
import {and, gte, sql} from 'drizzle-orm';
import type {Handlers} from '../http/handlers';
import {createCursor, loadPage, type Cursor} from '../http/pagination';
import {addMilliseconds, formatDay, MINUTE_MS} from '../runtime/clock';
import type {Context} from '../runtime/context';
import {changes} from './tables';

const PAGE_SIZE = 1_000;
// Covers a write that starts before midnight and commits after it.
const COMMIT_MARGIN_MS = 5 * MINUTE_MS;

function isAfter({id, sortValue: typeIndex}: Cursor) {
  return sql`(${changes.id}, ${changes.type}) > (${id}, ${changeTypes[typeIndex] ?? ''})`;
}

export function createChangeHandlers({
  database,
  clock,
}: Context): Handlers<typeof changeRoutes> {
  return {
    async listChanges({query}) {
      const now = clock.now();
      const nextSince = formatDay(addMilliseconds(now, -COMMIT_MARGIN_MS));
      const page = await loadPage(
        {cursor: query.cursor, limit: PAGE_SIZE},
        {
          // Sorted by id, because the order of changes could link two stories.
          loadRows: ({cursor, rowLimit}) =>
            database
              .select()
              .from(changes)
              .where(
                and(
                  gte(changes.changedOn, query.since ?? nextSince),
                  cursor && isAfter(cursor),
                ),
              )
              .orderBy(changes.id, changes.type)
              .limit(rowLimit),
          getCursor: row => createCursor(changeTypes.indexOf(row.type), row.id),
          toItem: row => ({
            ...row,
            version:
              row.hiddenUntil && row.hiddenUntil > now ? null : row.version,
          }),
        },
      );
      return {...page, nextSince};
    },
  };
}
