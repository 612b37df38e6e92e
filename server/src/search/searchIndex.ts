import {extractDocumentTerms, extractQueryTerms} from '@halqa/contract';
import {and, eq, sql, type SQL} from 'drizzle-orm';
import type {Executor} from '../database/connection';
import {buildPeriodLexeme, buildPeriodNumber} from './periods';
import {searchDocuments} from './tables';

// Keeps a tsvector under its 1 MB limit. Prose of the longest body has far fewer.
const MAX_ARABIC_STEMS = 25_000;

export type DocumentType = typeof searchDocuments.$inferSelect.type;

type SearchDocument = {
  id: string;
  type: DocumentType;
  publishedAt: Date | null;
  text: string;
};

/**
 * PostgreSQL stems only the English words: its Arabic stemmer separates
 * regular plurals from their singulars (امتحان، امتحانات).
 */
export function buildTextVector(text: string) {
  const {english, arabic} = extractDocumentTerms(text);
  const stems = arabic.slice(0, MAX_ARABIC_STEMS).join(' ');
  return sql`(strip(to_tsvector('english', ${english.join(' ')})) || ${stems}::tsvector)`;
}

export function buildTextQuery(text: string) {
  const {english, arabic} = extractQueryTerms(text);
  const stemQuery = arabic.map(stems => `(${stems.join('|')})`).join('&');
  const wordQueries = english.map(forms => {
    const formQueries = forms.map(
      form => sql`plainto_tsquery('english', ${form})`,
    );
    return sql`(${sql.join(formQueries, sql` || `)})`;
  });
  return sql`(${sql.join([...wordQueries, sql`${stemQuery}::tsquery`], sql` && `)})`;
}

export function buildPeriodVector(publishedAt: SQL) {
  return sql`${buildPeriodLexeme(buildPeriodNumber(publishedAt))}::tsvector`;
}

export async function indexDocument(
  executor: Executor,
  {text, ...document}: SearchDocument,
) {
  const {publishedAt} = document;
  const periodVector = buildPeriodVector(sql`${publishedAt}::timestamptz`);
  await executor
    .insert(searchDocuments)
    .values({
      ...document,
      vector: sql`${buildTextVector(text)} || ${periodVector}`,
    })
    .onConflictDoUpdate({
      target: [searchDocuments.id, searchDocuments.type],
      set: {publishedAt, vector: sql`excluded.vector`},
    });
}

export async function removeDocument(
  executor: Executor,
  id: string,
  type: DocumentType,
) {
  await executor
    .delete(searchDocuments)
    .where(and(eq(searchDocuments.id, id), eq(searchDocuments.type, type)));
}
