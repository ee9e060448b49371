export type SqlValue = string | number | null;

/** One SQLite connection. Callers serialize access; see `Database`. */
export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows, each as an array of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}
