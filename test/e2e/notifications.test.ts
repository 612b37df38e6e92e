import {enqueueJobs} from '../../server/src/jobs/queue';
import {HOUR_MS} from '../../server/src/runtime/clock';
import {createApplicant, createEvent, createQuiz} from '../support/factories';
import {expect, test} from './support/fixtures';

const getAlert = (phone, hasText) =>
  phone.page.locator('#alerts button', {hasText});
const listAlertTypes = phone =>
  phone.page.evaluate(() => window.phone.shownAlerts.map(({type}) => type));
const openLink = (phone, url) =>
  phone.page.evaluate(link => window.phone.openLink(link), url);
const countScheduledReminders = phone =>
  phone.page.evaluate(
    () =>
      Object.keys(localStorage).filter(key => key.startsWith('phone:reminder:'))
        .length,
  );

/** Resolves after the first catch-up, which treats everything before it as old. */
async function openCaughtUpPhone(openPhone, options) {
  let planResponse;
  const phone = await openPhone({
    ...options,
    beforeStart(page) {
      planResponse = page.waitForResponse(/\/me\/reminders/, {timeout: 0});
    },
  });
  await planResponse;
  return phone;
}

test('acceptance check 7: a published quiz is pushed, and a tap opens it', async ({
  backend,
  openPhone,
}) => {
  const phone = await openCaughtUpPhone(openPhone, {
    account: await backend.createMember(),
  });
  await createQuiz(backend);
  await getAlert(phone, 'New quiz').click();

  await expect(phone.getText('Question text 1')).toBeVisible();
});

test('acceptance check 8: a reminder arrives 24 hours ahead, unless the toggle is off', async ({
  backend,
  openPhone,
}) => {
  await createEvent(backend);
  const phone = await openCaughtUpPhone(openPhone, {
    account: await backend.createMember(),
    language: 'ar',
  });
  const mutedPhone = await openCaughtUpPhone(openPhone, {
    account: await backend.createMember(),
  });
  await expect.poll(() => countScheduledReminders(mutedPhone)).toBe(1);
  await mutedPhone.openTab('More');
  await mutedPhone.page.getByRole('switch', {name: 'Events'}).click();
  await expect.poll(() => countScheduledReminders(mutedPhone)).toBe(0);

  backend.clock.advanceBy(48 * HOUR_MS);
  await enqueueJobs(backend.context.database, 'sendDueNotifications', [{}]);
  await expect(getAlert(phone, 'تبدأ قريبًا')).toContainText('تدريب الأقران');

  // Delivery is ordered, so a reminder would arrive before this quiz.
  await createQuiz(backend);
  await expect.poll(() => listAlertTypes(mutedPhone)).toEqual(['quiz']);
  await expect.poll(() => listAlertTypes(phone)).toEqual(['reminder', 'quiz']);
});

test('the bell counts what arrived since the sign-in, until its list is opened', async ({
  backend,
  openPhone,
}) => {
  await createQuiz(backend, {title: 'Old quiz'});
  const phone = await openCaughtUpPhone(openPhone, {
    account: await backend.createMember(),
  });
  await createQuiz(backend);
  await createEvent(backend);
  await expect(phone.getButton('Notifications, 2 unread')).toBeVisible();

  await phone.restartApp();
  await phone.tapButton('Notifications, 2 unread');
  await expect(phone.getText('Old quiz')).toBeVisible();
  await expect(phone.page.getByLabel('New', {exact: true})).toHaveCount(2);
  await phone.tapButton('Back');
  await expect(phone.getButton('Notifications')).toBeVisible();
});

test('a tap that starts the app opens the item once, above its list', async ({
  backend,
  openPhone,
}) => {
  const {id} = await createEvent(backend);
  const phone = await openPhone({account: await backend.createMember()});
  await phone.restartApp(`?type=reminder&id=${id}`);
  await expect(phone.getText('A day of practice.')).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getText('Upcoming')).toBeVisible();

  await phone.restartApp();
  await expect(phone.getText('No posts yet')).toBeVisible();
});

test('a halqa:// link opens its item, or explains that the item is gone', async ({
  backend,
  openPhone,
}) => {
  const event = await createEvent(backend);
  const params = {id: event.id};
  const phone = await openCaughtUpPhone(openPhone, {
    account: await createApplicant(backend, event),
  });
  await openLink(phone, `halqa://event/${event.id}`);
  await expect(phone.getText('A day of practice.')).toBeVisible();
  await openLink(phone, `halqa://quiz/${event.id}`);
  await expect(phone.getText(phone.t('common.goneTitle'))).toBeVisible();

  await backend.editor.call('cancelEvent', {params});
  await backend.editor.call('deleteEvent', {params});
  await openLink(phone, `halqa://event/${event.id}`);
  await expect(phone.getText('This event was cancelled')).toBeVisible();
  await expect(phone.getText('Peer training')).toBeVisible();
});

test('with permission denied the toggles open the settings, and update on return', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone({account: await backend.createMember()});
  await phone.page.evaluate(() =>
    localStorage.setItem('phone:permission', 'denied'),
  );
  await phone.openTab('More');
  await expect(phone.getText('Enable in settings')).toHaveCount(2);

  await phone.tapText('Enable in settings');
  await getAlert(phone, 'Allow notifications').click();
  await expect(phone.page.getByRole('switch', {name: 'Events'})).toBeChecked();
});

test('a cancellation does not reach a phone that its applicant signed out of', async ({
  backend,
  openPhone,
}) => {
  const event = await createEvent(backend);
  const phone = await openCaughtUpPhone(openPhone, {
    account: await createApplicant(backend, event),
  });
  const signedInPhone = await openCaughtUpPhone(openPhone, {
    account: await createApplicant(backend, event),
  });
  await phone.openTab('More');
  await phone.tapButton(/^My account/);
  await phone.tapButton('Sign out');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await expect(phone.getButton(/^Sign in/)).toBeVisible();
  await backend.editor.call('cancelEvent', {params: {id: event.id}});

  await expect.poll(() => listAlertTypes(signedInPhone)).toEqual(['cancelled']);
  expect(await listAlertTypes(phone)).toEqual([]);
  expect(await countScheduledReminders(phone)).toBe(0);
});
