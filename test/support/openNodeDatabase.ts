import Sqlite from 'better-sqlite3';
import type { SqlExecutor, SqlValue } from '../../src/platform/SqlExecutor';

export interface NodeSqlExecutor extends SqlExecutor {
  close(): void;
}

export function openNodeDatabase(filePath: string): NodeSqlExecutor {
  const connection = new Sqlite(filePath);
  return {
    executeScript: async (sql) => void connection.exec(sql),
    async executeStatement(sql, parameters) {
      const statement = connection.prepare(sql);
      if (statement.reader) return statement.raw().all(parameters) as SqlValue[][];
      statement.run(parameters);
      return [];
    },
    close: () => void connection.close(),
  };
}
