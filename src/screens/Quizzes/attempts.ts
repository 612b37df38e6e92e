import type {BestScore, RouteInput} from '@halqa/contract';
import {useAppSelector} from '../../context/services';
import {useRouteQuery} from '../../hooks/useRouteQuery';
import type {SendQueue} from '../../services/queue/sendQueue';
import {draftPrefixes} from '../../store/drafts';
import {selectActivity} from '../../store/selectors';

export function getProgressKey(quizId: string): string {
  return draftPrefixes.quizProgress + quizId;
}

export function queueAttempt(
  sendQueue: SendQueue,
  quizId: string,
  body: RouteInput<'createAttempt'>['body'],
) {
  return sendQueue.addItem({
    subjectId: body.id,
    request: {name: 'createAttempt', input: {params: {id: quizId}, body}},
    draft: {key: draftPrefixes.attempt + body.id, values: body},
    sourceDraftKey: getProgressKey(quizId),
  });
}

/** Counts this phone's latest attempts too: a guest has no others. */
export function useBestScores() {
  const storedScores = useRouteQuery('listMyBestScores', {}).data?.items ?? [];
  const recentScores = useAppSelector(selectActivity).recentAttempts.map(
    recent => recent.attempt,
  );
  return function findBestScore(quizId: string): BestScore | undefined {
    return [...storedScores, ...recentScores]
      .filter(score => score.quizId === quizId)
      .sort((first, second) => second.percentage - first.percentage)[0];
  };
}
