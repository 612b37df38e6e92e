import {getArabicStem, listDocumentStems, listQueryStems} from './arabicStems';
import {IRREGULAR_FORMS} from './irregularForms';
import {normalizeDigits, removeInvisibleCharacters} from './normalize';

// Latin accents, Arabic vowel marks, the hamza that NFKD splits off, tatweel.
const MARKS = /[\u0300-\u036F]|[\u0610-\u061A]|[\u064B-\u065F]|\u0670|\u0640/g;
// Before و, hamza is written on either seat: مسئول and مسؤول.
const HAMZA_BEFORE_WAW = /\u064A\u0654(?=\u0648)/g;
// A change of script ends a word, since Arabic prefixes attach to Latin names.
const WORDS = /[a-z0-9]+|[\u0621-\u064A\u066E-\u06D3]+/g;
// Longer runs of letters are not words, and could exceed the size of a lexeme.
const MAX_ARABIC_WORD_LENGTH = 16;
const ARABIC_STOP_WORDS = new Set(
  'في من عن الي علي مع ان او ما هل هو هي ال بال وال لل و ب ل'.split(' '),
);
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
    .replace(HAMZA_BEFORE_WAW, 'و')
    .replace(MARKS, '')
    .replace(/[ٱةىیک]/g, letter => LETTER_VARIANTS[letter] ?? letter)
    .toLowerCase();
}

function extractWords(text: string): string[] {
  return (
    foldText(text)
      .replace(/['’]s\b/g, ' ')
      .match(WORDS) ?? []
  );
}

/** One term for each word, each a substring of foldText(text). */
export function extractSearchTerms(text: string): string[] {
  return extractWords(text).map(getArabicStem);
}

function convertToAmericanSpelling(word: string): string {
  return word
    .replace(/^(.{3,})our(?=(s|ed|ing|al|ful|ites?|hoods?)?$)/, '$1or')
    .replace(/^(.{3,})is(?=(e[sdr]?|ers|ing|ations?)$)/, '$1iz')
    .replace(/^(.{2,})tre(?=s?$)/, '$1ter')
    .replace(/^programme/, 'program');
}

function splitWordsByScript(text: string) {
  const words = [...new Set(extractWords(text))];
  const isLatin = (word: string) => /^[a-z0-9]/.test(word);
  return {
    english: words.filter(isLatin).map(convertToAmericanSpelling),
    arabic: words.filter(
      word =>
        !isLatin(word) &&
        !ARABIC_STOP_WORDS.has(word) &&
        word.length <= MAX_ARABIC_WORD_LENGTH,
    ),
  };
}

/** For the full-text index: unstemmed English words, and every Arabic stem. */
export function extractDocumentTerms(text: string) {
  const {english, arabic} = splitWordsByScript(text);
  return {english, arabic: [...new Set(arabic.flatMap(listDocumentStems))]};
}

let irregularStemGroups: string[][] | undefined;

function addIrregularForms(stems: string[]): string[] {
  // Built at the first search, to keep it out of the app's start.
  irregularStemGroups ??=
    IRREGULAR_FORMS.split(/[,،\n]/).map(extractSearchTerms);
  const otherStems = irregularStemGroups
    .filter(group => group.some(stem => stems.includes(stem)))
    .flat();
  return [...new Set([...stems, ...otherStems])];
}

/** For a full-text query: each word has several alternatives, and one must match. */
export function extractQueryTerms(text: string) {
  const {english, arabic} = splitWordsByScript(text);
  return {
    english: english.map(word => addIrregularForms([word])),
    arabic: arabic.map(word => addIrregularForms(listQueryStems(word))),
  };
}
