import type { SqlExecutor } from '../platform/SqlExecutor';
import migrations from './migrations/migrations.json';
import { runInTransaction } from './runInTransaction';

export class NewerDatabaseError extends Error {
  constructor(databaseVersion: number) {
    super(`Database user_version=${databaseVersion} is newer than the supported ${migrations.length}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies the pending migrations in one transaction, so that a failure leaves the data as it was. */
export async function migrateDatabase(executor: SqlExecutor): Promise<void> {
  const [versionRow] = await executor.executeStatement('PRAGMA user_version', []);
  const databaseVersion = Number(versionRow?.[0]);
  if (databaseVersion > migrations.length) throw new NewerDatabaseError(databaseVersion);
  if (databaseVersion === migrations.length) return;

  await runInTransaction(executor, async () => {
    for (const migration of migrations.slice(databaseVersion)) await executor.executeScript(migration);
    await executor.executeScript(`PRAGMA user_version = ${migrations.length}`);
  });
}
