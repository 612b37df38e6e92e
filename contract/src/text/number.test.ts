import {expect, test} from 'vitest';
import {parseNumber} from './number';

test.each([
  ['0', 0],
  ['١٩', 19],
  ['۱۹', 19],
  ['٢٫٥', 2.5],
  ['٢،٥', 2.5],
  ['2,5', 2.5],
  ['0,125', 0.125],
  ['.5', 0.5],
  ['19.', 19],
  ['007', 7],
  ['+3', 3],
  ['\u22123', -3],
  ['\u200F ١٩\u00A0', 19],
  ['١٬٥٠٠', 1500],
  ['1 500', 1500],
  ['1\u2009500,25', 1500.25],
  ['1,234,567', 1234567],
  ['1,234.5', 1234.5],
  ['999999999999999', 999999999999999],
])('reads %j as %d', (input, value) => {
  expect(parseNumber(input)).toEqual({value});
});

test.each([
  '',
  ' ',
  '-',
  '.',
  'ten',
  '19 سنة',
  '1e3',
  '0x10',
  'Infinity',
  '1 5',
  '1,2,3',
  '1.2.3',
  '1.234,5',
  '18-20',
  '1/2',
  '50%',
])('refuses %j', input => {
  expect(parseNumber(input)).toEqual({error: 'notANumber'});
});

test.each(['1,500', '١،٥٠٠', '-12,000'])('reports %j as ambiguous', input => {
  expect(parseNumber(input)).toEqual({error: 'ambiguousNumber'});
});

test('refuses a number that would be rounded', () => {
  expect(parseNumber('9007199254740993')).toEqual({error: 'numberTooLong'});
});
