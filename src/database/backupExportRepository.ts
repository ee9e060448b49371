import { getTableColumns, type Column } from 'drizzle-orm';
import type { ExportedScan, ExportSection } from '../core/backup/backupFormat';
import { interruptUnfinishedScan, isUnfinishedStatus } from '../core/backup/interruptUnfinishedScan';
import type { ScanStatus } from '../core/model/scan';
import type { Session } from './Database';
import { historyEvents } from './schema/history';
import { feedSources, iocEntries, iocLists } from './schema/ioc';
import { findings, redirectHops, scans } from './schema/scans';

/** The rows of one table, or of one list, that existed when an export began. */
export interface RowRange {
  section: ExportSection;
  /** Set for `iocEntries` only. */
  generationId: number | null;
  lastRowId: number;
  rowCount: number;
}

export interface ExportPage {
  /** The JSON text of each record. */
  records: string[];
  lastRowId: number;
}

function buildJsonValueSql({ name, dataType }: Column): string {
  if (dataType === 'boolean') return `json(iif("${name}", 'true', 'false'))`;
  return dataType === 'json' ? `json("${name}")` : `"${name}"`;
}

/** The arguments of `json_object`. SQLite writes the JSON, so a record crosses the native bridge as one string. */
function buildFieldsSql<Columns extends Record<string, Column>>(
  columns: Columns,
  ...omittedKeys: (keyof Columns)[]
): string {
  return Object.entries(columns)
    .filter(([key]) => !omittedKeys.includes(key))
    .map(([key, column]) => `'${key}', ${buildJsonValueSql(column)}`)
    .join(', ');
}

const SCAN_FIELDS_SQL = `${buildFieldsSql(getTableColumns(scans))},
  'findings', json((
    SELECT json_group_array(json_object(${buildFieldsSql(getTableColumns(findings), 'id', 'scanId')}) ORDER BY rowid)
    FROM findings WHERE scanId = scans.id)),
  'hops', json((
    SELECT json_group_array(json_object(${buildFieldsSql(getTableColumns(redirectHops), 'id', 'scanId')}) ORDER BY "index")
    FROM redirect_hops WHERE scanId = scans.id))`;

interface SectionQuery {
  tableName: string;
  fieldsSql: string;
  conditionSql?: string;
  pageSize: number;
}

const SECTION_QUERIES: Record<ExportSection, SectionQuery> = {
  feeds: {
    tableName: 'feed_sources',
    fieldsSql: buildFieldsSql(getTableColumns(feedSources), 'etag', 'etagUrl', 'refreshId'),
    pageSize: 1000,
  },
  iocLists: {
    tableName: 'ioc_lists',
    fieldsSql: buildFieldsSql(getTableColumns(iocLists), 'generationId', 'entryCount'),
    pageSize: 1000,
  },
  iocEntries: {
    tableName: 'ioc_entries',
    fieldsSql: buildFieldsSql(getTableColumns(iocEntries), 'sequence', 'generationId', 'matchKey'),
    pageSize: 1000,
  },
  scans: { tableName: 'scans', fieldsSql: SCAN_FIELDS_SQL, pageSize: 200 },
  history: {
    tableName: 'history_events',
    fieldsSql: buildFieldsSql(getTableColumns(historyEvents)),
    // An `open_anyway` event can be written just after its scan is deleted, and a restore would refuse it.
    conditionSql: `(kind != 'open_anyway' OR refId IN (SELECT id FROM scans))`,
    pageSize: 1000,
  },
};

function buildSourceSql({ section, generationId }: Pick<RowRange, 'section' | 'generationId'>): string {
  const { tableName, conditionSql = 'TRUE' } = SECTION_QUERIES[section];
  return `FROM ${tableName} WHERE ${generationId === null ? conditionSql : `generationId = ${generationId}`}`;
}

async function getRowRange(
  { executor }: Session,
  section: ExportSection,
  generationId: number | null = null,
): Promise<RowRange> {
  const [row] = await executor.executeStatement(
    `SELECT max(rowid), count(*) ${buildSourceSql({ section, generationId })}`,
    [],
  );
  return { section, generationId, lastRowId: Number(row?.[0]), rowCount: Number(row?.[1]) };
}

/** The ranges of each section, in the file's order. */
export async function getExportRanges(session: Session): Promise<Record<ExportSection, RowRange[]>> {
  const entryRanges: RowRange[] = [];
  const lists = await session.executor.executeStatement(
    'SELECT generationId FROM ioc_lists ORDER BY rowid',
    [],
  );
  for (const [generationId] of lists) {
    entryRanges.push(await getRowRange(session, 'iocEntries', Number(generationId)));
  }
  return {
    feeds: [await getRowRange(session, 'feeds')],
    iocLists: [await getRowRange(session, 'iocLists')],
    iocEntries: entryRanges,
    scans: [await getRowRange(session, 'scans')],
    history: [await getRowRange(session, 'history')],
  };
}

/** Null after the last page. A scan is read together with its findings and hops. */
export async function readExportPage(
  { executor }: Session,
  range: RowRange,
  afterRowId: number,
): Promise<ExportPage | null> {
  const { fieldsSql, pageSize } = SECTION_QUERIES[range.section];
  const rows = (await executor.executeStatement(
    `SELECT rowid, json_object(${fieldsSql}), ${range.section === 'scans' ? 'status' : 'NULL'}
     ${buildSourceSql(range)} AND rowid > ? AND rowid <= ? ORDER BY rowid LIMIT ${pageSize}`,
    [afterRowId, range.lastRowId],
  )) as [number, string, ScanStatus | null][];
  const lastRow = rows.at(-1);
  if (!lastRow) return null;
  const records = rows.map(([, record, status]) =>
    status && isUnfinishedStatus(status)
      ? JSON.stringify(interruptUnfinishedScan(JSON.parse(record) as ExportedScan))
      : record,
  );
  return { records, lastRowId: lastRow[0] };
}
