import type {Routes} from '@halqa/contract';
import type {FastifyInstance} from 'fastify';
import {createAccountHandlers} from './accounts/routes';
import {createAlbumHandlers} from './albums/routes';
import {createApplicationHandlers} from './applications/routes';
import {createArticleHandlers} from './articles/routes';
import {createAttemptHandlers} from './attempts/routes';
import {createChangeHandlers} from './changes/routes';
import type {Database} from './database/connection';
import {prepareDatabase} from './database/prepareDatabase';
import {createEventHandlers} from './events/routes';
import {closeHttpApp, createHttpApp} from './http/createHttpApp';
import type {Handlers} from './http/handlers';
import {createPublicCache} from './http/publicCache';
import {registerRoutes} from './http/registerRoutes';
import {startWorker} from './jobs/worker';
import type {Mailer} from './mail/mailer';
import {openMediaStore} from './media/mediaStore';
import {createMediaHandlers} from './media/routes';
import {registerLiveSocket} from './notifications/liveSocket';
import {createNotificationHandlers} from './notifications/routes';
import {createOverviewHandlers} from './overview/routes';
import {createPageHandlers} from './pages/routes';
import {createQuizHandlers} from './quizzes/routes';
import type {Clock} from './runtime/clock';
import type {Context} from './runtime/context';
import {deriveKeys} from './runtime/keys';
import {getRootCause, type Logger} from './runtime/logger';
import type {Settings} from './runtime/settings';
import {StartupError} from './runtime/StartupError';
import {createSearchHandlers} from './search/routes';
import {createStoryHandlers} from './stories/routes';
import {createTopicHandlers} from './topics/routes';

type Dependencies = {
  settings: Settings;
  database: Database;
  mailer: Mailer;
  clock: Clock;
  logger: Logger;
};

function createHandlers(
  context: Context,
  app: FastifyInstance,
): Handlers<Routes> {
  return {
    ...createAccountHandlers(context, app),
    ...createTopicHandlers(context),
    ...createArticleHandlers(context),
    ...createPageHandlers(context),
    ...createSearchHandlers(context),
    ...createChangeHandlers(context),
    ...createStoryHandlers(context, app),
    ...createEventHandlers(context),
    ...createApplicationHandlers(context),
    ...createQuizHandlers(context),
    ...createAttemptHandlers(context),
    ...createMediaHandlers(context),
    ...createAlbumHandlers(context),
    ...createNotificationHandlers(context),
    ...createOverviewHandlers(context),
  };
}

/** Migrates, then serves. Closing the server also closes the database pool. */
export async function startServer({settings, ...dependencies}: Dependencies) {
  const context: Context = {
    ...dependencies,
    keys: deriveKeys(settings.secret),
    mediaStore: await openMediaStore(settings.mediaDirectory),
  };
  await prepareDatabase(context.database, context.keys.fingerprint);

  const app = await createHttpApp(context, settings);
  const publicCache = createPublicCache();
  registerRoutes(app, context, createHandlers(context, app), publicCache);
  await registerLiveSocket(app, context, publicCache);
  const {host, port} = settings;
  const url = await app.listen({host, port}).catch(error => {
    throw new StartupError(
      `Cannot listen on HOST ${host} and PORT ${port} (${getRootCause(error)?.code}).`,
    );
  });
  const stopWorker = await startWorker(context);

  return {
    url,
    context,
    async close() {
      await Promise.all([closeHttpApp(app), stopWorker()]);
      await context.database.$client.end();
    },
  };
}
