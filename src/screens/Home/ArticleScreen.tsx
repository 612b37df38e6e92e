import {getOtherLanguage, type Article} from '@halqa/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  Column,
  Divider,
  IconButton,
  SectionTitle,
} from '../../components/basics';
import {ArticleContent} from '../../components/content/ArticleContent';
import {ALargeSmallIcon} from '../../components/icons';
import {CoverScreen} from '../../components/layout/CoverScreen';
import {PendingScreen} from '../../components/layout/PendingScreen';
import {useList} from '../../hooks/useList';
import {useItem} from '../../hooks/useRouteQuery';
import {useTextSizeMenu} from '../../hooks/useTextSizeMenu';
import type {ScreenProps} from '../../navigation/types';
import {SaveButton, ShareButton} from './ArticleActions';
import {ArticleRow} from './ArticleRow';
import {TranslationButton} from './TranslationButton';

const RELATED_COUNT = 3;

function RelatedArticles({article: {id, topic, language}}: {article: Article}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {items} = useList('listArticles', {
    query: {locale: language, topic, limit: RELATED_COUNT + 1},
  });
  const relatedArticles = items
    .filter(item => item.id !== id)
    .slice(0, RELATED_COUNT);
  return (
    relatedArticles.length > 0 && (
      <Column gap={12}>
        <Divider />
        <SectionTitle
          title={t('reading.related')}
          action={{
            label: t('reading.seeAll'),
            onPress: () => navigation.navigate('Topic', {id: topic}),
          }}
        />
        {relatedArticles.map(item => (
          <ArticleRow key={item.id} article={item} />
        ))}
      </Column>
    )
  );
}

export function ArticleScreen({route}: ScreenProps<'Article'>) {
  const {t} = useTranslation();
  const {data: article, ...source} = useItem('article', route.params.id);
  const openTextSizeMenu = useTextSizeMenu();
  if (!article) {
    return <PendingScreen title={t('reading.kinds.article')} source={source} />;
  }
  const {translationId} = article;
  return (
    <CoverScreen
      item={article}
      actions={
        <>
          <IconButton
            icon={ALargeSmallIcon}
            background="scrim"
            label={t('reading.textSize')}
            onPress={openTextSizeMenu}
          />
          <SaveButton article={article} background="scrim" />
          <ShareButton article={article} background="scrim" />
        </>
      }>
      <ArticleContent article={article}>
        {translationId !== null && (
          <TranslationButton
            translationId={translationId}
            language={getOtherLanguage(article.language)}
          />
        )}
      </ArticleContent>
      <RelatedArticles article={article} />
    </CoverScreen>
  );
}
