import {extractSearchTerms} from '@halqa/contract';
import {eq, sql} from 'drizzle-orm';
import type {Executor} from '../database/connection';
import {searchDocuments} from './tables';

/** Each script has its own stemmer, and one text can hold both. */
function splitTermsByScript(text: string) {
  const terms = [...new Set(extractSearchTerms(text))];
  const isLatin = (term: string) => /^[a-z0-9]/.test(term);
  return {
    english: terms.filter(isLatin).join(' '),
    arabic: terms.filter(term => !isLatin(term)).join(' '),
  };
}

export function buildTextQuery(text: string) {
  const {english, arabic} = splitTermsByScript(text);
  return sql`(plainto_tsquery('english', ${english}) && plainto_tsquery('arabic', ${arabic}))`;
}

type SearchDocument = {
  id: string;
  type: 'article' | 'story';
  publishedAt: Date | null;
  text: string;
};

export async function indexDocument(
  executor: Executor,
  {text, ...document}: SearchDocument,
) {
  const {english, arabic} = splitTermsByScript(text);
  const vector = sql`strip(to_tsvector('english', ${english}) || to_tsvector('arabic', ${arabic}))`;
  await executor
    .insert(searchDocuments)
    .values({...document, vector})
    .onConflictDoUpdate({
      target: searchDocuments.id,
      set: {publishedAt: document.publishedAt, vector: sql`excluded.vector`},
    });
}

export async function removeDocument(executor: Executor, id: string) {
  await executor.delete(searchDocuments).where(eq(searchDocuments.id, id));
}
