import type {Article} from '@halqa/contract';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {CoverRow} from '../../components/content/CoverRow';
import {useFormats} from '../../hooks/useFormats';
import {joinDetails} from '../../i18n/formats';
import {SaveButton} from './ArticleActions';
import {useOpenArticle} from './useOpenArticle';

type Props = {article: Article};

export const ArticleRow = memo(function ArticleRowContent({article}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useFormats();
  return (
    <CoverRow
      item={article}
      details={joinDetails(
        formatDate(article.publishedAt, 'shortDate'),
        t('reading.minutes', {count: article.readingMinutes}),
      )}
      trailing={<SaveButton article={article} />}
      onPress={useOpenArticle(article)}
    />
  );
});
