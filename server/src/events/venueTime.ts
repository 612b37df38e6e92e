import {VENUE_TIME_FORMAT, type Language} from '@halqa/contract';
// Offsets come from moment-timezone: Intl in Node 20 has old rules for Africa/Casablanca.
import moment from 'moment-timezone';
import {getTimeZoneName} from './timeZones';

/** Returns null if venueTime is in a daylight saving gap of timeZone. */
export function parseVenueTime(
  venueTime: string,
  timeZone: string,
): Date | null {
  const parsed = moment.tz(venueTime, VENUE_TIME_FORMAT, timeZone);
  return parsed.format(VENUE_TIME_FORMAT) === venueTime
    ? parsed.toDate()
    : null;
}

export function formatVenueTime(instant: Date, timeZone: string): string {
  return moment.tz(instant, timeZone).format(VENUE_TIME_FORMAT);
}

export function getUtcOffset(instant: Date, timeZone: string): number {
  return moment.tz(instant, timeZone).utcOffset();
}

function createDayFormat(locale: string) {
  return new Intl.DateTimeFormat(locale, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
}
const DAY_FORMATS = {
  en: createDayFormat('en-GB'),
  ar: createDayFormat('ar-u-nu-latn'),
};

/** Such as "Wednesday 20 January, 18:00 (Amman time)". */
export function describeVenueTime(
  instant: Date,
  timeZone: string,
  language: Language,
): string {
  const [day = '', time] = formatVenueTime(instant, timeZone).split('T');
  const comma = language === 'ar' ? '،' : ',';
  return `${DAY_FORMATS[language].format(new Date(day))}${comma} ${time} (${getTimeZoneName(timeZone, language)})`;
}
