import {limits} from '@halqa/contract';
import {afterEach, describe, expect, test, vi} from 'vitest';
import {sendDueNotifications} from '../../server/src/notifications/scheduled';
import {HOUR_MS} from '../../server/src/runtime/clock';
import {selectActivity} from '../../src/store/selectors';
import {
  buildEventTimes,
  createEvent,
  createQuiz,
  sendApplication,
  sendDecision,
  updateEvent,
} from '../support/factories';
import {insertMember} from '../support/insertMember';
import {waitUntil} from '../support/polling';
import {setUpBackend} from '../support/setUpBackend';
import {createPhoneFactories} from './support/fixtures';

const backend = await setUpBackend();
const {createPhone} = createPhoneFactories(backend);
const getRealTime = Date.now;

afterEach(() => {
  vi.restoreAllMocks();
  backend.clock.reset();
});

/** Moves the phone's clock and the server's together. */
function setElapsedHours(hours) {
  vi.spyOn(Date, 'now').mockImplementation(
    () => getRealTime() + hours * HOUR_MS,
  );
}

const runSweep = () => sendDueNotifications(backend.context);
const cancelEvent = ({id}) =>
  backend.editor.call('cancelEvent', {params: {id}});
const synchronize = phone => phone.services.notifications.synchronize();

function listAlertTypes(phone, {id}) {
  return phone.platform.push.state.alerts
    .filter(alert => alert.id === id)
    .map(alert => alert.type);
}

function listReminders(phone, {id}) {
  return [...phone.platform.push.state.reminders.values()].filter(
    reminder => reminder.id === id,
  );
}

/** Does what the operating system does when a scheduled reminder is due. */
function fireDueReminders(phone) {
  const {reminders, alerts} = phone.platform.push.state;
  for (const [key, reminder] of reminders) {
    if (Date.parse(reminder.showAt) <= Date.now()) {
      reminders.delete(key);
      alerts.push(reminder);
    }
  }
}

async function openMemberPhone(profile = {}) {
  const member = await insertMember(backend, profile);
  const phone = await createPhone();
  await phone.openApp();
  await phone.signIn(member);
  await waitUntil(() =>
    expect(selectActivity(phone.getState()).shownSequence).not.toBeNull(),
  );
  await synchronize(phone);
  return {phone, member};
}

describe('catching up', () => {
  test('replays nothing at the first sign-in', async () => {
    await createQuiz(backend);
    const {phone} = await openMemberPhone();
    const newQuiz = await createQuiz(backend);

    await waitUntil(() =>
      expect(phone.platform.push.state.alerts).toMatchObject([
        {id: newQuiz.id},
      ]),
    );
  });

  test('shows what was published while the socket was down', async () => {
    const {phone} = await openMemberPhone();
    phone.goOffline();
    const quiz = await createQuiz(backend);
    phone.proxy.clearFault();

    await waitUntil(() =>
      expect(listAlertTypes(phone, quiz)).toEqual(['quiz']),
    );
  });

  test('keeps delivering on a network that blocks WebSockets', async () => {
    const {phone} = await openMemberPhone();
    phone.proxy.setFault('dropRequest', 'openLiveSocket');
    phone.proxy.dropConnections();
    const quiz = await createQuiz(backend);

    await waitUntil(() =>
      expect(listAlertTypes(phone, quiz)).toEqual(['quiz']),
    );
  });

  test('repeats a catch-up that the server failed with 503', async () => {
    const {phone} = await openMemberPhone();
    phone.killApp();
    const quiz = await createQuiz(backend);
    const faults = ['unavailable'];
    phone.proxy.setFault(({name}) =>
      name === 'listMyNotifications' ? faults.pop() : undefined,
    );
    await phone.startServices();
    phone.services.notifications.connect();

    await waitUntil(() =>
      expect(listAlertTypes(phone, quiz)).toEqual(['quiz']),
    );
  });

  test('does not skip an alert that failed to show', async () => {
    const {phone} = await openMemberPhone();
    vi.spyOn(phone.platform.push, 'showAlert').mockRejectedValueOnce(
      new Error('Display failed'),
    );
    const quizzes = [await createQuiz(backend), await createQuiz(backend)];

    await waitUntil(() =>
      expect(phone.platform.push.state.alerts).toMatchObject(
        quizzes.map(({id}) => ({id})),
      ),
    );
  });

  test('shows a decision from behind a full page, and only the newest announcements', async () => {
    const event = await createEvent(backend);
    const {phone, member} = await openMemberPhone();
    phone.killApp();
    const {body: application} = await sendApplication(member, event);
    await sendDecision(backend, application, 'accepted');
    const quizzes = [];
    while (quizzes.length <= limits.maxPageSize) {
      quizzes.push(await createQuiz(backend));
    }
    await phone.runBackgroundCheck();

    expect(phone.platform.push.state.alerts).toMatchObject([
      {type: 'application', id: event.id},
      ...quizzes.slice(-5).map(({id}) => ({type: 'quiz', id})),
    ]);
  });
});

describe('the background check', () => {
  test('shows a notification once across checks and the next start', async () => {
    const {phone} = await openMemberPhone();
    phone.killApp();
    const quiz = await createQuiz(backend);
    await phone.runBackgroundCheck();
    expect(listAlertTypes(phone, quiz)).toEqual(['quiz']);

    await phone.runBackgroundCheck();
    await phone.openApp();
    await synchronize(phone);
    expect(listAlertTypes(phone, quiz)).toEqual(['quiz']);
  });

  test("schedules a new event's reminder", async () => {
    const {phone} = await openMemberPhone();
    phone.killApp();
    const event = await createEvent(backend);
    await phone.runBackgroundCheck();

    expect(listReminders(phone, event)).toHaveLength(1);
  });
});

// createEvent starts in 72 hours, so its reminder is due in 48.
describe('reminders', () => {
  test("skips the server's copy after the phone's has fired", async () => {
    const event = await createEvent(backend);
    const {phone} = await openMemberPhone();
    phone.killApp();
    setElapsedHours(49);
    fireDueReminders(phone);
    expect(listAlertTypes(phone, event)).toEqual(['reminder']);

    await phone.runBackgroundCheck();
    await runSweep();
    await phone.runBackgroundCheck();
    expect(listAlertTypes(phone, event)).toEqual(['reminder']);
  });

  test("cancels the phone's copy when the server's arrives first", async () => {
    const event = await createEvent(backend);
    const {phone} = await openMemberPhone();
    expect(listReminders(phone, event)).toHaveLength(1);
    backend.clock.advanceBy(49 * HOUR_MS);
    await runSweep();

    await waitUntil(() =>
      expect(listAlertTypes(phone, event)).toEqual(['reminder']),
    );
    expect(listReminders(phone, event)).toEqual([]);
  });

  test('follows a moved, a cancelled and a retitled event for a member who has not applied', async () => {
    const events = [
      await createEvent(backend),
      await createEvent(backend),
      await createEvent(backend),
    ];
    const [moved, cancelled, retitled] = events;
    const {phone} = await openMemberPhone();
    async function countAlertsAfter(hours) {
      setElapsedHours(hours);
      fireDueReminders(phone);
      await Promise.all([runSweep(), runSweep()]);
      await synchronize(phone);
      return events.map(event => listAlertTypes(phone, event).length);
    }

    await updateEvent(backend, moved, buildEventTimes(backend, 96));
    await updateEvent(backend, retitled, {title: {en: 'New title'}});
    await cancelEvent(cancelled);
    await waitUntil(() => {
      expect(listReminders(phone, cancelled)).toEqual([]);
      expect(listReminders(phone, retitled)[0].body).toContain('New title');
    });

    expect(await countAlertsAfter(49)).toEqual([0, 0, 1]);
    expect(await countAlertsAfter(73)).toEqual([1, 0, 1]);
  });
});

describe('toggles', () => {
  test('clears the scheduled reminders when events are turned off', async () => {
    const event = await createEvent(backend);
    const {phone} = await openMemberPhone();
    expect(listReminders(phone, event)).toHaveLength(1);
    await phone.services.notifications.setToggle('notifyEvents', false);

    await waitUntil(() => expect(listReminders(phone, event)).toEqual([]));
  });

  test('does not replay what was published while a toggle was off', async () => {
    const {phone} = await openMemberPhone({notifyQuizzes: false});
    const quiz = await createQuiz(backend);
    await phone.services.notifications.setToggle('notifyQuizzes', true);
    await synchronize(phone);

    expect(listAlertTypes(phone, quiz)).toEqual([]);
  });

  test('still shows a missed decision when a toggle is turned on', async () => {
    const event = await createEvent(backend);
    const {phone, member} = await openMemberPhone({notifyQuizzes: false});
    await phone.startServices();
    const {body: application} = await sendApplication(member, event);
    await sendDecision(backend, application, 'declined');
    await phone.services.notifications.setToggle('notifyQuizzes', true);
    await synchronize(phone);

    expect(listAlertTypes(phone, event)).toEqual(['application']);
  });
});

describe('without permission', () => {
  async function openPhoneWithoutPermission() {
    const {phone} = await openMemberPhone();
    const {push} = phone.platform;
    const permission = vi.spyOn(push, 'hasPermission').mockResolvedValue(false);
    async function grantPermission() {
      permission.mockResolvedValue(true);
      await phone.services.notifications.requestPermissionOnce();
    }
    return {phone, grantPermission};
  }

  test('does not accumulate alerts until it is granted', async () => {
    const {phone, grantPermission} = await openPhoneWithoutPermission();
    const quiz = await createQuiz(backend);
    await synchronize(phone);
    await grantPermission();
    await synchronize(phone);

    expect(listAlertTypes(phone, quiz)).toEqual([]);
  });

  test('schedules reminders once it is granted', async () => {
    const {phone, grantPermission} = await openPhoneWithoutPermission();
    const event = await createEvent(backend);
    await synchronize(phone);
    expect(listReminders(phone, event)).toEqual([]);
    await grantPermission();

    await waitUntil(() => expect(listReminders(phone, event)).toHaveLength(1));
  });
});

describe('ending the session', () => {
  const unregisteredState = {
    registration: null,
    alerts: [],
    reminders: new Map(),
  };

  test.each([
    ['signing out', account => account.signOut()],
    ['deleting the account', account => account.deleteAccount('keep')],
  ])(
    '%s unregisters the phone and clears its reminders',
    async (_name, endSession) => {
      const event = await createEvent(backend);
      const {phone} = await openMemberPhone();
      expect(listReminders(phone, event)).toHaveLength(1);
      await endSession(phone.services.account);

      await waitUntil(() =>
        expect(phone.platform.push.state).toEqual(unregisteredState),
      );
    },
  );

  test('neither waits for nor uses a response that is in flight', async () => {
    const {phone, member} = await openMemberPhone();
    await phone.startServices();
    await createEvent(backend);
    const response = phone.proxy.holdResponse('listMyReminders');
    const synchronization = synchronize(phone);
    await response.arrival;
    await phone.services.account.signOut();
    await waitUntil(() =>
      expect(phone.platform.push.state).toEqual(unregisteredState),
    );

    response.release();
    await synchronization;
    expect(phone.platform.push.state).toEqual(unregisteredState);
    expect(phone.getState().activity).not.toHaveProperty(member.user.id);
  });

  test('stores nothing for a member who signs out while an alert is being shown', async () => {
    const {phone, member} = await openMemberPhone();
    await phone.startServices();
    await createQuiz(backend);
    let signOut;
    vi.spyOn(phone.platform.push, 'showAlert').mockImplementation(async () => {
      signOut = phone.services.account.signOut();
    });
    await synchronize(phone);
    await signOut;

    expect(phone.dumpStorage()).not.toContain(member.user.id);
  });

  test('shows no cancellation at a background check after signing out', async () => {
    const event = await createEvent(backend);
    const {phone, member} = await openMemberPhone();
    await sendApplication(member, event);
    await phone.services.account.signOut();
    await cancelEvent(event);
    await phone.runBackgroundCheck();

    expect(phone.platform.push.state).toEqual(unregisteredState);
  });
});
