import {buffer} from 'node:stream/consumers';
import {HOUR_MS} from '../../server/src/runtime/clock';
import {
  buildField,
  createApplicant,
  createEvent,
  getVenueTime,
  updateEvent,
} from '../support/factories';
import {readWorkbook} from '../support/workbook';
import {expect, test} from './support/fixtures';

const TITLE = 'Peer training';
// Amman is at UTC+3 all year.
const YEAR = new Date().getFullYear() + 1;
const DAY = `${YEAR}-01-20`;

async function openEvent(phone) {
  await phone.openTab('Events');
  await phone.tapText(TITLE);
}

async function openForm(phone) {
  await openEvent(phone);
  await phone.tapButton('Apply');
}

async function submitOffline(phone) {
  await phone.goOffline();
  await phone.tapButton('Submit application');
  await expect(phone.getText('Waiting to send')).toBeVisible();
}

async function openEditorTool(phone, labelKey) {
  await phone.openTab(phone.t('tabs.EditorTab'));
  await phone.tapButton(new RegExp(`^${phone.t(labelKey)}`));
}

async function pickDateTime({page, t, tapButton}, labelKey, values) {
  for (const [mode, value] of Object.entries(values)) {
    await page
      .getByRole('button', {name: `${t(labelKey)} (${t(`editor.${mode}`)})`})
      .click();
    await page.locator(`dialog input[type=${mode}]`).fill(value);
    await tapButton(t('common.done'));
  }
}

/** Fills in an event from 18:00 to 20:00 on DAY, in the phone's language only. */
async function fillNewEvent(phone, language, {title, description, location}) {
  const {t} = phone;
  const fillText = (labelKey, text) =>
    phone.fillField(
      `${t(labelKey)} (${t(`language.names.${language}`)})`,
      text,
    );
  await openEditorTool(phone, 'tabs.EventsTab');
  await phone.tapButton(t('eventEditor.new'));
  await fillText('editor.title', title);
  await fillText('editor.description', description);
  await fillText('eventEditor.location', location);
  await pickDateTime(phone, 'eventEditor.startsAt', {date: DAY, time: '18:00'});
  await pickDateTime(phone, 'eventEditor.endsAt', {time: '20:00'});
  await pickDateTime(phone, 'eventEditor.applyDeadline', {time: '12:00'});
}

async function addQuestion(phone, label, type, options = []) {
  await phone.tapButton('Add question');
  await phone.fillField('Question (English)', label);
  await phone.tapText(type);
  for (const [index, option] of options.entries()) {
    await phone.fillField(`Option ${index + 1} (English)`, option);
  }
}

async function confirmSheet(phone, label) {
  await phone.page
    .getByRole('dialog')
    .getByRole('button', {name: label, exact: true})
    .click();
}

async function shareFile(phone, buttonLabel) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tapButton(buttonLabel),
  ]);
  return {
    name: download.suggestedFilename(),
    content: await buffer(await download.createReadStream()),
  };
}

test('acceptance check 2: a member applies, and the status replaces Apply', async ({
  backend,
  openPhone,
}) => {
  await createEvent(backend, {fields: [buildField('Age', {type: 'number'})]});
  const phone = await openPhone({account: await backend.createMember()});
  await openForm(phone);
  await phone.tapButton('Submit application');
  await expect(phone.getText('This is required')).toBeVisible();
  await phone.fillField('Age *', '19');
  await phone.tapButton('Submit application');
  await expect(phone.getText('We have your application')).toBeVisible();

  await phone.tapButton('My applications');
  await expect(phone.getText(TITLE)).toBeVisible();
  await expect(phone.getText('Submitted')).toBeVisible();
  await phone.tapButton('Back');
  await expect(phone.getText('Your application: Submitted')).toBeVisible();
  await expect(phone.getButton('Apply')).toBeHidden();
});

test('acceptance check 3: after the deadline an event is Closed and Apply is disabled', async ({
  backend,
  openPhone,
}) => {
  await createEvent(backend, {applyDeadline: getVenueTime(backend, -1)});
  const phone = await openPhone({account: await backend.createMember()});
  await openEvent(phone);

  await expect(phone.getButton('Apply')).toBeDisabled();
  await expect(phone.getText('Closed')).toBeVisible();
});

test('acceptance check 11: a guest who taps Apply signs in and lands on the form', async ({
  backend,
  openPhone,
}) => {
  await createEvent(backend, {fields: [buildField('City')]});
  const {email} = (await backend.createMember()).user;
  const phone = await openPhone();
  await openForm(phone);
  await phone.fillField('Email', email);
  await phone.tapButton('Email me a code');
  await expect(phone.getField('Code')).toBeVisible();
  await phone.fillField('Code', backend.mail.findLatestCode(email));
  await phone.tapButton('Continue');

  await expect(phone.getField('City *')).toBeVisible();
});

test('a form with all six field types is built, answered offline, accepted and exported', async ({
  backend,
  openPhone,
}) => {
  const editorPhone = await openPhone({account: backend.editor});
  await fillNewEvent(editorPhone, 'en', {
    title: TITLE,
    description: 'A day of practice.',
    location: 'Youth centre',
  });
  await addQuestion(editorPhone, 'Phone', 'Short text');
  await addQuestion(editorPhone, 'Reason', 'Long text');
  await addQuestion(editorPhone, 'Age', 'Number');
  await addQuestion(editorPhone, 'City', 'One choice', ['Amman', 'Irbid']);
  await addQuestion(editorPhone, 'Needs', 'Several choices', ['Bus', 'Lunch']);
  await editorPhone.tapButton('Move option 2 up');
  await addQuestion(editorPhone, 'Volunteer', 'Yes or no');
  await editorPhone.tapButton('Move up');
  await editorPhone.tapButton('Publish');
  await expect(editorPhone.getText('0 accepted')).toBeVisible();

  const phone = await openPhone({account: await backend.createMember()});
  await openForm(phone);
  await phone.fillField('Phone *', '0000012345');
  await phone.fillField('Reason *', '=1+1');
  await phone.fillField('Age *', '١٩');
  for (const option of ['Irbid', 'No', 'Bus', 'Lunch']) {
    await phone.tapText(option);
  }
  await submitOffline(phone);
  await expect(phone.getText(/^Deadline: 20 January.*12:00$/)).toBeVisible();
  await phone.goOnline();
  await expect(phone.getText('Submitted')).toBeVisible();

  await editorPhone.tapText(TITLE);
  await editorPhone.tapButton('More options');
  await editorPhone.tapButton('Applications');
  await editorPhone.tapText('Test Member');
  await editorPhone.tapButton('Accept');
  await confirmSheet(editorPhone, 'Accept');
  await expect(phone.getText('Accepted')).toBeVisible();

  await editorPhone.tapButton('Export');
  const {content} = await shareFile(editorPhone, 'Excel workbook');
  const [headings, row] = readWorkbook(content).rows;
  expect(headings.slice(4)).toEqual([
    'Phone',
    'Reason',
    'Age',
    'City',
    'Volunteer',
    'Needs',
  ]);
  expect(row[2]).toBe('Accepted');
  expect(row.slice(4)).toEqual([
    '0000012345',
    '=1+1',
    '19',
    'Irbid',
    'No',
    'Lunch\nBus',
  ]);
});

test('a queued application that arrives late returns as a draft with the reason', async ({
  backend,
  openPhone,
}) => {
  await createEvent(backend, {fields: [buildField('City')]});
  const phone = await openPhone({account: await backend.createMember()});
  await openForm(phone);
  await phone.fillField('City *', 'Irbid');
  await submitOffline(phone);
  await phone.tapButton('My applications');
  backend.clock.advanceBy(25 * HOUR_MS);
  await phone.goOnline();

  await expect(
    phone.getText(`Not sent. ${phone.t('errors.deadlinePassed')}`),
  ).toBeVisible();
  await phone.tapButton('Show answers');
  await expect(phone.getText('Irbid')).toBeVisible();
});

test('a queued application for an outdated form returns with its answers, and is sent again', async ({
  backend,
  openPhone,
}) => {
  const event = await createEvent(backend, {fields: [buildField('City')]});
  const phone = await openPhone({account: await backend.createMember()});
  await openForm(phone);
  await phone.fillField('City *', 'Irbid');
  await submitOffline(phone);
  await updateEvent(backend, event, {
    fields: [buildField('City'), buildField('School')],
  });
  await phone.goOnline();

  await expect(phone.getText('This is required')).toBeVisible();
  await expect(
    phone.getText(`Not sent. ${phone.t('events.formChanged')}`),
  ).toBeVisible();
  await expect(phone.getField('City *')).toHaveValue('Irbid');
  await phone.fillField('School *', 'Yarmouk');
  await phone.tapButton('Submit application');
  await expect(phone.getText('Submitted')).toBeVisible();
});

test('a member withdraws and applies again', async ({backend, openPhone}) => {
  const account = await createApplicant(backend, await createEvent(backend));
  const phone = await openPhone({account});
  await phone.openTab('Events');
  await phone.tapButton('My applications');
  await phone.tapButton('Withdraw');
  await confirmSheet(phone, 'Withdraw');
  await expect(phone.getText('Withdrawn')).toBeVisible();

  await phone.tapText(TITLE);
  await phone.tapButton('Apply');
  await phone.tapButton('Submit application');
  await expect(phone.getText('Submitted')).toBeVisible();
});

test('an editor accepts many at once, but never beyond the capacity', async ({
  backend,
  openPhone,
}) => {
  const event = await createEvent(backend, {capacity: 2});
  for (const number of [1, 2, 3]) {
    await createApplicant(backend, event, {displayName: `Applicant ${number}`});
  }
  const phone = await openPhone({account: backend.editor});
  const toggleApplicant = name =>
    phone.page.getByRole('checkbox', {name}).click();
  await openEditorTool(phone, 'applications.title');
  await phone.tapText(TITLE);
  await toggleApplicant('Applicant 1');
  await phone.tapButton('Select all shown');
  await phone.tapButton('Accept');
  await confirmSheet(phone, 'Accept');
  await expect(phone.getText(phone.t('errors.eventFull'))).toBeVisible();
  await expect(phone.getText('0 of 2 accepted')).toBeVisible();

  await toggleApplicant('Applicant 1');
  await phone.tapButton('Accept');
  await confirmSheet(phone, 'Accept');
  await expect(phone.getText('2 of 2 accepted')).toBeVisible();
  await phone.tapButton('Back');
  await openEvent(phone);
  await expect(phone.getText('Full')).toBeVisible();
});

test('18:00 in Amman, saved in Arabic from another zone, is the same in the app, notification, .ics file and export', async ({
  backend,
  openPhone,
}) => {
  const title = 'لقاء الشباب';
  const phone = await openPhone({
    account: backend.editor,
    language: 'ar',
    timezoneId: 'Europe/Berlin',
  });
  const {t} = phone;
  await fillNewEvent(phone, 'ar', {
    title,
    description: 'لقاء مفتوح.',
    location: 'مركز الشباب',
  });
  await phone.tapButton(new RegExp(`^${t('eventEditor.timeZone')}`));
  await phone.getField(t('search.title')).last().fill('عمان الاردن');
  await phone.tapText('توقيت الأردن');
  await phone.tapButton(t('editor.publish'));

  await expect(phone.page.locator('#alerts')).toContainText(
    '20 يناير، 18:00 (توقيت الأردن)',
  );
  await phone.page.locator('#alerts button').click();
  const {items} = await backend.guest.call('listEvents');
  expect(items[0].startsAt).toBe(`${DAY}T15:00:00.000Z`);
  await expect(phone.getButton(t('events.apply'))).toBeVisible();
  await expect(phone.getText('18:00–20:00، توقيت الأردن')).toBeVisible();
  const calendarFile = await shareFile(phone, t('events.addToCalendar'));
  expect(calendarFile.name).toBe('event.ics');
  expect(String(calendarFile.content)).toContain(
    `DTSTART:${YEAR}0120T150000Z\r\nDTEND:${YEAR}0120T170000Z\r\nSUMMARY:${title}`,
  );
  await phone.tapButton(t('common.back'));
  await expect(phone.getText(/، 18:00–20:00، توقيت الأردن$/)).toBeVisible();

  await phone.openTab(t('tabs.EditorTab'));
  await phone.tapText(title);
  await phone.tapButton(t('common.moreOptions'));
  await phone.tapButton(t('applications.title'));
  await phone.tapButton(t('applications.export'));
  const {name} = await shareFile(phone, t('applications.csv'));
  expect(name).toBe(`applications-${DAY}-1800.csv`);
});

test('an editor cancels an event and publishes a duplicate on a new date', async ({
  backend,
  openPhone,
}) => {
  await createEvent(backend, {fields: [buildField('City')]});
  const phone = await openPhone({account: backend.editor});
  await openEditorTool(phone, 'tabs.EventsTab');
  await phone.tapText(TITLE);
  await phone.tapButton('More options');
  await phone.tapButton('Cancel event');
  await expect(phone.getText('Cancel this event?')).toBeVisible();
  await confirmSheet(phone, 'Cancel event');

  await phone.tapText('0 accepted');
  await phone.tapButton('More options');
  await phone.tapButton('Duplicate');
  await pickDateTime(phone, 'eventEditor.startsAt', {date: DAY, time: '18:00'});
  await pickDateTime(phone, 'eventEditor.endsAt', {time: '20:00'});
  await pickDateTime(phone, 'eventEditor.applyDeadline', {time: '12:00'});
  await phone.tapButton('Publish');
  await expect(phone.getText('0 accepted')).toHaveCount(2);

  await phone.openTab('Events');
  await expect(phone.getText('Cancelled')).toBeVisible();
  await phone.tapText('Open');
  await phone.tapButton('Apply');
  await expect(phone.getField('City *')).toBeVisible();
});
