import type { ServiceContext } from '../context';
import { reconcileAlerts } from './reconcile';
import type { AlertStatus } from './state';

export type AlertProblem = 'undetermined' | 'denied' | 'failed' | 'inexact' | 'silent';

/** The most serious condition that keeps alerts from arriving audibly and on time. */
export function getAlertProblem({ permissions, hasFailure }: AlertStatus): AlertProblem | null {
  const notifications = permissions?.notifications;
  if (notifications === 'undetermined' || notifications === 'denied') return notifications;
  if (hasFailure) return 'failed';
  if (permissions?.exactAlarms === 'denied') return 'inexact';
  return notifications === 'silent' ? 'silent' : null;
}

/** Shows the prompt or the system setting that removes `problem`, then reconciles again. */
export async function resolveAlertProblem(
  context: ServiceContext,
  problem: AlertProblem,
): Promise<AlertStatus> {
  if (problem === 'undetermined') {
    await context.scheduler.requestNotificationPermission();
  } else if (problem !== 'failed') {
    await context.scheduler.openSystemSettings(
      problem === 'inexact' ? 'exactAlarms' : 'notifications',
    );
  }
  return reconcileAlerts(context);
}
