import type { TimeSlicer } from '../../async/TimeSlicer';
import { formatNumber } from '../../text/formatCount';
import { splitLines } from '../file/splitLines';
import { IocFileError } from '../IocFileError';
import { MAX_LINE_LENGTH } from '../limits';
import { isCommentLine } from './comments';

const HEAD_LENGTH = 8 * 1024;
const LEADING_COMMENTS_PATTERN = /^\s*(?:(?:#|\/\/ )[^\r\n]*[\r\n]\s*)*/;
/** `[Adblock Plus]`, `[::1]:80` and `[a-z]+` start with a bracket too. */
const JSON_START_PATTERN = /^(?:\{\s*["'}\r\n]|\[\s*(?:[{"'\]\r\n]|\[\s*["\d]))/;
/** A complete first line and the start of a second one. */
const JSON_LINES_PATTERN = /^\{[^\r\n]*\}[ \t]*[\r\n]\s*[{#]/;

function getContentStart(text: string): number {
  return LEADING_COMMENTS_PATTERN.exec(text.slice(0, HEAD_LENGTH))?.[0].length ?? 0;
}

export function isJsonText(text: string, fileName: string): boolean {
  const start = getContentStart(text);
  const head = text.slice(start, start + HEAD_LENGTH);
  return JSON_START_PATTERN.test(head) || (/\.json$/i.test(fileName) && /^[[{]/.test(head));
}

function parseJson(text: string, lineNumber?: number): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const subject = lineNumber === undefined ? 'This file' : `Line ${formatNumber(lineNumber)}`;
    throw new IocFileError(
      `${subject} isn’t valid JSON. It may be cut off, or have a stray comma, quotation mark or comment.`,
    );
  }
}

/** Returns the one document of a JSON file, or a document for each line of a JSON Lines file. */
export async function parseJsonDocuments(text: string, slicer: TimeSlicer): Promise<unknown[]> {
  const content = text.slice(getContentStart(text));
  if (!JSON_LINES_PATTERN.test(content.slice(0, MAX_LINE_LENGTH))) {
    return [parseJson(content.trim())];
  }
  const documents: unknown[] = [];
  for (const [index, rawLine] of (await splitLines(text, slicer)).entries()) {
    const line = rawLine.trim();
    if (line !== '' && !isCommentLine(line)) documents.push(parseJson(line, index + 1));
    if (slicer.isYieldDue()) await slicer.yieldNow();
  }
  return documents;
}
