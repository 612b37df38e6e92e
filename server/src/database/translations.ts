import type {Language} from '@halqa/contract';
import {and, eq, getTableName, ne, sql} from 'drizzle-orm';
import type {articles} from '../articles/tables';
import {ApiError, createFieldError} from '../http/ApiError';
import type {quizzes} from '../quizzes/tables';
import type {Transaction} from './connection';
import {acquireLock} from './locks';

type TranslatableTable = typeof articles | typeof quizzes;

/** The id of the row's translation. With publicAt, only one that readers can see then. */
export function selectTranslationId(table: TranslatableTable, publicAt?: Date) {
  const row = sql.identifier(getTableName(table));
  const isVisible = publicAt
    ? sql`translation.status = 'published' and translation.published_at <= ${publicAt}`
    : sql`true`;
  return sql<string | null>`(
    select translation.id from ${table} as translation
    where translation.translation_group = ${row}.translation_group
      and translation.language <> ${row}.language and ${isVisible})`;
}

export function lockTranslationGroup(transaction: Transaction, group: string) {
  return acquireLock(transaction, `translation:${group}`);
}

/** An item and its translation share a group, which holds one item per language. */
export async function resolveTranslationGroup(
  transaction: Transaction,
  table: TranslatableTable,
  item: {
    id: string;
    language: Language;
    translationOf?: string | null;
    currentGroup?: string;
  },
): Promise<string> {
  let group = item.currentGroup ?? item.id;
  if (item.translationOf) {
    const [original] = await transaction
      .select({group: table.translationGroup})
      .from(table)
      .where(eq(table.id, item.translationOf));
    // An existing item can still be saved after its translation was deleted.
    if (!original && !item.currentGroup) {
      throw createFieldError('translationOf', 'unknownReference');
    }
    group = original?.group ?? group;
  }
  await lockTranslationGroup(transaction, group);
  const conflictCount = await transaction.$count(
    table,
    and(
      eq(table.translationGroup, group),
      eq(table.language, item.language),
      ne(table.id, item.id),
    ),
  );
  if (conflictCount > 0) {
    throw new ApiError('translationExists');
  }
  return group;
}
