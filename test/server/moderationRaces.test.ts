import fc from 'fast-check';
import {beforeAll, expect, test} from 'vitest';
import {DAY_MS} from '../../server/src/runtime/clock';
import {buildStory, STORY_BODY} from '../support/factories';
import {setUpBackend} from '../support/setUpBackend';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const SEARCH_WORD = 'lantern';

const backend = await setUpBackend();
let author;
let reporters;

beforeAll(async () => {
  [author, ...reporters] = await Promise.all(
    Array.from({length: 9}, () => backend.createMember()),
  );
});

const operationNames = fc.oneof(
  ...Object.entries({
    edit: 5,
    open: 7,
    approve: 9,
    reject: 1,
    report: 6,
    read: 5,
    delete: 1,
  }).map(([name, weight]) => ({
    arbitrary: fc.constant(name),
    weight,
  })),
);
// The operations of one batch are sent at once.
const batchLists = fc.array(
  fc.array(operationNames, {minLength: 1, maxLength: 3}),
  {minLength: 8, maxLength: 10},
);

const getText = ({title, body, topic}) => JSON.stringify({title, body, topic});

async function createScenario() {
  // Another day resets the story limit.
  backend.clock.advanceBy(-DAY_MS);
  let editorCopy = await author.call('createStory', {
    body: buildStory(backend, {title: SEARCH_WORD}),
  });
  const params = {id: editorCopy.id};
  const isTarget = story => story.id === params.id;
  const approvedTexts = new Set();
  const readTexts = new Set();
  let editCount = 0;
  let reportCount = 0;

  async function sendRequest(client, name, input) {
    const {status, body} = await client.send(name, {params, ...input});
    expect(status, name).toBeLessThan(500);
    return body;
  }

  async function sendDecision(decision) {
    const decidedCopy = editorCopy;
    const result = await sendRequest(backend.editor, 'decideStory', {
      body: {version: decidedCopy.version, ...decision},
    });
    if (result.status === 'approved') {
      approvedTexts.add(getText(decidedCopy));
    }
  }

  const operations = {
    edit() {
      editCount += 1;
      const edits = [
        {title: `${SEARCH_WORD} ${editCount}`},
        {body: `${STORY_BODY} ${editCount}`},
        {topic: backend.topics[editCount % backend.topics.length].id},
      ];
      return sendRequest(author, 'updateStory', {
        body: edits[editCount % edits.length],
      });
    },
    async open() {
      for (const queue of ['pending', 'reported', 'rejected']) {
        const {items} = await sendRequest(
          backend.editor,
          'listModeratedStories',
          {
            query: {queue},
          },
        );
        editorCopy = items.find(isTarget) ?? editorCopy;
      }
    },
    approve: () => sendDecision({status: 'approved'}),
    reject: () => sendDecision({status: 'rejected', reason: 'other'}),
    report() {
      reportCount += 1;
      return sendRequest(
        reporters[reportCount % reporters.length],
        'reportStory',
        {
          body: {reason: 'harmful'},
        },
      );
    },
    delete: () => sendRequest(author, 'deleteStory'),
    async read() {
      const [story, feed, results] = await Promise.all([
        sendRequest(backend.guest, 'getStory'),
        sendRequest(backend.guest, 'listStories'),
        sendRequest(backend.guest, 'search', {query: {q: SEARCH_WORD}}),
      ]);
      const copies = [
        story,
        ...feed.items,
        ...results.items.map(result => result.story),
      ].filter(isTarget);
      copies.forEach(copy => readTexts.add(getText(copy)));
      return copies;
    },
  };
  return {operations, approvedTexts, readTexts};
}

test('a reader only ever gets text that an editor approved word for word', async () => {
  const readTextCounts = [];
  await fc.assert(
    fc.asyncProperty(batchLists, async batches => {
      const {operations, approvedTexts, readTexts} = await createScenario();
      for (const batch of batches) {
        await Promise.all(batch.map(name => operations[name]()));
        await operations.read();
      }
      await Promise.all([operations.approve(), operations.delete()]);
      expect(await operations.read()).toEqual([]);
      expect([...readTexts].filter(text => !approvedTexts.has(text))).toEqual(
        [],
      );
      readTextCounts.push(readTexts.size);
    }),
    {seed: SEED, numRuns: 12, endOnFailure: true},
  );
  // Guards against a run in which no edited story was ever published.
  expect(Math.max(...readTextCounts)).toBeGreaterThan(1);
});
