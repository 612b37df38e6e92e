import type {Language, QuizResult} from '@halqa/contract';
import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Button, Card, Column, Notice} from '../basics';
import {CheckIcon, RotateCcwIcon, XIcon} from '../icons';
import {ScrollBody} from '../layout/ScrollBody';
import {ButtonRow, StackScreen} from '../layout/StackScreen';
import {ScoreRing} from './ScoreRing';

type Props = PropsWithChildren<{
  result: QuizResult;
  title: string;
  language: Language;
  headline: string;
  onRetry: () => void;
}>;

export function QuizReview({
  result: {score, total, percentage, questions},
  title,
  language,
  headline,
  onRetry,
  children,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <StackScreen
      isModal
      title={t('quizzes.resultTitle')}
      footer={
        <ButtonRow>
          <Button
            isOutlined
            icon={RotateCcwIcon}
            label={t('quizzes.retry')}
            onPress={onRetry}
          />
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </ButtonRow>
      }>
      <ScrollBody gap={12} padding={12}>
        <Card gap={12} padding={24} style={styles.summary}>
          <ScoreRing percentage={percentage} size={132}>
            <AppText
              variant={total < 100 ? 'display' : 'title'}
              language="en"
              isCentered
              maxFontSizeMultiplier={1}>{`${score}/${total}`}</AppText>
            <AppText
              variant="label"
              language="en"
              color="inkSoft"
              isCentered
              maxFontSizeMultiplier={1}>{`${percentage}%`}</AppText>
          </ScoreRing>
          <Column gap={4} style={styles.caption}>
            <AppText variant="heading" isCentered>
              {headline}
            </AppText>
            <AppText
              color="inkSoft"
              language={language}
              isCentered
              numberOfLines={3}>
              {title}
            </AppText>
          </Column>
        </Card>
        {children}
        {questions.map(
          ({text, options, chosenIndex, correctIndex, explanation}, index) => {
            const isCorrect = chosenIndex === correctIndex;
            return (
              <Card key={index}>
                <AppText
                  variant="action"
                  weight="bold"
                  language={language}>{`${index + 1}. ${text}`}</AppText>
                {!isCorrect && (
                  <Notice
                    color="danger"
                    icon={XIcon}
                    text={t('quizzes.yourAnswer', {
                      answer: options[chosenIndex],
                    })}
                  />
                )}
                <Notice
                  color="ok"
                  icon={CheckIcon}
                  text={t(
                    isCorrect
                      ? 'quizzes.yourAnswerIsCorrect'
                      : 'quizzes.correctAnswer',
                    {answer: options[correctIndex]},
                  )}
                />
                {explanation ? (
                  <AppText color="inkSoft" scale={0.93} language={language}>
                    {explanation}
                  </AppText>
                ) : null}
              </Card>
            );
          },
        )}
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center'},
  caption: {alignSelf: 'stretch'},
});
