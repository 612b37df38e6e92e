import {truncateText, type ModeratedStory} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {AppText, Badge, Card, Row} from '../../../components/basics';
import {FlagIcon} from '../../../components/icons';
import {StoryByline} from '../../../components/stories/StoryByline';

type Props = {story: ModeratedStory; onPress: () => void};

const PREVIEW_LENGTH = 100;

export function StoryPreviewCard({story, onPress}: Props) {
  const {t} = useTranslation();
  return (
    <Card onPress={onPress}>
      <StoryByline story={story} day={story.createdAt} showsLanguage />
      {story.title ? (
        <AppText variant="action" language={story.language} numberOfLines={3}>
          {story.title}
        </AppText>
      ) : null}
      <AppText color="inkSoft" language={story.language}>
        {truncateText(story.body, PREVIEW_LENGTH)}
      </AppText>
      {story.reportCount > 0 && (
        <Row>
          <Badge
            color="danger"
            icon={FlagIcon}
            label={t('moderation.reports', {total: story.reportCount})}
          />
        </Row>
      )}
    </Card>
  );
}
