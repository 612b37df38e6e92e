import {limits} from '@halqa/contract';
import {updateActivity} from '../../store/activity';
import {selectActivity, selectLanguage} from '../../store/selectors';
import type {CoreServices} from '../coreServices';

// After the event has started, the server no longer sends its reminder.
const FIRED_KEY_LIFETIME_MS = limits.reminderHours * 3_600_000;

/** Makes the phone's scheduled reminders match the server's plan. */
export async function planReminders(
  {api, store, platform: {push}}: CoreServices,
  ownerId: string,
) {
  const {items} = await api.request('listMyReminders', {
    query: {locale: selectLanguage(store.getState())},
  });
  const reminders = items.filter(
    reminder => Date.parse(reminder.showAt) > Date.now(),
  );
  const pendingKeys = await push.listScheduledKeys();

  for (const key of pendingKeys.filter(
    pendingKey => !reminders.some(reminder => reminder.key === pendingKey),
  )) {
    await push.cancelReminder(key);
  }
  for (const reminder of reminders) {
    await push.scheduleReminder(reminder);
  }

  const firedEntries = Object.entries(
    selectActivity(store.getState(), ownerId).scheduledReminders,
  ).filter(([key, {showAt}]) => {
    const age = Date.now() - Date.parse(showAt);
    return (
      !pendingKeys.includes(key) && age >= 0 && age < FIRED_KEY_LIFETIME_MS
    );
  });
  const plannedEntries = reminders.map(
    ({key, showAt}) => [key, {showAt}] as const,
  );
  store.dispatch(
    updateActivity({
      ownerId,
      scheduledReminders: Object.fromEntries([
        ...firedEntries,
        ...plannedEntries,
      ]),
    }),
  );
}

/** Cancels the phone's own copy of a reminder, unless it has already been shown. */
export async function cancelUnlessFired(
  {store, platform: {push}}: CoreServices,
  key: string,
): Promise<{hasFired: boolean}> {
  const scheduled = selectActivity(store.getState()).scheduledReminders[key];
  if (!scheduled) {
    return {hasFired: false};
  }
  if ((await push.listScheduledKeys()).includes(key)) {
    await push.cancelReminder(key);
    return {hasFired: false};
  }
  return {hasFired: Date.parse(scheduled.showAt) <= Date.now()};
}
