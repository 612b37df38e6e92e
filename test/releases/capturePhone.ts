// Run once for each release: npx tsx test/releases/capturePhone.ts
import {mkdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {prefetchTabs} from '../../src/services/cache/prefetch';
import {updateSettings} from '../../src/store/settings';
import {
  MY_STORIES,
  refreshList,
  saveItem,
  submitApplication,
  submitAttempt,
  submitStory,
  typeDraft,
} from '../services/support/actions';
import {createTestPhone} from '../services/support/testPhone';
import {
  createApprovedStory,
  createArticle,
  createEvent,
  createQuiz,
  STORY_BODY,
} from '../support/factories';
import {startTestBackend} from '../support/testBackend';
import {writeJsonFile} from './writeJsonFile';

const PIN = '2468';

async function populatePhone(backend, phone) {
  const {store, items, sendQueue, pinLock, syncCache} = phone.services;
  const topic = backend.topics[0].id;
  const member = await backend.createMember({
    email: 'release-member@example.org',
    displayName: 'ليلى',
  });
  const post = await createArticle(backend, {
    language: 'ar',
    title: 'منشور اليوم',
    body: 'خطوة صغيرة **كل يوم**.',
  });
  const story = await createApprovedStory(backend, {author: member});
  const event = await createEvent(backend);
  const quiz = await createQuiz(backend);

  store.dispatch(
    updateSettings({language: 'ar', theme: 'dark', textSize: 'large'}),
  );
  await phone.signIn(member);
  await pinLock.setPin(PIN);
  await syncCache();
  await prefetchTabs(phone.services);
  await refreshList(phone, MY_STORIES);
  saveItem(phone, 'article', await items.fetchItem('article', post.id));
  saveItem(phone, 'story', await items.fetchItem('story', story.id));
  await submitAttempt(phone, quiz);
  await sendQueue.sendAll();

  phone.goOffline();
  await submitStory(phone, {topic, body: STORY_BODY});
  await submitStory(phone, {
    storyId: story.id,
    topic,
    title: 'An edit',
    body: STORY_BODY,
  });
  await submitApplication(phone, event);
  await submitAttempt(phone, quiz);
  await sendQueue.sendAll();
  typeDraft(phone, {topic, title: '', body: 'بدأت أكتب قصتي ولم أكملها 🌱'});
}

const {version} = JSON.parse(await readFile('package.json', 'utf8'));
const outputDirectory = path.join('test/releases', version, 'phone');
const backend = await startTestBackend();
const phone = await createTestPhone(backend);
try {
  await phone.startServices();
  await populatePhone(backend, phone);
  await phone.flushStorage();
  phone.killApp();
  const {settings, session, drafts, queue, activity, offline} =
    phone.getState();
  await mkdir(outputDirectory, {recursive: true});
  await writeJsonFile(path.join(outputDirectory, 'storage.json'), {
    storage: Object.fromEntries(phone.platform.storage.values),
    secrets: Object.fromEntries(phone.platform.secrets.values),
  });
  await writeJsonFile(path.join(outputDirectory, 'manifest.json'), {
    pin: PIN,
    state: {settings, session, drafts, queue, activity, offline},
    queries: phone.services.queryClient
      .getQueriesData({})
      .map(([[name, input], data]) => ({
        name,
        input,
        expected: data.items ? {items: data.items} : data,
      })),
  });
  console.log(`Wrote ${outputDirectory}.`);
} finally {
  await phone.close();
  await backend.close();
}
