import {type FoldedText, getSourceText, isTitleCase} from '../foldedText';
import {createAlternation, getTextAfter, LETTER, WORD_END} from '../patterns';
import type {Span} from '../types';
import {
  isAmbiguousName,
  isFirstName,
  isNameParticle,
} from '../vocabulary/names';
import {isCommonWord, isOrdinaryWord} from '../vocabulary/ordinaryWords';

export type Word = Span & {text: string};

const MAX_NAME_WORDS = 5;

// Arabizi writes some letters as digits: "a7mad", "3omar".
const NEXT_WORD = new RegExp(
  `^([ :"«“(/-]{1,3})([2379]?${LETTER}(?:${LETTER}|[235679]){1,24})(?!${LETTER}|\\w|'[st]\\b)`,
);
const BIOGRAPHY_CUE = createAlternation(`
  i am, i'm, im, i live, i study, 3omri, 3omry, 3andi
  عمري، عندي، في عمري، أبلغ، أعيش، أسكن، أدرس، طالب، طالبة، هذه قصتي، هاي قصتي
`);
const BIOGRAPHY = new RegExp(
  `^[ ,،]{1,3}(?:and |w |و ?)?(?:${BIOGRAPHY_CUE}${WORD_END}|[12]\\d(?!\\d))`,
);
const PUNCTUATION = new RegExp(`^ ?(?:$|(?!${LETTER})[^ \\d])`);
const NEXT_CLAUSE = new RegExp(`^ (?:and|from|men|w|و|وانا|من)${WORD_END}`);

/** The word after offset, unless punctuation ends the clause first. */
export function readNextWord(text: string, offset: number): Word | null {
  const [, separator, word] = NEXT_WORD.exec(getTextAfter(text, offset)) ?? [];
  if (!separator || !word) {
    return null;
  }
  const start = offset + separator.length;
  return {text: word, start, end: start + word.length};
}

/** True when an age, a home or an occupation follows word. */
export function isBeforeBiography(text: string, word: Word): boolean {
  return BIOGRAPHY.test(getTextAfter(text, word.end));
}

export function isBeforePunctuation(text: string, word: Word): boolean {
  return PUNCTUATION.test(getTextAfter(text, word.end));
}

export function isAtClauseEnd(text: string, word: Word): boolean {
  return (
    isBeforePunctuation(text, word) ||
    NEXT_CLAUSE.test(getTextAfter(text, word.end)) ||
    isBeforeBiography(text, word)
  );
}

/** Tells the name علي from the preposition على, which folds to the same text. */
export function isSpelledAsAli(folded: FoldedText, word: Word): boolean {
  return word.text === 'علي' && !getSourceText(folded, word).includes('ى');
}

export function isProperNoun(folded: FoldedText, word: Word): boolean {
  return (
    isTitleCase(folded, word) &&
    (isAmbiguousName(word.text) || !isCommonWord(word.text))
  );
}

export function isKnownNamePart(folded: FoldedText, word: Word): boolean {
  return (
    isFirstName(word.text) ||
    isNameParticle(word.text) ||
    isProperNoun(folded, word)
  );
}

function isPossibleNamePart(folded: FoldedText, word: Word): boolean {
  if (isKnownNamePart(folded, word) || isSpelledAsAli(folded, word)) {
    return true;
  }
  if (isOrdinaryWord(word.text) || word.text.startsWith('و')) {
    return false;
  }
  return (
    word.text.startsWith('ال') ||
    isAmbiguousName(word.text) ||
    isAtClauseEnd(folded.text, word)
  );
}

/** The end offset of the full name that starts with firstWord. */
export function findNameEnd(
  folded: FoldedText,
  firstWord: Word,
  isNamePart = isPossibleNamePart,
): number {
  let lastWord = firstWord;
  for (let wordCount = 1; wordCount < MAX_NAME_WORDS; wordCount += 1) {
    const word = readNextWord(folded.text, lastWord.end);
    const isAdjacent = word?.start === lastWord.end + 1;
    if (
      !isAdjacent ||
      !(isNameParticle(lastWord.text) || isNamePart(folded, word))
    ) {
      break;
    }
    lastWord = word;
  }
  return lastWord.end;
}
