import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Card, Column} from '../../components/basics';
import {Cover} from '../../components/content/Cover';
import {NewspaperIcon} from '../../components/icons';
import {StackScreen} from '../../components/layout/StackScreen';
import {ItemList} from '../../components/lists/ItemList';
import {
  ListLanguageButton,
  ListLanguageNotice,
} from '../../components/lists/ListLanguageControls';
import {TopicChips} from '../../components/lists/TopicChips';
import {useList} from '../../hooks/useList';
import {useListLanguage} from '../../hooks/useListLanguage';
import {useTopics} from '../../hooks/useTopics';
import type {ScreenProps} from '../../navigation/types';
import {ArticleRow} from './ArticleRow';

export function TopicScreen({
  navigation,
  route: {params},
}: ScreenProps<'Topic'>) {
  const {t} = useTranslation();
  const listLanguage = useListLanguage();
  const topic = useTopics().findTopic(params.id ?? '');
  const filter = params.id ? {topic: params.id} : ({kind: 'article'} as const);
  const articles = useList('listArticles', {
    query: {locale: listLanguage.locale, ...filter},
  });
  return (
    <StackScreen
      title={t('reading.topics')}
      actions={<ListLanguageButton listLanguage={listLanguage} />}>
      <ItemList
        source={articles}
        items={articles.items}
        renderItem={article => <ArticleRow article={article} />}
        header={
          <>
            <TopicChips
              selected={params.id}
              onSelect={id => navigation.setParams({id})}
            />
            {topic && (
              <Card padding={0} gap={0}>
                <Cover
                  item={{id: topic.id, coverUrl: null}}
                  aspectRatio={3.4}
                />
                <Column gap={4} style={styles.introduction}>
                  <AppText
                    role="heading"
                    variant="title"
                    language={topic.language}>
                    {topic.name}
                  </AppText>
                  {topic.description ? (
                    <AppText color="inkSoft" language={topic.language}>
                      {topic.description}
                    </AppText>
                  ) : null}
                </Column>
              </Card>
            )}
            <ListLanguageNotice
              listLanguage={listLanguage}
              isFallback={articles.data?.fallback}
            />
          </>
        }
        empty={{
          icon: NewspaperIcon,
          title: t('reading.noArticles'),
          action: {label: t('common.goBack'), onPress: navigation.goBack},
        }}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({introduction: {padding: 16}});
