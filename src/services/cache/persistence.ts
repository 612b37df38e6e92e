import {hashKey, type QueryClient} from '@tanstack/react-query';
import type {Store} from '../../store/createStore';
import {selectLanguage} from '../../store/selectors';
import {createTaskQueue, retryUntilSuccess} from '../../utils/async';
import {parseJson} from '../../utils/parseJson';
import {MAX_VALUE_LENGTH} from '../chunkedStorage';
import type {KeyValueStorage} from '../platform';
import {
  compareByPriority,
  createEntry,
  createStartupEntry,
  isNeededAtStartup,
  isPinned,
  isRestorable,
  isStorable,
  STARTUP_UPDATED_AT,
  type CacheEntry,
} from './entries';

const KEY_PREFIX = 'cache:';
// A copy of the first screen's data, so that a cold start reads one small value.
const STARTUP_KEY = 'startup';
const MAX_EVICTABLE_LENGTH = 1_500_000;
const WRITE_DELAY_MS = 500;

type Dependencies = {
  storage: KeyValueStorage;
  queryClient: QueryClient;
  store: Store;
};
type StoredEntry = {data: unknown; length: number};
type PlannedEntry = StoredEntry & {isEvictable: boolean; newValue?: string};

/** Mirrors the query cache to storage, one value for each query. */
export function createCachePersistence({
  storage,
  queryClient,
  store,
}: Dependencies) {
  const queryCache = queryClient.getQueryCache();
  const storedEntries = new Map<string, StoredEntry>();
  const enqueueWrite = createTaskQueue();
  let storedStartupValue: string | null = null;
  let restoration: Promise<void> | undefined;
  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  let lengthBudget = MAX_EVICTABLE_LENGTH;

  /** Returns the data that the cache took, or undefined if it has newer data. */
  function restoreEntry({queryKey, data, updatedAt}: CacheEntry) {
    const currentUpdatedAt =
      queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
    if (currentUpdatedAt > STARTUP_UPDATED_AT) {
      return undefined;
    }
    // An entry dated by a clock that was ahead would never be evicted.
    const restoredData = queryClient.setQueryData(queryKey, data, {
      updatedAt: Math.min(updatedAt, Date.now()),
    });
    queryCache.get(hashKey(queryKey))?.invalidate();
    return restoredData;
  }

  /** An unreadable or damaged value is skipped, and the next write removes it. */
  async function restoreKey(key: string) {
    const value = await storage
      .getItem(key)
      .catch(() => storage.getItem(key))
      .catch(() => null);
    const entry = parseJson<CacheEntry>(value ?? '');
    const data = isRestorable(store.getState(), entry)
      ? restoreEntry(entry)
      : undefined;
    storedEntries.set(key, {data, length: value?.length ?? 0});
  }

  async function restoreEntries() {
    // The state says which entries are pinned, and whose are kept.
    await store.rehydration;
    const keys = await retryUntilSuccess(() => storage.getAllKeys());
    await Promise.all(
      keys.filter(key => key.startsWith(KEY_PREFIX)).map(restoreKey),
    );
    scheduleFlush();
  }

  /** Every pinned query, and as many of the others as fit. */
  function planEntries() {
    const plannedEntries = new Map<string, PlannedEntry>();
    let evictableLength = 0;
    for (const query of queryCache
      .getAll()
      .filter(isStorable)
      .sort(compareByPriority)) {
      const key = KEY_PREFIX + query.queryHash;
      const {data} = query.state;
      const stored = storedEntries.get(key);
      const newValue =
        stored?.data === data ? undefined : JSON.stringify(createEntry(query));
      const length = newValue?.length ?? stored?.length ?? 0;
      if (isPinned(store.getState(), query)) {
        plannedEntries.set(key, {data, length, newValue, isEvictable: false});
      } else if (
        length <= MAX_VALUE_LENGTH &&
        evictableLength + length <= lengthBudget
      ) {
        plannedEntries.set(key, {data, length, newValue, isEvictable: true});
        evictableLength += length;
      }
    }
    return {plannedEntries, evictableLength};
  }

  /** Lasts for this run. Returns false when nothing is left to evict. */
  function halveBudget(): boolean {
    const {evictableLength} = planEntries();
    if (evictableLength > 0) {
      lengthBudget = evictableLength / 2;
    }
    return evictableLength > 0;
  }

  async function removeEntry(key: string) {
    await storage.removeItem(key);
    storedEntries.delete(key);
  }

  async function writeStartupValue() {
    const language = selectLanguage(store.getState());
    const startupQueries = queryCache
      .getAll()
      .filter(
        query =>
          storedEntries.has(KEY_PREFIX + query.queryHash) &&
          isNeededAtStartup(query, language),
      );
    const startupValue = JSON.stringify(startupQueries.map(createStartupEntry));
    if (startupValue !== storedStartupValue) {
      await storage
        .setItem(STARTUP_KEY, startupValue)
        .catch(() => storage.removeItem(STARTUP_KEY));
      storedStartupValue = startupValue;
    }
  }

  /** Resolves to whether every pinned entry is on disk. */
  async function writeEntries(): Promise<boolean> {
    const {plannedEntries} = planEntries();
    let arePinnedEntriesStored = true;
    for (const key of [...storedEntries.keys()].filter(
      storedKey => !plannedEntries.has(storedKey),
    )) {
      await removeEntry(key);
    }
    for (const [key, {newValue, isEvictable, ...entry}] of plannedEntries) {
      if (!newValue) {
        continue;
      }
      try {
        await storage.setItem(key, newValue);
        storedEntries.set(key, entry);
      } catch {
        if (isEvictable) {
          // The old value could hold a withdrawn story.
          await removeEntry(key);
        } else {
          arePinnedEntriesStored = false;
        }
      }
    }
    await writeStartupValue();
    return arePinnedEntriesStored;
  }

  async function writeUntilPinnedEntriesFit(): Promise<boolean> {
    let isStored = await writeEntries();
    while (!isStored && halveBudget()) {
      isStored = await writeEntries();
    }
    return isStored;
  }

  function restoreAll(): Promise<void> {
    restoration ??= restoreEntries();
    return restoration;
  }

  /** Resolves to whether the disk is up to date. Nothing unread is overwritten. */
  async function flush(): Promise<boolean> {
    await restoreAll();
    clearTimeout(writeTimer);
    writeTimer = undefined;
    return enqueueWrite(writeUntilPinnedEntriesFit).catch(() => false);
  }

  function scheduleFlush() {
    writeTimer ??= setTimeout(flush, WRITE_DELAY_MS);
  }

  queryCache.subscribe(event => {
    if (
      event.type === 'added' ||
      event.type === 'removed' ||
      (event.type === 'updated' && event.action.type === 'success')
    ) {
      scheduleFlush();
    }
  });

  return {
    restoreAll,
    flush,

    async restoreFirstScreen() {
      // restoreAll brings the same data a moment later.
      storedStartupValue = await storage.getItem(STARTUP_KEY).catch(() => null);
      parseJson<CacheEntry[]>(storedStartupValue ?? '')?.forEach(restoreEntry);
    },

    /** Evicts half of the cache. Resolves to false when nothing was left to evict. */
    async releaseSpace(): Promise<boolean> {
      await restoreAll();
      const hasShrunk = halveBudget();
      await flush();
      return hasShrunk;
    },
  };
}
export type CachePersistence = ReturnType<typeof createCachePersistence>;
