import {getOtherLanguage, type Quiz} from '@halqa/contract';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../../components/basics';
import {LanguagesIcon} from '../../components/icons';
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

function TranslationButton({quiz: {translationId, language}}: {quiz: Quiz}) {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'QuizPlayer'>['navigation']>();
  return (
    translationId !== null && (
      <PillButton
        icon={LanguagesIcon}
        label={t('quizzes.inThisLanguage', {lng: getOtherLanguage(language)})}
        onPress={() => navigation.setParams({id: translationId})}
      />
    )
  );
}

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
  // A started run keeps its own copy of the quiz, so an edit cannot shift the answers.
  const [run, setRun] = useState(initialDraft?.values);
  const {quiz, progress} = run ?? {quiz: latestQuiz, progress: initialProgress};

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
    const newRun = {quiz, progress: newProgress};
    setRun(newRun);
    storeValues(newRun);
  }

  return (
    <QuizPlayer
      quiz={quiz}
      progress={progress}
      onProgress={storeProgress}
      onSubmit={submit.run}>
      {progress.questionIndex === 0 && <TranslationButton quiz={latestQuiz} />}
    </QuizPlayer>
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
