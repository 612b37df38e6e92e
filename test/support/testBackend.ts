import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {startBackend} from '../../dev/backend';
import {dropDatabase, buildDatabaseUrl} from '../../dev/databaseAdmin';

export function createTestDatabaseUrl() {
  return buildDatabaseUrl(`halqa_test_${randomUUID().slice(0, 8)}`);
}

/** The real server on an empty, throwaway database and media directory. */
export async function startTestBackend() {
  const databaseUrl = createTestDatabaseUrl();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'halqa-media-'));
  const logLines: string[] = [];
  const backend = await startBackend({
    databaseUrl,
    mediaDirectory,
    port: 0,
    writeLogLine: line => logLines.push(line),
  });
  const {items: topics} = await backend.guest.call('listTopics');

  const createMember = (profile = {}) =>
    backend.register({
      email: `member-${randomUUID().slice(0, 8)}@example.org`,
      displayName: 'Test Member',
      ...profile,
    });

  return {
    ...backend,
    databaseUrl,
    mediaDirectory,
    logLines,
    topics,
    createMember,
    editor: await createMember({
      email: 'first-editor@example.org',
      displayName: 'Test Editor',
      isEditor: true,
    }),
    async close() {
      await backend.close();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, {recursive: true, force: true});
    },
  };
}
export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;
