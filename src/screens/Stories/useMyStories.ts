import type {StoryInput} from '@halqa/contract';
import {useAppSelector} from '../../context/services';
import {useDrafts} from '../../hooks/useDraft';
import {useList} from '../../hooks/useList';
import {draftPrefixes} from '../../store/drafts';
import {selectQueue} from '../../store/selectors';
import {buildStoryEntries} from './storyEntries';

export function useMyStories() {
  const source = useList('listMyStories', {});
  const queue = useAppSelector(selectQueue);
  const drafts = useDrafts<StoryInput>(draftPrefixes.story);
  return {
    source,
    entries: buildStoryEntries({drafts, queue, stories: source.items}),
  };
}
