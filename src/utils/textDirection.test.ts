import {
  addDirectionMarks,
  getDirectionPrefix,
  isolateText,
} from './textDirection';

const RIGHT_TO_LEFT = '\u200F';
const LEFT_TO_RIGHT = '\u200E';

test.each([
  ['Arabic after a Latin word', 'Zoom هو المكان.', 'ar', RIGHT_TO_LEFT],
  ['English after an Arabic word', 'حلقة means circle.', 'en', LEFT_TO_RIGHT],
  ['a time range in Arabic', '10:00–16:00', 'ar', RIGHT_TO_LEFT],
  [
    'only isolates in Arabic',
    isolateText('اليوم') + isolateText('Zoom'),
    'ar',
    RIGHT_TO_LEFT,
  ],
])('marks the direction of %s', (_name, paragraph, language, expected) => {
  expect(getDirectionPrefix(paragraph, language)).toBe(expected);
});

test.each([
  ['Arabic', 'ورشة اليوم'],
  ['a paragraph wholly in English', 'See you there.'],
  ['a phone number', '+962 79 000 0000'],
  ['a score', '3/4'],
])('adds no mark to %s in an Arabic item', (_name, paragraph) => {
  expect(getDirectionPrefix(paragraph, 'ar')).toBe('');
});

test('marks each paragraph separately', () => {
  expect(addDirectionMarks('Welcome.\nZoom هو المكان.', 'ar')).toBe(
    `Welcome.\n${RIGHT_TO_LEFT}Zoom هو المكان.`,
  );
});
