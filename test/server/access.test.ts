import {routes} from '@halqa/contract';
import {beforeAll, expect, test} from 'vitest';
import {createApiClient} from '../../dev/apiClient';
import {createHttpApp} from '../../server/src/http/createHttpApp';
import {getOutcome} from '../support/outcomes';
import {setUpBackend} from '../support/setUpBackend';
import {
  createValidRequest,
  SESSION_ENDING_ROUTES,
} from '../support/validRequests';

const SUCCESS = expect.stringMatching(/^20\d$/);
const UNAUTHENTICATED = '401 unauthenticated';
const SIGN_IN_ROUTES = [
  'requestCode',
  'verifyCode',
  'signInWithPassword',
  'revokeSession',
];

const backend = await setUpBackend();
let sharedAccounts;

async function createAccounts() {
  const [member, editor] = await Promise.all([
    backend.createMember(),
    backend.createMember({isEditor: true}),
  ]);
  return {member, editor};
}

beforeAll(async () => {
  sharedAccounts = await createAccounts();
});

/** From the method and path, so that a wrongly declared access fails the test. */
function getExpectedOutcomes(name) {
  const {method, path, transport} = routes[name];
  // Past the access check, the socket route refuses a request with no upgrade.
  const allowed = transport === 'socket' ? '400 invalidInput' : SUCCESS;
  const outcomes = {
    guest: allowed,
    invalidToken: allowed,
    member: allowed,
    editor: allowed,
  };
  const isPublicRead = method === 'GET' && !/^\/(me|editor|live)\b/.test(path);
  if (isPublicRead || SIGN_IN_ROUTES.includes(name)) {
    return outcomes;
  }
  return {
    ...outcomes,
    invalidToken: UNAUTHENTICATED,
    ...(name !== 'createAttempt' && {guest: UNAUTHENTICATED}),
    ...(path.startsWith('/editor/') && {member: '403 forbidden'}),
  };
}

test.each(Object.keys(routes))('%s admits only its roles', async name => {
  const accounts = SESSION_ENDING_ROUTES.includes(name)
    ? await createAccounts()
    : sharedAccounts;
  const clients = {
    guest: backend.guest,
    invalidToken: createApiClient(backend.url, 'invalid'),
    ...accounts,
  };
  const expected = getExpectedOutcomes(name);
  const outcomes = {};
  let request;
  for (const [role, client] of Object.entries(clients)) {
    request ??= await createValidRequest(
      backend,
      accounts[role] ?? accounts.member,
      name,
    );
    outcomes[role] = await getOutcome(client.send(name, request));
    // A refused request is sent again by the next role: it must have changed nothing.
    if (expected[role] === SUCCESS) {
      request = undefined;
    }
  }
  expect(outcomes).toEqual(expected);
});

test('a route that declares no access fails at start', async () => {
  const app = await createHttpApp(backend.context, {trustedProxies: []});
  expect(() => app.get('/v1/undeclared', async () => ({}))).toThrow(
    'GET /v1/undeclared does not declare config.access',
  );
  await app.close();
});
