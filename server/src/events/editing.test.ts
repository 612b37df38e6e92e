import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {
  buildEvent,
  buildField,
  createApplicant,
  createEvent,
  sendDecision,
  updateEvent,
} from '../../../test/support/factories';
import {countOutcomes, getOutcome} from '../../../test/support/outcomes';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {DAY_MS} from '../runtime/clock';

const backend = await setUpBackend();
beforeEach(() => backend.clock.reset());

const sendCreation = overrides =>
  backend.editor.send('createEvent', {body: buildEvent(backend, overrides)});
const sendUpdate = (event, overrides) =>
  backend.editor.send('updateEvent', {
    params: event,
    body: {...event, ...overrides},
  });
const getPublicEvent = event => backend.guest.call('getEvent', {params: event});

function buildTimes(timeZone, startsAt) {
  return {
    timeZone,
    startsAt,
    applyDeadline: startsAt,
    endsAt: `${startsAt.slice(0, 10)}T23:00`,
  };
}

describe('venue time', () => {
  const ammanTimes = buildTimes('Asia/Amman', '2027-01-20T18:00');

  test('gives readers the instant, the offset and the name of the zone', async () => {
    const event = await createEvent(backend, ammanTimes);
    expect(await getPublicEvent(event)).toMatchObject({
      startsAt: '2027-01-20T15:00:00.000Z',
      utcOffsets: {startsAt: 180},
      timeZoneName: 'Amman time',
    });
  });

  test('gives editors the times that they entered', async () => {
    expect(await createEvent(backend, ammanTimes)).toMatchObject(ammanTimes);
  });

  test("follows Morocco's clock change for Ramadan", async () => {
    const event = await createEvent(
      backend,
      buildTimes('Africa/Casablanca', '2026-03-01T18:00'),
    );
    expect((await getPublicEvent(event)).startsAt).toBe(
      '2026-03-01T18:00:00.000Z',
    );
  });

  test.each([
    ['startsAt', 'skippedTime', buildTimes('Asia/Beirut', '2026-03-29T00:30')],
    ['timeZone', 'unknownOption', {timeZone: 'Asia/Nowhere'}],
    ['endsAt', 'endNotAfterStart', {endsAt: '2027-01-20T18:00'}],
    [
      'applyDeadline',
      'deadlineAfterStart',
      {applyDeadline: '2027-01-20T18:01'},
    ],
    ['endsAt', 'invalid', {endsAt: '2027-02-30T18:00'}],
    ['endsAt', 'invalid', {endsAt: '2027-01-21T18:00:00Z'}],
  ])('refuses %s as %s for %j', async (field, code, overrides) => {
    const {body} = await sendCreation({...ammanTimes, ...overrides});
    expect(body.error.fields).toEqual({[field]: {code}});
  });

  test('lists time zones with Arabic names', async () => {
    const {items} = await backend.editor.call('listTimeZones', {
      query: {locale: 'ar'},
    });
    expect(items).toContainEqual({
      id: 'Asia/Amman',
      name: 'توقيت الأردن',
      city: 'عمّان',
      keywords: 'عمّان Amman الأردن Jordan',
      utcOffset: 180,
    });
  });
});

describe('saving an event', () => {
  test.each([
    ['title', 'required', {title: {en: ' '}}],
    ['status', 'invalid', {status: 'cancelled'}],
    ['capacity', 'tooSmall', {capacity: 0}],
    ['capacity', 'notAnInteger', {capacity: '2.5'}],
    ['fields.1.id', 'duplicate', {fields: [buildField('a'), buildField('a')]}],
    ['fields.0.id', 'invalid', {fields: [buildField('constructor')]}],
    [
      'fields.0.options',
      'tooFew',
      {fields: [buildField('a', {type: 'single'})]},
    ],
    [
      'fields',
      'tooMany',
      {
        fields: Array.from({length: 51}, (_, index) =>
          buildField(`field${index}`),
        ),
      },
    ],
  ])('refuses %s as %s', async (field, code, overrides) => {
    const {body} = await sendCreation(overrides);
    expect(body.error.fields[field].code).toBe(code);
  });

  test.each([
    ['٢٥', 25],
    ['', null],
  ])('reads the capacity %j as %j', async (capacity, expected) => {
    expect((await createEvent(backend, {capacity})).capacity).toBe(expected);
  });

  test('responds to a repeated id with the first event', async () => {
    const event = await createEvent(backend, {id: randomUUID()});
    expect(await createEvent(backend, {id: event.id, capacity: 5})).toEqual(
      event,
    );
  });

  test('lets one of two concurrent edits of a version succeed', async () => {
    const event = await createEvent(backend);
    const outcomes = await countOutcomes(2, index =>
      sendUpdate(event, {capacity: 5 + index}),
    );
    expect(outcomes).toEqual({200: 1, '409 staleVersion': 1});
  });

  test('keeps formId while the fields are unchanged', async () => {
    const event = await createEvent(backend, {fields: [buildField('name')]});
    const {formId} = await getPublicEvent(event);
    await updateEvent(backend, event, {capacity: 5});
    expect(await getPublicEvent(event)).toMatchObject({formId, capacity: 5});
  });

  test('refuses a capacity below the number accepted', async () => {
    const event = await createEvent(backend);
    for (const displayName of ['First', 'Second']) {
      const {application} = await createApplicant(backend, event, {
        displayName,
      });
      await sendDecision(backend, application, 'accepted');
    }
    expect(await getOutcome(sendUpdate(event, {capacity: 1}))).toBe(
      '409 capacityBelowAccepted',
    );
    expect(await getOutcome(sendUpdate(event, {capacity: 2}))).toBe('200');
  });

  test('refuses to unpublish an event with applications', async () => {
    const event = await createEvent(backend);
    await createApplicant(backend, event);
    expect(await getOutcome(sendUpdate(event, {status: 'draft'}))).toBe(
      '409 eventHasApplications',
    );
  });
});

describe('cancelling an event', () => {
  test('keeps it visible as cancelled, also after an edit', async () => {
    const event = await backend.editor.call('cancelEvent', {
      params: await createEvent(backend),
    });
    await updateEvent(backend, event, {status: 'published'});
    expect((await getPublicEvent(event)).status).toBe('cancelled');
  });

  test('refuses a draft', async () => {
    const params = await createEvent(backend, {status: 'draft'});
    expect(await getOutcome(backend.editor.send('cancelEvent', {params}))).toBe(
      '409 eventNotPublished',
    );
  });
});

describe('deleting an event with applications', () => {
  let event;
  let applicant;
  const sendDeletion = () =>
    backend.editor.send('deleteEvent', {params: event});
  beforeEach(async () => {
    event = await createEvent(backend);
    applicant = await createApplicant(backend, event);
  });

  test('is refused while the event is upcoming', async () => {
    expect(await getOutcome(sendDeletion())).toBe('409 eventHasApplications');
  });

  test('deletes the applications once the event is cancelled', async () => {
    await backend.editor.call('cancelEvent', {params: event});
    expect(await getOutcome(sendDeletion())).toBe('200');
    expect((await applicant.call('listMyApplications')).items).toEqual([]);
  });

  test('succeeds once the event is over', async () => {
    backend.clock.advanceBy(4 * DAY_MS);
    expect(await getOutcome(sendDeletion())).toBe('200');
  });
});
