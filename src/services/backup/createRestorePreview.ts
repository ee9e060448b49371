import type { ExportFile } from '../../core/backup/backupFormat';
import type { ProgressOptions } from '../../core/backup/parseExportFile';
import { SETTING_RANGES } from '../../core/model/settings';
import { findStoredIds } from '../../database/backupRestoreRepository';
import { getSettings } from '../../database/settingsRepository';
import { assertRegexLimit } from '../ioc/regexLimit';
import { getRetentionCutoff } from '../retention/getRetentionCutoff';
import type { ServiceContext } from '../ServiceContext';
import { BatchRunner, ROW_BATCH_SIZE } from './BatchRunner';
import { countNewEntries, planListMerges } from './planListMerges';

export interface MergeCounts {
  newCount: number;
  presentCount: number;
}

/** The new history events that the next purge would delete. */
export interface RetentionConflict {
  retentionDays: number;
  expiredCount: number;
  /** A longer setting that keeps more of them. Null if none does. */
  suggestedDays: number | null;
  /** How many are too old for any setting. */
  overLimitCount: number;
}

export interface RestorePreview {
  file: ExportFile;
  counts: Record<'history' | 'scans' | 'iocLists' | 'iocEntries' | 'feeds', MergeCounts>;
  retentionConflict: RetentionConflict | null;
}

const SUGGESTED_RETENTION_DAYS = [30, 90, 180, SETTING_RANGES.retentionDays.max];

function createCounts(records: unknown[], newCount: number): MergeCounts {
  return { newCount, presentCount: records.length - newCount };
}

function findRetentionConflict(
  eventTimes: number[],
  retentionDays: number,
  now: number,
): RetentionConflict | null {
  function countExpired(dayCount: number): number {
    const cutoff = getRetentionCutoff(now, dayCount);
    return eventTimes.filter((time) => time < cutoff).length;
  }
  const expiredCount = countExpired(retentionDays);
  if (expiredCount === 0) return null;
  const overLimitCount = countExpired(SETTING_RANGES.retentionDays.max);
  const suggestedDays =
    expiredCount > overLimitCount
      ? SUGGESTED_RETENTION_DAYS.find((dayCount) => countExpired(dayCount) === overLimitCount)
      : null;
  return { retentionDays, expiredCount, suggestedDays: suggestedDays ?? null, overLimitCount };
}

/** Compares `file` with the database. Writes nothing. */
export async function createRestorePreview(
  { database, clock }: ServiceContext,
  file: ExportFile,
  options: ProgressOptions,
): Promise<RestorePreview> {
  const runner = new BatchRunner(file.scans.length + file.history.length, options);

  async function listNewRecords<Row extends { id: string }>(
    section: 'scans' | 'history',
    rows: Row[],
  ): Promise<Row[]> {
    const newRows: Row[] = [];
    await runner.runBatches(rows, ROW_BATCH_SIZE, async (batch) => {
      const ids = batch.map(({ id }) => id);
      const storedIds = await database.read((session) => findStoredIds(session, section, ids));
      newRows.push(...batch.filter(({ id }) => !storedIds.has(id)));
    });
    return newRows;
  }

  const merges = await planListMerges(database, file);
  const newRegexCount = merges.reduce(
    (sum, { newEntries }) => sum + newEntries.filter(({ entry }) => entry.type === 'regex').length,
    0,
  );
  await database.read((session) => assertRegexLimit(session, newRegexCount));
  const newLists = merges.filter(({ storedList }) => !storedList);
  const newScans = await listNewRecords('scans', file.scans);
  const newEvents = await listNewRecords('history', file.history);
  const { retentionDays } = await database.read(getSettings);

  return {
    file,
    counts: {
      history: createCounts(file.history, newEvents.length),
      scans: createCounts(file.scans, newScans.length),
      iocLists: createCounts(file.iocLists, newLists.length),
      iocEntries: createCounts(file.iocEntries, countNewEntries(merges)),
      feeds: createCounts(file.feeds, newLists.filter(({ feed }) => feed).length),
    },
    retentionConflict: findRetentionConflict(
      newEvents.map(({ at }) => at),
      retentionDays,
      clock.now(),
    ),
  };
}
