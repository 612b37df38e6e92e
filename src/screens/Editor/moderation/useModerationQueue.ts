import type {
  ModeratedStory,
  ModerationQueue,
  RouteInput,
} from '@halqa/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useOverlays} from '../../../context/overlays';
import {useServices} from '../../../context/services';
import {useList} from '../../../hooks/useList';
import {describeErrorCode} from '../../../i18n/errorText';
import {getErrorCode} from '../../../services/api/RequestError';
import type {CachedList} from '../../../services/cache/lists';

export type Decision =
  Omit<RouteInput<'decideStory'>['body'], 'version'> | 'delete';

function getReviewKey({id, version}: ModeratedStory): string {
  return `${id}:${version}`;
}

export function useModerationQueue(queue: ModerationQueue) {
  const {t} = useTranslation();
  const {api, queries, queryClient, syncCache} = useServices();
  const {showToast} = useOverlays();
  const source = useList('listModeratedStories', {query: {queue}});
  const [decidedKeys, setDecidedKeys] = useState<string[]>([]);
  // The text on screen never changes by itself: a decision names the version that was read.
  const [pinned, setPinned] = useState<{
    queue: ModerationQueue;
    story: ModeratedStory;
  }>();

  const stories = source.items.filter(
    item => !decidedKeys.includes(getReviewKey(item)),
  );
  const pinnedIndex =
    pinned?.queue === queue
      ? stories.findIndex(item => item.id === pinned.story.id)
      : -1;
  const index = Math.max(0, pinnedIndex);
  const story = pinnedIndex < 0 ? stories[0] : pinned?.story;
  const showStory = (nextStory: ModeratedStory | undefined) =>
    setPinned(nextStory && {queue, story: nextStory});
  if (story !== pinned?.story) {
    showStory(story);
  }

  /** Shows the next story at once, and brings this one back if the server refuses. */
  async function decideStory(decidedStory: ModeratedStory, decision: Decision) {
    const params = {id: decidedStory.id};
    const reviewKey = getReviewKey(decidedStory);
    setDecidedKeys(keys => [...keys, reviewKey]);
    showStory(stories[index + 1]);
    try {
      await (decision === 'delete'
        ? api.request('deleteModeratedStory', {params})
        : api.request('decideStory', {
            params,
            body: {...decision, version: decidedStory.version},
          }));
    } catch (error) {
      const code = getErrorCode(error);
      await queries.invalidateRoutes('listModeratedStories');
      const latestList = queryClient.getQueryData<CachedList<ModeratedStory>>(
        queries.getKey('listModeratedStories', {query: {queue}}),
      );
      setDecidedKeys(keys => keys.filter(key => key !== reviewKey));
      showStory(latestList?.items.find(item => item.id === decidedStory.id));
      showToast(
        code === 'staleVersion'
          ? t('moderation.changedMeanwhile')
          : describeErrorCode(t, code),
      );
    }
    queries.invalidateRoutes(
      'listModeratedStories',
      'getOverview',
      'listStories',
    );
    syncCache();
  }

  return {
    source,
    stories,
    story,
    index,
    reviewKey: story && getReviewKey(story),
    showStory,
    decideStory,
  };
}
