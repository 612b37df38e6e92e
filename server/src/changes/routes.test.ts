import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {
  buildStory,
  createAlbum,
  createApprovedStory,
  createArticle,
  decideStory,
  updateArticle,
} from '../../../test/support/factories';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {DAY_MS} from '../runtime/clock';
import {changes} from './tables';

const TODAY = '2024-03-10';
const TOMORROW = '2024-03-11';

const backend = await setUpBackend();
const {guest, editor, clock} = backend;
const author = await backend.createMember();
beforeEach(async () => {
  clock.setTime(`${TODAY}T12:00:00Z`);
  await backend.context.database.delete(changes);
});

const getPage = query =>
  guest.call('listChanges', {
    query: {since: TODAY, nonce: randomUUID(), ...query},
  });
const listChanges = async query => (await getPage(query)).items;
const deleteArticle = article =>
  editor.call('deleteArticle', {params: article});

test.each([
  ['edited', 2, article => updateArticle(backend, article)],
  [
    'unpublished',
    null,
    article => updateArticle(backend, article, {status: 'draft'}),
  ],
  [
    'rescheduled',
    null,
    article =>
      updateArticle(backend, article, {publishedAt: `${TOMORROW}T08:00:00Z`}),
  ],
  ['deleted', null, deleteArticle],
])(
  'lists an article that was %s with version %s',
  async (_name, version, changeArticle) => {
    const article = await createArticle(backend);
    await changeArticle(article);
    expect(await listChanges()).toEqual([
      {id: article.id, type: 'article', version},
    ]);
  },
);

test('gives the version of a rescheduled article once it is public again', async () => {
  await updateArticle(backend, await createArticle(backend), {
    publishedAt: `${TOMORROW}T08:00:00Z`,
  });
  clock.advanceBy(DAY_MS);
  expect(await listChanges()).toMatchObject([{version: 2}]);
});

test('gives the version of a republished article', async () => {
  const draft = await updateArticle(backend, await createArticle(backend), {
    status: 'draft',
  });
  await updateArticle(backend, draft, {status: 'published'});
  expect(await listChanges()).toMatchObject([{version: 3}]);
});

test.each([{status: 'draft'}, {publishedAt: `${TOMORROW}T08:00:00Z`}])(
  'has no trace of an article that was only ever %j',
  async overrides => {
    await deleteArticle(
      await updateArticle(backend, await createArticle(backend, overrides)),
    );
    expect(await listChanges()).toEqual([]);
  },
);

describe('an article with a translation', () => {
  async function createPair(overrides = {}) {
    const original = await createArticle(backend);
    const translation = await createArticle(backend, {
      language: 'ar',
      translationOf: original.id,
      ...overrides,
    });
    return {original, translation};
  }

  test('is listed, at the same version, when the translation is published', async () => {
    const {original, translation} = await createPair();
    expect(await listChanges()).toEqual([
      {
        id: original.id,
        type: 'article',
        version: 1,
        translationId: translation.id,
      },
    ]);
  });

  test.each([
    [
      'unpublished',
      article => updateArticle(backend, article, {status: 'draft'}),
    ],
    ['deleted', deleteArticle],
  ])(
    'is listed without a translation that was %s',
    async (_name, withdrawArticle) => {
      const {original, translation} = await createPair();
      clock.advanceBy(DAY_MS);
      await withdrawArticle(translation);
      expect(await listChanges({since: TOMORROW})).toContainEqual({
        id: original.id,
        type: 'article',
        version: 1,
      });
    },
  );

  test('does not name a scheduled translation before its time', async () => {
    const {translation} = await createPair({
      publishedAt: `${TOMORROW}T08:00:00Z`,
    });
    expect(JSON.stringify(await listChanges())).not.toContain(translation.id);
  });

  test('is listed on the day a scheduled translation appears, despite an edit before it', async () => {
    const {original, translation} = await createPair({
      publishedAt: `${TOMORROW}T08:00:00Z`,
    });
    await updateArticle(backend, original);
    clock.advanceBy(DAY_MS);
    expect(await listChanges({since: TOMORROW})).toMatchObject([
      {id: original.id, translationId: translation.id},
    ]);
  });
});

test('has no trace of a story that was never approved', async () => {
  const story = await author.call('createStory', {body: buildStory(backend)});
  await decideStory(backend, story, {status: 'rejected', reason: 'other'});
  await author.call('deleteStory', {params: story});
  expect(await listChanges()).toEqual([]);
});

test('does not reveal the day on which a hidden story was deleted', async () => {
  const {id, body} = await createApprovedStory(backend, {author});
  await author.call('updateStory', {
    params: {id},
    body: {body: `${body} Edited.`},
  });
  clock.advanceBy(DAY_MS);
  await author.call('deleteStory', {params: {id}});
  expect(await listChanges()).toEqual([{id, type: 'story', version: null}]);
  expect(await listChanges({since: TOMORROW})).toEqual([]);
});

test('does not withdraw an article when a story with its id is deleted', async () => {
  const {id} = await updateArticle(backend, await createArticle(backend));
  await author.send('createStory', {body: buildStory(backend, {id})});
  await author.send('deleteStory', {params: {id}});
  expect(await listChanges()).toEqual([{id, type: 'article', version: 2}]);
});

test('is sorted by id, not by the order of the changes', async () => {
  const ids = ['c', 'a', 'd', 'b'].map(digit => digit + randomUUID().slice(1));
  for (const id of ids) {
    await author.call('deleteStory', {
      params: await createApprovedStory(backend, {author, id}),
    });
  }
  expect((await listChanges()).map(change => change.id)).toEqual(
    ids.toSorted(),
  );
});

test('pages without a gap between items that share an id', async () => {
  const rows = Array.from({length: 334}, () => randomUUID()).flatMap(id =>
    ['story', 'article', 'quiz'].map(type => ({id, type, changedOn: TODAY})),
  );
  await backend.context.database.insert(changes).values(rows);
  const {items, nextCursor} = await getPage();
  const allItems = [...items, ...(await listChanges({cursor: nextCursor}))];
  const listKeys = list => list.map(({id, type}) => id + type).sort();
  expect(listKeys(allItems)).toEqual(listKeys(rows));
});

test.each([
  ['00:01', TODAY],
  ['00:10', TOMORROW],
])(
  'at %s sets nextSince to %s, to cover a write across midnight',
  async (time, expected) => {
    clock.setTime(`${TOMORROW}T${time}:00Z`);
    expect((await getPage()).nextSince).toBe(expected);
  },
);

test('does not list a renamed album that has nothing for readers yet', async () => {
  const album = await createAlbum(backend);
  await editor.call('updateAlbum', {
    params: album,
    body: {version: album.version, title: {en: 'Renamed'}},
  });
  expect(await listChanges()).toEqual([]);
});
