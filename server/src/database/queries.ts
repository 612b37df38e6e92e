import {extractSearchTerms, foldText, type Language} from '@halqa/contract';
import {and, sql, type SQLWrapper} from 'drizzle-orm';
import {ApiError} from '../http/ApiError';

export function requireRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new ApiError('notFound');
  }
  return row;
}

export function requireVersion(row: {version: number}, readVersion: number) {
  if (row.version !== readVersion) {
    throw new ApiError('staleVersion');
  }
}

/** Like inArray, with one parameter however many values there are. */
export function equalsAny(column: SQLWrapper, values: (string | number)[]) {
  return sql`${column} = any(${sql.param(values)})`;
}

export function hasLanguage(localizedColumn: SQLWrapper, language: Language) {
  return sql`(${localizedColumn} ? ${language})`;
}

/** The value of a column that containsTerms filters on. */
export function buildSearchText(...texts: (string | undefined)[]): string {
  return foldText(texts.join(' '));
}

export function containsTerms(searchTextColumn: SQLWrapper, query = '') {
  return and(
    ...extractSearchTerms(query).map(
      term => sql`strpos(${searchTextColumn}, ${term}) > 0`,
    ),
  );
}
