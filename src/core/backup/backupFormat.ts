import type { Finding, FindingEvidence } from '../model/finding';
import type { HistoryEvent } from '../model/history';
import type { FeedSource, IocEntry, IocList } from '../model/iocList';
import type { RedirectHop, Scan } from '../model/scan';

export const EXPORT_FORMAT_NAME = 'pretap-export';
export const EXPORT_FORMAT_VERSION = 1;
/**
 * Applies to writing and to reading, so that the app never writes a file that it refuses to restore.
 * A restore reads the file whole, for which Android takes twice its size from a Java heap as small as 192 MB.
 */
export const MAX_EXPORT_BYTE_COUNT = 80 * 1024 * 1024;

/** The ETag is left out, so the first refresh after a restore downloads the whole feed. */
export type ExportedFeed = Omit<FeedSource, 'etag' | 'etagUrl'>;
export type ExportedList = Omit<IocList, 'generationId' | 'entryCount'>;
export type ExportedEntry = Omit<IocEntry, 'sequence'>;

export interface ExportedFinding extends Omit<Finding, 'minimumVerdict' | 'evidence'> {
  minimumVerdict: NonNullable<Finding['minimumVerdict']> | null;
  evidence: FindingEvidence | null;
}

export interface ExportedScan extends Scan {
  findings: ExportedFinding[];
  hops: RedirectHop[];
}

export interface ExportFile {
  exportedAt: number;
  feeds: ExportedFeed[];
  iocLists: ExportedList[];
  iocEntries: ExportedEntry[];
  scans: ExportedScan[];
  history: HistoryEvent[];
}

export type ExportSection = Exclude<keyof ExportFile, 'exportedAt'>;

/** Its `message` is written for the app's users. */
export class ExportFileError extends Error {
  override readonly name = 'ExportFileError';
}
