import { toRepeatPattern } from '@/domain/reminder-draft';
import type { Reminder, ReminderDraft } from '@/types/reminder';

import type { ServiceContext } from '../context';
import {
  selectCountsDueBefore,
  selectReminderCount,
  selectReminderIds,
  selectReminderPage,
  type ListFilter,
  type PageRange,
} from '../database/list-repository';
import { selectRemindersById } from '../database/reminder-repository';
import { selectTagNames } from '../database/tag-repository';

export interface EditableReminder {
  reminder: Reminder;
  draft: ReminderDraft;
}

export function listReminders(
  { database }: ServiceContext,
  filter: ListFilter,
  range: PageRange,
): Promise<Reminder[]> {
  return database.read((connection) => selectReminderPage(connection, filter, range));
}

/** One page of the active matches followed by the completed ones. */
export function searchReminders(
  { database }: ServiceContext,
  searchText: string,
  range: PageRange,
): Promise<Reminder[]> {
  return database.read(async (connection) => {
    const activeFilter: ListFilter = { status: 'active', searchText };
    const active = await selectReminderPage(connection, activeFilter, range);
    if (active.length === range.limit) return active;

    const isPastActive = active.length === 0 && range.offset > 0;
    const offset = isPastActive
      ? range.offset - (await selectReminderCount(connection, activeFilter))
      : 0;
    const completed = await selectReminderPage(
      connection,
      { status: 'completed', searchText },
      { offset, limit: range.limit - active.length },
    );
    return [...active, ...completed];
  });
}

export function listReminderIds(
  { database }: ServiceContext,
  filter: ListFilter,
): Promise<string[]> {
  return database.read((connection) => selectReminderIds(connection, filter));
}

export function countReminders({ database }: ServiceContext, filter: ListFilter): Promise<number> {
  return database.read((connection) => selectReminderCount(connection, filter));
}

export function countRemindersDueBefore(
  { database }: ServiceContext,
  filter: ListFilter,
  boundaries: number[],
): Promise<number[]> {
  return database.read((connection) => selectCountsDueBefore(connection, filter, boundaries));
}

export function loadEditableReminder(
  { database }: ServiceContext,
  id: string,
): Promise<EditableReminder | null> {
  return database.read(async (connection) => {
    const [reminder] = await selectRemindersById(connection, [id]);
    if (!reminder) return null;
    const { title, notes, dueAt, categoryId, icon, color, repeatRule, tagIds } = reminder;
    const repeat = repeatRule && toRepeatPattern(repeatRule);
    const tagNames = await selectTagNames(connection, tagIds);
    return { reminder, draft: { title, notes, dueAt, categoryId, icon, color, repeat, tagNames } };
  });
}
