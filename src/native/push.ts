import type {Alert, Language} from '@halqa/contract';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import type {PushPayload, PushService} from '../services/platform';
import {lightPalette} from '../theme/palette';
import {startBackgroundSync, stopBackgroundSync} from './backgroundSync';
import {createBufferedEmitter} from './bufferedEmitter';
import {wasRestarted} from './restart';

const CHANNEL_ID = 'updates';
const CHANNEL_NAMES: Record<Language, string> = {
  ar: 'الفعاليات والاختبارات والمستجدات',
  en: 'Events, quizzes and updates',
};
// Android 8 and newer read these from the channel, Android 7 from the notification.
const ANDROID_PRESENTATION = {
  importance: AndroidImportance.HIGH,
  visibility: AndroidVisibility.PRIVATE,
  sound: 'default',
};
// notifee rejects a trigger that is not in the future by the phone's clock.
const MIN_TRIGGER_DELAY_MS = 5_000;

/** notifee parses the title and body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

function createNotification({key, type, id, title, body}: Alert): Notification {
  return {
    id: key,
    title: escapeText(title),
    body: escapeText(body),
    data: {type, id},
    android: {
      ...ANDROID_PRESENTATION,
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: lightPalette.accent,
      // Without a press action, a tap does not open the app.
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  };
}

function parsePayload(notification?: Notification): PushPayload | undefined {
  const {type, id} = notification?.data ?? {};
  return typeof type === 'string' && typeof id === 'string'
    ? {type, id}
    : undefined;
}

async function getLaunchNotification(): Promise<Notification | undefined> {
  if (await wasRestarted()) {
    return undefined;
  }
  return (await notifee.getInitialNotification())?.notification;
}

async function hasPermission(): Promise<boolean> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

/** Call once, as the bundle loads: notifee holds a single background handler. */
export function createPushService(): PushService {
  const receiveHandlers = new Set<(payload: PushPayload) => void>();
  const openedPayloads = createBufferedEmitter<PushPayload>();
  // The tap that launches the app can arrive both as an event and as the
  // initial notification.
  const openedKeys = new Set<string>();

  function handlePress(notification?: Notification): void {
    const key = notification?.id;
    const payload = parsePayload(notification);
    if (key && payload && !openedKeys.has(key)) {
      openedKeys.add(key);
      openedPayloads.emit(payload);
    }
  }

  function handleDelivery(notification?: Notification): void {
    const payload = parsePayload(notification);
    if (payload) {
      receiveHandlers.forEach(handler => handler(payload));
    }
  }

  notifee.onForegroundEvent(({type, detail}) => {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    } else if (type === EventType.DELIVERED) {
      handleDelivery(detail.notification);
    }
  });
  notifee.onBackgroundEvent(async ({type, detail}) => {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  });
  getLaunchNotification().then(handlePress);

  return {
    async register(_userId, _token, _platform, locale) {
      await notifee.createChannel({
        ...ANDROID_PRESENTATION,
        id: CHANNEL_ID,
        name: CHANNEL_NAMES[locale],
      });
      await startBackgroundSync();
    },

    async unregister() {
      await Promise.all([
        stopBackgroundSync(),
        notifee.cancelAllNotifications(),
      ]);
    },

    onReceive(handler) {
      receiveHandlers.add(handler);
      return () => {
        receiveHandlers.delete(handler);
      };
    },

    onOpen: openedPayloads.subscribe,

    async showAlert(alert) {
      openedKeys.delete(alert.key);
      await notifee.displayNotification(createNotification(alert));
    },

    async scheduleReminder(reminder) {
      openedKeys.delete(reminder.key);
      await notifee.createTriggerNotification(createNotification(reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(
          Date.parse(reminder.showAt),
          Date.now() + MIN_TRIGGER_DELAY_MS,
        ),
        // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      });
    },

    cancelReminder: key => notifee.cancelTriggerNotification(key),

    listScheduledKeys: () => notifee.getTriggerNotificationIds(),

    hasPermission,

    async requestPermission() {
      await notifee.requestPermission();
      return hasPermission();
    },

    openSettings() {
      // openNotificationSettings does nothing on iOS.
      return Platform.OS === 'ios'
        ? Linking.openSettings()
        : notifee.openNotificationSettings();
    },
  };
}
