import type { ProgressSlicer } from '../../async/ProgressSlicer';
import type { IocFileBuilder } from '../file/IocFileBuilder';
import { parseCsvText, type Table } from './csvRows';
import { MAX_COLUMN_COUNT } from './inferFieldLayout';
import { RecordReader } from './RecordReader';

/** Papa Parse reads this many lines at a time. It is also the most lines that one quoted cell can span. */
const BATCH_LINE_COUNT = 100;

interface Row {
  /** Null if a quote is left open, so that the row's end is unknown. */
  cells: string[] | null;
  lineIndex: number;
}

function countLineBreaks(cells: string[]): number {
  return cells.join('').split('\n').length - 1;
}

function isComment(line: string | undefined): boolean {
  return line?.trimStart().startsWith('#') ?? false;
}

/**
 * Parses the rows that start in the next batch of lines. The batch ends early at a quote that is left open:
 * the quote may close after the batch, and if it never does, it must not swallow the rows below it.
 */
function parseBatch(
  lines: string[],
  startIndex: number,
  delimiter: string,
): { rows: Row[]; endIndex: number } {
  const batchLines = lines.slice(startIndex, startIndex + BATCH_LINE_COUNT);
  const { data, errors } = parseCsvText(`${batchLines.join('\n')}\n`, delimiter);
  // The final line break adds an empty row. With it, one row for each line means that no cell spans lines.
  const hasMultilineRow = data.length !== batchLines.length + 1;
  const rows: Row[] = [];
  let lineIndex = startIndex;
  for (const [rowIndex, cells] of data.entries()) {
    if (lineIndex >= startIndex + batchLines.length) break;
    const lineBreakCount = hasMultilineRow ? countLineBreaks(cells) : 0;
    if (lineBreakCount > 0 && (isComment(lines[lineIndex]) || errors.some(({ row }) => row === rowIndex))) {
      if (rowIndex > 0) break;
      return { rows: [{ cells: null, lineIndex }], endIndex: lineIndex + 1 };
    }
    rows.push({ cells, lineIndex });
    lineIndex += 1 + lineBreakCount;
  }
  return { rows, endIndex: lineIndex };
}

/** Files that were joined together repeat their header. */
function isRepeatedHeader(cells: string[], { headerCells }: Table): boolean {
  return headerCells !== null && headerCells.every((name, index) => cells[index]?.trim() === name);
}

/** True if an unquoted delimiter may have cut a URL short, which would make an entry of another URL. */
function hasAmbiguousUrl(cells: string[], { headerCells, layout }: Table): boolean {
  if (headerCells === null || cells.length <= headerCells.length) return false;
  const hasExtraCell = cells.slice(headerCells.length).some((cell) => cell.trim() !== '');
  return hasExtraCell && layout.valueIndexes.some((index) => cells[index]?.includes('/'));
}

export async function readCsv(
  lines: string[],
  table: Table,
  builder: IocFileBuilder,
  slicer: ProgressSlicer,
): Promise<void> {
  const recordReader = new RecordReader(builder);
  for (let startIndex = table.startIndex; startIndex < lines.length;) {
    const { rows, endIndex } = parseBatch(lines, startIndex, table.delimiter);
    for (const { cells, lineIndex } of rows) {
      if (slicer.isYieldDue()) await slicer.yieldNow(lineIndex / lines.length);
      const line = lines[lineIndex] ?? '';
      if (isComment(line)) continue;
      builder.lineNumber = lineIndex + 1;
      if (cells === null) {
        builder.addSkip(line, 'This row opens a quotation mark and doesn’t close it.');
      } else if (table.headerCells === null && cells.length > MAX_COLUMN_COUNT) {
        builder.addSkip(
          line,
          `This row has more than ${MAX_COLUMN_COUNT} columns. Put each entry on its own line.`,
        );
      } else if (hasAmbiguousUrl(cells, table)) {
        builder.addSkip(
          line,
          'This row has more columns than the header. Put its URL and note in quotation marks.',
        );
      } else if (!isRepeatedHeader(cells, table) && !recordReader.addRecord(cells, table.layout)) {
        if (cells.some((cell) => cell.trim() !== '')) builder.addSkip(line, 'This row has no value.');
      }
    }
    startIndex = endIndex;
  }
}
