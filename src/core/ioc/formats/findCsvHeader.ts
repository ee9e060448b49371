import { parseIndicator } from '../parseIndicator';
import { describeUnsupportedValue } from '../values/describeUnsupportedValue';
import { isCommentLine } from './comments';
import { DELIMITERS, isIndicatorCell, SAMPLE_LINE_COUNT, splitCsvLine, type Table } from './csvRows';
import { findFieldLayout, isValueFieldName } from './fieldLayout';

interface HeaderCandidate extends Table {
  headerCells: string[];
}

/** How many lines that are neither blank nor comments can precede a header. */
const MAX_TITLE_LINE_COUNT = 10;
const MAX_HEADER_LENGTH = 4000;

function isContentLine(line: string): boolean {
  return line !== '' && !line.startsWith('#');
}

/** A comment can hold a column name by chance, so it must also have as many cells as the row below it. */
function hasCellCountOfNextRow(
  lines: string[],
  { delimiter, headerCells, startIndex }: HeaderCandidate,
): boolean {
  const nextRow = lines.slice(startIndex).find(isContentLine);
  return nextRow === undefined || splitCsvLine(nextRow, delimiter).length === headerCells.length;
}

/** Reads `lines[index]` as a header, with the delimiter that gives it the most cells. */
function parseHeaderCandidate(lines: string[], index: number): HeaderCandidate | null {
  const line = lines[index] ?? '';
  if (line.length > MAX_HEADER_LENGTH) return null;
  const text = line.replace(/^#+/, '');
  let candidate: HeaderCandidate | null = null;
  for (const delimiter of DELIMITERS.filter((character) => text.includes(character))) {
    const headerCells = splitCsvLine(text, delimiter);
    if (headerCells.length <= (candidate?.headerCells.length ?? 1)) continue;
    const layout = findFieldLayout(headerCells);
    if (layout && !headerCells.some(isIndicatorCell)) {
      candidate = { delimiter, layout, headerCells, startIndex: index + 1 };
    }
  }
  return candidate && (isContentLine(line) || hasCellCountOfNextRow(lines, candidate)) ? candidate : null;
}

function hasIndicatorInValueColumn(line: string, { delimiter, layout }: HeaderCandidate): boolean {
  const cells = splitCsvLine(line, delimiter);
  return layout.valueIndexes.some((index) => isIndicatorCell(cells[index]));
}

/**
 * Finds the header below any title, banner or `sep=` line. Those can hold a column name too, so the header is
 * the last candidate above the first row that has an indicator in the candidate's value column.
 */
export function findCsvHeader(allLines: string[]): Table | null {
  // A leading tab is an empty cell, so only spaces are trimmed.
  const lines = allLines.slice(0, SAMPLE_LINE_COUNT).map((line) => line.replace(/^ +/, ''));
  const candidates: HeaderCandidate[] = [];
  let contentLineCount = 0;
  for (const [index, line] of lines.entries()) {
    if (isContentLine(line)) {
      const header = candidates.findLast((candidate) => hasIndicatorInValueColumn(line, candidate));
      if (header) return header;
      contentLineCount += 1;
    }
    const candidate = contentLineCount <= MAX_TITLE_LINE_COUNT ? parseHeaderCandidate(lines, index) : null;
    if (candidate) candidates.push(candidate);
  }

  // No sampled row confirms a candidate, as when all of them are hashes. One below an indicator is a data row.
  const hasIndicatorAbove = ({ delimiter, startIndex }: HeaderCandidate): boolean =>
    lines
      .slice(0, startIndex)
      .some((line) => isContentLine(line) && splitCsvLine(line, delimiter).some(isIndicatorCell));
  return candidates.find((candidate) => !hasIndicatorAbove(candidate)) ?? null;
}

function isTitleLine(line: string): boolean {
  const hasValue = 'indicator' in parseIndicator(line) || line.split(/[\s,;]+/).some(isIndicatorCell);
  return !hasValue && !line.startsWith('/') && describeUnsupportedValue(line) === null;
}

/** The index of a heading such as `value` that has only titles above it, or -1. */
export function findSingleColumnHeader(lines: string[]): number {
  const headLines = lines.slice(0, MAX_TITLE_LINE_COUNT).map((line) => line.trim());
  const index = headLines.findIndex(isValueFieldName);
  return index > 0 && !headLines.slice(0, index).every((line) => isCommentLine(line) || isTitleLine(line))
    ? -1
    : index;
}
