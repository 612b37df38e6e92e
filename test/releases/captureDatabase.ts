// Run once for each release: npx tsx test/releases/captureDatabase.ts
import {cp, mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {dumpDatabase} from '../support/databaseInspection';
import {
  buildStory,
  createApprovedStory,
  createArticle,
} from '../support/factories';
import {startTestBackend} from '../support/testBackend';
import {createValidRequest} from '../support/validRequests';
import {writeJsonFile} from './writeJsonFile';

const LOGIN = {
  email: 'release-member@example.org',
  password: 'كلمة مرور الإصدار',
};

async function createContent(backend, member) {
  const callRoute = async (client, name) =>
    client.call(name, await createValidRequest(backend, member, name));
  const cover = await callRoute(backend.editor, 'uploadImage');
  await createArticle(backend, {coverUrl: cover.url});
  await createApprovedStory(backend, {
    author: member,
    contentNote: 'grief',
    body: 'طلبت المساعدة لأول مرة في حياتي،\nوكان الأمر أسهل بكثير مما توقعت.',
  });
  const deletedStory = buildStory(backend);
  await member.call('createStory', {body: deletedStory});
  await member.call('deleteStory', {params: {id: deletedStory.id}});
  for (const name of [
    'createStory',
    'reportStory',
    'createAttempt',
    'withdrawApplication',
    'registerDevice',
  ]) {
    await callRoute(member, name);
  }
  for (const name of ['decideStory', 'updatePage']) {
    await callRoute(backend.editor, name);
  }
  const {eventId} = await callRoute(member, 'createApplication');
  const photo = await callRoute(backend.editor, 'uploadAlbumMedia');
  return {
    deletedStory,
    eventId,
    albumId: photo.albumId,
    mediaUrls: [cover, photo].flatMap(item => [item.url, item.thumbUrl]),
  };
}

async function recordReads(clients, {eventId, albumId}) {
  const reads = [
    ['member', 'getMe'],
    ['member', 'listMyStories'],
    ['member', 'listMyApplications'],
    ['member', 'listMyAttempts'],
    ['member', 'listArticles'],
    ['member', 'listStories', {query: {locale: 'ar'}}],
    ['member', 'search', {query: {q: 'المساعدة'}}],
    ['member', 'getPage', {params: {name: 'help'}}],
    ['member', 'listAlbumMedia', {params: {id: albumId}}],
    ['editor', 'listModeratedStories', {query: {queue: 'reported'}}],
    ['editor', 'listEventApplications', {params: {id: eventId}}],
    ['editor', 'listEditorQuizzes'],
  ];
  return Promise.all(
    reads.map(async ([role, name, input]) => ({
      role,
      name,
      input,
      expected: await clients[role].call(name, input),
    })),
  );
}

/** Plain SQL that any supported PostgreSQL loads without psql. */
async function createPortableDump(databaseUrl) {
  const dump = await dumpDatabase(databaseUrl, ['--inserts']);
  return dump
    .replace(/^(--|\\(un)?restrict |SET transaction_timeout).*\n/gm, '')
    .replace(/\n{3,}/g, '\n\n');
}

const {version} = JSON.parse(await readFile('package.json', 'utf8'));
const outputDirectory = path.join('test/releases', version, 'server');
const backend = await startTestBackend();
try {
  const member = await backend.createMember({...LOGIN, displayName: 'ليلى'});
  const content = await createContent(backend, member);
  const manifest = {
    capturedAt: backend.clock.now(),
    login: LOGIN,
    tokens: {member: member.token, editor: backend.editor.token},
    deletedStory: content.deletedStory,
    mediaUrls: content.mediaUrls,
    reads: await recordReads({member, editor: backend.editor}, content),
  };
  await rm(outputDirectory, {recursive: true, force: true});
  await mkdir(outputDirectory, {recursive: true});
  await writeJsonFile(path.join(outputDirectory, 'manifest.json'), manifest);
  await writeFile(
    path.join(outputDirectory, 'database.sql'),
    await createPortableDump(backend.databaseUrl),
  );
  await cp(backend.mediaDirectory, path.join(outputDirectory, 'media'), {
    recursive: true,
  });
  console.log(`Wrote ${outputDirectory}.`);
} finally {
  await backend.close();
}
