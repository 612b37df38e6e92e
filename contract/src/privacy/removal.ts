import {trimText} from '../text/normalize';
import type {IdentifyingDetail} from './types';

const ENCLOSING_PAIRS = new Set(['()', '[]', '<>', '«»', '“”', '""']);
const PUNCTUATION = /^[.,;:!?،؛؟…]/;
const CLAUSE_SEPARATOR = /^[,;:،؛]/;
const OPENING_BRACKET = /^[([«“]/;
const CLOSING_BRACKET = /^[)\]»”]/;

/** The text on each side of a removed range. */
type Sides = {before: string; after: string};

function isLineBoundary(character: string): boolean {
  return character === '' || character === '\n' || character === '\r';
}

function isInlineBlank(character: string): boolean {
  return !isLineBoundary(character) && trimText(character) === '';
}

function trimSides(before: string, after: string): Sides {
  let end = before.length;
  let start = 0;
  while (isInlineBlank(before.charAt(end - 1))) {
    end -= 1;
  }
  while (isInlineBlank(after.charAt(start))) {
    start += 1;
  }
  return {before: before.slice(0, end), after: after.slice(start)};
}

function removeEmptyBrackets({before, after}: Sides): Sides {
  return ENCLOSING_PAIRS.has(before.slice(-1) + after.charAt(0))
    ? trimSides(before.slice(0, -1), after.slice(1))
    : {before, after};
}

function removeRedundantPunctuation({before, after}: Sides): Sides {
  const previous = before.slice(-1);
  if (!PUNCTUATION.test(after)) {
    return {before, after};
  }
  if (CLAUSE_SEPARATOR.test(previous)) {
    return trimSides(before.slice(0, -1), after);
  }
  return isLineBoundary(previous) || PUNCTUATION.test(previous)
    ? trimSides(before, after.slice(1))
    : {before, after};
}

function joinSides({before, after}: Sides): string {
  const previous = before.slice(-1);
  const next = after.charAt(0);
  const isAttached =
    isLineBoundary(previous) ||
    isLineBoundary(next) ||
    OPENING_BRACKET.test(previous) ||
    CLOSING_BRACKET.test(next) ||
    PUNCTUATION.test(next);
  return isAttached ? before + after : `${before} ${after}`;
}

/** Removes detail, with the spaces, brackets and punctuation that only it used. */
export function removeIdentifyingDetail(
  text: string,
  detail: IdentifyingDetail,
): string {
  const sides = trimSides(text.slice(0, detail.start), text.slice(detail.end));
  return joinSides(removeRedundantPunctuation(removeEmptyBrackets(sides)));
}
