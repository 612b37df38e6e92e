import type {EditorEvent} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import type {BadgeProps} from '../../../components/basics';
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

  function getBadge({status, applicationCounts}: EditorEvent): BadgeProps {
    if (status === 'cancelled') {
      return {label: t('events.cancelled'), color: 'danger'};
    }
    return applicationCounts.submitted > 0
      ? {label: t('applications.waiting', {total: applicationCounts.submitted})}
      : {label: t('applications.allDecided'), color: 'ok'};
  }

  function renderEvent(event: EditorEvent) {
    return (
      <EditorEventRow
        event={event}
        badge={getBadge(event)}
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
