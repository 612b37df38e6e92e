import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {createServer} from 'vite';
import {users} from '../server/src/accounts/tables';
import {exitOnStartupError} from '../server/src/runtime/StartupError';
import {startBackend} from './backend';
import {databaseUrl} from './databaseAdmin';
import {startMailPage} from './mailPage';
import {loadSamples} from './samples/loadSamples';
import {testLogins} from './testLogins';
import {createViteConfig} from './viteConfig';

const MEDIA_ROOT_DIRECTORY = fileURLToPath(
  new URL('../.local/media', import.meta.url),
);

async function main() {
  const apiPort = Number(process.env.PORT || 4000);
  const backend = await startBackend({
    databaseUrl,
    mediaDirectory: path.join(
      MEDIA_ROOT_DIRECTORY,
      new URL(databaseUrl).pathname,
    ),
    port: apiPort,
    writeLogLine: console.log,
  });
  if ((await backend.context.database.$count(users)) === 0) {
    console.log('Adding sample content…');
    await loadSamples(backend);
  }
  const mailUrl = await startMailPage(backend.mail.messages, apiPort + 2);
  const vite = await createServer(
    createViteConfig({apiUrl: backend.url, port: apiPort + 1}),
  );
  await vite.listen();

  console.log(`
Halqa is running.

  App     ${vite.resolvedUrls?.local[0]}
  API     ${backend.url}
  Mail    ${mailUrl}

  Editor  ${testLogins.editor.email}  ${testLogins.editor.password}
  Member  ${testLogins.member.email}  ${testLogins.member.password}
`);
}

await main().catch(exitOnStartupError);
