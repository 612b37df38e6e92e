import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  findIdentifyingDetails,
  removeIdentifyingDetail,
} from './identifyingDetails';

const DISPLAY_NAME = 'محمد Sample';
const PROPERTY_OPTIONS = {seed: 20270108, numRuns: 300};

const fragmentArbitrary = fc.constantFrom(
  'my name is ',
  'اسمي ',
  'Sample',
  'مُحَمَّد',
  'سنابي ',
  'sample_handle',
  '@',
  'example.org',
  'https://',
  '0790000000',
  '٠٠٠',
  '𝟎𝟎𝟎𝟎',
  '+',
  '.',
  ' ',
  ' at ',
  '\n',
  '\u200F',
  '\uFDFA',
  '😀',
);
const textArbitrary = fc
  .array(
    fc.oneof(
      {arbitrary: fragmentArbitrary, weight: 5},
      {arbitrary: fc.string({unit: 'binary', maxLength: 3}), weight: 1},
    ),
    {maxLength: 40, size: 'max'},
  )
  // The final line guarantees that every property has a detail to check.
  .map(fragments => `${fragments.join('')}\n0790000000`);

function assertProperty(checkDetails) {
  fc.assert(
    fc.property(textArbitrary, text => {
      checkDetails(findIdentifyingDetails(text, DISPLAY_NAME), text);
    }),
    PROPERTY_OPTIONS,
  );
}

describe('findIdentifyingDetails', () => {
  test('returns several details in text order', () => {
    expect(
      findIdentifyingDetails('اسمي فلان، 0790000000 @sample_handle'),
    ).toEqual([
      {kind: 'introduction', start: 0, end: 9},
      {kind: 'phone', start: 11, end: 21},
      {kind: 'handle', start: 22, end: 36},
    ]);
  });

  test('reports a display name inside an introduction once', () => {
    expect(findIdentifyingDetails('My name is Sara', 'Sara')).toEqual([
      {kind: 'introduction', start: 0, end: 15},
    ]);
  });

  test.each(['', '  ', '.*', '😀'])(
    'ignores the letterless display name "%s"',
    displayName => {
      expect(findIdentifyingDetails('A quiet day 😀.', displayName)).toEqual(
        [],
      );
    },
  );

  test('returns non-empty ranges inside the text', () => {
    assertProperty((details, text) => {
      for (const {start, end} of details) {
        expect(start).toBeGreaterThanOrEqual(0);
        expect(end).toBeGreaterThan(start);
        expect(end).toBeLessThanOrEqual(text.length);
      }
    });
  });

  test('returns sorted ranges that do not overlap', () => {
    assertProperty(details => {
      const offsets = details.flatMap(({start, end}) => [start, end]);
      expect(offsets).toEqual(
        [...offsets].sort((first, second) => first - second),
      );
    });
  });

  test('never splits a surrogate pair', () => {
    assertProperty((details, text) => {
      for (const {start, end} of details) {
        expect(text.slice(start, end).isWellFormed()).toBe(true);
      }
    });
  });

  test('finds a phone number on the last line after any text', () => {
    assertProperty((details, text) => {
      expect(details.at(-1).end).toBe(text.length);
    });
  });

  test('returns details whose removal keeps all other letters and digits', () => {
    const extractAlphanumerics = text => text.replace(/[^\p{L}\p{N}]/gu, '');
    assertProperty((details, text) => {
      for (const detail of details) {
        expect(
          extractAlphanumerics(removeIdentifyingDetail(text, detail)),
        ).toBe(
          extractAlphanumerics(
            text.slice(0, detail.start) + text.slice(detail.end),
          ),
        );
      }
    });
  });
});
