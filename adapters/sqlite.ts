import {
  openDatabaseAsync,
  type SQLiteExecuteAsyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/types/database';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('punctual.db');
  // Reusing prepared statements halves the native calls per query. closeAsync finalizes them.
  const statements = new Map<string, SQLiteStatement>();

  async function executePrepared<Row>(
    sql: string,
    parameters: SqlValue[],
  ): Promise<SQLiteExecuteAsyncResult<Row>> {
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    statements.set(sql, statement);
    try {
      return await statement.executeAsync<Row>(parameters);
    } catch (error) {
      // SQLite reports a statement's error again at its next reset, so it is not reused.
      statements.delete(sql);
      await statement.finalizeAsync();
      throw error;
    }
  }

  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeStatement(sql, parameters) {
      await executePrepared(sql, parameters);
    },
    async selectRows<Row>(sql: string, parameters: SqlValue[] = []) {
      return (await executePrepared<Row>(sql, parameters)).getAllAsync();
    },
    close: () => database.closeAsync(),
  };
}
