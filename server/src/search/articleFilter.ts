import {sql, type SQL} from 'drizzle-orm';
import {articles} from '../articles/tables';
import type {Database} from '../database/connection';
import {equalsAny} from '../database/queries';
import {buildTextQuery} from './searchIndex';

const MAX_LISTED_IDS = 1_000;

/**
 * A condition for the articles that match text, drafts included. Few matches
 * are listed by id: the planner assumes that common words occur together, and
 * would test every article when they do not.
 */
export async function buildArticleFilter(database: Database, text: string) {
  const selectIds = (query: SQL) =>
    sql`select id from search_documents where type = 'article' and vector @@ ${query}`;
  const query = buildTextQuery(text);
  // The subselect hides the words from the planner, which then uses the GIN index.
  const {rows} = await database.execute<{id: string}>(sql`
    with matches as materialized (${selectIds(sql`(select ${query})`)})
    select id from matches limit ${MAX_LISTED_IDS + 1}`);
  return rows.length > MAX_LISTED_IDS
    ? sql`${articles.id} in (${selectIds(query)})`
    : equalsAny(
        articles.id,
        rows.map(row => row.id),
      );
}
