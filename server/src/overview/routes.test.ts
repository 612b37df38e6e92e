import {randomUUID} from 'node:crypto';
import {beforeAll, describe, expect, test} from 'vitest';
import {
  buildStory,
  createApprovedStory,
  createArticle,
  createEvent,
  createQuiz,
} from '../../../test/support/factories';
import {setUpBackend} from '../../../test/support/setUpBackend';

const backend = await setUpBackend();
const {editor} = backend;
backend.clock.setTime('2024-03-10T12:00:00Z');

describe('the week', () => {
  const getWeek = async utcOffset =>
    (await editor.call('getOverview', {query: {utcOffset}})).week;

  beforeAll(async () => {
    for (const overrides of [
      {title: 'early', publishedAt: '2024-03-09T21:00:00Z'},
      {title: 'late', publishedAt: '2024-03-10T21:00:00Z'},
      {title: 'last', publishedAt: '2024-03-16T21:00:00Z'},
      {title: 'draft', publishedAt: '2024-03-12T12:00:00Z', status: 'draft'},
      {title: 'guide', kind: 'article'},
    ]) {
      await createArticle(backend, overrides);
    }
  });

  test.each([
    [0, '2024-03-10', ['late', '', '', '', '', '', 'last']],
    [180, '2024-03-10', ['early', 'late', '', '', '', '', '']],
    [780, '2024-03-11', ['late', '', '', '', '', '', 'last']],
  ])(
    'at an offset of %i minutes starts on %s',
    async (utcOffset, firstDay, expectedTitles) => {
      const week = await getWeek(utcOffset);
      expect(week[0].day).toBe(firstDay);
      expect(
        week.map(({posts}) => posts.map(post => post.title).join()),
      ).toEqual(expectedTitles);
    },
  );

  test('marks the posts that are still to appear', async () => {
    expect((await getWeek(180)).flatMap(({posts}) => posts)).toMatchObject([
      {title: 'early', isScheduled: false},
      {title: 'late', isScheduled: true},
    ]);
  });
});

describe('the counts', () => {
  async function getIncrease(countName, action) {
    const before = await editor.call('getOverview');
    await action();
    return (await editor.call('getOverview'))[countName] - before[countName];
  }

  async function applyToNewEvent() {
    const event = await createEvent(backend);
    await editor.call('createApplication', {
      params: event,
      body: {id: randomUUID(), answers: {}},
    });
    return event;
  }

  async function reportNewStory() {
    await editor.call('reportStory', {
      params: await createApprovedStory(backend),
      body: {reason: 'spam'},
    });
  }

  test.each([
    [
      'pendingStoryCount',
      () => editor.call('createStory', {body: buildStory(backend)}),
    ],
    ['reportedStoryCount', reportNewStory],
    ['submittedApplicationCount', applyToNewEvent],
    ['draftArticleCount', () => createArticle(backend, {status: 'draft'})],
    ['upcomingEventCount', () => createEvent(backend)],
    ['publishedQuizCount', () => createQuiz(backend)],
    [
      'albumCount',
      () => editor.call('createAlbum', {body: {title: {en: 'Summer'}}}),
    ],
  ])('%s includes a new item', async (countName, action) => {
    expect(await getIncrease(countName, action)).toBe(1);
  });

  test('leave out the applications of a cancelled event', async () => {
    const applyAndCancel = async () =>
      editor.call('cancelEvent', {params: await applyToNewEvent()});
    expect(await getIncrease('submittedApplicationCount', applyAndCancel)).toBe(
      0,
    );
  });
});

test('tells whether Get help has contacts', async () => {
  expect((await editor.call('getOverview')).hasHelpContacts).toBe(false);
  await editor.call('updatePage', {
    params: {name: 'help'},
    body: {
      version: 1,
      body: {},
      contacts: [{name: {en: 'Helpline'}, details: {}, phone: '110'}],
    },
  });
  expect((await editor.call('getOverview')).hasHelpContacts).toBe(true);
});
