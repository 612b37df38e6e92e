import type {Attempt} from '@halqa/contract';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Notice} from '../../components/basics';
import {CloudOffIcon, HourglassIcon, UserIcon} from '../../components/icons';
import {PendingScreen} from '../../components/layout/PendingScreen';
import {ScrollBody} from '../../components/layout/ScrollBody';
import {StackScreen} from '../../components/layout/StackScreen';
import {EmptyState} from '../../components/lists/EmptyState';
import {QuizReview} from '../../components/quizzes/QuizReview';
import {useOverlays} from '../../context/overlays';
import {useAppSelector, useServices} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import {useList} from '../../hooks/useList';
import {useMemberAction} from '../../hooks/useMemberAction';
import type {ScreenProps} from '../../navigation/types';
import {updateActivity, type RecentAttempt} from '../../store/activity';
import {
  selectActivity,
  selectOwnerId,
  selectQueue,
} from '../../store/selectors';
import {GUEST_ID} from '../../store/session';
import {queueAttempt, useBestScores} from './attempts';

function getHeadlineKey(percentage: number, isBest: boolean) {
  if (percentage === 100) {
    return 'quizzes.perfect';
  }
  return isBest && percentage > 0
    ? 'quizzes.bestSoFar'
    : 'quizzes.keepLearning';
}

export function QuizResultScreen({
  navigation,
  route,
}: ScreenProps<'QuizResult'>) {
  const {t} = useTranslation();
  const {store, sendQueue} = useServices();
  const {showToast} = useOverlays();
  const {attemptId} = route.params;
  const runAsMember = useMemberAction();
  const findBestScore = useBestScores();
  const ownerId = useAppSelector(selectOwnerId);
  const {recentAttempts} = useAppSelector(selectActivity);
  const queueItem = useAppSelector(selectQueue).find(
    item => item.subjectId === attemptId,
  );
  const recent = recentAttempts.find(
    candidate => candidate.attempt.id === attemptId,
  );
  const storedAttempt = useList('listMyAttempts', {}).items.find(
    candidate => candidate.id === attemptId,
  );
  // Signing in hides the guest's activity before the account has its own copy.
  const [attemptToSave, setAttemptToSave] = useState<Attempt>();
  const attempt = recent?.attempt ?? storedAttempt ?? attemptToSave;

  // The screen stays mounted while it closes, and a result can arrive then.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && recent && !recent.isSeen) {
      store.dispatch(
        updateActivity({
          ownerId,
          recentAttempts: recentAttempts.map(other =>
            other === recent ? {...other, isSeen: true} : other,
          ),
        }),
      );
    }
  }, [store, isFocused, ownerId, recent, recentAttempts]);

  const saveToAccount = useAction(async (guestAttempt: RecentAttempt) => {
    const {id, quizId, questions} = guestAttempt.attempt;
    await queueAttempt(sendQueue, quizId, {
      id,
      version: guestAttempt.quizVersion,
      answers: questions.map(question => question.chosenIndex),
    });
    store.dispatch(
      updateActivity({
        ownerId: GUEST_ID,
        recentAttempts: recentAttempts.filter(other => other.attempt.id !== id),
      }),
    );
    showToast(t('quizzes.savedToAccount'));
  });

  function signInAndSave(guestAttempt: RecentAttempt) {
    setAttemptToSave(guestAttempt.attempt);
    runAsMember('quiz', () => saveToAccount.run(guestAttempt));
  }

  if (attempt) {
    const isBest =
      attempt.percentage >= (findBestScore(attempt.quizId)?.percentage ?? 0);
    return (
      <QuizReview
        result={attempt}
        title={attempt.quizTitle}
        language={attempt.language}
        headline={t(getHeadlineKey(attempt.percentage, isBest))}
        onRetry={() => navigation.replace('QuizPlayer', {id: attempt.quizId})}>
        {recent && ownerId === GUEST_ID && (
          <Notice
            color="accent"
            icon={UserIcon}
            text={t('quizzes.signInToSave')}
            action={{
              label: t('auth.signIn'),
              onPress: () => signInAndSave(recent),
            }}
          />
        )}
      </QuizReview>
    );
  }
  if (!queueItem) {
    return (
      <PendingScreen
        title={t('quizzes.resultTitle')}
        source={{status: 'ready', refresh: sendQueue.sendAll}}
      />
    );
  }
  return (
    <StackScreen
      isModal
      title={t('quizzes.resultTitle')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <ScrollBody>
        {queueItem.lastErrorCode ? (
          <EmptyState
            icon={CloudOffIcon}
            color="warn"
            title={t('quizzes.resultWhenOnline')}
            message={t('quizzes.answersKept')}
          />
        ) : (
          <EmptyState icon={HourglassIcon} title={t('quizzes.scoring')} />
        )}
      </ScrollBody>
    </StackScreen>
  );
}
