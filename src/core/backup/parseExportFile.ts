import { z } from 'zod/v3';
import { ProgressSlicer } from '../async/ProgressSlicer';
import { parseIndicator } from '../ioc/parseIndicator';
import { parseUrlValue } from '../ioc/values/parseUrlValue';
import { isScanEvent } from '../model/history';
import { formatNumber } from '../text/formatCount';
import {
  EXPORT_FORMAT_NAME,
  EXPORT_FORMAT_VERSION,
  ExportFileError,
  type ExportedEntry,
  type ExportFile,
  type ExportSection,
} from './backupFormat';
import { ChunkedJsonParser } from './ChunkedJsonParser';
import { interruptUnfinishedScan } from './interruptUnfinishedScan';
import { entrySchema, eventSchema, feedSchema, listSchema, scanSchema, timeSchema } from './recordSchemas';

export interface ProgressOptions {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

const CHUNK_BYTE_COUNT = 32 * 1024;
/** The share of the progress bar for reading the JSON. Validation takes the rest. */
const READ_PROGRESS_SHARE = 0.5;

const NOT_AN_EXPORT_MESSAGE =
  'This isn’t a Pretap export. Choose the file that Export saved; its name starts with “pretap-export”. To add a list of links, use Import file under Lists.';
const DAMAGED_MESSAGE =
  'This export is incomplete or damaged. Copy the file over again, or make a new export.';

const RECORD_LABELS: Record<ExportSection, string> = {
  feeds: 'feed',
  iocLists: 'list',
  iocEntries: 'list entry',
  scans: 'scan',
  history: 'history item',
};

// `z.array` would visit every record without a pause.
const uncheckedRecords = z.custom<unknown[]>(Array.isArray);
const documentSchema = z.object({
  version: z.literal(EXPORT_FORMAT_VERSION),
  exportedAt: timeSchema,
  feeds: uncheckedRecords,
  iocLists: uncheckedRecords,
  iocEntries: uncheckedRecords,
  scans: uncheckedRecords,
  history: uncheckedRecords,
});

/** Reads and validates an export in time slices. Rejects with an `ExportFileError` that says what is wrong. */
export async function parseExportFile(
  bytes: Uint8Array,
  { signal, onProgress }: ProgressOptions = {},
): Promise<ExportFile> {
  const slicer = new ProgressSlicer(signal, onProgress);
  const document = parseDocument(await readJsonObject(bytes, slicer));
  const sections = Object.keys(RECORD_LABELS) as ExportSection[];
  const totalCount = sections.reduce((sum, section) => sum + document[section].length, 0);
  let parsedCount = 0;

  async function parseSection<Row extends { id: string }>(
    section: ExportSection,
    schema: z.ZodType<Row>,
    // Not the schema's `transform`, which doubles the time that zod takes per record.
    normalizeRow: (row: Row) => Row | null = (row) => row,
  ): Promise<Row[]> {
    // Each row replaces its source in the array, so that a large file is not in memory twice.
    const records = document[section];
    const ids = new Set<string>();
    for (let index = 0; index < records.length; index += 1) {
      const { data } = schema.safeParse(records[index]);
      const row = data && normalizeRow(data);
      if (!row || ids.has(row.id)) throw createRecordError(section, index);
      ids.add(row.id);
      records[index] = row;
      parsedCount += 1;
      if (slicer.isYieldDue()) {
        await slicer.yieldNow(READ_PROGRESS_SHARE + ((1 - READ_PROGRESS_SHARE) * parsedCount) / totalCount);
      }
    }
    return records as Row[];
  }

  const file: ExportFile = {
    exportedAt: document.exportedAt,
    feeds: await parseSection('feeds', feedSchema),
    iocLists: await parseSection('iocLists', listSchema),
    iocEntries: await parseSection('iocEntries', entrySchema, normalizeEntry),
    scans: await parseSection('scans', scanSchema, interruptUnfinishedScan),
    history: await parseSection('history', eventSchema),
  };
  await checkReferences(file, slicer);
  return file;
}

/** Puts the entry's indicator in canonical form. Null if it is invalid. */
function normalizeEntry(entry: ExportedEntry): ExportedEntry | null {
  // Percent-encoding can make a stored URL longer than `parseIndicator` accepts as input.
  const result = entry.type === 'url' ? parseUrlValue(entry.value) : parseIndicator(entry.value, entry.type);
  return result && 'indicator' in result ? { ...entry, ...result.indicator } : null;
}

/** Decodes chunk by chunk, because the whole text would take twice the file's size in memory. */
async function readJsonObject(bytes: Uint8Array, slicer: ProgressSlicer): Promise<Record<string, unknown>> {
  const head = new TextDecoder().decode(bytes.subarray(0, CHUNK_BYTE_COUNT));
  if (head.replaceAll('\0', '').includes(EXPORT_FORMAT_NAME) && head.includes('{\0')) {
    throw new ExportFileError('This export was saved as UTF-16 (“Unicode”). Save it as UTF-8 and try again.');
  }
  const syntaxMessage = head.includes(EXPORT_FORMAT_NAME) ? DAMAGED_MESSAGE : NOT_AN_EXPORT_MESSAGE;
  if (!head.trimStart().startsWith('{')) throw new ExportFileError(syntaxMessage);

  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parser = new ChunkedJsonParser();
  try {
    for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
      const end = start + CHUNK_BYTE_COUNT;
      parser.appendChunk(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
      if (slicer.isYieldDue()) await slicer.yieldNow((READ_PROGRESS_SHARE * start) / bytes.length);
    }
    return parser.getDocument();
  } catch {
    slicer.throwIfAborted();
    throw new ExportFileError(syntaxMessage);
  }
}

function parseDocument(json: Record<string, unknown>): z.output<typeof documentSchema> {
  if (json.format !== EXPORT_FORMAT_NAME) throw new ExportFileError(NOT_AN_EXPORT_MESSAGE);
  if (typeof json.version === 'number' && json.version > EXPORT_FORMAT_VERSION) {
    throw new ExportFileError('A newer version of Pretap made this export. Update Pretap, then try again.');
  }
  const { data: document } = documentSchema.safeParse(json);
  if (!document) throw new ExportFileError(DAMAGED_MESSAGE);
  return document;
}

async function checkReferences(file: ExportFile, slicer: ProgressSlicer): Promise<void> {
  async function checkSection<Section extends ExportSection>(
    section: Section,
    isConsistent: (row: ExportFile[Section][number]) => boolean,
  ): Promise<void> {
    for (const [index, row] of file[section].entries()) {
      if (!isConsistent(row)) throw createRecordError(section, index);
      if (slicer.isYieldDue()) await slicer.yieldNow();
    }
  }

  const unclaimedFeedIds = new Set(file.feeds.map(({ id }) => id));
  await checkSection('iocLists', ({ source, feedId }) =>
    feedId === null ? source !== 'feed' : source === 'feed' && unclaimedFeedIds.delete(feedId),
  );
  const unclaimedFeedUrls = new Set(file.feeds.map(({ url }) => url));
  await checkSection('feeds', ({ id, url }) => !unclaimedFeedIds.has(id) && unclaimedFeedUrls.delete(url));

  const listIds = new Set(file.iocLists.map(({ id }) => id));
  await checkSection('iocEntries', ({ listId }) => listIds.has(listId));

  const urlsByScanId = new Map<string | null, string>();
  for (const { id, normalizedUrl } of file.scans) {
    urlsByScanId.set(id, normalizedUrl);
    if (slicer.isYieldDue()) await slicer.yieldNow();
  }
  await checkSection(
    'scans',
    ({ id, parentScanId }) =>
      parentScanId === null || (parentScanId !== id && urlsByScanId.has(parentScanId)),
  );
  // An event about a list may outlive the list.
  await checkSection(
    'history',
    (event) => !isScanEvent(event) || urlsByScanId.get(event.refId) === event.summary,
  );
}

function createRecordError(section: ExportSection, index: number): ExportFileError {
  return new ExportFileError(
    `This export was changed or damaged: ${RECORD_LABELS[section]} ${formatNumber(index + 1)} isn’t valid. Use the original file, or make a new export.`,
  );
}
