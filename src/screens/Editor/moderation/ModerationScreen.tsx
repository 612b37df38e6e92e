import {moderationQueues, type ModeratedStory} from '@halqa/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  ChipRow,
  IconButton,
  ListRow,
  RowGroup,
} from '../../../components/basics';
import {
  CheckIcon,
  EyeOffIcon,
  FileTextIcon,
  ListIcon,
  ShieldCheckIcon,
  TrashIcon,
  XIcon,
} from '../../../components/icons';
import {ScrollBody} from '../../../components/layout/ScrollBody';
import {ButtonRow, StackScreen} from '../../../components/layout/StackScreen';
import {ConnectionBanner} from '../../../components/lists/ConnectionBanner';
import {ItemList, LIST_PADDING} from '../../../components/lists/ItemList';
import {joinDetails} from '../../../i18n/formats';
import type {ScreenProps} from '../../../navigation/types';
import {useOverview} from '../desk/useOverview';
import {ReviewedStory} from './ReviewedStory';
import {StoryPreviewCard} from './StoryPreviewCard';
import {getVersionKey, useModerationQueue} from './useModerationQueue';
import {useReview} from './useReview';

type Props = ScreenProps<'Moderation'> & {
  showsList: boolean;
  setShowsList: (showsList: boolean) => void;
};

function QueueScreen({navigation, route, showsList, setShowsList}: Props) {
  const {t} = useTranslation();
  const {queue} = route.params;
  const {source, stories, openStory, openIndex, showStory, decideStory} =
    useModerationQueue(queue);
  const review = useReview(showsList ? undefined : openStory, decideStory);
  const {data: overview} = useOverview();
  const counts = {
    pending: overview?.pendingStoryCount,
    reported: overview?.reportedStoryCount,
    rejected: undefined,
  };
  const total = source.data?.nextCursor
    ? (counts[queue] ?? `${stories.length}+`)
    : stories.length;

  const queueChips = (
    <ChipRow
      choices={moderationQueues.map(value => ({
        value,
        label: joinDetails(
          t(`moderation.queues.${value}`),
          counts[value]?.toString(),
        ),
      }))}
      selected={queue}
      onSelect={value => navigation.setParams({queue: value})}
      scrollInset={LIST_PADDING}
    />
  );

  function reviewStory(story: ModeratedStory) {
    showStory(story);
    setShowsList(false);
  }

  return (
    <StackScreen
      title={t('moderation.title')}
      actions={
        <>
          {review && (
            <AppText variant="meta" color="inkSoft" maxFontSizeMultiplier={1.2}>
              {t('common.position', {index: openIndex + 1, total})}
            </AppText>
          )}
          <IconButton
            icon={showsList ? FileTextIcon : ListIcon}
            label={t(showsList ? 'moderation.showOne' : 'moderation.showList')}
            onPress={() => setShowsList(!showsList)}
          />
        </>
      }
      footer={
        review && (
          <ButtonRow>
            <Button
              isOutlined
              icon={XIcon}
              color="danger"
              label={t('moderation.reject')}
              onPress={review.rejectStory}
            />
            <Button
              icon={CheckIcon}
              color="ok"
              label={t('moderation.approve')}
              isDisabled={!review.mayDecide}
              onPress={review.approveStory}
            />
          </ButtonRow>
        )
      }>
      {review ? (
        <ScrollBody
          key={getVersionKey(review.story)}
          gap={12}
          padding={LIST_PADDING}>
          <ConnectionBanner source={source} />
          {queueChips}
          <AppText variant="meta" color="inkSoft">
            {t('moderation.rule')}
          </AppText>
          <ReviewedStory story={review.story} />
          <RowGroup>
            <ListRow
              icon={EyeOffIcon}
              label={t('moderation.contentNote')}
              value={t(`moderation.notes.${review.note}`)}
              onPress={review.chooseNote}
            />
            <ListRow
              icon={TrashIcon}
              color="danger"
              label={t('moderation.delete')}
              hasChevron={false}
              onPress={review.deleteStory}
            />
          </RowGroup>
        </ScrollBody>
      ) : (
        <ItemList
          source={source}
          items={stories}
          renderItem={story => (
            <StoryPreviewCard
              story={story}
              onPress={() => reviewStory(story)}
            />
          )}
          header={queueChips}
          empty={{
            icon: ShieldCheckIcon,
            color: 'ok',
            title: t('moderation.empty'),
            action: {label: t('common.goBack'), onPress: navigation.goBack},
          }}
        />
      )}
    </StackScreen>
  );
}

export function ModerationScreen(props: ScreenProps<'Moderation'>) {
  const [showsList, setShowsList] = useState(false);
  return (
    <QueueScreen
      key={props.route.params.queue}
      {...props}
      showsList={showsList}
      setShowsList={setShowsList}
    />
  );
}
