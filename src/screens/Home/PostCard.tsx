import type {Article} from '@halqa/contract';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, Row, Touchable} from '../../components/basics';
import {TopicBadge} from '../../components/content/ArticleContent';
import {Cover} from '../../components/content/Cover';
import {TOUCH_TARGET} from '../../theme/metrics';
import {SaveButton, ShareButton} from './ArticleActions';
import {useOpenArticle} from './useOpenArticle';

type Props = {post: Article; dateLabel: string};

const COVER_ASPECT_RATIO = 2.44;

export const PostCard = memo(function PostCardContent({
  post,
  dateLabel,
}: Props) {
  return (
    <Card padding={0}>
      <Touchable onPress={useOpenArticle(post)}>
        <Cover item={post} aspectRatio={COVER_ASPECT_RATIO} />
        <View style={styles.content}>
          <Row isWrapping style={styles.details}>
            <TopicBadge topicId={post.topic} />
            <AppText variant="meta" color="inkSoft">
              {dateLabel}
            </AppText>
          </Row>
          <AppText variant="heading" language={post.language} numberOfLines={3}>
            {post.title}
          </AppText>
          <AppText
            color="inkSoft"
            language={post.language}
            numberOfLines={2}
            style={styles.excerpt}>
            {post.excerpt}
          </AppText>
        </View>
      </Touchable>
      {/* A sibling of the card's button: screen readers skip nested buttons. */}
      <View style={styles.actionsLayer}>
        <View style={styles.coverSpacer} />
        <Row gap={0} style={styles.actions}>
          <SaveButton article={post} />
          <ShareButton article={post} />
        </Row>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: {paddingHorizontal: 16, paddingBottom: 16},
  details: {
    minHeight: TOUCH_TARGET,
    alignContent: 'center',
    paddingTop: 8,
    paddingEnd: 2 * TOUCH_TARGET - 12,
  },
  excerpt: {marginTop: 4},
  actionsLayer: {
    position: 'absolute',
    top: 0,
    width: '100%',
    pointerEvents: 'box-none',
  },
  coverSpacer: {
    width: '100%',
    aspectRatio: COVER_ASPECT_RATIO,
    pointerEvents: 'none',
  },
  actions: {alignSelf: 'flex-end', margin: 4},
});
