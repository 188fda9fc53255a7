import { reopenRecord } from '@/domain/reminder-changes';
import type { ProRequired } from '@/types/billing';
import type { Reminder } from '@/types/reminder';
import { indexById } from '@/utils/records';

import type { ServiceContext } from '../context';
import { selectNewestHistoryIds, selectRemindersById } from '../database/reminder-repository';
import { checkReminderLimit } from '../limits';
import { commitChanges, type Commit } from './commit';

/** Unticks completed reminders. The newest history record of an active series moves it back. */
export function reopenReminders(
  context: ServiceContext,
  ids: string[],
): Promise<Commit | ProRequired> {
  return commitChanges<ProRequired>(context, async (connection, now) => {
    const reminders = await selectRemindersById(connection, ids);
    const records = reminders.filter(({ status }) => status === 'completed');
    const newestIds = await selectNewestHistoryIds(connection, ids);
    const sourceIds = records.flatMap(({ sourceReminderId }) => sourceReminderId ?? []);
    const sources = indexById(await selectRemindersById(connection, sourceIds));

    function findSeriesToRevert({ id, sourceReminderId }: Reminder): Reminder | undefined {
      const source =
        sourceReminderId && newestIds.has(id) ? sources.get(sourceReminderId) : undefined;
      return source?.status === 'active' && source.repeatRule ? source : undefined;
    }

    const addedCount = records.filter((record) => !findSeriesToRevert(record)).length;
    return (
      (await checkReminderLimit(connection, addedCount)) ??
      records.map((record) => reopenRecord(record, findSeriesToRevert(record), now))
    );
  });
}
