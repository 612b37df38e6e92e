import {
  fieldTypes,
  hasOptions,
  limits,
  type EditorFormField,
  type FieldType,
} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {ChipRow, TextButton} from '../../../components/basics';
import {Field} from '../../../components/forms/Field';
import {OptionRow} from '../../../components/forms/OptionRow';
import {PlusIcon} from '../../../components/icons';
import {replaceAt, swapWithNext} from '../../../utils/arrays';
import {createId} from '../../../utils/createId';
import type {ItemEditorProps} from '../forms/ListBuilder';
import {LocalizedBoxes} from '../forms/LocalizedField';
import {OptionEditor} from './OptionEditor';

const createOption = () => ({id: createId(), label: {}});

export function FieldEditor({
  item: field,
  onChange,
  getError,
}: ItemEditorProps<EditorFormField>) {
  const {t} = useTranslation();
  const {options} = field;
  const setOptions = (newOptions: typeof options) =>
    onChange({...field, options: newOptions});

  function selectType(type: FieldType) {
    onChange({
      ...field,
      type,
      options:
        hasOptions(type) && options.length === 0
          ? [createOption(), createOption()]
          : options,
    });
  }

  return (
    <>
      <Field label={t('editor.question')}>
        <LocalizedBoxes
          label={t('editor.question')}
          value={field.label}
          onChange={label => onChange({...field, label})}
          error={getError('label')}
        />
      </Field>
      <Field label={t('eventEditor.answerType')}>
        <ChipRow
          choices={fieldTypes.map(value => ({
            value,
            label: t(`eventEditor.fieldTypes.${value}`),
          }))}
          selected={field.type}
          onSelect={selectType}
        />
      </Field>
      {hasOptions(field.type) && (
        <Field label={t('editor.options')} error={getError('options')}>
          {options.map((option, index) => (
            <OptionEditor
              key={option.id}
              index={index}
              label={option.label}
              error={getError(`options.${index}.label`)}
              onChange={label =>
                setOptions(replaceAt(options, index, {...option, label}))
              }
              onMoveUp={() => setOptions(swapWithNext(options, index - 1))}
              onRemove={() => setOptions(replaceAt(options, index))}
            />
          ))}
          {options.length < limits.optionsPerField && (
            <TextButton
              icon={PlusIcon}
              label={t('editor.addOption')}
              onPress={() => setOptions([...options, createOption()])}
            />
          )}
        </Field>
      )}
      <OptionRow
        role="checkbox"
        label={t('eventEditor.required')}
        isSelected={field.required}
        onPress={() => onChange({...field, required: !field.required})}
      />
    </>
  );
}
