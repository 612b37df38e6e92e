import {summarizeMarkdown, type ArticleInput} from '@halqa/contract';
import {eq} from 'drizzle-orm';
import {recordChange} from '../changes/recordChange';
import type {Transaction} from '../database/connection';
import {insertRowOnce} from '../database/insertRowOnce';
import {requireRow, requireVersion} from '../database/queries';
import {resolveTranslationGroup} from '../database/translations';
import {deleteReleasedImages, setImageUses} from '../media/imageUses';
import type {Context} from '../runtime/context';
import {indexDocument, removeDocument} from '../search/searchIndex';
import {requireTopic} from '../topics/requireTopic';
import {articles, type ArticleRow} from './tables';
import {recordTranslationChange} from './translationChanges';

function isPublic(row: ArticleRow | undefined, now: Date): boolean {
  return (
    row?.status === 'published' &&
    row.publishedAt !== null &&
    row.publishedAt <= now
  );
}

/** An omitted publishedAt keeps the stored one; null cancels a schedule. */
function resolvePublishedAt(
  input: ArticleInput,
  previous: ArticleRow | undefined,
  now: Date,
): Date | null {
  if (input.publishedAt) {
    return new Date(input.publishedAt);
  }
  if (
    previous?.publishedAt &&
    (input.publishedAt === undefined || isPublic(previous, now))
  ) {
    return previous.publishedAt;
  }
  return input.status === 'published' ? now : null;
}

type ArticleWrite = {
  id: string;
  authorId: string | null;
  input: ArticleInput;
  previous?: ArticleRow;
  now: Date;
};

async function writeArticle(
  transaction: Transaction,
  {id, authorId, input, previous, now}: ArticleWrite,
) {
  await requireTopic(transaction, input.topic);
  const {kind, title, body, topic, language, status, coverUrl} = input;
  const {plainText, imageUrls, ...summary} = summarizeMarkdown(body);
  const row: ArticleRow = {
    id,
    kind,
    title,
    body,
    topic,
    language,
    status,
    coverUrl,
    authorId,
    ...summary,
    publishedAt: resolvePublishedAt(input, previous, now),
    translationGroup: await resolveTranslationGroup(transaction, articles, {
      ...input,
      id,
      currentGroup: previous?.translationGroup,
    }),
    updatedAt: now,
    version: (previous?.version ?? 0) + 1,
  };
  const visibleFrom = status === 'published' ? row.publishedAt : null;

  await transaction
    .insert(articles)
    .values(row)
    .onConflictDoUpdate({target: articles.id, set: row});
  await setImageUses(transaction, id, {coverUrl: [coverUrl], body: imageUrls});
  await indexDocument(transaction, {
    id,
    type: 'article',
    publishedAt: visibleFrom,
    text: `${title}\n${plainText}`,
  });
  await recordChange(
    transaction,
    {
      id,
      type: 'article',
      version: visibleFrom ? row.version : null,
      hiddenUntil: visibleFrom,
      wasPublic: isPublic(previous, now),
    },
    now,
  );
  if (previous) {
    await recordTranslationChange(transaction, previous, now);
  }
  await recordTranslationChange(transaction, row, now);
}

export function createArticle(
  {database, clock}: Context,
  authorId: string,
  input: ArticleInput,
) {
  return insertRowOnce(
    database,
    {table: articles, id: input.id},
    (transaction, id) =>
      writeArticle(transaction, {id, authorId, input, now: clock.now()}),
  );
}

export async function updateArticle(
  context: Context,
  id: string,
  input: ArticleInput & {version: number},
) {
  await context.database.transaction(async transaction => {
    const previous = await transaction
      .select()
      .from(articles)
      .where(eq(articles.id, id))
      .for('update')
      .then(requireRow);
    requireVersion(previous, input.version);
    await writeArticle(transaction, {
      id,
      authorId: previous.authorId,
      input,
      previous,
      now: context.clock.now(),
    });
  });
  await deleteReleasedImages(context);
}

export async function deleteArticle(context: Context, id: string) {
  const now = context.clock.now();
  await context.database.transaction(async transaction => {
    const row = await transaction
      .delete(articles)
      .where(eq(articles.id, id))
      .returning()
      .then(requireRow);
    await recordTranslationChange(transaction, row, now);
    await setImageUses(transaction, id, {});
    await removeDocument(transaction, id, 'article');
    await recordChange(
      transaction,
      {id, type: 'article', version: null, wasPublic: isPublic(row, now)},
      now,
    );
  });
  await deleteReleasedImages(context);
}
