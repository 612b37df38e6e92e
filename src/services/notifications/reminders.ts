import {limits, type PlannedReminder} from '@halqa/contract';
import {selectLanguage, selectUser} from '../../store/selectors';
import type {DeliveryContext} from './deliveryContext';

// After the event has started, the server no longer sends its reminder.
const FIRED_RECORD_LIFETIME_MS = limits.reminderHours * 3_600_000;

/** A reminder that has a record, is due and is no longer scheduled has fired. */
function getRecords({getActivity}: DeliveryContext) {
  return getActivity().scheduledReminders;
}

function deleteRecord(context: DeliveryContext, key: string) {
  const scheduledReminders = {...getRecords(context)};
  delete scheduledReminders[key];
  context.setActivity({scheduledReminders});
}

async function cancelReminder(context: DeliveryContext, key: string) {
  deleteRecord(context, key);
  await context.platform.push.cancelReminder(key);
}

async function scheduleReminder(
  context: DeliveryContext,
  reminder: PlannedReminder,
) {
  const {key, showAt} = reminder;
  await context.platform.push.scheduleReminder(reminder);
  if (!getRecords(context)[key]) {
    const scheduledReminders = {...getRecords(context), [key]: {showAt}};
    context.setActivity({scheduledReminders});
  }
}

async function applyPlan(context: DeliveryContext, plan: PlannedReminder[]) {
  const plannedKeys = new Set(plan.map(reminder => reminder.key));
  for (const key of await context.platform.push.listScheduledKeys()) {
    if (!plannedKeys.has(key)) {
      await cancelReminder(context, key);
    }
  }
  for (const reminder of plan) {
    // One that is due by the phone's clock has fired, or is left to the server.
    if (Date.parse(reminder.showAt) > Date.now()) {
      await scheduleReminder(context, reminder);
    }
  }
  for (const [key, {showAt}] of Object.entries(getRecords(context))) {
    if (Date.now() - Date.parse(showAt) > FIRED_RECORD_LIFETIME_MS) {
      deleteRecord(context, key);
    }
  }
  await context.store.flush();
}

async function fetchPlan({api, store, platform}: DeliveryContext) {
  if (
    !selectUser(store.getState())?.notifyEvents ||
    !(await platform.push.hasPermission())
  ) {
    return [];
  }
  const {items} = await api.request('listMyReminders', {
    query: {locale: selectLanguage(store.getState())},
  });
  return items;
}

/** Makes the phone's scheduled reminders match the server's plan. */
export async function planReminders(context: DeliveryContext) {
  const plan = await fetchPlan(context);
  await context.updateAlerts(() => applyPlan(context, plan));
}

/** Cancels the phone's own copy of a reminder, unless it has already been shown. */
export async function cancelReminderUnlessFired(
  context: DeliveryContext,
  key: string,
): Promise<{hasFired: boolean}> {
  if ((await context.platform.push.listScheduledKeys()).includes(key)) {
    await cancelReminder(context, key);
    return {hasFired: false};
  }
  const record = getRecords(context)[key];
  return {
    hasFired: record !== undefined && Date.parse(record.showAt) <= Date.now(),
  };
}
