import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  cleanLine,
  cleanText,
  countCharacters,
  normalizeDigits,
  truncateText,
} from './normalize';

describe('cleanText', () => {
  test.each([
    [
      'surrounding spaces and direction marks',
      '\u200F\u00A0 مرحبا \u202C\n',
      'مرحبا',
    ],
    ['a byte order mark', '\uFEFFHello', 'Hello'],
    ['every kind of line break', 'a\r\nb\rc\u2028d\ve', 'a\nb\nc\nd\ne'],
    ['control characters', 'a\u0000b\u001Bc', 'abc'],
    ['lone surrogates', '\uDC00a\uD83D', '\uFFFDa\uFFFD'],
  ])('cleans %s', (_name, input, expected) => {
    expect(cleanText(input)).toBe(expected);
  });

  test.each(['👩\u200D🎓', 'Zoom\u200F (5)', 'الإِسْعَافَات', 'a\n\n\tb'])(
    'keeps %j',
    text => {
      expect(cleanText(text)).toBe(text);
    },
  );

  test('is idempotent', () => {
    const unit = fc.constantFrom(
      ...'a \r\n\u0000\u200F\u0085',
      '\uD83D',
      '\uDE00',
    );
    fc.assert(
      fc.property(fc.string({unit}), text => {
        expect(cleanText(cleanText(text))).toBe(cleanText(text));
      }),
      {seed: 1, numRuns: 500},
    );
  });
});

test('cleanLine joins lines with one space', () => {
  expect(cleanLine(' first\r\n\r\nsecond\tthird\n')).toBe('first second third');
});

test.each([
  [' \u200F\n', 0],
  ['  حلقة  ', 4],
  ['😀😀', 2],
  ['a\r\nb', 3],
  ['بَ', 2],
])('countCharacters(%j) is %i', (text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});

test('normalizeDigits maps Arabic-Indic and Persian digits', () => {
  expect(normalizeDigits('٠١٢٣٤٥٦٧٨٩ ۰۱۲۳۴۵۶۷۸۹')).toBe(
    '0123456789 0123456789',
  );
});

test.each([
  ['keeps a text at the limit', 'one\n\ntwo', 7, 'one two'],
  ['cuts at a word boundary', 'first second third', 15, 'first second…'],
  [
    'drops a comma before the ellipsis',
    'النوم والراحة، والطعام',
    17,
    'النوم والراحة…',
  ],
  ['cuts one long word', 'a bcdefghijkl', 8, 'a bcdefg…'],
  ['never splits a surrogate pair', '😀😀😀😀', 3, '😀😀😀…'],
])('truncateText %s', (_name, text, maxLength, expected) => {
  expect(truncateText(text, maxLength)).toBe(expected);
});
