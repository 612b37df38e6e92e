import type {EventTimeName, NetworkEvent} from '@halqa/contract';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {useFormats} from '../../hooks/useFormats';

export function getVenueMoment(event: NetworkEvent, name: EventTimeName) {
  return moment(event[name]).utcOffset(event.utcOffsets[name]);
}

export function isEventOver(event: NetworkEvent): boolean {
  return Date.parse(event.endsAt) <= Date.now();
}

/** An event's times as they are at its venue. */
export function useVenueTimes(event: NetworkEvent) {
  const {t} = useTranslation();
  const {formatDate} = useFormats();
  const start = getVenueMoment(event, 'startsAt');
  const end = getVenueMoment(event, 'endsAt');
  const deadline = getVenueMoment(event, 'applyDeadline');
  const isOneDay = start.format('YYYY-MM-DD') === end.format('YYYY-MM-DD');
  const range = isOneDay
    ? `${formatDate(start, 'time')}–${formatDate(end, 'time')}`
    : t('events.until', {
        start: formatDate(start, 'time'),
        end: formatDate(end, 'dateAndTime'),
      });

  function addZoneName(text: string, name: EventTimeName) {
    const isPhoneZone =
      moment(event[name]).utcOffset() === event.utcOffsets[name];
    return isPhoneZone ? text : text + t('common.comma') + event.timeZoneName;
  }

  const hours = addZoneName(range, 'startsAt');
  return {
    start,
    day: formatDate(start, 'weekdayAndDate'),
    hours,
    weekdayAndHours: formatDate(start, 'weekday') + t('common.comma') + hours,
    deadlineDay: formatDate(deadline, 'dayAndMonth'),
    deadlineTime: addZoneName(formatDate(deadline, 'time'), 'applyDeadline'),
  };
}
