import type { Reminder, ReminderSchedule } from '@/types/reminder';

import { computeNextOccurrence, isRepeating } from './recurrence';

export type AlertSource = ReminderSchedule &
  Pick<Reminder, 'id' | 'title' | 'notes' | 'status' | 'snoozedUntil'>;

/** A stale fire time belongs to an occurrence that was completed or moved. */
export function isStaleFireTime(reminder: AlertSource | undefined, fireTime: number): boolean {
  return reminder?.status !== 'active' || fireTime < reminder.dueAt;
}

/** The first due time, occurrence or snooze strictly after `time`, or Infinity if there is none. */
export function getNextFireTime(reminder: AlertSource, time: number): number {
  if (reminder.status !== 'active') return Infinity;
  const { dueAt, snoozedUntil } = reminder;
  if (dueAt > time) return dueAt;
  return Math.min(
    isRepeating(reminder) ? computeNextOccurrence(reminder, time) : Infinity,
    snoozedUntil !== null && snoozedUntil > time ? snoozedUntil : Infinity,
  );
}

export function hasFireTime(reminder: AlertSource, fireTime: number): boolean {
  return getNextFireTime(reminder, fireTime - 1) === fireTime;
}
