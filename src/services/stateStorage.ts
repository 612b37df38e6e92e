import {createTaskQueue, getBackoffMs, retryUntilSuccess} from '../utils/async';
import {createChunkedStorage} from './chunkedStorage';
import type {KeyValueStorage} from './platform';

export const STATE_KEY = 'state';
const BACKUP_KEY = 'unreadable-state';

/**
 * Storage for the state that must not be lost. releaseSpace resolves to false
 * when it has nothing more to release.
 */
export function createStateStorage(
  platformStorage: KeyValueStorage,
  releaseSpace: () => Promise<boolean>,
) {
  const storage = createChunkedStorage(platformStorage);
  const enqueueWrite = createTaskQueue();
  let latestValue: string | null = null;
  let storedValue: string | null = null;
  let pendingBackup: string | null = null;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function tryWrite(): Promise<boolean> {
    const value = latestValue;
    try {
      if (pendingBackup !== null) {
        await storage.setItem(BACKUP_KEY, pendingBackup);
        pendingBackup = null;
      }
      if (value !== null && value !== storedValue) {
        await storage.setItem(STATE_KEY, value);
        storedValue = value;
      }
      return true;
    } catch {
      return false;
    }
  }

  async function writeLatestValue(): Promise<boolean> {
    // Retried once, so that a transient failure does not evict the cache.
    let isStored = (await tryWrite()) || (await tryWrite());
    while (!isStored && (await releaseSpace())) {
      isStored = await tryWrite();
    }
    clearTimeout(retryTimer);
    failureCount = isStored ? 0 : failureCount + 1;
    if (!isStored) {
      retryTimer = setTimeout(flush, getBackoffMs(failureCount));
    }
    return isStored;
  }

  /** Resolves to whether the latest value is on disk. */
  function flush(): Promise<boolean> {
    return enqueueWrite(writeLatestValue);
  }

  return {
    flush,

    /** Never rejects: redux-persist would take that as empty state and overwrite it. */
    async getItem() {
      storedValue = await retryUntilSuccess(() => storage.getItem(STATE_KEY));
      return storedValue;
    },

    setItem(_key: string, value: string) {
      latestValue = value;
      return flush();
    },

    removeItem: storage.removeItem,

    /** The value that was read is not replaced until a copy of it is on disk. */
    requireBackup() {
      pendingBackup = storedValue;
    },

    removeBackup: () =>
      enqueueWrite(() => {
        pendingBackup = null;
        return storage.removeItem(BACKUP_KEY);
      }),
  };
}
export type StateStorage = ReturnType<typeof createStateStorage>;
