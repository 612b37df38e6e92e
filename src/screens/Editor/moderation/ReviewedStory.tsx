import {
  findIdentifyingDetails,
  reportReasons,
  type ModeratedStory,
} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Notice} from '../../../components/basics';
import {BanIcon, FlagIcon, ScanSearchIcon} from '../../../components/icons';
import {findStoryDetails} from '../../../components/stories/findStoryDetails';
import {HighlightedDetails} from '../../../components/stories/HighlightedDetails';
import {StoryByline} from '../../../components/stories/StoryByline';
import {joinDetails} from '../../../i18n/formats';
import {addDirectionMarks} from '../../../utils/textDirection';

type Props = {story: ModeratedStory};

export function ReviewedStory({story}: Props) {
  const {t} = useTranslation();
  const details = findStoryDetails(story);
  const kindNames = [
    ...new Set(
      details.map(detail => t(`moderation.detailKinds.${detail.kind}`)),
    ),
  ];
  const reportCounts = reportReasons.flatMap(reason =>
    story.reportsByReason[reason]
      ? `${t(`stories.reportReasons.${reason}`)}: ${story.reportsByReason[reason]}`
      : [],
  );

  function renderText(rawText: string, variant: 'heading' | 'reading') {
    const text = addDirectionMarks(rawText, story.language);
    return (
      <AppText variant={variant} language={story.language}>
        <HighlightedDetails
          text={text}
          details={findIdentifyingDetails(text)}
        />
      </AppText>
    );
  }

  return (
    <>
      {story.reason !== null && (
        <Notice
          color="danger"
          icon={BanIcon}
          lead={t('moderation.rejectedLead')}
          text={t(`moderation.reasons.${story.reason}`)}
        />
      )}
      {story.reportCount > 0 && (
        <Notice
          color="danger"
          icon={FlagIcon}
          lead={t(
            story.status === 'approved'
              ? 'moderation.stillVisible'
              : 'moderation.hidden',
          )}
          text={joinDetails(...reportCounts)}
        />
      )}
      {details.length > 0 && (
        <Notice
          color="warn"
          icon={ScanSearchIcon}
          lead={t('moderation.details', {count: details.length})}
          text={`${kindNames.join(t('common.comma'))}.`}
        />
      )}
      <Card>
        <StoryByline story={story} day={story.createdAt} showsLanguage />
        {story.title ? renderText(story.title, 'heading') : null}
        {renderText(story.body, 'reading')}
      </Card>
    </>
  );
}
