import {foldText} from '../text/searchTerms';
import type {Span} from './types';

export type Match = Span & {text: string; groups: (string | undefined)[]};

export const ARABIC_LETTER = '[\\u0621-\\u064A\\u066E-\\u06D3]';
export const LETTER = '[a-z\\u0621-\\u064A\\u066E-\\u06D3]';
// \b treats Arabic letters as non-word characters.
export const WORD_START = `(?<!${LETTER})`;
export const WORD_END = `(?!${LETTER})`;

// A fixed window keeps the cost of each context check constant.
const CONTEXT_LENGTH = 48;

/** Splits a comma-separated list and folds each term like the scanned text. */
export function parseTerms(list: string): string[] {
  return foldText(list)
    .split(/[,،\n]/)
    .map(term => term.trim())
    .filter(Boolean);
}

/** A regex group that matches any term of list, preferring the longest. */
export function createAlternation(list: string): string {
  const terms = parseTerms(list)
    .sort((first, second) => second.length - first.length)
    .map(term => term.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'));
  return `(?:${terms.join('|')})`;
}

export function findMatches(text: string, pattern: RegExp): Match[] {
  return Array.from(text.matchAll(pattern), match => ({
    text: match[0],
    groups: match.slice(1),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** The span of the last capture group, which must end the match. */
export function getTrailingGroupSpan({groups, end}: Match): Span {
  return {start: end - (groups.at(-1)?.length ?? 0), end};
}

export function getTextBefore(text: string, offset: number): string {
  return text.slice(Math.max(0, offset - CONTEXT_LENGTH), offset);
}

export function getTextAfter(text: string, offset: number): string {
  return text.slice(offset, offset + CONTEXT_LENGTH);
}
