import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { ExportedScan } from '../core/backup/backupFormat';
import type { HistoryEvent } from '../core/model/history';
import type { Session } from './Database';
import { historyEvents } from './schema/history';
import { findings, redirectHops, scans } from './schema/scans';

const TABLES_BY_SECTION = { scans, history: historyEvents };

/** Returns those of `ids` that the section's table holds. */
export async function findStoredIds(
  { executor }: Session,
  section: keyof typeof TABLES_BY_SECTION,
  ids: string[],
): Promise<Set<string>> {
  const rows = await executor.executeStatement(
    `SELECT id FROM ${getTableName(TABLES_BY_SECTION[section])} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return new Set(rows.map(([id]) => String(id)));
}

/**
 * Attaches an in-memory database with an empty, unindexed copy of each history table, so that process death
 * leaves nothing to clean up. SQLite allows neither ATTACH nor DETACH inside a transaction.
 */
export function attachStagingDatabase({ executor }: Session): Promise<void> {
  return executor.executeScript(`
    ATTACH ':memory:' AS staging;
    CREATE TABLE staging.scans AS SELECT * FROM main.scans WHERE FALSE;
    CREATE TABLE staging.findings AS SELECT * FROM main.findings WHERE FALSE;
    CREATE TABLE staging.redirect_hops AS SELECT * FROM main.redirect_hops WHERE FALSE;
    CREATE TABLE staging.history_events AS SELECT * FROM main.history_events WHERE FALSE;
  `);
}

export function detachStagingDatabase({ executor }: Session): Promise<void> {
  return executor.executeScript('DETACH staging');
}

/** Binds one JSON parameter, because on the phone every bound parameter crosses the native bridge on its own. */
async function stageRows<Table extends SQLiteTable>(
  { executor }: Session,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  const names = Object.keys(getTableColumns(table));
  await executor.executeStatement(
    `INSERT INTO staging.${getTableName(table)} (${names.map((name) => `"${name}"`).join(', ')})
     SELECT ${names.map((_name, index) => `value ->> ${index}`).join(', ')} FROM json_each(?)`,
    [JSON.stringify(rows.map((row) => names.map((name) => row[name])))],
  );
}

/** The rows get the ids `<one UUID>-<index>`, which saves a native call and a random index write per row. */
function assignRowIds<Row>({ createUuid }: Session, rows: Row[]): (Row & { id: string })[] {
  const idPrefix = createUuid();
  return rows.map((row, index) => ({ ...row, id: `${idPrefix}-${index}` }));
}

/** Stages the scans with their findings and hops. */
export async function stageScans(session: Session, exportedScans: ExportedScan[]): Promise<void> {
  const findingRows = exportedScans.flatMap((scan) =>
    scan.findings.map((row) => ({ ...row, scanId: scan.id })),
  );
  const hopRows = exportedScans.flatMap((scan) => scan.hops.map((row) => ({ ...row, scanId: scan.id })));
  await stageRows(session, scans, exportedScans);
  await stageRows(session, findings, assignRowIds(session, findingRows));
  await stageRows(session, redirectHops, assignRowIds(session, hopRows));
}

export function stageEvents(session: Session, events: HistoryEvent[]): Promise<void> {
  return stageRows(session, historyEvents, events);
}

/** Copies the staged scans and events whose id is not stored yet. A scan may precede its parent in one INSERT. */
export function insertStagedHistory({ executor }: Session): Promise<void> {
  return executor.executeScript(`
    DELETE FROM staging.findings WHERE scanId IN (SELECT id FROM main.scans);
    DELETE FROM staging.redirect_hops WHERE scanId IN (SELECT id FROM main.scans);
    INSERT OR IGNORE INTO main.scans SELECT * FROM staging.scans;
    INSERT INTO main.findings SELECT * FROM staging.findings;
    INSERT INTO main.redirect_hops SELECT * FROM staging.redirect_hops;
    INSERT OR IGNORE INTO main.history_events SELECT * FROM staging.history_events;
  `);
}

export async function recountListEntries({ executor }: Session, listId: string, now: number): Promise<void> {
  await executor.executeStatement(
    `UPDATE ioc_lists SET updatedAt = ?,
       entryCount = (SELECT count(*) FROM ioc_entries WHERE generationId = ioc_lists.generationId)
     WHERE id = ?`,
    [now, listId],
  );
}

/** Empties every table. Their names come from SQLite, so that a new table cannot be missed. */
export async function deleteAllRows({ executor }: Session): Promise<void> {
  await executor.executeScript('PRAGMA defer_foreign_keys = ON');
  const tableNames = await executor.executeStatement(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'`,
    [],
  );
  for (const [tableName] of tableNames) await executor.executeScript(`DELETE FROM "${tableName}"`);
}

/** Returns the file's free pages to the system. SQLite does not allow it inside a transaction. */
export function vacuumDatabase({ executor }: Session): Promise<void> {
  return executor.executeScript('VACUUM');
}
