import {ArticleContent} from '../../../components/content/ArticleContent';
import {CoverScreen} from '../../../components/layout/CoverScreen';
import type {ScreenProps} from '../../../navigation/types';

export function ArticlePreviewScreen({route}: ScreenProps<'ArticlePreview'>) {
  return (
    <CoverScreen item={route.params.article}>
      <ArticleContent article={route.params.article} />
    </CoverScreen>
  );
}
