import {randomUUID} from 'node:crypto';
import {beforeAll, describe, expect, test} from 'vitest';
import {buildArticle, createArticle} from '../../../test/support/factories';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {uploadImage} from '../../../test/support/uploads';
import {searchDocuments} from '../search/tables';

const PAST = '2020-01-01T00:00:00.000Z';
const FUTURE = '2200-01-01T00:00:00.000Z';

const backend = await setUpBackend();
const {guest, editor} = backend;

const sendCreate = overrides =>
  editor.send('createArticle', {body: buildArticle(backend, overrides)});
const sendUpdate = (article, overrides) =>
  editor.send('updateArticle', {
    params: article,
    body: {...article, ...overrides},
  });

describe('creating', () => {
  test('responds to a repeated id with the first result', async () => {
    const first = await createArticle(backend, {id: randomUUID()});
    expect(
      await createArticle(backend, {id: first.id, title: 'Other'}),
    ).toEqual(first);
  });

  test('stores one article for concurrent repeats', async () => {
    const id = randomUUID();
    const [first, second] = await Promise.all(
      ['A', 'B'].map(title => createArticle(backend, {id, title})),
    );
    expect(second).toEqual(first);
  });

  test.each([
    ['title', 'required', ' \u200F'],
    ['body', 'tooLong', 'ب'.repeat(50_001)],
    ['topic', 'unknownOption', randomUUID()],
    ['translationOf', 'unknownReference', randomUUID()],
    ['coverUrl', 'missingImage', `/media/${randomUUID()}/10x10.webp`],
    ['publishedAt', 'invalid', '0001-01-01T00:00:00Z'],
  ])('refuses %s with %s', async (field, code, value) => {
    expect(await sendCreate({[field]: value})).toMatchObject({
      status: 400,
      body: {error: {fields: {[field]: {code}}}},
    });
  });
});

describe('updating', () => {
  test('accepts exactly one of two saves of the same version', async () => {
    const article = await createArticle(backend);
    const responses = await Promise.all(
      ['A', 'B'].map(title => sendUpdate(article, {title})),
    );
    const [saved, refused] = responses.sort(
      (first, second) => first.status - second.status,
    );
    expect(refused).toMatchObject({
      status: 409,
      body: {error: {code: 'staleVersion'}},
    });
    expect(await editor.call('getEditorArticle', {params: article})).toEqual(
      saved.body,
    );
  });

  test.each([undefined, null])(
    'keeps the date of a public post when publishedAt is %s',
    async publishedAt => {
      const article = await createArticle(backend, {publishedAt: PAST});
      expect((await sendUpdate(article, {publishedAt})).body.publishedAt).toBe(
        PAST,
      );
    },
  );

  test('publishes at once when a schedule is cleared', async () => {
    const article = await createArticle(backend, {publishedAt: FUTURE});
    await sendUpdate(article, {publishedAt: null});
    expect((await guest.send('getArticle', {params: article})).status).toBe(
      200,
    );
  });

  test('does not restore a deleted article', async () => {
    const article = await createArticle(backend);
    await editor.call('deleteArticle', {params: article});
    expect((await sendUpdate(article)).status).toBe(404);
  });
});

describe('translations', () => {
  async function createPair() {
    const english = await createArticle(backend);
    const arabic = await createArticle(backend, {
      language: 'ar',
      translationOf: english.id,
    });
    return {english, arabic};
  }
  const getTranslationId = async article =>
    (await guest.call('getArticle', {params: article})).translationId;

  test('link both ways, also after a save that predates the translation', async () => {
    const {english, arabic} = await createPair();
    await sendUpdate(english, {title: 'Edited'});
    expect(await getTranslationId(english)).toBe(arabic.id);
    expect(await getTranslationId(arabic)).toBe(english.id);
  });

  test('share their cover art', async () => {
    const {english, arabic} = await createPair();
    const getCoverSeed = async article =>
      (await guest.call('getArticle', {params: article})).coverSeed;
    expect(await getCoverSeed(arabic)).toBe(await getCoverSeed(english));
  });

  test('are limited to one for each language', async () => {
    const {english} = await createPair();
    const {body} = await sendCreate({
      language: 'ar',
      translationOf: english.id,
    });
    expect(body.error.code).toBe('translationExists');
  });

  test('can be saved after the original was deleted', async () => {
    const {english, arabic} = await createPair();
    await editor.call('deleteArticle', {params: english});
    expect(await sendUpdate(arabic)).toMatchObject({
      status: 200,
      body: {translationOf: null},
    });
  });
});

describe('images', () => {
  const createImageUrl = async () => (await uploadImage(backend)).url;
  const isServed = async url =>
    (await fetch(backend.url + url, {method: 'HEAD'})).ok;

  test('deletes a replaced cover', async () => {
    const article = await createArticle(backend, {
      coverUrl: await createImageUrl(),
    });
    await sendUpdate(article, {coverUrl: await createImageUrl()});
    expect(await isServed(article.coverUrl)).toBe(false);
  });

  test('keeps the cover through an edit of the text', async () => {
    const article = await createArticle(backend, {
      coverUrl: await createImageUrl(),
    });
    await sendUpdate(article, {title: 'Edited'});
    expect(await isServed(article.coverUrl)).toBe(true);
  });

  test('deletes a shared image with the last article that uses it', async () => {
    const url = await createImageUrl();
    const first = await createArticle(backend, {coverUrl: url});
    const second = await createArticle(backend, {body: `![](${url})`});
    await editor.call('deleteArticle', {params: first});
    expect(await isServed(url)).toBe(true);
    await editor.call('deleteArticle', {params: second});
    expect(await isServed(url)).toBe(false);
  });

  test('keeps an image that a page uses', async () => {
    const url = await createImageUrl();
    await editor.call('updatePage', {
      params: {name: 'about'},
      body: {body: {ar: `![](${url})`}, version: 1},
    });
    await editor.call('deleteArticle', {
      params: await createArticle(backend, {coverUrl: url}),
    });
    expect(await isServed(url)).toBe(true);
  });
});

describe("the editor's list", () => {
  beforeAll(async () => {
    const body = 'Kites والطائرات';
    const live = await createArticle(backend, {body, title: 'live'});
    await createArticle(backend, {body, title: 'draft', status: 'draft'});
    await createArticle(backend, {body, title: 'future', publishedAt: FUTURE});
    await createArticle(backend, {
      body,
      title: 'guide',
      kind: 'article',
      language: 'ar',
    });
    await sendUpdate(live);
  });

  test.each([
    [{}, ['live', 'guide', 'future', 'draft']],
    [{q: 'طائرة', status: 'draft'}, ['draft']],
    [{status: 'scheduled'}, ['future']],
    [{status: 'published'}, ['live', 'guide']],
    [{status: 'published', kind: 'post'}, ['live']],
    [{language: 'ar'}, ['guide']],
    [{q: 'submarine'}, []],
    [{q: ' ', limit: 1}, ['live']],
  ])('filters by %j, last edited first', async (query, expectedTitles) => {
    const {items} = await editor.call('listEditorArticles', {
      query: {q: 'kite', ...query},
    });
    expect(items.map(item => item.title)).toEqual(expectedTitles);
  });

  test('finds an article among more matches than are listed by id', async () => {
    await backend.context.database.insert(searchDocuments).values(
      Array.from({length: 1_100}, () => ({
        id: randomUUID(),
        type: 'article',
        vector: 'boat',
      })),
    );
    const {id} = await createArticle(backend, {title: 'Boat'});
    expect(
      await editor.call('listEditorArticles', {query: {q: 'boat'}}),
    ).toMatchObject({items: [{id}]});
  });
});
