import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {createArticle} from '../../../test/support/factories';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {addMilliseconds, HOUR_MS} from '../runtime/clock';
import {searchDocuments} from '../search/tables';
import {articles} from './tables';

const backend = await setUpBackend();
const {guest, clock} = backend;
beforeEach(async () => {
  await backend.context.database.delete(articles);
  await backend.context.database.delete(searchDocuments);
});

// Moving the clock does not clear the public cache, so each URL is unique.
const listArticles = query =>
  guest.call('listArticles', {query: {...query, nonce: randomUUID()}});
const getIds = page => page.items.map(item => item.id);
const getTime = hoursFromNow =>
  addMilliseconds(clock.now(), hoursFromNow * HOUR_MS).toISOString();
const createArticles = (count, overrides) =>
  Promise.all(
    Array.from({length: count}, () => createArticle(backend, overrides)),
  );

describe('the feed', () => {
  test('is empty, without a fallback, on a new backend', async () => {
    expect(await listArticles()).toEqual({
      items: [],
      nextCursor: null,
      fallback: false,
    });
  });

  test('is ordered by publication time', async () => {
    const newer = await createArticle(backend);
    const older = await createArticle(backend, {publishedAt: getTime(-1)});
    expect(getIds(await listArticles())).toEqual([newer.id, older.id]);
  });

  test('carries whole items, without their author', async () => {
    const {id, topic, publishedAt} = await createArticle(backend, {
      title: 'Sleep',
      body: '**Rest** well',
    });
    expect((await listArticles()).items).toEqual([
      {
        id,
        topic,
        publishedAt,
        kind: 'post',
        title: 'Sleep',
        body: '**Rest** well',
        excerpt: 'Rest well',
        readingMinutes: 1,
        language: 'en',
        coverUrl: null,
        coverSeed: expect.any(String),
        translationId: null,
        version: 1,
      },
    ]);
  });

  test('filters by kind and topic', async () => {
    const topic = backend.topics[1].id;
    await createArticle(backend, {topic});
    await createArticle(backend, {kind: 'article'});
    const match = await createArticle(backend, {kind: 'article', topic});
    expect(getIds(await listArticles({kind: 'article', topic}))).toEqual([
      match.id,
    ]);
  });

  test('pages through equal times without a repeat or a gap while posts arrive', async () => {
    const posts = await createArticles(6, {publishedAt: getTime(-1)});
    const pages = [];
    let cursor;
    do {
      const page = await listArticles({limit: 2, cursor});
      pages.push(getIds(page));
      cursor = page.nextCursor;
      await createArticle(backend);
    } while (cursor);
    expect(pages).toHaveLength(3);
    expect(pages.flat().sort()).toEqual(posts.map(post => post.id).sort());
  });

  test('continues from a cursor whose post was deleted', async () => {
    const older = await createArticle(backend, {publishedAt: getTime(-1)});
    const {id} = await createArticle(backend);
    const {nextCursor} = await listArticles({limit: 1});
    await backend.editor.call('deleteArticle', {params: {id}});
    expect(getIds(await listArticles({cursor: nextCursor}))).toEqual([
      older.id,
    ]);
  });

  test.each([
    'text',
    'null',
    '{"sortValue":1,"id":"1"}',
    `{"sortValue":1e18,"id":"${'0'.repeat(8)}-0000-4000-8000-${'0'.repeat(12)}"}`,
  ])('refuses the cursor %s', async content => {
    const cursor = Buffer.from(content).toString('base64url');
    expect(await guest.send('listArticles', {query: {cursor}})).toMatchObject({
      status: 400,
      body: {error: {code: 'invalidCursor'}},
    });
  });
});

describe('language fallback', () => {
  test('is not used while the locale has items', async () => {
    await createArticle(backend);
    const {id} = await createArticle(backend, {language: 'ar'});
    expect(await listArticles({locale: 'ar'})).toMatchObject({
      items: [{id}],
      fallback: false,
    });
  });

  test('ignores drafts, scheduled posts and items outside the filter', async () => {
    await createArticle(backend, {language: 'ar', status: 'draft'});
    await createArticle(backend, {language: 'ar', publishedAt: getTime(1)});
    await createArticle(backend, {language: 'ar', kind: 'article'});
    const {id} = await createArticle(backend);
    expect(await listArticles({locale: 'ar', kind: 'post'})).toMatchObject({
      items: [{id}],
      fallback: true,
    });
  });

  test('holds on later pages after the locale gains an item', async () => {
    await createArticles(2);
    const {nextCursor} = await listArticles({locale: 'ar', limit: 1});
    await createArticle(backend, {language: 'ar', publishedAt: getTime(-1)});
    expect(
      await listArticles({locale: 'ar', cursor: nextCursor}),
    ).toMatchObject({
      items: [{language: 'en'}],
      fallback: true,
    });
  });
});

describe('visibility', () => {
  async function createTranslation(overrides) {
    const original = await createArticle(backend, {language: 'ar'});
    return createArticle(backend, {
      title: 'Embargo',
      translationOf: original.id,
      ...overrides,
    });
  }

  async function listRoutesThatMention({id, topic, translationOf}) {
    const query = {nonce: randomUUID()};
    const responses = {
      feed: await listArticles(),
      topic: await listArticles({topic}),
      detail: await guest.send('getArticle', {params: {id}, query}),
      original: await guest.call('getArticle', {
        params: {id: translationOf},
        query,
      }),
      search: await guest.call('search', {query: {q: 'embargo'}}),
      changes: await guest.call('listChanges', {query}),
    };
    return Object.keys(responses).filter(name =>
      JSON.stringify(responses[name]).includes(id),
    );
  }

  test('hides a draft that has a past date', async () => {
    const draft = await createTranslation({
      status: 'draft',
      publishedAt: getTime(-1),
    });
    expect(await listRoutesThatMention(draft)).toEqual([]);
  });

  test('hides a scheduled post until its time', async () => {
    const post = await createTranslation({publishedAt: getTime(1)});
    clock.advanceBy(0.99 * HOUR_MS);
    expect(await listRoutesThatMention(post)).toEqual([]);
  });

  test('shows a scheduled post at its time', async () => {
    const post = await createTranslation({publishedAt: getTime(1)});
    clock.setTime(post.publishedAt);
    expect(await listRoutesThatMention(post)).toEqual([
      'feed',
      'topic',
      'detail',
      'original',
      'search',
      'changes',
    ]);
  });

  test('shows a scheduled post in a feed that was cached before its time', async () => {
    const post = await createArticle(backend, {publishedAt: getTime(1)});
    await guest.call('listArticles');
    clock.setTime(post.publishedAt);
    await expect
      .poll(() => guest.call('listArticles').then(getIds))
      .toEqual([post.id]);
  });
});
