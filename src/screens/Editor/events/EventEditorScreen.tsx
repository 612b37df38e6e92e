import {
  languages,
  limits,
  localizeFields,
  selectText,
  type EditorFormField,
} from '@halqa/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Divider, Notice} from '../../../components/basics';
import {ChipField} from '../../../components/forms/ChipField';
import {TextField} from '../../../components/forms/TextField';
import {
  CalendarXIcon,
  ClipboardListIcon,
  FileTextIcon,
  MapPinIcon,
} from '../../../components/icons';
import {useAppLanguage} from '../../../context/services';
import {joinDetails} from '../../../i18n/formats';
import type {ScreenProps} from '../../../navigation/types';
import {createId} from '../../../utils/createId';
import {CoverField} from '../forms/CoverField';
import {DateTimeField} from '../forms/DateTimeField';
import {EditorFormScreen} from '../forms/EditorFormScreen';
import {EditorItemLoader, type LoadedItem} from '../forms/EditorItemLoader';
import {ListBuilder} from '../forms/ListBuilder';
import {LocalizedField} from '../forms/LocalizedField';
import {PublishButtons} from '../forms/PublishButtons';
import {useEditorForm} from '../forms/useEditorForm';
import {eventKind, removeHiddenValues, type EventValues} from './eventKind';
import {FieldEditor} from './FieldEditor';
import {FormSection} from './FormSection';
import {TimeZoneField} from './TimeZoneField';
import {useEventMenu} from './useEventMenu';

function createField(): EditorFormField {
  return {id: createId(), label: {}, type: 'text', required: true, options: []};
}

function EventForm(item: LoadedItem<EventValues>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const appLanguage = useAppLanguage();
  const editor = useEditorForm(eventKind, item);
  const [languageChoice, startsAt] = editor.form.watch([
    'languageChoice',
    'startsAt',
  ]);
  const language = languageChoice === 'both' ? appLanguage : languageChoice;
  const {status} = item.savedValues;

  return (
    <EditorFormScreen
      title={t(editor.isNew ? 'eventEditor.new' : 'events.event')}
      editor={editor}
      deleteMessage={t('eventEditor.deleteMessage')}
      menuOptions={useEventMenu(item)}
      onPreview={() =>
        navigation.navigate('FormPreview', {
          language,
          fields: localizeFields(
            removeHiddenValues(editor.form.getValues()).fields,
            language,
          ),
        })
      }
      footer={
        status === 'cancelled' ? undefined : (
          <PublishButtons
            isPublished={status === 'published'}
            save={editor.save}
          />
        )
      }>
      {status === 'cancelled' && (
        <Notice
          color="danger"
          icon={CalendarXIcon}
          text={t('errors.eventCancelled')}
        />
      )}
      <FormSection icon={FileTextIcon} title={t('eventEditor.sections.about')}>
        <ChipField
          name="languageChoice"
          label={t('more.language')}
          choices={[
            ...languages.map(value => ({
              value,
              label: t(`language.names.${value}`),
            })),
            {value: 'both', label: t('language.both')},
          ]}
        />
        <LocalizedField name="title" label={t('editor.title')} />
        <LocalizedField
          name="description"
          label={t('editor.description')}
          multiline
          minHeight={112}
        />
        <CoverField itemId={item.id} />
      </FormSection>
      <Divider />
      <FormSection icon={MapPinIcon} title={t('eventEditor.sections.schedule')}>
        <LocalizedField
          name="location"
          label={t('eventEditor.location')}
          hint={t('eventEditor.locationHint')}
          multiline
          minHeight={76}
        />
        <TimeZoneField />
        <DateTimeField
          name="startsAt"
          label={t('eventEditor.startsAt')}
          hint={
            status === 'published' ? t('eventEditor.changeHint') : undefined
          }
        />
        <DateTimeField
          name="endsAt"
          label={t('eventEditor.endsAt')}
          suggestion={startsAt}
        />
      </FormSection>
      <Divider />
      <FormSection
        icon={ClipboardListIcon}
        title={t('eventEditor.sections.applying')}>
        <DateTimeField
          name="applyDeadline"
          label={t('eventEditor.applyDeadline')}
          suggestion={startsAt}
        />
        <TextField
          name="capacity"
          label={t('eventEditor.capacity')}
          hint={t('eventEditor.capacityHint')}
          inputMode="numeric"
        />
        <ListBuilder
          name="fields"
          label={t('events.formTitle')}
          hint={t('eventEditor.formHint')}
          addLabel={t('editor.addQuestion')}
          maxCount={limits.fieldsPerForm}
          createItem={createField}
          describeItem={field => ({
            title: selectText(field.label, language),
            description: joinDetails(
              t(`eventEditor.fieldTypes.${field.type}`),
              field.required && t('eventEditor.required'),
            ),
          })}
          ItemEditor={FieldEditor}
        />
      </FormSection>
    </EditorFormScreen>
  );
}

export function EventEditorScreen({route}: ScreenProps<'EventEditor'>) {
  const {t} = useTranslation();
  return (
    <EditorItemLoader
      title={t('events.event')}
      kind={eventKind}
      params={route.params}>
      {item => <EventForm {...item} />}
    </EditorItemLoader>
  );
}
