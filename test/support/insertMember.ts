import {randomUUID} from 'node:crypto';
import {createApiClient} from '../../dev/apiClient';
import {createSession} from '../../server/src/accounts/sessions';
import {users} from '../../server/src/accounts/tables';
import {buildSearchText} from '../../server/src/database/queries';
import {formatDay} from '../../server/src/runtime/clock';
import type {TestBackend} from './testBackend';

/** A signed-in member written to the database: no mail, and no sign-in rate limit. */
export async function insertMember(
  backend: TestBackend,
  {displayName = 'Test Member', ...overrides} = {},
) {
  const {database, clock} = backend.context;
  const email = `member-${randomUUID()}@example.org`;
  const [user] = await database
    .insert(users)
    .values({
      email,
      displayName,
      searchText: buildSearchText(displayName, email),
      locale: 'en',
      createdOn: formatDay(clock.now()),
      ...overrides,
    })
    .returning();
  const session = await createSession(database, user, clock.now());
  return {...createApiClient(backend.url, session.token), ...session};
}
