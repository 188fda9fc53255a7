import { getAlertProblem, type AlertProblem } from '@/services/alerts/problems';
import type { ServiceContext } from '@/services/context';
import { loadSettings, savePreferences } from '@/services/settings';

import type { ConfirmationRequest, Dialogs } from '../ui/use-dialogs';
import { fixAlertProblem } from './alert-problems';

const PROMPTS: (ConfirmationRequest & { problem: AlertProblem })[] = [
  {
    problem: 'undetermined',
    title: 'Allow notifications',
    message:
      'Punctual alerts you with a notification when a reminder is due. Your phone will ask you to allow them.',
    confirmLabel: 'Continue',
  },
  {
    problem: 'inexact',
    title: 'Allow exact alarms',
    message:
      'Android can delay alerts by up to an hour unless you allow Punctual to set alarms and reminders.',
    confirmLabel: 'Open settings',
  },
];

/** Explains and requests each missing permission, on the first save that needs one. */
export async function explainPermissionsOnce(
  services: ServiceContext,
  { confirmAction }: Dialogs,
): Promise<void> {
  function hasProblem(problem: AlertProblem): boolean {
    const status = services.alertStatus.getValue();
    return status !== null && getAlertProblem(status) === problem;
  }

  if (!PROMPTS.some(({ problem }) => hasProblem(problem))) return;
  if ((await loadSettings(services)).hasExplainedPermissions) return;
  await savePreferences(services, { hasExplainedPermissions: true });
  for (const { problem, ...request } of PROMPTS) {
    if (hasProblem(problem) && (await confirmAction({ ...request, cancelLabel: 'Not now' }))) {
      await fixAlertProblem(services, problem);
    }
  }
}
