import {foldText} from '../text/searchTerms';
import type {Span} from './types';

/** Detectors match against `text`, which has one spelling of each character. */
export type FoldedText = {
  source: string;
  text: string;
  /** The source offset of each code unit of text, followed by source.length. */
  sourceOffsets: number[];
};

const EMOJI_KEYCAP_MARKS = /\uFE0F|\u20E3/g;
const DASHES = /[\u2010-\u2013\u2212]/g;
const APOSTROPHES = /[\u2018\u2019\u02BC`]/g;

// Unicode normalization is too slow to repeat per character on every keystroke.
const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = foldText(character)
      .replace(EMOJI_KEYCAP_MARKS, '')
      .replace(DASHES, '-')
      .replace(APOSTROPHES, "'")
      .replace('\t', ' ');
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** Folds source and collapses repeated spaces, so patterns need only ` ?`. */
export function createFoldedText(source: string): FoldedText {
  const characters: string[] = [];
  const sourceOffsets: number[] = [];
  let offset = 0;
  for (const character of source) {
    const folded = foldCharacter(character);
    const isRepeatedSpace = folded === ' ' && characters.at(-1) === ' ';
    if (folded && !isRepeatedSpace) {
      characters.push(folded);
      for (let index = 0; index < folded.length; index += 1) {
        sourceOffsets.push(offset);
      }
    }
    offset += character.length;
  }
  sourceOffsets.push(source.length);
  return {source, text: characters.join(''), sourceOffsets};
}

export function getSourceSpan(
  {source, sourceOffsets}: FoldedText,
  span: Span,
): Span {
  return {
    start: sourceOffsets[span.start] ?? source.length,
    end: sourceOffsets[span.end] ?? source.length,
  };
}

export function getSourceText(folded: FoldedText, span: Span): string {
  const {start, end} = getSourceSpan(folded, span);
  return folded.source.slice(start, end);
}

/** True for "Sara", false for "sara" and "SARA". */
export function isTitleCase(folded: FoldedText, span: Span): boolean {
  return /^[A-ZÀ-Þ][a-zß-ÿ]/.test(getSourceText(folded, span));
}
