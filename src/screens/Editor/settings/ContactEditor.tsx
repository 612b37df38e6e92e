import type {EditorPage} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {Field} from '../../../components/forms/Field';
import {TextBox} from '../../../components/forms/TextField';
import type {ItemEditorProps} from '../forms/ListBuilder';
import {LocalizedBoxes} from '../forms/LocalizedField';

export type Contact = EditorPage['contacts'][number];

export function ContactEditor({
  item: contact,
  onChange,
  getError,
}: ItemEditorProps<Contact>) {
  const {t} = useTranslation();
  return (
    <>
      {(['name', 'details'] as const).map(name => (
        <Field key={name} label={t(`settings.${name}`)}>
          <LocalizedBoxes
            label={t(`settings.${name}`)}
            value={contact[name]}
            onChange={text => onChange({...contact, [name]: text})}
            error={getError(name)}
          />
        </Field>
      ))}
      <Field label={t('settings.phone')} error={getError('phone')}>
        <TextBox
          aria-label={t('settings.phone')}
          language="en"
          inputMode="tel"
          value={contact.phone}
          onChangeText={phone => onChange({...contact, phone})}
          hasError={Boolean(getError('phone'))}
        />
      </Field>
    </>
  );
}
