import { useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { useExclusiveTask } from '@/hooks/use-exclusive-task';
import { logFailure } from '@/utils/log';

import { Dialog } from './Dialog';
import { DialogButtons } from './DialogButtons';
import { TextField } from './TextField';
import { SAVE_FAILURE_MESSAGE } from './toast';

interface InputDialogProps extends Pick<TextInputProps, 'inputMode'> {
  title: string;
  label: string;
  initialText: string;
  children?: ReactNode;
  /** Resolves to a message for the field, or to undefined when the dialog should close. */
  onSave(text: string): Promise<string | undefined>;
  onClose(): void;
}

export function InputDialog({
  title,
  initialText,
  children,
  onSave,
  onClose,
  ...fieldProps
}: InputDialogProps): ReactNode {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const runExclusively = useExclusiveTask();

  const handleSave = (): Promise<void> =>
    runExclusively(async () => {
      const message = await onSave(text).catch((cause) => {
        logFailure('InputDialog.onSave', cause);
        return SAVE_FAILURE_MESSAGE;
      });
      if (message) setError(message);
      else onClose();
    });

  return (
    <Dialog
      title={title}
      footer={<DialogButtons confirmLabel="Save" onConfirm={handleSave} onCancel={onClose} />}
      // A stray tap outside the card must not discard typed text.
      onDismiss={text === initialText ? onClose : undefined}
    >
      <TextField
        autoFocus
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={handleSave}
        {...fieldProps}
      />
      {children}
    </Dialog>
  );
}
