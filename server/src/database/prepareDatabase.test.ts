import {expect, test} from 'vitest';
import {runQuery} from '../../../test/support/databaseInspection';
import {createEmptyDatabase} from '../../../test/support/emptyDatabase';
import {createTestDatabaseUrl} from '../../../test/support/testBackend';
import {createLogger} from '../runtime/logger';
import {StartupError} from '../runtime/StartupError';
import {createDatabase} from './connection';
import {prepareDatabase} from './prepareDatabase';

/** Each call has its own connections, like a separate server. Resolves with any error. */
async function prepareAsServer(databaseUrl, fingerprint = 'fingerprint') {
  const database = createDatabase(
    databaseUrl,
    createLogger(() => {}),
  );
  const result = await prepareDatabase(database, fingerprint).catch(
    error => error,
  );
  await database.$client.end();
  return result;
}

async function expectStartupError(databaseUrl, expectedMessage) {
  const error = await prepareAsServer(databaseUrl);
  expect(error).toBeInstanceOf(StartupError);
  expect(error.message).toMatch(expectedMessage);
}

test('servers that start at once apply each migration once', async () => {
  const databaseUrl = await createEmptyDatabase();
  const errors = await Promise.all(
    [1, 2, 3].map(() => prepareAsServer(databaseUrl)),
  );
  expect(errors.filter(Boolean)).toEqual([]);
  expect(
    await runQuery(
      databaseUrl,
      'select distinct count(*)::int from topics group by name',
    ),
  ).toEqual([{count: 1}]);
});

test('of two first starts with different secrets, one is refused', async () => {
  const databaseUrl = await createEmptyDatabase();
  const errors = await Promise.all(
    ['first', 'second'].map(fingerprint =>
      prepareAsServer(databaseUrl, fingerprint),
    ),
  );
  expect(errors.filter(Boolean).map(error => error.message)).toEqual([
    expect.stringMatching(/^HALQA_SECRET is not/),
  ]);
});

test.each(['LATIN1', 'SQL_ASCII'])(
  'refuses the %s encoding',
  async encoding => {
    await expectStartupError(
      await createEmptyDatabase(`encoding '${encoding}' locale 'C'`),
      /must use the UTF8 encoding/,
    );
  },
);

test('reports a database that it cannot connect to', async () => {
  await expectStartupError(
    createTestDatabaseUrl(),
    /^Cannot connect to PostgreSQL .* correct DATABASE_URL\.$/,
  );
});

test('reports a migration that fails', async () => {
  const databaseUrl = await createEmptyDatabase();
  await runQuery(databaseUrl, 'create table users ()');
  await expectStartupError(databaseUrl, /^Cannot migrate .*users.*\.$/);
});
