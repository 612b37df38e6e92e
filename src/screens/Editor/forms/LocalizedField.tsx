import {
  getOtherLanguage,
  languages,
  type Language,
  type LocalizedText,
} from '@halqa/contract';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Column} from '../../../components/basics';
import {ChipField} from '../../../components/forms/ChipField';
import {
  Field,
  FieldError,
  useField,
  type FieldProps,
} from '../../../components/forms/Field';
import {TextBox, type TextBoxProps} from '../../../components/forms/TextField';
import {useAppLanguage} from '../../../context/services';

export type LanguageChoice = Language | 'both';

type BoxesProps = Pick<TextBoxProps, 'multiline' | 'minHeight'> & {
  label: string;
  value: LocalizedText;
  onChange: (value: LocalizedText) => void;
  error?: string;
};

/** The languages in the form's languageChoice value; both when it has none. */
function useChosenLanguages(): Language[] {
  const appLanguage = useAppLanguage();
  const choice: LanguageChoice = useWatch({name: 'languageChoice'}) ?? 'both';
  return choice === 'both'
    ? [appLanguage, getOtherLanguage(appLanguage)]
    : [choice];
}

export function LocalizedBoxes({
  label,
  value,
  onChange,
  error,
  ...boxProps
}: BoxesProps) {
  const {t} = useTranslation();
  const chosenLanguages = useChosenLanguages();
  return (
    <Column gap={8}>
      {chosenLanguages.map(language => (
        <TextBox
          key={language}
          {...boxProps}
          aria-label={`${label} (${t(`language.names.${language}`)})`}
          placeholder={
            chosenLanguages.length > 1
              ? t(`language.ownNames.${language}`)
              : undefined
          }
          language={language}
          value={value[language] ?? ''}
          onChangeText={text => onChange({...value, [language]: text})}
          hasError={Boolean(error)}
        />
      ))}
      <FieldError error={error} />
    </Column>
  );
}

export function LocalizedField({
  name,
  hint,
  ...props
}: FieldProps & Pick<BoxesProps, 'multiline' | 'minHeight'>) {
  const {value, setValue, frame} = useField<LocalizedText>(name);
  return (
    <Field ref={frame.ref} label={props.label} hint={hint}>
      <LocalizedBoxes
        {...props}
        value={value}
        onChange={setValue}
        error={frame.error}
      />
    </Field>
  );
}

export function LanguageField() {
  const {t} = useTranslation();
  return (
    <ChipField
      name="language"
      label={t('more.language')}
      choices={languages.map(value => ({
        value,
        label: t(`language.names.${value}`),
      }))}
    />
  );
}
