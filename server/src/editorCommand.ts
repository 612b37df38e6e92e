import {emailSchema} from '@halqa/contract';
import {addEditor, listEditors, removeEditor} from './accounts/editors';
import {createDatabase, type Database} from './database/connection';
import {prepareDatabase} from './database/prepareDatabase';
import {ApiError} from './http/ApiError';
import {systemClock} from './runtime/clock';
import {createLogger} from './runtime/logger';
import {readVariable} from './runtime/settings';
import {exitOnStartupError, StartupError} from './runtime/StartupError';

const USAGE = 'Usage: npm run editor -- add EMAIL | remove EMAIL | list';

async function runCommand(
  database: Database,
  command: string,
  emailArgument = '',
): Promise<string> {
  const editors = await listEditors(database);
  if (command === 'list') {
    return (
      editors.map(editor => editor.email).join('\n') || 'There are no editors.'
    );
  }
  const {data: email} = emailSchema.safeParse(emailArgument);
  if (!email) {
    throw new StartupError(
      `EMAIL must be an e-mail address, not "${emailArgument}".`,
    );
  }
  if (command === 'add') {
    await addEditor({database, clock: systemClock}, email);
    return `${email} is an editor.`;
  }
  const editor = editors.find(candidate => candidate.email === email);
  if (!editor) {
    throw new StartupError(`${email} is not an editor.`);
  }
  await removeEditor(database, editor.id);
  return `${email} is no longer an editor.`;
}

async function main() {
  const [command = '', email, ...extraArguments] = process.argv.slice(2);
  if (
    !['add', 'remove', 'list'].includes(command) ||
    extraArguments.length > 0
  ) {
    throw new StartupError(USAGE);
  }
  const database = createDatabase(
    readVariable(process.env, 'DATABASE_URL'),
    createLogger(console.error),
  );
  try {
    await prepareDatabase(database);
    console.log(await runCommand(database, command, email));
  } catch (error) {
    throw error instanceof ApiError ? new StartupError(error.message) : error;
  } finally {
    await database.$client.end();
  }
}

await main().catch(exitOnStartupError);
