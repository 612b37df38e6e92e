import {expect, test} from 'vitest';
import {readSettings, readVariable} from './settings';

const REQUIRED_VARIABLES = {
  HALQA_SECRET: 's'.repeat(32),
  MEDIA_DIR: '/srv/media',
};

test('listens on loopback and trusts no proxy by default', () => {
  expect(readSettings({...REQUIRED_VARIABLES, PORT: ''})).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    trustedProxies: [],
  });
});

test('reads a list of proxies', () => {
  expect(
    readVariable({TRUST_PROXY: 'loopback, 10.0.0.0/8'}, 'TRUST_PROXY'),
  ).toEqual(['loopback', '10.0.0.0/8']);
});

test('accepts a Unix socket as the database address', () => {
  const DATABASE_URL = 'postgres:///halqa?host=/var/run/postgresql';
  expect(readVariable({DATABASE_URL}, 'DATABASE_URL')).toBe(DATABASE_URL);
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://user:hidden@localhost/halqa'],
  ['SMTP_URL', undefined],
  ['SMTP_URL', 'localhost:25'],
  ['SMTP_URL', 'smtp://'],
  ['MAIL_FROM', 'Halqa'],
  ['HALQA_SECRET', 'hidden'.padEnd(31, 'x')],
  ['MEDIA_DIR', ' '],
  ['PORT', '65536'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
])(
  'refuses %s=%s in one sentence that does not quote the value',
  (name, value) => {
    expect(() => readVariable({[name]: value}, name)).toThrow(
      new RegExp(`^${name} must be set to (?!.*hidden)[^.]+\\.$`),
    );
  },
);
