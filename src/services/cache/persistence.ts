import type {Query, QueryClient} from '@tanstack/react-query';
import type {RootState} from '../../store/createStore';
import {selectLanguage} from '../../store/selectors';
import {
  createTaskQueue,
  ignoreFailure,
  retryUntilSuccess,
} from '../../utils/async';
import type {KeyValueStorage} from '../platform';
import {MAX_VALUE_LENGTH} from '../stateStorage';
import {
  createEntry,
  createStartupEntry,
  isNeededAtStartup,
  isStorable,
  parseStoredValue,
  type CacheEntry,
} from './entries';
import {isCachedList, keepEarlierItems} from './lists';
import type {CacheKey} from './queries';

const KEY_PREFIX = 'cache:';
// A copy of the first screen's data, so that a cold start reads one small value.
const STARTUP_KEY = 'startup';
const MAX_TOTAL_LENGTH = 1_500_000;
const WRITE_DELAY_MS = 500;

type Dependencies = {
  storage: KeyValueStorage;
  queryClient: QueryClient;
  getState(): RootState;
};

/** Mirrors the query cache to storage, one value for each query. */
export function createCachePersistence({
  storage,
  queryClient,
  getState,
}: Dependencies) {
  const queryCache = queryClient.getQueryCache();
  const storedEntries = new Map<string, {data: unknown; length: number}>();
  const enqueueWrite = createTaskQueue();
  let storedStartupValue: string | null = null;
  let restoration: Promise<void> | undefined;
  let writeTimer: ReturnType<typeof setTimeout> | undefined;
  let lengthBudget = MAX_TOTAL_LENGTH;

  function restoreEntry({queryKey, data, updatedAt}: CacheEntry) {
    const current = queryClient.getQueryState(queryKey);
    if (current?.data === undefined || current.dataUpdatedAt === updatedAt) {
      queryClient.setQueryData(queryKey, data, {updatedAt});
      queryClient.invalidateQueries({
        queryKey,
        exact: true,
        refetchType: 'none',
      });
    } else if (isCachedList(current.data) && isCachedList(data)) {
      queryClient.setQueryData(
        queryKey,
        keepEarlierItems(current.data, data.items),
        {updatedAt: current.dataUpdatedAt},
      );
    }
  }

  async function readAllEntries() {
    const keys = (await storage.getAllKeys()).filter(key =>
      key.startsWith(KEY_PREFIX),
    );
    const values = await Promise.all(keys.map(key => storage.getItem(key)));
    return keys.map((key, index) => ({key, value: values[index] ?? ''}));
  }

  async function restoreEntries() {
    for (const {key, value} of await retryUntilSuccess(readAllEntries)) {
      const entry = parseStoredValue<CacheEntry>(value);
      storedEntries.set(key, {data: entry?.data, length: value.length});
      if (entry) {
        restoreEntry(entry);
      }
    }
  }

  function isSaved({queryKey}: Query): boolean {
    const id = (queryKey as CacheKey)[1].params?.id;
    return getState().offline.savedItems.some(item => item.id === id);
  }

  /** Every saved item, and the newest other queries that fit. */
  function planEntries() {
    const plannedEntries = new Map<
      string,
      {data: unknown; length: number; newValue?: string}
    >();
    const storableQueries = queryCache.getAll().filter(isStorable);
    let totalLength = 0;
    for (const query of storableQueries.sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )) {
      const key = KEY_PREFIX + query.queryHash;
      const {data} = query.state;
      const stored = storedEntries.get(key);
      const newValue =
        stored?.data === data ? undefined : JSON.stringify(createEntry(query));
      const length = newValue?.length ?? stored?.length ?? 0;
      if (
        isSaved(query) ||
        (length <= MAX_VALUE_LENGTH && totalLength + length <= lengthBudget)
      ) {
        plannedEntries.set(key, {data, length, newValue});
        totalLength += length;
      }
    }
    return plannedEntries;
  }

  async function removeEntry(key: string) {
    await storage.removeItem(key);
    storedEntries.delete(key);
  }

  async function writeEntries() {
    const plannedEntries = planEntries();
    for (const key of [...storedEntries.keys()].filter(
      storedKey => !plannedEntries.has(storedKey),
    )) {
      await removeEntry(key);
    }
    for (const [key, {newValue, ...entry}] of plannedEntries) {
      if (newValue) {
        storedEntries.set(key, entry);
        // On a full disk the old value goes: it could hold a withdrawn story.
        await storage.setItem(key, newValue).catch(() => removeEntry(key));
      }
    }
    const language = selectLanguage(getState());
    const startupQueries = queryCache
      .getAll()
      .filter(query => isStorable(query) && isNeededAtStartup(query, language));
    const startupValue = JSON.stringify(startupQueries.map(createStartupEntry));
    if (startupValue !== storedStartupValue) {
      await storage
        .setItem(STARTUP_KEY, startupValue)
        .catch(() => storage.removeItem(STARTUP_KEY));
      storedStartupValue = startupValue;
    }
  }

  function restoreAll(): Promise<void> {
    restoration ??= restoreEntries();
    return restoration;
  }

  /** Writes only after everything is restored, so nothing unread is overwritten. */
  async function flush() {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    await restoreAll();
    await enqueueWrite(writeEntries);
  }

  queryCache.subscribe(event => {
    if (
      event.type === 'added' ||
      event.type === 'removed' ||
      (event.type === 'updated' && event.action.type === 'success')
    ) {
      writeTimer ??= setTimeout(
        () => flush().catch(ignoreFailure),
        WRITE_DELAY_MS,
      );
    }
  });

  return {
    restoreAll,
    flush,

    async restoreFirstScreen() {
      // restoreAll brings the same data a moment later.
      storedStartupValue = await storage.getItem(STARTUP_KEY).catch(() => null);
      parseStoredValue<CacheEntry[]>(storedStartupValue ?? '')?.forEach(
        restoreEntry,
      );
    },

    /** Gives the cache's space, apart from saved items, to drafts and the queue. */
    async releaseSpace() {
      lengthBudget = 0;
      await flush();
    },
  };
}
export type CachePersistence = ReturnType<typeof createCachePersistence>;
