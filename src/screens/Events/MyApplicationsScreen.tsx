import {useTranslation} from 'react-i18next';
import {ClipboardListIcon} from '../../components/icons';
import {StackScreen} from '../../components/layout/StackScreen';
import {ItemList} from '../../components/lists/ItemList';
import {useItem} from '../../hooks/useRouteQuery';
import type {ScreenProps} from '../../navigation/types';
import {ApplicationCard} from './ApplicationCard';
import {useMyApplications, type ApplicationEntry} from './useMyApplications';

function UnsentApplicationCard({entry}: {entry: ApplicationEntry}) {
  return (
    <ApplicationCard
      entry={entry}
      event={useItem('event', entry.eventId).data}
    />
  );
}

export function MyApplicationsScreen({
  navigation,
}: ScreenProps<'MyApplications'>) {
  const {t} = useTranslation();
  const {source, entries} = useMyApplications();
  return (
    <StackScreen title={t('events.myApplications')}>
      <ItemList
        source={source}
        items={entries}
        renderItem={entry =>
          entry.application ? (
            <ApplicationCard entry={entry} event={entry.application.event} />
          ) : (
            <UnsentApplicationCard entry={entry} />
          )
        }
        empty={{
          icon: ClipboardListIcon,
          title: t('events.noApplications'),
          message: t('events.noApplicationsMessage'),
          action: {
            label: t('events.browse'),
            onPress: () =>
              navigation.navigate(
                'Tabs',
                {screen: 'EventsTab', params: {screen: 'Events', pop: true}},
                {pop: true},
              ),
          },
        }}
      />
    </StackScreen>
  );
}
