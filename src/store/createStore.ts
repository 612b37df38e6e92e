import {combineSlices, configureStore, type Middleware} from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  persistStore,
  REHYDRATE,
  type RehydrateAction,
} from 'redux-persist';
import {STATE_KEY, type StateStorage} from '../services/stateStorage';
import {activitySlice} from './activity';
import {draftsSlice} from './drafts';
import {STATE_VERSION, stateMigrations} from './migrations';
import {offlineSlice} from './offline';
import {queueSlice} from './queue';
import {runtimeSlice} from './runtime';
import {sessionSlice} from './session';
import {settingsSlice} from './settings';
import {uploadsSlice} from './uploads';

const WRITE_INTERVAL_MS = 200;

const rootReducer = combineSlices(
  settingsSlice,
  sessionSlice,
  draftsSlice,
  queueSlice,
  activitySlice,
  offlineSlice,
  uploadsSlice,
  runtimeSlice,
);
export type RootState = ReturnType<typeof rootReducer>;

/** After a parse or migration error, redux-persist goes on with empty state. */
function createBackupMiddleware(storage: StateStorage): Middleware {
  return () => next => action => {
    const {type, err} = action as RehydrateAction;
    if (type === REHYDRATE && err) {
      storage.requireBackup();
    }
    return next(action);
  };
}

export function createStore(storage: StateStorage) {
  // One stored value, so that an item moves between drafts and queue atomically.
  const reducer = persistReducer(
    {
      key: STATE_KEY,
      keyPrefix: '',
      storage,
      version: STATE_VERSION,
      migrate: createMigrate(stateMigrations),
      blacklist: [runtimeSlice.name],
      throttle: WRITE_INTERVAL_MS,
      // With the default 5 s timeout, slow storage is overwritten with empty state.
      timeout: 0,
    },
    rootReducer,
  );
  const store = configureStore({
    reducer,
    middleware: getDefaults =>
      getDefaults({serializableCheck: false, immutableCheck: false}).concat(
        createBackupMiddleware(storage),
      ),
  });
  const persistor = persistStore(store);

  return {
    ...store,
    rehydration: new Promise<void>(resolve => {
      persistor.subscribe(() => {
        if (persistor.getState().bootstrapped) {
          resolve();
        }
      });
    }),
    /** Resolves to whether the current state is on disk. */
    async flush(): Promise<boolean> {
      await persistor.flush();
      return storage.flush();
    },
    removeBackup: storage.removeBackup,
  };
}
export type Store = ReturnType<typeof createStore>;
