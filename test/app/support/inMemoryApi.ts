import {
  API_PREFIX,
  routes,
  type RouteDefinition,
  type RouteName,
} from '@halqa/contract';
import type {AxiosAdapter, InternalAxiosRequestConfig} from 'axios';
import type {Handlers} from './handlers';

function matchRoute({method = '', url = ''}: InternalAxiosRequestConfig) {
  for (const [name, route] of Object.entries<RouteDefinition>(routes)) {
    const pattern = route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)');
    const match = new RegExp(`^${API_PREFIX}${pattern}$`).exec(url);
    if (match && route.method === method.toUpperCase()) {
      return {name: name as RouteName, route, params: {...match.groups}};
    }
  }
  throw new Error(`No route matches ${method} ${url}`);
}

function handleRequest(handlers: Handlers, config: InternalAxiosRequestConfig) {
  const {name, route, params} = matchRoute(config);
  const handler = handlers[name] as ((request: object) => unknown) | undefined;
  if (!handler) {
    throw new Error(`The in-memory API has no handler for ${name}`);
  }
  return route.response.parse(
    handler({
      params: route.params?.parse(params),
      query: route.query?.parse(config.params ?? {}),
      body: route.body?.parse(JSON.parse(config.data)),
    }),
  );
}

/** An axios adapter that validates each request and response against the route table. */
export function createInMemoryApi(handlers: Handlers): AxiosAdapter {
  return async config => {
    try {
      const data = handleRequest(handlers, config);
      return {data, status: 200, statusText: 'OK', headers: {}, config};
    } catch (error) {
      // The app treats a rejection as being offline; console output fails the test.
      console.error(error);
      throw error;
    }
  };
}
