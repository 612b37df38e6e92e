import type {SearchResult} from '@halqa/contract';
import {StoryCard} from '../../components/stories/StoryCard';
import {ArticleRow} from './ArticleRow';

type Props = {result: SearchResult};

export function ResultRow({result: {article, story}}: Props) {
  return article ? (
    <ArticleRow article={article} />
  ) : (
    story && <StoryCard story={story} />
  );
}
