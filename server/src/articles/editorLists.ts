import {
  getCoverSeed,
  type EditorArticle,
  type RouteRequest,
} from '@halqa/contract';
import {and, eq, getTableColumns, gt} from 'drizzle-orm';
import type {Database} from '../database/connection';
import {requireRow} from '../database/queries';
import {selectTranslationId} from '../database/translations';
import {createCursor, createOrdering, loadPage} from '../http/pagination';
import type {Context} from '../runtime/context';
import {buildArticleFilter} from '../search/articleFilter';
import {isArticlePublic} from './reading';
import {articles, type ArticleRow} from './tables';

const ordering = createOrdering(articles.updatedAt, articles.id, 'desc');

function selectEditorArticles(database: Database) {
  return database
    .select({
      ...getTableColumns(articles),
      translationOf: selectTranslationId(articles),
    })
    .from(articles);
}

function toEditorArticle(
  row: ArticleRow & {translationOf: string | null},
  now: Date,
): EditorArticle {
  return {
    ...row,
    coverSeed: getCoverSeed(row.translationGroup),
    isScheduled: row.publishedAt !== null && row.publishedAt > now,
    publishedAt: row.publishedAt?.toISOString() ?? null,
    updatedAt: row.updatedAt.toISOString(),
  };
}

export function getEditorArticle({database, clock}: Context, id: string) {
  return selectEditorArticles(database)
    .where(eq(articles.id, id))
    .then(requireRow)
    .then(row => toEditorArticle(row, clock.now()));
}

export async function listEditorArticles(
  {database, clock}: Context,
  query: RouteRequest<'listEditorArticles'>['query'],
) {
  const now = clock.now();
  const statusConditions = {
    draft: eq(articles.status, 'draft'),
    scheduled: and(
      eq(articles.status, 'published'),
      gt(articles.publishedAt, now),
    ),
    published: isArticlePublic(now),
  };
  const filters = and(
    query.kind && eq(articles.kind, query.kind),
    query.language && eq(articles.language, query.language),
    query.status && statusConditions[query.status],
    query.q ? await buildArticleFilter(database, query.q) : undefined,
  );
  return loadPage(query, {
    loadRows: ({cursor, rowLimit}) =>
      selectEditorArticles(database)
        .where(and(filters, ordering.isAfter(cursor)))
        .orderBy(...ordering.columns)
        .limit(rowLimit),
    getCursor: row => createCursor(row.updatedAt, row.id),
    toItem: row => toEditorArticle(row, now),
  });
}
