import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {Button, IconButton} from '../../components/basics';
import {FeatherIcon, LifeBuoyIcon, SearchIcon} from '../../components/icons';
import {TabScreen} from '../../components/layout/TabScreen';
import {FeedList} from '../../components/lists/FeedList';
import {
  ListLanguageButton,
  ListLanguageNotice,
} from '../../components/lists/ListLanguageControls';
import {TopicChips} from '../../components/lists/TopicChips';
import {StoryCard} from '../../components/stories/StoryCard';
import {useBottomInset, useHiddenFraction} from '../../context/bars';
import {useList} from '../../hooks/useList';
import {useListLanguage} from '../../hooks/useListLanguage';
import {useMemberNavigation} from '../../hooks/useMemberNavigation';
import type {ScreenProps} from '../../navigation/types';
import {radius, TAB_BAR_HEIGHT} from '../../theme/metrics';

const FLOATING_BUTTON_SPACE = 68;

export function StoriesScreen({navigation}: ScreenProps<'Stories'>) {
  const {t} = useTranslation();
  const listLanguage = useListLanguage();
  const [topic, setTopic] = useState<string>();
  const stories = useList('listStories', {
    query: {locale: listLanguage.locale, topic},
  });
  const openAsMember = useMemberNavigation();
  const hiddenFraction = useHiddenFraction();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: TAB_BAR_HEIGHT * hiddenFraction.get()}],
  }));

  return (
    <TabScreen
      title={t('tabs.StoriesTab')}
      actions={
        <>
          <ListLanguageButton listLanguage={listLanguage} />
          <IconButton
            icon={LifeBuoyIcon}
            background="surface"
            label={t('help.title')}
            onPress={() => navigation.navigate('Help')}
          />
          <IconButton
            icon={SearchIcon}
            background="surface"
            label={t('search.title')}
            onPress={() => navigation.navigate('Search')}
          />
        </>
      }>
      <FeedList
        listKey={`${listLanguage.locale}:${topic}`}
        source={stories}
        items={stories.items}
        renderItem={story => <StoryCard story={story} />}
        getPillLabel={count => t('stories.newStories', {count})}
        pillColor="story"
        bottomInset={FLOATING_BUTTON_SPACE}
        header={
          <>
            <ListLanguageNotice
              listLanguage={listLanguage}
              isFallback={stories.data?.fallback}
            />
            <TopicChips color="story" selected={topic} onSelect={setTopic} />
          </>
        }
        empty={{
          icon: FeatherIcon,
          color: 'story',
          title: t('stories.empty'),
          message: t('stories.emptyMessage'),
        }}
      />
      <Animated.View
        style={[styles.floating, {bottom: useBottomInset() + 16}, slideStyle]}>
        <Button
          icon={FeatherIcon}
          color="story"
          label={t('stories.share')}
          style={styles.shareButton}
          onPress={() => openAsMember('story', 'StoryComposer', {})}
        />
      </Animated.View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  floating: {position: 'absolute', end: 16, maxWidth: '85%'},
  shareButton: {
    paddingHorizontal: 20,
    borderRadius: radius.round,
    boxShadow: '0 4px 16px #00000055',
  },
});
