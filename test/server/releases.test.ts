import {randomUUID} from 'node:crypto';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {cp, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {createApiClient} from '../../dev/apiClient';
import {startBackend} from '../../dev/backend';
import {createDatabaseIfMissing, dropDatabase} from '../../dev/databaseAdmin';
import {runQuery} from '../support/databaseInspection';
import {getOutcome} from '../support/outcomes';
import {createTestDatabaseUrl} from '../support/testBackend';

const captureDirectories = readdirSync('test/releases')
  .map(version => path.join('test/releases', version, 'server'))
  .filter(existsSync);

describe.each(captureDirectories)('the data in %s', directory => {
  const readCapturedFile = name => readFileSync(path.join(directory, name));
  const manifest = JSON.parse(readCapturedFile('manifest.json'));
  const databaseUrl = createTestDatabaseUrl();
  let mediaDirectory;
  let backend;
  const createClient = role =>
    createApiClient(backend.url, manifest.tokens[role]);

  beforeAll(async () => {
    mediaDirectory = await mkdtemp(path.join(tmpdir(), 'halqa-media-'));
    await cp(path.join(directory, 'media'), mediaDirectory, {recursive: true});
    await createDatabaseIfMissing(databaseUrl);
    await runQuery(databaseUrl, readCapturedFile('database.sql').toString());
    backend = await startBackend({
      databaseUrl,
      mediaDirectory,
      port: 0,
      writeLogLine: console.error,
      startTime: manifest.capturedAt,
    });
  });

  afterAll(async () => {
    await backend?.close();
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, {recursive: true});
  });

  test('signs its member in by password', async () => {
    const {user} = await backend.guest.call('signInWithPassword', {
      body: manifest.login,
    });
    expect(user.email).toBe(manifest.login.email);
  });

  test.each(manifest.reads)(
    'responds to $name as it did then',
    async ({role, name, input, expected}) => {
      expect(expected.items).not.toEqual([]);
      expect(await createClient(role).call(name, input)).toMatchObject(
        expected,
      );
    },
  );

  test('serves every media file', async () => {
    for (const url of manifest.mediaUrls) {
      const response = await fetch(backend.url + url);
      expect(Buffer.from(await response.arrayBuffer())).toEqual(
        readCapturedFile(url.replace('/media/', 'media/public/')),
      );
    }
  });

  test('lists a newly approved story before the stored ones', async () => {
    const {
      items: [storedStory],
    } = await backend.guest.call('listStories');
    const {topic, body} = storedStory;
    const {id, version} = await createClient('member').call('createStory', {
      body: {id: randomUUID(), topic, body},
    });
    await createClient('editor').call('decideStory', {
      params: {id},
      body: {version, status: 'approved'},
    });

    const {items} = await backend.guest.call('listStories');
    expect(items.slice(0, 2)).toMatchObject([{id}, {id: storedStory.id}]);
  });

  test('keeps a deleted story deleted', async () => {
    expect(
      await getOutcome(
        createClient('member').send('createStory', {
          body: manifest.deletedStory,
        }),
      ),
    ).toBe('409 storyDeleted');
  });
});
