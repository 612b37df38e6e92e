import {createI18n} from './createI18n';

function interpolateValue(language, value) {
  return createI18n().getFixedT(language)('testKey', {
    defaultValue: '[{{value}}]',
    value,
  });
}

test.each([
  ['en', 'نعم!', '[\u2067نعم!\u2069]'],
  ['ar', 'you@example.org', '[\u2066you@example.org\u2069]'],
])('%s isolates a value in the other script', (language, value, expected) => {
  expect(interpolateValue(language, value)).toBe(expected);
});

test.each([
  ['en', 'Q&A'],
  ['ar', 'نعم'],
  ['ar', 12],
])('%s leaves the value %s as it is', (language, value) => {
  expect(interpolateValue(language, value)).toBe(`[${value}]`);
});
