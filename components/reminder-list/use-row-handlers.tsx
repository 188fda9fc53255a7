import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import { useUiDependencies } from '@/hooks/app-context';
import { useOverlays } from '@/hooks/overlay-provider';
import type { Reminder } from '@/types/reminder';

import { CompletionDialog, type CompletionChoice } from './CompletionDialog';
import { useReminderActions } from './use-reminder-actions';
import type { RowExit, RunWithExit } from './use-row-exits';

export interface RowHandlers {
  runAction(reminder: Reminder, action: RowExit): Promise<void>;
  toggleSelection?(id: string): void;
}

/** The result is stable, so that it does not re-render memoized rows. */
export function useRowHandlers(
  runWithExit: RunWithExit,
  onSelect?: (id: string) => void,
): RowHandlers {
  const actions = useReminderActions();
  const { playHaptic } = useUiDependencies();
  const { openOverlay } = useOverlays();

  return useMemo<RowHandlers>(() => {
    async function completeRow(reminder: Reminder): Promise<void> {
      const { id, dueAt } = reminder;
      const choice =
        dueAt > Date.now()
          ? 'completeOccurrence'
          : await openOverlay<CompletionChoice>((close) => (
              <CompletionDialog reminder={reminder} onClose={close} />
            ));
      if (choice === 'reschedule') {
        await actions.rescheduleIds([id]);
      } else if (choice) {
        const options = { fireTime: dueAt, endsSeries: choice === 'markDone' };
        await runWithExit(id, 'toggle', () => actions.completeIds([id], options));
      }
    }

    return {
      runAction(reminder, action) {
        const { id, status } = reminder;
        playHaptic();
        // In Search, the keyboard would cover the Undo toast.
        Keyboard.dismiss();
        if (action === 'toggle' && status === 'active') return completeRow(reminder);
        const command = action === 'delete' ? actions.deleteIds : actions.reopenIds;
        return runWithExit(id, action, () => command([id]));
      },
      toggleSelection:
        onSelect &&
        ((id) => {
          playHaptic();
          onSelect(id);
        }),
    };
  }, [actions, onSelect, openOverlay, playHaptic, runWithExit]);
}
