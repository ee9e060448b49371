import type { ProgressSlicer } from '../../async/ProgressSlicer';
import type { IocFileBuilder } from '../file/IocFileBuilder';
import { parseCanonicalIndicator, parseIndicator, parseLiteralIndicator } from '../parseIndicator';
import type { IndicatorResult } from '../values/IndicatorResult';
import { IP_RANGE_PATTERN } from '../values/ipRanges';
import { hasWebScheme } from '../values/parseUrlValue';
import { ADBLOCK_HEADER_PATTERN, isAdblockRule, parseAdblockRule } from './adblock';
import { isCommentLine, splitComment } from './comments';
import { isValueFieldName } from './fieldLayout';
import { parseDnsRule } from './parseDnsRule';
import { parseHostsLine } from './parseHostsLine';

/** Captures the name in the usual line of a hosts file or an Adblock list. */
const BLOCKLIST_LINE_PATTERN =
  /^(?:(?:0\.0\.0\.0|127\.0\.0\.1)[ \t]+(?!localhost)([\w.-]+)|\|\|([\w.-]+)\^)$/;
const LIST_MARKER_PATTERN = /^(?:[-*•]|\d+[.)])\s+/;
const VALUE_SEPARATOR_PATTERN = /[\s,;]+/;
const NOTE_SEPARATOR_PATTERN = /\s(?:[-–—]|\/\/)\s|[,;\t]/;
const WHITESPACE_PATTERN = /\s/;
const UNCLEAR_URL_REASON =
  'It isn’t clear where this URL ends. Write a space as %20, or put “#” before a note.';

/** A URL can end in a comma, but one at the end of a line is the list's punctuation. */
function hasTrailingSeparator(line: string): boolean {
  return line.endsWith(',') || line.endsWith(';');
}

/** The fast path, for the shapes that make up large lists. Null for any other line. */
function parseUsualLine(line: string): IndicatorResult | null {
  const match = BLOCKLIST_LINE_PATTERN.exec(line);
  if (match) return parseCanonicalIndicator(match[1] ?? match[2] ?? '');
  return hasTrailingSeparator(line) ? null : parseCanonicalIndicator(line);
}

/** Reads `a.test` and `a.test, b.test`. False unless every part has the shape of an indicator. */
function addValues(line: string, note: string | null, builder: IocFileBuilder): boolean {
  const isOneWord = !WHITESPACE_PATTERN.test(line) && !hasTrailingSeparator(line);
  const lineResult = isOneWord || IP_RANGE_PATTERN.test(line) ? parseLiteralIndicator(line) : null;
  if (lineResult) {
    builder.addResult(lineResult, line, note);
    return true;
  }
  const parts: [string, IndicatorResult][] = [];
  for (const text of line.split(VALUE_SEPARATOR_PATTERN).filter(Boolean)) {
    const result = parseLiteralIndicator(text);
    if (!result) return false;
    parts.push([text, result]);
  }
  for (const [text, result] of parts) builder.addResult(result, text, note);
  return true;
}

/** Reads `198.51.100.0/24 ; SBL123` and `bad.test - phishing kit`. False if the line has another shape. */
function addValueWithNote(line: string, builder: IocFileBuilder): boolean {
  const separator = NOTE_SEPARATOR_PATTERN.exec(line);
  if (!separator) return false;
  const text = line.slice(0, separator.index).trim();
  const result = WHITESPACE_PATTERN.test(text) ? null : parseLiteralIndicator(text);
  if (result) builder.addResult(result, text, line.slice(separator.index + separator[0].length).trim());
  return result !== null;
}

function addLine(line: string, isAdblockList: boolean, builder: IocFileBuilder): void {
  const { content, comment } = splitComment(line);
  const text = content.replace(LIST_MARKER_PATTERN, '');
  const hostnames = parseHostsLine(text);
  const dnsRule = hostnames ? { hostnames } : parseDnsRule(text);
  if (dnsRule) {
    if ('reason' in dnsRule) return builder.addSkip(text, dnsRule.reason);
    for (const hostname of dnsRule.hostnames)
      builder.addResult(parseIndicator(hostname, 'domain'), hostname, comment);
    return;
  }
  if (isAdblockList || isAdblockRule(text)) return builder.addResult(parseAdblockRule(text), text, comment);
  if (addValues(text, comment, builder) || addValueWithNote(text, builder) || isValueFieldName(text)) return;
  if (hasWebScheme(text) && WHITESPACE_PATTERN.test(text)) return builder.addSkip(text, UNCLEAR_URL_REASON);
  builder.addResult(parseIndicator(text), text, comment);
}

/** Reads plain lists, hosts files, DNS rules and Adblock lists from `lines[startIndex]` on. One file can mix them. */
export async function readPlainList(
  lines: string[],
  startIndex: number,
  builder: IocFileBuilder,
  slicer: ProgressSlicer,
): Promise<void> {
  let isAdblockList = false;
  for (let index = startIndex; index < lines.length; index += 1) {
    if (slicer.isYieldDue()) await slicer.yieldNow(index / lines.length);
    const line = (lines[index] ?? '').trim();
    builder.lineNumber = index + 1;
    const result = parseUsualLine(line);
    if (result) builder.addResult(result, line, null);
    else if (ADBLOCK_HEADER_PATTERN.test(line)) isAdblockList = true;
    // Outside a table, a leading semicolon cannot be an empty cell, so it needs no space after it.
    else if (line !== '' && line[0] !== ';' && !isCommentLine(line)) addLine(line, isAdblockList, builder);
  }
}
