import {detectLanguage, truncateText} from '@halqa/contract';
import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Badge,
  Card,
  Dot,
  IconButton,
  Notice,
  Row,
  type BadgeProps,
} from '../../components/basics';
import {
  CheckIcon,
  ClockIcon,
  CloudOffIcon,
  PencilIcon,
  TrashIcon,
  XIcon,
} from '../../components/icons';
import {useOverlays} from '../../context/overlays';
import {useAppLanguage, useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import {useDiscardPrompt} from '../../hooks/useDiscardPrompt';
import {useFormats} from '../../hooks/useFormats';
import {describeErrorCode} from '../../i18n/errorText';
import {queueStoryDeletion} from '../../services/queue/storyQueue';
import {draftPrefixes} from '../../store/drafts';
import {isStoryMissing, type StoryEntry} from './storyEntries';

type Props = {entry: StoryEntry; isUpdated: boolean};

const PREVIEW_LENGTH = 100;

const BADGES: Record<StoryEntry['status'], Omit<BadgeProps, 'label'>> = {
  draft: {color: 'story', icon: PencilIcon},
  queued: {color: 'inkSoft', icon: CloudOffIcon},
  pending: {color: 'warn', icon: ClockIcon},
  approved: {color: 'ok', icon: CheckIcon},
  rejected: {color: 'danger', icon: XIcon},
};

export function MyStoryCard({entry, isUpdated}: Props) {
  const {id, storyId, status, input, day, rejectionReason, errorCode} = entry;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const {askToConfirm} = useOverlays();
  const {formatDay} = useFormats();
  const confirmDiscard = useDiscardPrompt(draftPrefixes.story + id);
  const language = detectLanguage(input.body, useAppLanguage());

  async function editStory() {
    const mayEdit =
      status !== 'approved' ||
      (await askToConfirm({
        title: t('myStories.editPublishedTitle'),
        message: t('myStories.editPublishedMessage'),
        confirmLabel: t('common.continue'),
        color: 'story',
      }));
    if (mayEdit) {
      navigation.navigate('StoryComposer', {draftId: id, storyId});
    }
  }

  const deletion = useAction(async () => {
    const isConfirmed = await askToConfirm({
      title: t('myStories.deleteTitle'),
      message: t('myStories.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) {
      await queueStoryDeletion(services, id);
    }
  });

  return (
    <Card gap={4}>
      <Row gap={0} style={styles.header}>
        <Row isFlexible isWrapping style={styles.status}>
          <Badge
            {...BADGES[status]}
            label={t(`myStories.statuses.${status}`)}
          />
          {day !== undefined && (
            <AppText variant="meta" color="inkSoft">
              {formatDay(moment.utc(day))}
            </AppText>
          )}
          {isUpdated && <Dot label={t('common.updated')} />}
        </Row>
        <IconButton
          icon={PencilIcon}
          color="inkSoft"
          label={t('common.edit')}
          onPress={editStory}
        />
        <IconButton
          icon={TrashIcon}
          color="inkSoft"
          label={t('common.delete')}
          onPress={status === 'draft' ? confirmDiscard : deletion.run}
        />
      </Row>
      {input.title ? (
        <AppText
          variant="action"
          weight="bold"
          language={language}
          numberOfLines={3}>
          {input.title}
        </AppText>
      ) : null}
      <AppText color="inkSoft" language={language}>
        {truncateText(input.body, PREVIEW_LENGTH)}
      </AppText>
      {rejectionReason ? (
        <Notice
          text={t(`myStories.reasons.${rejectionReason}`)}
          actionColor="story"
          action={
            rejectionReason === 'support'
              ? {
                  label: t('help.title'),
                  onPress: () => navigation.navigate('Help'),
                }
              : {label: t('myStories.editAndResend'), onPress: editStory}
          }
        />
      ) : null}
      {entry.hasUnsentEdit && (
        <Notice
          color="story"
          icon={PencilIcon}
          text={t('myStories.unsentEdit')}
          action={{label: t('composer.keepEditing'), onPress: editStory}}
        />
      )}
      {errorCode ? (
        <Notice
          color="warn"
          lead={t('common.notSentLead')}
          text={
            isStoryMissing(errorCode)
              ? t('myStories.originalMissing')
              : describeErrorCode(t, errorCode)
          }
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {marginTop: -10, marginEnd: -10},
  status: {rowGap: 4, paddingVertical: 10},
});
