import { useState, type ReactNode } from 'react';

import type { DateTimePickerProps } from '@/types/dependencies';
import type { WallClockTime } from '@/types/time';

import { Dialog } from './Dialog';
import { DialogButtons } from './DialogButtons';

interface PickerDialogProps extends DateTimePickerProps {
  renderPicker(value: WallClockTime, onChange: (value: WallClockTime) => void): ReactNode;
}

/** Adds a dialog with Cancel and OK to an inline calendar or clock. */
export function PickerDialog({
  mode,
  value: initialValue,
  renderPicker,
  onConfirm,
  onCancel,
}: PickerDialogProps): ReactNode {
  const [value, setValue] = useState(initialValue);
  return (
    <Dialog
      title={mode === 'date' ? 'Choose a date' : 'Choose a time'}
      footer={
        <DialogButtons confirmLabel="OK" onConfirm={() => onConfirm(value)} onCancel={onCancel} />
      }
      onDismiss={onCancel}
    >
      {renderPicker(value, setValue)}
    </Dialog>
  );
}
