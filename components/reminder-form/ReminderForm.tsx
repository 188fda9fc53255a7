import { useEffect, useRef, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import { hideMessage } from 'react-native-flash-message';

import type { Reminder, ReminderDraft } from '@/types/reminder';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { DialogButtons } from '../ui/DialogButtons';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { CompletedTimes } from './CompletedTimes';
import { DetailFields } from './DetailFields';
import { DueTimeFields } from './DueTimeFields';
import { useReminderForm } from './use-reminder-form';

interface ReminderFormProps {
  /** Undefined in Create. */
  reminder?: Reminder;
  initialDraft: ReminderDraft;
  onRemindAgain?(draft: ReminderDraft): void;
}

export function ReminderForm({
  reminder,
  initialDraft,
  onRemindAgain,
}: ReminderFormProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const { draft, errors, updateDraft, saveDraft, deleteRecord, requestClose } = useReminderForm({
    id: reminder?.id,
    initialDraft,
    onErrors({ form, title, notes }) {
      if (form ?? title ?? notes) scrollRef.current?.scrollTo({ y: 0 });
      else scrollRef.current?.scrollToEnd();
    },
  });
  // A toast from the list would cover the form.
  useEffect(() => hideMessage(), []);

  return (
    <Dialog
      title={reminder ? 'Edit reminder' : 'New reminder'}
      titleAccessory={
        reminder && (
          <IconButton icon="trash-2" tone="danger" label="Delete" onPress={deleteRecord} />
        )
      }
      footer={<DialogButtons confirmLabel="Save" onConfirm={saveDraft} onCancel={requestClose} />}
      scrollRef={scrollRef}
      onDismiss={requestClose}
    >
      {errors.form ? <Notice tone="error" message={errors.form} /> : null}
      <TextField
        label="Title"
        placeholder="Remind me to…"
        autoFocus={!reminder}
        enterKeyHint="done"
        value={draft.title}
        error={errors.title}
        onChangeText={(title) => updateDraft({ title })}
      />
      <TextField
        label="Notes"
        multiline
        value={draft.notes}
        error={errors.notes}
        onChangeText={(notes) => updateDraft({ notes })}
      />
      <View>
        {reminder?.status === 'completed' ? (
          <CompletedTimes reminder={reminder} />
        ) : (
          <DueTimeFields dueAt={draft.dueAt} onChange={updateDraft} />
        )}
        <DetailFields
          draft={draft}
          errors={errors}
          canRepeat={reminder?.status !== 'completed'}
          onChange={updateDraft}
        />
      </View>
      {reminder?.status === 'completed' && (
        <Button label="Remind me again" variant="tonal" onPress={() => onRemindAgain?.(draft)} />
      )}
    </Dialog>
  );
}
