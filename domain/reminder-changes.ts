import type { ChangeGroup, Reminder, ReminderChange } from '@/types/reminder';

import { computeNextOccurrence, getAnchoredRule, isRepeating } from './recurrence';

export function createInsertion(reminder: Reminder): ReminderChange {
  return { id: reminder.id, before: null, after: reminder };
}

export function createDeletion(reminder: Reminder): ReminderChange {
  return { id: reminder.id, before: reminder, after: null };
}

export function createUpdate(
  before: Reminder,
  fields: Partial<Reminder>,
  now: number,
): ReminderChange {
  // updatedAt decides backup merges, so it increases even when the clock was set back.
  const updatedAt = Math.max(now, before.updatedAt + 1);
  return { id: before.id, before, after: { ...before, ...fields, updatedAt } };
}

/** Moves the current occurrence only. The rest of a series keeps its times. */
export function moveOccurrence(reminder: Reminder, dueAt: number, now: number): ReminderChange {
  const repeatRule = getAnchoredRule(reminder);
  return createUpdate(reminder, { dueAt, repeatRule, snoozedUntil: null }, now);
}

/** Completes the reminder itself, which ends a series. */
export function closeReminder(reminder: Reminder, now: number): ChangeGroup {
  return [
    createUpdate(reminder, { status: 'completed', completedAt: now, snoozedUntil: null }, now),
  ];
}

/** Completes the current occurrence. A series gains a history record and advances. */
export function completeOccurrence(
  reminder: Reminder,
  generateId: () => string,
  now: number,
): ChangeGroup {
  if (!isRepeating(reminder)) return closeReminder(reminder, now);
  return [
    moveOccurrence(reminder, computeNextOccurrence(reminder, now), now),
    createInsertion({
      ...reminder,
      id: generateId(),
      status: 'completed',
      completedAt: now,
      snoozedUntil: null,
      sourceReminderId: reminder.id,
      createdAt: now,
      updatedAt: now,
    }),
  ];
}

/** `series` is given only when `record` is the newest history record of that active series. */
export function reopenRecord(
  record: Reminder,
  series: Reminder | undefined,
  now: number,
): ChangeGroup {
  if (series) return [moveOccurrence(series, record.dueAt, now), createDeletion(record)];
  const repeatRule = record.sourceReminderId === null ? record.repeatRule : null;
  return [
    createUpdate(
      record,
      { status: 'active', completedAt: null, repeatRule, sourceReminderId: null },
      now,
    ),
  ];
}
