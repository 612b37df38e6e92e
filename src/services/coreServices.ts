import {createStore, type Store} from '../store/createStore';
import {updateSyncProgress} from '../store/offline';
import {updateRuntime} from '../store/runtime';
import {expireSession, setUser} from '../store/session';
import {createApi} from './api/createApi';
import {createItemCache} from './cache/items';
import {createCachePersistence} from './cache/persistence';
import {createQueries} from './cache/queries';
import {createQueryClient} from './cache/queryClient';
import {createCredentials} from './credentials';
import {hasElapsed} from './elapsedTime';
import type {Platform} from './platform';
import {createStateStorage} from './stateStorage';

const CONTACT_TIME_RESOLUTION_MS = 60_000;

/** The store, the API client and the cache, which every other service builds on. */
export function createCoreServices(platform: Platform) {
  const queryClient = createQueryClient();
  const store: Store = createStore(
    createStateStorage(platform.storage, () => persistence.releaseSpace()),
  );
  const persistence = createCachePersistence({
    storage: platform.storage,
    queryClient,
    store,
  });
  const credentials = createCredentials(platform.secrets);

  const api = createApi({
    apiUrl: platform.apiUrl,
    getToken: credentials.getToken,
    onUnauthenticated() {
      credentials.clearToken();
      store.dispatch(expireSession());
    },
    // Only editor routes return this error, so the editor role has been removed.
    onForbidden() {
      const {user} = store.getState().session;
      if (user) {
        store.dispatch(setUser({...user, role: 'member'}));
      }
    },
    onReachability(isReachable) {
      store.dispatch(updateRuntime({isOffline: !isReachable}));
      const {lastContactAt} = store.getState().offline;
      if (
        isReachable &&
        hasElapsed(CONTACT_TIME_RESOLUTION_MS, lastContactAt)
      ) {
        store.dispatch(updateSyncProgress({lastContactAt: Date.now()}));
      }
    },
  });
  const queries = createQueries({api, store, queryClient, persistence});
  const items = createItemCache({api, store, queryClient, queries});
  return {
    platform,
    store,
    credentials,
    api,
    queryClient,
    queries,
    items,
    persistence,
  };
}
export type CoreServices = ReturnType<typeof createCoreServices>;
