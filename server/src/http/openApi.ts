import {
  API_PREFIX,
  errorBodySchema,
  exportMimeTypes,
  routes,
  type Access,
  type RouteDefinition,
  type RouteName,
} from '@halqa/contract';
import swagger from '@fastify/swagger';
import type {FastifyInstance, FastifySchema} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {z} from 'zod';

const TRANSPORT_DESCRIPTIONS = {
  upload: 'Takes multipart/form-data with one field, "file".',
  download: 'Returns a file.',
  socket:
    'A WebSocket. Each JSON message is a notification or {"type": "eventsChanged"}.',
};

const SECURITY_BY_ACCESS: Record<Access, FastifySchema['security']> = {
  anyone: [],
  guestOrMember: [{}, {bearer: []}],
  member: [{bearer: []}],
  editor: [{bearer: []}],
};

export function describeRoute(name: RouteName): FastifySchema {
  const {
    access,
    params,
    query,
    body,
    response,
    status = 200,
    transport,
  }: RouteDefinition = routes[name];
  return {
    operationId: name,
    tags: [access],
    description: transport && TRANSPORT_DESCRIPTIONS[transport],
    security: SECURITY_BY_ACCESS[access],
    ...(params && {params}),
    ...(query && {querystring: query}),
    ...(body && {body}),
    ...(transport === 'upload' && {consumes: ['multipart/form-data']}),
    ...(transport === 'download' && {produces: Object.values(exportMimeTypes)}),
    response: {
      [status]: transport === 'download' ? z.file() : response,
      default: errorBodySchema,
    },
  };
}

export async function registerOpenApi(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Halqa API', version: '1'},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
    },
    // An upload is streamed, so its body is documented here but not validated.
    transform: ({schema, ...route}) =>
      jsonSchemaTransform({
        ...route,
        schema: schema?.consumes
          ? {...schema, body: z.object({file: z.file()})}
          : schema,
      }),
  });
  app.get(
    `${API_PREFIX}/openapi.json`,
    {config: {access: 'anyone'}},
    async () => app.swagger(),
  );
}
