import type { SqlConnection, SqlValue } from '@/types/database';

const ROWS_PER_STATEMENT = 1000;

/** The operand of `IN` for a list that is bound as one JSON array, which has no length limit. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** Returns the only column of the first row. */
export async function selectNumber(
  connection: SqlConnection,
  sql: string,
  parameters?: SqlValue[],
): Promise<number> {
  const [row = {}] = await connection.selectRows<Record<string, number>>(sql, parameters);
  return Number(Object.values(row)[0]);
}

/**
 * Inserts rows, or updates those whose `conflictColumns` already exist. Each batch is bound as one
 * JSON string, which crosses the native boundary much faster than one value per cell.
 */
export async function upsertRows(
  connection: SqlConnection,
  target: { table: string; columns: readonly string[]; conflictColumns: readonly string[] },
  rows: SqlValue[][],
): Promise<void> {
  const { table, columns, conflictColumns } = target;
  const assignments = columns
    .filter((column) => !conflictColumns.includes(column))
    .map((column) => `${column} = excluded.${column}`);
  // "WHERE true" resolves a documented parsing ambiguity between a join's ON and ON CONFLICT.
  const sql = `INSERT INTO ${table} (${columns.join()})
    SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?) WHERE true
    ON CONFLICT (${conflictColumns.join()})
    DO ${assignments.length > 0 ? `UPDATE SET ${assignments.join()}` : 'NOTHING'}`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await connection.executeStatement(sql, [JSON.stringify(batch)]);
  }
}
