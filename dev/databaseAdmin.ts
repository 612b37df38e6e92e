import pg from 'pg';
import {addDefaultUser} from '../server/src/database/connection';
import {createConnectionError} from '../server/src/database/prepareDatabase';

export const databaseUrl =
  process.env.DATABASE_URL || 'postgres://localhost:5432/halqa_dev';

/** The URL of databaseName on the server in DATABASE_URL. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return addDefaultUser(url.href);
}

async function runAsAdministrator(
  url: string,
  action: (client: pg.Client, databaseName: string) => Promise<unknown>,
) {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch(error => {
    throw createConnectionError(error);
  });
  try {
    await action(client, decodeURIComponent(new URL(url).pathname.slice(1)));
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(url: string) {
  return runAsAdministrator(url, async (client, name) => {
    const {rowCount} = await client.query(
      'select from pg_database where datname = $1',
      [name],
    );
    if (rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(name)} template template0`,
      );
    }
  });
}

export function dropDatabase(url: string) {
  return runAsAdministrator(url, (client, name) =>
    client.query(
      `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
    ),
  );
}
