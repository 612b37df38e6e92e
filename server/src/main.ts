import closeWithGrace from 'close-with-grace';
import {createDatabase} from './database/connection';
import {createSmtpMailer} from './mail/mailer';
import {systemClock} from './runtime/clock';
import {createLogger} from './runtime/logger';
import {readSettings, readVariable} from './runtime/settings';
import {exitOnStartupError} from './runtime/StartupError';
import {startServer} from './server';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function main() {
  const logger = createLogger(console.log);
  const database = createDatabase(
    readVariable(process.env, 'DATABASE_URL'),
    logger,
  );
  const mailer = createSmtpMailer(
    readVariable(process.env, 'SMTP_URL'),
    readVariable(process.env, 'MAIL_FROM'),
  );
  const server = await startServer({
    database,
    mailer,
    settings: readSettings(process.env),
    clock: systemClock,
    logger,
  });
  closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS, logger: false}, async ({err}) => {
    if (err) {
      logger.error('Uncaught error', err);
    }
    await server.close();
  });
  logger.info(`Listening on port ${new URL(server.url).port}`);
  // This error's message is safe to log, because the check involves no recipient.
  await mailer
    .checkConnection()
    .catch(error => logger.error(`SMTP_URL does not work: ${error.message}`));
}

await main().catch(exitOnStartupError);
