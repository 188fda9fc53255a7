import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { createNewDraft } from '@/domain/reminder-draft';
import { useClock } from '@/hooks/clock-provider';
import { useEditableReminderQuery } from '@/hooks/reminder-queries';
import type { EditableReminder } from '@/services/reminders/queries';
import type { ReminderDraft } from '@/types/reminder';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { LoadingState } from '../ui/LoadingState';
import { Notice } from '../ui/Notice';
import { RouteView } from '../ui/RouteView';
import { ReminderForm } from './ReminderForm';

function EditContent({ id }: { id: string }): ReactNode {
  const clock = useClock();
  const { data, isPending, isError, refetch } = useEditableReminderQuery(id);
  // The form keeps the record as it was opened, so that it saves only what the user changed.
  const [opened, setOpened] = useState<EditableReminder>();
  if (data && !opened) setOpened(data);
  const [copy, setCopy] = useState<ReminderDraft>();

  if (copy) return <ReminderForm key="copy" initialDraft={copy} />;
  if (opened) {
    return (
      <ReminderForm
        reminder={opened.reminder}
        initialDraft={opened.draft}
        onRemindAgain={({ title, notes, categoryId }) =>
          setCopy({ ...createNewDraft(clock), title, notes, categoryId })
        }
      />
    );
  }
  return (
    <Dialog
      title="Edit reminder"
      footer={<Button label="Close" onPress={router.back} />}
      onDismiss={router.back}
    >
      {isPending && <LoadingState />}
      {isError && (
        <Notice
          tone="error"
          message="Couldn’t load this reminder."
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
      {data === null && <AppText color="onSurfaceVariant">This reminder no longer exists.</AppText>}
    </Dialog>
  );
}

export function EditScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RouteView>
      <EditContent key={id} id={id} />
    </RouteView>
  );
}
