import {ignoreFailure} from '../../utils/async';
import type {CoreServices} from '../coreServices';
import {createChangeSync} from './changeSync';
import {pinSavedImages} from './prefetch';

/** Runs one sync at a time. A sync also checks that the server can be reached. */
export function createSyncRunner(services: CoreServices) {
  const syncChanges = createChangeSync(services);
  let activeSync: Promise<void> | undefined;

  /** Joins the active sync, or starts one. Never rejects. */
  function ensureCacheSync(): Promise<void> {
    activeSync ??= syncChanges()
      .then(() => {
        pinSavedImages(services).catch(ignoreFailure);
      })
      .catch(ignoreFailure)
      .finally(() => {
        activeSync = undefined;
      });
    return activeSync;
  }

  /** Covers every change made before the call, which the active sync may have missed. */
  async function syncCache(): Promise<void> {
    await activeSync;
    await ensureCacheSync();
  }

  return {ensureCacheSync, syncCache};
}
