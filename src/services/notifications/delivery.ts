import {
  limits,
  type AppNotification,
  type Language,
  type NotificationType,
  type RouteName,
} from '@halqa/contract';
import {updateActivity} from '../../store/activity';
import {selectActivity, selectLanguage} from '../../store/selectors';
import {updateSettings} from '../../store/settings';
import {createTaskQueue, ignoreFailure} from '../../utils/async';
import {createId} from '../../utils/createId';
import type {CoreServices} from '../coreServices';
import {openLiveSocket} from './liveSocket';
import {cancelUnlessFired, planReminders} from './reminders';

const EVENT_ROUTES: RouteName[] = [
  'listEvents',
  'getEvent',
  'listMyApplications',
];
const AFFECTED_ROUTES: Partial<Record<NotificationType, RouteName[]>> = {
  quiz: ['listQuizzes'],
  moderation: ['getOverview', 'listModeratedStories'],
};

/** Shows each of the signed-in member's notifications once. */
export function createNotificationDelivery(services: CoreServices) {
  const {platform, store, api, queries, credentials} = services;
  const {push} = platform;
  const enqueueTask = createTaskQueue();
  let closeSocket: (() => void) | undefined;
  // While false, the cursor may be behind the socket, so a message cannot advance it.
  let isCaughtUp = false;
  let phoneLocale: Language | undefined;

  /** Tasks run one at a time, and only for the member who was signed in when asked. */
  function runForMember(task: (ownerId: string) => Promise<void>) {
    const ownerId = store.getState().session.user?.id;
    return enqueueTask(async () => {
      if (ownerId && ownerId === store.getState().session.user?.id) {
        await task(ownerId);
      }
    }).catch(ignoreFailure);
  }

  async function showOnce(ownerId: string, notification: AppNotification) {
    if (
      notification.sequence <=
      (selectActivity(store.getState()).shownSequence ?? 0)
    ) {
      return;
    }
    const {hasFired} = await cancelUnlessFired(services, notification.key);
    if (!hasFired) {
      await push.showAlert(notification);
    }
    store.dispatch(
      updateActivity({ownerId, shownSequence: notification.sequence}),
    );
    await store.flush();
    queries.invalidateRoutes(
      'listMyNotifications',
      ...(AFFECTED_ROUTES[notification.type] ?? EVENT_ROUTES),
    );
  }

  async function catchUp(ownerId: string) {
    isCaughtUp = false;
    const {shownSequence} = selectActivity(store.getState());
    const locale = selectLanguage(store.getState());
    const {items} = await api.request('listMyNotifications', {
      query:
        shownSequence === null
          ? {limit: 1}
          : {locale, after: shownSequence, limit: limits.maxPageSize},
    });
    if (shownSequence === null) {
      const sequence = items[0]?.sequence ?? 0;
      store.dispatch(
        updateActivity({
          ownerId,
          shownSequence: sequence,
          readSequence: sequence,
        }),
      );
    } else {
      for (const notification of items.reverse()) {
        await showOnce(ownerId, notification);
      }
    }
    isCaughtUp = true;
  }

  /** The phone registers on every start; the server only when something changed. */
  async function registerDevice(ownerId: string) {
    const locale = selectLanguage(store.getState());
    const {registration} = selectActivity(store.getState());
    const pushToken = registration?.pushToken ?? createId();
    const {operatingSystem} = platform.device;
    if (phoneLocale !== locale) {
      await push.register(ownerId, pushToken, operatingSystem, locale);
      phoneLocale = locale;
    }
    if (registration?.locale !== locale) {
      await api.request('registerDevice', {
        body: {pushToken, platform: operatingSystem, locale},
      });
      // Mail follows the account's language.
      await api.request('updateMe', {body: {locale}});
      store.dispatch(
        updateActivity({ownerId, registration: {pushToken, locale}}),
      );
    }
  }

  const synchronize = () =>
    runForMember(async ownerId => {
      await registerDevice(ownerId);
      await catchUp(ownerId);
      await planReminders(services, ownerId);
    });

  function receiveNotification(notification: AppNotification) {
    runForMember(async ownerId => {
      await (isCaughtUp ? showOnce(ownerId, notification) : catchUp(ownerId));
      if (['event', 'changed', 'cancelled'].includes(notification.type)) {
        await planReminders(services, ownerId);
      }
    });
  }

  function disconnect() {
    closeSocket?.();
    closeSocket = undefined;
  }

  // A reminder that the phone fired by itself belongs in the list too.
  push.onReceive(() => queries.invalidateRoutes('listMyNotifications'));

  return {
    synchronize,
    disconnect,

    connect() {
      disconnect();
      const token = credentials.getToken();
      if (token) {
        closeSocket = openLiveSocket(platform.apiUrl, token, {
          onNotification: receiveNotification,
          onStateChange() {
            isCaughtUp = false;
            synchronize();
          },
        });
      }
    },

    async unregister() {
      disconnect();
      await enqueueTask(() => {
        phoneLocale = undefined;
        return push.unregister();
      });
    },

    /** Asks the system once, at a moment when the member can see the use of it. */
    async requestPermissionOnce() {
      if (!store.getState().settings.hasAskedForPermission) {
        store.dispatch(updateSettings({hasAskedForPermission: true}));
        await push.requestPermission();
      }
    },
  };
}
export type NotificationDelivery = ReturnType<
  typeof createNotificationDelivery
>;
