import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import type {DateTimePickerProps} from '../services/platform';
import {formatWallClock, parseWallClock, PICKER_TIME_ZONE} from './wallClock';

/** Android's system date or time dialog. */
export function DateTimeDialog({
  mode,
  value,
  labels,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  // Reopening the dialog for a new callback would reset the user's selection.
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseWallClock(value),
      timeZoneName: PICKER_TIME_ZONE,
      positiveButton: {label: labels.confirm},
      negativeButton: {label: labels.cancel},
      onValueChange: (_event, date) => handleConfirm(formatWallClock(date)),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value, labels.confirm, labels.cancel]);

  return null;
}
