import {createFoldedText, type FoldedText, getSourceText} from '../foldedText';
import {findMatches, LETTER, type Match} from '../patterns';
import type {IdentifyingDetail, Span} from '../types';
import {isAmbiguousName, isNameParticle} from '../vocabulary/names';
import {isCommonWord} from '../vocabulary/ordinaryWords';

type NameIndex = {
  /** Folded parts that identify the member on their own. */
  parts: Set<string>;
  /** Each two consecutive parts, folded and concatenated. */
  pairs: Set<string>;
  /** Parts that fold to a common word (Will, علي), exactly as spelled. */
  exactSpellings: Set<string>;
};

const WORD = new RegExp(`${LETTER}+`, 'g');
// Splits عبدالله, so that it matches with or without the space.
const NAME_PART = new RegExp(`عبد(?=ال)|${LETTER}+`, 'g');
const PART_SEPARATOR = /^[ ._'-]$/;
const ATTACHED_PREFIXES = ['', 'و', 'ل', 'ب', 'ول', 'وب', 'يا'];

function createNameIndex(displayName: string): NameIndex {
  const folded = createFoldedText(displayName);
  const nameIndex: NameIndex = {
    parts: new Set(),
    pairs: new Set(),
    exactSpellings: new Set(),
  };
  let previousText = '';
  for (const part of findMatches(folded.text, NAME_PART)) {
    // The second word of عبد الكريم or نور الدين is not a name on its own.
    const isDependent =
      previousText === 'عبد' ||
      part.text === 'الدين' ||
      part.text.length < 2 ||
      isNameParticle(part.text);
    if (!isDependent && !isCommonWord(part.text)) {
      nameIndex.parts.add(part.text);
    } else if (!isDependent && isAmbiguousName(part.text)) {
      nameIndex.exactSpellings.add(getSourceText(folded, part));
    }
    if (previousText) {
      nameIndex.pairs.add(previousText + part.text);
    }
    previousText = part.text;
  }
  return nameIndex;
}

/** The word itself, and what remains of it without each attached prefix. */
function getStems(word: string): string[] {
  const stems = ATTACHED_PREFIXES.filter(prefix => word.startsWith(prefix)).map(
    prefix => word.slice(prefix.length),
  );
  // ل followed by the article ال is written لل.
  return /^و?لل/.test(word) ? [...stems, word.replace(/^و?لل/, 'ال')] : stems;
}

function matchName(
  folded: FoldedText,
  {parts, pairs, exactSpellings}: NameIndex,
  word: Match,
  nextWord: Match | undefined,
): Span | null {
  const stems = getStems(word.text);
  if (
    nextWord &&
    stems.some(stem => pairs.has(stem + nextWord.text)) &&
    PART_SEPARATOR.test(folded.text.slice(word.end, nextWord.start))
  ) {
    return {start: word.start, end: nextWord.end};
  }
  const isPart =
    stems.some(stem => parts.has(stem) || pairs.has(stem)) &&
    !isCommonWord(word.text);
  const isExactSpelling =
    exactSpellings.size > 0 &&
    getStems(getSourceText(folded, word)).some(stem =>
      exactSpellings.has(stem),
    );
  return isPart || isExactSpelling ? word : null;
}

/** Finds displayName or its parts as whole words; adjacent parts are one detail. */
export function findDisplayNames(
  folded: FoldedText,
  displayName: string,
): IdentifyingDetail[] {
  const nameIndex = createNameIndex(displayName);
  const words = findMatches(folded.text, WORD);
  const spans = words.flatMap(
    (word, index) => matchName(folded, nameIndex, word, words[index + 1]) ?? [],
  );
  const details: IdentifyingDetail[] = [];
  for (const {start, end} of spans) {
    const previous = details.at(-1);
    if (previous && folded.text.slice(previous.end, start) === ' ') {
      previous.end = end;
    } else {
      details.push({kind: 'displayName', start, end});
    }
  }
  return details;
}
