import {routes} from '@halqa/contract';
import {readdir, readFile} from 'node:fs/promises';
import {afterEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {DAY_MS} from '../../server/src/runtime/clock';
import {applyLanguage} from '../../src/services/language';
import {STATE_VERSION, stateMigrations} from '../../src/store/migrations';
import {createArticle} from '../support/factories';
import {waitUntil} from '../support/polling';
import {setUpBackend} from '../support/setUpBackend';
import {
  getCachedData,
  getDrafts,
  listCachedIds,
  NEW_STORY_KEY,
  POSTS,
  refreshList,
  saveItem,
  typeDraft,
} from './support/actions';
import {createPhoneFactories, shiftPhoneClock} from './support/fixtures';
import {
  failWrites,
  getStoredByteCount,
  limitStorage,
  measureStorage,
} from './support/storageFaults';

const DRAFT = {body: 'Half a story'};
const YEAR_MS = 365 * DAY_MS;

const backend = await setUpBackend();
const {createPhone, createSignedInPhone} = createPhoneFactories(backend);
const post = await createArticle(backend, {
  body: 'A long post. '.repeat(1_000),
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

const getDraftValues = phone => getDrafts(phone)[NEW_STORY_KEY]?.values;

/** A phone with a draft, a cached feed and a saved post on disk. */
async function createUsedPhone() {
  const phone = await createPhone();
  await phone.startServices();
  const {items} = await refreshList(phone, POSTS);
  saveItem(phone, 'article', items[0]);
  typeDraft(phone, DRAFT);
  await phone.restartServices();
  await phone.flushStorage();
  return phone;
}

describe.each(
  (await readdir('test/releases')).filter(name => /^\d/.test(name)),
)('the stored state of release %s', version => {
  const readJson = async name =>
    JSON.parse(
      await readFile(`test/releases/${version}/phone/${name}`, 'utf8'),
    );

  /** Starts twice, so that what today's code wrote back is read too. */
  async function openRelease() {
    const phone = await createPhone();
    for (const [adapter, values] of Object.entries(
      await readJson('storage.json'),
    )) {
      for (const [key, value] of Object.entries(values)) {
        await phone.platform[adapter].setItem(key, value);
      }
    }
    await phone.startServices();
    await phone.restartServices();
    return {phone, manifest: await readJson('manifest.json')};
  }

  test('keeps its settings, session, drafts, queue and saved items', async () => {
    const {phone, manifest} = await openRelease();
    expect(phone.getState()).toMatchObject(manifest.state);
  });

  test("keeps its cache, in today's response shapes", async () => {
    const {phone, manifest} = await openRelease();
    for (const {name, input, expected} of manifest.queries) {
      const data = await getCachedData(phone, [name, input]);
      expect(data, name).toMatchObject(expected);
      expect(routes[name].response.safeParse(data).error, name).toBeUndefined();
    }
  });

  test("holds queued requests that match today's schemas", async () => {
    const {phone} = await openRelease();
    for (const {request} of phone.getState().queue) {
      expect(
        routes[request.name].body.safeParse(request.input.body).error,
      ).toBeUndefined();
    }
  });

  test('keeps its PIN', async () => {
    const {phone, manifest} = await openRelease();
    expect(await phone.services.pinLock.unlock(manifest.pin)).toMatchObject({
      isUnlocked: true,
    });
  });
});

describe('reading at start', () => {
  test('overwrites nothing when the state takes 8 seconds', async () => {
    const phone = await createUsedPhone();
    const {storage} = phone.platform;
    const {getItem} = storage;
    const storedValues = new Map(storage.values);
    vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
    storage.getItem = key =>
      new Promise(resolve =>
        setTimeout(() => resolve(getItem(key)), key === 'state' ? 8_000 : 0),
      );

    const start = phone.startServices();
    await vi.advanceTimersByTimeAsync(7_999);
    expect(storage.values).toEqual(storedValues);
    await vi.advanceTimersByTimeAsync(1);
    await start;
    expect(getDraftValues(phone)).toEqual(DRAFT);
  });

  test('overwrites nothing when each read fails once', async () => {
    const phone = await createUsedPhone();
    const {storage} = phone.platform;
    const {getItem} = storage;
    const storedValues = new Map(storage.values);
    const failingKeys = new Set(storedValues.keys());
    storage.getItem = key =>
      failingKeys.delete(key)
        ? Promise.reject(new Error('I/O error'))
        : getItem(key);
    await phone.startServices();
    await phone.flushStorage();
    expect(failingKeys.size).toBe(0);
    expect(storage.values).toEqual(storedValues);
  });

  test.each([
    ['truncated JSON', value => value.slice(0, -10)],
    ['a truncated list of chunks', () => '["state:'],
  ])(
    'keeps a copy of %s, and the app stays usable',
    async (_name, damageValue) => {
      const phone = await createUsedPhone();
      const {values} = phone.platform.storage;
      const damagedValue = damageValue(values.get('state'));
      values.set('state', damagedValue);
      await phone.startServices();
      typeDraft(phone, {body: 'A new draft'});
      await phone.restartServices();
      expect(values.get('unreadable-state')).toBe(damagedValue);
      expect(getDraftValues(phone)).toEqual({body: 'A new draft'});
    },
  );
});

test('signing out erases the copy of unreadable state', async () => {
  const {phone} = await createSignedInPhone();
  await phone.platform.storage.setItem('unreadable-state', DRAFT.body);
  await phone.services.account.signOut();
  expect(phone.dumpStorage()).not.toContain(DRAFT.body);
});

describe('a migration', () => {
  async function createOutdatedPhone(migration) {
    const phone = await createUsedPhone();
    phone.killApp();
    const {values} = phone.platform.storage;
    const outdatedValue = JSON.stringify({
      ...JSON.parse(values.get('state')),
      _persist: JSON.stringify({version: STATE_VERSION - 1}),
    });
    values.set('state', outdatedValue);
    stateMigrations[STATE_VERSION] = migration;
    onTestFinished(() => delete stateMigrations[STATE_VERSION]);
    return {phone, values, outdatedValue};
  }

  function failMigration() {
    // redux-persist logs the error.
    vi.spyOn(console, 'error').mockImplementation(() => {});
    throw new Error('Migration failed');
  }

  test('runs once, and its result is stored', async () => {
    const migration = vi.fn(state => ({
      ...state,
      settings: {...state.settings, theme: 'dark'},
    }));
    const {phone} = await createOutdatedPhone(migration);
    await phone.startServices();
    await phone.restartServices();
    expect(migration).toHaveBeenCalledOnce();
    expect(phone.getState().settings.theme).toBe('dark');
    expect(getDraftValues(phone)).toEqual(DRAFT);
  });

  test('that throws leaves a copy of the old state', async () => {
    const {phone, values, outdatedValue} =
      await createOutdatedPhone(failMigration);
    await phone.startServices();
    await phone.flushStorage();
    expect(values.get('unreadable-state')).toBe(outdatedValue);
  });

  test('that throws overwrites nothing while the copy cannot be written', async () => {
    const {phone, values, outdatedValue} =
      await createOutdatedPhone(failMigration);
    limitStorage(phone, {valueBytes: outdatedValue.length - 1});
    await phone.startServices();
    expect(await phone.services.store.flush()).toBe(false);
    expect(values.get('state')).toBe(outdatedValue);
  });
});

describe('writing the state', () => {
  test('is retried after failures, with no further change', async () => {
    const phone = await createUsedPhone();
    const restoreWrites = failWrites(phone);
    typeDraft(phone, {body: 'The whole story'});
    expect(await phone.services.store.flush()).toBe(false);
    restoreWrites();
    await waitUntil(() =>
      expect(phone.dumpStorage()).toContain('The whole story'),
    );
  });

  test('keeps the cache after one failure', async () => {
    const phone = await createUsedPhone();
    vi.spyOn(phone.platform.storage, 'setItem').mockRejectedValueOnce(
      new Error('I/O error'),
    );
    typeDraft(phone, {body: 'The whole story'});
    await phone.restartServices();
    expect(await listCachedIds(phone, POSTS)).toEqual([post.id]);
  });

  test('takes space from the cache on a full disk, but not from saved items', async () => {
    const phone = await createUsedPhone();
    const longDraft = {body: 'ق'.repeat(5_000)};
    limitStorage(phone, {
      totalBytes: getStoredByteCount(phone.platform.storage.values),
    });
    typeDraft(phone, longDraft);
    await phone.restartServices();
    expect(getDraftValues(phone)).toEqual(longDraft);
    expect(await listCachedIds(phone, POSTS)).toEqual([]);
    expect(phone.services.items.listCopies('article')).toMatchObject([
      {item: {id: post.id}},
    ]);
  });

  test('splits 2 MB into well-formed values under 1 MB', async () => {
    const phone = await createUsedPhone();
    const hugeDraft = {body: 'قصتي 🌱'.repeat(160_000)};
    typeDraft(phone, hugeDraft);
    await phone.restartServices();
    const {values} = phone.platform.storage;
    expect(Math.max(...measureStorage(values))).toBeLessThan(1_000_000);
    expect([...values.values()].every(value => value.isWellFormed())).toBe(
      true,
    );
    expect(getDraftValues(phone)).toEqual(hugeDraft);
  });

  test('leaves no chunk of a discarded draft', async () => {
    const phone = await createUsedPhone();
    typeDraft(phone, {body: 'discarded '.repeat(100_000)});
    await phone.flushStorage();
    typeDraft(phone, DRAFT);
    await phone.flushStorage();
    expect(phone.dumpStorage()).not.toContain('discarded');
  });
});

describe('choosing a language', () => {
  test('stores the draft before the restart', async () => {
    const phone = await createUsedPhone();
    phone.platform.layout.restartInDirection = phone.killApp;
    typeDraft(phone, {body: 'Typed a moment ago'});
    expect(await applyLanguage(phone.services, 'ar')).toBe(true);
    await phone.startServices();
    expect(getDraftValues(phone)).toEqual({body: 'Typed a moment ago'});
  });

  test('restarts once when the layout direction never changes', async () => {
    const phone = await createPhone();
    for (let startCount = 0; startCount < 3; startCount += 1) {
      await phone.startServices();
      await applyLanguage(phone.services, 'ar');
    }
    expect(phone.platform.layout.restarts).toEqual(['rtl']);
  });

  test('restarts only once the choice can be stored', async () => {
    const phone = await createUsedPhone();
    const restoreWrites = failWrites(phone);
    expect(await applyLanguage(phone.services, 'ar')).toBe(false);
    restoreWrites();
    await phone.restartServices();
    expect(await applyLanguage(phone.services, 'ar')).toBe(true);
  });
});

describe('the delay after three wrong PINs', () => {
  async function createBlockedPhone() {
    vi.useFakeTimers({toFake: ['performance']});
    const {phone} = await createSignedInPhone();
    await phone.services.pinLock.setPin('2468');
    await Promise.all(
      ['0000', '1111', '2222'].map(phone.services.pinLock.unlock),
    );
    const tryCorrectPin = async () =>
      (await phone.services.pinLock.unlock('2468')).isUnlocked;
    return {phone, tryCorrectPin};
  }

  test('is not skipped by setting the clock ahead and restarting', async () => {
    const {phone, tryCorrectPin} = await createBlockedPhone();
    shiftPhoneClock(backend, YEAR_MS);
    await phone.restartServices();
    expect(await tryCorrectPin()).toBe(false);
  });

  test('is not extended by setting the clock back', async () => {
    const {tryCorrectPin} = await createBlockedPhone();
    shiftPhoneClock(backend, -YEAR_MS);
    vi.advanceTimersByTime(30_000);
    expect(await tryCorrectPin()).toBe(true);
  });
});
