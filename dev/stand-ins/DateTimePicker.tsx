import type { ReactNode } from 'react';

import { PickerDialog } from '@/components/ui/PickerDialog';
import type { DateTimePickerProps } from '@/types/dependencies';

import { CalendarView } from './CalendarView';
import { ClockView } from './ClockView';

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  const PickerView = props.mode === 'date' ? CalendarView : ClockView;
  return (
    <PickerDialog
      {...props}
      renderPicker={(value, onChange) => (
        <PickerView value={value} onChange={onChange} {...props.regionalSettings} />
      )}
    />
  );
}
