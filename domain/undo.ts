import type { ChangeGroup, Reminder, ReminderChange } from '@/types/reminder';
import { pickChangedFields } from '@/utils/records';

import { createInsertion, createUpdate } from './reminder-changes';

/** Returns null when a later change conflicts. Later changes to unrelated fields are preserved. */
function invertChange(
  change: ReminderChange,
  current: Reminder | null,
  now: number,
): ReminderChange | null {
  const { id, before, after } = change;
  if (!before)
    return current && current.status !== after?.status
      ? null
      : { id, before: current, after: null };
  if (!after) return current ? null : createInsertion(before);
  if (!current) return null;

  const restoredFields = pickChangedFields(after, { ...before, updatedAt: after.updatedAt });
  const laterFields = pickChangedFields(after, current);
  const hasConflict = ['status', ...Object.keys(restoredFields)].some((key) => key in laterFields);
  return hasConflict ? null : createUpdate(current, restoredFields, now);
}

/** The changes that revert `groups`, newest first, given the reminders as they are stored now. */
export function invertChangeGroups(
  groups: ChangeGroup[],
  stored: Map<string, Reminder>,
  now: number,
): ChangeGroup[] {
  const reminders = new Map<string, Reminder | null>(stored);
  const inverseGroups: ChangeGroup[] = [];
  for (const group of [...groups].reverse()) {
    const inverse = group.map((change) =>
      invertChange(change, reminders.get(change.id) ?? null, now),
    );
    if (!inverse.every((change) => change !== null)) continue;
    for (const { id, after } of inverse) reminders.set(id, after);
    inverseGroups.push(inverse);
  }
  return inverseGroups;
}
