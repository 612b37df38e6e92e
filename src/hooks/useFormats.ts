import moment, {type Moment} from 'moment';
import {useTranslation} from 'react-i18next';
import {useAppLanguage} from '../context/services';
import {formatDate, type DatePattern} from '../i18n/formats';

export function useFormats() {
  const {t} = useTranslation();
  const language = useAppLanguage();
  return {
    formatDate: (date: Moment | string, pattern: DatePattern) =>
      formatDate(moment(date), pattern, language),

    /** "Today", "Yesterday" or the date, in the zone of date itself. */
    formatDay(date: Moment, pattern: DatePattern = 'shortDate') {
      const today = moment().utcOffset(date.utcOffset()).startOf('day');
      const daysAgo = Math.round(
        today.diff(date.clone().startOf('day'), 'days', true),
      );
      return (
        [t('common.today'), t('common.yesterday')][daysAgo] ??
        formatDate(date, pattern, language)
      );
    },

    /** A slow phone clock must not turn a past time into "in 5 minutes". */
    formatTimeAgo: (instant: string | number) =>
      moment
        .min(moment(instant), moment().subtract(1, 'second'))
        .locale(language)
        .fromNow(),

    formatTimeUntil: (instant: string) =>
      moment(instant).locale(language).fromNow(),
  };
}
