import {
  contentNotes,
  type ContentNote,
  type ModeratedStory,
} from '@halqa/contract';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {findStoryDetails} from '../../../components/stories/findStoryDetails';
import {useOverlays} from '../../../context/overlays';
import {useRejectionMenu} from '../../../hooks/useRejectionMenu';
import type {Decision} from './useModerationQueue';

// The next story appears at once, so a double tap must not decide it unread.
const MIN_READING_TIME_MS = 600;

/** The editor's choices for the story on screen. */
export function useReview(
  story: ModeratedStory | undefined,
  onDecision: (story: ModeratedStory, decision: Decision) => void,
) {
  const {t} = useTranslation();
  const {askToConfirm, chooseOption} = useOverlays();
  const chooseRejectionReason = useRejectionMenu();
  const [chosenNotes, setChosenNotes] = useState<
    Record<string, ContentNote | 'none'>
  >({});
  const [readStory, setReadStory] = useState<ModeratedStory>();

  useEffect(() => {
    const timer = setTimeout(() => setReadStory(story), MIN_READING_TIME_MS);
    return () => clearTimeout(timer);
  }, [story]);

  if (!story) {
    return undefined;
  }
  const note = chosenNotes[story.id] ?? story.contentNote ?? 'none';
  return {
    story,
    note,
    mayDecide: readStory === story,

    async chooseNote() {
      const choice = await chooseOption({
        title: t('moderation.contentNote'),
        message: t('moderation.contentNoteMessage'),
        options: (['none', ...contentNotes] as const).map(value => ({
          value,
          label: t(`moderation.notes.${value}`),
        })),
        selected: note,
      });
      setChosenNotes({...chosenNotes, [story.id]: choice ?? note});
    },

    async approveStory() {
      const isConfirmed =
        findStoryDetails(story).length === 0 ||
        (await askToConfirm({
          title: t('moderation.approveAnywayTitle'),
          message: t('moderation.rule'),
          confirmLabel: t('moderation.approveAnyway'),
          color: 'warn',
        }));
      if (isConfirmed) {
        onDecision(story, {
          status: 'approved',
          contentNote: note === 'none' ? null : note,
        });
      }
    },

    async rejectStory() {
      const reason = await chooseRejectionReason(t('moderation.rejectTitle'));
      if (reason) {
        onDecision(story, {status: 'rejected', reason});
      }
    },

    async deleteStory() {
      if (
        await askToConfirm({
          title: t('myStories.deleteTitle'),
          message: t('moderation.deleteMessage'),
          confirmLabel: t('common.delete'),
        })
      ) {
        onDecision(story, 'delete');
      }
    },
  };
}
