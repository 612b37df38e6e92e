import type {Article} from '@halqa/contract';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormats} from '../../hooks/useFormats';
import {useTopics} from '../../hooks/useTopics';
import {joinDetails} from '../../i18n/formats';
import {AppText, Badge, Row} from '../basics';
import {Markdown} from './Markdown';

type Props = PropsWithChildren<{article: Article}>;

export function TopicBadge({topicId}: {topicId: string}) {
  const topic = useTopics().findTopic(topicId);
  return topic && <Badge label={topic.name} />;
}

/** The reader's view of an article, which is also the editor's preview. */
export function ArticleContent({article, children}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useFormats();
  return (
    <>
      <Row isWrapping>
        <TopicBadge topicId={article.topic} />
        <AppText variant="meta" color="inkSoft">
          {joinDetails(
            formatDate(article.publishedAt, 'fullDate'),
            t('reading.minutes', {count: article.readingMinutes}),
          )}
        </AppText>
      </Row>
      <AppText
        role="heading"
        variant="title"
        scale={1.15}
        language={article.language}>
        {article.title}
      </AppText>
      {children}
      <Markdown source={article.body} language={article.language} />
    </>
  );
}
