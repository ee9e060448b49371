import type { FeedFormat, Indicator, IocType } from '../../model/ioc';
import { formatNumber } from '../../text/formatCount';
import { truncateText } from '../../text/truncateText';
import { getIndicatorKey } from '../getIndicatorKey';
import { getIndicatorWarning } from '../getIndicatorWarning';
import type { IocFile, IocFileEntry, IocFileSkip } from '../IocFile';
import { IocFileError } from '../IocFileError';
import { MAX_NOTE_LENGTH, MAX_REGEX_COUNT } from '../limits';
import type { IndicatorResult } from '../values/IndicatorResult';

/** How many skips are kept for the preview. All of them are counted. */
export const MAX_REPORTED_COUNT = 200;
const MAX_SKIP_TEXT_LENGTH = 200;

/** Collects what a format reader finds, and applies the rules that all formats share: duplicates and limits. */
export class IocFileBuilder {
  /** The line or record that the reader is at, for skips. */
  lineNumber = 0;

  private readonly entries: IocFileEntry[] = [];
  private readonly skips: IocFileSkip[] = [];
  private readonly warnedValues: string[] = [];
  private readonly keysByType: Record<IocType, Set<string>> = {
    domain: new Set(),
    url: new Set(),
    ip: new Set(),
    regex: new Set(),
  };
  private duplicateCount = 0;
  private skippedCount = 0;

  constructor(private readonly maxEntryCount: number) {}

  /** Adds the outcome of parsing `text` as an entry, a duplicate or a skip. */
  addResult(result: IndicatorResult, text: string, note: string | null): void {
    if ('reason' in result) this.addSkip(text, result.reason);
    else this.addIndicator(result.indicator, note);
  }

  addSkip(text: string, reason: string): void {
    this.skippedCount += 1;
    if (this.skips.length === MAX_REPORTED_COUNT) return;
    this.skips.push({
      lineNumber: this.lineNumber,
      text: truncateText(text.trim(), MAX_SKIP_TEXT_LENGTH),
      reason,
    });
  }

  buildFile(format: FeedFormat): IocFile {
    const { entries, duplicateCount, skippedCount, skips, warnedValues } = this;
    return { format, entries, duplicateCount, skippedCount, skips, warnedValues };
  }

  private addIndicator(indicator: Indicator, note: string | null): void {
    const { type, value } = indicator;
    const keys = this.keysByType[type];
    const knownKeyCount = keys.size;
    if (keys.add(getIndicatorKey(indicator)).size === knownKeyCount) {
      this.duplicateCount += 1;
      return;
    }
    if (this.entries.length === this.maxEntryCount) {
      throw new IocFileError(`This list is over the limit of ${formatNumber(this.maxEntryCount)} entries.`);
    }
    if (type === 'regex' && keys.size > MAX_REGEX_COUNT) {
      throw new IocFileError(`This list is over the limit of ${MAX_REGEX_COUNT} regexes.`);
    }
    this.entries.push({ type, value, note: note ? truncateText(note, MAX_NOTE_LENGTH) : null });
    if (getIndicatorWarning(indicator) !== null) this.warnedValues.push(value);
  }
}
