import type { SqlConnection, SqlValue } from '@/types/database';
import type { CategoryFilter, Reminder, ReminderStatus } from '@/types/reminder';
import { normalizeForSearch } from '@/utils/text';

import { selectReminders } from './reminder-repository';
import { selectNumber } from './sql';

export interface ListFilter {
  status: ReminderStatus;
  categoryId?: CategoryFilter;
  /** Every word must occur in the title, the notes or a tag name. */
  searchText?: string;
}

export interface PageRange {
  offset: number;
  limit: number;
}

/** The status is a literal, which lets the query planner choose the partial indexes. */
const LIST_SQL: Record<ReminderStatus, { condition: string; order: string }> = {
  active: { condition: "status = 'active'", order: 'dueAt, createdAt, rowid' },
  completed: { condition: "status = 'completed'", order: 'completedAt DESC, rowid DESC' },
};

const WORD_CONDITION = `(instr(reminders.searchText, ?) OR id IN (
  SELECT reminderId FROM reminderTags WHERE tagId IN (SELECT id FROM tags WHERE instr(searchText, ?))
))`;

function buildWhereClause(filter: ListFilter): { where: string; parameters: SqlValue[] } {
  const conditions = [LIST_SQL[filter.status].condition];
  const parameters: SqlValue[] = [];
  if (filter.categoryId !== undefined) {
    conditions.push('categoryId IS ?');
    parameters.push(filter.categoryId);
  }
  for (const word of new Set(normalizeForSearch(filter.searchText ?? '').match(/\S+/g))) {
    conditions.push(WORD_CONDITION);
    parameters.push(word, word);
  }
  return { where: `WHERE ${conditions.join(' AND ')}`, parameters };
}

export function selectReminderPage(
  connection: SqlConnection,
  filter: ListFilter,
  { offset, limit }: PageRange,
): Promise<Reminder[]> {
  const { where, parameters } = buildWhereClause(filter);
  const clauses = `${where} ORDER BY ${LIST_SQL[filter.status].order} LIMIT ? OFFSET ?`;
  return selectReminders(connection, clauses, [...parameters, limit, offset]);
}

export async function selectReminderIds(
  connection: SqlConnection,
  filter: ListFilter,
): Promise<string[]> {
  const { where, parameters } = buildWhereClause(filter);
  const rows = await connection.selectRows<{ id: string }>(
    `SELECT id FROM reminders ${where}`,
    parameters,
  );
  return rows.map(({ id }) => id);
}

export function selectReminderCount(
  connection: SqlConnection,
  filter: ListFilter,
): Promise<number> {
  const { where, parameters } = buildWhereClause(filter);
  return selectNumber(connection, `SELECT count(*) FROM reminders ${where}`, parameters);
}

/** For each instant in `boundaries`, the number of reminders that are due before it. */
export async function selectCountsDueBefore(
  connection: SqlConnection,
  filter: ListFilter,
  boundaries: number[],
): Promise<number[]> {
  const { where, parameters } = buildWhereClause(filter);
  const rows = await connection.selectRows<{ rowCount: number }>(
    `SELECT (SELECT count(*) FROM reminders ${where} AND dueAt < boundary.value) AS rowCount
     FROM json_each(?) AS boundary ORDER BY boundary.rowid`,
    [...parameters, JSON.stringify(boundaries)],
  );
  return rows.map(({ rowCount }) => rowCount);
}
