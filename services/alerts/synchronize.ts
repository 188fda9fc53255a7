import { SECOND_MS } from '@/constants/time';
import { selectAlertsToDismiss } from '@/domain/alert-dismissal';
import { planAlerts } from '@/domain/alert-plan';
import type { Alert } from '@/types/scheduler';
import { logFailure } from '@/utils/log';
import { indexById } from '@/utils/records';

import type { ServiceContext } from '../context';
import { selectAlertCandidates } from '../database/reminder-repository';
import {
  isFulfilled,
  pruneRecords,
  recordAccepted,
  recordCancelled,
  recordDelivered,
} from './state';

/** A trigger this close to its fire time may be firing, so replacing it could alert twice. */
export const FIRING_WINDOW_MS = 5 * SECOND_MS;

interface Snapshot {
  /** When the scheduler was asked for its lists. */
  listedAt: number;
  pending: Map<string, Alert>;
  planned: Map<string, Alert>;
  toCancel: Alert[];
  toDismiss: Alert[];
}

interface SynchronizationResult {
  acceptedAlerts: Alert[];
  hasFailure: boolean;
  /** A trigger was not replaced because it was within `FIRING_WINDOW_MS` of firing. */
  hasDeferredAlert: boolean;
}

function indexAlerts(alerts: Alert[]): Map<string, Alert> {
  return new Map(alerts.map((alert) => [alert.notificationId, alert]));
}

function hasSameContent(first: Alert, second: Alert): boolean {
  return (
    first.title === second.title &&
    first.body === second.body &&
    first.expiresAt === second.expiresAt
  );
}

async function readSnapshot({
  scheduler,
  database,
  reconciler,
}: ServiceContext): Promise<Snapshot> {
  const listedAt = Date.now();
  const { pending, displayed } = await scheduler.listScheduled();
  // Read after the lists, so a fire time after `now` that is not listed cannot have fired.
  const now = Date.now();
  pruneRecords(reconciler, now);
  for (const alert of pending) recordAccepted(reconciler, alert);
  for (const alert of displayed) recordDelivered(reconciler, alert);
  if (reconciler.needsFullReschedule) {
    reconciler.needsFullReschedule = false;
    reconciler.unverifiedIds = new Set(pending.map(({ notificationId }) => notificationId));
  }

  const triggerLimit = scheduler.maxPendingTriggerCount;
  const undelivered = [...pending, ...reconciler.unscheduled.values()];
  const ids = [...undelivered, ...displayed].flatMap(({ reminderId }) => reminderId ?? []);
  const reminders = indexById(
    await database.read((connection) =>
      selectAlertCandidates(connection, { ids, now, limit: triggerLimit }),
    ),
  );
  const alerts = planAlerts({ reminders, undelivered, triggerLimit, now });
  const planned = indexAlerts(alerts.filter((alert) => !isFulfilled(reconciler, alert)));

  // Recorded before any call, so that an undo that commits during the calls finds these alerts.
  const obsoleteAlerts = undelivered.filter(({ notificationId }) => !planned.has(notificationId));
  for (const alert of obsoleteAlerts) recordCancelled(reconciler, alert);

  return {
    listedAt,
    pending: indexAlerts(pending),
    planned,
    toCancel: pending.filter(({ notificationId }) => !planned.has(notificationId)),
    toDismiss: selectAlertsToDismiss({
      displayed,
      reminders,
      acknowledgedUntil: reconciler.acknowledgedUntil,
      maxDisplayedCount: scheduler.maxDisplayedCount,
    }),
  };
}

/** Applies the difference between the plan and the scheduler. A failed call does not stop the rest. */
export async function synchronizeScheduler(
  context: ServiceContext,
): Promise<SynchronizationResult> {
  const { scheduler, reconciler } = context;
  const { listedAt, pending, planned, toCancel, toDismiss } = await readSnapshot(context);
  const result: SynchronizationResult = {
    acceptedAlerts: [],
    hasFailure: false,
    hasDeferredAlert: false,
  };

  async function attemptCall(operation: string, call: Promise<unknown>): Promise<boolean> {
    try {
      await call;
      return true;
    } catch (error) {
      logFailure(operation, error);
      result.hasFailure = true;
      return false;
    }
  }

  /** Returns whether the scheduler holds a trigger for `alert` afterwards. */
  async function ensureTrigger(alert: Alert): Promise<boolean> {
    const { notificationId, fireTime } = alert;
    if (isFulfilled(reconciler, alert)) return true;
    const listedAlert = pending.get(notificationId);
    if (!listedAlert) {
      reconciler.unscheduled.set(notificationId, alert);
    } else if (
      hasSameContent(listedAlert, alert) &&
      !reconciler.unverifiedIds.has(notificationId)
    ) {
      return true;
    } else if (fireTime > listedAt - FIRING_WINDOW_MS && fireTime < Date.now() + FIRING_WINDOW_MS) {
      result.hasDeferredAlert = true;
      return true;
    }
    // Android stores a trigger before it sets the alarm, so a failed call can leave it listed.
    reconciler.unverifiedIds.add(notificationId);
    if (!(await attemptCall('Scheduler.schedule', scheduler.schedule(alert)))) return false;
    reconciler.unverifiedIds.delete(notificationId);
    recordAccepted(reconciler, alert);
    return true;
  }

  // Cancellations precede creations, so that the platform's trigger limit is never exceeded.
  for (const { notificationId } of toCancel) {
    await attemptCall('Scheduler.cancel', scheduler.cancel(notificationId));
  }
  for (const { notificationId } of toDismiss) {
    await attemptCall('Scheduler.dismiss', scheduler.dismiss(notificationId));
  }
  for (const alert of planned.values()) {
    if (await ensureTrigger(alert)) result.acceptedAlerts.push(alert);
  }
  return result;
}
