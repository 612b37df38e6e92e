import {randomUUID} from 'node:crypto';
import {expect, onTestFinished, test} from 'vitest';
import {buildStory, createArticle} from '../../../test/support/factories';
import {setUpBackend} from '../../../test/support/setUpBackend';

const backend = await setUpBackend();
const {guest, editor} = backend;

const createTopic = overrides =>
  editor.call('createTopic', {body: {name: {en: 'Sport'}, ...overrides}});
const sendDelete = topic => editor.send('deleteTopic', {params: topic});

test('lists every topic in order of creation, in the locale where it has one', async () => {
  await createTopic({
    name: {en: 'Art', ar: 'الفن'},
    description: {ar: 'الرسم'},
  });
  await createTopic();
  const {items} = await guest.call('listTopics', {query: {locale: 'ar'}});
  expect(items.slice(-2)).toMatchObject([
    {name: 'الفن', description: 'الرسم', language: 'ar'},
    {name: 'Sport', description: '', language: 'en'},
  ]);
});

test('requires a name in at least one language', async () => {
  const {body} = await editor.send('createTopic', {
    body: {name: {ar: ' ', en: ''}},
  });
  expect(body.error.fields).toEqual({name: {code: 'required'}});
});

test('responds to a repeated id with the first topic', async () => {
  const first = await createTopic({id: randomUUID()});
  expect(await createTopic({id: first.id, name: {en: 'Other'}})).toEqual(first);
});

test('refuses an update of a stale version', async () => {
  const topic = await createTopic();
  const sendRename = en =>
    editor.send('updateTopic', {params: topic, body: {...topic, name: {en}}});
  await sendRename('First');
  expect((await sendRename('Second')).body.error.code).toBe('staleVersion');
  expect(await editor.call('getEditorTopic', {params: topic})).toMatchObject({
    name: {en: 'First'},
    version: 2,
  });
});

test('keeps a topic that a draft uses', async () => {
  const topic = await createTopic();
  const draft = await createArticle(backend, {
    topic: topic.id,
    status: 'draft',
  });
  onTestFinished(() => editor.call('deleteArticle', {params: draft}));
  expect((await sendDelete(topic)).body.error.code).toBe('topicInUse');
});

test('keeps a topic that a pending story uses', async () => {
  const topic = await createTopic();
  const story = await editor.call('createStory', {
    body: buildStory(backend, {topic: topic.id}),
  });
  onTestFinished(() => editor.call('deleteStory', {params: story}));
  expect((await sendDelete(topic)).body.error.code).toBe('topicInUse');
});

test('keeps one topic when all are deleted at once', async () => {
  const {items} = await editor.call('listEditorTopics');
  const responses = await Promise.all(items.map(sendDelete));
  expect(responses.flatMap(({body}) => body.error?.code ?? [])).toEqual([
    'lastTopic',
  ]);
  expect((await guest.call('listTopics')).items).toHaveLength(1);
});
