import type { ReactNode } from 'react';

import { Button } from './Button';

export interface DialogButtonLabels {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogButtonsProps extends DialogButtonLabels {
  onConfirm(): void;
  onCancel(): void;
}

export function DialogButtons({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
}: DialogButtonsProps): ReactNode {
  return (
    <>
      <Button label={cancelLabel} onPress={onCancel} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'filled'}
        onPress={onConfirm}
      />
    </>
  );
}
