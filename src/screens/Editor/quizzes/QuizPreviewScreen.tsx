import {scoreAnswers, type QuizResult} from '@halqa/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  initialProgress,
  QuizPlayer,
} from '../../../components/quizzes/QuizPlayer';
import {QuizReview} from '../../../components/quizzes/QuizReview';
import type {ScreenProps} from '../../../navigation/types';

export function QuizPreviewScreen({
  route: {params: quiz},
}: ScreenProps<'QuizPreview'>) {
  const {t} = useTranslation();
  const [progress, setProgress] = useState(initialProgress);
  const [result, setResult] = useState<QuizResult>();

  function showResult() {
    setResult(scoreAnswers(quiz.questions, progress.answers));
    setProgress(initialProgress);
  }

  return result ? (
    <QuizReview
      result={result}
      title={quiz.title}
      language={quiz.language}
      headline={t('editor.preview')}
      onRetry={() => setResult(undefined)}
    />
  ) : (
    <QuizPlayer
      quiz={quiz}
      progress={progress}
      onProgress={setProgress}
      onSubmit={showResult}
    />
  );
}
