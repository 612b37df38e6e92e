import {limits} from '@halqa/contract';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import staticFiles from '@fastify/static';
import websocket from '@fastify/websocket';
import {sql} from 'drizzle-orm';
import fastify from 'fastify';
import {serializerCompiler} from 'fastify-type-provider-zod';
import type {z} from 'zod';
import type {Context} from '../runtime/context';
import type {Settings} from '../runtime/settings';
import {ApiError, createValidationError} from './ApiError';
import {convertToApiError, sendError} from './errorResponses';
import {registerOpenApi} from './openApi';
import {PRIVATE_HEADERS, SECURITY_HEADERS} from './responses';

const MEDIA_PREFIX = '/media/';
// Clients only listen on the socket.
const MAX_SOCKET_MESSAGE_BYTES = 128;

/** A Fastify instance with everything except the routes of the contract. */
export async function createHttpApp(context: Context, settings: Settings) {
  const app = fastify({
    // An access log would pair addresses with story ids.
    logger: false,
    bodyLimit: limits.jsonBodyBytes,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: (error, _request, reply) =>
      sendError(reply, convertToApiError(error)),
  });

  app.decorateRequest('session', null);
  app.setSerializerCompiler(serializerCompiler);
  app.setValidatorCompiler<z.ZodType>(({schema}) => input => {
    const result = schema.safeParse(input);
    return result.success
      ? {value: result.data}
      : {error: createValidationError(result.error)};
  });
  app.setNotFoundHandler((_request, reply) =>
    sendError(reply, new ApiError('notFound')),
  );
  app.setErrorHandler((error, request, reply) => {
    const apiError = convertToApiError(error);
    if (apiError.statusCode >= 500) {
      context.logger.error(
        `${request.method} ${request.routeOptions.url} failed`,
        error,
      );
    }
    return sendError(reply, apiError);
  });
  app.addHook('onRoute', ({method, url, config}) => {
    if (!config?.access && !url.startsWith(MEDIA_PREFIX)) {
      throw new Error(`${method} ${url} does not declare config.access`);
    }
  });

  await registerOpenApi(app);
  await app.register(rateLimit, {global: false});
  await app.register(multipart, {throwFileSizeLimit: false});
  await app.register(websocket, {
    options: {maxPayload: MAX_SOCKET_MESSAGE_BYTES},
  });
  await app.register(async mediaScope => {
    mediaScope.addHook('onRequest', async (_request, reply) => {
      reply.headers(SECURITY_HEADERS);
    });
    await mediaScope.register(staticFiles, {
      root: context.mediaStore.publicDirectory,
      prefix: MEDIA_PREFIX,
      index: false,
      immutable: true,
      maxAge: '1y',
    });
  });

  app.get('/health', {config: {access: 'anyone'}}, async (_request, reply) => {
    await context.database.execute(sql`select 1`);
    return reply.headers(PRIVATE_HEADERS).send({status: 'ok'});
  });
  return app;
}
