import {createHash, createHmac, randomBytes, randomUUID} from 'node:crypto';
import {routes} from '@halqa/contract';
import {afterEach, beforeAll, describe, expect, test} from 'vitest';
import {sendDueNotifications} from '../../server/src/notifications/scheduled';
import {
  dumpDatabase,
  parseDumpRows,
  runQuery,
} from '../support/databaseInspection';
import {buildStory, createApprovedStory} from '../support/factories';
import {setUpBackend} from '../support/setUpBackend';

const MARK = 'zqxmarked';

const backend = await setUpBackend();
let author;
let reporters;
let storyIds;
let controlIds;
let mailCountBeforeStories;
const responsesToOthers = [];

/** The same steps for every story, so that only authorship tells stories apart. */
async function runStoryLifecycle(member) {
  const story = buildStory(backend);
  const params = {id: story.id};
  const sendAsOther = async (client, name, input, expectedStatus) => {
    const {status, headers, body} = await client.send(name, {params, ...input});
    expect(status, name).toBe(expectedStatus ?? status);
    responsesToOthers.push({headers: [...headers], body});
  };
  const sendDecision = (version, decision, expectedStatus) =>
    sendAsOther(
      backend.editor,
      'decideStory',
      {body: {version, ...decision}},
      expectedStatus,
    );

  await member.call('createStory', {body: story});
  await sendAsOther(backend.editor, 'listModeratedStories', {}, 200);
  await sendAsOther(reporters[0], 'createStory', {body: story}, 409);
  await sendAsOther(reporters[0], 'updateStory', {body: story}, 404);
  await sendAsOther(backend.editor, 'deleteStory', {}, 404);
  await sendDecision(1, {status: 'rejected', reason: 'identifying'}, 200);
  await sendAsOther(
    backend.editor,
    'listModeratedStories',
    {query: {queue: 'rejected'}},
    200,
  );
  await member.call('updateStory', {
    params,
    body: {title: 'Edited', editId: randomUUID()},
  });
  await sendDecision(1, {status: 'approved'}, 409);
  await sendDecision(3, {status: 'approved'}, 200);
  for (const reporter of reporters) {
    await sendAsOther(
      reporter,
      'reportStory',
      {body: {reason: 'harmful'}},
      201,
    );
  }
  await sendAsOther(
    backend.editor,
    'listModeratedStories',
    {query: {queue: 'reported'}},
    200,
  );
  await sendDecision(4, {status: 'approved'}, 200);
  for (const [name, {method}] of Object.entries(routes)) {
    if (method === 'GET') {
      await sendAsOther(backend.editor, name, {query: {q: 'help'}});
    }
  }
  return story.id;
}

/** PostgreSQL quotes the whole row in this error, and the driver every parameter. */
async function causeDatabaseError() {
  await runQuery(
    backend.databaseUrl,
    'alter table stories add constraint failure check (false) not valid',
  );
  await author.send('updateStory', {
    params: {id: storyIds[0]},
    body: {title: MARK},
  });
  await runQuery(
    backend.databaseUrl,
    'alter table stories drop constraint failure',
  );
}

beforeAll(async () => {
  const createMembers = count =>
    Promise.all(Array.from({length: count}, () => backend.createMember()));
  // Noon, so that every step falls on one day.
  backend.clock.setTime(new Date().setUTCHours(12));
  author = await backend.createMember({
    email: `${MARK}@example.org`,
    displayName: MARK,
    password: 'a long password',
  });
  reporters = await createMembers(3);
  const controlAuthors = await createMembers(2);
  mailCountBeforeStories = backend.mail.messages.length;
  storyIds = [await runStoryLifecycle(author), await runStoryLifecycle(author)];
  controlIds = [
    await runStoryLifecycle(controlAuthors[0]),
    await runStoryLifecycle(controlAuthors[1]),
  ];
  await causeDatabaseError();
  await sendDueNotifications(backend.context);
});

/** The author's identifiers in text, as they are or under an unkeyed hash. */
function findIdentifiers(text) {
  const {id, email, displayName} = author.user;
  return [id, email, displayName, author.token]
    .flatMap(value => [
      value,
      ...['md5', 'sha1', 'sha256', 'sha512'].flatMap(algorithm =>
        ['hex', 'base64', 'base64url'].map(encoding =>
          createHash(algorithm).update(value).digest(encoding),
        ),
      ),
    ])
    .filter(identifier => text.includes(identifier));
}

/**
 * records are arrays of values. A link is a value beside one of the author's
 * stories that is also beside the other story or the account, and that the
 * control stories lack.
 */
function findLinks(records) {
  const collectValues = id =>
    records.filter(record => record.some(value => value.includes(id))).flat();
  const controlValues = new Set(controlIds.flatMap(collectValues));
  const [first, second, account] = [...storyIds, author.user.id].map(id =>
    collectValues(id).filter(value => !controlValues.has(value)),
  );
  return [
    ...findIdentifiers([...first, ...second].join()),
    ...first.filter(value => second.includes(value)),
    ...account.filter(value => first.includes(value) || second.includes(value)),
  ];
}

const loadDumpRows = async () =>
  parseDumpRows(await dumpDatabase(backend.databaseUrl));
const findLinksInDump = async () =>
  findLinks((await loadDumpRows()).map(row => Object.values(row.values)));

function listJsonRecords(value) {
  const isObject = child => child !== null && typeof child === 'object';
  const children = Object.values(value);
  return [
    children.filter(child => !isObject(child)).map(String),
    ...children.filter(isObject).flatMap(listJsonRecords),
  ];
}

test('no response to anyone else identifies the author', () => {
  const text = JSON.stringify(responsesToOthers);
  expect(text).toContain(storyIds[0]);
  expect(findIdentifiers(text)).toEqual([]);
});

test("no response to anyone else links the author's two stories", () => {
  expect(findLinks(listJsonRecords(responsesToOthers))).toEqual([]);
});

test('nothing about a story is sent by mail', () => {
  expect(backend.mail.messages.slice(mailCountBeforeStories)).toEqual([]);
});

test('the author gets no notification', async () => {
  expect((await author.call('listMyNotifications')).items).toEqual([]);
});

test('the log reports a failed edit without the author, the story or an address', () => {
  const log = backend.logLines.join('\n');
  expect(log).toContain('PATCH /v1/stories/:id failed');
  expect(findIdentifiers(log)).toEqual([]);
  expect(
    [...storyIds, '127.0.0.1'].filter(value => log.includes(value)),
  ).toEqual([]);
});

test('a dump links the stories neither to the author nor to each other', async () => {
  expect(await findLinksInDump()).toEqual([]);
});

test('no row about a story holds a time of day or a reporter', async () => {
  const text = (await loadDumpRows())
    .map(row => JSON.stringify(row))
    .filter(row => row.includes(storyIds[0]) || row.includes('"report:'))
    .join();
  expect(text).toContain('story_reports');
  expect(text).not.toMatch(/ (?!00:00:00)\d\d:\d\d:\d\d/);
  expect(reporters.filter(({user}) => text.includes(user.id))).toEqual([]);
});

test("one member's reports on different stories share no tag", async () => {
  const tags = await runQuery(
    backend.databaseUrl,
    'select distinct reporter_tag from story_reports',
  );
  expect(tags).toHaveLength(
    reporters.length * [...storyIds, ...controlIds].length,
  );
});

describe('the dump check detects an added author column', () => {
  afterEach(() =>
    runQuery(backend.databaseUrl, 'alter table stories drop column author'),
  );

  test.each([
    ['the user id', 1, ({id}) => id],
    [
      'a hash of the address',
      1,
      ({email}) => createHash('sha256').update(email).digest('hex'),
    ],
    [
      'a keyed hash of the user id',
      2,
      ({id}) => createHmac('sha256', randomBytes(32)).update(id).digest('hex'),
    ],
  ])(
    'that holds %s in %i of the rows',
    async (_name, rowCount, computeValue) => {
      const value = computeValue(author.user);
      await runQuery(
        backend.databaseUrl,
        'alter table stories add column author text',
      );
      await runQuery(
        backend.databaseUrl,
        'update stories set author = $1 where id = any($2)',
        [value, storyIds.slice(0, rowCount)],
      );
      expect(await findLinksInDump()).toContain(value);
    },
  );
});

test("a dump's row order does not group the stories deleted with one account", async () => {
  const member = await backend.createMember();
  const deletedIds = [];
  for (let index = 0; index < 5; index += 1) {
    const otherStory = await createApprovedStory(backend, {
      author: reporters[0],
    });
    await reporters[0].call('deleteStory', {params: {id: otherStory.id}});
    const ownStory = await createApprovedStory(backend, {author: member});
    deletedIds.push(otherStory.id, ownStory.id);
  }
  // Without free space to reuse, storage order is exactly the order of writing.
  await runQuery(backend.databaseUrl, 'vacuum full stories, changes');

  await member.call('deleteMe', {query: {stories: 'delete'}});

  const rows = (await loadDumpRows()).filter(row =>
    deletedIds.includes(row.values.id),
  );
  expect(rows.map(row => `${row.table} ${row.values.id}`)).toEqual(
    ['changes', 'stories'].flatMap(table =>
      deletedIds.toSorted().map(id => `public.${table} ${id}`),
    ),
  );
});
