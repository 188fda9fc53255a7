import { Database } from 'node-sqlite3-wasm';

/** Opens real SQLite, with foreign keys off as expo-sqlite leaves them. */
export function openTestConnection(filePath = ':memory:') {
  const database = new Database(filePath);
  database.exec('PRAGMA foreign_keys = OFF');
  return {
    executeScript: async (sql) => database.exec(sql),
    executeStatement: async (sql, parameters) => void database.run(sql, parameters),
    selectRows: async (sql, parameters = []) => database.all(sql, parameters),
    close: async () => database.close(),
  };
}
