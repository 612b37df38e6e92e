import {useTranslation} from 'react-i18next';
import {useTopics} from '../../hooks/useTopics';
import type {ColorName} from '../../theme/palette';
import {ChipRow, Notice, type Choice} from '../basics';
import {Field, useField, type FieldProps} from './Field';

type RowProps = {color?: ColorName; scrollInset?: number};
type Props<Value> = FieldProps & RowProps & {choices: Choice<Value>[]};

export function ChipField<Value>({
  name,
  label,
  hint,
  choices,
  color,
  scrollInset,
}: Props<Value>) {
  const {value, setValue, frame} = useField<Value>(name);
  return (
    <Field {...frame} label={label} hint={hint}>
      <ChipRow
        choices={choices}
        selected={value}
        onSelect={setValue}
        color={color}
        scrollInset={scrollInset}
      />
    </Field>
  );
}

export function TopicField(rowProps: RowProps) {
  const {t} = useTranslation();
  const {topics, status, refresh} = useTopics();
  if (status === 'failed') {
    return (
      <Notice
        color="warn"
        text={t('common.topicsFailed')}
        action={{label: t('common.retry'), onPress: refresh}}
      />
    );
  }
  return (
    <ChipField
      name="topic"
      label={t('common.topic')}
      {...rowProps}
      choices={topics.map(topic => ({value: topic.id, label: topic.name}))}
    />
  );
}
