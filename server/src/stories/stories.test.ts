import {randomUUID} from 'node:crypto';
import {afterEach, beforeAll, beforeEach, describe, expect, test} from 'vitest';
import {runQuery} from '../../../test/support/databaseInspection';
import {
  buildStory,
  createApprovedStory,
  decideStory,
  STORY_BODY,
} from '../../../test/support/factories';
import {countOutcomes, getOutcome} from '../../../test/support/outcomes';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {DAY_MS} from '../runtime/clock';

const EDITED_BODY = `${STORY_BODY} This sentence came later.`;
const ARABIC_BODY =
  'Zoom هو المكان الذي طلبت فيه المساعدة لأول مرة، وكان الأمر أسهل مما توقعت.';
const REJECTION = {status: 'rejected', reason: 'support'};

const backend = await setUpBackend();
let author;
let readers;

beforeAll(async () => {
  [author, ...readers] = await Promise.all(
    Array.from({length: 7}, () => backend.createMember()),
  );
});
beforeEach(() =>
  runQuery(
    backend.databaseUrl,
    'delete from story_reports; delete from stories',
  ),
);
afterEach(() => backend.clock.reset());

const sendStory = (overrides = {}, member = author) =>
  member.send('createStory', {body: buildStory(backend, overrides)});
const submitStory = async (overrides = {}) => (await sendStory(overrides)).body;
const publishStory = (overrides = {}) =>
  createApprovedStory(backend, {author, ...overrides});
const editStory = ({id}, body = {body: EDITED_BODY}, member = author) =>
  member.send('updateStory', {params: {id}, body});
const deleteStory = ({id}, member = author) =>
  member.send('deleteStory', {params: {id}});
const readStory = ({id}) => backend.guest.send('getStory', {params: {id}});
const reportStory = ({id}, member, reason = 'spam') =>
  member.send('reportStory', {params: {id}, body: {reason}});
const sendDecision = ({id, version}, decision = {}) =>
  backend.editor.send('decideStory', {
    params: {id},
    body: {version, status: 'approved', ...decision},
  });
const listOwnStories = async () => (await author.call('listMyStories')).items;
const listQueue = async queue =>
  (await backend.editor.call('listModeratedStories', {query: {queue}})).items;
const listFeed = (query = {}) => backend.guest.call('listStories', {query});
const getIds = items => items.map(item => item.id);

const storyFactories = [
  ['pending', submitStory],
  ['approved', publishStory],
  [
    'rejected',
    async () => decideStory(backend, await submitStory(), REJECTION),
  ],
];

describe('submitting', () => {
  test('a new story is pending, and only its author and editors see it', async () => {
    const story = await submitStory();
    expect(await listOwnStories()).toMatchObject([
      {id: story.id, status: 'pending'},
    ]);
    expect(getIds(await listQueue('pending'))).toEqual([story.id]);
    expect((await readers[0].call('listMyStories')).items).toEqual([]);
    expect((await listFeed()).items).toEqual([]);
    expect(await getOutcome(readStory(story))).toBe('404 notFound');
  });

  test.each([50, 5_000])(
    'accepts %i code points after trimming',
    async length => {
      const body = '🌙'.repeat(length);
      expect(
        await submitStory({body: `\u200F ${body}\n`, title: ' '}),
      ).toMatchObject({body, title: null});
    },
  );

  test.each([
    ['body', {code: 'tooShort', limit: 50}, `${'🌙'.repeat(49)}   `],
    ['body', {code: 'tooLong', limit: 5_000}, 'ب'.repeat(5_001)],
    ['title', {code: 'tooLong', limit: 200}, 'a'.repeat(201)],
    ['topic', {code: 'required'}, ''],
    ['topic', {code: 'unknownOption'}, randomUUID()],
    // Version 7, which holds a timestamp.
    ['id', {code: 'invalid'}, '01890a5d-ac96-774b-bcce-b302099a8057'],
  ])('refuses %s with %j', async (field, expected, value) => {
    const {body} = await sendStory({[field]: value});
    expect(body.error.fields).toEqual({[field]: expected});
  });

  test("takes the language from most of the letters, not from the member's locale", async () => {
    expect((await submitStory({body: ARABIC_BODY})).language).toBe('ar');
    expect((await submitStory({body: `شكرًا ${STORY_BODY}`})).language).toBe(
      'en',
    );
  });

  test('stores concurrent repeats once and responds to each with success', async () => {
    const id = randomUUID();
    expect(await countOutcomes(3, () => sendStory({id}))).toEqual({201: 3});
    expect(getIds(await listOwnStories())).toEqual([id]);
  });

  test('a repeat with other text changes nothing', async () => {
    const story = await submitStory();
    expect(await submitStory({id: story.id, body: EDITED_BODY})).toEqual(story);
  });

  test("refuses the id of another member's story", async () => {
    const {id} = await submitStory();
    expect(await getOutcome(sendStory({id}, readers[0]))).toBe('409 idTaken');
  });
});

describe('story limits', () => {
  beforeEach(() => backend.clock.setTime('2020-01-01T12:00Z'));

  test('allows ten stories a day, deleted ones included', async () => {
    await deleteStory(await submitStory());
    expect(await countOutcomes(11, () => sendStory())).toEqual({
      201: 9,
      '429 dailyStoryLimit': 2,
    });
  });

  test('a repeat succeeds past the daily limit', async () => {
    const {id} = await submitStory();
    await countOutcomes(9, () => sendStory());
    expect(await getOutcome(sendStory({id}))).toBe('201');
  });

  test('allows 200 stories in all', async () => {
    for (let dayIndex = 0; dayIndex < 20; dayIndex += 1) {
      expect(await countOutcomes(10, () => sendStory())).toEqual({201: 10});
      backend.clock.advanceBy(DAY_MS);
    }
    expect(await getOutcome(sendStory())).toBe('409 storyLimit');
  });
});

describe('editing', () => {
  test.each(storyFactories)(
    'makes a story that is %s pending',
    async (_status, createStory) => {
      const story = await createStory();
      expect((await editStory(story)).body).toMatchObject({
        status: 'pending',
        body: EDITED_BODY,
        reason: null,
      });
      expect(await getOutcome(readStory(story))).toBe('404 notFound');
    },
  );

  test('keeps the fields that are not sent', async () => {
    const story = await submitStory({title: 'عنوان'});
    expect((await editStory(story, {body: ARABIC_BODY})).body).toMatchObject({
      title: 'عنوان',
      topic: story.topic,
      language: 'ar',
    });
  });

  test('removes the title when it is null', async () => {
    const story = await submitStory({title: 'A title'});
    expect((await editStory(story, {title: null})).body.title).toBeNull();
  });

  test('a repeated edit does not undo an approval', async () => {
    const edit = {body: EDITED_BODY, editId: randomUUID()};
    const {body: story} = await editStory(await submitStory(), edit);
    await decideStory(backend, story);
    expect((await editStory(story, edit)).body.status).toBe('approved');
  });

  test('returns 404 to everyone but the author, editors included', async () => {
    const story = await publishStory();
    for (const member of [readers[0], backend.editor]) {
      expect(await getOutcome(editStory(story, undefined, member))).toBe(
        '404 notFound',
      );
      expect(await getOutcome(deleteStory(story, member))).toBe('404 notFound');
    }
  });
});

describe('deleting', () => {
  test.each(storyFactories)(
    'the author deletes a story that is %s',
    async (_status, createStory) => {
      const story = await createStory();
      await deleteStory(story);
      expect(await listOwnStories()).toEqual([]);
      expect(await getOutcome(readStory(story))).toBe('404 notFound');
    },
  );

  test.each(storyFactories)(
    'an editor deletes a story that is %s',
    async (_status, createStory) => {
      const {id} = await createStory();
      await backend.editor.call('deleteModeratedStory', {params: {id}});
      expect(await listOwnStories()).toEqual([]);
    },
  );

  test('an editor cannot fetch a deleted story', async () => {
    const story = await submitStory();
    await deleteStory(story);
    expect(
      await getOutcome(
        backend.editor.send('getModeratedStory', {params: {id: story.id}}),
      ),
    ).toBe('404 notFound');
  });

  test('erases the text, topic and reports', async () => {
    const story = await publishStory({title: 'A title', contentNote: 'grief'});
    await reportStory(story, readers[0]);
    await deleteStory(story);
    expect(
      await runQuery(
        backend.databaseUrl,
        'select title, body, topic, content_note from stories',
      ),
    ).toEqual([{title: null, body: '', topic: null, content_note: null}]);
    expect(
      await runQuery(backend.databaseUrl, 'select from story_reports'),
    ).toEqual([]);
  });

  test('no old request brings a deleted story back', async () => {
    const story = await submitStory();
    await deleteStory(story);
    expect(await getOutcome(sendStory({id: story.id}))).toBe(
      '409 storyDeleted',
    );
    expect(await getOutcome(editStory(story))).toBe('404 notFound');
    expect(await getOutcome(sendDecision(story))).toBe('404 notFound');
    expect(await getOutcome(deleteStory(story))).toBe('200');
    expect(await listOwnStories()).toEqual([]);
  });
});

describe('moderating', () => {
  test('lists pending stories oldest first, and an edited one last', async () => {
    const stories = [
      await submitStory(),
      await submitStory(),
      await submitStory(),
    ];
    await editStory(stories[0]);
    expect(getIds(await listQueue('pending'))).toEqual(
      getIds([stories[1], stories[2], stories[0]]),
    );
  });

  test('refuses a decision on text that the author has edited since', async () => {
    const story = await submitStory();
    await editStory(story);
    expect(await getOutcome(sendDecision(story))).toBe('409 staleVersion');
    expect(await listQueue('pending')).toMatchObject([{body: EDITED_BODY}]);
  });

  test('accepts one of two concurrent decisions', async () => {
    const story = await submitStory();
    expect(
      await countOutcomes(2, index =>
        sendDecision(story, [{}, REJECTION][index]),
      ),
    ).toEqual({200: 1, '409 staleVersion': 1});
  });

  test('a rejection requires a reason', async () => {
    const {body} = await sendDecision(await submitStory(), {
      status: 'rejected',
    });
    expect(body.error.fields).toEqual({reason: {code: 'required'}});
  });

  test('rejecting a published story moves it to the rejected queue', async () => {
    const story = await decideStory(backend, await publishStory(), REJECTION);

    expect(await getOutcome(readStory(story))).toBe('404 notFound');
    expect(getIds(await listQueue('rejected'))).toEqual([story.id]);
  });

  test('the author sees the reason for a rejection', async () => {
    await decideStory(backend, await publishStory(), REJECTION);

    expect(await listOwnStories()).toMatchObject([REJECTION]);
  });
});

describe('reading', () => {
  test('a published story has its content, a day and nothing else', async () => {
    backend.clock.setTime('2020-01-01T12:34Z');
    const story = await publishStory({contentNote: 'grief'});
    expect((await readStory(story)).body).toEqual({
      id: story.id,
      topic: story.topic,
      title: null,
      body: STORY_BODY,
      language: 'en',
      contentNote: 'grief',
      version: story.version,
      approvedAt: '2020-01-01',
    });
  });

  test('pages newest first without repeats', async () => {
    const stories = [
      await publishStory(),
      await publishStory(),
      await publishStory(),
    ];
    const firstPage = await listFeed({limit: 2});
    await publishStory();
    const lastPage = await listFeed({limit: 2, cursor: firstPage.nextCursor});
    expect(getIds([...firstPage.items, ...lastPage.items])).toEqual(
      getIds(stories).reverse(),
    );
    expect(lastPage.nextCursor).toBeNull();
  });

  test('filters by topic', async () => {
    const topic = backend.topics[1].id;
    const story = await publishStory({topic});
    await publishStory();
    expect(getIds((await listFeed({topic})).items)).toEqual([story.id]);
  });

  test("falls back to the other language only when the reader's has no stories", async () => {
    const englishStory = await publishStory();
    expect(await listFeed({locale: 'ar'})).toMatchObject({
      items: [{id: englishStory.id}],
      fallback: true,
    });
    const arabicStory = await publishStory({body: ARABIC_BODY});
    expect(await listFeed({locale: 'ar'})).toMatchObject({
      items: [{id: arabicStory.id}],
      fallback: false,
    });
  });
});

describe('reporting', () => {
  async function collectReadOutcomes(story, reporters) {
    const outcomes = [];
    for (const reporter of reporters) {
      await reportStory(story, reporter);
      outcomes.push(await getOutcome(readStory(story)));
    }
    return outcomes;
  }

  test('the third report since each approval hides the story', async () => {
    const story = await publishStory();
    const expected = ['200', '200', '404 notFound'];
    expect(await collectReadOutcomes(story, readers.slice(0, 3))).toEqual(
      expected,
    );
    await decideStory(backend, (await listQueue('reported'))[0]);
    expect(await collectReadOutcomes(story, readers.slice(3))).toEqual(
      expected,
    );
  });

  test('concurrent reports stop at three, and the story is in the reported queue only', async () => {
    const story = await publishStory();
    expect(
      await countOutcomes(6, index => reportStory(story, readers[index])),
    ).toEqual({201: 3, '404 notFound': 3});
    expect(await listQueue('reported')).toMatchObject([
      {status: 'pending', reportCount: 3},
    ]);
    expect(await listQueue('pending')).toEqual([]);
  });

  test('a member reports a story once, even after another approval', async () => {
    const story = await publishStory();
    expect(
      await countOutcomes(3, () => reportStory(story, readers[0])),
    ).toEqual({201: 1, '409 alreadyReported': 2});
    await decideStory(backend, story);
    expect(await getOutcome(reportStory(story, readers[0]))).toBe(
      '409 alreadyReported',
    );
  });

  test('refuses a report on a story that is not published', async () => {
    expect(await getOutcome(reportStory(await submitStory(), readers[0]))).toBe(
      '404 notFound',
    );
  });

  test('counts reports by reason since the last approval', async () => {
    const story = await publishStory();
    await reportStory(story, readers[0], 'spam');
    await decideStory(backend, story);
    await reportStory(story, readers[1], 'harmful');
    await reportStory(story, readers[2], 'identifying');
    const [reportedStory] = await listQueue('reported');
    expect(reportedStory.reportsByReason).toEqual({harmful: 1, identifying: 1});
  });

  test.each([
    ['an approval', {}, '409 staleVersion'],
    ['a rejection', REJECTION, '200'],
  ])(
    '%s after a report that the editor has not seen',
    async (_name, decision, expected) => {
      const story = await publishStory();
      await reportStory(story, readers[0]);
      const [{reportCount}] = await listQueue('reported');
      await reportStory(story, readers[1], 'identifying');
      expect(
        await getOutcome(sendDecision(story, {...decision, reportCount})),
      ).toBe(expected);
    },
  );

  test('an edit does not clear reports', async () => {
    const story = await publishStory();
    await reportStory(story, readers[0]);
    await editStory(story);
    expect(await listQueue('reported')).toMatchObject([
      {reportCount: 1, body: EDITED_BODY},
    ]);
  });

  test('dismissing reports leaves the story at its position in the feed', async () => {
    const stories = [await publishStory(), await publishStory()];
    await collectReadOutcomes(stories[0], readers.slice(0, 3));
    await decideStory(backend, stories[0]);
    expect(getIds((await listFeed()).items)).toEqual(getIds(stories).reverse());
  });

  test('allows each member 30 reports an hour', async () => {
    const member = await backend.createMember();
    expect(
      await countOutcomes(31, () => reportStory({id: randomUUID()}, member)),
    ).toEqual({'404 notFound': 30, '429 tooManyReports': 1});
    expect(
      await getOutcome(reportStory(await publishStory(), readers[0])),
    ).toBe('201');
  });
});

describe('cursors', () => {
  const readSortValue = ({nextCursor}) =>
    JSON.parse(Buffer.from(nextCursor, 'base64url')).sortValue;
  const listOwnPage = query =>
    author.call('listMyStories', {query: {limit: 1, ...query}});

  test('page My stories, newest first', async () => {
    const stories = [await submitStory(), await submitStory()];
    const firstPage = await listOwnPage();
    const lastPage = await listOwnPage({cursor: firstPage.nextCursor});
    expect(getIds([...lastPage.items, ...firstPage.items])).toEqual(
      getIds(stories),
    );
  });

  test("of My stories do not reveal another member's submission", async () => {
    await submitStory();
    const story = await submitStory();
    const {nextCursor} = await listOwnPage();
    await sendStory({}, readers[0]);
    await editStory(story);
    expect(await listOwnPage()).toMatchObject({nextCursor});
  });

  test('of the feed do not reveal an unpublished story', async () => {
    await publishStory();
    await publishStory();
    const previousValue = readSortValue(await listFeed({limit: 1}));
    await submitStory();
    await publishStory();
    expect(readSortValue(await listFeed({limit: 1}))).toBe(previousValue + 1);
  });
});
