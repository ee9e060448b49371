import Sqlite from 'better-sqlite3';
import { installNativeModule } from './installNativeModule';

/** One in-memory database stands for the file, so it outlives a simulated process restart. */
let connection = new Sqlite(':memory:');
const openStatements = new Set<NativeStatement>();

class NativeStatement {
  statement!: Sqlite.Statement;
  private remainingRows: unknown[] = [];

  /** As in SQLiteModule.kt, this steps once, and binds a whole number as a 64-bit integer. */
  async runAsync(_database: NativeDatabase, parametersByIndex: Record<string, unknown>) {
    const parameters = Object.values(parametersByIndex).map((value) =>
      Number.isInteger(value) ? BigInt(value as number) : value,
    );
    if (this.statement.reader) this.remainingRows = this.statement.raw().all(parameters);
    else this.statement.run(parameters);
    return { lastInsertRowId: 0, changes: 0, firstRowValues: this.remainingRows.shift() ?? [] };
  }

  async getAllAsync() {
    return this.remainingRows.splice(0);
  }

  async getColumnNamesAsync() {
    return this.statement.columns().map(({ name }) => name);
  }

  async finalizeAsync() {
    openStatements.delete(this);
  }
}

class NativeDatabase {
  async initAsync() {}

  async execAsync(sql: string) {
    connection.exec(sql);
  }

  async prepareAsync(nativeStatement: NativeStatement, sql: string) {
    nativeStatement.statement = connection.prepare(sql);
    openStatements.add(nativeStatement);
  }
}

installNativeModule('ExpoSQLite', {
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsAsync: async () => undefined,
  NativeDatabase,
  NativeStatement,
});

/** Stands in for the Android side of expo-sqlite, on real SQLite. */
export const nativeSqlite = {
  countOpenStatements: () => openStatements.size,

  reset() {
    connection.close();
    connection = new Sqlite(':memory:');
    openStatements.clear();
  },
};
