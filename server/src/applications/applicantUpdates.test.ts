import {beforeEach, describe, expect, test} from 'vitest';
import {
  buildEventTimes,
  createApplicant,
  createEvent,
  sendDecision,
  updateEvent,
} from '../../../test/support/factories';
import {
  flushMailJobs,
  waitForMailAttempts,
} from '../../../test/support/mailJobs';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {DAY_MS} from '../runtime/clock';

const backend = await setUpBackend();

let event;
let applicant;
beforeEach(async () => {
  event = await createEvent(backend);
  applicant = await createApplicant(backend, event, {
    notifyEvents: false,
    notifyQuizzes: false,
  });
});

const ACCEPTED = 'Your application was accepted';
const DECLINED = "We couldn't offer you a place this time";
const CHANGED = 'The time or place has changed';
const CANCELLED = 'This event was cancelled';

const decideApplication = status =>
  sendDecision(backend, applicant.application, status);
const cancelEvent = () => backend.editor.call('cancelEvent', {params: event});
const changeLocation = () =>
  updateEvent(backend, event, {location: {en: 'Library'}});

async function readMail({user}) {
  backend.mail.setAvailable(true);
  await flushMailJobs(backend);
  return backend.mail.messages.filter(message => message.to === user.email);
}

async function readMailHeadings(member) {
  return (await readMail(member)).map(({text}) => text.split('\n\n')[1]);
}

async function listUpdates(member) {
  const {items} = await member.call('listMyNotifications');
  return items.filter(item => item.detail);
}

describe.each([
  [
    'an acceptance',
    'application',
    ACCEPTED,
    () => decideApplication('accepted'),
  ],
  ['a refusal', 'application', DECLINED, () => decideApplication('declined')],
  ['a new location', 'changed', CHANGED, changeLocation],
  [
    'a later start',
    'changed',
    CHANGED,
    () => updateEvent(backend, event, buildEventTimes(backend, 96)),
  ],
  [
    'a start in the past',
    'changed',
    CHANGED,
    () => updateEvent(backend, event, buildEventTimes(backend, -96)),
  ],
  ['a cancellation', 'cancelled', CANCELLED, cancelEvent],
])('%s, with both toggles off', (_name, type, heading, causeUpdate) => {
  test('is mailed with a subject that says only that there is an update', async () => {
    await causeUpdate();
    expect(await readMail(applicant)).toMatchObject([
      {
        subject: 'You have an update',
        text: expect.stringContaining(`${heading}\n\nPeer training`),
      },
    ]);
  });

  test('is notified with the event only in the detail', async () => {
    await causeUpdate();
    expect(await listUpdates(applicant)).toMatchObject([
      {
        type,
        id: event.id,
        title: 'You have an update',
        body: 'Open the app to see the details.',
        detail: {title: heading, body: 'Peer training'},
      },
    ]);
  });
});

describe('updates for applicants', () => {
  test("mails the venue time and location in the applicant's language", async () => {
    await applicant.call('updateMe', {body: {locale: 'ar'}});
    await decideApplication('accepted');
    const [{subject, text}] = await readMail(applicant);
    expect(subject).toBe('لديك تحديث');
    expect(text).toContain(
      `${event.startsAt.slice(-5)} (توقيت الأردن)\n\nمركز الشباب`,
    );
  });

  test('sends none for a new title or a removed translation', async () => {
    await updateEvent(backend, event, {
      title: {en: 'Renamed'},
      location: {en: event.location.en},
    });
    expect(await readMail(applicant)).toEqual([]);
    expect(await listUpdates(applicant)).toEqual([]);
  });

  test.each([
    ['decision', () => decideApplication('accepted')],
    ['cancellation', cancelEvent],
  ])('sends one for a repeated %s', async (_name, causeUpdate) => {
    await Promise.all([causeUpdate(), causeUpdate()]);
    expect(await readMail(applicant)).toHaveLength(1);
    expect(await listUpdates(applicant)).toHaveLength(1);
  });

  test('does not send a decision to another applicant', async () => {
    const otherApplicant = await createApplicant(backend, event);
    await decideApplication('accepted');
    expect(await listUpdates(otherApplicant)).toEqual([]);
  });

  test('does not send a cancellation to a member who withdrew', async () => {
    await applicant.call('withdrawApplication', {
      params: applicant.application,
    });
    await cancelEvent();
    expect(await readMail(applicant)).toEqual([]);
    expect(await listUpdates(applicant)).toEqual([]);
  });

  test('does not send an earlier change to a later applicant', async () => {
    await changeLocation();
    expect(await listUpdates(await createApplicant(backend, event))).toEqual(
      [],
    );
  });
});

describe('while SMTP is down', () => {
  beforeEach(() => backend.mail.setAvailable(false));

  test('retries until the mail is sent once', async () => {
    await decideApplication('accepted');
    await waitForMailAttempts(backend);
    expect(backend.mail.messages.at(-1).to).not.toBe(applicant.user.email);
    expect(await readMailHeadings(applicant)).toEqual([ACCEPTED]);
  });

  test('drops the updates that a later decision replaced', async () => {
    await decideApplication('accepted');
    await changeLocation();
    await decideApplication('declined');
    await waitForMailAttempts(backend);
    expect(await readMailHeadings(applicant)).toEqual([DECLINED]);
  });

  test('delivers the cancellation of an event that was then deleted', async () => {
    await decideApplication('accepted');
    await cancelEvent();
    await backend.editor.call('deleteEvent', {params: event});
    await waitForMailAttempts(backend);
    expect(await readMailHeadings(applicant)).toEqual([CANCELLED]);
    expect(await listUpdates(applicant)).toMatchObject([
      {detail: {title: CANCELLED, body: 'Peer training'}},
    ]);
  });

  test('drops the mail for an account that was then deleted', async () => {
    await cancelEvent();
    await waitForMailAttempts(backend);
    await applicant.call('deleteMe', {query: {stories: 'keep'}});
    expect(await readMail(applicant)).toEqual([]);
  });
});

test('cancelling an event that is over notifies nobody', async ({
  onTestFinished,
}) => {
  backend.clock.setTime(new Date(Date.now() + 30 * DAY_MS).toISOString());
  onTestFinished(backend.clock.reset);
  await cancelEvent();
  expect(await listUpdates(applicant)).toEqual([]);
});
