import type {Article} from '@halqa/contract';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, Mark, SectionTitle} from '../../components/basics';
import {NewspaperIcon, SearchIcon} from '../../components/icons';
import {TabScreen} from '../../components/layout/TabScreen';
import {FeedList} from '../../components/lists/FeedList';
import {ListLanguageNotice} from '../../components/lists/ListLanguageControls';
import {TopicChips} from '../../components/lists/TopicChips';
import {useFormats} from '../../hooks/useFormats';
import {useList} from '../../hooks/useList';
import {useListLanguage} from '../../hooks/useListLanguage';
import type {ScreenProps} from '../../navigation/types';
import {ArticleStrip} from './ArticleStrip';
import {BellButton} from './BellButton';
import {PostCard} from './PostCard';
import {useCurrentMinute} from './useCurrentMinute';

const NEW_POST_CHECK_INTERVAL_MS = 5 * 60_000;

export function HomeScreen({navigation}: ScreenProps<'Home'>) {
  const {t} = useTranslation();
  const {formatDate, formatDay, formatTimeAgo} = useFormats();
  const now = useCurrentMinute();
  const listLanguage = useListLanguage();
  const {locale, isSwitched, toggleLanguage} = listLanguage;
  const [topic, setTopic] = useState<string>();
  const posts = useList(
    'listArticles',
    {query: {locale, kind: 'post'}},
    {getRefetchInterval: () => NEW_POST_CHECK_INTERVAL_MS},
  );
  const articles = useList('listArticles', {
    query: {locale, kind: 'article', topic},
  });

  function renderPost(post: Article, previousPost: Article | undefined) {
    const day = moment(post.publishedAt);
    const languageAction =
      previousPost || isSwitched || posts.data?.fallback
        ? undefined
        : {label: t('language.inOther'), onPress: toggleLanguage};
    return (
      <>
        {!(previousPost && day.isSame(previousPost.publishedAt, 'day')) && (
          <SectionTitle
            title={formatDay(day, 'weekdayAndDate')}
            action={languageAction}
          />
        )}
        <PostCard
          post={post}
          dateLabel={
            day.isSame(now, 'day')
              ? formatTimeAgo(post.publishedAt)
              : formatDate(day, 'shortDate')
          }
        />
      </>
    );
  }

  return (
    <TabScreen
      title={t('common.appName')}
      leading={<Mark size={30} />}
      actions={
        <>
          <IconButton
            icon={SearchIcon}
            background="surface"
            label={t('search.title')}
            onPress={() => navigation.navigate('Search')}
          />
          <BellButton />
        </>
      }>
      <FeedList
        listKey={locale}
        source={{
          ...posts,
          refresh: () => Promise.all([posts.refresh(), articles.refresh()]),
        }}
        items={posts.items}
        renderItem={renderPost}
        getPillLabel={count => t('reading.newPosts', {count})}
        header={
          <>
            <ListLanguageNotice
              listLanguage={listLanguage}
              isFallback={posts.data?.fallback || articles.data?.fallback}
            />
            <TopicChips selected={topic} onSelect={setTopic} />
            <ArticleStrip
              articles={articles.items}
              status={articles.status}
              topicId={topic}
            />
          </>
        }
        empty={{
          icon: NewspaperIcon,
          title: t('reading.noPosts'),
          message: t('reading.noPostsMessage'),
          action: {
            label: t('reading.readStories'),
            onPress: () => navigation.navigate('Tabs', {screen: 'StoriesTab'}),
          },
        }}
      />
    </TabScreen>
  );
}
