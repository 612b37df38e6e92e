import {afterAll, beforeAll, expect, test} from 'vitest';
import {runProgram} from '../../test/support/databaseInspection';
import {createEmptyDatabase} from '../../test/support/emptyDatabase';
import {startTestBackend} from '../../test/support/testBackend';

let backend;
beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.close());

async function runEditorCommand(
  commandArguments,
  databaseUrl = backend.databaseUrl,
) {
  const {
    code = 0,
    stdout,
    stderr,
  } = await runProgram(
    'npm',
    ['run', '--silent', 'editor', '--', ...commandArguments],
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
  expect(await runEditorCommand(['list'], databaseUrl)).toEqual([
    0,
    'lina@example.org',
  ]);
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
