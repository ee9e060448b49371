import { ProgressSlicer } from '../async/ProgressSlicer';
import type { FeedFormat } from '../model/ioc';
import { decodeIocFile } from './file/decodeIocFile';
import { IocFileBuilder } from './file/IocFileBuilder';
import { splitLines } from './file/splitLines';
import { detectTable } from './formats/detectTable';
import { findSingleColumnHeader } from './formats/findCsvHeader';
import { isJsonText, parseJsonDocuments } from './formats/parseJsonDocuments';
import { readCsv } from './formats/readCsv';
import { readJson } from './formats/readJson';
import { readPlainList } from './formats/readPlainList';
import type { IocFile } from './IocFile';
import { IocFileError } from './IocFileError';

export interface ParseIocFileOptions {
  /** Its extension decides only where the content is ambiguous. */
  fileName?: string;
  /** Overrides detection. */
  format?: FeedFormat;
  maxEntryCount: number;
  /** Aborting it rejects with an error named `AbortError`. */
  signal?: AbortSignal;
  /** Called with a fraction that rises from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

async function readText(
  text: string,
  { fileName = '', format }: ParseIocFileOptions,
  builder: IocFileBuilder,
  slicer: ProgressSlicer,
): Promise<FeedFormat> {
  const isJson = isJsonText(text, fileName);
  if (format !== undefined && isJson !== (format === 'json')) {
    throw new IocFileError(
      isJson
        ? 'This list is JSON, but another format is selected. Change the format to JSON.'
        : 'This list isn’t JSON, but JSON is selected. Change the format.',
    );
  }
  if (isJson) {
    await readJson(await parseJsonDocuments(text, slicer), builder, slicer);
    return 'json';
  }

  const lines = await splitLines(text, slicer);
  const isDeclaredCsv = format === 'csv' || /\.[ct]sv$/i.test(fileName);
  const table = format === 'plain' ? null : detectTable(lines, isDeclaredCsv);
  if (table) {
    await readCsv(lines, table, builder, slicer);
    return 'csv';
  }
  await readPlainList(lines, findSingleColumnHeader(lines) + 1, builder, slicer);
  return format ?? 'plain';
}

/**
 * Reads an imported file or a feed's body, yielding to the event loop as it goes.
 * Rejects with an `IocFileError` if the file as a whole is unreadable or over a limit.
 */
export async function parseIocFile(bytes: Uint8Array, options: ParseIocFileOptions): Promise<IocFile> {
  const slicer = new ProgressSlicer(options.signal, options.onProgress);
  slicer.throwIfAborted();
  const builder = new IocFileBuilder(options.maxEntryCount);
  const format = await readText(await decodeIocFile(bytes, slicer), options, builder, slicer);
  options.onProgress?.(1);
  return builder.buildFile(format);
}
