import {selectText, type EditorEvent} from '@halqa/contract';
import {StackActions, useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {useState} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Field, useField} from '../../../components/forms/Field';
import {CalendarDaysIcon} from '../../../components/icons';
import {useAppLanguage, useServices} from '../../../context/services';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {useFormats} from '../../../hooks/useFormats';
import {useList} from '../../../hooks/useList';
import type {ScreenProps} from '../../../navigation/types';
import {EditorFormScreen} from '../forms/EditorFormScreen';
import {EditorItemLoader, type LoadedItem} from '../forms/EditorItemLoader';
import {LocalizedField} from '../forms/LocalizedField';
import {SearchableSelect} from '../forms/SearchableSelect';
import {useEditorForm} from '../forms/useEditorForm';
import {albumKind, type AlbumValues} from './albumKind';

function EventField() {
  const {t} = useTranslation();
  const {formatDate} = useFormats();
  const language = useAppLanguage();
  const form = useFormContext<AlbumValues>();
  const eventTitle = useWatch({control: form.control, name: 'eventTitle'});
  const {setValue, frame} = useField<string | null>('eventId');
  const [searchText, setSearchText] = useState<string>();
  const events = useList('listEditorEvents', {
    query: {q: useDebouncedValue(searchText) || undefined},
  });
  // Photos usually come from the event that ended last.
  const pastFirst = [...events.items].sort(
    (first, second) => Number(second.isOver) - Number(first.isOver),
  );

  function selectEvent(event: EditorEvent | null) {
    setValue(event?.id ?? null);
    form.setValue('eventTitle', event?.title ?? null);
    if (event && !selectText(form.getValues('title'), language)) {
      form.setValue('title', event.title, {shouldValidate: true});
    }
  }

  return (
    <Field {...frame} label={t('events.event')}>
      <SearchableSelect
        label={t('events.event')}
        icon={CalendarDaysIcon}
        selectedLabel={
          eventTitle
            ? selectText(eventTitle, language)
            : t('albumEditor.noEvent')
        }
        hasError={Boolean(frame.error)}
        searchText={searchText}
        onSearchTextChange={setSearchText}
        status={events.status}
        options={[
          {value: null, label: t('albumEditor.noEvent')},
          ...pastFirst.map(event => ({
            value: event,
            label: selectText(event.title, language),
            description: formatDate(moment.utc(event.startsAt), 'fullDate'),
          })),
        ]}
        onSelect={selectEvent}
      />
    </Field>
  );
}

function AlbumForm(item: LoadedItem<AlbumValues>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {store, uploadQueue} = useServices();
  const editor = useEditorForm(albumKind, item, outcome => {
    if (outcome === 'saved') {
      navigation.dispatch(StackActions.popTo('AlbumMedia', {id: item.id}));
      return;
    }
    uploadQueue.cancelUploads(
      store.getState().uploads.filter(upload => upload.albumId === item.id),
    );
    navigation.dispatch(StackActions.popToTop());
  });
  return (
    <EditorFormScreen
      title={t(editor.isNew ? 'albumEditor.new' : 'albumEditor.album')}
      editor={editor}
      deleteMessage={t('albumEditor.deleteMessage')}>
      <EventField />
      <LocalizedField
        name="title"
        label={t('editor.title')}
        hint={t('editor.eitherLanguage')}
      />
    </EditorFormScreen>
  );
}

export function AlbumEditorScreen({route}: ScreenProps<'AlbumEditor'>) {
  const {t} = useTranslation();
  return (
    <EditorItemLoader
      title={t('albumEditor.album')}
      kind={albumKind}
      params={route.params}>
      {item => <AlbumForm {...item} />}
    </EditorItemLoader>
  );
}
