import type { FeedFormat, FeedStatus, Indicator, IocListSource } from './ioc';

export interface IocList {
  id: string;
  name: string;
  source: IocListSource;
  feedId: string | null;
  enabled: boolean;
  updatedAt: number;
  /** Only the entries of this generation belong to the list. Replacing the entries switches it. */
  generationId: number;
  entryCount: number;
}

export interface IocEntry extends Indicator {
  /** The primary key. It grows with each insert, so it is also the paging cursor. */
  sequence: number;
  id: string;
  listId: string;
  note: string | null;
  createdAt: number;
}

/** What the last successful download left out or warned about. */
export interface FeedReport {
  duplicateCount: number;
  skippedCount: number;
  warningCount: number;
  /** The first few of the `warningCount` entries that cover a popular site, a shortener or a hosting suffix. */
  warnedValues: string[];
}

export interface FeedSource {
  id: string;
  /** It can hold an API key, so no history event or error text repeats it. */
  url: string;
  format: FeedFormat;
  /** True if every download sets `format` from the content; false if the user chose it. */
  isFormatDetected: boolean;
  /** When the last attempt ended, whatever its outcome. */
  lastFetchedAt: number | null;
  lastStatus: FeedStatus;
  lastError: string | null;
  etag: string | null;
  /** The resource that issued `etag`, after redirects and without its query. No other one is sent the ETag. */
  etagUrl: string | null;
  report: FeedReport | null;
}
