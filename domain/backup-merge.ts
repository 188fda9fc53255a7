import type { Category, Reminder, ReminderChange, Tag } from '@/types/reminder';
import { indexById } from '@/utils/records';
import { foldCase } from '@/utils/text';

import type { Backup } from './backup-schema';

interface StoredRecords {
  reminders: Reminder[];
  categories: Category[];
  tags: Tag[];
}

interface MergePlan {
  changes: ReminderChange[];
  newCategories: Category[];
  newTags: Tag[];
}

/** Matches by id, then by name. `resolvedIds` maps every known id to the id that is stored. */
function mergeNamedRecords<Named extends Tag>(
  stored: Named[],
  imported: Named[],
): { added: Named[]; resolvedIds: Map<string | null, string> } {
  const resolvedIds = new Map<string | null, string>(stored.map(({ id }) => [id, id]));
  const idsByName = new Map(stored.map(({ id, name }) => [foldCase(name), id]));
  const added: Named[] = [];
  for (const record of imported) {
    if (resolvedIds.has(record.id)) continue;
    const nameKey = foldCase(record.name);
    const resolvedId = idsByName.get(nameKey) ?? record.id;
    if (resolvedId === record.id) added.push(record);
    idsByName.set(nameKey, resolvedId);
    resolvedIds.set(record.id, resolvedId);
  }
  return { added, resolvedIds };
}

/** An imported reminder replaces a stored one, tags included, only when its `updatedAt` is later. */
export function planMerge(stored: StoredRecords, backup: Backup): MergePlan {
  const categories = mergeNamedRecords(stored.categories, backup.categories);
  const tags = mergeNamedRecords(stored.tags, backup.tags);
  const storedReminders = indexById(stored.reminders);

  const tagIdsByReminder = new Map<string, Set<string>>();
  for (const link of backup.reminderTags) {
    const tagId = tags.resolvedIds.get(link.tagId);
    const tagIds = tagIdsByReminder.get(link.reminderId) ?? new Set();
    if (tagId) tagIdsByReminder.set(link.reminderId, tagIds.add(tagId));
  }

  const changes = backup.reminders.flatMap((record): ReminderChange[] => {
    const before = storedReminders.get(record.id) ?? null;
    if (before && before.updatedAt >= record.updatedAt) return [];
    const categoryId = categories.resolvedIds.get(record.categoryId) ?? null;
    const tagIds = [...(tagIdsByReminder.get(record.id) ?? [])].sort();
    return [{ id: record.id, before, after: { ...record, categoryId, tagIds } }];
  });
  return { changes, newCategories: categories.added, newTags: tags.added };
}
