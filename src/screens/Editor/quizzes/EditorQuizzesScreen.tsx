import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/basics';
import {CoverRow} from '../../../components/content/CoverRow';
import {ChartBarIcon, LightbulbIcon} from '../../../components/icons';
import {useList} from '../../../hooks/useList';
import type {ScreenProps} from '../../../navigation/types';
import {EditorListScreen} from '../lists/EditorListScreen';
import {getPublicationBadge} from '../lists/publicationBadge';
import {useListFilters} from '../lists/useListFilters';
import {quizKind} from './quizKind';

export function EditorQuizzesScreen({
  navigation,
}: ScreenProps<'EditorQuizzes'>) {
  const {t} = useTranslation();
  const {query, ...filterProps} = useListFilters([
    getPublicationBadge(t, 'draft'),
    getPublicationBadge(t, 'published'),
  ]);
  return (
    <EditorListScreen
      {...filterProps}
      title={t('tabs.QuizzesTab')}
      icon={LightbulbIcon}
      newLabel={t('quizEditor.new')}
      emptyMessage={t('editor.emptyMessages.quizzes')}
      editorScreen="QuizEditor"
      draftPrefix={quizKind.draftPrefix}
      list={useList('listEditorQuizzes', {query})}
      renderItem={quiz => (
        <CoverRow
          item={{...quiz, coverUrl: null}}
          badge={getPublicationBadge(t, quiz.status)}
          details={t('quizzes.questions', {count: quiz.questionCount})}
          trailing={
            quiz.publishedAt !== null && (
              <IconButton
                icon={ChartBarIcon}
                color="accent"
                label={`${t('quizEditor.statistics')}: ${quiz.title}`}
                onPress={() =>
                  navigation.navigate('QuizStatistics', {id: quiz.id})
                }
              />
            )
          }
          onPress={() => navigation.navigate('QuizEditor', {id: quiz.id})}
        />
      )}
    />
  );
}
