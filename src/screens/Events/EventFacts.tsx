import type {NetworkEvent} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Card,
  Column,
  IconDisc,
  Row,
  type IconSource,
} from '../../components/basics';
import {
  CalendarDaysIcon,
  HourglassIcon,
  MapPinIcon,
  UsersIcon,
} from '../../components/icons';
import {useVenueTimes} from './venueTime';

type Props = {event: NetworkEvent};

function Fact({
  icon,
  title,
  detail,
}: {
  icon: IconSource;
  title: string;
  detail: string;
}) {
  return (
    <Row gap={12}>
      <IconDisc icon={icon} />
      <Column isFlexible>
        <AppText variant="label" selectable>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="meta" color="inkSoft">
            {detail}
          </AppText>
        ) : null}
      </Column>
    </Row>
  );
}

export function EventFacts({event}: Props) {
  const {t} = useTranslation();
  const times = useVenueTimes(event);
  const [venue = '', ...directions] = event.location.split('\n');
  return (
    <Card gap={12}>
      <Fact icon={CalendarDaysIcon} title={times.day} detail={times.hours} />
      <Fact icon={MapPinIcon} title={venue} detail={directions.join('\n')} />
      <Fact
        icon={HourglassIcon}
        title={t('events.applyBy', {day: times.deadlineDay})}
        detail={times.deadlineTime}
      />
      {event.capacity !== null && (
        <Fact
          icon={UsersIcon}
          title={t('events.places', {count: event.capacity})}
          detail={
            event.placesLeft
              ? t('events.placesLeft', {total: event.placesLeft})
              : t('events.full')
          }
        />
      )}
    </Card>
  );
}
