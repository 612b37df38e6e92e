import {
  API_PREFIX,
  errorBodySchema,
  routes,
  type RouteDefinition,
  type RouteName,
} from '@halqa/contract';
import swagger from '@fastify/swagger';
import type {FastifyInstance, FastifySchema} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';

const TRANSPORT_DESCRIPTIONS = {
  upload: 'Takes multipart/form-data with one field, "file".',
  download: 'Answers with a file.',
  socket: 'A WebSocket. Each message is one notification as JSON.',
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
    security: access === 'anyone' ? [] : [{bearer: []}],
    ...(params && {params}),
    ...(query && {querystring: query}),
    ...(body && {body}),
    response: {
      ...(transport !== 'download' && {[status]: response}),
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
    transform: jsonSchemaTransform,
  });
  app.get(
    `${API_PREFIX}/openapi.json`,
    {config: {access: 'anyone'}},
    async () => app.swagger(),
  );
}
