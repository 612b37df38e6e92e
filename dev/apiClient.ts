import {
  buildRoutePath,
  routes,
  type RouteInput,
  type RouteName,
  type RouteResponse,
} from '@halqa/contract';

type RawInput = {
  params?: Record<string, unknown>;
  query?: object;
  body?: unknown;
  file?: Blob;
};

/** A client of the real HTTP API, for loading samples, tests and benchmarks. */
export function createApiClient(origin: string, token?: string) {
  /** Resolves with any status. body is parsed JSON, or a Buffer for a download. */
  async function send(
    name: RouteName,
    {params, query = {}, body, file}: RawInput = {},
  ) {
    const url = new URL(buildRoutePath(name, params), origin);
    for (const [key, value] of Object.entries(query)) {
      if (value !== undefined && value !== null) {
        url.searchParams.set(key, String(value));
      }
    }
    const form = new FormData();
    if (file) {
      form.append('file', file);
    }
    const response = await fetch(url, {
      method: routes[name].method,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(body !== undefined && {'content-type': 'application/json'}),
      },
      body: file ? form : JSON.stringify(body),
    });
    const content = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers
      .get('content-type')
      ?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(content.toString()) : content,
    };
  }

  /** Resolves with the body, and rejects unless the request succeeded. */
  async function call<Name extends RouteName>(
    name: Name,
    input?: RouteInput<Name> & {file?: Blob},
  ): Promise<RouteResponse<Name>> {
    const {status, body} = await send(name, input as RawInput);
    if (status >= 300) {
      throw new Error(`${name} returned ${status}: ${JSON.stringify(body)}`);
    }
    return body;
  }

  return {send, call};
}
export type ApiClient = ReturnType<typeof createApiClient>;
