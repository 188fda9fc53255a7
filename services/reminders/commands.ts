import { MINUTE_MS } from '@/constants/time';
import { isStaleFireTime } from '@/domain/fire-times';
import {
  closeReminder,
  completeOccurrence,
  createDeletion,
  createUpdate,
  moveOccurrence,
} from '@/domain/reminder-changes';
import type { ChangeGroup, Reminder } from '@/types/reminder';

import type { ServiceContext } from '../context';
import { selectRemindersById } from '../database/reminder-repository';
import { selectSettings } from '../database/settings-repository';
import { commitChanges, type Commit } from './commit';

export interface CompletionOptions {
  /** The occurrence that the user saw. If it is stale, nothing changes. */
  fireTime?: number;
  endsSeries?: boolean;
}

/** Commits `computeGroup` for each stored reminder. An empty group leaves one unchanged. */
function changeEachReminder(
  context: ServiceContext,
  ids: string[],
  computeGroup: (reminder: Reminder, now: number) => ChangeGroup,
): Promise<Commit> {
  return commitChanges(context, async (connection, now) => {
    const reminders = await selectRemindersById(connection, ids);
    return reminders
      .map((reminder) => computeGroup(reminder, now))
      .filter((group) => group.length > 0);
  });
}

export function completeReminders(
  context: ServiceContext,
  ids: string[],
  { fireTime = Infinity, endsSeries = false }: CompletionOptions = {},
): Promise<Commit> {
  return changeEachReminder(context, ids, (reminder, now) => {
    if (isStaleFireTime(reminder, fireTime)) return [];
    return endsSeries
      ? closeReminder(reminder, now)
      : completeOccurrence(reminder, context.generateId, now);
  });
}

export function rescheduleReminders(
  context: ServiceContext,
  ids: string[],
  dueAt: number,
): Promise<Commit> {
  const { timezone } = context.getRegionalSettings();
  return changeEachReminder(context, ids, (reminder, now) => {
    if (reminder.status !== 'active') return [];
    // A series keeps its timezone, in which its anchor is expressed.
    return reminder.repeatRule
      ? [moveOccurrence(reminder, dueAt, now)]
      : [createUpdate(reminder, { dueAt, timezone, snoozedUntil: null }, now)];
  });
}

export function moveReminders(
  context: ServiceContext,
  ids: string[],
  categoryId: string | null,
): Promise<Commit> {
  return changeEachReminder(context, ids, (reminder, now) => [
    createUpdate(reminder, { categoryId }, now),
  ]);
}

export function deleteReminders(context: ServiceContext, ids: string[]): Promise<Commit> {
  return changeEachReminder(context, ids, (reminder) => [createDeletion(reminder)]);
}

/** Snoozes the notification for `fireTime` and dismisses the reminder's notifications. */
export function snoozeReminder(
  context: ServiceContext,
  id: string,
  fireTime: number,
): Promise<Commit> {
  return commitChanges(
    context,
    async (connection, now) => {
      const [reminder] = await selectRemindersById(connection, [id]);
      if (!reminder || isStaleFireTime(reminder, fireTime)) return [];
      const { snoozeMinutes } = await selectSettings(connection);
      return [[createUpdate(reminder, { snoozedUntil: now + snoozeMinutes * MINUTE_MS }, now)]];
    },
    (changes, now) => {
      if (changes.length > 0) context.reconciler.acknowledgedUntil.set(id, now);
    },
  );
}
