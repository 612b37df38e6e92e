import type {Alert, PlannedReminder} from '@halqa/contract';
import {createBufferedEmitter} from '../../../src/native/bufferedEmitter';
import type {
  Links,
  PushPayload,
  PushService,
} from '../../../src/services/platform';
import {removeBanners, showBanner} from './banner';
import {createStorage} from './storage';

const PERMISSION_KEY = 'phone:permission';
const REMINDER_CHECK_INTERVAL_MS = 1_000;

// Opening /?type=quiz&id=ID simulates a tap that starts the app.
const {type: launchType, id: launchId} = Object.fromEntries(
  new URLSearchParams(location.search),
);
history.replaceState(null, '', '/');

const taps = createBufferedEmitter<PushPayload>();
if (launchType && launchId) {
  taps.emit({type: launchType, id: launchId});
}

const deliveries = createBufferedEmitter<PushPayload>();
const openedLinks = createBufferedEmitter<string>();
const reminders = createStorage('phone:reminder:');

const shownAlerts: PushPayload[] = [];

const hasPermission = async () =>
  localStorage.getItem(PERMISSION_KEY) !== 'denied';

async function showAlert({
  type,
  id,
  title,
  body,
}: PushPayload & Partial<Pick<Alert, 'title' | 'body'>>) {
  if (await hasPermission()) {
    showBanner(`${title ?? type}\n${body ?? ''}`, () => taps.emit({type, id}));
    shownAlerts.push({type, id});
    deliveries.emit({type, id});
  }
}

setInterval(async () => {
  for (const key of await reminders.getAllKeys()) {
    const reminder: PlannedReminder = JSON.parse(
      (await reminders.getItem(key)) ?? '{}',
    );
    if (Date.parse(reminder.showAt) <= Date.now()) {
      await reminders.removeItem(key);
      await showAlert(reminder);
    }
  }
}, REMINDER_CHECK_INTERVAL_MS);

export const push: PushService = {
  async register(userId, token, platform, locale) {
    console.info('Push registration', {userId, token, platform, locale});
  },
  async unregister() {
    removeBanners();
    await Promise.all((await reminders.getAllKeys()).map(reminders.removeItem));
  },
  onReceive: deliveries.subscribe,
  onOpen: taps.subscribe,
  showAlert,
  scheduleReminder: reminder =>
    reminders.setItem(reminder.key, JSON.stringify(reminder)),
  cancelReminder: reminders.removeItem,
  listScheduledKeys: async () => [...(await reminders.getAllKeys())],
  hasPermission,
  requestPermission: hasPermission,
  async openSettings() {
    showBanner('Allow notifications', () => {
      localStorage.removeItem(PERMISSION_KEY);
      document.dispatchEvent(new Event('visibilitychange'));
    });
  },
};

export const links: Links = {onOpen: openedLinks.subscribe};

// For tests and the browser's console.
Object.assign(window, {
  phone: {firePush: showAlert, openLink: openedLinks.emit, shownAlerts},
});
