import type { Alert } from '@/types/scheduler';

import { compareFireTimes } from './alert-plan';
import { isStaleFireTime, type AlertSource } from './fire-times';

interface DismissalInput {
  displayed: Alert[];
  reminders: Map<string, AlertSource>;
  /** By `reminderId`, the time up to which the user has responded to notifications. */
  acknowledgedUntil: Map<string | null, number>;
  maxDisplayedCount: number;
}

/** The notifications that are stale, acknowledged, superseded or beyond `maxDisplayedCount`. */
export function selectAlertsToDismiss(input: DismissalInput): Alert[] {
  const { displayed, reminders, acknowledgedUntil, maxDisplayedCount } = input;
  const retainedIds = new Set<string>();
  return [...displayed]
    .sort((first, second) => compareFireTimes(second, first))
    .filter(({ reminderId, fireTime }) => {
      if (fireTime <= (acknowledgedUntil.get(reminderId) ?? -Infinity)) return true;
      if (reminderId === null) return false;
      if (isStaleFireTime(reminders.get(reminderId), fireTime)) return true;
      if (retainedIds.has(reminderId) || retainedIds.size >= maxDisplayedCount) return true;
      retainedIds.add(reminderId);
      return false;
    });
}
