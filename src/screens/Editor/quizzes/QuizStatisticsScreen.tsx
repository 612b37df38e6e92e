import {getPercentage} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {AppText, Card, ProgressBar} from '../../../components/basics';
import {ChartBarIcon} from '../../../components/icons';
import {PendingScreen} from '../../../components/layout/PendingScreen';
import {ButtonRow, StackScreen} from '../../../components/layout/StackScreen';
import {ItemList} from '../../../components/lists/ItemList';
import {getScoreColor} from '../../../components/quizzes/ScoreRing';
import {useRouteQuery} from '../../../hooks/useRouteQuery';
import {formatNumber} from '../../../i18n/formats';
import type {ScreenProps} from '../../../navigation/types';

function Total({value, label}: {value: number; label: string}) {
  return (
    <Card gap={0}>
      <AppText variant="display" color="accent">
        {formatNumber(value)}
      </AppText>
      <AppText variant="meta" color="inkSoft">
        {label}
      </AppText>
    </Card>
  );
}

export function QuizStatisticsScreen({
  route: {params},
}: ScreenProps<'QuizStatistics'>) {
  const {t} = useTranslation();
  const {data, ...source} = useRouteQuery('getQuizStatistics', {params});
  if (!data) {
    return <PendingScreen title={t('quizEditor.statistics')} source={source} />;
  }
  const hasAttempts = data.attemptCount > 0;
  return (
    <StackScreen title={t('quizEditor.statistics')}>
      <ItemList
        source={source}
        items={hasAttempts ? data.questions : []}
        renderItem={({text, correctCount, answerCount}, index) => {
          const percentage =
            answerCount > 0 ? getPercentage(correctCount, answerCount) : 0;
          const label =
            answerCount > 0
              ? t('quizEditor.rightFirstTime', {
                  percentage,
                  correctCount,
                  answerCount,
                })
              : t('quizEditor.notAnswered');
          return (
            <Card>
              <AppText
                variant="label"
                language={data.language}>{`${index + 1}. ${text}`}</AppText>
              <ProgressBar
                label={label}
                fraction={percentage / 100}
                color={getScoreColor(percentage)}
              />
              <AppText variant="meta" color="inkSoft">
                {label}
              </AppText>
            </Card>
          );
        }}
        header={
          <>
            <AppText
              role="heading"
              variant="heading"
              language={data.language}
              numberOfLines={3}>
              {data.title}
            </AppText>
            <ButtonRow>
              <Total value={data.memberCount} label={t('quizEditor.members')} />
              <Total
                value={data.attemptCount}
                label={t('quizEditor.attempts')}
              />
            </ButtonRow>
            <AppText variant="meta" color="inkSoft">
              {t('quizEditor.guestsNotCounted')}
            </AppText>
          </>
        }
        empty={{
          icon: ChartBarIcon,
          title: t('quizEditor.noAttempts'),
          message: t('quizEditor.noAttemptsMessage'),
        }}
      />
    </StackScreen>
  );
}
