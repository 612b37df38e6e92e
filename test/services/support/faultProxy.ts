import {buildRoutePath, routes} from '@halqa/contract';
import {once} from 'node:events';
import {createServer, request as createRequest} from 'node:http';
import {connect} from 'node:net';
import {pipeline} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {gunzipSync} from 'node:zlib';

const CANNED_RESPONSES = {
  unavailable: {
    status: 503,
    headers: {'content-type': 'application/json'},
    content: '{"error":{"code":"databaseUnavailable","message":"Down."}}',
  },
  captivePortal: {
    status: 200,
    headers: {'content-type': 'text/html'},
    content: '<h1>Sign in to this Wi-Fi</h1>',
  },
  blockPage: {
    status: 403,
    headers: {'content-type': 'text/html'},
    content: '<h1>This site is blocked</h1>',
  },
};

/** dropResponse lets the server handle the request, then cuts the connection. */
type Fault = 'dropRequest' | 'dropResponse' | keyof typeof CANNED_RESPONSES;

function findRouteName(method, url) {
  return Object.keys(routes).find(name => {
    const path = buildRoutePath(name, {id: 'PARAM', name: 'PARAM'});
    const pattern = new RegExp(`^${path.replaceAll('PARAM', '[^/]+')}$`);
    return routes[name].method === method && pattern.test(url.split('?')[0]);
  });
}

async function forwardRequest(targetUrl, {method, url, headers}, body) {
  const request = createRequest(targetUrl + url, {method, headers});
  const [response] = await once(request.end(body), 'response');
  return {
    status: response.statusCode,
    headers: response.headers,
    content: await buffer(response),
  };
}

function formatHeaders(headers) {
  return Object.entries(headers)
    .map(([name, value]) => `${name}: ${value}\r\n`)
    .join('');
}

function formatRequestHead({method, url, headers}) {
  return `${method} ${url} HTTP/1.1\r\n${formatHeaders(headers)}\r\n`;
}

function createDeferred() {
  let resolve;
  const promise = new Promise(resolvePromise => (resolve = resolvePromise));
  return {promise, resolve};
}

/** A loopback proxy in front of the API that records requests and injects faults. */
export async function startFaultProxy(initialTargetUrl: string) {
  let targetUrl = initialTargetUrl;
  let chooseFault = (_request): Fault | undefined => undefined;
  const requests = [];
  const holds = new Map();
  const sockets = new Set();

  async function handleRequest(request, reply) {
    const body = await buffer(request);
    const record = {
      name: findRouteName(request.method, request.url),
      url: request.url,
      headers: request.headers,
      body: body.toString(),
    };
    requests.push(record);
    const hold = holds.get(record.name);
    holds.delete(record.name);
    const fault = chooseFault(record);
    if (fault === 'dropRequest') {
      return reply.destroy();
    }
    const {status, headers, content} =
      CANNED_RESPONSES[fault] ??
      (await forwardRequest(targetUrl, request, body));
    Object.assign(record, {
      status,
      responseBody: String(
        headers['content-encoding'] ? gunzipSync(content) : content,
      ),
      byteCount:
        formatRequestHead(request).length +
        body.length +
        `HTTP/1.1 ${status}\r\n${formatHeaders(headers)}\r\n`.length +
        content.length,
    });
    hold?.arrival.resolve();
    await hold?.release.promise;
    return fault === 'dropResponse'
      ? reply.destroy()
      : reply.writeHead(status, headers).end(content);
  }

  function handleUpgrade(request, socket) {
    if (chooseFault({name: 'openLiveSocket', url: request.url})) {
      socket.destroy();
      return;
    }
    const {port, hostname} = new URL(targetUrl);
    const upstream = connect(Number(port), hostname);
    upstream.write(formatRequestHead(request));
    pipeline(socket, upstream, socket, () => upstream.destroy());
  }

  const server = createServer({keepAliveTimeout: 0}, (request, reply) =>
    handleRequest(request, reply).catch(() => reply.destroy()),
  )
    .on('upgrade', handleUpgrade)
    .on('connection', socket => {
      sockets.add(socket);
      socket.on('close', () => sockets.delete(socket));
    });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const dropConnections = () => sockets.forEach(socket => socket.destroy());

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    /** Each has name, url, headers and body; then status, responseBody and byteCount. */
    requests,
    listRequests: name => requests.filter(request => request.name === name),
    clearRequests: () => requests.splice(0),
    dropConnections,

    /** Applies fault to the named routes, or to all. A function chooses per request. */
    setFault(fault, ...routeNames) {
      const isAffected = ({name}) =>
        routeNames.length === 0 || routeNames.includes(name);
      chooseFault =
        typeof fault === 'function'
          ? fault
          : request => (isAffected(request) ? fault : undefined);
    },

    clearFault() {
      chooseFault = () => undefined;
    },

    /** Delays the route's next response. arrival resolves once the server has sent it. */
    holdResponse(routeName) {
      const hold = {arrival: createDeferred(), release: createDeferred()};
      holds.set(routeName, hold);
      return {arrival: hold.arrival.promise, release: hold.release.resolve};
    },

    setTarget(url: string) {
      targetUrl = url;
    },

    async close() {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
