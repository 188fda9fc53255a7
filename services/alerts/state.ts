import { createAlert, LATE_ALERT_WINDOW_MS } from '@/domain/alert-plan';
import { getNextFireTime, hasFireTime } from '@/domain/fire-times';
import type { ReminderChange } from '@/types/reminder';
import type { Alert, AlertPermissions } from '@/types/scheduler';
import { createTaskQueue, type TaskQueue } from '@/utils/task-queue';

export interface AlertStatus {
  /** Null when the permissions could not be read. */
  permissions: AlertPermissions | null;
  hasFailure: boolean;
  /** The planned alerts that the scheduler has accepted, soonest first. */
  acceptedAlerts: Alert[];
}

/** What this process knows about alerts beyond the database and the scheduler's lists. */
export interface ReconcilerState {
  enqueueRun: TaskQueue;
  /** A run that has not started, which further requests join. */
  queuedRun: Promise<AlertStatus> | null;
  followUpTimer?: ReturnType<typeof setTimeout>;
  hasBeenInForeground: boolean;
  needsFullReschedule: boolean;
  /** Alerts that have no trigger yet. They are created even if their fire time passes first. */
  unscheduled: Map<string, Alert>;
  /** Alerts that left the plan before they fired. Undo moves them to `unscheduled`. */
  cancelled: Map<string, Alert>;
  /** Alerts that are known to have fired. They are never created again. */
  delivered: Map<string, Alert>;
  /** Ids of listed triggers whose OS alarm may be missing. */
  unverifiedIds: Set<string>;
  /** By `reminderId`, the time up to which the user has responded to notifications. */
  acknowledgedUntil: Map<string | null, number>;
}

export function createReconcilerState(): ReconcilerState {
  return {
    enqueueRun: createTaskQueue(),
    queuedRun: null,
    hasBeenInForeground: false,
    needsFullReschedule: false,
    unscheduled: new Map(),
    cancelled: new Map(),
    delivered: new Map(),
    unverifiedIds: new Set(),
    acknowledgedUntil: new Map(),
  };
}

export function recordForeground(state: ReconcilerState, now: number): void {
  // After a force-stop, Android still lists triggers whose alarms are gone.
  state.needsFullReschedule ||= !state.hasBeenInForeground;
  state.hasBeenInForeground = true;
  state.acknowledgedUntil.set(null, now);
}

/** Records the fire times that `changes` introduce, in case one passes before it is scheduled. */
export function recordChanges(
  state: ReconcilerState,
  changes: ReminderChange[],
  now: number,
): void {
  for (const { before, after } of changes) {
    if (!after) continue;
    const fireTime = getNextFireTime(after, now);
    if (fireTime > now + LATE_ALERT_WINDOW_MS || (before && hasFireTime(before, fireTime)))
      continue;
    const alert = createAlert(after, fireTime);
    state.unscheduled.set(alert.notificationId, alert);
  }
}

/** Reinstates the cancelled alerts of the reminders that an undo has restored. */
export function recordUndo(state: ReconcilerState, changes: ReminderChange[]): void {
  const restoredIds = new Set<string | null>(changes.map(({ id }) => id));
  for (const [notificationId, alert] of state.cancelled) {
    if (restoredIds.has(alert.reminderId)) state.unscheduled.set(notificationId, alert);
  }
}

export function recordDelivered(state: ReconcilerState, alert: Alert): void {
  state.delivered.set(alert.notificationId, alert);
}

/** Records that the scheduler holds a trigger for the alert. */
export function recordAccepted(state: ReconcilerState, { notificationId }: Alert): void {
  state.unscheduled.delete(notificationId);
  state.cancelled.delete(notificationId);
}

export function recordCancelled(state: ReconcilerState, alert: Alert): void {
  state.unscheduled.delete(alert.notificationId);
  state.unverifiedIds.delete(alert.notificationId);
  state.cancelled.set(alert.notificationId, alert);
}

/** Drops the records of alerts that can no longer be planned as late. */
export function pruneRecords({ cancelled, delivered }: ReconcilerState, now: number): void {
  for (const alerts of [cancelled, delivered]) {
    for (const [notificationId, { fireTime }] of alerts) {
      if (Math.abs(fireTime - now) > LATE_ALERT_WINDOW_MS) alerts.delete(notificationId);
    }
  }
}

/** Whether the alert has fired, or asks the user to open the app and they have done so since. */
export function isFulfilled(
  state: ReconcilerState,
  { notificationId, reminderId, fireTime }: Alert,
): boolean {
  const openedAt = state.acknowledgedUntil.get(null) ?? -Infinity;
  return state.delivered.has(notificationId) || (reminderId === null && fireTime <= openedAt);
}
