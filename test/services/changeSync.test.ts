import {QueryObserver} from '@tanstack/react-query';
import {randomUUID} from 'node:crypto';
import {afterEach, describe, expect, onTestFinished, test} from 'vitest';
import {DAY_MS} from '../../server/src/runtime/clock';
import {
  createApprovedStory,
  createArticle,
  createEvent,
  STORY_BODY,
  updateArticle,
  updateEvent,
} from '../support/factories';
import {insertMember} from '../support/insertMember';
import {setUpBackend} from '../support/setUpBackend';
import {createValidRequest} from '../support/validRequests';
import {
  getCachedData,
  listCachedIds,
  loadPages,
  POSTS,
  refreshList,
  saveItem,
  STORIES,
} from './support/actions';
import {createPhoneFactories, shiftPhoneClock} from './support/fixtures';
import {failWrites} from './support/storageFaults';

const backend = await setUpBackend();
const {createPhone} = createPhoneFactories(backend);
const {editor, guest} = backend;
afterEach(() => backend.clock.reset());

/** A word that no other item contains. */
const createMarker = () => `marker${randomUUID().slice(0, 8)}`;

async function createStartedPhone() {
  const phone = await createPhone();
  await phone.startServices();
  return phone;
}

async function createMarkedStory(overrides = {}) {
  const marker = createMarker();
  const author = await insertMember(backend);
  const {id} = await createApprovedStory(backend, {
    author,
    body: `${STORY_BODY} ${marker}`,
    ...overrides,
  });
  return {marker, author, story: await guest.call('getStory', {params: {id}})};
}

const deleteStory = ({id}) =>
  editor.call('deleteModeratedStory', {params: {id}});

async function savePost(phone, {id}) {
  saveItem(phone, 'article', await guest.call('getArticle', {params: {id}}));
}

/** Search results stay cached only while they are on screen. */
async function showSearchResults({services: {queryClient, queries}}, q) {
  const observer = new QueryObserver(
    queryClient,
    queries.getListOptions('search', {query: {q}}),
  );
  onTestFinished(observer.subscribe(() => {}));
  await observer.refetch();
  return () => observer.getCurrentResult().data.items;
}

const withdrawals = {
  'deleted by an editor': ({story}) => deleteStory(story),
  'edited by its author': ({story: {id}, author}) =>
    author.call('updateStory', {params: {id}, body: {body: STORY_BODY}}),
  async 'hidden by three reports'({story: {id}}) {
    for (let index = 0; index < 3; index += 1) {
      const reporter = await insertMember(backend);
      await reporter.call('reportStory', {
        params: {id},
        body: {reason: 'identifying'},
      });
    }
  },
};

test.each(Object.keys(withdrawals))(
  'a story %s leaves the feed, Saved, search results and the disk',
  async name => {
    const content = await createMarkedStory();
    const {story, marker} = content;
    const phone = await createStartedPhone();
    await refreshList(phone, STORIES);
    saveItem(phone, 'story', story);
    const getResults = await showSearchResults(phone, marker);
    await phone.flushStorage();
    expect(getResults()).toHaveLength(1);
    expect(phone.dumpStorage()).toContain(marker);

    await withdrawals[name](content);
    await phone.services.syncCache();

    expect(await listCachedIds(phone, STORIES)).not.toContain(story.id);
    expect(phone.getState().offline.savedItems).toEqual([]);
    expect(getResults()).toEqual([]);
    expect(phone.dumpStorage()).not.toContain(marker);
  },
);

describe('a post on the third page, cached before a restart,', async () => {
  await Promise.all(Array.from({length: 40}, () => createArticle(backend)));

  async function cacheOldPost() {
    const marker = createMarker();
    const publishedAt = new Date(Date.now() - DAY_MS).toISOString();
    const post = await createArticle(backend, {title: marker, publishedAt});
    const phone = await createStartedPhone();
    await loadPages(phone, POSTS, 3);
    await phone.restartServices();
    const index = (await listCachedIds(phone, POSTS)).indexOf(post.id);
    expect(index).toBeGreaterThanOrEqual(40);
    return {phone, post, marker, index};
  }

  test('leaves the disk once unpublished', async () => {
    const {phone, post, marker} = await cacheOldPost();
    await updateArticle(backend, post, {status: 'draft'});
    await phone.services.syncCache();
    expect(await listCachedIds(phone, POSTS)).not.toContain(post.id);
    expect(phone.dumpStorage()).not.toContain(marker);
  });

  test('changes at its index once edited', async () => {
    const {phone, post, marker, index} = await cacheOldPost();
    await updateArticle(backend, post, {title: 'Corrected'});
    await phone.services.syncCache();
    expect((await getCachedData(phone, POSTS)).items[index].title).toBe(
      'Corrected',
    );
    expect(phone.dumpStorage()).not.toContain(marker);
  });
});

test('an edit reaches the feed, Saved and search results with one download', async () => {
  const marker = createMarker();
  const post = await createArticle(backend, {body: marker});
  const phone = await createStartedPhone();
  await refreshList(phone, POSTS);
  await savePost(phone, post);
  const getResults = await showSearchResults(phone, marker);

  await updateArticle(backend, post, {title: 'Corrected'});
  await phone.services.syncCache();
  await phone.services.syncCache();

  const copies = phone.services.items
    .listCopies('article')
    .filter(copy => copy.item.id === post.id);
  expect(copies.map(copy => copy.item.title)).toEqual([
    'Corrected',
    'Corrected',
    'Corrected',
  ]);
  expect(getResults()).toMatchObject([{type: 'post', title: 'Corrected'}]);
  expect(phone.proxy.listRequests('getArticle')).toHaveLength(1);
});

test("withdrawing a story that has a post's id leaves the post alone", async () => {
  const marker = createMarker();
  const post = await createArticle(backend, {title: marker});
  const {story} = await createMarkedStory({id: post.id, title: marker});
  const phone = await createStartedPhone();
  await refreshList(phone, POSTS);
  await savePost(phone, post);
  const getResults = await showSearchResults(phone, marker);
  expect(getResults()).toHaveLength(2);

  await deleteStory(story);
  await phone.services.syncCache();

  expect(await listCachedIds(phone, POSTS)).toContain(post.id);
  expect(phone.getState().offline.savedItems).toEqual([
    {type: 'article', id: post.id},
  ]);
  expect(getResults()).toMatchObject([{type: 'post'}]);
});

test('a cached post learns of its new translation', async () => {
  const post = await createArticle(backend);
  const phone = await createStartedPhone();
  await savePost(phone, post);
  const translation = await createArticle(backend, {
    language: 'ar',
    translationOf: post.id,
  });
  await phone.services.syncCache();
  expect(phone.services.items.listCopies('article')).toMatchObject([
    {item: {translationId: translation.id}},
  ]);
});

test('an edited event changes in the list of each language', async () => {
  const event = await createEvent(backend);
  const phone = await createStartedPhone();
  const lists = ['en', 'ar'].map(locale => ['listEvents', {query: {locale}}]);
  await Promise.all(lists.map(list => refreshList(phone, list)));
  await updateEvent(backend, event, {title: {en: 'Workshop', ar: 'ورشة'}});
  await phone.services.syncCache();
  const cachedLists = await Promise.all(
    lists.map(list => getCachedData(phone, list)),
  );
  expect(cachedLists.map(list => list.items[0].title)).toEqual([
    'Workshop',
    'ورشة',
  ]);
});

test('a deleted photo leaves its cached album', async () => {
  const photo = await editor.call(
    'uploadAlbumMedia',
    await createValidRequest(backend, editor, 'uploadAlbumMedia'),
  );
  const list = ['listAlbumMedia', {params: {id: photo.albumId}}];
  const phone = await createStartedPhone();
  expect((await refreshList(phone, list)).items).toHaveLength(1);
  await editor.call('deleteMedia', {params: {id: photo.id}});
  await phone.services.syncCache();
  expect(await listCachedIds(phone, list)).toEqual([]);
});

test('a restored list is still due for a refresh after a withdrawal', async () => {
  const {story} = await createMarkedStory();
  const phone = await createStartedPhone();
  await refreshList(phone, STORIES);
  await phone.restartServices();
  await deleteStory(story);
  const {story: newStory} = await createMarkedStory();
  const {queryClient, queries, syncCache} = phone.services;
  await syncCache();
  const {items} = await queryClient.fetchQuery(
    queries.getListOptions(...STORIES),
  );
  expect(items[0]).toEqual(newStory);
});

test("the day's changes are not downloaded twice", async () => {
  const phone = await createStartedPhone();
  await phone.services.syncCache();
  await phone.services.syncCache();
  expect(phone.proxy.requests).toMatchObject([{status: 200}, {status: 304}]);
});

test('a slow list response does not bring a withdrawn story back', async () => {
  const {story} = await createMarkedStory();
  const phone = await createStartedPhone();
  const response = phone.proxy.holdResponse('listStories');
  const refresh = refreshList(phone, STORIES);
  await response.arrival;
  await deleteStory(story);
  await phone.services.syncCache();
  response.release();
  await refresh;
  expect(await listCachedIds(phone, STORIES)).not.toContain(story.id);
});

test('a sync requested during another covers a change that the first one missed', async () => {
  const {story} = await createMarkedStory();
  const phone = await createStartedPhone();
  await refreshList(phone, STORIES);
  const response = phone.proxy.holdResponse('listChanges');
  phone.services.syncCache();
  await response.arrival;
  await deleteStory(story);
  const secondSync = phone.services.syncCache();
  response.release();
  await secondSync;
  expect(await listCachedIds(phone, STORIES)).not.toContain(story.id);
});

test('a phone whose clock is a year ahead misses no withdrawal', async () => {
  const {story} = await createMarkedStory();
  shiftPhoneClock(backend, 365 * DAY_MS);
  const phone = await createStartedPhone();
  await refreshList(phone, STORIES);
  await deleteStory(story);
  backend.clock.advanceBy(3 * DAY_MS);
  await phone.services.syncCache();
  expect(await listCachedIds(phone, STORIES)).not.toContain(story.id);
});

const syncFaults = {
  'download the edit'(phone) {
    phone.proxy.setFault('dropRequest', 'getArticle');
    return phone.proxy.clearFault;
  },
  'write the edit': failWrites,
};

test.each(Object.keys(syncFaults))(
  'days later, a sync that failed to %s is completed',
  async name => {
    const post = await createArticle(backend);
    const phone = await createStartedPhone();
    await savePost(phone, post);
    await phone.services.syncCache();
    await updateArticle(backend, post, {title: 'Corrected'});
    backend.clock.advanceBy(3 * DAY_MS);

    const clearFault = syncFaults[name](phone);
    await phone.services.syncCache();
    clearFault();
    await phone.services.store.flush();
    await phone.startServices();
    await phone.services.syncCache();

    expect(phone.services.items.listCopies('article')).toMatchObject([
      {item: {title: 'Corrected'}},
    ]);
  },
);

test('a saved post whose stored value is damaged is downloaded again', async () => {
  const post = await createArticle(backend, {title: createMarker()});
  const phone = await createStartedPhone();
  await savePost(phone, post);
  await phone.flushStorage();
  const {values} = phone.platform.storage;
  values.set(
    [...values.keys()].find(key => key.includes(post.id)),
    '{"queryK',
  );
  await phone.startServices();
  await phone.services.syncCache();
  expect(phone.dumpStorage()).toContain(post.title);
});

test('search words never reach the disk', async () => {
  const phone = await createStartedPhone();
  const getResults = await showSearchResults(phone, 'daily');
  await phone.flushStorage();
  expect(getResults()).not.toEqual([]);
  expect(phone.dumpStorage()).not.toContain('daily');
});
