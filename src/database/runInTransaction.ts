import type { SqlExecutor } from '../platform/SqlExecutor';

export async function runInTransaction<Result>(
  executor: SqlExecutor,
  operation: () => Promise<Result>,
): Promise<Result> {
  await executor.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await executor.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK itself fails.
    await executor.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
