import { MAX_BACKUP_BYTE_COUNT, MAX_BACKUP_MEGABYTES } from '@/constants/limits';
import { planMerge } from '@/domain/backup-merge';
import { parseBackup, type InvalidBackup } from '@/domain/backup-parser';
import type { Backup } from '@/domain/backup-schema';
import type { ProRequired } from '@/types/billing';

import type { ServiceContext } from '../context';
import { selectCategories, upsertCategories } from '../database/category-repository';
import { selectRemindersById } from '../database/reminder-repository';
import { selectAllTags, upsertTags } from '../database/tag-repository';
import { checkProFeature } from '../limits';
import { commitChanges, type Commit } from '../reminders/commit';

interface ImportSummary extends Pick<Commit, 'reconciliation'> {
  status: 'imported';
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
}

/** Merges validated records in one transaction. */
export async function mergeBackup(context: ServiceContext, backup: Backup): Promise<ImportSummary> {
  const { groups, reconciliation } = await commitChanges(context, async (connection) => {
    const stored = {
      reminders: await selectRemindersById(
        connection,
        backup.reminders.map(({ id }) => id),
      ),
      categories: await selectCategories(connection),
      tags: await selectAllTags(connection),
    };
    const { changes, newCategories, newTags } = planMerge(stored, backup);
    await upsertCategories(connection, newCategories);
    await upsertTags(connection, newTags);
    return [changes];
  });
  context.changedResources.setValue(['categories']);

  const changes = groups.flat();
  const addedCount = changes.filter(({ before }) => !before).length;
  return {
    status: 'imported',
    addedCount,
    updatedCount: changes.length - addedCount,
    unchangedCount: backup.reminders.length - changes.length,
    reconciliation,
  };
}

export async function importBackup(
  context: ServiceContext,
): Promise<ImportSummary | InvalidBackup | ProRequired | { status: 'cancelled' }> {
  const refusal = await context.database.read((connection) =>
    checkProFeature(connection, 'backup'),
  );
  if (refusal) return refusal;
  const file = await context.backupFiles.pickFile();
  if (!file) return { status: 'cancelled' };
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) {
    return { status: 'invalid', cause: `The file is larger than ${MAX_BACKUP_MEGABYTES} MB.` };
  }
  const result = parseBackup(await file.readBytes());
  return result.status === 'valid' ? mergeBackup(context, result.backup) : result;
}
