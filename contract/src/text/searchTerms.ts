import {normalizeDigits, removeInvisibleCharacters} from './normalize';

// Latin accents, Arabic vowel marks, the hamza that NFKD splits off, tatweel.
const MARKS = /[\u0300-\u036F]|[\u0610-\u061A]|[\u064B-\u065F]|\u0670|\u0640/g;
const WORDS = /[a-z0-9\u0621-\u064A\u066E-\u06D3]+/g;
const DEFINITE_ARTICLE = /^[وف]?(?:[بك]?ال|لل)(?=..)/;
const LETTER_VARIANTS: Record<string, string> = {
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};

/** Removes the spelling differences that readers do not mean as differences. */
export function foldText(text: string): string {
  return normalizeDigits(removeInvisibleCharacters(text).normalize('NFKD'))
    .replace(MARKS, '')
    .replace(/[ٱةىیک]/g, letter => LETTER_VARIANTS[letter] ?? letter)
    .toLowerCase();
}

function removeDefiniteArticle(word: string): string {
  // A word that itself starts with these letters (التزام) has to fold to the
  // same term with the article (الالتزام) as without it.
  return word.replace(DEFINITE_ARTICLE, '').replace(/^ال(?=..)/, '');
}

/** The folded words of a document or a query, for the server and the cache. */
export function extractSearchTerms(text: string): string[] {
  const words =
    foldText(text)
      .replace(/['’]s\b/g, '')
      .match(WORDS) ?? [];
  return words.map(removeDefiniteArticle);
}
