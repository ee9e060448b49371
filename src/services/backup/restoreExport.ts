import type { ExportFile } from '../../core/backup/backupFormat';
import type { ProgressOptions } from '../../core/backup/parseExportFile';
import {
  attachStagingDatabase,
  detachStagingDatabase,
  insertStagedHistory,
  recountListEntries,
  stageEvents,
  stageScans,
} from '../../database/backupRestoreRepository';
import type { Database, Session } from '../../database/Database';
import { insertFeed } from '../../database/feedRepository';
import { insertIocEntries } from '../../database/iocEntryRepository';
import { insertGeneration } from '../../database/iocGenerationRepository';
import { insertIocList } from '../../database/iocListRepository';
import { updateSettings } from '../../database/settingsRepository';
import { requireList } from '../ioc/entryEdits';
import { discardGeneration } from '../ioc/generations';
import { assertRegexLimit } from '../ioc/regexLimit';
import type { ServiceContext } from '../ServiceContext';
import { BatchRunner, ROW_BATCH_SIZE, SCAN_BATCH_SIZE } from './BatchRunner';
import { countNewEntries, planListMerges, type ListMerge } from './planListMerges';

export interface RestoreOptions extends ProgressOptions {
  /** Stored with the data, so that no purge runs between the two. */
  retentionDays?: number;
}

/**
 * Adds what `file` has and the database lacks. History and the entries of new lists are staged in batches, where
 * nothing sees them. One transaction then adds everything, so a failure, an abort or process death adds nothing.
 */
export async function restoreExport(
  context: ServiceContext,
  file: ExportFile,
  { retentionDays, ...progressOptions }: RestoreOptions,
): Promise<void> {
  const { database } = context;
  const merges = await planListMerges(database, file);
  const runner = new BatchRunner(
    countNewEntries(merges) + file.scans.length + file.history.length,
    progressOptions,
  );
  const stagedGenerationIds = new Map<ListMerge, number>();
  await database.read(attachStagingDatabase);
  try {
    for (const merge of merges.filter(({ storedList }) => !storedList)) {
      const generationId = await database.write(insertGeneration, { shouldNotify: false });
      stagedGenerationIds.set(merge, generationId);
      await stageListEntries(context, runner, merge, generationId);
    }
    await stageHistory(database, runner, file, merges);
    await database.write(async (session) => {
      for (const [merge, generationId] of stagedGenerationIds)
        await insertStagedList(session, merge, generationId);
      for (const merge of merges) await extendStoredList(session, runner, merge, context.clock.now());
      await assertRegexLimit(session);
      await insertStagedHistory(session);
      if (retentionDays) await updateSettings(session, { retentionDays });
      runner.throwIfAborted();
    });
  } catch (error) {
    for (const generationId of stagedGenerationIds.values()) await discardGeneration(database, generationId);
    throw error;
  } finally {
    await database.read(detachStagingDatabase);
  }
  // The data is committed, and a log that cannot be emptied now only takes up storage.
  await database.checkpoint().catch(() => undefined);
}

/** Unlike `stageEntries`, keeps the file's order, which is the order that the editor shows. */
function stageListEntries(
  { database, clock }: ServiceContext,
  runner: BatchRunner,
  { list, newEntries }: ListMerge,
  generationId: number,
): Promise<void> {
  const target = { listId: list.id, generationId };
  return runner.runBatches(newEntries, ROW_BATCH_SIZE, (batch) =>
    database.write((session) => insertIocEntries(session, target, batch, clock.now()), {
      shouldNotify: false,
    }),
  );
}

async function insertStagedList(
  session: Session,
  { list, feed }: ListMerge,
  generationId: number,
): Promise<void> {
  if (feed) await insertFeed(session, { ...feed, etag: null, etagUrl: null });
  await insertIocList(session, { ...list, generationId });
}

async function extendStoredList(
  session: Session,
  runner: BatchRunner,
  { storedList, newEntries }: ListMerge,
  now: number,
): Promise<void> {
  if (!storedList || newEntries.length === 0) return;
  const { id: listId, generationId } = await requireList(session, storedList.id);
  await runner.runBatches(newEntries, ROW_BATCH_SIZE, (batch) =>
    insertIocEntries(session, { listId, generationId }, batch, now),
  );
  await recountListEntries(session, listId, now);
}

async function stageHistory(
  database: Database,
  runner: BatchRunner,
  { scans, history }: ExportFile,
  merges: ListMerge[],
): Promise<void> {
  await runner.runBatches(scans, SCAN_BATCH_SIZE, (batch) =>
    database.read((session) => stageScans(session, batch)),
  );
  // A feed that was added on both phones has a different list id on each.
  const storedListIds = new Map<string | null, string | undefined>(
    merges.map(({ list, storedList }) => [list.id, storedList?.id]),
  );
  await runner.runBatches(history, ROW_BATCH_SIZE, (batch) => {
    const events = batch.map((event) => ({ ...event, refId: storedListIds.get(event.refId) ?? event.refId }));
    return database.read((session) => stageEvents(session, events));
  });
}
