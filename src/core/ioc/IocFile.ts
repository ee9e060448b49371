import type { FeedFormat, Indicator } from '../model/ioc';

export interface IocFileEntry extends Indicator {
  note: string | null;
}

export interface IocFileSkip {
  /** Counted from 1. In a JSON document it is the number of the record. */
  lineNumber: number;
  text: string;
  /** In the user's words. */
  reason: string;
}

export interface IocFile {
  format: FeedFormat;
  /** In file order, without duplicates. */
  entries: IocFileEntry[];
  duplicateCount: number;
  skippedCount: number;
  /** The first of the `skippedCount` skips. */
  skips: IocFileSkip[];
  /** The values of the `entries` that would flag ordinary links too. */
  warnedValues: string[];
}
