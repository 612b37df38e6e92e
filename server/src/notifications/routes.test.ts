import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {
  buildEventTimes,
  createApplicant,
  createEvent,
  createQuiz,
  sendDecision,
  updateEvent,
  updateQuiz,
} from '../../../test/support/factories';
import {insertMember} from '../../../test/support/insertMember';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {DAY_MS} from '../runtime/clock';
import {deleteOldNotifications} from './cleanup';
import {publishNotifications} from './publishing';
import {devices, notifications} from './tables';

const backend = await setUpBackend();

let member;
beforeEach(async () => {
  backend.clock.reset();
  await backend.context.database.delete(notifications);
  member = await insertMember(backend);
});

const listNotifications = async query =>
  (await member.call('listMyNotifications', {query})).items;
const selectRows = table => backend.context.database.select().from(table);

describe.each([
  {
    type: 'quiz',
    title: 'New quiz',
    createItem: createQuiz,
    updateItem: updateQuiz,
    deletionRoute: 'deleteQuiz',
  },
  {
    type: 'event',
    title: 'New event',
    createItem: createEvent,
    updateItem: updateEvent,
    deletionRoute: 'deleteEvent',
  },
])('a new $type', ({type, title, createItem, updateItem, deletionRoute}) => {
  test('is announced when its draft is published', async () => {
    const draft = await createItem(backend, {status: 'draft'});
    expect(await listNotifications()).toEqual([]);
    await updateItem(backend, draft, {status: 'published'});
    expect(await listNotifications()).toMatchObject([
      {type, title, id: draft.id},
    ]);
  });

  test('is not announced again after an edit or a second publication', async () => {
    let item = await createItem(backend);
    const [announcement] = await listNotifications();
    for (const status of ['published', 'draft', 'published']) {
      item = await updateItem(backend, item, {status});
    }
    expect(await listNotifications()).toEqual([announcement]);
  });

  test('leaves the list when it is unpublished', async () => {
    await updateItem(backend, await createItem(backend), {status: 'draft'});
    expect(await listNotifications()).toEqual([]);
  });

  test('leaves the list when it is deleted', async () => {
    await backend.editor.call(deletionRoute, {
      params: await createItem(backend),
    });
    expect(await listNotifications()).toEqual([]);
  });
});

describe('announcements', () => {
  test("announces a quiz and its translation once, in the member's language", async () => {
    const quiz = await createQuiz(backend);
    const {id} = await createQuiz(backend, {
      language: 'ar',
      title: 'النوم',
      translationOf: quiz.id,
    });
    await member.call('updateMe', {body: {locale: 'ar'}});
    expect(await listNotifications()).toMatchObject([
      {id, title: 'اختبار جديد', body: 'النوم'},
    ]);
  });

  test('does not announce a translation that was linked after publication', async () => {
    const draft = await createQuiz(backend, {language: 'ar', status: 'draft'});
    const quiz = await createQuiz(backend);
    const [{sequence}] = await listNotifications();
    await updateQuiz(backend, quiz, {translationOf: draft.id});
    await updateQuiz(backend, draft, {status: 'published'});
    expect(await listNotifications({after: sequence})).toEqual([]);
  });

  test('states the time at the venue', async () => {
    backend.clock.setTime('2026-01-10T12:00:00Z');
    await createEvent(backend, {
      startsAt: '2027-01-20T18:00',
      endsAt: '2027-01-20T20:00',
    });
    const [{body}] = await listNotifications({locale: 'ar'});
    expect(body).toBe(
      'تدريب الأقران\nالأربعاء، 20 يناير، 18:00 (توقيت الأردن)',
    );
  });

  test('does not announce an event that is already over', async () => {
    await createEvent(backend, buildEventTimes(backend, -48));
    expect(await listNotifications()).toEqual([]);
  });

  test.each([
    [{}, ['event', 'quiz']],
    [{notifyEvents: false}, ['quiz']],
    [{notifyQuizzes: false}, ['event']],
    [{notifyEvents: false, notifyQuizzes: false}, []],
  ])('with the toggles %j lists %j', async (toggles, expectedTypes) => {
    await member.call('updateMe', {body: toggles});
    await createQuiz(backend);
    await createEvent(backend);
    expect((await listNotifications()).map(({type}) => type)).toEqual(
      expectedTypes,
    );
  });
});

describe('stored notifications', () => {
  test('lets a cursor see each of many concurrent publications once', async () => {
    const receivedIds = [];
    let after = 0;
    async function fetchNewItems() {
      const items = await listNotifications({after, limit: 50});
      receivedIds.push(...items.map(({id}) => id));
      after = items[0]?.sequence ?? after;
    }
    let isPublishing = true;
    const publishing = Promise.all(
      Array.from({length: 30}, () => createQuiz(backend)),
    ).finally(() => {
      isPublishing = false;
    });
    while (isPublishing) {
      await fetchNewItems();
    }
    await fetchNewItems();
    expect(receivedIds.sort()).toEqual(
      (await publishing).map(({id}) => id).sort(),
    );
  });

  test('publishes more rows than one statement can hold', async () => {
    const rows = Array.from({length: 11_000}, (_, index) => ({
      type: 'changed',
      key: `changed:${index}`,
      userId: member.user.id,
      eventId: randomUUID(),
      eventTitle: {en: 'Peer training'},
    }));
    await backend.context.database.transaction(transaction =>
      publishNotifications(transaction, rows, backend.clock.now()),
    );
    expect(await listNotifications({limit: 1})).toMatchObject([
      {key: 'changed:10999'},
    ]);
  });

  test("deletes an applicant's updates after 60 days, and keeps broadcasts", async () => {
    const {application} = await createApplicant(
      backend,
      await createEvent(backend),
    );
    await sendDecision(backend, application, 'accepted');
    backend.clock.advanceBy(61 * DAY_MS);
    await deleteOldNotifications(backend.context);
    const eventRows = (await selectRows(notifications)).filter(
      row => row.eventId,
    );
    expect(eventRows).toMatchObject([{type: 'event'}]);
  });
});

describe('devices', () => {
  const device = {pushToken: 'first', platform: 'android', locale: 'ar'};
  beforeEach(async () => {
    await backend.context.database.delete(devices);
    await member.call('registerDevice', {body: device});
  });

  test('keeps one registration for a session', async () => {
    await member.call('registerDevice', {
      body: {...device, pushToken: 'second'},
    });
    expect(await selectRows(devices)).toMatchObject([
      {...device, pushToken: 'second'},
    ]);
  });

  test.each([
    ['unregisterDevice', {}],
    ['signOut', {}],
    ['deleteMe', {stories: 'keep'}],
  ])('removes the registration on %s', async (route, query) => {
    await member.call(route, {query});
    expect(await selectRows(devices)).toEqual([]);
  });
});
