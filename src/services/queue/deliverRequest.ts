import {updateActivity} from '../../store/activity';
import type {QueueItem} from '../../store/queue';
import {selectActivity, selectLanguage} from '../../store/selectors';
import {GUEST_ID} from '../../store/session';
import type {CoreServices} from '../coreServices';

const RECENT_ATTEMPT_COUNT = 10;

/** Sends a queued request, and applies its response to the cache and the store. */
export async function deliverRequest(
  {api, store, queries, items}: CoreServices,
  {request, ownerId, subjectId}: QueueItem,
) {
  const getActivity = () => selectActivity(store.getState(), ownerId);
  switch (request.name) {
    case 'createStory':
    case 'updateStory': {
      // The branches are identical; each narrows request.input to one route's type.
      const story = await (request.name === 'createStory'
        ? api.request(request.name, request.input)
        : api.request(request.name, request.input));
      store.dispatch(
        updateActivity({
          ownerId,
          seenStoryStatuses: {
            ...getActivity().seenStoryStatuses,
            [story.id]: 'pending',
          },
        }),
      );
      queries.prependToList('listMyStories', {}, story);
      if (story.status !== 'approved') {
        items.removeItem('story', story.id);
      }
      break;
    }
    case 'deleteStory': {
      await api.request(request.name, request.input);
      const seenStoryStatuses = {...getActivity().seenStoryStatuses};
      delete seenStoryStatuses[subjectId];
      store.dispatch(updateActivity({ownerId, seenStoryStatuses}));
      queries.replaceInLists('listMyStories', subjectId, null);
      queries.invalidateRoutes('listMyStories');
      items.removeItem('story', subjectId);
      break;
    }
    case 'createApplication': {
      const query = {locale: selectLanguage(store.getState())};
      queries.prependToList(
        'listMyApplications',
        {query},
        await api.request(request.name, {...request.input, query}),
      );
      break;
    }
    case 'createAttempt': {
      const isGuest = ownerId === GUEST_ID;
      const attempt = await api.request(request.name, request.input, {isGuest});
      const recentAttempts = [
        {attempt, quizVersion: request.input.body.version, isSeen: false},
        ...getActivity().recentAttempts.filter(
          recent => recent.attempt.id !== attempt.id,
        ),
      ];
      store.dispatch(
        updateActivity({
          ownerId,
          recentAttempts: recentAttempts.slice(0, RECENT_ATTEMPT_COUNT),
        }),
      );
      if (!isGuest) {
        queries.prependToList('listMyAttempts', {}, attempt);
        queries.invalidateRoutes('listMyBestScores');
      }
    }
  }
}
