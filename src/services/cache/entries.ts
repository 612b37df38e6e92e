import {limits, routes} from '@halqa/contract';
import type {Query} from '@tanstack/react-query';
import type {RootState} from '../../store/createStore';
import {selectHasLocalData, selectIsSaved} from '../../store/selectors';
import {MAX_VALUE_LENGTH} from '../chunkedStorage';
import {findItemType} from './items';
import {isCachedList, type CachedList} from './lists';
import type {CacheKey} from './queries';

/** One query as it is stored. */
export type CacheEntry = {queryKey: CacheKey; updatedAt: number; data: unknown};

/** Marks data that came from the startup value, which the full entry replaces. */
export const STARTUP_UPDATED_AT = 1;

// Reserves length for the key and the other fields of an entry.
const MAX_ITEMS_LENGTH = MAX_VALUE_LENGTH - 2_000;
const MAX_STARTUP_LIST_LENGTH = MAX_ITEMS_LENGTH / 4;

/** False for a damaged entry, a route that no longer exists, and an account that signed out. */
export function isRestorable(
  state: RootState,
  entry: CacheEntry | undefined,
): entry is CacheEntry {
  if (!entry?.queryKey) {
    return false;
  }
  const [name, , ownerId] = entry.queryKey;
  return (
    name in routes && (ownerId === null || selectHasLocalData(state, ownerId))
  );
}

/** Editors' data (applicants, quiz answers) and search words never reach the disk. */
export function isStorable({queryKey, state}: Query): boolean {
  const [name] = queryKey as CacheKey;
  return (
    Boolean(state.data) && routes[name].access !== 'editor' && name !== 'search'
  );
}

/** Never evicted: saved items, Get help, and the topics that the story composer needs. */
export function isPinned(state: RootState, {queryKey}: Query): boolean {
  const [name, {params}] = queryKey as CacheKey;
  const type = findItemType(name);
  return type && params?.id
    ? selectIsSaved(state, {type, id: params.id})
    : name === 'listTopics' || (name === 'getPage' && params?.name === 'help');
}

/** Lists before single items, which mostly repeat them; then newest first. */
export function compareByPriority(first: Query, second: Query): number {
  const getRank = ({queryKey}: Query) =>
    findItemType((queryKey as CacheKey)[0]) ? 1 : 0;
  return (
    getRank(first) - getRank(second) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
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

/** The list as it is restored: unverified, until a fetch of its first page brings a cursor. */
function trimList(
  {firstPage, ...list}: CachedList,
  maxLength: number,
  maxCount: number,
): CachedList {
  let length = 0;
  const cutIndex = list.items.findIndex((item, index) => {
    length += JSON.stringify(item).length + 1;
    return length > maxLength || index >= maxCount;
  });
  const items = cutIndex < 0 ? list.items : list.items.slice(0, cutIndex);
  return {
    ...list,
    ...(firstPage && firstPage.itemCount <= items.length && {firstPage}),
    items,
    nextCursor: null,
    verifiedCount: 0,
  };
}

export function createEntry({
  queryKey,
  state: {data, dataUpdatedAt},
}: Query): CacheEntry {
  return {
    queryKey: queryKey as CacheKey,
    updatedAt: dataUpdatedAt,
    data: isCachedList(data)
      ? trimList(data, MAX_ITEMS_LENGTH, Infinity)
      : data,
  };
}

/** updatedAt is constant, so that a refresh with nothing new needs no write. */
export function createStartupEntry({
  queryKey,
  state: {data},
}: Query): CacheEntry {
  return {
    queryKey: queryKey as CacheKey,
    updatedAt: STARTUP_UPDATED_AT,
    data: isCachedList(data)
      ? trimList(data, MAX_STARTUP_LIST_LENGTH, limits.defaultPageSize)
      : data,
  };
}
