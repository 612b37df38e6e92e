import {eventStatuses} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {CalendarDaysIcon} from '../../../components/icons';
import {useList} from '../../../hooks/useList';
import type {ScreenProps} from '../../../navigation/types';
import {EditorListScreen} from '../lists/EditorListScreen';
import {getPublicationBadge} from '../lists/publicationBadge';
import {useListFilters} from '../lists/useListFilters';
import {EditorEventRow} from './EditorEventRow';
import {eventKind} from './eventKind';

export function EditorEventsScreen({navigation}: ScreenProps<'EditorEvents'>) {
  const {t} = useTranslation();
  const {query, ...filterProps} = useListFilters(
    eventStatuses.map(status => getPublicationBadge(t, status)),
  );
  return (
    <EditorListScreen
      {...filterProps}
      title={t('tabs.EventsTab')}
      icon={CalendarDaysIcon}
      newLabel={t('eventEditor.new')}
      emptyMessage={t('editor.emptyMessages.events')}
      editorScreen="EventEditor"
      draftPrefix={eventKind.draftPrefix}
      list={useList('listEditorEvents', {query})}
      renderItem={event => (
        <EditorEventRow
          event={event}
          badge={getPublicationBadge(t, event.status)}
          onPress={() => navigation.navigate('EventEditor', {id: event.id})}
        />
      )}
    />
  );
}
