import NativePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PickerDialog } from '@/components/ui/PickerDialog';
import type { DateTimePickerProps } from '@/types/dependencies';

/** UIDatePicker reads the 24-hour setting and the first weekday from the system. */
export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, theme } = props;
  return (
    <PickerDialog
      {...props}
      renderPicker={(value, onChange) => (
        <NativePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={new Date(value)}
          timeZoneName="UTC"
          themeVariant={theme.scheme}
          accentColor={theme.colors.primary}
          style={styles.picker}
          onValueChange={(_event, date) => onChange(date.getTime())}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
