import {expect, test} from 'vitest';
import {convertToApiError} from './errorResponses';

test.each([
  [{code: '57P01'}, 'databaseUnavailable'],
  [{code: '25006'}, 'databaseUnavailable'],
  [{code: '28P01'}, 'databaseUnavailable'],
  [{code: 'ECONNREFUSED'}, 'databaseUnavailable'],
  [{code: 'ENOENT', syscall: 'connect'}, 'databaseUnavailable'],
  [{message: 'Connection terminated unexpectedly'}, 'databaseUnavailable'],
  [{message: 'Query read timeout'}, 'databaseUnavailable'],
  [{code: 'ENOENT', syscall: 'mkdtemp'}, 'mediaStorageUnavailable'],
  [{code: 'ENOSPC'}, 'mediaStorageUnavailable'],
  [{code: '23503'}, 'notFound'],
  [{code: '42601'}, 'internal'],
])('a cause of %j becomes %s', (details, expected) => {
  const cause = Object.assign(new Error(), details);
  expect(convertToApiError(new Error('Failed', {cause})).code).toBe(expected);
});
