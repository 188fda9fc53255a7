import { useRef, useState } from 'react';

import { listDraftErrors, type FieldErrors } from '@/domain/validation';
import { useServices } from '@/hooks/app-context';
import { openPaywall } from '@/hooks/use-pro-gate';
import { saveReminder, type Confirmation } from '@/services/reminders/save';
import type { ReminderDraft } from '@/types/reminder';
import { logFailure } from '@/utils/log';

import { announceSavedAlert } from '../alerts/save-feedback';
import { useReminderActions } from '../reminder-list/use-reminder-actions';
import { SAVE_FAILURE_MESSAGE } from '../ui/toast';
import { PAST_TIME_CONFIRMATION, useDialogs, type ConfirmationRequest } from '../ui/use-dialogs';
import { useDiscardGuard } from './use-discard-guard';
import { useDraft, type UpdateDraft } from './use-draft';

const CONFIRMATIONS: Record<Confirmation, ConfirmationRequest> = {
  pastTime: PAST_TIME_CONFIRMATION,
  dropRepeat: {
    title: 'Stop repeating?',
    message:
      'Editing a repeating reminder needs Pro. If you save, it becomes a one-time reminder. If you leave it as it is, it keeps repeating.',
    confirmLabel: 'Save as one-time',
    isDestructive: true,
  },
};

interface ReminderFormOptions {
  id?: string;
  initialDraft: ReminderDraft;
  onErrors(errors: FieldErrors): void;
}

interface ReminderFormState {
  draft: ReminderDraft;
  /** `form` holds a failure that belongs to no field. */
  errors: FieldErrors;
  updateDraft: UpdateDraft;
  saveDraft(): void;
  deleteRecord(): void;
  requestClose(): void;
}

export function useReminderForm({
  id,
  initialDraft,
  onErrors,
}: ReminderFormOptions): ReminderFormState {
  const services = useServices();
  const dialogs = useDialogs();
  const { deleteIds } = useReminderActions();
  const { draft, changedFields, updateDraft } = useDraft(initialDraft);
  const hasChanges = Object.keys(changedFields).length > 0;
  const { requestClose, forceClose } = useDiscardGuard(hasChanges);
  const [saveErrors, setSaveErrors] = useState<FieldErrors>();
  const isLocked = useRef(false);

  /** After a success the form stays locked, so a tap while it closes cannot submit again. */
  async function submitForm(command: () => Promise<boolean>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    if (await command()) forceClose();
    else isLocked.current = false;
  }

  function showErrors(errors: FieldErrors): false {
    setSaveErrors(errors);
    onErrors(errors);
    return false;
  }

  async function attemptSave(confirmations: Confirmation[]): Promise<boolean> {
    if (id !== undefined && !hasChanges) return true;
    const request = id === undefined ? { fields: draft } : { id, fields: changedFields };
    const result = await saveReminder(services, { ...request, confirmations }).catch(
      (error) => void logFailure('saveReminder', error),
    );
    switch (result?.status) {
      case 'committed':
        void announceSavedAlert(services, dialogs, result);
        return true;
      case 'needsConfirmation':
        return (
          (await dialogs.confirmAction(CONFIRMATIONS[result.confirmation])) &&
          attemptSave([...confirmations, result.confirmation])
        );
      case 'proRequired':
        openPaywall(result.feature);
        return false;
      case 'invalid':
        return showErrors(result.errors);
      case 'notFound':
        return showErrors({ form: 'This reminder no longer exists.' });
      case undefined:
        return showErrors({ form: SAVE_FAILURE_MESSAGE });
    }
  }

  return {
    draft,
    // Fields are first validated on Save, and from then on as the user types.
    errors: saveErrors ? { form: saveErrors.form, ...listDraftErrors(draft) } : {},
    updateDraft,
    saveDraft: () => submitForm(() => attemptSave([])),
    deleteRecord: () => id !== undefined && submitForm(() => deleteIds([id])),
    requestClose,
  };
}
