import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { Emitter } from '../core/async/Emitter';
import type { Dependencies } from '../platform/Dependencies';
import type { SqlExecutor, SqlValue } from '../platform/SqlExecutor';
import { migrateDatabase } from './migrate';
import { runInTransaction } from './runInTransaction';

/** What a repository function works with. Valid only inside `Database.read` or `Database.write`. */
export interface Session {
  orm: SqliteRemoteDatabase;
  /** For bulk statements, where building SQL through the ORM would dominate the cost. */
  executor: SqlExecutor;
  createUuid(): string;
}

export interface WriteOptions {
  /** False for a write that no screen shows yet, such as a batch of staged IOC entries. */
  shouldNotify?: boolean;
}

// A checkpoint every 300 pages, in place of every 1,000, keeps each wait for the disk short during a bulk write.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA secure_delete = ON;
  PRAGMA wal_autocheckpoint = 300;
`;

/**
 * The process's one SQLite connection, opened on first use. A mutex serializes all access, because a
 * transaction on a shared connection would otherwise take in unrelated queries. The mutex is not
 * reentrant: inside an operation, pass the `Session` on instead of calling `read` or `write` again.
 */
export class Database {
  private readonly mutex = new Mutex();
  private readonly changes = new Emitter();
  private executor: SqlExecutor | null = null;
  private session: Session | null = null;

  readonly subscribeToChanges = this.changes.subscribe;

  constructor(private readonly dependencies: Pick<Dependencies, 'openDatabase' | 'createUuid'>) {}

  read<Result>(operation: (session: Session) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => operation(await this.getSession()));
  }

  /** Runs `operation` in a transaction, then tells subscribers that data changed. */
  async write<Result>(
    operation: (session: Session) => Promise<Result>,
    { shouldNotify = true }: WriteOptions = {},
  ): Promise<Result> {
    const result = await this.read((session) => runInTransaction(session.executor, () => operation(session)));
    if (shouldNotify) this.changes.emit();
    return result;
  }

  /** Empties the write-ahead log, which otherwise keeps the bytes of deleted rows. */
  checkpoint(): Promise<void> {
    return this.read(({ executor }) => executor.executeScript('PRAGMA wal_checkpoint(TRUNCATE)'));
  }

  /** A failed open or migration is attempted again by the next operation. */
  private async getSession(): Promise<Session> {
    if (this.session) return this.session;
    const executor = (this.executor ??= await this.dependencies.openDatabase());
    await executor.executeScript(CONNECTION_PRAGMAS);
    // Foreign keys stay off until after migrating: a migration that rebuilds a table would cascade its DROP.
    await executor.executeScript('PRAGMA foreign_keys = OFF');
    await migrateDatabase(executor);
    await executor.executeScript('PRAGMA foreign_keys = ON');
    this.session = { orm: createOrm(executor), executor, createUuid: this.dependencies.createUuid };
    return this.session;
  }
}

function createOrm(executor: SqlExecutor): SqliteRemoteDatabase {
  return drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await executor.executeStatement(sql, parameters);
    // For `get`, sqlite-proxy expects the first row itself, or undefined.
    return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
  });
}
