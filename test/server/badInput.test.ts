import {apiErrors, errorBodySchema, routes} from '@halqa/contract';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {DAY_MS} from '../../server/src/runtime/clock';
import {setUpBackend} from '../support/setUpBackend';
import {
  createValidRequest,
  SESSION_ENDING_ROUTES,
} from '../support/validRequests';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS ?? 2);
const UNKNOWN_ID = 'b1946ac9-2f8c-4d0e-9a51-7c3e5d2f8a10';
// Every field gets this one, whatever the seed.
const UNSTORABLE_TEXT = 'a\0\uD800'.repeat(26);

const badValues = fc.oneof(
  fc.constantFrom(
    undefined,
    null,
    true,
    [],
    {},
    [[]],
    [null],
    {toString: 1},
    {'\0': 1},
    {'\uD800': '\uD800'},
  ),
  fc.constantFrom(
    '\0',
    'a\0b'.repeat(30),
    '\uD800',
    'a\uDC00'.repeat(30),
    '\uD83C\0\uDF19',
  ),
  fc.constantFrom(
    -1,
    0,
    0.5,
    2 ** 15,
    2 ** 31,
    2 ** 53 - 1,
    1e308,
    '1e999',
    '9'.repeat(400),
  ),
  fc.constantFrom(
    'a'.repeat(3_000),
    'ب'.repeat(60_000),
    'a'.repeat(1_100_000),
    'ﷺ'.repeat(200),
    Array(5_000).fill(0),
  ),
  fc.constantFrom(
    '',
    ' ',
    '%',
    "';--",
    '\\',
    '__proto__',
    'constructor',
    '0000-00-00',
    '2027-02-30T25:00',
    '2999-12-31T23:59',
    UNKNOWN_ID,
  ),
  fc.jsonValue({maxDepth: 2, stringUnit: 'binary'}),
);

const badCursors = fc
  .record(
    {
      sortValue: fc.oneof(
        fc.constantFrom(-(2 ** 42), 0, 2 ** 31, 2 ** 44, 2 ** 53),
        fc.double(),
        fc.string(),
      ),
      id: fc.constantFrom(UNKNOWN_ID, UNKNOWN_ID.toUpperCase(), '\0'),
      language: fc.constantFrom('ar', 'en', 'fr'),
      isPast: fc.boolean(),
    },
    {requiredKeys: ['sortValue', 'id']},
  )
  .map(cursor => Buffer.from(JSON.stringify(cursor)).toString('base64url'));

function listPaths(value, path) {
  const entries =
    value && typeof value === 'object' ? Object.entries(value) : [];
  return [
    path,
    ...entries.flatMap(([key, child]) => listPaths(child, [...path, key])),
  ];
}

function listFieldPaths(name, request) {
  const listKeys = part =>
    Object.keys(routes[name][part]?.shape ?? {}).map(key => [part, key]);
  return [
    ...listKeys('params'),
    ...listKeys('query'),
    ...listKeys('body').filter(([, key]) => !(key in request.body)),
    ...(request.body ? listPaths(request.body, ['body']) : []),
    ...(request.file ? [['file']] : []),
  ];
}

function createValues(path) {
  return path.at(-1) === 'cursor'
    ? fc.oneof(badValues, {arbitrary: badCursors, weight: 3})
    : badValues;
}

/** Only a JSON body can carry types and lone surrogates. */
function encodeValue([part], value) {
  if (part === 'body') {
    return value;
  }
  const text =
    typeof value === 'object'
      ? JSON.stringify(value)
      : String(value).toWellFormed();
  return part === 'file' ? new Blob([text]) : text;
}

function replaceValue(target, [key, ...rest], value) {
  const copy = Array.isArray(target) ? [...target] : {...target};
  copy[key] = rest.length > 0 ? replaceValue(copy[key], rest, value) : value;
  return copy;
}

const backend = await setUpBackend();

async function prepareRequest(name) {
  const client = SESSION_ENDING_ROUTES.includes(name)
    ? await backend.createMember()
    : backend.editor;
  // Another day resets the story limit, and an earlier one expires no session.
  backend.clock.advanceBy(-DAY_MS);
  return {client, request: await createValidRequest(backend, client, name)};
}

const routesWithInput = Object.keys(routes).filter(name => {
  const {params, query, body, transport} = routes[name];
  return params || query || body || transport === 'upload';
});

test.each(routesWithInput)(
  '%s accepts or cleanly refuses a request with one bad field',
  async name => {
    let {client, request} = await prepareRequest(name);
    const paths = listFieldPaths(name, request);
    const mutations = fc
      .constantFrom(...paths)
      .chain(path => fc.tuple(fc.constant(path), createValues(path)));

    await fc.assert(
      fc.asyncProperty(mutations, async ([path, value]) => {
        const {status, body} = await client.send(
          name,
          replaceValue(request, path, encodeValue(path, value)),
        );
        expect(status, backend.logLines.at(-1)).toBeLessThan(500);
        if (status >= 400) {
          expect(apiErrors[errorBodySchema.parse(body).error.code][0]).toBe(
            status,
          );
        } else if (routes[name].method !== 'GET') {
          // A used id or version would keep later mutations from the database.
          ({client, request} = await prepareRequest(name));
        }
      }),
      {
        seed: SEED + routesWithInput.indexOf(name),
        numRuns: paths.length * RUNS_PER_FIELD,
        examples: paths.map(path => [[path, UNSTORABLE_TEXT]]),
        unbiased: true,
        endOnFailure: true,
      },
    );
  },
);
