import {and, lte, sql} from 'drizzle-orm';
import {createOrdering, type PageWindow} from '../http/pagination';
import type {Context} from '../runtime/context';
import {buildPeriodLexeme, buildPeriodNumber} from './periods';
import {buildTextQuery, type DocumentType} from './searchIndex';
import {searchDocuments} from './tables';

const ordering = createOrdering(
  searchDocuments.publishedAt,
  searchDocuments.id,
  'desc',
);

export type Match = {id: string; type: DocumentType; publishedAt: string};

/**
 * Newest first. A GIN index has no order, so sorting a word's matches would
 * read every one of them. Each vector therefore names its period, and this
 * searches one period at a time, backwards, until the page is full.
 */
export async function findMatches(
  {database, clock}: Context,
  text: string,
  {cursor, rowLimit}: PageWindow,
) {
  const now = clock.now();
  const windowEnd = new Date(
    Math.min(now.getTime(), cursor?.sortValue ?? Infinity),
  );
  const newestPeriod = buildPeriodNumber(sql`${windowEnd}::timestamptz`);
  const oldestPeriod = buildPeriodNumber(
    sql`(select min(published_at) from search_documents)`,
  );
  const periodQuery = sql`${buildPeriodLexeme(sql`next_period`)}::tsquery`;
  const isInWindow = and(
    lte(searchDocuments.publishedAt, now),
    ordering.isAfter(cursor),
  );
  // "offset 0" keeps the planner on the GIN index, whatever it estimates.
  const periodMatches = sql`
    select id, type, published_at as "publishedAt"
    from (
      select id, type, published_at from search_documents
      where vector @@ (query && ${periodQuery}) offset 0
    ) as search_documents
    where ${isInWindow}
    order by ${sql.join(ordering.columns, sql`, `)} limit ${rowLimit}`;

  const {rows} = await database.execute<{matches: Match[]}>(sql`
    with recursive scan (query, next_period, matches) as (
      select ${buildTextQuery(text)}, ${newestPeriod}, array[]::json[]
      union all
      select query, next_period - 1,
        matches || array(select to_json(found) from (${periodMatches}) as found)
      from scan
      where numnode(query) > 0 and next_period >= ${oldestPeriod}
        and cardinality(matches) < ${rowLimit}
    )
    select to_json(matches[:${rowLimit}]) as matches
    from scan order by next_period limit 1`);
  return rows[0]?.matches ?? [];
}
