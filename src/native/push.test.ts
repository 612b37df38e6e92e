import notifee, {
  AlarmType,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import RNRestart from 'react-native-restart';
import {flushPromises} from '../../test/native/flushPromises';
import {createPushService} from './push';

const payload = {type: 'quiz', id: 'quiz-1'};
const quizAlert = {
  ...payload,
  key: 'quiz:quiz-1',
  title: 'New quiz',
  body: 'First aid',
};
const notification = {id: quizAlert.key, data: payload};

function emitEvent(subscribe, type, eventNotification = notification) {
  const [observer] = subscribe.mock.lastCall;
  return observer({type, detail: {notification: eventNotification}});
}

function recordPayloads(subscribe) {
  const payloads = [];
  subscribe(value => payloads.push(value));
  return payloads;
}

describe('onOpen', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a tap from %s',
    async source => {
      const payloads = recordPayloads(createPushService().onOpen);
      await emitEvent(notifee[source], EventType.PRESS);
      expect(payloads).toEqual([payload]);
    },
  );

  test('holds the launch tap for a late subscriber', async () => {
    notifee.getInitialNotification.mockResolvedValueOnce({notification});
    const push = createPushService();
    await flushPromises();
    expect(recordPayloads(push.onOpen)).toEqual([payload]);
  });

  test('reports the launch tap once when it also arrives as an event', async () => {
    notifee.getInitialNotification.mockResolvedValueOnce({notification});
    const payloads = recordPayloads(createPushService().onOpen);
    await flushPromises();
    await emitEvent(notifee.onForegroundEvent, EventType.PRESS);
    expect(payloads).toEqual([payload]);
  });

  test('does not replay a tap to a second subscriber', async () => {
    const push = createPushService();
    await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);
    const unsubscribe = push.onOpen(() => {});
    unsubscribe();
    expect(recordPayloads(push.onOpen)).toEqual([]);
  });

  test('holds a tap that arrives between two subscriptions', async () => {
    const push = createPushService();
    const unsubscribe = push.onOpen(() => {});
    unsubscribe();
    await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);
    expect(recordPayloads(push.onOpen)).toEqual([payload]);
  });

  test('does not read the launch tap after a language restart', async () => {
    RNRestart.getReason.mockResolvedValueOnce('layoutDirection');
    createPushService();
    await flushPromises();
    expect(notifee.getInitialNotification).not.toHaveBeenCalled();
  });

  test('reports a tap on an alert that is shown again', async () => {
    const push = createPushService();
    const payloads = recordPayloads(push.onOpen);
    await emitEvent(notifee.onForegroundEvent, EventType.PRESS);
    await push.showAlert(quizAlert);
    await emitEvent(notifee.onForegroundEvent, EventType.PRESS);
    expect(payloads).toEqual([payload, payload]);
  });

  test('ignores a dismissal', async () => {
    const payloads = recordPayloads(createPushService().onOpen);
    await emitEvent(notifee.onBackgroundEvent, EventType.DISMISSED);
    expect(payloads).toEqual([]);
  });

  test('ignores a notification without a payload', async () => {
    const payloads = recordPayloads(createPushService().onOpen);
    await emitEvent(notifee.onForegroundEvent, EventType.PRESS, {id: 'other'});
    expect(payloads).toEqual([]);
  });
});

describe('onReceive', () => {
  test('reports an alert delivered in the foreground', async () => {
    const payloads = recordPayloads(createPushService().onReceive);
    await emitEvent(notifee.onForegroundEvent, EventType.DELIVERED);
    expect(payloads).toEqual([payload]);
  });

  test('ignores an alert delivered in the background', async () => {
    const payloads = recordPayloads(createPushService().onReceive);
    await emitEvent(notifee.onBackgroundEvent, EventType.DELIVERED);
    expect(payloads).toEqual([]);
  });
});

describe('registration', () => {
  function registerDevice(locale) {
    return createPushService().register('user-1', 'token', Platform.OS, locale);
  }

  test.each([
    ['ar', 'الفعاليات والاختبارات والمستجدات'],
    ['en', 'Events, quizzes and updates'],
  ])('names the channel in %s', async (locale, name) => {
    await registerDevice(locale);
    expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({
      id: 'updates',
      name,
    });
  });

  test('starts background fetch that survives termination and reboot', async () => {
    await registerDevice('en');
    expect(BackgroundFetch.configure.mock.lastCall[0]).toMatchObject({
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    });
  });

  test('skips background fetch when the user has turned it off', async () => {
    BackgroundFetch.status.mockResolvedValueOnce(BackgroundFetch.STATUS_DENIED);
    await registerDevice('en');
    expect(BackgroundFetch.configure).not.toHaveBeenCalled();
  });

  test('unregister stops background fetch and cancels every notification', async () => {
    await createPushService().unregister();
    expect(BackgroundFetch.stop).toHaveBeenCalledWith();
    expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
  });
});

describe('showAlert', () => {
  test('shows a private, pressable notification under the alert key', async () => {
    await createPushService().showAlert(quizAlert);
    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      ...notification,
      title: 'New quiz',
      android: {
        channelId: 'updates',
        pressAction: {id: 'default'},
        visibility: AndroidVisibility.PRIVATE,
      },
    });
  });

  test('escapes HTML only where notifee parses it', async () => {
    await createPushService().showAlert({...quizAlert, body: 'Q&A <live>'});
    expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
      Platform.select({android: 'Q&amp;A &lt;live>', ios: 'Q&A <live>'}),
    );
  });
});

describe('reminders', () => {
  test('schedules an inexact alarm at showAt under the reminder key', async () => {
    await createPushService().scheduleReminder({
      ...quizAlert,
      showAt: '2099-01-19T15:00:00.000Z',
    });
    expect(notifee.createTriggerNotification.mock.lastCall).toMatchObject([
      notification,
      {
        timestamp: Date.UTC(2099, 0, 19, 15),
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      },
    ]);
  });

  test('moves a showAt that has passed into the future', async () => {
    await createPushService().scheduleReminder({
      ...quizAlert,
      showAt: '2020-01-01T00:00:00.000Z',
    });
    const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
    expect(trigger.timestamp).toBeGreaterThan(Date.now());
  });

  test('cancels a reminder by key', async () => {
    await createPushService().cancelReminder('reminder:1');
    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith(
      'reminder:1',
    );
  });

  test('lists the scheduled keys', async () => {
    notifee.getTriggerNotificationIds.mockResolvedValueOnce(['reminder:1']);
    expect(await createPushService().listScheduledKeys()).toEqual([
      'reminder:1',
    ]);
  });
});

describe('permission', () => {
  test.each([
    ['AUTHORIZED', true],
    ['DENIED', false],
    ['NOT_DETERMINED', false],
  ])('maps %s to %s', async (status, expected) => {
    notifee.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus[status],
    });
    expect(await createPushService().hasPermission()).toBe(expected);
  });

  test('is denied when the channel is blocked', async () => {
    notifee.isChannelBlocked.mockResolvedValueOnce(true);
    expect(await createPushService().hasPermission()).toBe(false);
  });

  test('requestPermission prompts and returns the result', async () => {
    expect(await createPushService().requestPermission()).toBe(true);
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('openSettings opens the settings of the current system', async () => {
    await createPushService().openSettings();
    expect(
      Platform.select({
        android: notifee.openNotificationSettings,
        ios: Linking.openSettings,
      }),
    ).toHaveBeenCalledTimes(1);
  });
});
