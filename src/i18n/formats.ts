import {languages, type Language} from '@halqa/contract';
import moment, {type Moment} from 'moment';
import 'moment/locale/ar';
import {hasLetters, isolateText} from '../utils/textDirection';

// moment misspells Monday, and its short names lack the definite article.
const ARABIC_WEEKDAYS = [
  'الأحد',
  'الاثنين',
  'الثلاثاء',
  'الأربعاء',
  'الخميس',
  'الجمعة',
  'السبت',
];

// Digits stay 0-9. Loading a locale also makes it the global one, so undo that.
moment.updateLocale('ar', {
  postformat: (text: string) => text.replace(/,/g, '،'),
  weekdays: ARABIC_WEEKDAYS,
  weekdaysShort: ARABIC_WEEKDAYS,
  relativeTime: {past: 'قبل %s', s: 'لحظات'},
});
moment.locale('en');

const PATTERNS = {
  time: 'HH:mm',
  weekday: 'ddd',
  month: 'MMM',
  dayAndMonth: 'D MMMM',
  weekdayAndDate: 'dddd D MMMM',
  dateAndTime: 'D MMM, HH:mm',
  shortDate: 'D MMM',
  fullDate: 'D MMMM YYYY',
};
export type DatePattern = keyof typeof PATTERNS;

/** Adds the year to a date that is more than ten months from now. */
export function formatDate(
  date: Moment,
  pattern: DatePattern,
  language: Language,
): string {
  const isDistant = Math.abs(date.diff(moment(), 'months')) >= 10;
  const format = isDistant
    ? PATTERNS[pattern].replace(/(D MMM+)( YYYY)?/, '$1 YYYY')
    : PATTERNS[pattern];
  return date.clone().locale(language).format(format);
}

export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Parts in different scripts are isolated, or one would pull in the next one's digits. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  const texts = parts.flatMap(part => part || []);
  const hasBothScripts = languages.every(language =>
    texts.some(text => hasLetters(text, language)),
  );
  return (hasBothScripts ? texts.map(isolateText) : texts).join(' · ');
}
