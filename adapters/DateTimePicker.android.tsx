import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { reportFailure } from '@/components/ui/toast';
import type { DateTimePickerProps } from '@/types/dependencies';

/** The Material dialog takes its theme from the activity, which `appearance.applyTheme` sets. */
export function DateTimePicker({
  mode,
  value,
  regionalSettings,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      design: 'material',
      // MaterialDatePicker reads its selection in UTC, whatever the phone's timezone is.
      value: new Date(value),
      timeZoneName: 'UTC',
      is24Hour: regionalSettings.uses24HourClock,
      firstDayOfWeek: regionalSettings.firstWeekday as AndroidNativeProps['firstDayOfWeek'],
      onValueChange: (_event, date) => onConfirm(date.getTime()),
      onDismiss: onCancel,
      onError(error) {
        reportFailure('Couldn’t open the picker', 'Try again.')(error);
        onCancel();
      },
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}
