import {limits, type EditorQuestion, type Language} from '@halqa/contract';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Icon,
  IconButton,
  TextButton,
  Touchable,
} from '../../../components/basics';
import {Field} from '../../../components/forms/Field';
import {TextBox} from '../../../components/forms/TextField';
import {
  CircleCheckIcon,
  CircleIcon,
  PlusIcon,
  XIcon,
} from '../../../components/icons';
import {TOUCH_TARGET} from '../../../theme/metrics';
import {replaceAt} from '../../../utils/arrays';
import type {ItemEditorProps} from '../forms/ListBuilder';

export function removeOption(
  question: EditorQuestion,
  index: number,
): EditorQuestion {
  const remainingIndexes = replaceAt([...question.options.keys()], index);
  const correctIndex = remainingIndexes.indexOf(question.correctIndex ?? -1);
  return {
    ...question,
    options: replaceAt(question.options, index),
    correctIndex: correctIndex < 0 ? null : correctIndex,
  };
}

export function QuestionEditor({
  item: question,
  onChange,
  getError,
}: ItemEditorProps<EditorQuestion>) {
  const {t} = useTranslation();
  const language: Language = useWatch({name: 'language'});
  const {options, correctIndex} = question;

  function renderTextBox(name: 'text' | 'explanation', label: string) {
    return (
      <Field label={label} error={getError(name)}>
        <TextBox
          aria-label={label}
          multiline
          minHeight={76}
          language={language}
          value={question[name] ?? ''}
          onChangeText={text => onChange({...question, [name]: text})}
          hasError={Boolean(getError(name))}
        />
      </Field>
    );
  }

  function renderOption(option: string, index: number) {
    const number = index + 1;
    const error = getError(`options.${index}`);
    const isCorrect = index === correctIndex;
    return (
      <Field key={index} error={error}>
        <TextBox
          aria-label={t('editor.option', {number})}
          placeholder={t('editor.option', {number})}
          language={language}
          value={option}
          onChangeText={text =>
            onChange({...question, options: replaceAt(options, index, text)})
          }
          hasError={Boolean(error)}
          leading={
            <Touchable
              role="radio"
              aria-checked={isCorrect}
              aria-label={t('quizEditor.markCorrect', {number})}
              onPress={() => onChange({...question, correctIndex: index})}
              style={styles.marker}>
              <Icon
                icon={isCorrect ? CircleCheckIcon : CircleIcon}
                color={isCorrect ? 'ok' : 'inkSoft'}
                size={22}
              />
            </Touchable>
          }
          trailing={
            options.length > limits.minOptionsPerQuestion && (
              <IconButton
                icon={XIcon}
                color="inkSoft"
                label={t('editor.removeOption', {number})}
                onPress={() => onChange(removeOption(question, index))}
              />
            )
          }
        />
      </Field>
    );
  }

  return (
    <>
      {renderTextBox('text', t('editor.question'))}
      <Field
        label={t('quizEditor.options')}
        error={getError('options') ?? getError('correctIndex')}>
        {options.map(renderOption)}
        {options.length < limits.maxOptionsPerQuestion && (
          <TextButton
            icon={PlusIcon}
            label={t('editor.addOption')}
            onPress={() => onChange({...question, options: [...options, '']})}
          />
        )}
      </Field>
      {renderTextBox('explanation', t('quizEditor.explanation'))}
    </>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
