import type {NetworkEvent} from '@halqa/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton, Notice, SectionTitle} from '../../components/basics';
import type {ShownApplicationStatus} from '../../components/events/applicationBadge';
import {EventRow} from '../../components/events/EventRow';
import {
  CalendarDaysIcon,
  ClockIcon,
  ImagesIcon,
  LanguagesIcon,
} from '../../components/icons';
import {TabScreen} from '../../components/layout/TabScreen';
import {
  ListLanguageButton,
  ListLanguageNotice,
} from '../../components/lists/ListLanguageControls';
import {TabList} from '../../components/lists/TabList';
import {useServices} from '../../context/services';
import {useList} from '../../hooks/useList';
import {useListLanguage} from '../../hooks/useListLanguage';
import {useMemberAction} from '../../hooks/useMemberAction';
import {usePermissionPrompt} from '../../hooks/usePermissionPrompt';
import type {ScreenProps} from '../../navigation/types';
import {getEventBadge} from './eventBadge';
import {useMyApplications} from './useMyApplications';
import {isEventOver, useVenueTimes} from './venueTime';

/** Events in a cached list can have ended since it was fetched. */
function sortTimeline(events: NetworkEvent[]): NetworkEvent[] {
  const pastEvents = events
    .filter(isEventOver)
    .sort(
      (first, second) =>
        Date.parse(second.startsAt) - Date.parse(first.startsAt),
    );
  return [...events.filter(event => !isEventOver(event)), ...pastEvents];
}

function EventCard({
  event,
  applicationStatus,
}: {
  event: NetworkEvent;
  applicationStatus?: ShownApplicationStatus;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {items} = useServices();
  const {start, weekdayAndHours} = useVenueTimes(event);
  const isOver = isEventOver(event);
  return (
    <EventRow
      {...event}
      start={start}
      isOver={isOver}
      detail={
        isOver && event.mediaCount > 0
          ? {
              icon: ImagesIcon,
              text: t('events.mediaCount', {total: event.mediaCount}),
            }
          : {icon: ClockIcon, text: weekdayAndHours}
      }
      badge={getEventBadge(t, event, applicationStatus)}
      onPress={() => {
        items.setItem('event', event);
        navigation.navigate('Event', {id: event.id});
      }}
    />
  );
}

export function EventsScreen({navigation}: ScreenProps<'Events'>) {
  const {t} = useTranslation();
  const listLanguage = useListLanguage();
  const events = useList('listEvents', {query: {locale: listLanguage.locale}});
  const sortedEvents = sortTimeline(events.items);
  const applications = useMyApplications();
  const runAsMember = useMemberAction();
  const otherLanguageCount = listLanguage.isSwitched
    ? 0
    : (events.data?.otherLanguageCount ?? 0);
  const openGallery = () => navigation.navigate('Albums', {});
  const applicationsLink = {
    label: t('events.myApplications'),
    onPress: () =>
      runAsMember('general', () => navigation.navigate('MyApplications')),
  };
  usePermissionPrompt();

  function renderEvent(event: NetworkEvent, index: number) {
    const previousEvent = sortedEvents[index - 1];
    const startsSection =
      !previousEvent || isEventOver(previousEvent) !== isEventOver(event);
    return (
      <>
        {startsSection && (
          <SectionTitle
            title={t(isEventOver(event) ? 'events.past' : 'events.upcoming')}
            action={previousEvent ? undefined : applicationsLink}
          />
        )}
        <EventCard
          event={event}
          applicationStatus={applications.getActiveStatus(event.id)}
        />
      </>
    );
  }

  return (
    <TabScreen
      title={t('tabs.EventsTab')}
      actions={
        <>
          <ListLanguageButton listLanguage={listLanguage} />
          <IconButton
            icon={ImagesIcon}
            background="surface"
            label={t('gallery.title')}
            onPress={openGallery}
          />
        </>
      }>
      <TabList
        source={events}
        items={sortedEvents}
        renderItem={renderEvent}
        header={
          otherLanguageCount > 0 ? (
            <Notice
              color="accent"
              icon={LanguagesIcon}
              text={t('events.inOtherLanguage', {count: otherLanguageCount})}
              action={{
                label: t('common.show'),
                onPress: listLanguage.toggleLanguage,
              }}
            />
          ) : (
            <ListLanguageNotice
              listLanguage={listLanguage}
              isFallback={events.data?.fallback}
            />
          )
        }
        empty={{
          icon: CalendarDaysIcon,
          title: t('events.empty'),
          message: t('events.emptyMessage'),
          action: {label: t('events.openGallery'), onPress: openGallery},
        }}
      />
    </TabScreen>
  );
}
