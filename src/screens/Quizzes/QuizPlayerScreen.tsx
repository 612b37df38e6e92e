import type {Quiz} from '@halqa/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PendingScreen} from '../../components/layout/PendingScreen';
import {
  initialProgress,
  QuizPlayer,
  type QuizProgress,
} from '../../components/quizzes/QuizPlayer';
import {useAppSelector, useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import {useDraft} from '../../hooks/useDraft';
import {useItem} from '../../hooks/useRouteQuery';
import type {ScreenProps} from '../../navigation/types';
import {selectOwnerId} from '../../store/selectors';
import {createId} from '../../utils/createId';
import {getProgressKey, queueAttempt} from './attempts';

type QuizRun = {quiz: Quiz; progress: QuizProgress};

function StoredQuizPlayer({
  latestQuiz,
  onQueued,
}: {
  latestQuiz: Quiz;
  onQueued: (attemptId: string) => void;
}) {
  const {sendQueue} = useServices();
  const {initialDraft, storeValues} = useDraft<QuizRun>(
    getProgressKey(latestQuiz.id),
  );
  // The run keeps its own copy of the quiz, so an edit cannot shift the answers.
  const [{quiz, progress}, setRun] = useState(
    initialDraft?.values ?? {quiz: latestQuiz, progress: initialProgress},
  );

  const submit = useAction(async () => {
    const id = createId();
    await queueAttempt(sendQueue, quiz.id, {
      id,
      version: quiz.version,
      answers: progress.answers,
    });
    onQueued(id);
  });

  function storeProgress(newProgress: QuizProgress) {
    const run = {quiz, progress: newProgress};
    setRun(run);
    storeValues(run);
  }

  return (
    <QuizPlayer
      quiz={quiz}
      progress={progress}
      onProgress={storeProgress}
      onSubmit={submit.run}
    />
  );
}

export function QuizPlayerScreen({
  navigation,
  route,
}: ScreenProps<'QuizPlayer'>) {
  const {t} = useTranslation();
  const {data: quiz, ...source} = useItem('quiz', route.params.id);
  const ownerId = useAppSelector(selectOwnerId);
  if (!quiz) {
    return <PendingScreen title={t('quizzes.quiz')} source={source} />;
  }
  return (
    <StoredQuizPlayer
      key={ownerId + quiz.id}
      latestQuiz={quiz}
      onQueued={attemptId => navigation.replace('QuizResult', {attemptId})}
    />
  );
}
