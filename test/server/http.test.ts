import {routes} from '@halqa/contract';
import {expect, test} from 'vitest';
import {countOutcomes, getOutcome} from '../support/outcomes';
import {startServerProcess} from '../support/serverProcess';
import {setUpBackend} from '../support/setUpBackend';

const backend = await setUpBackend();

async function sendRequest(url, options = {}) {
  const response = await fetch(new URL(url, backend.url), options);
  return {status: response.status, body: await response.json()};
}

function sendPost(url, body, headers = {}) {
  return sendRequest(url, {
    method: 'POST',
    body,
    headers: {'content-type': 'application/json', ...headers},
  });
}

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a route without a body accepts an empty POST of type %s',
  async contentType => {
    const {token} = await backend.createMember();
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': contentType,
    };
    expect(
      await getOutcome(sendPost('/v1/auth/sign-out', undefined, headers)),
    ).toBe('200');
  },
);

test.each([
  ['no body', '400 invalidInput', undefined],
  ['truncated JSON', '400 invalidInput', '{"email":'],
  ['invalid UTF-8', '400 invalidInput', Buffer.from([0x22, 0xff, 0x22])],
  [
    'a __proto__ key',
    '400 invalidInput',
    '{"__proto__":{"email":"a@example.org"}}',
  ],
  [
    'deep nesting',
    '400 invalidInput',
    '['.repeat(100_000) + ']'.repeat(100_000),
  ],
  ['over 1 MB', '413 bodyTooLarge', JSON.stringify('a'.repeat(2 ** 20))],
])('a JSON route responds to %s with %s', async (_name, expected, body) => {
  expect(await getOutcome(sendPost('/v1/auth/code', body))).toBe(expected);
});

test.each(['text/plain', 'application/xml'])(
  'refuses a body of type %s',
  async contentType => {
    expect(
      await getOutcome(
        sendPost('/v1/auth/code', '{}', {'content-type': contentType}),
      ),
    ).toBe('415 unsupportedContentType');
  },
);

test.each([
  ['an unknown path', '404 notFound', '/v1/unknown'],
  ['a malformed escape', '400 invalidInput', '/v1/stories/%E0%A4%A'],
  [
    'a repeated query parameter',
    '400 invalidInput',
    '/v1/stories?locale=ar&locale=en',
  ],
  ['an encoded lone surrogate', '200', '/v1/search?q=%ED%A0%80'],
  ['an oversize URL', '400 invalidInput', `/v1/search?q=${'a'.repeat(20_000)}`],
  ['a NUL byte in a media path', '404 notFound', '/media/%00'],
  ['the media directory', '404 notFound', '/media/'],
])('responds to %s with %s', async (_name, expected, url) => {
  expect(await getOutcome(sendRequest(url))).toBe(expected);
});

test("forbids caches to store a member's stories", async () => {
  const {headers} = await backend.editor.send('listMyStories');
  expect(headers.get('cache-control')).toBe('no-store');
});

test.each([
  '/v1/articles?kind=&topic=&limit=',
  '/v1/search?q=',
  '/v1/changes?since=',
])('ignores the empty parameters of %s', async path => {
  expect((await sendRequest(path)).body.items).toEqual(expect.any(Array));
});

test('the OpenAPI document describes every route of the table', async () => {
  const {body: document} = await sendRequest('/v1/openapi.json');
  for (const [
    name,
    {method, path, body, transport, status = 200},
  ] of Object.entries(routes)) {
    const operation =
      document.paths[`/v1${path.replace(/:(\w+)/g, '{$1}')}`][
        method.toLowerCase()
      ];
    expect(operation.operationId).toBe(name);
    expect(Object.keys(operation.responses), name).toEqual([
      String(status),
      'default',
    ]);
    expect('requestBody' in operation, name).toBe(
      Boolean(body) || transport === 'upload',
    );
  }
});

test('allows 600 sign-in requests from each client behind a trusted proxy', async ({
  onTestFinished,
}) => {
  const server = await startServerProcess(backend, {TRUST_PROXY: 'loopback'});
  onTestFinished(() => server.stop());
  const sendWrongCode = (clientAddress, index) =>
    sendPost(
      `${server.url}/v1/auth/verify`,
      JSON.stringify({email: `member-${index}@example.org`, code: '00000000'}),
      {'x-forwarded-for': clientAddress},
    );
  for (let batchIndex = 0; batchIndex < 100; batchIndex += 1) {
    expect(
      await countOutcomes(6, index => sendWrongCode('192.0.2.1', index)),
    ).toEqual({'400 wrongCode': 6});
  }
  expect(await getOutcome(sendWrongCode('192.0.2.1', 0))).toBe(
    '429 tooManyRequests',
  );
  expect(await getOutcome(sendWrongCode('192.0.2.2', 0))).toBe('400 wrongCode');
});
