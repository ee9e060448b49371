import Sqlite from 'better-sqlite3';
import type { SqlExecutor, SqlValue } from '../../src/platform/SqlExecutor';

export interface NodeSqlExecutor extends SqlExecutor {
  close(): void;
}

/** Rejects with a plain Error, as expo-sqlite does. Under Jest, a SqliteError belongs to another test file's realm. */
async function runOperation<Result>(operation: () => Result): Promise<Result> {
  try {
    return operation();
  } catch (cause) {
    throw new Error((cause as Error).message, { cause });
  }
}

export function openNodeDatabase(filePath: string): NodeSqlExecutor {
  const connection = new Sqlite(filePath);
  return {
    executeScript: (sql) => runOperation(() => void connection.exec(sql)),
    executeStatement: (sql, parameters) =>
      runOperation(() => {
        const statement = connection.prepare(sql);
        if (statement.reader) return statement.raw().all(parameters) as SqlValue[][];
        statement.run(parameters);
        return [];
      }),
    close: () => void connection.close(),
  };
}
