import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import pg from 'pg';

export const runProgram = promisify(execFile);

/** Uses its own connection, so it works while the server's pool is broken. */
export async function runQuery(databaseUrl: string, text: string, values?) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function dumpDatabase(databaseUrl: string, options = []) {
  const {stdout} = await runProgram(
    'pg_dump',
    ['--no-owner', '--no-privileges', ...options, databaseUrl],
    {maxBuffer: Infinity, env: {...process.env, PGTZ: 'UTC'}},
  );
  return stdout;
}

/** Every row of a plain dump as {table, values}, in the dump's order. */
export function parseDumpRows(dump: string) {
  const blocks = dump.matchAll(
    /^COPY (\S+) \((.*)\) FROM stdin;\n([^]*?)^\\\.$/gm,
  );
  return [...blocks].flatMap(([, table, columnList, data]) =>
    data
      .split('\n')
      .filter(Boolean)
      .map(line => {
        const cells = line.split('\t');
        const entries = columnList
          .split(', ')
          .map((column, index) => [column, cells[index]]);
        return {table, values: Object.fromEntries(entries)};
      }),
  );
}
