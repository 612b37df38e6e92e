import type {Language, Question} from '@halqa/contract';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {AppText, Button, Column, ProgressBar} from '../basics';
import {OptionRow} from '../forms/OptionRow';
import {ScrollBody} from '../layout/ScrollBody';
import {ButtonRow, StackScreen} from '../layout/StackScreen';

export type QuizProgress = {questionIndex: number; answers: number[]};
export const initialProgress: QuizProgress = {questionIndex: 0, answers: []};

type Props = PropsWithChildren<{
  quiz: {title: string; language: Language; questions: Question[]};
  progress: QuizProgress;
  onProgress: (progress: QuizProgress) => void;
  onSubmit: () => void;
}>;

const LONG_QUESTION_LENGTH = 120;

export function QuizPlayer({
  quiz: {title, language, questions},
  progress: {questionIndex, answers},
  onProgress,
  onSubmit,
  children,
}: Props) {
  const {t} = useTranslation();
  const question = questions[questionIndex];
  const isLongQuestion = (question?.text.length ?? 0) > LONG_QUESTION_LENGTH;
  const position = t('common.position', {
    index: questionIndex + 1,
    total: questions.length,
  });
  // Next needs an answer, so answers never has a gap.
  const isAnswered = questionIndex < answers.length;

  function showQuestion(index: number) {
    onProgress({questionIndex: index, answers});
    // A screen reader's focus stays on the button that was pressed.
    AccessibilityInfo.announceForAccessibility(questions[index]?.text ?? '');
  }

  function chooseOption(optionIndex: number) {
    const newAnswers = [...answers];
    newAnswers[questionIndex] = optionIndex;
    onProgress({questionIndex, answers: newAnswers});
  }

  return (
    <StackScreen
      isModal
      title={title}
      actions={
        <AppText
          variant="meta"
          color="inkSoft"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.position}>
          {position}
        </AppText>
      }
      footer={
        <ButtonRow>
          <Button
            isOutlined
            label={t('quizzes.back')}
            isDisabled={questionIndex === 0}
            onPress={() => showQuestion(questionIndex - 1)}
          />
          {questionIndex < questions.length - 1 ? (
            <Button
              label={t('common.next')}
              isDisabled={!isAnswered}
              onPress={() => showQuestion(questionIndex + 1)}
            />
          ) : (
            <Button
              label={t('quizzes.submit')}
              isDisabled={!isAnswered}
              onPress={onSubmit}
            />
          )}
        </ButtonRow>
      }>
      <View style={styles.progress}>
        <ProgressBar
          label={position}
          fraction={(questionIndex + 1) / questions.length}
        />
      </View>
      <ScrollBody key={questionIndex} gap={12} padding={20}>
        <AppText variant="label" color="accent">
          {t('quizzes.questionNumber', {number: questionIndex + 1})}
        </AppText>
        <AppText
          role="heading"
          variant={isLongQuestion ? 'heading' : 'title'}
          language={language}>
          {question?.text}
        </AppText>
        <Column gap={12} role="radiogroup" style={styles.options}>
          {question?.options.map((option, index) => (
            <OptionRow
              key={index}
              label={option}
              language={language}
              isSelected={answers[questionIndex] === index}
              onPress={() => chooseOption(index)}
            />
          ))}
        </Column>
        {children}
      </ScrollBody>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  position: {paddingHorizontal: 8},
  progress: {paddingHorizontal: 20, paddingTop: 16, paddingBottom: 8},
  options: {flexGrow: 1, marginVertical: 12},
});
