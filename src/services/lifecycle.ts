import {focusManager} from '@tanstack/react-query';
import type {AppState} from 'react-native';
import type {RootState} from '../store/createStore';
import {setChangesSince} from '../store/offline';
import {updateRuntime} from '../store/runtime';
import {selectIsOffline} from '../store/selectors';
import {expireSession} from '../store/session';
import {getBackoffMs, ignoreFailure} from '../utils/async';
import {prefetchTabs} from './cache/prefetch';
import type {Services} from './createServices';
import type {Unsubscribe} from './platform';

const DAY_MS = 86_400_000;
const MIN_RESUME_INTERVAL_MS = 5_000;

/** Reads what the first screen needs, and no more. */
export async function restoreState({
  store,
  credentials,
  persistence,
}: Services) {
  await Promise.all([
    store.rehydration,
    credentials.loadToken(),
    persistence.restoreFirstScreen(),
  ]);
  const {session, offline} = store.getState();
  if (session.user && !credentials.getToken()) {
    store.dispatch(expireSession());
  } else if (!session.user && credentials.getToken()) {
    // The iOS keychain outlives an uninstall.
    await credentials.clearToken();
  }
  if (!offline.changesSince) {
    store.dispatch(
      setChangesSince(new Date(Date.now() - DAY_MS).toISOString().slice(0, 10)),
    );
  }
}

/** What a closed app does at each background check. */
export async function syncInBackground({
  sendQueue,
  notifications,
  store,
  persistence,
  syncCache,
}: Services) {
  await persistence.restoreAll();
  await Promise.all([
    sendQueue.sendAll(),
    notifications.synchronize(),
    syncCache(),
  ]);
  await Promise.all([store.flush(), persistence.flush()]);
}

export function watchState<Value>(
  {store}: Services,
  select: (state: RootState) => Value,
  onChange: (value: Value) => void,
) {
  let lastValue = select(store.getState());
  return store.subscribe(() => {
    const value = select(store.getState());
    if (value !== lastValue) {
      lastValue = value;
      onChange(value);
    }
  });
}

/** Keeps an open app in step with the server, until the result is called. */
export function syncWhileOpen(
  services: Services,
  appState: Pick<typeof AppState, 'addEventListener'>,
): Unsubscribe {
  const {
    platform,
    store,
    queryClient,
    persistence,
    sendQueue,
    uploadQueue,
    notifications,
    account,
    syncCache,
  } = services;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let resumeTimer: ReturnType<typeof setTimeout> | undefined;
  let lastResumeAt = 0;

  async function resumeTransfers() {
    await persistence.restoreAll();
    store.dispatch(updateRuntime({isCacheRestored: true}));
    sendQueue.sendAll();
    uploadQueue.sendNext();
    notifications.connect();
    notifications.synchronize();
    await prefetchTabs(services);
  }

  function resumeAll() {
    syncCache();
    account.refreshProfile().catch(ignoreFailure);
    resumeTransfers();
  }

  /** Throttled: on a link where only some requests fail, each resume causes the next. */
  function resumeAfterOutage() {
    clearTimeout(resumeTimer);
    resumeTimer = setTimeout(
      () => {
        lastResumeAt = Date.now();
        queryClient.refetchQueries(
          {type: 'active', stale: true},
          {cancelRefetch: false},
        );
        resumeAll();
      },
      Math.max(0, lastResumeAt + MIN_RESUME_INTERVAL_MS - Date.now()),
    );
  }

  /** The network can return without any NetInfo event. */
  function scheduleProbe(failureCount: number) {
    clearTimeout(probeTimer);
    if (selectIsOffline(store.getState())) {
      probeTimer = setTimeout(
        () => syncCache().then(() => scheduleProbe(failureCount + 1)),
        getBackoffMs(failureCount),
      );
    }
  }

  const appStateSubscription = appState.addEventListener('change', status => {
    focusManager.setFocused(status === 'active');
    if (status === 'active') {
      resumeAll();
      return;
    }
    store.dispatch(updateRuntime({unlockedUserId: null}));
    store.flush();
    persistence.flush().catch(ignoreFailure);
  });

  const subscriptions = [
    () => appStateSubscription.remove(),
    () => clearTimeout(probeTimer),
    () => clearTimeout(resumeTimer),
    notifications.disconnect,
    platform.connectivity.subscribe(() => syncCache()),
    watchState(services, state => state.offline.lastContactAt, syncCache),
    watchState(services, selectIsOffline, isOffline => {
      scheduleProbe(1);
      if (!isOffline) {
        resumeAfterOutage();
      }
    }),
    watchState(
      services,
      state => state.session.user?.id,
      userId =>
        userId
          ? resumeTransfers()
          : notifications.unregister().catch(ignoreFailure),
    ),
  ];

  resumeAll();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
