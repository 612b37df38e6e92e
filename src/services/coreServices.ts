import {createStore, type Store} from '../store/createStore';
import {setLastContactAt} from '../store/offline';
import {updateRuntime} from '../store/runtime';
import {expireSession} from '../store/session';
import {createApi} from './api/createApi';
import {createItemCache} from './cache/items';
import {createCachePersistence} from './cache/persistence';
import {createQueries, createQueryClient} from './cache/queries';
import {createCredentials} from './credentials';
import type {Platform} from './platform';
import {createStateStorage} from './stateStorage';

const CONTACT_TIME_RESOLUTION_MS = 60_000;

/** The store, the API client and the cache, which every other service builds on. */
export function createCoreServices(platform: Platform) {
  const queryClient = createQueryClient();
  const persistence = createCachePersistence({
    storage: platform.storage,
    queryClient,
    getState: () => store.getState(),
  });
  const store: Store = createStore(
    createStateStorage(platform.storage, persistence.releaseSpace),
  );
  const credentials = createCredentials(platform.secrets);

  const api = createApi({
    apiUrl: platform.apiUrl,
    getToken: credentials.getToken,
    onUnauthenticated() {
      credentials.clearToken();
      store.dispatch(expireSession());
    },
    onReachability(isReachable) {
      store.dispatch(updateRuntime({isOffline: !isReachable}));
      const elapsedMs = Math.abs(
        Date.now() - (store.getState().offline.lastContactAt ?? 0),
      );
      if (isReachable && elapsedMs > CONTACT_TIME_RESOLUTION_MS) {
        store.dispatch(setLastContactAt(Date.now()));
      }
    },
  });
  const queries = createQueries({api, store, queryClient});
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
