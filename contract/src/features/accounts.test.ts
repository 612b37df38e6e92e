import {describe, expect, test} from 'vitest';
import {collectFieldErrors} from '../http/fieldErrors';
import {
  codeSchema,
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
} from './accounts';

const schemas = {
  email: emailSchema,
  code: codeSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema,
};

describe('account fields', () => {
  test.each([
    ['email', '\u200F Lina@Example.ORG ', 'lina@example.org'],
    ['email', 'lina٢٠@example.org', 'lina20@example.org'],
    ['code', '٠٤٨٢١٣٧٥', '04821375'],
    ['code', '0482 1375', '04821375'],
    ['password', 'كلمة سر ۱۲', 'كلمة سر 12'],
    ['password', 'aB'.repeat(4), 'aB'.repeat(4)],
    ['password', '🌙'.repeat(128), '🌙'.repeat(128)],
    ['displayName', ` ${'🌙'.repeat(60)} `, '🌙'.repeat(60)],
    ['displayName', 'Lina\r\nK\0', 'Lina K'],
  ])('%s accepts and normalises input %#', (field, input, expected) => {
    expect(schemas[field].parse(input)).toBe(expected);
  });

  test.each([
    ['email', 'required', ' '],
    ['email', 'invalidEmail', 'lina@example'],
    ['email', 'invalidEmail', 'a@example.org,b@example.org'],
    ['email', 'invalidEmail', 'a@example.org\r\nBcc: b@example.org'],
    ['email', 'tooLong', `${'a'.repeat(250)}@example.org`],
    ['code', 'invalidCode', '1234567'],
    ['code', 'invalidCode', '1234567a'],
    ['password', 'tooShort', '🌙'.repeat(7)],
    ['password', 'tooLong', 'a'.repeat(129)],
    ['displayName', 'required', '\u200F \u200E'],
    ['displayName', 'tooLong', 'ل'.repeat(61)],
  ])('%s reports %s for input %#', (field, expected, input) => {
    const {error} = schemas[field].safeParse(input);
    expect(collectFieldErrors(error)[''].code).toBe(expected);
  });
});
