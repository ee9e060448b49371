import type { TimeSlicer } from '../../async/TimeSlicer';
import { formatNumber } from '../../text/formatCount';
import { IocFileError } from '../IocFileError';
import { MAX_LINE_COUNT, MAX_LINE_LENGTH } from '../limits';

const CHUNK_LENGTH = 32 * 1024;

/** Splits at LF, CRLF and CR. Rejects with an `IocFileError` past `MAX_LINE_COUNT` or `MAX_LINE_LENGTH`. */
export async function splitLines(text: string, slicer: TimeSlicer): Promise<string[]> {
  const lines: string[] = [];
  let partialLine = '';
  for (let start = 0; start < text.length;) {
    // A chunk never ends between the two characters of a CRLF.
    const end = start + CHUNK_LENGTH + (text[start + CHUNK_LENGTH] === '\n' ? 1 : 0);
    const chunk = text.slice(start, end);
    const chunkLines = (chunk.includes('\r') ? chunk.replace(/\r\n?/g, '\n') : chunk).split('\n');
    // Only a line that continues from an earlier chunk can be longer than a chunk.
    chunkLines[0] = partialLine + chunkLines[0];
    if (chunkLines[0].length > MAX_LINE_LENGTH) {
      throw new IocFileError(
        `Line ${formatNumber(lines.length + 1)} is over the limit of ${formatNumber(MAX_LINE_LENGTH)} characters. Put each entry on its own line.`,
      );
    }
    partialLine = chunkLines.pop() ?? '';
    for (const line of chunkLines) lines.push(line);
    if (lines.length > MAX_LINE_COUNT) {
      throw new IocFileError(`This file is over the limit of ${formatNumber(MAX_LINE_COUNT)} lines.`);
    }
    start = end;
    if (slicer.isYieldDue()) await slicer.yieldNow();
  }
  if (partialLine !== '') lines.push(partialLine);
  return lines;
}
