import {
  API_PREFIX,
  routes,
  type RouteDefinition,
  type RouteName,
  type RouteResponse,
  type Routes,
} from '@halqa/contract';
import type {FastifyInstance, FastifyRequest, RouteOptions} from 'fastify';
import type {Context} from '../runtime/context';
import {createAccessCheck} from './access';
import type {Handlers} from './handlers';
import {describeRoute} from './openApi';
import type {PublicCache} from './publicCache';
import {
  encodeResponse,
  PRIVATE_HEADERS,
  sendEncodedResponse,
} from './responses';

type RunHandler = (request: FastifyRequest) => Promise<unknown>;
type Lifecycle = Pick<RouteOptions, 'onRequest' | 'handler'>;

// An upload changes only these, so a batch of photos leaves the feed cached.
const GALLERY_URLS = new RegExp(`^${API_PREFIX}/(albums|events)`);

function createPublicLifecycle(
  runHandler: RunHandler,
  cache: PublicCache,
): Lifecycle {
  return {
    // A callback hook, so that a cache hit costs no promise and no validation.
    onRequest(request, reply, done) {
      const response = cache.get(request.url);
      if (response) {
        sendEncodedResponse(request, reply, response);
      } else {
        done();
      }
    },
    async handler(request, reply) {
      const response = await cache.load(request.url, async () =>
        encodeResponse(await runHandler(request), {
          status: 200,
          isPublic: true,
        }),
      );
      sendEncodedResponse(request, reply, response);
    },
  };
}

function createPrivateHandler(
  route: RouteDefinition,
  runHandler: RunHandler,
  cache: PublicCache,
): Lifecycle['handler'] {
  const changesContent =
    route.method !== 'GET' && ['member', 'editor'].includes(route.access);
  return async (request, reply) => {
    const result = await runHandler(request);
    if (changesContent) {
      cache.clear(route.transport === 'upload' ? GALLERY_URLS : undefined);
    }
    if (route.transport === 'download') {
      const {fileName, mimeType, content} =
        result as RouteResponse<'exportApplications'>;
      return reply
        .headers(PRIVATE_HEADERS)
        .header('content-disposition', `attachment; filename="${fileName}"`)
        .type(mimeType)
        .send(content);
    }
    const response = await encodeResponse(result, {
      status: route.status ?? 200,
      isPublic: false,
    });
    return sendEncodedResponse(request, reply, response);
  };
}

export function createRouteOptions(name: RouteName) {
  const {method, path, access} = routes[name];
  return {
    method,
    url: API_PREFIX + path,
    config: {access},
    schema: describeRoute(name),
  };
}

export function registerRoutes(
  app: FastifyInstance,
  context: Context,
  handlers: Handlers<Routes>,
  cache: PublicCache,
) {
  for (const name of Object.keys(handlers) as (keyof typeof handlers)[]) {
    const route: RouteDefinition = routes[name];
    const handler = handlers[name] as (input: object) => Promise<unknown>;
    const runHandler: RunHandler = async request => {
      const {params, query, body, session} = request;
      // Parsing drops every key that the schema does not list.
      return route.response.parse(
        await handler({params, query, body, session, request}),
      );
    };
    // search is no-store, so that no HTTP cache keeps query.q.
    const isPublicRead =
      route.method === 'GET' && route.access === 'anyone' && name !== 'search';
    const lifecycle = isPublicRead
      ? createPublicLifecycle(runHandler, cache)
      : {
          onRequest: createAccessCheck(context, route.access),
          handler: createPrivateHandler(route, runHandler, cache),
        };
    app.route({...createRouteOptions(name), ...lifecycle});
  }
}
