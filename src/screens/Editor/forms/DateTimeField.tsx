import {VENUE_TIME_FORMAT} from '@halqa/contract';
import moment from 'moment';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from '../../../components/basics';
import {
  Field,
  useField,
  type FieldProps,
} from '../../../components/forms/Field';
import {CalendarDaysIcon, ClockIcon} from '../../../components/icons';
import {useAppTheme} from '../../../context/appTheme';
import {useAppLanguage, usePlatform} from '../../../context/services';
import {useFormats} from '../../../hooks/useFormats';
import {SelectBox} from './SelectBox';

type Props = FieldProps & {
  /** Where the picker starts while the field is empty. */
  suggestion?: string;
};

/** Its value is a wall-clock time, parsed as UTC so that no zone can shift it. */
export function DateTimeField({name, label, hint, suggestion}: Props) {
  const {t} = useTranslation();
  const {DateTimePicker} = usePlatform();
  const {isDark} = useAppTheme();
  const {formatDate} = useFormats();
  const language = useAppLanguage();
  const {value, setValue, frame} = useField<string>(name);
  const [mode, setMode] = useState<'date' | 'time'>();
  const wallTime = value ? moment.utc(value) : undefined;
  const hasError = Boolean(frame.error);

  return (
    <Field {...frame} label={label} hint={hint}>
      <Row isWrapping>
        <SelectBox
          icon={CalendarDaysIcon}
          label={`${label} (${t('editor.date')})`}
          placeholder={t('editor.date')}
          value={wallTime && formatDate(wallTime, 'fullDate')}
          hasError={hasError}
          onPress={() => setMode('date')}
        />
        <SelectBox
          icon={ClockIcon}
          label={`${label} (${t('editor.time')})`}
          placeholder={t('editor.time')}
          value={wallTime && formatDate(wallTime, 'time')}
          hasError={hasError}
          onPress={() => setMode('time')}
        />
      </Row>
      {mode && (
        <DateTimePicker
          mode={mode}
          value={
            value ||
            suggestion ||
            moment().add(1, 'day').startOf('hour').format(VENUE_TIME_FORMAT)
          }
          language={language}
          isDark={isDark}
          labels={{
            title: label,
            confirm: t('common.done'),
            cancel: t('common.cancel'),
          }}
          onCancel={() => setMode(undefined)}
          onConfirm={newValue => {
            setMode(undefined);
            setValue(newValue);
          }}
        />
      )}
    </Field>
  );
}
