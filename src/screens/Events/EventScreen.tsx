import {
  isOpenForApplications,
  type NetworkEvent,
  type NotificationType,
} from '@halqa/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Badge,
  Button,
  IconButton,
  ListRow,
  Notice,
  Row,
  RowGroup,
} from '../../components/basics';
import {Paragraphs} from '../../components/content/Paragraphs';
import {getApplicationBadge} from '../../components/events/applicationBadge';
import {
  CalendarClockIcon,
  CalendarPlusIcon,
  ImagesIcon,
  ShareIcon,
  UsersIcon,
} from '../../components/icons';
import {CoverScreen} from '../../components/layout/CoverScreen';
import {PendingScreen} from '../../components/layout/PendingScreen';
import {usePlatform} from '../../context/services';
import {useAction} from '../../hooks/useAction';
import {useFormats} from '../../hooks/useFormats';
import {useMemberNavigation} from '../../hooks/useMemberNavigation';
import {useNotifications} from '../../hooks/useNotifications';
import type {ScreenProps} from '../../navigation/types';
import {createCalendarFile} from './calendarFile';
import {DeletedEventScreen} from './DeletedEventScreen';
import {getEventBadge} from './eventBadge';
import {EventFacts} from './EventFacts';
import {useFreshEvent} from './useFreshEvent';
import {useMyApplications} from './useMyApplications';
import {isEventOver, useVenueTimes} from './venueTime';

function ApplyFooter({event}: {event: NetworkEvent}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openAsMember = useMemberNavigation();
  const status = useMyApplications().getActiveStatus(event.id);
  if (status && event.status !== 'cancelled') {
    const {label, ...badge} = getApplicationBadge(t, status);
    return (
      <Notice
        {...badge}
        lead={t('events.yourApplication')}
        text={label}
        action={{
          label: t('common.view'),
          onPress: () => navigation.navigate('MyApplications'),
        }}
      />
    );
  }
  return (
    <Button
      label={t('events.apply')}
      isDisabled={!isOpenForApplications(event, new Date())}
      onPress={() =>
        openAsMember('apply', 'ApplicationForm', {eventId: event.id})
      }
    />
  );
}

function EventActions({event}: {event: NetworkEvent}) {
  const {t} = useTranslation();
  const {sharing} = usePlatform();
  const {day, hours} = useVenueTimes(event);
  const details =
    event.status === 'cancelled'
      ? [day, t('events.eventCancelled')]
      : [day, hours, event.location];
  const addToCalendar = useAction(() =>
    sharing.shareFile(createCalendarFile(event)),
  );
  const share = useAction(() =>
    sharing.shareText({
      title: event.title,
      message: [event.title, ...details].join('\n'),
    }),
  );
  return (
    <>
      {event.status === 'published' && !isEventOver(event) && (
        <IconButton
          icon={CalendarPlusIcon}
          background="scrim"
          label={t('events.addToCalendar')}
          onPress={addToCalendar.run}
        />
      )}
      <IconButton
        icon={ShareIcon}
        background="scrim"
        label={t('common.share')}
        onPress={share.run}
      />
    </>
  );
}

export function EventScreen({navigation, route}: ScreenProps<'Event'>) {
  const {t} = useTranslation();
  const {formatTimeUntil} = useFormats();
  const {event, source} = useFreshEvent(route.params.id);
  const {notifications} = useNotifications();
  const findUpdate = (updateType: NotificationType) =>
    notifications.find(
      ({type, id}) => type === updateType && id === route.params.id,
    )?.detail;

  if (!event) {
    const cancellation = findUpdate('cancelled');
    return event === null && cancellation ? (
      <DeletedEventScreen cancellation={cancellation} />
    ) : (
      <PendingScreen title={t('events.event')} source={source} />
    );
  }
  const change = findUpdate('changed');
  const isOpen = isOpenForApplications(event, new Date());
  const [albumId, secondAlbumId] = event.albumIds;
  return (
    <CoverScreen
      item={event}
      actions={<EventActions event={event} />}
      footer={<ApplyFooter event={event} />}>
      <Row isWrapping>
        <Badge {...getEventBadge(t, event)} />
        {isOpen && (
          <AppText variant="meta" color="inkSoft">
            {t('events.closes', {time: formatTimeUntil(event.applyDeadline)})}
          </AppText>
        )}
      </Row>
      <AppText role="heading" variant="title" language={event.language}>
        {event.title}
      </AppText>
      {change && event.status === 'published' && !isEventOver(event) && (
        <Notice color="warn" icon={CalendarClockIcon} text={change.title} />
      )}
      <EventFacts event={event} />
      {isOpen && event.placesLeft === 0 && (
        <Notice color="warn" icon={UsersIcon} text={t('events.fullMessage')} />
      )}
      {albumId !== undefined && (
        <RowGroup>
          <ListRow
            icon={ImagesIcon}
            label={t('events.mediaCount', {total: event.mediaCount})}
            onPress={() =>
              secondAlbumId
                ? navigation.navigate('Albums', {eventId: event.id})
                : navigation.navigate('Album', {id: albumId})
            }
          />
        </RowGroup>
      )}
      <Paragraphs
        text={event.description}
        language={event.language}
        variant="reading"
      />
    </CoverScreen>
  );
}
