import { sortInSlices } from '../../core/async/sortInSlices';
import { TimeSlicer } from '../../core/async/TimeSlicer';
import { yieldToEventLoop } from '../../core/async/yieldToEventLoop';
import { getMatchKey } from '../../core/ioc/matching/matchKeys';
import type { Database } from '../../database/Database';
import { insertIocEntries, type KeyedIocEntry, type NewIocEntry } from '../../database/iocEntryRepository';
import {
  deleteRetiredBatch,
  insertGeneration,
  retireGeneration,
} from '../../database/iocGenerationRepository';
import type { ServiceContext } from '../ServiceContext';

// A scan waits for at most one batch before each of its queries.
const INSERT_BATCH_SIZE = 1000;
const DELETE_BATCH_SIZE = 1000;

export interface StagingOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/**
 * Stores `entries` in batches under a new generation and returns its id. Nothing sees them until a list
 * points to that generation. After a failure or an abort, the stored batches are discarded.
 */
export async function stageEntries(
  { database, clock }: ServiceContext,
  listId: string,
  entries: NewIocEntry[],
  { signal, onProgress }: StagingOptions = {},
): Promise<number> {
  // The caller has usually just spent a time slice on parsing.
  await yieldToEventLoop();
  const keyedEntries = await sortByMatchKey(entries);
  const now = clock.now();
  const generationId = await database.write(insertGeneration, { shouldNotify: false });
  try {
    for (let start = 0; start < keyedEntries.length; start += INSERT_BATCH_SIZE) {
      await yieldToEventLoop();
      const batch = keyedEntries.slice(start, start + INSERT_BATCH_SIZE);
      await database.write((session) => insertIocEntries(session, { listId, generationId }, batch, now), {
        shouldNotify: false,
      });
      onProgress?.((start + batch.length) / keyedEntries.length);
      if (signal?.aborted) throw new Error(`Staging of generationId=${generationId} was aborted`);
    }
    return generationId;
  } catch (error) {
    await discardGeneration(database, generationId);
    throw error;
  }
}

/** Drops a staged generation. Never rejects: what it cannot delete now is deleted at the next process start. */
export async function discardGeneration(database: Database, generationId: number): Promise<void> {
  await database
    .write((session) => retireGeneration(session, generationId), { shouldNotify: false })
    .catch(() => undefined);
  void purgeRetiredEntries(database);
}

/** Deletes replaced and abandoned entries in batches. Never rejects: the next purge continues after a failure. */
export async function purgeRetiredEntries(database: Database): Promise<void> {
  try {
    const deleteBatch = (): Promise<boolean> =>
      database.write((session) => deleteRetiredBatch(session, DELETE_BATCH_SIZE), { shouldNotify: false });
    if (!(await deleteBatch())) return;
    do await yieldToEventLoop();
    while (await deleteBatch());
    await database.checkpoint();
  } catch {
    // No list points to these entries, so they only take up storage.
  }
}

/**
 * In key order a batch touches a few index pages; in file order it would rewrite most of the index.
 * The order is descending because the editor shows the newest row first, and so reads from A to Z.
 */
async function sortByMatchKey(entries: NewIocEntry[]): Promise<KeyedIocEntry[]> {
  const slicer = new TimeSlicer();
  const keyedEntries: KeyedIocEntry[] = [];
  for (const entry of entries) {
    keyedEntries.push({ entry, matchKey: getMatchKey(entry) });
    if (slicer.isYieldDue()) await slicer.yieldNow();
  }
  return sortInSlices(keyedEntries, (first, second) => (first.matchKey < second.matchKey ? 1 : -1), slicer);
}
