import {describe, expect, test, vi} from 'vitest';
import {createApiClient} from '../../dev/apiClient';
import {selectQueue} from '../../src/store/selectors';
import {buildStory, createQuiz, STORY_BODY} from '../support/factories';
import {insertMember} from '../support/insertMember';
import {waitUntil} from '../support/polling';
import {setUpBackend} from '../support/setUpBackend';
import {
  getCachedData,
  getDrafts,
  listCachedIds,
  MY_STORIES,
  NEW_STORY_KEY,
  refreshList,
  submitStory,
  typeDraft,
} from './support/actions';
import {createPhoneFactories} from './support/fixtures';
import {failWrites} from './support/storageFaults';

const backend = await setUpBackend();
const {createSignedInPhone} = createPhoneFactories(backend);
const input = {topic: backend.topics[0].id, body: STORY_BODY};

const getToken = phone => phone.services.credentials.getToken();
const endServerSession = phone =>
  createApiClient(backend.url, getToken(phone)).call('signOut');

async function getProfileStatus(token) {
  return (await createApiClient(backend.url, token).send('getMe')).status;
}

/** An offline phone with a cached story, a queued story, a draft and a PIN. */
async function createAuthorPhone() {
  const {phone, member} = await createSignedInPhone();
  await member.call('createStory', {body: buildStory(backend)});
  await refreshList(phone, MY_STORIES);
  phone.goOffline();
  const queuedId = await submitStory(phone, input);
  await phone.services.sendQueue.sendAll();
  typeDraft(phone, input);
  await phone.services.pinLock.setPin('2468');
  await phone.flushStorage();
  return {phone, member, queuedId};
}

test('the token is kept in secret storage only', async () => {
  const {phone} = await createSignedInPhone();
  const {storage, secrets} = phone.platform;
  expect([...secrets.values.values()]).toEqual([getToken(phone)]);
  expect([...storage.values].join()).not.toContain(getToken(phone));
});

test('a token that outlived an uninstall is discarded', async () => {
  const {phone} = await createSignedInPhone();
  phone.platform.storage.values.clear();
  await phone.startServices();
  expect(phone.platform.secrets.values.size).toBe(0);
});

test('a removed editor becomes a member at the first forbidden response', async () => {
  const {phone, member} = await createSignedInPhone(
    await insertMember(backend, {role: 'editor'}),
  );
  await backend.editor.call('removeEditor', {params: {id: member.user.id}});

  await expect(
    phone.services.api.request('getOverview', {}),
  ).rejects.toMatchObject({code: 'forbidden'});

  expect(phone.getState().session.user.role).toBe('member');
});

describe('after a session expires,', () => {
  async function createExpiredPhone() {
    const author = await createAuthorPhone();
    const {phone} = author;
    await endServerSession(phone);
    phone.goOnline();
    await phone.services.sendQueue.sendAll();
    expect(phone.getState().session).toMatchObject({
      user: null,
      hasExpired: true,
    });
    await phone.restartServices();
    return author;
  }

  test("another member neither sees nor sends the author's work", async () => {
    const {phone} = await createExpiredPhone();
    phone.proxy.clearRequests();
    await phone.signIn(await insertMember(backend));
    await phone.services.sendQueue.sendAll();
    expect(selectQueue(phone.getState())).toEqual([]);
    expect(getDrafts(phone)).toEqual({});
    expect(await getCachedData(phone, MY_STORIES)).toBeUndefined();
    expect(phone.proxy.listRequests('createStory')).toEqual([]);
  });

  test("the author's work survives another member's session, and is sent at their sign-in", async () => {
    const {phone, member, queuedId} = await createExpiredPhone();
    await phone.signIn(await insertMember(backend));
    await phone.services.account.signOut();
    await phone.openApp();
    await phone.signIn(member);
    await waitUntil(() => expect(phone.getState().queue).toEqual([]));
    expect((await member.call('listMyStories')).items[0].id).toBe(queuedId);
    expect(getDrafts(phone)[NEW_STORY_KEY].values).toEqual(input);
    expect(await listCachedIds(phone, MY_STORIES)).toHaveLength(2);
  });

  test("failing writes never pair the author with another member's token", async () => {
    const {phone} = await createAuthorPhone();
    const otherMember = await insertMember(backend);
    const restoreWrites = failWrites(phone);
    await endServerSession(phone);
    phone.goOnline();
    await phone.services.sendQueue.sendAll();
    await expect(phone.signIn(otherMember)).rejects.toMatchObject({
      code: 'storageFull',
    });
    phone.killApp();
    restoreWrites();
    await phone.runBackgroundCheck();
    expect((await otherMember.call('listMyStories')).items).toEqual([]);
  });
});

describe('signing out', () => {
  test('offline leaves nothing of the account on the phone', async () => {
    const {phone, member, queuedId} = await createAuthorPhone();
    const personalValues = [
      getToken(phone),
      member.user.id,
      member.user.email,
      queuedId,
      STORY_BODY,
    ];
    const listStoredValues = () =>
      personalValues.filter(value => phone.dumpStorage().includes(value));
    expect(listStoredValues()).toEqual(personalValues);
    await phone.services.account.signOut();
    expect(listStoredValues()).toEqual([]);
  });

  test("offline ends the server's session at the next contact", async () => {
    const {phone} = await createAuthorPhone();
    const token = getToken(phone);
    await phone.services.account.signOut();
    await phone.openApp();
    await waitUntil(() =>
      expect(phone.getState().runtime.isOffline).toBe(true),
    );
    expect(await getProfileStatus(token)).toBe(200);

    phone.goOnline();
    await waitUntil(() =>
      expect(phone.getState().offline.revocationKeys).toEqual([]),
    );
    expect(await getProfileStatus(token)).toBe(401);
  });

  test('offline keeps a revocation key that does not work as a token', async () => {
    const {phone} = await createAuthorPhone();
    await phone.services.account.signOut();
    const {revocationKeys} = phone.getState().offline;
    expect(await Promise.all(revocationKeys.map(getProfileStatus))).toEqual([
      401,
    ]);
  });

  test('waits for no response', async () => {
    const {phone} = await createSignedInPhone();
    const response = phone.proxy.holdResponse('revokeSession');

    await phone.services.account.signOut();
    await response.arrival;

    expect(phone.getState().session.user).toBeNull();
  });

  test("leaves the member's other sessions", async () => {
    const {phone, member} = await createSignedInPhone();

    await phone.services.account.signOut();
    await phone.services.account.revokeEndedSessions();

    expect(await getProfileStatus(member.token)).toBe(200);
  });

  test('discards a My stories response that arrives afterwards', async () => {
    const {phone, member} = await createSignedInPhone();
    await member.call('createStory', {body: buildStory(backend)});
    const response = phone.proxy.holdResponse('listMyStories');
    const refresh = refreshList(phone, MY_STORIES).catch(() => 'rejected');
    await response.arrival;
    const dispatch = vi.spyOn(phone.services.store, 'dispatch');
    await phone.services.account.signOut();
    await waitUntil(() =>
      expect(phone.getState().offline.revocationKeys).toEqual([]),
    );

    // The client reports the server reachable when the response arrives.
    dispatch.mockClear();
    response.release();
    await waitUntil(() => expect(dispatch).toHaveBeenCalled());
    await phone.flushStorage();

    expect(await refresh).toBe('rejected');
    expect(phone.services.queryClient.getQueriesData({})).toEqual([]);
    expect(phone.dumpStorage()).not.toContain(STORY_BODY);
  });

  test('that is cut short by a crash is completed at the next start', async () => {
    const {phone} = await createAuthorPhone();
    const removal = vi
      .spyOn(phone.platform.storage, 'removeItem')
      .mockRejectedValue(new Error('I/O error'));
    await phone.services.account.signOut();
    phone.killApp();
    removal.mockRestore();
    expect(phone.dumpStorage()).toContain(STORY_BODY);
    await phone.openApp();
    await waitUntil(() =>
      expect(phone.dumpStorage()).not.toContain(STORY_BODY),
    );
  });

  test('as an editor leaves no quiz answers in storage, memory or later responses', async () => {
    const quiz = await createQuiz(backend);
    const {phone} = await createSignedInPhone(
      await insertMember(backend, {role: 'editor'}),
    );
    const {queryClient, queries, items, account} = phone.services;
    const editorQuiz = await queryClient.fetchQuery(
      queries.getOptions('getEditorQuiz', {params: {id: quiz.id}}),
    );
    await refreshList(phone, ['listEditorQuizzes', {}]);
    typeDraft(phone, editorQuiz, `editor-quiz:${quiz.id}`);
    await phone.flushStorage();
    expect(phone.dumpStorage()).toContain('correctIndex');

    await account.signOut();
    phone.proxy.clearRequests();
    await refreshList(phone, ['listQuizzes', {query: {locale: 'en'}}]);
    await items.fetchItem('quiz', quiz.id);
    await phone.flushStorage();

    const readableText = JSON.stringify([
      phone.dumpStorage(),
      phone.proxy.requests,
      queryClient.getQueriesData({}),
    ]);
    expect(readableText).toContain('Question text 1');
    expect(readableText).not.toMatch(/correctIndex|explanation/i);
  });
});

test('a failed account deletion erases nothing on the phone', async () => {
  const {phone, member} = await createAuthorPhone();
  await expect(
    phone.services.account.deleteAccount('delete'),
  ).rejects.toMatchObject({code: 'offline'});
  expect(phone.getState().session.user.id).toBe(member.user.id);
  expect(getDrafts(phone)[NEW_STORY_KEY].values).toEqual(input);
});
