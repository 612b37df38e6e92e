import {expect, test} from 'vitest';
import {runProgram, runQuery} from '../../test/support/databaseInspection';
import {createEmptyDatabase} from '../../test/support/emptyDatabase';
import {setUpBackend} from '../../test/support/setUpBackend';

const backend = await setUpBackend();

async function runEditorCommand(
  commandArguments,
  databaseUrl = backend.databaseUrl,
) {
  const {
    code = 0,
    stdout,
    stderr,
  } = await runProgram(
    process.execPath,
    ['--import', 'tsx', 'server/src/editorCommand.ts', ...commandArguments],
    {
      env: {...process.env, DATABASE_URL: databaseUrl},
    },
  ).catch(error => error);
  return [code, (stdout + stderr).trim()];
}

test('add gives an empty database its first editor', async () => {
  const databaseUrl = await createEmptyDatabase();
  expect(
    await runEditorCommand(['add', 'Lina@Example.org'], databaseUrl),
  ).toEqual([0, 'lina@example.org is an editor.']);
  expect(await runQuery(databaseUrl, 'select email, role from users')).toEqual([
    {email: 'lina@example.org', role: 'editor'},
  ]);
});

test('npm run editor -- list prints the editors', async () => {
  const {stdout} = await runProgram(
    'npm',
    ['run', '--silent', 'editor', '--', 'list'],
    {env: {...process.env, DATABASE_URL: backend.databaseUrl}},
  );
  expect(stdout.trim()).toBe(backend.editor.user.email);
});

test('remove makes an editor a member', async () => {
  const editor = await backend.createMember({isEditor: true});
  await runEditorCommand(['remove', editor.user.email]);
  expect((await editor.call('getMe')).role).toBe('member');
});

test.concurrent.each([
  [
    ['remove', 'first-editor@example.org'],
    'The last editor cannot be removed or deleted.',
  ],
  [['add', 'lina'], 'EMAIL must be an e-mail address, not "lina".'],
  [
    ['add', 'a@example.org', 'b@example.org'],
    'Usage: npm run editor -- add EMAIL | remove EMAIL | list',
  ],
])('%j fails with one sentence', async (commandArguments, expected) => {
  expect(await runEditorCommand(commandArguments)).toEqual([1, expected]);
});
