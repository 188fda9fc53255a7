import type { AlertPermissions } from '@/types/scheduler';
import { logFailure } from '@/utils/log';

import type { ServiceContext } from '../context';
import { selectSettings, upsertSettings } from '../database/settings-repository';
import type { AlertStatus } from './state';
import { FIRING_WINDOW_MS, synchronizeScheduler } from './synchronize';

const MAX_ATTEMPT_COUNT = 3;

async function attemptReconciliation(context: ServiceContext): Promise<AlertStatus> {
  const { database, reconciler } = context;
  let permissions: AlertPermissions | null = null;
  try {
    permissions = await context.scheduler.getPermissions();
    const { timezone } = context.getRegionalSettings();
    const alertEnvironment = [permissions.notifications, permissions.exactAlarms, timezone].join();
    const settings = await database.read(selectSettings);
    const isEnvironmentChanged = settings.alertEnvironment !== alertEnvironment;
    reconciler.needsFullReschedule ||= isEnvironmentChanged;

    const { hasDeferredAlert, ...result } = await synchronizeScheduler(context);
    if (hasDeferredAlert) {
      clearTimeout(reconciler.followUpTimer);
      reconciler.followUpTimer = setTimeout(() => reconcileAlerts(context), 2 * FIRING_WINDOW_MS);
    } else if (isEnvironmentChanged && !result.hasFailure) {
      await database.write((connection) => upsertSettings(connection, { alertEnvironment }));
    }
    return { permissions, ...result };
  } catch (error) {
    logFailure('reconcileAlerts', error);
    return { permissions, hasFailure: true, acceptedAlerts: [] };
  }
}

/**
 * Makes the scheduler match the database. Runs are serialized, and requests made before a run
 * starts share it. Never rejects: a failure is retried and then reported in the status.
 */
export function reconcileAlerts(context: ServiceContext): Promise<AlertStatus> {
  const { reconciler } = context;
  reconciler.queuedRun ??= reconciler.enqueueRun(async () => {
    reconciler.queuedRun = null;
    let status = await attemptReconciliation(context);
    for (
      let attemptCount = 1;
      status.hasFailure && attemptCount < MAX_ATTEMPT_COUNT;
      attemptCount++
    ) {
      status = await attemptReconciliation(context);
    }
    context.alertStatus.setValue(status);
    return status;
  });
  return reconciler.queuedRun;
}
