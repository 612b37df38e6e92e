import {findDisplayNames} from './detectors/displayNames';
import {findEmails} from './detectors/emails';
import {findHandles} from './detectors/handles';
import {findIntroductions} from './detectors/introductions';
import {findLinks} from './detectors/links';
import {findMentionedNames} from './detectors/mentionedNames';
import {findNumbers} from './detectors/numbers';
import {findSignatures} from './detectors/signatures';
import {findSpelledNumbers} from './detectors/spelledNumbers';
import {createFoldedText, getSourceSpan} from './foldedText';
import type {IdentifyingDetail} from './types';

export {removeIdentifyingDetail} from './removal';
export type {IdentifyingDetail, IdentifyingDetailKind} from './types';

/** Overlapping details become one, with the kind of the one that starts first. */
function mergeOverlaps(details: IdentifyingDetail[]): IdentifyingDetail[] {
  const sortedDetails = [...details].sort(
    (first, second) => first.start - second.start || second.end - first.end,
  );
  const mergedDetails: IdentifyingDetail[] = [];
  for (const detail of sortedDetails) {
    const previous = mergedDetails.at(-1);
    if (previous && detail.start < previous.end) {
      previous.end = Math.max(previous.end, detail.end);
    } else {
      mergedDetails.push({...detail});
    }
  }
  return mergedDetails;
}

/**
 * Finds details that could identify a person, as sorted, disjoint UTF-16
 * ranges of text. Pass displayName only on the author's own device.
 *
 * This runs on every keystroke. To stay linear in text.length, a detector
 * bounds every quantifier that can backtrack and reads a fixed-size context.
 */
export function findIdentifyingDetails(
  text: string,
  displayName?: string,
): IdentifyingDetail[] {
  const folded = createFoldedText(text);
  const details = [
    ...findEmails(folded),
    ...findLinks(folded),
    ...findHandles(folded),
    ...findNumbers(folded),
    ...findSpelledNumbers(folded),
    ...findIntroductions(folded),
    ...findSignatures(folded),
    ...(displayName ? findDisplayNames(folded, displayName) : []),
    // Last, so that a more specific kind wins when the ranges are equal.
    ...findMentionedNames(folded),
  ];
  return mergeOverlaps(
    details
      .map(detail => ({kind: detail.kind, ...getSourceSpan(folded, detail)}))
      // A match inside one ligature, such as U+FDFA, covers no source text.
      .filter(({start, end}) => start < end),
  );
}
