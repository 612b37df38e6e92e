import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {DAY_MS} from '../../server/src/runtime/clock';
import {insertMember} from '../support/insertMember';
import {
  createApprovedStory,
  createArticle,
  STORY_BODY,
} from '../support/factories';
import {setUpBackend} from '../support/setUpBackend';
import {
  getCachedData,
  getDrafts,
  HELP_PAGE,
  listCachedIds,
  loadPages,
  NEW_STORY_KEY,
  POSTS,
  refreshList,
  saveItem,
  submitStory,
  typeDraft,
} from './support/actions';
import {createPhoneFactories, shiftPhoneClock} from './support/fixtures';
import {limitStorage, measureStorage} from './support/storageFaults';

const MEGABYTE = 1024 * 1024;

const backend = await setUpBackend();
const {createPhone, createSignedInPhone} = createPhoneFactories(backend);

function createPosts(count) {
  return Promise.all(Array.from({length: count}, () => createArticle(backend)));
}

await createPosts(170);

async function createReadingPhone(pageCount) {
  const phone = await createPhone();
  await phone.startServices();
  await loadPages(phone, POSTS, pageCount);
  phone.proxy.clearRequests();
  return {phone, postIds: await listCachedIds(phone, POSTS)};
}

test('posts survive a failed refresh and 40 days offline', async () => {
  const {phone, postIds} = await createReadingPhone(2);
  phone.proxy.setFault('unavailable');
  await expect(refreshList(phone, POSTS)).rejects.toMatchObject({status: 503});
  await phone.flushStorage();

  shiftPhoneClock(backend, 40 * DAY_MS);
  phone.goOffline();
  await phone.openApp();

  expect(postIds).toHaveLength(40);
  expect(await listCachedIds(phone, POSTS)).toEqual(postIds);
});

test('old pages survive a refresh with nothing new and a restart', async () => {
  const {phone, postIds} = await createReadingPhone(3);
  await phone.flushStorage();
  await refreshList(phone, POSTS);
  await phone.restartServices();
  expect(await listCachedIds(phone, POSTS)).toEqual(postIds);
});

test('the first posts are ready before the rest of the cache is read', async () => {
  const {phone, postIds} = await createReadingPhone(3);
  await phone.flushStorage();
  phone.platform.storage.getAllKeys = () => new Promise(() => {});
  await phone.startServices();
  expect(
    phone.services.items.listCopies('article').map(copy => copy.item.id),
  ).toEqual(postIds.slice(0, 20));
});

test('a listed post opens without a request, however old the list is', async () => {
  const {phone, postIds} = await createReadingPhone(2);
  shiftPhoneClock(backend, DAY_MS);
  const {queryClient, items} = phone.services;
  const post = await queryClient.fetchQuery(
    items.getOptions('article', postIds[30]),
  );
  expect(post.body).toBe('The body of a daily post.');
  expect(phone.proxy.requests).toEqual([]);
});

test('reaching the end of a restored list loads past it', async () => {
  const {phone, postIds} = await createReadingPhone(3);
  await phone.restartServices();
  await refreshList(phone, POSTS);
  const {queries} = phone.services;
  await queries.loadThrough(queries.getKey(...POSTS), postIds.length);
  expect(await listCachedIds(phone, POSTS)).toHaveLength(80);
});

describe('a refresh', () => {
  test('after eight pages is one request, with the new post first and no repeats', async () => {
    const {phone, postIds} = await createReadingPhone(8);
    const newPost = await createArticle(backend);
    await refreshList(phone, POSTS);
    expect(phone.proxy.requests).toHaveLength(1);
    expect(postIds).toHaveLength(160);
    expect(await listCachedIds(phone, POSTS)).toEqual([newPost.id, ...postIds]);
  });

  test('does not make the loaded pages download again', async () => {
    const {phone} = await createReadingPhone(3);
    await createArticle(backend);
    await loadPages(phone, POSTS, 2);
    expect(await listCachedIds(phone, POSTS)).toHaveLength(81);
  });

  test('with more than a page of new posts keeps the old ones, and scrolling fills the gap', async () => {
    const {phone, postIds} = await createReadingPhone(2);
    await createPosts(25);
    await refreshList(phone, POSTS);
    expect((await listCachedIds(phone, POSTS)).slice(20)).toEqual(postIds);
    await loadPages(phone, POSTS, 2);
    expect((await listCachedIds(phone, POSTS)).slice(25)).toEqual(postIds);
  });

  test('with nothing new moves under 2 KB, also after a restart', async () => {
    const {phone} = await createSignedInPhone();
    await phone.services.syncCache();
    await loadPages(phone, POSTS, 3);
    await phone.restartServices();
    phone.proxy.clearRequests();

    await refreshList(phone, POSTS);
    await phone.services.syncCache();

    const [listRequest, changesRequest] = phone.proxy.requests;
    expect(phone.proxy.requests.map(request => request.status)).toEqual([
      304, 200,
    ]);
    expect(listRequest.byteCount + changesRequest.byteCount).toBeLessThan(
      2_000,
    );
  });

  test('that gets 304 lets a restored list scroll further', async () => {
    const {phone} = await createReadingPhone(1);
    await phone.restartServices();
    await loadPages(phone, POSTS, 2);
    expect(phone.proxy.requests[0].status).toBe(304);
    expect(await listCachedIds(phone, POSTS)).toHaveLength(40);
  });
});

describe('after 700 stories of 5,000 Arabic letters on storage of 6 MB', async () => {
  const {id} = await createApprovedStory(backend, {
    author: await insertMember(backend),
    body: 'ق'.repeat(5_000),
  });
  const longStory = await backend.guest.call('getStory', {params: {id}});

  async function readLongStories(phone) {
    limitStorage(phone, {valueBytes: 2 * MEGABYTE, totalBytes: 6 * MEGABYTE});
    const {queryClient, queries, items} = phone.services;
    const stories = Array.from({length: 700}, () => ({
      ...longStory,
      id: randomUUID(),
    }));
    queryClient.setQueryData(
      queries.getKey('listStories', {query: {locale: 'ar'}}),
      {
        items: stories,
        nextCursor: null,
        verifiedCount: stories.length,
      },
    );
    stories.forEach(story => items.setItem('story', story));
    await phone.restartServices();
    await phone.services.persistence.restoreAll();
  }

  test('the cache is trimmed, and no value passes 1 MB', async () => {
    const {phone} = await createReadingPhone(1);
    await readLongStories(phone);
    const storyCount = phone.services.items.listCopies('story').length;
    expect(storyCount).toBeGreaterThan(200);
    expect(storyCount).toBeLessThan(700);
    expect(
      Math.max(...measureStorage(phone.platform.storage.values)),
    ).toBeLessThan(MEGABYTE);
  });

  test('the queue, drafts and session survive', async () => {
    const {phone, member} = await createSignedInPhone();
    phone.goOffline();
    const storyId = await submitStory(phone, {
      topic: backend.topics[0].id,
      body: STORY_BODY,
    });
    typeDraft(phone, {body: 'Half a story'});
    await readLongStories(phone);
    expect(phone.getState().session.user.id).toBe(member.user.id);
    expect(phone.getState().queue).toMatchObject([{subjectId: storyId}]);
    expect(getDrafts(phone)[NEW_STORY_KEY].values.body).toBe('Half a story');
  });

  test('a saved story and Get help are not evicted, even with the whole cache released', async () => {
    const {phone} = await createReadingPhone(1);
    const {queryClient, queries} = phone.services;
    const helpPage = await queryClient.fetchQuery(
      queries.getOptions(...HELP_PAGE),
    );
    saveItem(phone, 'story', longStory);
    await readLongStories(phone);
    let hasMoreToRelease = true;
    while (hasMoreToRelease) {
      hasMoreToRelease = await phone.services.persistence.releaseSpace();
    }
    await phone.restartServices();

    expect(await getCachedData(phone, HELP_PAGE)).toEqual(helpPage);
    expect(
      phone.services.items.listCopies('story').map(copy => copy.item),
    ).toEqual([longStory]);
  });
});
