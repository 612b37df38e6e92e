import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, IconButton} from '../../components/basics';
import {useReadingScale} from '../../components/content/Markdown';
import {Paragraphs} from '../../components/content/Paragraphs';
import {ALargeSmallIcon} from '../../components/icons';
import {PendingScreen} from '../../components/layout/PendingScreen';
import {ScrollBody} from '../../components/layout/ScrollBody';
import {StackScreen} from '../../components/layout/StackScreen';
import {ConnectionBanner} from '../../components/lists/ConnectionBanner';
import {StoryByline} from '../../components/stories/StoryByline';
import {StoryMenuButton} from '../../components/stories/StoryMenuButton';
import {
  HiddenStoryNotice,
  HelpLink,
  useIsReported,
} from '../../components/stories/StoryNotices';
import {useGoBackIfFocused} from '../../hooks/useGoBackIfFocused';
import {useItem} from '../../hooks/useRouteQuery';
import {useTextSizeMenu} from '../../hooks/useTextSizeMenu';
import type {ScreenProps} from '../../navigation/types';

export function StoryScreen({route: {params}}: ScreenProps<'Story'>) {
  const {t} = useTranslation();
  const goBackIfFocused = useGoBackIfFocused();
  const {data: story, ...source} = useItem('story', params.id);
  const openTextSizeMenu = useTextSizeMenu();
  const scale = useReadingScale();
  const hiddenReason = useIsReported(params.id)
    ? 'reported'
    : story?.contentNote;
  const [dismissedReason, setDismissedReason] = useState(
    params.isRevealed ? hiddenReason : undefined,
  );

  if (!story) {
    return <PendingScreen title={t('stories.story')} source={source} />;
  }
  return (
    <StackScreen
      title={t('stories.story')}
      actions={
        <IconButton
          icon={ALargeSmallIcon}
          label={t('reading.textSize')}
          onPress={openTextSizeMenu}
        />
      }>
      <ScrollBody padding={20}>
        <ConnectionBanner />
        <StoryByline story={story} day={story.approvedAt}>
          <StoryMenuButton story={story} onTakenDown={goBackIfFocused} />
        </StoryByline>
        {hiddenReason && hiddenReason !== dismissedReason ? (
          <HiddenStoryNotice
            story={story}
            onReveal={() => setDismissedReason(hiddenReason)}
          />
        ) : (
          <>
            {story.title ? (
              <AppText role="heading" variant="title" language={story.language}>
                {story.title}
              </AppText>
            ) : null}
            <Paragraphs
              text={story.body}
              language={story.language}
              variant="reading"
              scale={scale}
            />
          </>
        )}
        {story.contentNote !== null && <HelpLink />}
      </ScrollBody>
    </StackScreen>
  );
}
