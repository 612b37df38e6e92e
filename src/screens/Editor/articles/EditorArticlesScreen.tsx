import {
  articleKinds,
  languages,
  type ArticleKind,
  type EditorArticle,
  type Language,
} from '@halqa/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {ChipRow} from '../../../components/basics';
import {CoverRow} from '../../../components/content/CoverRow';
import {NewspaperIcon} from '../../../components/icons';
import {LIST_PADDING} from '../../../components/lists/ItemList';
import {useFormats} from '../../../hooks/useFormats';
import {useList} from '../../../hooks/useList';
import {joinDetails} from '../../../i18n/formats';
import type {ScreenProps} from '../../../navigation/types';
import {EditorListScreen} from '../lists/EditorListScreen';
import {getPublicationBadge} from '../lists/publicationBadge';
import {useListFilters} from '../lists/useListFilters';
import {articleKind} from './articleKind';

const STATES = ['draft', 'scheduled', 'published'] as const;

export function EditorArticlesScreen({
  navigation,
}: ScreenProps<'EditorArticles'>) {
  const {t} = useTranslation();
  const {formatDate} = useFormats();
  const {query, filters, isFiltered} = useListFilters(
    STATES.map(state => getPublicationBadge(t, state)),
  );
  const [kind, setKind] = useState<ArticleKind>();
  const [language, setLanguage] = useState<Language>();

  function renderArticle(article: EditorArticle) {
    const date = article.publishedAt ?? article.updatedAt;
    const isScheduled = article.status === 'published' && article.isScheduled;
    return (
      <CoverRow
        item={article}
        badge={getPublicationBadge(
          t,
          isScheduled ? 'scheduled' : article.status,
        )}
        details={joinDetails(
          t(`reading.kinds.${article.kind}`),
          formatDate(date, isScheduled ? 'dateAndTime' : 'shortDate'),
        )}
        onPress={() => navigation.navigate('ArticleEditor', {id: article.id})}
      />
    );
  }

  return (
    <EditorListScreen
      title={t('articleEditor.listTitle')}
      icon={NewspaperIcon}
      newLabel={t('articleEditor.newPost')}
      emptyMessage={t('editor.emptyMessages.articles')}
      editorScreen="ArticleEditor"
      draftPrefix={articleKind.draftPrefix}
      list={useList('listEditorArticles', {query: {...query, kind, language}})}
      renderItem={renderArticle}
      isFiltered={isFiltered || Boolean(kind ?? language)}
      filters={
        <>
          {filters}
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.filterScroller}
            contentContainerStyle={styles.filters}>
            <ChipRow
              choices={articleKinds.map(value => ({
                value,
                label: t(`reading.kinds.${value}`),
              }))}
              selected={kind}
              onSelect={value => setKind(value === kind ? undefined : value)}
            />
            <ChipRow
              choices={languages.map(value => ({
                value,
                label: t(`language.names.${value}`),
              }))}
              selected={language}
              onSelect={value =>
                setLanguage(value === language ? undefined : value)
              }
            />
          </ScrollView>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  filterScroller: {marginHorizontal: -LIST_PADDING, marginVertical: -4},
  filters: {flexGrow: 1, gap: 16, paddingHorizontal: LIST_PADDING},
});
