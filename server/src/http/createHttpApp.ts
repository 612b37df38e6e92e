import type {OutgoingHttpHeaders} from 'node:http';
import {limits} from '@halqa/contract';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import staticFiles from '@fastify/static';
import websocket from '@fastify/websocket';
import fastify, {type FastifyInstance} from 'fastify';
import {serializerCompiler} from 'fastify-type-provider-zod';
import type {z} from 'zod';
import type {Context} from '../runtime/context';
import type {Settings} from '../runtime/settings';
import {ApiError, createValidationError} from './ApiError';
import {convertToApiError, sendError, sendParserError} from './errorResponses';
import {registerOpenApi} from './openApi';
import {PRIVATE_HEADERS, SECURITY_HEADERS} from './responses';

const MEDIA_PREFIX = '/media/';
// Clients only listen on the socket.
const MAX_SOCKET_MESSAGE_BYTES = 128;
// A phone that has lost its connection never acknowledges a close frame.
const SOCKET_CLOSE_TIMEOUT_MS = 1_000;
const IDLE_CONNECTION_INTERVAL_MS = 100;
const DRAIN_TIMEOUT_MS = 10_000;
// A frozen database keeps its connections open, so only a timeout detects it.
const HEALTH_QUERY = {text: 'select 1', query_timeout: 5_000};

/** "?topic=" means the same as no topic parameter. */
function omitEmptyValues(query: object) {
  return Object.fromEntries(
    Object.entries(query).filter(([, value]) => value !== ''),
  );
}

/** A Fastify instance with everything except the routes of the contract. */
export async function createHttpApp(context: Context, settings: Settings) {
  const app = fastify({
    // An access log would pair addresses with story ids.
    logger: false,
    bodyLimit: limits.jsonBodyBytes,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: (error, _request, reply) =>
      sendError(reply, convertToApiError(error)),
    clientErrorHandler: sendParserError,
    // Fastify's 503 lacks our error body, and the database closes last anyway.
    return503OnClosing: false,
  });

  app.decorateRequest('session', null);
  app.setSerializerCompiler(serializerCompiler);
  app.setValidatorCompiler<z.ZodType>(({schema, httpPart}) => input => {
    const result = schema.safeParse(
      httpPart === 'querystring' ? omitEmptyValues(input) : input,
    );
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
    // @fastify/static passes the Content-Range of a 416 on its error.
    reply.headers((error as {headers?: OutgoingHttpHeaders}).headers ?? {});
    return sendError(reply, apiError);
  });
  app.addHook('onRoute', ({method, url, config}) => {
    if (!config?.access && !url.startsWith(MEDIA_PREFIX)) {
      throw new Error(`${method} ${url} does not declare config.access`);
    }
  });
  // Clients send a default Content-Type with no body, which Fastify would refuse.
  app.addHook('preParsing', ({raw: {headers}}, _reply, payload, done) => {
    if (!headers['transfer-encoding'] && !Number(headers['content-length'])) {
      delete headers['content-type'];
    }
    done(null, payload);
  });
  app.removeContentTypeParser('text/plain');

  await registerOpenApi(app);
  await app.register(rateLimit, {global: false});
  await app.register(multipart, {throwFileSizeLimit: false});
  const socketOptions = {
    maxPayload: MAX_SOCKET_MESSAGE_BYTES,
    closeTimeout: SOCKET_CLOSE_TIMEOUT_MS,
  };
  await app.register(websocket, {options: socketOptions});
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
    await context.database.$client.query(HEALTH_QUERY);
    return reply.headers(PRIVATE_HEADERS).send({status: 'ok'});
  });
  return app;
}

/** Lets requests in progress finish, for DRAIN_TIMEOUT_MS at most. */
export async function closeHttpApp(app: FastifyInstance) {
  // Node closes only the connections that are idle when close() is called.
  const idleTimer = setInterval(
    () => app.server.closeIdleConnections(),
    IDLE_CONNECTION_INTERVAL_MS,
  );
  const drainTimer = setTimeout(
    () => app.server.closeAllConnections(),
    DRAIN_TIMEOUT_MS,
  );
  await app.close();
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}
