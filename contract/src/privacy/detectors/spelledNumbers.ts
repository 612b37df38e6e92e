import type {FoldedText} from '../foldedText';
import {
  createAlternation,
  findMatches,
  parseTerms,
  WORD_END,
  WORD_START,
} from '../patterns';
import type {IdentifyingDetail} from '../types';
import {isCountingSequence} from './ordinaryNumbers';

// The index of each entry is its digit.
const DIGIT_WORDS = [
  'zero, oh, صفر، زيرو',
  'one, واحد',
  'two, اثنان، اثنين، اتنين، تنين',
  'three, ثلاثة، تلاتة',
  'four, أربعة',
  'five, خمسة',
  'six, ستة',
  'seven, سبعة',
  'eight, ثمانية، تمانية',
  'nine, تسعة',
];
const wordsByDigit = DIGIT_WORDS.map(parseTerms);

const DIGIT_WORD = createAlternation(DIGIT_WORDS.join());
const SEPARATOR = /[ ,،-]{1,3}/;
const SPELLED_NUMBER = new RegExp(
  `${WORD_START}${DIGIT_WORD}(?:${SEPARATOR.source}${DIGIT_WORD}){6,20}${WORD_END}`,
  'g',
);

function parseDigits(text: string): number[] {
  return text
    .split(SEPARATOR)
    .map(word => wordsByDigit.findIndex(words => words.includes(word)));
}

/** Finds phone numbers that are written as one word per digit. */
export function findSpelledNumbers({text}: FoldedText): IdentifyingDetail[] {
  return findMatches(text, SPELLED_NUMBER)
    .filter(match => !isCountingSequence(parseDigits(match.text)))
    .map(({start, end}) => ({kind: 'phone', start, end}));
}
