import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {
  buildField,
  createApplicant,
  createEvent,
  sendApplication,
  sendDecision,
  updateEvent,
} from '../../../test/support/factories';
import {insertMember} from '../../../test/support/insertMember';
import {countOutcomes, getOutcome} from '../../../test/support/outcomes';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {HOUR_MS} from '../runtime/clock';

const backend = await setUpBackend();

let event;
let member;
beforeEach(async () => {
  backend.clock.reset();
  event = await createEvent(backend);
  member = await insertMember(backend);
});

const submitForm = body => sendApplication(member, event, body);
const sendWithdrawal = params => member.send('withdrawApplication', {params});
const listOwnApplications = async () =>
  (await member.call('listMyApplications')).items;

async function setFields(...fields) {
  event = await updateEvent(backend, event, {fields});
}

describe('applying', () => {
  test('lists the application as submitted, with its event', async () => {
    await submitForm();
    await createApplicant(backend, event);
    expect(await listOwnApplications()).toMatchObject([
      {status: 'submitted', event: {id: event.id, title: 'Peer training'}},
    ]);
  });

  test('refuses a guest', async () => {
    expect((await sendApplication(backend.guest, event)).status).toBe(401);
  });

  test('refuses a draft event', async () => {
    await updateEvent(backend, event, {status: 'draft'});
    expect(await getOutcome(submitForm())).toBe('404 notFound');
  });

  test('refuses a cancelled event', async () => {
    await backend.editor.call('cancelEvent', {params: event});
    expect(await getOutcome(submitForm())).toBe('409 eventCancelled');
  });

  test("refuses from the deadline on, by the server's clock", async () => {
    const {applyDeadline} = await member.call('getEvent', {params: event});
    backend.clock.setTime(applyDeadline);
    expect(await getOutcome(submitForm())).toBe('409 deadlinePassed');
  });

  test('accepts an application to a full event and says that it is full', async () => {
    await updateEvent(backend, event, {capacity: 1});
    const {application} = await createApplicant(backend, event);
    await sendDecision(backend, application, 'accepted');
    expect((await submitForm()).body).toMatchObject({
      status: 'submitted',
      event: {placesLeft: 0},
    });
  });

  test('stores one of twenty concurrent applications from one member', async () => {
    const outcomes = await countOutcomes(20, () => submitForm());
    expect(outcomes).toEqual({
      201: 1,
      '409 alreadyApplied': 19,
    });
    expect(await listOwnApplications()).toHaveLength(1);
  });

  test('refuses a member who was declined', async () => {
    await sendDecision(backend, (await submitForm()).body, 'declined');
    expect(await getOutcome(submitForm())).toBe('409 applicationDeclined');
  });
});

describe('a repeated id', () => {
  test('succeeds twenty times at once and stores one application', async () => {
    const id = randomUUID();
    const outcomes = await countOutcomes(20, () => submitForm({id}));
    expect(outcomes).toEqual({201: 20});
    expect(await listOwnApplications()).toHaveLength(1);
  });

  test('gets the first success after the deadline', async () => {
    const {body} = await submitForm();
    backend.clock.advanceBy(25 * HOUR_MS);
    expect(await submitForm({id: body.id})).toMatchObject({status: 201, body});
  });

  test('is refused for another member', async () => {
    const {application} = await createApplicant(backend, event);
    expect(await getOutcome(submitForm({id: application.id}))).toBe(
      '409 idTaken',
    );
  });
});

describe('answers', () => {
  test.each([
    ['number', 0, 0],
    ['number', '0', 0],
    ['number', '١٩', 19],
    ['number', '٢٫٥', 2.5],
    ['yesNo', false, false],
    ['text', ' Irbid\u0000 ', 'Irbid'],
    ['longText', 'One\r\nTwo', 'One\nTwo'],
    ['single', 'b', 'b'],
    ['multi', ['b', 'a', 'b'], ['a', 'b']],
  ])('stores a required %s answer %j as %j', async (type, answer, expected) => {
    await setFields(buildField('answer', {type, options: ['a', 'b']}));
    const {body} = await submitForm({answers: {answer}});
    expect(body.answers).toEqual({answer: expected});
  });

  test.each([
    ['text', 'required', ' \u200F'],
    ['text', 'tooLong', 'ح'.repeat(201)],
    ['longText', 'tooLong', 'ح'.repeat(2_001)],
    ['number', 'required', ''],
    ['number', 'notANumber', 'nineteen'],
    ['single', 'unknownOption', 'c'],
    ['multi', 'required', []],
    ['multi', 'unknownOption', ['a', 'c']],
    ['yesNo', 'required', null],
    ['yesNo', 'invalid', 'No'],
  ])('refuses a %s answer as %s', async (type, code, answer) => {
    await setFields(buildField('answer', {type, options: ['a', 'b']}));
    expect(await submitForm({answers: {answer}})).toMatchObject({
      status: 400,
      body: {error: {fields: {answer: {code}}}},
    });
  });

  test('counts a long text in code points', async () => {
    await setFields(buildField('answer', {type: 'longText'}));
    expect(
      (await submitForm({answers: {answer: '🙂'.repeat(2_000)}})).status,
    ).toBe(201);
  });

  test('does not store a blank optional number as 0', async () => {
    await setFields(buildField('age', {type: 'number', required: false}));
    expect((await submitForm({answers: {age: ''}})).body.answers).toEqual({});
  });
});

describe('an edited form', () => {
  const dayField = buildField('day', {type: 'single', options: ['a', 'b']});
  let queuedBody;
  beforeEach(async () => {
    await setFields(dayField, buildField('city'));
    const {formId} = await member.call('getEvent', {params: event});
    queuedBody = {formId, answers: {day: 'b', city: 'Irbid'}};
  });

  test('refuses a queued application that no longer fits, field by field', async () => {
    await setFields(buildField('age'), {
      ...dayField,
      options: dayField.options.slice(0, 1),
    });
    expect((await submitForm(queuedBody)).body.error.fields).toEqual({
      age: {code: 'required'},
      day: {code: 'unknownOption'},
      city: {code: 'unknownField'},
    });
  });

  test('stores a queued application that still fits with the labels that the member saw', async () => {
    await setFields(dayField, buildField('city', {label: {en: 'Birthplace'}}));
    expect((await submitForm(queuedBody)).body.fields[1].label).toBe('city');
  });

  test('leaves earlier answers and their labels unchanged', async () => {
    const {answers, fields} = (await submitForm(queuedBody)).body;
    await setFields(buildField('age'));
    const {items} = await backend.editor.call('listEventApplications', {
      params: event,
    });
    expect(fields).toHaveLength(2);
    expect(items).toMatchObject([{answers, fields}]);
  });
});

describe('withdrawing', () => {
  test('lets the member apply again', async () => {
    await sendWithdrawal((await submitForm()).body);
    await submitForm();
    expect(await listOwnApplications()).toMatchObject([
      {status: 'submitted'},
      {status: 'withdrawn'},
    ]);
  });

  test('succeeds when repeated', async () => {
    const {body} = await submitForm();
    await sendWithdrawal(body);
    expect((await sendWithdrawal(body)).body.status).toBe('withdrawn');
  });

  test.each(['accepted', 'declined'])('is refused once %s', async status => {
    const {body} = await submitForm();
    await sendDecision(backend, body, status);
    expect(await getOutcome(sendWithdrawal(body))).toBe('409 notWithdrawable');
  });

  test("is refused for another member's application", async () => {
    const {application} = await createApplicant(backend, event);
    expect(await getOutcome(sendWithdrawal(application))).toBe('404 notFound');
  });
});
