import { useMemo } from 'react';

import { proposeDueTime } from '@/domain/quick-times';
import { useServices } from '@/hooks/app-context';
import { useOverlays } from '@/hooks/overlay-provider';
import {
  completeReminders,
  deleteReminders,
  moveReminders,
  rescheduleReminders,
  type CompletionOptions,
} from '@/services/reminders/commands';
import { listReminderIds } from '@/services/reminders/queries';
import { reopenReminders } from '@/services/reminders/reopen';
import type { CategoryFilter } from '@/types/reminder';
import { formatCount } from '@/utils/text';

import { MoveDialog } from '../categories/MoveDialog';
import { reportFailure } from '../ui/toast';
import { PAST_TIME_CONFIRMATION, useDialogs } from '../ui/use-dialogs';
import { offerUndo } from './undo-toast';

/** Resolves to false when the user cancels, a limit applies or the write fails. */
type BulkAction = (ids: string[]) => Promise<boolean>;

interface ReminderActions {
  completeIds(ids: string[], options?: CompletionOptions): Promise<boolean>;
  reopenIds: BulkAction;
  deleteIds: BulkAction;
  rescheduleIds: BulkAction;
  moveIds: BulkAction;
  clearCompleted(categoryId: CategoryFilter): Promise<void>;
}

/** The commands with their dialogs, their Undo toast and their error message. */
export function useReminderActions(): ReminderActions {
  const services = useServices();
  const { confirmAction, pickDateTime } = useDialogs();
  const { openOverlay } = useOverlays();

  return useMemo<ReminderActions>(() => {
    const deleteIds: BulkAction = (ids) =>
      offerUndo(services, 'deleted', deleteReminders(services, ids));
    return {
      deleteIds,
      completeIds: (ids, options) =>
        offerUndo(services, 'completed', completeReminders(services, ids, options)),
      reopenIds: (ids) => offerUndo(services, 'reopened', reopenReminders(services, ids)),

      async rescheduleIds(ids) {
        const { timezone } = services.getRegionalSettings();
        const date = await pickDateTime('date', proposeDueTime(Date.now(), timezone));
        const dueAt = date === null ? null : await pickDateTime('time', date);
        if (dueAt === null) return false;
        if (dueAt <= Date.now() && !(await confirmAction(PAST_TIME_CONFIRMATION))) return false;
        return offerUndo(services, 'rescheduled', rescheduleReminders(services, ids, dueAt));
      },

      async moveIds(ids) {
        const target = await openOverlay<{ categoryId: string | null }>((close) => (
          <MoveDialog
            onChoose={(categoryId) => close({ categoryId })}
            onCancel={() => close(null)}
          />
        ));
        return (
          target !== null &&
          offerUndo(services, 'moved', moveReminders(services, ids, target.categoryId))
        );
      },

      async clearCompleted(categoryId) {
        const ids = await listReminderIds(services, { status: 'completed', categoryId }).catch(
          reportFailure('Couldn’t clear the list'),
        );
        if (!ids) return;
        const isConfirmed = await confirmAction({
          title: `Delete ${formatCount(ids.length, 'completed reminder')}?`,
          message:
            categoryId === undefined
              ? 'Your active reminders stay as they are.'
              : 'Only this category’s completed reminders are deleted.',
          confirmLabel: 'Delete',
          isDestructive: true,
        });
        if (isConfirmed) await deleteIds(ids);
      },
    };
  }, [confirmAction, openOverlay, pickDateTime, services]);
}
