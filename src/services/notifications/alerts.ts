import {
  limits,
  type AppNotification,
  type NotificationType,
  type RouteName,
} from '@halqa/contract';
import {selectLanguage} from '../../store/selectors';
import type {DeliveryContext} from './deliveryContext';
import {cancelReminderUnlessFired} from './reminders';

export const EVENT_ROUTES: RouteName[] = [
  'listEvents',
  'getEvent',
  'listMyApplications',
];
const AFFECTED_ROUTES: Partial<Record<NotificationType, RouteName[]>> = {
  quiz: ['listQuizzes'],
  moderation: ['getOverview', 'listModeratedStories'],
};

const ANNOUNCEMENT_TYPES: NotificationType[] = ['quiz', 'event', 'moderation'];
// Keeps decisions and reminders visible among the alerts after a long time offline.
const MAX_ANNOUNCEMENTS_PER_CATCH_UP = 5;

/** Shows notification unless the cursor has passed it, and advances the cursor. */
function showNotificationOnce(
  context: DeliveryContext,
  notification: AppNotification,
) {
  const {store, platform, getActivity, setActivity, updateAlerts} = context;
  return updateAlerts(async () => {
    const {shownSequence} = getActivity();
    if (notification.sequence <= (shownSequence ?? 0)) {
      return;
    }
    const {hasFired} = await cancelReminderUnlessFired(
      context,
      notification.key,
    );
    // iOS can reject an alert that is not permitted, which would stall the cursor.
    if (!hasFired && (await platform.push.hasPermission())) {
      await platform.push.showAlert(notification);
    }
    setActivity({shownSequence: notification.sequence});
    await store.flush();
  });
}

function invalidateAffectedRoutes(
  {queries}: DeliveryContext,
  notifications: AppNotification[],
) {
  queries.invalidateRoutes(
    'listMyNotifications',
    ...notifications.flatMap(({type}) => AFFECTED_ROUTES[type] ?? EVENT_ROUTES),
  );
}

/** Only for a phone that is caught up: the cursor skips every earlier notification. */
export async function showLiveNotification(
  context: DeliveryContext,
  notification: AppNotification,
) {
  invalidateAffectedRoutes(context, [notification]);
  await showNotificationOnce(context, notification);
}

/** What existed before the first sign-in on this phone counts as shown and read. */
async function initializeCursor({api, store, setActivity}: DeliveryContext) {
  const {items} = await api.request('listMyNotifications', {query: {limit: 1}});
  const sequence = items[0]?.sequence ?? 0;
  setActivity({shownSequence: sequence, readSequence: sequence});
  await store.flush();
}

/** Every notification whose sequence is greater than after, newest first. */
async function fetchMissedNotifications(
  {api, store}: DeliveryContext,
  after: number,
) {
  const locale = selectLanguage(store.getState());
  const notifications: AppNotification[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.request('listMyNotifications', {
      query: {locale, after, cursor, limit: limits.maxPageSize},
    });
    notifications.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return notifications;
}

/** Shows what the phone missed, oldest first. mutedTypes are passed without an alert. */
export async function showMissedNotifications(
  context: DeliveryContext,
  mutedTypes: readonly NotificationType[] = [],
) {
  const {store, getActivity, setActivity} = context;
  const {shownSequence} = getActivity();
  if (shownSequence === null) {
    return initializeCursor(context);
  }
  const missed = await fetchMissedNotifications(context, shownSequence);
  const [newest] = missed;
  if (!newest) {
    return;
  }
  invalidateAffectedRoutes(context, missed);

  const unmuted = missed.filter(({type}) => !mutedTypes.includes(type));
  const oldAnnouncements = unmuted
    .filter(({type}) => ANNOUNCEMENT_TYPES.includes(type))
    .slice(MAX_ANNOUNCEMENTS_PER_CATCH_UP);
  for (const notification of unmuted.reverse()) {
    if (!oldAnnouncements.includes(notification)) {
      await showNotificationOnce(context, notification);
    }
  }
  setActivity({shownSequence: newest.sequence});
  await store.flush();
}
