import {limits} from '@halqa/contract';
import {randomUUID} from 'node:crypto';
import {afterEach, describe, expect, test} from 'vitest';
import {DAY_MS} from '../../server/src/runtime/clock';
import {queueStoryDeletion} from '../../src/services/queue/storyQueue';
import {
  buildStory,
  createEvent,
  createQuiz,
  STORY_BODY,
} from '../support/factories';
import {insertMember} from '../support/insertMember';
import {waitUntil} from '../support/polling';
import {setUpBackend} from '../support/setUpBackend';
import {
  getDrafts,
  NEW_STORY_KEY,
  submitApplication,
  submitAttempt,
  submitStory,
  typeDraft,
} from './support/actions';
import {createPhoneFactories} from './support/fixtures';
import {failWrites} from './support/storageFaults';

const EDITED_BODY =
  'I rewrote this story so that nobody could tell who I am from it.';

const backend = await setUpBackend();
const {createPhone, createSignedInPhone} = createPhoneFactories(backend);
const input = {topic: backend.topics[0].id, body: STORY_BODY};
afterEach(() => backend.clock.reset());

const sendAll = phone => phone.services.sendQueue.sendAll();

async function listStoredBodies(member) {
  const {items} = await member.call('listMyStories');
  return items.map(story => story.body);
}

test('a story is on disk, without its draft, before it is sent', async () => {
  const {phone, member} = await createSignedInPhone();
  typeDraft(phone, input);
  await phone.flushStorage();
  phone.proxy.setFault(() => {
    phone.killApp();
    return 'dropRequest';
  });
  await submitStory(phone, input);
  await waitUntil(() =>
    expect(phone.proxy.listRequests('createStory')).toHaveLength(1),
  );

  phone.proxy.clearFault();
  await phone.runBackgroundCheck();

  expect(getDrafts(phone)).toEqual({});
  expect(await listStoredBodies(member)).toEqual([STORY_BODY]);
});

test('a story that cannot be written to disk stays a draft and is not sent', async () => {
  const {phone} = await createSignedInPhone();
  typeDraft(phone, input);
  failWrites(phone);
  await expect(submitStory(phone, input)).rejects.toMatchObject({
    code: 'storageFull',
  });
  await sendAll(phone);
  expect(getDrafts(phone)).toEqual({[NEW_STORY_KEY]: {values: input}});
  expect(phone.proxy.listRequests('createStory')).toEqual([]);
});

test.each(['dropRequest', 'unavailable', 'captivePortal', 'blockPage'])(
  'a story stays queued after %s',
  async fault => {
    const {phone, member} = await createSignedInPhone();
    phone.proxy.setFault(fault);
    await submitStory(phone, input);
    await sendAll(phone);
    expect(phone.getState().queue).toMatchObject([
      {lastErrorCode: expect.any(String)},
    ]);

    phone.proxy.clearFault();
    await sendAll(phone);
    expect(await listStoredBodies(member)).toEqual([STORY_BODY]);
  },
);

describe('after the response to a stored story is lost,', () => {
  async function submitWithDroppedResponse() {
    const {phone, member} = await createSignedInPhone();
    phone.proxy.setFault('dropResponse');
    const storyId = await submitStory(phone, input);
    await sendAll(phone);
    expect(await listStoredBodies(member)).toEqual([STORY_BODY]);
    phone.proxy.clearFault();
    return {phone, member, storyId};
  }

  test('two repeats at once both succeed and store nothing more', async () => {
    const {phone, member, storyId} = await submitWithDroppedResponse();
    const resendStory = () =>
      phone.services.api.request('createStory', {
        body: {...input, id: storyId},
      });
    const responses = await Promise.all([resendStory(), resendStory()]);
    await sendAll(phone);
    expect(responses).toMatchObject([{id: storyId}, {id: storyId}]);
    expect(phone.getState().queue).toEqual([]);
    expect(await listStoredBodies(member)).toEqual([STORY_BODY]);
  });

  test('an edit reaches the server', async () => {
    const {phone, member, storyId} = await submitWithDroppedResponse();
    await submitStory(phone, {...input, storyId, body: EDITED_BODY});
    await sendAll(phone);
    expect(await listStoredBodies(member)).toEqual([EDITED_BODY]);
  });

  test('a deletion after a restart leaves nothing on the server or the phone', async () => {
    const {phone, member, storyId} = await submitWithDroppedResponse();
    await phone.startServices();
    await queueStoryDeletion(phone.services, storyId);
    await sendAll(phone);
    await phone.flushStorage();
    expect(await listStoredBodies(member)).toEqual([]);
    expect(phone.dumpStorage()).not.toContain(storyId);
  });
});

test('the text of a story deleted while offline leaves the disk and is never uploaded', async () => {
  const {phone, member} = await createSignedInPhone();
  phone.goOffline();
  const storyId = await submitStory(phone, input);
  await submitStory(phone, {...input, storyId, title: 'An edit'});
  await sendAll(phone);
  await queueStoryDeletion(phone.services, storyId);
  expect(phone.dumpStorage()).not.toContain(STORY_BODY);

  phone.proxy.clearRequests();
  phone.goOnline();
  await sendAll(phone);
  expect(JSON.stringify(phone.proxy.requests)).not.toContain(STORY_BODY);
  expect(phone.getState().queue).toEqual([]);
  expect(await listStoredBodies(member)).toEqual([]);
});

test('a story over the daily limit waits for the next day and blocks no other item', async () => {
  const {phone, member} = await createSignedInPhone();
  for (let index = 0; index < limits.storiesPerDay; index += 1) {
    await member.call('createStory', {body: buildStory(backend)});
  }
  await submitStory(phone, {...input, body: EDITED_BODY});
  await submitAttempt(phone, await createQuiz(backend));
  await sendAll(phone);
  expect(phone.getState().queue).toMatchObject([
    {lastErrorCode: 'dailyStoryLimit'},
  ]);

  backend.clock.advanceBy(DAY_MS);
  await sendAll(phone);
  expect(await listStoredBodies(member)).toContain(EDITED_BODY);
});

describe('a refusal', () => {
  test('turns a late application into a draft with the reason', async () => {
    const {phone} = await createSignedInPhone();
    const event = await createEvent(backend);
    backend.clock.advanceBy(2 * DAY_MS);
    await submitApplication(phone, event);
    await sendAll(phone);
    expect(phone.getState().queue).toEqual([]);
    expect(getDrafts(phone)).toEqual({
      [`application:${event.id}`]: {
        values: {},
        refusal: {code: 'deadlinePassed'},
      },
    });
  });

  test('of a new story returns its latest edit as the draft of a new story', async () => {
    const {phone} = await createSignedInPhone();
    const topic = randomUUID();
    phone.goOffline();
    const storyId = await submitStory(phone, {topic, body: STORY_BODY});
    await submitStory(phone, {storyId, topic, body: EDITED_BODY});
    await sendAll(phone);
    phone.goOnline();
    await sendAll(phone);
    expect(phone.getState().queue).toEqual([]);
    expect(Object.entries(getDrafts(phone))).toMatchObject([
      [
        `story:new:${storyId}`,
        {values: {body: EDITED_BODY}, refusal: {code: 'invalidInput'}},
      ],
    ]);
  });

  test('does not overwrite text that was typed while the item waited', async () => {
    const {phone} = await createSignedInPhone();
    const storyId = randomUUID();
    const response = phone.proxy.holdResponse('updateStory');
    await submitStory(phone, {...input, storyId});
    typeDraft(phone, {body: EDITED_BODY}, `story:${storyId}`);
    response.release();
    await sendAll(phone);
    expect(getDrafts(phone)[`story:${storyId}`]).toEqual({
      values: {body: EDITED_BODY},
      refusal: {code: 'notFound'},
    });
  });
});

test("a guest's queued attempt is not stored for the member who signs in next", async () => {
  const phone = await createPhone();
  const member = await insertMember(backend);
  await phone.startServices();
  phone.proxy.setFault('dropRequest', 'createAttempt');
  await submitAttempt(phone, await createQuiz(backend));
  await phone.signIn(member);
  await sendAll(phone);
  phone.proxy.clearFault();
  await sendAll(phone);
  expect(phone.getState().activity.guest.recentAttempts).toMatchObject([
    {attempt: {score: 3}},
  ]);
  expect((await member.call('listMyAttempts')).items).toEqual([]);
});
