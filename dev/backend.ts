import type {RouteInput} from '@halqa/contract';
import {addEditor} from '../server/src/accounts/editors';
import {createDatabase} from '../server/src/database/connection';
import {createSmtpMailer} from '../server/src/mail/mailer';
import {createLogger} from '../server/src/runtime/logger';
import {startServer} from '../server/src/server';
import {createAdjustableClock} from './adjustableClock';
import {createApiClient} from './apiClient';
import {createDatabaseIfMissing} from './databaseAdmin';
import {startMailCatcher} from './mailCatcher';

// The dumps in test/releases/ open only with this value.
export const DEV_SECRET = 'development-only-secret-0123456789';

type BackendOptions = {
  databaseUrl: string;
  mediaDirectory: string;
  port: number;
  writeLogLine: (line: string) => void;
  startTime?: string;
};
type Login = Omit<RouteInput<'verifyCode'>['body'], 'code'> & {
  isEditor?: boolean;
};

/** The real server on loopback, with a mail catcher and an adjustable clock. */
export async function startBackend({
  databaseUrl,
  mediaDirectory,
  port,
  writeLogLine,
  startTime,
}: BackendOptions) {
  await createDatabaseIfMissing(databaseUrl);
  const mail = await startMailCatcher();
  const clock = createAdjustableClock();
  if (startTime) {
    clock.setTime(startTime);
  }
  const logger = createLogger(writeLogLine);
  const server = await startServer({
    settings: {
      secret: DEV_SECRET,
      mediaDirectory,
      host: '127.0.0.1',
      port,
      trustedProxies: [],
    },
    database: createDatabase(databaseUrl, logger),
    mailer: createSmtpMailer(mail.url, 'Halqa <halqa@example.org>'),
    clock,
    logger,
  }).catch(async error => {
    await mail.close();
    throw error;
  });
  const guest = createApiClient(server.url);

  return {
    url: server.url,
    context: server.context,
    mail,
    clock,
    guest,

    /** Signs in by e-mail code, as the app does, creating the account if needed. */
    async register({isEditor, ...profile}: Login) {
      const {email} = profile;
      await guest.call('requestCode', {body: {email}});
      const session = await guest.call('verifyCode', {
        body: {...profile, code: mail.findLatestCode(email)},
      });
      if (isEditor) {
        await addEditor(server.context, email);
      }
      return {...createApiClient(server.url, session.token), ...session};
    },

    async close() {
      await server.close();
      await mail.close();
    },
  };
}
export type Backend = Awaited<ReturnType<typeof startBackend>>;
