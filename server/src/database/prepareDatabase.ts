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
  const {rows} = await database
    .execute(
      sql`select current_setting('server_encoding') = 'UTF8'
        and length(to_tsvector('simple', 'حلقة')) = 1 as "isSupported"`,
    )
    .catch(error => {
      throw createConnectionError(error);
    });
  if (!rows[0]?.isSupported) {
    throw new StartupError(
      'The database in DATABASE_URL must use the UTF8 encoding and a UTF-8 locale.',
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
      await migrate(database, {migrationsFolder: MIGRATIONS_DIRECTORY});
      await runMigrations({pgPool: database.$client, logger: silentJobLogger});
      if (keyFingerprint) {
        await checkFingerprint(database, keyFingerprint);
      }
    },
  );
}
