import type {FoldedText} from '../foldedText';
import {
  createAlternation,
  findMatches,
  getTextAfter,
  getTrailingGroupSpan,
  LETTER,
  WORD_END,
} from '../patterns';
import type {IdentifyingDetail} from '../types';
import {isFirstName} from '../vocabulary/names';
import {findNameEnd} from './personalNames';

const CLOSING = createAlternation(`
  love, yours, yours truly, regards, sincerely, signed, cheers, with love, written by
  تحياتي، مع حبي، محبتي، مع الشكر، التوقيع، بقلم، مع تحياتي
`);
const SENTENCE_START = '(?:^|[.!?؟\\n] ?)';
const SIGNATURE_START = [
  '\\n ?',
  `${SENTENCE_START}[~—-]{1,2} ?`,
  `(?:${SENTENCE_START}|[,،] )${CLOSING}[,،:]? `,
].join('|');
const SIGNATURE = new RegExp(
  `(?:${SIGNATURE_START})(${LETTER}{2,20})${WORD_END}`,
  'g',
);
// After the name, only an age, punctuation or emoji may remain.
const TEXT_END = new RegExp(`^(?:(?!${LETTER})[^]|سنه|years old){0,24}$`);

/** Finds a name that signs the end of the text. */
export function findSignatures(folded: FoldedText): IdentifyingDetail[] {
  return findMatches(folded.text, SIGNATURE)
    .map(match => ({
      text: match.groups[0] ?? '',
      ...getTrailingGroupSpan(match),
    }))
    .filter(word => isFirstName(word.text))
    .map(word => ({start: word.start, end: findNameEnd(folded, word)}))
    .filter(({end}) => TEXT_END.test(getTextAfter(folded.text, end)))
    .map(span => ({kind: 'introduction', ...span}));
}
