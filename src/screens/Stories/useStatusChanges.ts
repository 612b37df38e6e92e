import type {OwnStory} from '@halqa/contract';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useServices} from '../../context/services';
import {hasStatusChanged} from '../../hooks/useUnseenUpdates';
import {updateActivity} from '../../store/activity';
import {selectActivity, selectOwnerId} from '../../store/selectors';

type StatusesById = Record<string, OwnStory['status']>;

function getStatuses(stories: OwnStory[]): StatusesById {
  return Object.fromEntries(stories.map(story => [story.id, story.status]));
}

/** Marks the statuses of stories as seen, and returns those that were new on this visit. */
export function useStatusChanges(stories: OwnStory[] | undefined) {
  const {store} = useServices();
  const isFocused = useIsFocused();
  const [newStatuses, setNewStatuses] = useState<StatusesById>({});

  useEffect(() => {
    if (!stories || !isFocused) {
      return;
    }
    const state = store.getState();
    const changedStories = stories.filter(story =>
      hasStatusChanged(story, selectActivity(state).seenStoryStatuses),
    );
    setNewStatuses(statuses => ({...statuses, ...getStatuses(changedStories)}));
    store.dispatch(
      updateActivity({
        ownerId: selectOwnerId(state),
        seenStoryStatuses: getStatuses(stories),
      }),
    );
  }, [store, stories, isFocused]);

  return newStatuses;
}
