import {and, eq, ne} from 'drizzle-orm';
import {recordChange} from '../changes/recordChange';
import type {Transaction} from '../database/connection';
import {lockTranslationGroup} from '../database/translations';
import {isArticlePublic} from './reading';
import {articles, type ArticleRow} from './tables';

/** Lists the public translation of a written or deleted row, since it links to that row. */
export async function recordTranslationChange(
  transaction: Transaction,
  {id, status, publishedAt, translationGroup}: ArticleRow,
  now: Date,
) {
  await lockTranslationGroup(transaction, translationGroup);
  if (status !== 'published' || publishedAt === null) {
    return;
  }
  const [translation] = await transaction
    .select({id: articles.id, version: articles.version})
    .from(articles)
    .where(
      and(
        eq(articles.translationGroup, translationGroup),
        ne(articles.id, id),
        isArticlePublic(now),
      ),
    );
  if (translation) {
    // The link to a scheduled row changes only when that row appears.
    await recordChange(
      transaction,
      {...translation, type: 'article', wasPublic: true},
      publishedAt > now ? publishedAt : now,
    );
  }
}
