import fc from 'fast-check';
import {expect, test} from 'vitest';
import {extractSearchTerms, foldText} from './searchTerms';

test.each([
  ['الاسعافات الاولية فى الحى', 'الإِسْعَافَات الأولية في الحي'],
  ['مسئول', 'المسؤولين'],
  ['التزام', 'بالالتزام'],
  ['امتحان', 'للامتحانات'],
  ['cafe 2027', 'Café، ٢٠٢٧!'],
  ['friend', 'Friend’s'],
])('%j and %j have the same terms', (first, second) => {
  expect(extractSearchTerms(first)).toEqual(extractSearchTerms(second));
});

test('finds no term in punctuation and emoji', () => {
  expect(extractSearchTerms('"؟!" & 😀')).toEqual([]);
});

test('returns only substrings of the folded text', () => {
  const unit = fc.constantFrom(..."اأآلوبكفتةىيئؤءهنمَـ a's");
  fc.assert(
    fc.property(fc.string({unit}), text => {
      const foldedText = foldText(text);
      expect(
        extractSearchTerms(text).filter(term => !foldedText.includes(term)),
      ).toEqual([]);
    }),
    {seed: 1, numRuns: 1_000},
  );
});
