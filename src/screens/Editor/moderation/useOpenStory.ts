import type {ModeratedStory} from '@halqa/contract';
import {useState} from 'react';

/**
 * Holds a copy of the open story, so that a refresh cannot replace the text that
 * the editor has read. When that story leaves the list, the first one opens.
 */
export function useOpenStory(stories: ModeratedStory[]) {
  const [heldStory, showStory] = useState<ModeratedStory>();
  const heldIndex = stories.findIndex(story => story.id === heldStory?.id);
  const openStory = heldIndex < 0 ? stories[0] : heldStory;
  if (openStory !== heldStory) {
    showStory(openStory);
  }
  return {openStory, openIndex: Math.max(0, heldIndex), showStory};
}
