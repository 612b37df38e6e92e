import {onTestFinished} from 'vitest';
import {dropDatabase, buildDatabaseUrl} from '../../dev/databaseAdmin';
import {runQuery} from './databaseInspection';
import {createTestDatabaseUrl} from './testBackend';

/** Returns the address of a database that is dropped when the current test ends. */
export async function createEmptyDatabase(sqlOptions = '') {
  const databaseUrl = createTestDatabaseUrl();
  const name = new URL(databaseUrl).pathname.slice(1);
  await runQuery(
    buildDatabaseUrl('postgres'),
    `create database ${name} template template0 ${sqlOptions}`,
  );
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}
