import fc from 'fast-check';
import {expect, onTestFinished, test} from 'vitest';
import {attempts} from '../../server/src/attempts/tables';
import {queueStoryDeletion} from '../../src/services/queue/storyQueue';
import {createEvent, createQuiz, STORY_BODY} from '../support/factories';
import {insertMember} from '../support/insertMember';
import {startServerProcess} from '../support/serverProcess';
import {setUpBackend} from '../support/setUpBackend';
import {
  getDrafts,
  submitApplication,
  submitAttempt,
  submitStory,
} from './support/actions';
import {createPhoneFactories} from './support/fixtures';

const SEED = 2027;
const MEMBER_COUNT = 5;
// For each member: 10 stories, 28 edits, 2 deletions, 10 applications and 50 attempts.
const EDIT_COUNTS = [2, 2, 3, 3, 3, 3, 3, 3, 3, 3];
const DELETION_COUNT = 2;
const EVENT_COUNT = 10;
const ATTEMPT_COUNT = 50;
const SERVER_KILL_REQUEST_INDEX = 300;

const backend = await setUpBackend();
const {createPhone} = createPhoneFactories(backend);
const topic = backend.topics[0].id;

const outcomes = fc.sample(
  fc.oneof(
    ...Object.entries({
      success: 67,
      dropRequest: 10,
      dropResponse: 10,
      unavailable: 10,
      appCrash: 3,
    }).map(([outcome, weight]) => ({arbitrary: fc.constant(outcome), weight})),
  ),
  {seed: SEED, numRuns: 2_000, unbiased: true},
);

/** Resolves to what the server must hold once everything is sent. */
async function queueWrites(phone, {events, quiz}) {
  const stories = [];
  for (const editCount of EDIT_COUNTS) {
    const id = await submitStory(phone, {topic, body: STORY_BODY});
    for (let number = 1; number <= editCount; number += 1) {
      await submitStory(phone, {
        storyId: id,
        topic,
        body: STORY_BODY,
        title: `Edit ${number}`,
      });
    }
    // An edit that was applied twice would raise the version twice.
    stories.push(`${id} Edit ${editCount} version ${editCount + 1}`);
  }
  for (const story of stories.splice(0, DELETION_COUNT)) {
    await queueStoryDeletion(phone.services, story.split(' ')[0]);
  }
  const applicationIds = await Promise.all(
    events.map(event => submitApplication(phone, event)),
  );
  const attemptIds = await Promise.all(
    Array.from({length: ATTEMPT_COUNT}, () => submitAttempt(phone, quiz)),
  );
  return [...stories, ...applicationIds, ...attemptIds].sort();
}

async function listStoredWrites(member) {
  const listItems = async name =>
    (await member.call(name, {query: {limit: 50}})).items;
  const stories = await listItems('listMyStories');
  const otherItems = [
    ...(await listItems('listMyApplications')),
    ...(await listItems('listMyAttempts')),
  ];
  return [
    ...stories.map(
      ({id, title, version}) => `${id} ${title} version ${version}`,
    ),
    ...otherItems.map(item => item.id),
  ].sort();
}

/** Decides each request's outcome from the seeded list, and restarts what it kills. */
async function createFaultyLink(phone) {
  let server = await startServerProcess(backend);
  let serverRestart;
  let requestIndex = 0;
  let reportCrash;
  const counts = {serverKill: 0};
  onTestFinished(() => server.stop());
  phone.proxy.setTarget(server.url);

  async function restartServer() {
    // Requests in flight lose their connection; new ones must not reach the freed port.
    phone.proxy.setFault('dropRequest');
    await server.stop('SIGKILL');
    counts.serverKill += 1;
    server = await startServerProcess(backend);
    phone.proxy.setTarget(server.url);
  }

  function chooseFault() {
    const outcome = outcomes[requestIndex % outcomes.length];
    requestIndex += 1;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
    if (requestIndex === SERVER_KILL_REQUEST_INDEX) {
      serverRestart = restartServer();
    }
    if (outcome === 'appCrash') {
      phone.killApp();
      reportCrash(true);
      return 'dropResponse';
    }
    return outcome === 'success' ? undefined : outcome;
  }

  async function drainQueue() {
    while (phone.getState().queue.length > 0) {
      phone.proxy.setFault(chooseFault);
      const hasCrashed = await Promise.race([
        new Promise(resolve => (reportCrash = resolve)),
        phone.services.sendQueue.sendAll(),
      ]);
      phone.proxy.setFault('dropRequest');
      await serverRestart;
      if (hasCrashed) {
        await phone.startServices();
      }
    }
    phone.proxy.clearFault();
  }

  return {counts, drainQueue};
}

test(
  '500 queued writes are each stored once, through network faults, app crashes and a killed server',
  {timeout: 180_000},
  async () => {
    const quiz = await createQuiz(backend);
    const events = await Promise.all(
      Array.from({length: EVENT_COUNT}, () => createEvent(backend)),
    );
    const phone = await createPhone();
    await phone.startServices();
    const link = await createFaultyLink(phone);

    for (let index = 0; index < MEMBER_COUNT; index += 1) {
      const member = await insertMember(backend);
      await phone.signIn(member);
      phone.goOffline();
      const expectedWrites = await queueWrites(phone, {events, quiz});
      await link.drainQueue();
      expect(await listStoredWrites(member)).toEqual(expectedWrites);
      expect(getDrafts(phone)).toEqual({});
      await phone.services.account.signOut();
    }

    expect(await backend.context.database.$count(attempts)).toBe(
      MEMBER_COUNT * ATTEMPT_COUNT,
    );
    expect(link.counts.serverKill).toBe(1);
    for (const fault of [
      'dropRequest',
      'dropResponse',
      'unavailable',
      'appCrash',
    ]) {
      expect(link.counts[fault]).toBeGreaterThan(10);
    }
  },
);
