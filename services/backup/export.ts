import { MAX_BACKUP_BYTE_COUNT, MAX_BACKUP_MEGABYTES } from '@/constants/limits';
import { BACKUP_FORMAT_VERSION, type Backup } from '@/domain/backup-schema';
import type { ProRequired } from '@/types/billing';
import type { SqlConnection } from '@/types/database';
import { toWallClock } from '@/utils/timezone';
import { toCalendar } from '@/utils/wall-clock';

import type { ServiceContext } from '../context';
import { selectCategories } from '../database/category-repository';
import { selectAllReminders } from '../database/reminder-repository';
import { selectAllTags } from '../database/tag-repository';
import { checkProFeature } from '../limits';

type ExportResult = { status: 'shared' } | { status: 'tooLarge'; cause: string } | ProRequired;

export async function readBackup(connection: SqlConnection): Promise<Backup> {
  const reminders = await selectAllReminders(connection);
  return {
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: Date.now(),
    reminders: reminders.map(({ tagIds: _tagIds, ...record }) => record),
    categories: await selectCategories(connection),
    tags: await selectAllTags(connection),
    reminderTags: reminders.flatMap(({ id, tagIds }) =>
      tagIds.map((tagId) => ({ reminderId: id, tagId })),
    ),
  };
}

/** A UTF-16 unit takes at most three bytes, so a short text needs no encoding to be measured. */
function exceedsSizeLimit(text: string): boolean {
  return (
    3 * text.length > MAX_BACKUP_BYTE_COUNT &&
    new TextEncoder().encode(text).length > MAX_BACKUP_BYTE_COUNT
  );
}

export async function exportBackup(context: ServiceContext): Promise<ExportResult> {
  const refusal = await context.database.read((connection) =>
    checkProFeature(connection, 'backup'),
  );
  if (refusal) return refusal;

  const backup = await context.database.read(readBackup);
  const text = JSON.stringify(backup);
  // A file that import would refuse is not a backup.
  if (exceedsSizeLimit(text)) {
    return {
      status: 'tooLarge',
      cause: `A backup can be up to ${MAX_BACKUP_MEGABYTES} MB. Clear some completed reminders first.`,
    };
  }
  const date = toCalendar(toWallClock(backup.exportedAt, context.getRegionalSettings().timezone));
  await context.backupFiles.shareFile(`punctual-backup-${date.format('YYYY-MM-DD')}.json`, text);
  return { status: 'shared' };
}
