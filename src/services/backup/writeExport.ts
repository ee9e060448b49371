import { ProgressSlicer } from '../../core/async/ProgressSlicer';
import { EXPORT_FORMAT_NAME, EXPORT_FORMAT_VERSION } from '../../core/backup/backupFormat';
import type { ProgressOptions } from '../../core/backup/parseExportFile';
import { formatByteCount } from '../../core/text/formatByteCount';
import { getExportRanges, readExportPage, type RowRange } from '../../database/backupExportRepository';
import type { Database } from '../../database/Database';
import type { ServiceContext } from '../ServiceContext';
import { UserFacingError } from '../UserFacingError';

/** Rows were deleted between two pages, so the text written so far can refer to rows that it lacks. */
export class ConcurrentDeletionError extends UserFacingError {
  constructor() {
    super('Your data kept changing during the export. Wait for feeds to finish refreshing, then try again.');
  }
}

export interface ExportOptions extends ProgressOptions {
  maxByteCount: number;
}

/** `TextEncoder` would allocate the bytes, and exports are nearly all ASCII. */
function countUtf8Bytes(text: string): number {
  let byteCount = text.length;
  // Each half of a surrogate pair accounts for two of the pair's four bytes.
  for (const [character] of text.matchAll(/[^\0-\x7f]/g)) {
    byteCount += /[\x80-\u07ff\ud800-\udfff]/.test(character) ? 1 : 2;
  }
  return byteCount;
}

/** Passes the range's records to `onPage`, releasing the database between pages. */
async function readRange(
  database: Database,
  range: RowRange,
  onPage: (records: string[]) => Promise<void>,
): Promise<void> {
  let remainingCount = range.rowCount;
  let afterRowId = 0;
  while (remainingCount > 0) {
    const page = await database.read((session) => readExportPage(session, range, afterRowId));
    if (!page) throw new ConcurrentDeletionError();
    remainingCount -= page.records.length;
    afterRowId = page.lastRowId;
    await onPage(page.records);
  }
}

/**
 * Writes the rows that exist when it starts, one record a line. Rows inserted later lie beyond the ranges, and a
 * deletion leaves a range short and rejects with `ConcurrentDeletionError`, so a finished file is consistent.
 */
export async function writeExport(
  { database, clock }: ServiceContext,
  appendText: (text: string) => void,
  { maxByteCount, signal, onProgress }: ExportOptions,
): Promise<void> {
  const slicer = new ProgressSlicer(signal, onProgress);
  const rangesBySection = await database.read(getExportRanges);
  const totalCount = Object.values(rangesBySection)
    .flat()
    .reduce((sum, { rowCount }) => sum + rowCount, 0);
  let writtenCount = 0;
  let byteCount = 0;

  function writeText(text: string): void {
    byteCount += countUtf8Bytes(text);
    if (byteCount > maxByteCount) {
      throw new UserFacingError(
        `This export would be over ${formatByteCount(maxByteCount)}, the most Pretap can restore. Remove a large feed or keep less history, then try again.`,
      );
    }
    appendText(text);
  }

  writeText(
    `{"format":"${EXPORT_FORMAT_NAME}","version":${EXPORT_FORMAT_VERSION},"exportedAt":${clock.now()}`,
  );
  for (const [section, ranges] of Object.entries(rangesBySection)) {
    writeText(`,\n"${section}":[`);
    let separator = '\n';
    for (const range of ranges) {
      await readRange(database, range, async (records) => {
        writeText(separator + records.join(',\n'));
        separator = ',\n';
        writtenCount += records.length;
        if (slicer.isYieldDue()) await slicer.yieldNow(writtenCount / totalCount);
      });
    }
    writeText('\n]');
  }
  writeText('}\n');
  slicer.throwIfAborted();
}
