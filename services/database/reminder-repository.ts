import type { SqlConnection, SqlValue } from '@/types/database';
import type { Reminder, ReminderChange } from '@/types/reminder';
import { indexById, isSameValue } from '@/utils/records';
import { normalizeForSearch } from '@/utils/text';

import { JSON_LIST, upsertRows } from './sql';

const SCALAR_COLUMNS = [
  'id',
  'title',
  'notes',
  'dueAt',
  'timezone',
  'status',
  'completedAt',
  'categoryId',
  'icon',
  'color',
  'snoozedUntil',
  'sourceReminderId',
  'createdAt',
  'updatedAt',
] as const;

const REMINDER_JSON = `json_object(
  ${SCALAR_COLUMNS.map((column) => `'${column}', ${column}`).join()},
  'repeatRule', json(repeatRule),
  'tagIds', json((SELECT json_group_array(tagId) FROM reminderTags WHERE reminderId = reminders.id))
)`;

/** `clauses` is the SQL after `FROM reminders`. User input goes in `parameters` only. */
export async function selectReminders(
  connection: SqlConnection,
  clauses: string,
  parameters?: SqlValue[],
): Promise<Reminder[]> {
  const sql = `SELECT ${REMINDER_JSON} AS json FROM reminders ${clauses}`;
  const rows = await connection.selectRows<{ json: string }>(sql, parameters);
  return rows.map(({ json }) => JSON.parse(json) as Reminder);
}

export function selectAllReminders(connection: SqlConnection): Promise<Reminder[]> {
  return selectReminders(connection, 'ORDER BY rowid');
}

export function selectRemindersById(connection: SqlConnection, ids: string[]): Promise<Reminder[]> {
  return selectReminders(connection, `WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
}

/**
 * A superset of the `limit` active reminders that alert first after `now`, plus those in `ids`.
 * Every overdue repeat is included, because its next occurrence is not stored.
 */
export function selectAlertCandidates(
  connection: SqlConnection,
  { ids, now, limit }: { ids: string[]; now: number; limit: number },
): Promise<Reminder[]> {
  return selectReminders(
    connection,
    `WHERE rowid IN (
      SELECT rowid FROM reminders WHERE id IN ${JSON_LIST}
      UNION ALL SELECT rowid FROM reminders WHERE snoozedUntil > ?
      UNION ALL SELECT rowid FROM reminders
        WHERE status = 'active' AND repeatRule IS NOT NULL AND dueAt <= ?
      UNION ALL SELECT * FROM (
        SELECT rowid FROM reminders WHERE status = 'active' AND dueAt > ? ORDER BY dueAt, id LIMIT ?
      )
    )`,
    [JSON.stringify(ids), now, now, now, limit],
  );
}

/** Those of `ids` that are the newest history record of their series. */
export async function selectNewestHistoryIds(
  connection: SqlConnection,
  ids: string[],
): Promise<Set<string>> {
  const rows = await connection.selectRows<{ id: string }>(
    `SELECT id FROM reminders AS record WHERE id IN ${JSON_LIST} AND id = (
      SELECT id FROM reminders WHERE sourceReminderId = record.sourceReminderId
      ORDER BY completedAt DESC, dueAt DESC LIMIT 1
    )`,
    [JSON.stringify(ids)],
  );
  return new Set(rows.map(({ id }) => id));
}

async function replaceTagLinks(connection: SqlConnection, reminders: Reminder[]): Promise<void> {
  if (reminders.length === 0) return;
  await connection.executeStatement(`DELETE FROM reminderTags WHERE reminderId IN ${JSON_LIST}`, [
    JSON.stringify(reminders.map(({ id }) => id)),
  ]);
  const columns = ['reminderId', 'tagId'];
  await upsertRows(
    connection,
    { table: 'reminderTags', columns, conflictColumns: columns },
    reminders.flatMap(({ id, tagIds }) => tagIds.map((tagId) => [id, tagId])),
  );
}

/** Stores the result of `changes`. Where several have one id, the last one applies. */
export async function writeReminderChanges(
  connection: SqlConnection,
  changes: ReminderChange[],
): Promise<void> {
  const finalChanges = [...indexById(changes).values()];
  const deletedIds = finalChanges.flatMap(({ id, after }) => (after ? [] : id));
  const reminders = finalChanges.flatMap(({ after }) => after ?? []);
  const retaggedIds = new Set(
    changes
      .filter(({ before, after }) => !isSameValue(before?.tagIds ?? [], after?.tagIds ?? []))
      .map(({ id }) => id),
  );

  if (deletedIds.length > 0) {
    await connection.executeStatement(`DELETE FROM reminders WHERE id IN ${JSON_LIST}`, [
      JSON.stringify(deletedIds),
    ]);
  }
  await upsertRows(
    connection,
    {
      table: 'reminders',
      columns: [...SCALAR_COLUMNS, 'repeatRule', 'searchText'],
      conflictColumns: ['id'],
    },
    reminders.map((reminder) => [
      ...SCALAR_COLUMNS.map((column) => reminder[column]),
      reminder.repeatRule && JSON.stringify(reminder.repeatRule),
      normalizeForSearch(`${reminder.title}\n${reminder.notes}`),
    ]),
  );
  await replaceTagLinks(
    connection,
    reminders.filter(({ id }) => retaggedIds.has(id)),
  );
}
