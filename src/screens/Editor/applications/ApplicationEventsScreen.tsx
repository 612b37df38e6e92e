import type {EditorEvent} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {ClipboardListIcon} from '../../../components/icons';
import {StackScreen} from '../../../components/layout/StackScreen';
import {ItemList} from '../../../components/lists/ItemList';
import {useList} from '../../../hooks/useList';
import type {ScreenProps} from '../../../navigation/types';
import {EditorEventRow} from '../events/EditorEventRow';

export function ApplicationEventsScreen({
  navigation,
}: ScreenProps<'ApplicationEvents'>) {
  const {t} = useTranslation();
  const events = useList('listEditorEvents', {
    query: {status: 'withApplications'},
  });

  function renderEvent(event: EditorEvent) {
    const total = event.applicationCounts.submitted;
    return (
      <EditorEventRow
        event={event}
        badge={
          total > 0
            ? {label: t('applications.waiting', {total})}
            : {label: t('applications.allDecided'), color: 'ok'}
        }
        onPress={() => navigation.navigate('Applications', {eventId: event.id})}
      />
    );
  }

  return (
    <StackScreen title={t('applications.title')}>
      <ItemList
        source={events}
        items={events.items}
        renderItem={renderEvent}
        empty={{
          icon: ClipboardListIcon,
          title: t('events.noApplications'),
          message: t('applications.emptyMessage'),
          action: {
            label: t('events.browse'),
            onPress: () => navigation.replace('EditorEvents'),
          },
        }}
      />
    </StackScreen>
  );
}
