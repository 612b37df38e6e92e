import {
  findIdentifyingDetails,
  type IdentifyingDetail,
  type StoryInput,
} from '@halqa/contract';

/** The identifying details of the title and the body together. */
export function findStoryDetails(
  {title, body}: StoryInput,
  displayName?: string,
): IdentifyingDetail[] {
  return [title ?? '', body].flatMap(text =>
    findIdentifyingDetails(text, displayName),
  );
}
