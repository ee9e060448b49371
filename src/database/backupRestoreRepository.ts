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

/** Until the transaction ends, a row may refer to one that is inserted after it or deleted before it. */
export function deferForeignKeys({ executor }: Session): Promise<void> {
  return executor.executeScript('PRAGMA defer_foreign_keys = ON');
}

/** Binds one JSON parameter, because on the phone every bound parameter crosses the native bridge on its own. */
async function insertRows<Table extends SQLiteTable>(
  { executor }: Session,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  const names = Object.keys(getTableColumns(table));
  await executor.executeStatement(
    `INSERT INTO ${getTableName(table)} (${names.map((name) => `"${name}"`).join(', ')})
     SELECT ${names.map((_name, index) => `value ->> ${index}`).join(', ')} FROM json_each(?)`,
    [JSON.stringify(rows.map((row) => names.map((name) => row[name])))],
  );
}

/** The rows get the ids `<one UUID>-<index>`, which saves a native call and a random index write per row. */
function assignRowIds<Row>({ createUuid }: Session, rows: Row[]): (Row & { id: string })[] {
  const idPrefix = createUuid();
  return rows.map((row, index) => ({ ...row, id: `${idPrefix}-${index}` }));
}

/** Inserts the scans whose id is not stored yet, with their findings and hops. */
export async function insertMissingScans(session: Session, exportedScans: ExportedScan[]): Promise<void> {
  const storedIds = await findStoredIds(
    session,
    'scans',
    exportedScans.map(({ id }) => id),
  );
  const newScans = exportedScans.filter(({ id }) => !storedIds.has(id));
  const findingRows = newScans.flatMap((scan) => scan.findings.map((row) => ({ ...row, scanId: scan.id })));
  const hopRows = newScans.flatMap((scan) => scan.hops.map((row) => ({ ...row, scanId: scan.id })));
  await insertRows(session, scans, newScans);
  await insertRows(session, findings, assignRowIds(session, findingRows));
  await insertRows(session, redirectHops, assignRowIds(session, hopRows));
}

export async function insertMissingEvents(session: Session, events: HistoryEvent[]): Promise<void> {
  const storedIds = await findStoredIds(
    session,
    'history',
    events.map(({ id }) => id),
  );
  await insertRows(
    session,
    historyEvents,
    events.filter(({ id }) => !storedIds.has(id)),
  );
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
export async function deleteAllRows(session: Session): Promise<void> {
  const { executor } = session;
  await deferForeignKeys(session);
  const tableNames = await executor.executeStatement(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'`,
    [],
  );
  for (const [tableName] of tableNames) await executor.executeScript(`DELETE FROM "${tableName}"`);
}
