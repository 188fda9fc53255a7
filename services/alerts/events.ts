import type { AlertEvent } from '@/types/scheduler';
import { logFailure } from '@/utils/log';

import type { ServiceContext } from '../context';
import { completeReminders, snoozeReminder } from '../reminders/commands';
import { reconcileAlerts } from './reconcile';
import { recordDelivered } from './state';

/** A lock-screen action has no UI in which to report a failed write, so a notification does. */
function reportActionFailure(
  { scheduler }: ServiceContext,
  { type, alert }: AlertEvent,
): Promise<unknown> {
  const fireTime = Date.now();
  return scheduler
    .schedule({
      notificationId: `failure:${fireTime}`,
      reminderId: null,
      fireTime,
      title: `Couldn’t ${type === 'done' ? 'complete' : 'snooze'} “${alert.title}”`,
      body: 'Nothing was changed. Open Punctual to try again.',
      expiresAt: null,
    })
    .catch((error) => logFailure('reportActionFailure', error));
}

/** Resolves after the reconciliation, because the OS may suspend the process at that point. */
export async function handleAlertEvent(context: ServiceContext, event: AlertEvent): Promise<void> {
  const { type, alert } = event;
  const { reminderId, fireTime } = alert;
  recordDelivered(context.reconciler, alert);
  if (type === 'open') {
    context.reconciler.acknowledgedUntil.set(reminderId, fireTime);
    context.openedAlert.setValue(alert);
  }
  if (reminderId === null || type === 'open' || type === 'delivered') {
    await reconcileAlerts(context);
    return;
  }
  try {
    const commit = await (type === 'done'
      ? completeReminders(context, [reminderId], { fireTime })
      : snoozeReminder(context, reminderId, fireTime));
    await commit.reconciliation;
  } catch (error) {
    logFailure(`handleAlertEvent(${type})`, error);
    await reportActionFailure(context, event);
  }
}

/** Handles the tap that started the app, unless its "open" event has arrived already. */
export async function handleLaunchAlert(context: ServiceContext): Promise<void> {
  const alert = await context.scheduler.getLaunchAlert();
  if (alert && !context.openedAlert.getValue()) {
    await handleAlertEvent(context, { type: 'open', alert });
  }
}
