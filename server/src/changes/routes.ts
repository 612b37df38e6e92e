import {changeTypes, type Change, type changeRoutes} from '@halqa/contract';
import {and, eq, getTableColumns, gte, sql} from 'drizzle-orm';
import {articles} from '../articles/tables';
import {selectTranslationId} from '../database/translations';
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

function toChange(
  {
    id,
    type,
    version,
    hiddenUntil,
    translationId,
  }: typeof changes.$inferSelect & {translationId: string | null},
  now: Date,
): Change {
  return version === null || (hiddenUntil && hiddenUntil > now)
    ? {id, type, version: null}
    : {id, type, version, translationId: translationId ?? undefined};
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
              .select({
                ...getTableColumns(changes),
                translationId: selectTranslationId(articles, now),
              })
              .from(changes)
              .leftJoin(
                articles,
                and(eq(changes.type, 'article'), eq(articles.id, changes.id)),
              )
              .where(
                and(
                  gte(changes.changedOn, query.since ?? nextSince),
                  cursor && isAfter(cursor),
                ),
              )
              .orderBy(changes.id, changes.type)
              .limit(rowLimit),
          getCursor: row => createCursor(changeTypes.indexOf(row.type), row.id),
          toItem: row => toChange(row, now),
        },
      );
      return {...page, nextSince};
    },
  };
}
