import {fileURLToPath} from 'node:url';
import {sql} from 'drizzle-orm';
import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {runMigrations} from 'graphile-worker';
import {silentJobLogger} from '../jobs/queue';
import {getRootCause} from '../runtime/logger';
import {StartupError} from '../runtime/StartupError';
import type {Database} from './connection';
import {runExclusively} from './locks';
import {keyFingerprints} from './tables';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);

export function createConnectionError(error: unknown): StartupError {
  const cause = getRootCause(error);
  return new StartupError(
    `Cannot connect to PostgreSQL (${cause?.message || cause?.code}); start it or correct DATABASE_URL.`,
  );
}

/** Arabic search silently finds nothing unless the database parses Arabic words. */
async function checkEncoding(database: Database) {
  // In this order, because another encoding cannot represent the second query.
  for (const condition of [
    sql`current_setting('server_encoding') = 'UTF8'`,
    sql`length(to_tsvector('simple', 'حلقة')) = 1`,
  ]) {
    const {rows} = await database
      .execute(sql`select where ${condition}`)
      .catch(error => {
        throw createConnectionError(error);
      });
    if (rows.length === 0) {
      throw new StartupError(
        'The database in DATABASE_URL must use the UTF8 encoding and a UTF-8 locale.',
      );
    }
  }
}

async function applyMigrations(database: Database) {
  try {
    await migrate(database, {migrationsFolder: MIGRATIONS_DIRECTORY});
    await runMigrations({pgPool: database.$client, logger: silentJobLogger});
  } catch (error) {
    throw new StartupError(
      `Cannot migrate the database in DATABASE_URL (${getRootCause(error)?.message}).`,
    );
  }
}

async function checkFingerprint(database: Database, fingerprint: string) {
  const [stored] = await database.select().from(keyFingerprints);
  if (!stored) {
    await database.insert(keyFingerprints).values({fingerprint});
  } else if (stored.fingerprint !== fingerprint) {
    throw new StartupError(
      'HALQA_SECRET is not the secret that this database was first started with.',
    );
  }
}

/** Safe to call from several processes at once. */
export async function prepareDatabase(
  database: Database,
  keyFingerprint?: string,
) {
  await checkEncoding(database);
  await runExclusively(
    database,
    {name: 'migrations', whenHeld: 'wait'},
    async () => {
      await applyMigrations(database);
      if (keyFingerprint) {
        await checkFingerprint(database, keyFingerprint);
      }
    },
  );
}
