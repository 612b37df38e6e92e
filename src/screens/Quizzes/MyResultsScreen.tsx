import type {Attempt} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {AppText, Card, Column, Icon, Row} from '../../components/basics';
import {ChevronRightIcon, TrophyIcon} from '../../components/icons';
import {StackScreen} from '../../components/layout/StackScreen';
import {ItemList} from '../../components/lists/ItemList';
import {ScoreRing} from '../../components/quizzes/ScoreRing';
import {useAppSelector, useMember, useServices} from '../../context/services';
import {useFormats} from '../../hooks/useFormats';
import {useList} from '../../hooks/useList';
import {joinDetails} from '../../i18n/formats';
import type {ScreenProps} from '../../navigation/types';
import {selectActivity} from '../../store/selectors';

export function MyResultsScreen({navigation}: ScreenProps<'MyResults'>) {
  const {t} = useTranslation();
  const {sendQueue} = useServices();
  const {formatDate} = useFormats();
  const isMember = useMember() !== null;
  const storedAttempts = useList('listMyAttempts', {});
  const {recentAttempts} = useAppSelector(selectActivity);

  function renderAttempt({
    id,
    quizTitle,
    language,
    score,
    total,
    percentage,
    finishedAt,
  }: Attempt) {
    return (
      <Card
        padding={12}
        onPress={() => navigation.navigate('QuizResult', {attemptId: id})}>
        <Row gap={12}>
          <ScoreRing percentage={percentage} size={56}>
            <AppText
              variant="caption"
              maxFontSizeMultiplier={1}>{`${percentage}%`}</AppText>
          </ScoreRing>
          <Column isFlexible>
            <AppText variant="action" language={language} numberOfLines={2}>
              {quizTitle}
            </AppText>
            <AppText variant="meta" color="inkSoft">
              {joinDetails(
                t('quizzes.correctCount', {score, total}),
                formatDate(finishedAt, 'dateAndTime'),
              )}
            </AppText>
          </Column>
          <Icon icon={ChevronRightIcon} size={18} />
        </Row>
      </Card>
    );
  }

  return (
    <StackScreen title={t('quizzes.myResults')}>
      <ItemList
        source={
          isMember
            ? storedAttempts
            : {status: 'ready', refresh: sendQueue.sendAll}
        }
        items={
          storedAttempts.data?.items ??
          recentAttempts.map(recent => recent.attempt)
        }
        renderItem={renderAttempt}
        empty={{
          icon: TrophyIcon,
          title: t('quizzes.noResults'),
          message: t('quizzes.noResultsMessage'),
          action: {label: t('quizzes.browse'), onPress: navigation.goBack},
        }}
      />
    </StackScreen>
  );
}
