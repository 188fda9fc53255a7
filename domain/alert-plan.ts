import { DAY_MS } from '@/constants/time';
import type { Alert } from '@/types/scheduler';

import { getNextFireTime, hasFireTime, type AlertSource } from './fire-times';
import { computeNextOccurrence, isRepeating } from './recurrence';

const MAX_OCCURRENCE_COUNT = 24;
export const LATE_ALERT_WINDOW_MS = DAY_MS;

interface PlanInput {
  /** Contains at least the `triggerLimit` reminders that alert first, and those in `undelivered`. */
  reminders: Map<string, AlertSource>;
  /** Alerts that are known not to have fired. A past fire time is planned only if it is listed. */
  undelivered: Alert[];
  triggerLimit: number;
  now: number;
}

/** A position in the ascending sequence of one reminder's fire times. */
interface Cursor {
  reminder: AlertSource;
  fireTime: number;
  occurrenceCount: number;
}

export function createAlert(reminder: AlertSource, fireTime: number): Alert {
  return {
    notificationId: `reminder:${reminder.id}:${fireTime}`,
    reminderId: reminder.id,
    fireTime,
    title: reminder.title,
    body: reminder.notes,
    expiresAt: isRepeating(reminder) ? computeNextOccurrence(reminder, fireTime) : null,
  };
}

function createOverflowAlert(fireTime: number): Alert {
  return {
    notificationId: `overflow:${fireTime}`,
    reminderId: null,
    fireTime,
    title: 'Open Punctual to keep your alerts coming',
    body: 'Your phone holds only so many alerts at a time. Opening the app sets the next ones.',
    expiresAt: null,
  };
}

export function compareFireTimes(
  first: { fireTime: number },
  second: { fireTime: number },
): number {
  return first.fireTime - second.fireTime;
}

function planLateAlerts({ reminders, undelivered, now }: PlanInput): Alert[] {
  return undelivered.flatMap((alert) => {
    const { reminderId, fireTime } = alert;
    if (fireTime > now || fireTime < now - LATE_ALERT_WINDOW_MS) return [];
    if (reminderId === null) return alert;
    const reminder = reminders.get(reminderId);
    return reminder && hasFireTime(reminder, fireTime) ? createAlert(reminder, fireTime) : [];
  });
}

/** Plans up to `capacity` future alerts, plus the overflow notification if any is omitted. */
function planFutureAlerts({ reminders, triggerLimit, now }: PlanInput, capacity: number): Alert[] {
  const queue: Cursor[] = [...reminders.values()]
    .map((reminder) => ({ reminder, fireTime: getNextFireTime(reminder, now), occurrenceCount: 0 }))
    .filter(({ fireTime }) => fireTime < Infinity)
    // The tie-breaker makes the plan independent of the order of `reminders`.
    .sort((a, b) => compareFireTimes(a, b) || (a.reminder.id < b.reminder.id ? -1 : 1))
    .slice(0, capacity + 1);
  const reservedCursors = queue.splice(0, Math.min(capacity, Math.floor(triggerLimit / 2)));
  const alerts: Alert[] = [];
  let firstOmission = Infinity;

  while (alerts.length < capacity) {
    const cursor = reservedCursors.shift() ?? queue.shift();
    if (!cursor) break;
    const { reminder, fireTime } = cursor;
    const occurrenceCount = cursor.occurrenceCount + (fireTime === reminder.snoozedUntil ? 0 : 1);
    if (occurrenceCount > MAX_OCCURRENCE_COUNT) {
      firstOmission = Math.min(firstOmission, fireTime);
      continue;
    }
    alerts.push(createAlert(reminder, fireTime));
    const next = { reminder, fireTime: getNextFireTime(reminder, fireTime), occurrenceCount };
    if (next.fireTime === Infinity) continue;
    const index = queue.findIndex((queued) => queued.fireTime > next.fireTime);
    queue.splice(index === -1 ? queue.length : index, 0, next);
  }

  firstOmission = Math.min(firstOmission, queue[0]?.fireTime ?? Infinity);
  if (firstOmission === Infinity) return alerts;
  const earlierTimes = alerts.map(({ fireTime }) => fireTime).filter((t) => t <= firstOmission);
  const overflowTime = earlierTimes.length > 0 ? Math.max(...earlierTimes) : firstOmission;
  return [...alerts, createOverflowAlert(overflowTime)];
}

/** The alerts that should be pending at `now`, soonest first. */
export function planAlerts(input: PlanInput): Alert[] {
  const lateAlerts = planLateAlerts(input);
  // One trigger is reserved for the overflow notification.
  const capacity = Math.max(0, input.triggerLimit - lateAlerts.length - 1);
  return [...lateAlerts, ...planFutureAlerts(input, capacity)].sort(compareFireTimes);
}
