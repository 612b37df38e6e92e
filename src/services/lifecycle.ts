import {focusManager} from '@tanstack/react-query';
import type {AppState, AppStateStatus} from 'react-native';
import type {RootState} from '../store/createStore';
import {updateRuntime} from '../store/runtime';
import {selectIsOffline} from '../store/selectors';
import {expireSession} from '../store/session';
import {getBackoffMs, ignoreFailure} from '../utils/async';
import {prefetchTabs} from './cache/prefetch';
import type {Services} from './createServices';
import {hasElapsed} from './elapsedTime';
import type {Unsubscribe} from './platform';
import {deleteUnqueuedCopies} from './queue/uploadQueue';

const PROFILE_REFRESH_INTERVAL_MS = 5 * 60_000;

/** Reads what the first screen needs, and no more. */
export async function restoreState(services: Services) {
  const {store, credentials, persistence} = services;
  await Promise.all([
    store.rehydration,
    credentials.loadToken(),
    persistence.restoreFirstScreen(),
  ]);
  deleteUnqueuedCopies(services).catch(ignoreFailure);
  const {session} = store.getState();
  if (session.user && !credentials.getToken()) {
    store.dispatch(expireSession());
  } else if (!session.user && credentials.getToken()) {
    // The iOS keychain outlives an uninstall.
    await credentials.clearToken();
  }
}

/** What a closed app does at each background check. */
export async function syncInBackground({
  sendQueue,
  notifications,
  store,
  persistence,
  account,
  ensureCacheSync,
}: Services) {
  await persistence.restoreAll();
  await Promise.allSettled([
    sendQueue.sendAll(),
    account.revokeEndedSessions(),
    notifications.synchronize(),
    ensureCacheSync(),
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

/** Keeps an open app synchronized with the server, until the result is called. */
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
    ensureCacheSync,
  } = services;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let resumeTimer: ReturnType<typeof setTimeout> | undefined;
  /** Outages since the last resume that ran to its end without one. */
  let outageCount = 0;
  let profileRefreshedAt: number | null = null;
  let isInBackground = false;

  async function refreshProfileIfDue() {
    if (hasElapsed(PROFILE_REFRESH_INTERVAL_MS, profileRefreshedAt)) {
      await account.refreshProfile();
      profileRefreshedAt = Date.now();
    }
  }

  async function resumeTransfers() {
    await persistence.restoreAll();
    store.dispatch(updateRuntime({isCacheRestored: true}));
    uploadQueue.sendNext();
    notifications.connect();
    await Promise.allSettled([sendQueue.sendAll(), prefetchTabs(services)]);
  }

  function resumeAll() {
    return Promise.allSettled([
      ensureCacheSync(),
      account.revokeEndedSessions(),
      refreshProfileIfDue(),
      resumeTransfers(),
    ]);
  }

  async function resumeAfterOutage() {
    const initialOutageCount = outageCount;
    resumeTimer = undefined;
    await Promise.all([
      queryClient.refetchQueries(
        {type: 'active', stale: true},
        {cancelRefetch: false},
      ),
      resumeAll(),
    ]);
    if (outageCount === initialOutageCount) {
      outageCount = 0;
    }
  }

  /** The network can return without any NetInfo event. */
  function scheduleProbe(failureCount: number) {
    clearTimeout(probeTimer);
    if (selectIsOffline(store.getState())) {
      probeTimer = setTimeout(
        () => ensureCacheSync().then(() => scheduleProbe(failureCount + 1)),
        getBackoffMs(failureCount),
      );
    }
  }

  /** With backoff: on a link where only large requests time out, each resume causes the next. */
  function handleReachability(isOffline: boolean) {
    if (isOffline) {
      outageCount += 1;
    } else {
      const delayMs = outageCount > 1 ? getBackoffMs(outageCount - 1) : 0;
      resumeTimer ??= setTimeout(resumeAfterOutage, delayMs);
    }
    scheduleProbe(outageCount);
  }

  /** NetInfo also reports changes of signal strength, which are not worth a request. */
  function handleConnectivity(isConnected: boolean) {
    if (!isConnected || selectIsOffline(store.getState())) {
      ensureCacheSync();
    }
  }

  function handleAppStatus(status: AppStateStatus) {
    if (status !== 'active') {
      store.dispatch(updateRuntime({unlockedUserId: null}));
      store.flush();
      persistence.flush();
    }
    // iOS reports "inactive" for a system dialog, after which nothing needs a refresh.
    if (status === 'background') {
      isInBackground = true;
    } else if (status === 'active' && isInBackground) {
      isInBackground = false;
      resumeAll();
    }
    focusManager.setFocused(!isInBackground);
  }

  const appStateSubscription = appState.addEventListener(
    'change',
    handleAppStatus,
  );
  const subscriptions = [
    () => appStateSubscription.remove(),
    () => clearTimeout(probeTimer),
    () => clearTimeout(resumeTimer),
    notifications.disconnect,
    platform.connectivity.subscribe(handleConnectivity),
    watchState(services, state => state.offline.lastContactAt, ensureCacheSync),
    watchState(services, selectIsOffline, handleReachability),
    watchState(
      services,
      state => state.session.user?.id,
      userId =>
        userId
          ? resumeTransfers()
          : notifications.unregister().catch(ignoreFailure),
    ),
  ];

  // Android can reopen the app in a process that was last in the background.
  focusManager.setFocused(true);
  resumeAll();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
