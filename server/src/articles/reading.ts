import {getCoverSeed, type Article, type RouteRequest} from '@halqa/contract';
import {and, eq, getTableColumns, lte, type SQL} from 'drizzle-orm';
import {equalsAny} from '../database/queries';
import {selectTranslationId} from '../database/translations';
import {
  createCursor,
  createOrdering,
  loadLocalizedPage,
} from '../http/pagination';
import type {Context} from '../runtime/context';
import {articles, type ArticleRow} from './tables';

const ordering = createOrdering(articles.publishedAt, articles.id, 'desc');

export function isArticlePublic(now: Date) {
  return and(eq(articles.status, 'published'), lte(articles.publishedAt, now));
}

function selectPublicArticles(
  {database, clock}: Context,
  condition: SQL | undefined,
) {
  const now = clock.now();
  return database
    .select({
      ...getTableColumns(articles),
      translationId: selectTranslationId(articles, now),
    })
    .from(articles)
    .where(and(isArticlePublic(now), condition));
}

function toArticle(row: ArticleRow & {translationId: string | null}): Article {
  return {
    ...row,
    coverSeed: getCoverSeed(row.translationGroup),
    publishedAt: (row.publishedAt ?? row.updatedAt).toISOString(),
  };
}

export function listPublicArticles(
  context: Context,
  query: RouteRequest<'listArticles'>['query'],
) {
  return loadLocalizedPage(query, {
    loadRows: ({language, cursor, rowLimit}) =>
      selectPublicArticles(
        context,
        and(
          eq(articles.language, language),
          query.kind && eq(articles.kind, query.kind),
          query.topic ? eq(articles.topic, query.topic) : undefined,
          ordering.isAfter(cursor),
        ),
      )
        .orderBy(...ordering.columns)
        .limit(rowLimit),
    getCursor: row => createCursor(row.publishedAt, row.id),
    toItem: toArticle,
  });
}

export async function findPublicArticles(
  context: Context,
  ids: string[],
): Promise<Article[]> {
  const rows =
    ids.length > 0
      ? await selectPublicArticles(context, equalsAny(articles.id, ids))
      : [];
  return rows.map(toArticle);
}
