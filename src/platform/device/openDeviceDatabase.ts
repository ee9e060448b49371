import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlExecutor, SqlValue } from '../SqlExecutor';

const DATABASE_FILE_NAME = 'pretap.db';

export async function openDeviceDatabase(): Promise<SqlExecutor> {
  // Without `useNewConnection`, any other wrapper of the same file could close the shared handle.
  const connection = await openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true });
  return {
    executeScript: (sql) => connection.execAsync(sql),
    async executeStatement(sql, parameters) {
      const statement = await connection.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
