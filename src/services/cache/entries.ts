import {limits, routes} from '@halqa/contract';
import type {Query} from '@tanstack/react-query';
import {MAX_VALUE_LENGTH} from '../stateStorage';
import {isCachedList, type CachedList} from './lists';
import type {CacheKey} from './queries';

/** One query as it is stored. Its shape is covered by STATE_VERSION. */
export type CacheEntry = {queryKey: CacheKey; updatedAt: number; data: unknown};

// Room for the key and the other fields of an entry.
const MAX_ITEMS_LENGTH = MAX_VALUE_LENGTH - 2_000;
const MAX_STARTUP_LIST_LENGTH = MAX_ITEMS_LENGTH / 4;

/** Editors' data (applicants, quiz answers) and search words never reach the disk. */
export function isStorable({queryKey, state}: Query): boolean {
  const [name] = queryKey as CacheKey;
  return (
    Boolean(state.data) && routes[name].access !== 'editor' && name !== 'search'
  );
}

/** The queries behind the first screen, in this language. */
export function isNeededAtStartup({queryKey}: Query, locale: string): boolean {
  const [name, {query}] = queryKey as CacheKey;
  return (
    ['listArticles', 'listTopics'].includes(name) &&
    query?.locale === locale &&
    !query.topic
  );
}

function trimList(
  list: CachedList,
  maxLength: number,
  maxCount: number,
): CachedList {
  let length = 0;
  const cutIndex = list.items.findIndex((item, index) => {
    length += JSON.stringify(item).length + 1;
    return length > maxLength || index >= maxCount;
  });
  // A restored list is refetched from its first page, which brings a new cursor.
  return cutIndex < 0
    ? list
    : {
        ...list,
        items: list.items.slice(0, cutIndex),
        nextCursor: null,
        verifiedCount: cutIndex,
      };
}

function createTrimmedEntry(
  {queryKey, state: {data, dataUpdatedAt}}: Query,
  maxLength: number,
  maxCount: number,
): CacheEntry {
  return {
    queryKey: queryKey as CacheKey,
    updatedAt: dataUpdatedAt,
    data: isCachedList(data) ? trimList(data, maxLength, maxCount) : data,
  };
}

export function createEntry(query: Query): CacheEntry {
  return createTrimmedEntry(query, MAX_ITEMS_LENGTH, Infinity);
}

export function createStartupEntry(query: Query): CacheEntry {
  return createTrimmedEntry(
    query,
    MAX_STARTUP_LIST_LENGTH,
    limits.defaultPageSize,
  );
}

/** A damaged value is skipped, and the server supplies its data again. */
export function parseStoredValue<Value>(value: string): Value | undefined {
  try {
    return JSON.parse(value);
  } catch {
    return undefined;
  }
}
