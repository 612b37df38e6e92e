import {expect, test} from 'vitest';
import {createLogger} from './logger';

function logError(error) {
  const lines = [];
  createLogger(line => lines.push(line)).error('Failed', error);
  return lines[0];
}

test("logs the root cause's code and constraint", () => {
  const cause = Object.assign(new Error('duplicate key'), {
    code: '23505',
    constraint: 'users_email_unique',
  });
  expect(
    JSON.parse(logError(new Error('Failed query', {cause}))).error,
  ).toMatchObject({code: '23505', constraint: 'users_email_unique'});
});

test.each([
  ['a message', new Error('lina@example.org')],
  ['a detail', Object.assign(new Error(), {detail: 'lina@example.org'})],
  [
    'a message that looks like a stack frame',
    new Error('params:\n    at lina@example.org'),
  ],
  ['a thrown string', 'lina@example.org'],
])('omits user data in %s', (_name, error) => {
  expect(logError(error)).not.toContain('lina');
});
