import {
  toggledTypes,
  type LiveMessage,
  type NotificationToggle,
} from '@halqa/contract';
import {updateActivity} from '../../store/activity';
import {selectActivity, selectUser} from '../../store/selectors';
import {setUser} from '../../store/session';
import {updateSettings} from '../../store/settings';
import {createTaskQueue, ignoreFailure} from '../../utils/async';
import {RequestError} from '../api/RequestError';
import type {CoreServices} from '../coreServices';
import {
  showMissedNotifications,
  EVENT_ROUTES,
  showLiveNotification,
} from './alerts';
import type {DeliveryContext} from './deliveryContext';
import {openLiveSocket} from './liveSocket';
import {createDeviceRegistration} from './registration';
import {planReminders} from './reminders';

/** Shows each of the signed-in member's notifications once. */
export function createNotificationDelivery(services: CoreServices) {
  const {platform, store, api, queries, credentials} = services;
  const {push} = platform;
  const enqueueTask = createTaskQueue();
  // A second queue, so that signing out never waits for a task's requests.
  const enqueueAlertUpdate = createTaskQueue();
  const registerDevice = createDeviceRegistration();
  let closeSocket: (() => void) | undefined;
  // While false, the cursor may be behind the socket, so a message cannot advance it.
  let isCaughtUp = false;

  /** Tasks run one at a time, and only within the session that asked for them. */
  async function runInSession(
    task: (context: DeliveryContext) => Promise<void>,
  ) {
    const ownerId = selectUser(store.getState())?.id;
    const token = credentials.getToken();
    if (!ownerId || !token) {
      return;
    }
    function assertSameSession() {
      if (
        ownerId !== selectUser(store.getState())?.id ||
        token !== credentials.getToken()
      ) {
        throw new RequestError('cancelled');
      }
    }
    const context: DeliveryContext = {
      ...services,
      ownerId,
      getActivity: () => selectActivity(store.getState(), ownerId),
      setActivity(values) {
        assertSameSession();
        store.dispatch(updateActivity({ownerId, ...values}));
      },
      updateAlerts: update =>
        enqueueAlertUpdate(() => {
          assertSameSession();
          return update();
        }),
    };

    await enqueueTask(async () => {
      try {
        assertSameSession();
        await task(context);
      } catch (error) {
        isCaughtUp = false;
        throw error;
      }
    });
  }

  async function synchronize(context: DeliveryContext) {
    await registerDevice(context);
    await showMissedNotifications(context);
    await planReminders(context);
    isCaughtUp = true;
  }

  function handleMessage(context: DeliveryContext, message: LiveMessage) {
    if (message.type === 'eventsChanged') {
      queries.invalidateRoutes(...EVENT_ROUTES);
      return isCaughtUp ? planReminders(context) : synchronize(context);
    }
    return isCaughtUp
      ? showLiveNotification(context, message)
      : synchronize(context);
  }

  function disconnect() {
    closeSocket?.();
    closeSocket = undefined;
  }

  // A reminder that the phone fired by itself belongs in the list too.
  push.onReceive(({type}) => {
    if (type === 'reminder') {
      queries.invalidateRoutes('listMyNotifications');
    }
  });

  return {
    /** Never rejects: the next start, resume, reconnect or background check repeats it. */
    synchronize: () => runInSession(synchronize).catch(ignoreFailure),
    disconnect,

    connect() {
      disconnect();
      const token = credentials.getToken();
      if (token) {
        closeSocket = openLiveSocket(platform.apiUrl, token, {
          onStateChange: () => runInSession(synchronize),
          onMessage: message =>
            runInSession(context => handleMessage(context, message)),
        });
      }
    },

    unregister() {
      disconnect();
      return enqueueAlertUpdate(() => push.unregister());
    },

    /** What was published while a toggle was off is not replayed as alerts. */
    setToggle(toggle: NotificationToggle, isOn: boolean) {
      const update = runInSession(async () => {
        const user = await api.request('updateMe', {body: {[toggle]: isOn}});
        store.dispatch(setUser(user));
      });
      // Enqueued now, so that no other catch-up can run in between.
      runInSession(async context => {
        await update;
        await planReminders(context);
        await showMissedNotifications(context, toggledTypes[toggle]);
      }).catch(ignoreFailure);
      return update;
    },

    /** Asks the system once, at a moment when the member can see the use of it. */
    async requestPermissionOnce() {
      if (!store.getState().settings.hasAskedForPermission) {
        store.dispatch(updateSettings({hasAskedForPermission: true}));
        await push.requestPermission();
        runInSession(planReminders).catch(ignoreFailure);
      }
    },
  };
}
export type NotificationDelivery = ReturnType<
  typeof createNotificationDelivery
>;
