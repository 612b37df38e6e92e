import {beforeEach, describe, expect, test} from 'vitest';
import {
  buildEventTimes,
  buildStory,
  createApprovedStory,
  createEvent,
  createQuiz,
  updateEvent,
} from '../../../test/support/factories';
import {insertMember} from '../../../test/support/insertMember';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {events} from '../events/tables';
import {DAY_MS, formatDay, HOUR_MS, MINUTE_MS} from '../runtime/clock';
import {stories, storyReports} from '../stories/tables';
import {sendDueNotifications} from './scheduled';
import {notifications} from './tables';

const backend = await setUpBackend();

let member;
beforeEach(async () => {
  // One hour before the editors' daily count.
  backend.clock.setTime(`${formatDay(new Date())}T06:00:00Z`);
  for (const table of [events, storyReports, stories, notifications]) {
    await backend.context.database.delete(table);
  }
  member = await insertMember(backend);
});

async function runSweepAfter(milliseconds) {
  backend.clock.advanceBy(milliseconds);
  await sendDueNotifications(backend.context);
}

async function listByType(client, type) {
  const {items} = await client.call('listMyNotifications');
  return items.filter(item => item.type === type);
}

describe('the reminder of an event that starts in 72 hours', () => {
  let event;
  const listReminders = () => listByType(member, 'reminder');
  const listPlannedReminders = async () =>
    (await member.call('listMyReminders')).items;
  beforeEach(async () => {
    event = await createEvent(backend);
  });

  test('is not sent more than 24 hours before the start', async () => {
    await runSweepAfter(48 * HOUR_MS - 2 * MINUTE_MS);
    expect(await listReminders()).toEqual([]);
  });

  test('is sent once from 24 hours before the start', async () => {
    await runSweepAfter(48 * HOUR_MS);
    const reminders = await listReminders();
    await runSweepAfter(HOUR_MS);
    expect(reminders).toMatchObject([{id: event.id, title: 'Starting soon'}]);
    expect(await listReminders()).toEqual(reminders);
  });

  test('is not listed after the start', async () => {
    await runSweepAfter(48 * HOUR_MS);
    await runSweepAfter(24 * HOUR_MS);
    expect(await listReminders()).toEqual([]);
  });

  test('is sent on saving a start that is less than 24 hours away', async () => {
    await updateEvent(backend, event, buildEventTimes(backend, 5));
    await expect.poll(listReminders).toHaveLength(1);
  });

  test('moves with the event', async () => {
    await runSweepAfter(48 * HOUR_MS);
    const [{key}] = await listReminders();
    await updateEvent(backend, event, buildEventTimes(backend, 48));
    expect(await listReminders()).toEqual([]);
    await runSweepAfter(24 * HOUR_MS);
    expect(await listReminders()).toMatchObject([
      {key: expect.not.stringContaining(key)},
    ]);
  });

  test('is planned for the phone with the key and text that the server later sends', async () => {
    const [{showAt, ...alert}] = await listPlannedReminders();
    backend.clock.setTime(showAt);
    await sendDueNotifications(backend.context);
    expect(await listReminders()).toMatchObject([alert]);
    expect(await listPlannedReminders()).toEqual([]);
  });

  describe.each([
    [
      'the event is cancelled',
      () => backend.editor.call('cancelEvent', {params: event}),
    ],
    [
      'the toggle is off',
      () => member.call('updateMe', {body: {notifyEvents: false}}),
    ],
  ])('once %s', (_name, disableReminder) => {
    test('is not planned', async () => {
      await disableReminder();
      expect(await listPlannedReminders()).toEqual([]);
    });

    test('is no longer listed', async () => {
      await runSweepAfter(48 * HOUR_MS);
      await disableReminder();
      expect(await listReminders()).toEqual([]);
    });
  });
});

describe('notifications for editors', () => {
  const listModerationAlerts = () => listByType(backend.editor, 'moderation');
  const submitStory = () =>
    member.call('createStory', {body: buildStory(backend)});

  test('counts the waiting stories once a day', async () => {
    await submitStory();
    await runSweepAfter(HOUR_MS);
    await submitStory();
    await runSweepAfter(HOUR_MS);
    await runSweepAfter(DAY_MS);
    expect(await listModerationAlerts()).toMatchObject([
      {id: 'pending', body: 'Stories waiting for review: 2'},
      {id: 'pending', body: 'Stories waiting for review: 1'},
    ]);
  });

  test('does not react to a story that arrives after an empty count', async () => {
    await runSweepAfter(HOUR_MS);
    await submitStory();
    await runSweepAfter(MINUTE_MS);
    expect(await listModerationAlerts()).toEqual([]);
  });

  test('does not send the count to members', async () => {
    await submitStory();
    await runSweepAfter(HOUR_MS);
    expect(await listByType(member, 'moderation')).toEqual([]);
  });

  test.each([
    ['harmful', 1],
    ['identifying', 1],
    ['spam', 0],
    ['other', 0],
  ])(
    'responds to a report of %s with %i alert, dated to the day and without story text',
    async (reason, alertCount) => {
      await member.call('reportStory', {
        params: await createApprovedStory(backend),
        body: {reason},
      });
      const expectedAlert = {
        id: 'reported',
        title: 'Moderation',
        body: 'A report needs your attention now.',
        createdAt: expect.stringContaining('T00:00:00.000Z'),
      };
      expect(await listModerationAlerts()).toMatchObject(
        Array(alertCount).fill(expectedAlert),
      );
    },
  );

  test('uses no sequence number for an idle sweep, which would date a report', async () => {
    await runSweepAfter(HOUR_MS);
    await createQuiz(backend);
    await runSweepAfter(MINUTE_MS);
    await createQuiz(backend);
    const [later, earlier] = await listByType(member, 'quiz');
    expect(later.sequence).toBe(earlier.sequence + 1);
  });
});
