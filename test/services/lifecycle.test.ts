import {describe, expect, onTestFinished, test, vi} from 'vitest';
import {HOUR_MS} from '../../server/src/runtime/clock';
import {prefetchTabs} from '../../src/services/cache/prefetch';
import * as asyncUtils from '../../src/utils/async';
import {createArticle, STORY_BODY} from '../support/factories';
import {waitUntil} from '../support/polling';
import {setUpBackend} from '../support/setUpBackend';
import {uploadImage} from '../support/uploads';
import {
  getCachedData,
  listCachedIds,
  POSTS,
  submitStory,
} from './support/actions';
import {createPhoneFactories, shiftPhoneClock} from './support/fixtures';

const TAB_ROUTES = [
  'listArticles',
  'listStories',
  'listEvents',
  'listQuizzes',
  'listAlbums',
];

const backend = await setUpBackend();
const {createPhone, createSignedInPhone} = createPhoneFactories(backend);
const input = {topic: backend.topics[0].id, body: STORY_BODY};
const cover = await uploadImage(backend);
const post = await createArticle(backend, {coverUrl: cover.url});

const isOffline = phone => phone.getState().runtime.isOffline;
const listRequestNames = phone =>
  phone.proxy.requests.map(request => request.name).sort();

/** Reminders are the last thing that a start or a resume asks for. */
async function waitUntilSynced(phone) {
  await waitUntil(() =>
    expect(phone.proxy.listRequests('listMyReminders')).toMatchObject([
      {status: 200},
    ]),
  );
  await phone.flushStorage();
}

/** An open, signed-in app whose tabs were prefetched in an earlier run. */
async function openPrefetchedPhone() {
  const {phone, member} = await createSignedInPhone();
  await prefetchTabs(phone.services);
  await phone.services.notifications.synchronize();
  await phone.flushStorage();
  phone.proxy.clearRequests();
  await phone.openApp();
  await phone.services.ensureCacheSync();
  await waitUntilSynced(phone);
  return {phone, member};
}

describe('prefetching', () => {
  async function createPrefetchedPhone() {
    const phone = await createPhone();
    await phone.startServices();
    await prefetchTabs(phone.services);
    await phone.restartServices();
    return phone;
  }

  test("caches each tab's first page and its thumbnails", async () => {
    const phone = await createPhone();
    await phone.openApp();
    await waitUntil(() =>
      expect(phone.platform.imageCache.prefetchedUrls).toEqual([
        phone.proxy.url + cover.thumbUrl,
      ]),
    );
    expect(listRequestNames(phone)).toEqual(expect.arrayContaining(TAB_ROUTES));
    expect(await listCachedIds(phone, POSTS)).toEqual([post.id]);
  });

  test.each(['ar', 'en'])('stores Get help in %s', async locale => {
    const phone = await createPrefetchedPhone();
    expect(
      await getCachedData(phone, [
        'getPage',
        {params: {name: 'help'}, query: {locale}},
      ]),
    ).toMatchObject({name: 'help'});
  });

  test.each([
    ['an hour later', HOUR_MS],
    ['after the clock is set back', -HOUR_MS],
  ])(
    'runs again %s, and downloads no unchanged page',
    async (_name, offsetMs) => {
      const phone = await createPrefetchedPhone();
      const firstRequests = phone.proxy.clearRequests();
      shiftPhoneClock(backend, offsetMs);
      await prefetchTabs(phone.services);
      expect(phone.proxy.requests.map(request => request.status)).toEqual(
        firstRequests.map(() => 304),
      );
    },
  );

  test('stops at the first failure', async () => {
    const phone = await createPhone();
    await phone.startServices();
    phone.goOffline();
    await expect(prefetchTabs(phone.services)).rejects.toMatchObject({
      code: 'offline',
    });
    expect(phone.proxy.requests).toHaveLength(1);
  });
});

test('a start with fresh tabs asks only for changes, the profile and notifications', async () => {
  const {phone} = await openPrefetchedPhone();
  expect(listRequestNames(phone)).toEqual([
    'getMe',
    'listChanges',
    'listMyNotifications',
    'listMyReminders',
  ]);
});

test('a resume asks only for changes and notifications', async () => {
  const {phone} = await openPrefetchedPhone();
  phone.proxy.clearRequests();
  phone.setAppStatus('background');
  phone.setAppStatus('active');
  await waitUntilSynced(phone);
  expect(listRequestNames(phone)).toEqual([
    'listChanges',
    'listMyNotifications',
    'listMyReminders',
  ]);
});

test('a system dialog or a change of signal strength sends nothing', async () => {
  const {phone} = await openPrefetchedPhone();
  const request = vi.spyOn(phone.services.api, 'requestIfChanged');
  phone.setAppStatus('inactive');
  phone.setAppStatus('active');
  phone.platform.connectivity.emit(true);
  await phone.flushStorage();
  expect(request).not.toHaveBeenCalled();
});

test('a story is sent while NetInfo says offline and the server responds', async () => {
  const {phone, member} = await openPrefetchedPhone();
  phone.platform.connectivity.emit(false);
  await submitStory(phone, input);
  await waitUntil(() => expect(phone.getState().queue).toEqual([]));
  expect(isOffline(phone)).toBe(false);
  expect((await member.call('listMyStories')).items).toHaveLength(1);
});

test('a story is queued while NetInfo says online, and retried with no NetInfo event', async () => {
  const {phone, member} = await openPrefetchedPhone();
  phone.proxy.setFault('dropRequest');
  await submitStory(phone, input);
  await waitUntil(() => expect(isOffline(phone)).toBe(true));
  phone.proxy.clearFault();
  await waitUntil(() => expect(phone.getState().queue).toEqual([]));
  expect((await member.call('listMyStories')).items).toHaveLength(1);
});

test('a Wi-Fi login page counts as offline, and the app recovers by itself', async () => {
  const phone = await createPhone();
  phone.proxy.setFault('captivePortal');
  await phone.openApp();
  await waitUntil(() => expect(isOffline(phone)).toBe(true));
  phone.proxy.clearFault();
  await waitUntil(async () =>
    expect(await listCachedIds(phone, POSTS)).toEqual([post.id]),
  );
  expect(isOffline(phone)).toBe(false);
});

test('a request with no response times out, and counts as offline', async () => {
  const phone = await createPhone();
  await phone.startServices();
  vi.useFakeTimers({toFake: ['setTimeout']});
  onTestFinished(() => vi.useRealTimers());
  const response = phone.proxy.holdResponse('listChanges');
  const sync = phone.services.syncCache();
  await response.arrival;
  await vi.advanceTimersByTimeAsync(30_000);
  await sync;
  expect(isOffline(phone)).toBe(true);
});

test('on a link where only large responses fail, retries back off', async () => {
  const getBackoffMs = vi.spyOn(asyncUtils, 'getBackoffMs').mockReturnValue(0);
  onTestFinished(() => getBackoffMs.mockRestore());
  const phone = await createPhone();
  phone.proxy.setFault('dropResponse', 'listArticles');
  await phone.openApp();
  // Each probe succeeds, which must not reset the failure count.
  await waitUntil(() => expect(getBackoffMs).toHaveBeenCalledWith(6));
});
