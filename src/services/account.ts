import type {RouteInput, Session} from '@halqa/contract';
import {updateActivity} from '../store/activity';
import {selectOwnerId} from '../store/selectors';
import {eraseAccount, setUser} from '../store/session';
import {ignoreFailure} from '../utils/async';
import type {CoreServices} from './coreServices';
import type {NotificationDelivery} from './notifications/delivery';
import {getPinKey} from './pinLock';

// Signing out must be quick even with no signal: someone may be about to take the phone.
const SIGN_OUT_TIMEOUT_MS = 3_000;

export function createAccount(
  services: CoreServices,
  notifications: NotificationDelivery,
) {
  const {platform, store, api, credentials, queryClient, persistence} =
    services;

  async function startSession({token, user}: Session) {
    await credentials.storeToken(token);
    store.dispatch(
      updateActivity({
        ownerId: user.id,
        registration: null,
        scheduledReminders: {},
      }),
    );
    store.dispatch(setUser(user));
    await store.flush();
  }

  async function eraseLocalData(userId: string) {
    await credentials.clearToken();
    await notifications.unregister().catch(ignoreFailure);
    store.dispatch(eraseAccount(userId));
    queryClient.removeQueries({
      predicate: query => query.queryKey[2] === userId,
    });
    await Promise.all([
      store.flush(),
      persistence.flush(),
      platform.secrets.removeItem(getPinKey(userId)),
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

  return {
    signInWithPassword: (body: RouteInput<'signInWithPassword'>['body']) =>
      api.request('signInWithPassword', {body}).then(startSession),

    verifyCode(body: RouteInput<'verifyCode'>['body']) {
      // Setting a password ends the current session, which is not an expiry.
      notifications.disconnect();
      return api
        .request('verifyCode', {body})
        .then(startSession)
        .finally(notifications.connect);
    },

    async refreshProfile() {
      if (store.getState().session.user) {
        store.dispatch(setUser(await api.request('getMe', {})));
      }
    },

    async updateProfile(body: NonNullable<RouteInput<'updateMe'>['body']>) {
      const user = await api.request('updateMe', {body});
      store.dispatch(setUser(user));
      if (body.notifyEvents || body.notifyQuizzes) {
        // What was published while the toggle was off is not replayed as alerts.
        store.dispatch(updateActivity({ownerId: user.id, shownSequence: null}));
      }
      notifications.synchronize();
    },

    signOut: () =>
      endSession(
        api
          .request('signOut', {}, {timeout: SIGN_OUT_TIMEOUT_MS})
          .catch(ignoreFailure),
      ),
    signOutEverywhere: () =>
      endSession(api.request('signOut', {query: {scope: 'account'}})),
    deleteAccount: (stories: 'keep' | 'delete') =>
      endSession(api.request('deleteMe', {query: {stories}})),
  };
}
