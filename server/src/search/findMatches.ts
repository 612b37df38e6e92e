import {and, lte, sql, type SQL} from 'drizzle-orm';
import {createOrdering, type PageWindow} from '../http/pagination';
import type {Context} from '../runtime/context';
import {buildTextQuery} from './searchIndex';
import {searchDocuments} from './tables';

const RECENT_ROW_COUNT = 500;
const ordering = createOrdering(
  searchDocuments.publishedAt,
  searchDocuments.id,
  'desc',
);

export type Match = {
  id: string;
  type: 'article' | 'story';
  publishedAt: string;
};

/**
 * Newest first. A common word fills the page from the recent rows; any other
 * goes through the GIN index. Left alone, the planner can pick the slow plan
 * for either.
 */
export async function findMatches(
  {database, clock}: Context,
  text: string,
  {cursor, rowLimit}: PageWindow,
) {
  const isMatch = sql`vector @@ ${buildTextQuery(text)}`;
  const isInWindow = and(
    lte(searchDocuments.publishedAt, clock.now()),
    ordering.isAfter(cursor),
  );
  const newestFirst = sql.join(ordering.columns, sql`, `);

  async function selectMatches(candidates: SQL, condition: SQL | undefined) {
    const {rows} = await database.execute<Match>(sql`
      select id, type, published_at as "publishedAt"
      from (${candidates}) as search_documents
      where ${condition} order by ${newestFirst} limit ${rowLimit}`);
    return rows;
  }

  const recentMatches = await selectMatches(
    sql`select * from search_documents where ${isInWindow} order by ${newestFirst} limit ${RECENT_ROW_COUNT}`,
    isMatch,
  );
  if (recentMatches.length === rowLimit) {
    return recentMatches;
  }
  // "offset 0" stops the planner from merging the subquery with the outer sort.
  return selectMatches(
    sql`select id, type, published_at from search_documents where ${isMatch} offset 0`,
    isInWindow,
  );
}
