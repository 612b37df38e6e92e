import type {
  ModeratedStory,
  ModerationQueue,
  RouteInput,
} from '@halqa/contract';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useOverlays} from '../../../context/overlays';
import {useServices} from '../../../context/services';
import {useList} from '../../../hooks/useList';
import {describeErrorCode} from '../../../i18n/errorText';
import type {Api} from '../../../services/api/createApi';
import {getErrorCode} from '../../../services/api/RequestError';
import {removeDuplicates} from '../../../services/cache/lists';
import {useOpenStory} from './useOpenStory';

export type Decision =
  Omit<RouteInput<'decideStory'>['body'], 'version'> | 'delete';

export function getVersionKey({
  id,
  version,
  reportCount,
}: ModeratedStory): string {
  return `${id}:${version}:${reportCount}`;
}

function sendDecision(
  api: Api,
  {id, version, reportCount}: ModeratedStory,
  decision: Decision,
) {
  return decision === 'delete'
    ? api.request('deleteModeratedStory', {params: {id}})
    : api.request('decideStory', {
        params: {id},
        body: {...decision, version, reportCount},
      });
}

/** The undecided stories of a queue, and the one that is open. */
export function useModerationQueue(queue: ModerationQueue) {
  const {t} = useTranslation();
  const {api, queries, syncCache} = useServices();
  const {showToast} = useOverlays();
  const source = useList('listModeratedStories', {query: {queue}});
  const [decidedKeys, setDecidedKeys] = useState<string[]>([]);
  // An edit moves a story to the end of the queue, which may not be loaded.
  const [editedStories, setEditedStories] = useState<ModeratedStory[]>([]);
  const stories = removeDuplicates(
    [...editedStories, ...source.items].filter(
      story => !decidedKeys.includes(getVersionKey(story)),
    ),
  );
  const {openStory, openIndex, showStory} = useOpenStory(stories);

  // Only the list view loads pages by scrolling.
  const loadAhead = useEffectEvent(() => source.loadThrough?.(openIndex));
  useEffect(() => loadAhead(), [openIndex, source.data]);

  function restoreStory(story: ModeratedStory) {
    setDecidedKeys(keys => keys.filter(key => key !== getVersionKey(story)));
    showStory(story);
  }

  async function showLatestVersion({id, version}: ModeratedStory) {
    const story = await api
      .request('getModeratedStory', {params: {id}})
      .catch(() => undefined);
    // It was edited or newly reported. Otherwise another editor has decided.
    if (story?.status === 'pending' || story?.version === version) {
      setEditedStories(earlierStories => [story, ...earlierStories]);
      showStory(story);
    }
  }

  /** Opens the next story at once, and returns to this one if the decision fails. */
  async function decideStory(story: ModeratedStory, decision: Decision) {
    setDecidedKeys(keys => [...keys, getVersionKey(story)]);
    showStory(stories[openIndex + 1]);
    try {
      await sendDecision(api, story, decision);
      queries.replaceInLists('listModeratedStories', story.id, null);
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'staleVersion' || code === 'notFound') {
        await showLatestVersion(story);
        showToast(t('moderation.changedMeanwhile'));
      } else {
        restoreStory(story);
        showToast(describeErrorCode(t, code));
      }
    }
    queries.invalidateRoutes(
      'listModeratedStories',
      'getOverview',
      'listStories',
    );
    syncCache();
  }

  return {source, stories, openStory, openIndex, showStory, decideStory};
}
