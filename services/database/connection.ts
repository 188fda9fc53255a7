import type { Database, DatabaseTask, SqlConnection } from '@/types/database';
import { logFailure } from '@/utils/log';
import { createTaskQueue } from '@/utils/task-queue';

import { MIGRATIONS } from './migrations';
import { selectNumber } from './sql';

export class NewerSchemaError extends Error {
  override name = 'NewerSchemaError';
}

async function runTransaction<Result>(
  connection: SqlConnection,
  task: DatabaseTask<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already.
    await connection.executeScript('ROLLBACK').catch((cause) => logFailure('ROLLBACK', cause));
    throw error;
  }
}

async function prepareConnection(connection: SqlConnection): Promise<void> {
  // This read precedes every write, so an unreadable or newer file is left unchanged.
  const version = await selectNumber(connection, 'PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new NewerSchemaError(`user_version is ${version}, expected at most ${MIGRATIONS.length}`);
  }
  await connection.executeScript(
    `PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;
     PRAGMA foreign_keys = ON; PRAGMA cache_size = -16000`,
  );
  if (version === MIGRATIONS.length) return;
  const script = [...MIGRATIONS.slice(version), `PRAGMA user_version = ${MIGRATIONS.length}`];
  await runTransaction(connection, () => connection.executeScript(script.join('\n')));
}

/** Opens the connection on first use. After a failure to open, the next task tries again. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const enqueueTask = createTaskQueue();
  let preparedConnection: SqlConnection | undefined;

  async function getConnection(): Promise<SqlConnection> {
    if (preparedConnection) return preparedConnection;
    const connection = await openConnection();
    try {
      await prepareConnection(connection);
    } catch (error) {
      await connection.close();
      throw error;
    }
    preparedConnection = connection;
    return connection;
  }

  return {
    read: (task) => enqueueTask(async () => task(await getConnection())),
    write: (task) => enqueueTask(async () => runTransaction(await getConnection(), task)),
  };
}
