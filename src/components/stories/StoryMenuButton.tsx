import {reportReasons, type Story} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {useOverlays} from '../../context/overlays';
import {useMember, useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import {useMemberAction} from '../../hooks/useMemberAction';
import {useRejectionMenu} from '../../hooks/useRejectionMenu';
import {useSavedItem} from '../../hooks/useSavedItem';
import {getErrorCode} from '../../services/api/RequestError';
import {updateActivity} from '../../store/activity';
import {selectActivity, selectOwnerId} from '../../store/selectors';
import {IconButton} from '../basics';
import {BanIcon, BookmarkIcon, EllipsisIcon, FlagIcon} from '../icons';
import {useIsReported} from './StoryNotices';

type Props = {story: Story; onTakenDown?: () => void};

export function StoryMenuButton({story, onTakenDown}: Props) {
  const {t} = useTranslation();
  const {api, store, items, queries, syncCache} = useServices();
  const {chooseOption, showToast} = useOverlays();
  const runAsMember = useMemberAction();
  const chooseRejectionReason = useRejectionMenu();
  const saved = useSavedItem('story', story);
  const isReported = useIsReported(story.id);
  const isEditor = useMember()?.role === 'editor';
  const params = {id: story.id};

  const report = useAction(async () => {
    const reason = await chooseOption({
      title: t('stories.reportTitle'),
      message: t('stories.reportMessage'),
      options: reportReasons.map(value => ({
        value,
        label: t(`stories.reportReasons.${value}`),
      })),
    });
    if (!reason) {
      return;
    }
    await api.request('reportStory', {params, body: {reason}}).catch(error => {
      if (getErrorCode(error) !== 'alreadyReported') {
        throw error;
      }
    });
    const state = store.getState();
    store.dispatch(
      updateActivity({
        ownerId: selectOwnerId(state),
        reportedStoryIds: [...selectActivity(state).reportedStoryIds, story.id],
      }),
    );
    showToast(t('stories.reportThanks'));
    syncCache();
  });

  const takeDown = useAction(async () => {
    const reason = await chooseRejectionReason(t('moderation.takeDownTitle'));
    if (reason) {
      await api
        .request('decideStory', {
          params,
          body: {version: story.version, status: 'rejected', reason},
        })
        .finally(syncCache);
      onTakenDown?.();
      items.removeItem('story', story.id);
      queries.invalidateRoutes('listModeratedStories', 'getOverview');
      showToast(t('moderation.takenDown'));
    }
  });

  async function openMenu() {
    const action = await chooseOption<() => void>({
      title: t('stories.options'),
      options: [
        {value: saved.toggleSaved, icon: BookmarkIcon, label: saved.label},
        !isReported && {
          value: () => runAsMember('report', report.run),
          icon: FlagIcon,
          label: t('stories.report'),
        },
        isEditor && {
          value: takeDown.run,
          icon: BanIcon,
          color: 'danger',
          label: t('moderation.takeDown'),
        },
      ],
    });
    action?.();
  }

  return (
    <IconButton
      icon={EllipsisIcon}
      color="inkSoft"
      label={t('stories.options')}
      onPress={openMenu}
    />
  );
}
