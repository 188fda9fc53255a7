import { useCallback, useState } from 'react';

import { alignDueTime } from '@/domain/reminder-draft';
import { useServices } from '@/hooks/app-context';
import type { ReminderDraft } from '@/types/reminder';
import { pickChangedFields } from '@/utils/records';

export type UpdateDraft = (fields: Partial<ReminderDraft>) => void;

interface DraftState {
  draft: ReminderDraft;
  changedFields: Partial<ReminderDraft>;
  updateDraft: UpdateDraft;
}

export function useDraft(initialDraft: ReminderDraft): DraftState {
  const services = useServices();
  // chosenDueAt is the time before alignment, so toggling weekdays can move the date back again.
  const [{ draft, openedDraft }, setState] = useState({
    draft: initialDraft,
    openedDraft: initialDraft,
    chosenDueAt: initialDraft.dueAt,
  });

  const updateDraft = useCallback<UpdateDraft>(
    (fields) =>
      setState((state) => {
        const chosenDueAt = fields.dueAt ?? state.chosenDueAt;
        const nextDraft = { ...state.draft, ...fields };
        if ('dueAt' in fields || 'repeat' in fields) {
          nextDraft.dueAt = alignDueTime(
            chosenDueAt,
            nextDraft.repeat,
            services.getRegionalSettings().timezone,
          );
        }
        return { ...state, draft: nextDraft, chosenDueAt };
      }),
    [services],
  );

  return { draft, changedFields: pickChangedFields(openedDraft, draft), updateDraft };
}
