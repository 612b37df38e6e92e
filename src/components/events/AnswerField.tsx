import {
  countCharacters,
  limits,
  type Answer,
  type FormField,
  type Language,
} from '@halqa/contract';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {formatNumber} from '../../i18n/formats';
import {Column} from '../basics';
import {Field, useField, type FieldProps} from '../forms/Field';
import {OptionRow} from '../forms/OptionRow';
import {TextField} from '../forms/TextField';
import {ButtonRow} from '../layout/StackScreen';

type Props = {field: FormField; language: Language};

// The iOS number pads have no minus sign.
const NUMBER_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function LongTextField(props: FieldProps) {
  const {t} = useTranslation();
  const length = countCharacters(String(useWatch({name: props.name}) ?? ''));
  return (
    <TextField
      {...props}
      multiline
      minHeight={96}
      hint={t('common.position', {
        index: formatNumber(length),
        total: formatNumber(limits.longTextLength),
      })}
    />
  );
}

function ChoiceField({
  field,
  name,
  ...labelProps
}: FieldProps & {field: FormField}) {
  const {t} = useTranslation();
  const {value, setValue, frame} = useField<Answer | null | undefined>(name);
  const isMulti = field.type === 'multi';
  const options =
    field.type === 'yesNo'
      ? [
          {id: true, label: t('common.yes')},
          {id: false, label: t('common.no')},
        ]
      : field.options;
  const isSelected = (id: string | boolean) => [value].flat().includes(id);

  function toggleOption(id: string | boolean) {
    if (isMulti) {
      setValue(
        field.options
          .map(option => option.id)
          .filter(optionId => isSelected(optionId) !== (optionId === id)),
      );
    } else {
      setValue(isSelected(id) && !field.required ? null : id);
    }
  }

  const rows = options.map(({id, label}) => (
    <OptionRow
      key={String(id)}
      role={isMulti ? 'checkbox' : 'radio'}
      label={label}
      isSelected={isSelected(id)}
      onPress={() => toggleOption(id)}
    />
  ));
  return (
    <Field {...frame} {...labelProps}>
      <Column
        gap={8}
        role={isMulti ? 'group' : 'radiogroup'}
        aria-label={field.label}>
        {field.type === 'yesNo' ? <ButtonRow>{rows}</ButtonRow> : rows}
      </Column>
    </Field>
  );
}

export function AnswerField({field, language}: Props) {
  const props = {
    name: field.id,
    label: field.required ? `${field.label} *` : field.label,
    labelLanguage: language,
  };
  switch (field.type) {
    case 'text':
      return <TextField {...props} />;
    case 'longText':
      return <LongTextField {...props} />;
    case 'number':
      return <TextField {...props} keyboardType={NUMBER_KEYBOARD} />;
    default:
      return <ChoiceField {...props} field={field} />;
  }
}
