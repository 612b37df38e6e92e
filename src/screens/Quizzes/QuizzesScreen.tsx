import type {BestScore, Quiz} from '@halqa/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Badge,
  Card,
  Column,
  IconButton,
  Notice,
  Row,
} from '../../components/basics';
import {Cover} from '../../components/content/Cover';
import {
  CloudOffIcon,
  HistoryIcon,
  LightbulbIcon,
  TrophyIcon,
} from '../../components/icons';
import {TabScreen} from '../../components/layout/TabScreen';
import {
  ListLanguageButton,
  ListLanguageNotice,
} from '../../components/lists/ListLanguageControls';
import {TabList} from '../../components/lists/TabList';
import {getScoreColor} from '../../components/quizzes/ScoreRing';
import {useAppSelector, useServices} from '../../context/services';
import {useList} from '../../hooks/useList';
import {useListLanguage} from '../../hooks/useListLanguage';
import {usePermissionPrompt} from '../../hooks/usePermissionPrompt';
import type {ScreenProps} from '../../navigation/types';
import {selectActivity, selectDrafts, selectQueue} from '../../store/selectors';
import {getProgressKey, useBestScores} from './attempts';

function QuizCard({quiz, bestScore}: {quiz: Quiz; bestScore?: BestScore}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {items} = useServices();
  const isStarted = useAppSelector(
    state => getProgressKey(quiz.id) in selectDrafts(state),
  );
  const isQueued = useAppSelector(state =>
    selectQueue(state).some(
      ({request}) =>
        request.name === 'createAttempt' && request.input.params.id === quiz.id,
    ),
  );

  function openQuiz() {
    items.setItem('quiz', quiz);
    navigation.navigate('QuizPlayer', {id: quiz.id});
  }

  return (
    <Card padding={0} gap={0} onPress={openQuiz}>
      <Cover item={{id: quiz.id, coverUrl: null}} aspectRatio={3.4} />
      <Column gap={4} style={styles.content}>
        <Row isWrapping>
          {bestScore && (
            <Badge
              icon={TrophyIcon}
              color={getScoreColor(bestScore.percentage)}
              label={t('quizzes.best', {
                score: `${bestScore.score}/${bestScore.total}`,
              })}
            />
          )}
          {!bestScore && !isQueued && <Badge label={t('common.new')} />}
          {isQueued && (
            <Badge
              icon={CloudOffIcon}
              color="inkSoft"
              label={t('quizzes.resultPending')}
            />
          )}
          {isStarted && <Badge color="warn" label={t('quizzes.inProgress')} />}
          <AppText variant="meta" color="inkSoft">
            {t('quizzes.questions', {count: quiz.questionCount})}
          </AppText>
        </Row>
        <AppText variant="heading" language={quiz.language} numberOfLines={3}>
          {quiz.title}
        </AppText>
        {quiz.description ? (
          <AppText color="inkSoft" language={quiz.language} numberOfLines={3}>
            {quiz.description}
          </AppText>
        ) : null}
      </Column>
    </Card>
  );
}

export function QuizzesScreen({navigation}: ScreenProps<'Quizzes'>) {
  const {t} = useTranslation();
  const listLanguage = useListLanguage();
  const quizzes = useList('listQuizzes', {
    query: {locale: listLanguage.locale},
  });
  const findBestScore = useBestScores();
  const unseenAttempts = useAppSelector(selectActivity).recentAttempts.filter(
    recent => !recent.isSeen,
  );
  usePermissionPrompt();

  return (
    <TabScreen
      title={t('tabs.QuizzesTab')}
      actions={
        <>
          <ListLanguageButton listLanguage={listLanguage} />
          <IconButton
            icon={HistoryIcon}
            background="surface"
            label={t('quizzes.myResults')}
            onPress={() => navigation.navigate('MyResults')}
          />
        </>
      }>
      <TabList
        source={quizzes}
        items={quizzes.items}
        renderItem={quiz => (
          <QuizCard quiz={quiz} bestScore={findBestScore(quiz.id)} />
        )}
        header={
          <>
            <ListLanguageNotice
              listLanguage={listLanguage}
              isFallback={quizzes.data?.fallback}
            />
            {unseenAttempts.map(({attempt}) => (
              <Notice
                key={attempt.id}
                color="ok"
                icon={TrophyIcon}
                lead={t('quizzes.resultReady')}
                text={attempt.quizTitle}
                action={{
                  label: t('common.view'),
                  onPress: () =>
                    navigation.navigate('QuizResult', {attemptId: attempt.id}),
                }}
              />
            ))}
          </>
        }
        empty={{
          icon: LightbulbIcon,
          title: t('quizzes.empty'),
          message: t('quizzes.emptyMessage'),
          action: {
            label: t('reading.browsePosts'),
            onPress: () => navigation.navigate('Tabs', {screen: 'HomeTab'}),
          },
        }}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({content: {padding: 16, paddingTop: 12}});
