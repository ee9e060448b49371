import { IocFileError } from '../IocFileError';
import { describeUnsupportedValue } from '../values/describeUnsupportedValue';
import { isSlashDelimited } from '../values/parseRegex';
import { ADBLOCK_HEADER_PATTERN, isAdblockRule } from './adblock';
import { isCommentLine, splitComment } from './comments';
import { DELIMITERS, isIndicatorCell, SAMPLE_LINE_COUNT, splitCsvLine, type Table } from './csvRows';
import { findCsvHeader } from './findCsvHeader';
import { inferFieldLayout, MAX_COLUMN_COUNT } from './inferFieldLayout';
import { parseDnsRule } from './parseDnsRule';
import { parseHostsLine } from './parseHostsLine';

const SAMPLE_ROW_COUNT = 20;
const MIN_LABELLED_ROW_COUNT = 3;
const LABEL_PATTERN = /^(?:[a-z][\w-]*|\d{4}-\d\d-\d\d.*)$/i;
/** Excel's way to name the delimiter. */
const SEPARATOR_LINE_PATTERN = /^"?sep=.\W*$/i;
/** Words, unlike the numbers, dates and addresses of a data row. */
const COLUMN_NAME_PATTERN = /^(?:[^\d.][^.]{0,40})?$/;

function isPlainListSyntax(line: string): boolean {
  return (
    ADBLOCK_HEADER_PATTERN.test(line) ||
    isAdblockRule(line) ||
    isSlashDelimited(line) ||
    line.startsWith('^') ||
    parseHostsLine(line) !== null ||
    parseDnsRule(line) !== null
  );
}

function isOneUrl(line: string): boolean {
  return !/\s/.test(line) && isIndicatorCell(line);
}

/** True for several rows like `http://bad.test/a,phishing`, and false for `http://bad.test/a;session=1`. */
function hasLabelColumns(rows: string[][]): boolean {
  const isLabelled = (cells: string[]): boolean =>
    cells.length === rows[0]?.length && cells.slice(1).every((cell) => LABEL_PATTERN.test(cell));
  return rows.length >= MIN_LABELLED_ROW_COUNT && rows.every(isLabelled);
}

/** The cells of `sampleLines`, or null if `delimiter` does not make a table of most of them. */
function splitSampleRows(
  sampleLines: string[],
  delimiter: string,
  isDeclaredCsv: boolean,
): string[][] | null {
  const delimitedLines = sampleLines.filter((line) => line.includes(delimiter) && !isPlainListSyntax(line));
  const rows = delimitedLines.map((line) => splitCsvLine(line, delimiter)).filter(({ length }) => length > 1);
  if (rows.length <= sampleLines.length / 2 || rows.some(({ length }) => length > MAX_COLUMN_COUNT)) {
    return null;
  }
  // `http://bad.test/a,b` is one URL or two cells, and splitting it wrongly would list another URL.
  const isAmbiguous = delimitedLines.every(isOneUrl);
  return !isAmbiguous || isDeclaredCsv || hasLabelColumns(rows) ? rows : null;
}

function isColumnName(cell: string): boolean {
  return COLUMN_NAME_PATTERN.test(cell) && describeUnsupportedValue(cell) === null && !isIndicatorCell(cell);
}

function createMissingColumnError(cells: string[]): IocFileError {
  const columnList = cells
    .filter(Boolean)
    .slice(0, 4)
    .map((cell) => `“${cell.slice(0, 24)}”`)
    .join(', ');
  return new IocFileError(
    `No column of indicators was found among ${columnList}. Name the column “value”, “url”, “domain” or “ip”.`,
  );
}

/**
 * Returns how to read `lines` as a table, or null if they are a plain list.
 * Throws an `IocFileError` for a table whose column of indicators is unknown: a guess could pick the references.
 */
export function detectTable(lines: string[], isDeclaredCsv: boolean): Table | null {
  const header = findCsvHeader(lines);
  if (header) return header;

  const startIndex = SEPARATOR_LINE_PATTERN.test(lines[0] ?? '') ? 1 : 0;
  const headLines = lines.slice(startIndex, SAMPLE_LINE_COUNT).map((line) => line.trim());
  // In a file with Spamhaus's `; comment` lines, a semicolon is no delimiter.
  if (headLines[0]?.startsWith('; ')) return null;
  const sampleLines = headLines
    .filter((line) => /[^\s,;|"]/.test(line) && !isCommentLine(line))
    .slice(0, SAMPLE_ROW_COUNT)
    .map((line) => splitComment(line).content);

  let unrecognizedCells: string[] | undefined;
  for (const delimiter of DELIMITERS) {
    const rows = splitSampleRows(sampleLines, delimiter, isDeclaredCsv);
    if (!rows?.[0]) continue;
    const hasHeader = rows.length > 1 && rows[0].every(isColumnName);
    const layout = hasHeader ? null : inferFieldLayout(rows);
    if (layout) return { delimiter, layout, headerCells: null, startIndex };
    if (hasHeader) unrecognizedCells ??= rows[0];
  }
  if (unrecognizedCells) throw createMissingColumnError(unrecognizedCells);
  return null;
}
