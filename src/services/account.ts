import type {RouteInput, Session} from '@halqa/contract';
import {updateActivity} from '../store/activity';
import {addRevocationKey, removeRevocationKey} from '../store/offline';
import {selectOwnerId} from '../store/selectors';
import {eraseAccount, setUser, startSession} from '../store/session';
import {ignoreFailure} from '../utils/async';
import {RequestError} from './api/RequestError';
import type {CoreServices} from './coreServices';
import type {NotificationDelivery} from './notifications/delivery';
import {getPinKey} from './pinLock';
import {deleteUnqueuedCopies} from './queue/uploadQueue';

export function createAccount(
  services: CoreServices,
  notifications: NotificationDelivery,
) {
  const {platform, store, api, credentials, queryClient, persistence} =
    services;

  async function storeSession({token, ...session}: Session) {
    // If the disk still named the previous user, the next start would give them this token.
    if (!(await store.flush())) {
      throw new RequestError('storageFull');
    }
    await credentials.storeToken(token);
    store.dispatch(
      updateActivity({
        ownerId: session.user.id,
        registration: null,
        scheduledReminders: {},
      }),
    );
    store.dispatch(startSession(session));
    await store.flush();
  }

  async function erasePersonalCache(userId: string) {
    await persistence.restoreAll();
    queryClient.removeQueries({
      predicate: query => query.queryKey[2] === userId,
    });
    await persistence.flush();
  }

  /** The steps are independent, so one that fails does not prevent the others. */
  async function eraseLocalData(userId: string) {
    const tokenRemoval = credentials.clearToken();
    store.dispatch(eraseAccount(userId));
    await Promise.allSettled([
      tokenRemoval,
      store.flush(),
      store.removeBackup(),
      erasePersonalCache(userId),
      platform.secrets.removeItem(getPinKey(userId)),
      notifications.unregister(),
      deleteUnqueuedCopies(services),
    ]);
  }

  async function endSession(request: Promise<unknown>) {
    const userId = selectOwnerId(store.getState());
    // The server closes the socket, which must not look like an expired session.
    notifications.disconnect();
    await request.catch(error => {
      notifications.connect();
      throw error;
    });
    await eraseLocalData(userId);
  }

  /** Ends, on the server, the sessions that were signed out of on this phone. */
  async function revokeEndedSessions() {
    for (const revocationKey of store.getState().offline.revocationKeys) {
      // Without the current token, which would link two accounts to one phone.
      await api.request(
        'revokeSession',
        {body: {revocationKey}},
        {isGuest: true},
      );
      store.dispatch(removeRevocationKey(revocationKey));
    }
  }

  return {
    revokeEndedSessions,

    signInWithPassword: (body: RouteInput<'signInWithPassword'>['body']) =>
      api.request('signInWithPassword', {body}).then(storeSession),

    verifyCode(body: RouteInput<'verifyCode'>['body']) {
      // Setting a password ends the current session, which is not an expiry.
      notifications.disconnect();
      return api
        .request('verifyCode', {body})
        .then(storeSession)
        .finally(notifications.connect);
    },

    async refreshProfile() {
      if (store.getState().session.user) {
        store.dispatch(setUser(await api.request('getMe', {})));
      }
    },

    async updateProfile(body: NonNullable<RouteInput<'updateMe'>['body']>) {
      store.dispatch(setUser(await api.request('updateMe', {body})));
    },

    /** Never waits for the network: someone may be about to take the phone. */
    async signOut() {
      const {revocationKey} = store.getState().session;
      if (revocationKey) {
        store.dispatch(addRevocationKey(revocationKey));
      }
      await eraseLocalData(selectOwnerId(store.getState()));
      revokeEndedSessions().catch(ignoreFailure);
    },
    signOutEverywhere: () =>
      endSession(api.request('signOut', {query: {scope: 'account'}})),
    deleteAccount: (stories: 'keep' | 'delete') =>
      endSession(api.request('deleteMe', {query: {stories}})),
  };
}
