import type {Article} from '@halqa/contract';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {AppText, Card, Column, IconDisc, Notice} from '../../components/basics';
import {Cover} from '../../components/content/Cover';
import {ChevronRightIcon, NewspaperIcon} from '../../components/icons';
import {LIST_PADDING} from '../../components/lists/ItemList';
import type {LoadStatus} from '../../hooks/useList';
import {useOpenArticle} from './useOpenArticle';

type Props = {
  articles: Article[];
  status: LoadStatus;
  topicId: string | undefined;
};

const TILE_COUNT = 6;
const TILE_WIDTH = 156;
const MAX_TILE_SCALE = 1.7;

function ArticleTile({article}: {article: Article}) {
  const {t} = useTranslation();
  // A wider tile keeps the title readable at a large text size.
  const {fontScale} = useWindowDimensions();
  const minWidth = TILE_WIDTH * Math.min(fontScale, MAX_TILE_SCALE);
  return (
    <Card
      padding={0}
      gap={0}
      onPress={useOpenArticle(article)}
      style={[styles.tile, {minWidth}]}>
      <Cover item={article} aspectRatio={2.05} />
      <Column gap={4} style={styles.tileText}>
        <AppText
          variant="label"
          scale={0.93}
          language={article.language}
          numberOfLines={2}>
          {article.title}
        </AppText>
        <AppText variant="caption" weight="regular" color="inkSoft">
          {t('reading.minutes', {count: article.readingMinutes})}
        </AppText>
      </Column>
    </Card>
  );
}

export const ArticleStrip = memo(function ArticleStripContent({
  articles,
  status,
  topicId,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openTopic = () => navigation.navigate('Topic', {id: topicId});

  if (articles.length === 0 && status !== 'loading') {
    return topicId ? (
      <Notice
        icon={NewspaperIcon}
        text={t(
          status === 'failed' ? 'common.notCached' : 'reading.noArticles',
        )}
        action={{label: t('reading.openTopic'), onPress: openTopic}}
        actionColor="accent"
      />
    ) : null;
  }
  return (
    <ScrollView
      key={topicId}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tiles}>
      {articles.length === 0 &&
        [1, 2].map(key => <Card key={key} style={styles.tile} />)}
      {articles.slice(0, TILE_COUNT).map(article => (
        <ArticleTile key={article.id} article={article} />
      ))}
      <Card onPress={openTopic} style={[styles.tile, styles.seeAll]}>
        <IconDisc icon={ChevronRightIcon} />
        <AppText variant="label" color="accent">
          {t('reading.seeAll')}
        </AppText>
      </Card>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: {marginHorizontal: -LIST_PADDING},
  tiles: {flexGrow: 1, gap: 8, paddingHorizontal: LIST_PADDING},
  tile: {width: TILE_WIDTH, minHeight: 152},
  tileText: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  seeAll: {alignItems: 'center', justifyContent: 'center'},
});
