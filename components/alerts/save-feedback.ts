import { getNextFireTime } from '@/domain/fire-times';
import { getAlertProblem } from '@/services/alerts/problems';
import type { AlertStatus } from '@/services/alerts/state';
import { readClock, type ServiceContext } from '@/services/context';
import type { Commit } from '@/services/reminders/commit';
import type { Reminder } from '@/types/reminder';
import type { Clock } from '@/types/settings';
import { formatDateTime } from '@/utils/date-format';
import { logFailure } from '@/utils/log';

import { presentToast, type ToastContent } from '../ui/toast';
import type { Dialogs } from '../ui/use-dialogs';
import { PROBLEM_NOTICES } from './alert-problems';
import { explainPermissionsOnce } from './permission-prompts';

function describeSave(reminder: Reminder, status: AlertStatus, clock: Clock): ToastContent {
  const alert = status.acceptedAlerts.find(({ reminderId }) => reminderId === reminder.id);
  const problem = getAlertProblem(status);
  const description = problem ? PROBLEM_NOTICES[problem].message : undefined;
  if (alert && problem !== 'denied' && problem !== 'undetermined') {
    return { message: `Alert set for ${formatDateTime(alert.fireTime, clock)}`, description };
  }
  const message = 'Reminder saved';
  if (reminder.status === 'completed')
    return { message, description: 'It’s completed, so it has no alert.' };
  if (getNextFireTime(reminder, clock.now) === Infinity)
    return { message, description: 'Its time has passed, so it has no alert.' };
  return { message, description: description ?? 'Its alert will be set closer to the time.' };
}

/** Says when the alert comes, once the scheduler has accepted it, or else what prevents it. */
export async function announceSavedAlert(
  services: ServiceContext,
  dialogs: Dialogs,
  commit: Commit,
): Promise<void> {
  const reminder = commit.groups[0]?.[0]?.after;
  if (!reminder) return;
  const status = await commit.reconciliation;
  if (getNextFireTime(reminder, reminder.updatedAt) < Infinity) {
    await explainPermissionsOnce(services, dialogs).catch((error) =>
      logFailure('explainPermissionsOnce', error),
    );
  }
  presentToast(
    describeSave(reminder, services.alertStatus.getValue() ?? status, readClock(services)),
  );
}
