import {
  getOtherLanguage,
  idSchema,
  languageSchema,
  type Language,
  type PageQuery,
} from '@halqa/contract';
import {asc, desc, sql, type Column} from 'drizzle-orm';
import {z} from 'zod';
import {ApiError} from './ApiError';

const cursorSchema = z.object({
  /** The last row's sort key: a time in milliseconds, or a sequence number. */
  sortValue: z.int().min(Date.UTC(1800, 0)).max(Date.UTC(3100, 0)),
  id: idSchema,
  language: languageSchema.optional(),
  /** For events, which list upcoming rows before past ones. */
  isPast: z.boolean().optional(),
});
export type Cursor = z.infer<typeof cursorSchema>;

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

function decodeCursor(text: string | undefined): Cursor | undefined {
  if (!text) {
    return undefined;
  }
  try {
    return cursorSchema.parse(
      JSON.parse(Buffer.from(text, 'base64url').toString()),
    );
  } catch {
    throw new ApiError('invalidCursor');
  }
}

/** Keyset ordering: with an index on both columns, every page costs the same. */
export function createOrdering(
  sortColumn: Column,
  idColumn: Column,
  direction: 'asc' | 'desc',
) {
  const comparison = sql.raw(direction === 'asc' ? '>' : '<');
  return {
    columns: [sortColumn, idColumn].map(column =>
      direction === 'asc' ? asc(column) : desc(column),
    ),
    isAfter(cursor: Cursor | undefined) {
      if (!cursor) {
        return undefined;
      }
      const sortValue =
        sortColumn.dataType === 'date'
          ? sql`${new Date(cursor.sortValue).toISOString()}::timestamptz`
          : sql`${cursor.sortValue}::bigint`;
      return sql`(${sortColumn}, ${idColumn}) ${comparison} (${sortValue}, ${cursor.id}::uuid)`;
    },
  };
}

export function createCursor(
  sortValue: Date | number | null,
  id: string,
): Cursor {
  return {sortValue: Number(sortValue), id};
}

export type PageWindow = {cursor: Cursor | undefined; rowLimit: number};

type PageSource<Row, Item, Window> = {
  loadRows(window: Window): Promise<Row[]>;
  getCursor(row: NoInfer<Row>): Cursor;
  toItem(row: NoInfer<Row>): Item;
};

export async function loadPage<Row, Item>(
  query: Pick<PageQuery, 'cursor' | 'limit'>,
  source: PageSource<Row, Item, PageWindow>,
) {
  // The extra row tells whether another page exists.
  const rows = await source.loadRows({
    cursor: decodeCursor(query.cursor),
    rowLimit: query.limit + 1,
  });
  const lastRow = rows.length > query.limit ? rows[query.limit - 1] : undefined;
  return {
    items: rows.slice(0, query.limit).map(row => source.toItem(row)),
    nextCursor: lastRow ? encodeCursor(source.getCursor(lastRow)) : null,
  };
}

/** A page in query.locale, or in the other language when the list has no items. */
export async function loadLocalizedPage<Row, Item>(
  query: PageQuery,
  source: PageSource<Row, Item, PageWindow & {language: Language}>,
) {
  const loadInLanguage = async (language: Language) => ({
    ...(await loadPage(query, {
      loadRows: window => source.loadRows({...window, language}),
      getCursor: row => ({...source.getCursor(row), language}),
      toItem: source.toItem,
    })),
    fallback: language !== query.locale,
  });
  const page = await loadInLanguage(
    decodeCursor(query.cursor)?.language ?? query.locale,
  );
  if (query.cursor || page.items.length > 0) {
    return page;
  }
  const fallbackPage = await loadInLanguage(getOtherLanguage(query.locale));
  return fallbackPage.items.length > 0 ? fallbackPage : page;
}
