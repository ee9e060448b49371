import Papa from 'papaparse';
import { parseLiteralIndicator } from '../parseIndicator';
import type { FieldLayout } from './fieldLayout';

export const DELIMITERS = [',', ';', '\t', '|'];
/** Detection looks at no more lines than this, comments included. */
export const SAMPLE_LINE_COUNT = 200;

export interface Table {
  delimiter: string;
  layout: FieldLayout;
  /** Null if the file has no header. */
  headerCells: string[] | null;
  /** The index of the first line after the header. */
  startIndex: number;
}

export function parseCsvText(text: string, delimiter: string): Papa.ParseResult<string[]> {
  // ThreatFox writes `"a", "b"`. RFC 4180 makes the space part of the field, and the quotes after it literal.
  const unpaddedText = text.includes(' "')
    ? text.replace(new RegExp(`(^|[\n${delimiter}]) +"`, 'g'), '$1"')
    : text;
  return Papa.parse<string[]>(unpaddedText, { delimiter, newline: '\n' });
}

export function splitCsvLine(line: string, delimiter: string): string[] {
  return (parseCsvText(line, delimiter).data[0] ?? []).map((cell) => cell.trim());
}

/** Regexes do not count, because too much other text has a metacharacter. */
export function isIndicatorCell(cell: string | undefined): boolean {
  const result = cell ? parseLiteralIndicator(cell) : null;
  return result !== null && 'indicator' in result;
}
