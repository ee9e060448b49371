import type { FeedFormat } from '../model/ioc';
import { decodeUtf8 } from '../text/decodeUtf8';
import type { IocFile } from './IocFile';
import { IocFileError } from './IocFileError';
import { parseIndicator } from './parseIndicator';

export interface ParseIocFileOptions {
  fileName?: string;
  /** Overrides detection. */
  format?: FeedFormat;
  maxEntryCount: number;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

export async function parseIocFile(bytes: Uint8Array, options: ParseIocFileOptions): Promise<IocFile> {
  const text = await decodeUtf8(bytes);
  if (text === null) throw new IocFileError('This file isn’t UTF-8 text.');
  const file: IocFile = {
    format: 'plain',
    entries: [],
    duplicateCount: 0,
    skippedCount: 0,
    skips: [],
    warningCount: 0,
    warnings: [],
  };
  const values = new Set<string>();
  text.split(/\r?\n/).forEach((line, index) => {
    if (/^\s*(#|$)/.test(line)) return;
    const result = parseIndicator(line);
    if ('reason' in result) {
      file.skippedCount = file.skips.push({ lineNumber: index + 1, text: line, reason: result.reason });
    } else if (values.has(result.indicator.value)) {
      file.duplicateCount += 1;
    } else {
      values.add(result.indicator.value);
      file.entries.push({ ...result.indicator, note: null });
    }
  });
  if (file.entries.length > options.maxEntryCount) throw new IocFileError('This file has too many entries.');
  return file;
}
