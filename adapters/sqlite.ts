import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/types/database';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('punctual.db');
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeStatement(sql, parameters) {
      await database.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
