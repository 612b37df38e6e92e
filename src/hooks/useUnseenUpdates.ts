import type {OwnStory} from '@halqa/contract';
import {useAppSelector} from '../context/services';
import type {Activity} from '../store/activity';
import {draftPrefixes} from '../store/drafts';
import {selectActivity, selectDrafts} from '../store/selectors';
import {useIsPinLocked} from './useIsPinLocked';
import {useList} from './useList';

export function hasStatusChanged(
  story: OwnStory,
  seenStatuses: Activity['seenStoryStatuses'],
): boolean {
  return (seenStatuses[story.id] ?? story.status) !== story.status;
}

function useHasRefusal(prefix: string): boolean {
  return useAppSelector(state =>
    Object.entries(selectDrafts(state)).some(
      ([key, draft]) => key.startsWith(prefix) && draft.refusal,
    ),
  );
}

/** What the dots inside the app stand for. */
export function useUnseenUpdates() {
  const {seenStoryStatuses, recentAttempts} = useAppSelector(selectActivity);
  const stories = useList(
    'listMyStories',
    {},
    {isEnabled: Object.keys(seenStoryStatuses).length > 0},
  );
  const hasReturnedStory = useHasRefusal(draftPrefixes.story);
  const hasChangedStory = stories.items.some(story =>
    hasStatusChanged(story, seenStoryStatuses),
  );
  const isPinLocked = useIsPinLocked();
  return {
    // A dot on the day that a story appears in the feed would point to its author.
    hasStoryUpdate: !isPinLocked && (hasReturnedStory || hasChangedStory),
    hasReturnedApplication: useHasRefusal(draftPrefixes.application),
    hasQuizResult: recentAttempts.some(recent => !recent.isSeen),
  };
}
