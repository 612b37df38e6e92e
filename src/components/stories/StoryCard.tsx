import {countCharacters, truncateText, type Story} from '@halqa/contract';
import {useNavigation} from '@react-navigation/native';
import {useRecyclingState} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useServices} from '../../context/services';
import {AppText, Card, Row, TextButton, Touchable} from '../basics';
import {Paragraphs} from '../content/Paragraphs';
import {StoryByline} from './StoryByline';
import {StoryMenuButton} from './StoryMenuButton';
import {HiddenStoryNotice, HelpLink, useIsReported} from './StoryNotices';

type Props = {story: Story};

const PREVIEW_LENGTH = 130;

export function StoryCard({story}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {items} = useServices();
  const isReported = useIsReported(story.id);
  // Reporting hides a story again, even one that the reader had opened.
  const [isRevealed, setRevealed] = useRecyclingState(false, [
    story.id,
    isReported,
  ]);
  const [isExpanded, setExpanded] = useRecyclingState(false, [story.id]);
  const isHidden = (isReported || story.contentNote !== null) && !isRevealed;
  const isLong = countCharacters(story.body) > PREVIEW_LENGTH;
  const preview = isLong
    ? truncateText(story.body, PREVIEW_LENGTH)
    : story.body;
  const canExpand = isLong && !isHidden;

  function openStory() {
    items.setItem('story', story);
    navigation.navigate('Story', {id: story.id, isRevealed});
  }

  return (
    <Card>
      <StoryByline story={story} day={story.approvedAt}>
        <StoryMenuButton story={story} />
      </StoryByline>
      {isHidden ? (
        <HiddenStoryNotice story={story} onReveal={() => setRevealed(true)} />
      ) : (
        <Touchable onPress={openStory} style={styles.text}>
          {story.title ? (
            <AppText
              variant="heading"
              language={story.language}
              numberOfLines={isExpanded ? undefined : 3}>
              {story.title}
            </AppText>
          ) : null}
          <Paragraphs
            text={isExpanded ? story.body : preview}
            language={story.language}
          />
        </Touchable>
      )}
      {(canExpand || story.contentNote !== null) && (
        <Row isWrapping style={styles.links}>
          {canExpand && (
            <TextButton
              color="story"
              label={t(isExpanded ? 'stories.showLess' : 'stories.readMore')}
              onPress={() => setExpanded(!isExpanded)}
            />
          )}
          {story.contentNote !== null && <HelpLink />}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: {gap: 4},
  links: {justifyContent: 'space-between', marginTop: -8, marginBottom: -12},
});
