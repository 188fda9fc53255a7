export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  executeStatement(sql: string, parameters: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;

/** Runs one task at a time. A task must not call `read` or `write`, which would deadlock. */
export interface Database {
  read<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Runs `task` in a transaction that rolls back when it rejects. */
  write<Result>(task: DatabaseTask<Result>): Promise<Result>;
}
