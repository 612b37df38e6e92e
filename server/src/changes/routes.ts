import type {changeRoutes} from '@halqa/contract';
import {and, gt, gte} from 'drizzle-orm';
import type {Handlers} from '../http/handlers';
import {createCursor, loadPage} from '../http/pagination';
import {addMilliseconds, formatDay, MINUTE_MS} from '../runtime/clock';
import type {Context} from '../runtime/context';
import {changes} from './tables';

const PAGE_SIZE = 1_000;
// Covers a write that starts before midnight and commits after it.
const COMMIT_MARGIN_MS = 5 * MINUTE_MS;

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
                  cursor && gt(changes.id, cursor.id),
                ),
              )
              .orderBy(changes.id)
              .limit(rowLimit),
          getCursor: row => createCursor(0, row.id),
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
