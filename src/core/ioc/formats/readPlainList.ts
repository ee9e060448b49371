import { isPrivateAddress } from '../../url/hosts';
import type { IocFileBuilder } from '../file/IocFileBuilder';
import type { ParseSlicer } from '../file/ParseSlicer';
import { parseIndicator, parseLiteralIndicator } from '../parseIndicator';
import type { IndicatorResult } from '../values/IndicatorResult';
import { hasWebScheme } from '../values/parseUrlValue';
import { ADBLOCK_HEADER_PATTERN, isAdblockRule, parseAdblockRule } from './adblock';
import { isCommentLine, splitComment } from './comments';
import { isValueFieldName } from './fieldLayout';

const HOSTS_LINE_PATTERN = /^([\d.]+|[\da-f]*:[\w:%]*)\s+(\S.*)$/i;
const HOSTS_BOILERPLATE_PATTERN = /^(?:localhost(?:\.localdomain)?|local|broadcasthost|ip6-\w+|0\.0\.0\.0)$/i;
const LIST_MARKER_PATTERN = /^(?:[-*•]|\d+[.)])\s+/;
const VALUE_SEPARATOR_PATTERN = /[\s,;]+/;
const NOTE_SEPARATOR_PATTERN = /\s(?:[-–—]|\/\/)\s|[,;\t]/;
const TRAILING_SEPARATOR_PATTERN = /[,;]$/;
const WHITESPACE_PATTERN = /\s/;

/** The names in `0.0.0.0 a.test b.test`. Null unless the address is one that blocklists send names to. */
export function parseHostsLine(line: string): string[] | null {
  const [, address, names] = HOSTS_LINE_PATTERN.exec(line) ?? [];
  if (address === undefined || names === undefined) return null;
  const isSinkAddress = address === '0.0.0.0' || address === '127.0.0.1' || isPrivateAddress(address);
  return isSinkAddress && !NOTE_SEPARATOR_PATTERN.test(` ${names.slice(0, 3)}`) ? names.split(/\s+/) : null;
}

/** Reads `a.test, b.test`. False unless every part has the shape of an indicator. */
function addValueSequence(line: string, note: string | null, builder: IocFileBuilder): boolean {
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

/** Reads a line that is not simply one domain, URL or IP address. */
function addCompoundLine(line: string, isAdblockList: boolean, builder: IocFileBuilder): void {
  const { content, comment } = splitComment(line);
  const text = content.replace(LIST_MARKER_PATTERN, '');
  const hostsNames = parseHostsLine(text);
  if (hostsNames) {
    for (const name of hostsNames) {
      if (!HOSTS_BOILERPLATE_PATTERN.test(name))
        builder.addResult(parseIndicator(name, 'domain'), name, comment);
    }
    return;
  }
  if (isAdblockList || isAdblockRule(text)) return builder.addResult(parseAdblockRule(text), text, comment);

  const result = WHITESPACE_PATTERN.test(text) ? null : parseSingleValue(text);
  if (result) return builder.addResult(result, text, comment);
  if (isValueFieldName(text) || addValueSequence(text, comment, builder) || addValueWithNote(text, builder))
    return;
  if (hasWebScheme(text) && WHITESPACE_PATTERN.test(text)) {
    return builder.addSkip(
      text,
      'It isn’t clear where this URL ends. Write a space as %20, or put “#” before a note.',
    );
  }
  builder.addResult(parseIndicator(text), text, comment);
}

/** A URL can end in a comma, but one at the end of a line is the list's punctuation. */
function parseSingleValue(text: string): IndicatorResult | null {
  return TRAILING_SEPARATOR_PATTERN.test(text) ? null : parseLiteralIndicator(text);
}

/** Reads plain lists, hosts files and Adblock lists from `lines[startIndex]` on. One file can mix them. */
export async function readPlainList(
  lines: string[],
  startIndex: number,
  builder: IocFileBuilder,
  slicer: ParseSlicer,
): Promise<void> {
  let isAdblockList = false;
  for (let index = startIndex; index < lines.length; index += 1) {
    if (slicer.isYieldDue()) await slicer.yieldNow(index / lines.length);
    const line = (lines[index] ?? '').trim();
    if (line === '' || isCommentLine(line)) continue;
    builder.lineNumber = index + 1;
    const result = WHITESPACE_PATTERN.test(line) || isAdblockRule(line) ? null : parseSingleValue(line);
    if (result) builder.addResult(result, line, null);
    else if (ADBLOCK_HEADER_PATTERN.test(line)) isAdblockList = true;
    else addCompoundLine(line, isAdblockList, builder);
  }
}
