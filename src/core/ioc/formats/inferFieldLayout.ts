import { describeUnsupportedValue } from '../values/describeUnsupportedValue';
import { isIndicatorCell } from './csvRows';
import { getDeclaredType } from './declaredTypes';
import type { FieldLayout } from './fieldLayout';

export const MAX_COLUMN_COUNT = 100;
const ALL_COLUMN_INDEXES = Array.from({ length: MAX_COLUMN_COUNT }, (_, index) => index);

function isMostly(cells: string[], isMatch: (cell: string) => boolean): boolean {
  return cells.filter(isMatch).length > cells.length / 2;
}

function isValueColumn(cells: string[]): boolean {
  const isValue = (cell: string): boolean => isIndicatorCell(cell) || describeUnsupportedValue(cell) !== null;
  return cells.some(isIndicatorCell) && isMostly(cells, isValue);
}

function isTypeColumn(cells: string[]): boolean {
  return isMostly(cells, (cell) => getDeclaredType(cell) !== 'unknown');
}

function isNoteColumn(cells: string[]): boolean {
  return !isTypeColumn(cells) && isMostly(cells, (cell) => /[a-z]{3}/i.test(cell) && !isIndicatorCell(cell));
}

/**
 * Infers the columns of a table without a header from `rows`. Null if none holds indicators.
 * The first column of indicators is the value, since a later one tends to be a reference, unless all are.
 */
export function inferFieldLayout(rows: string[][]): FieldLayout | null {
  const columns = ALL_COLUMN_INDEXES.map((index) => rows.map((cells) => cells[index] ?? '').filter(Boolean));
  const findIndexes = (isMatch: (cells: string[]) => boolean): number[] =>
    ALL_COLUMN_INDEXES.filter((index) => isMatch(columns[index] ?? []));

  const valueIndex = findIndexes(isValueColumn)[0] ?? findIndexes((cells) => cells.some(isIndicatorCell))[0];
  if (valueIndex === undefined) return null;
  if (columns.every((cells) => cells.length === 0 || isMostly(cells, isIndicatorCell))) {
    return { valueIndexes: ALL_COLUMN_INDEXES, readsEveryValue: true, noteIndexes: [] };
  }
  return {
    valueIndexes: [valueIndex],
    readsEveryValue: false,
    typeIndex: findIndexes(isTypeColumn).find((index) => index !== valueIndex),
    noteIndexes: findIndexes(isNoteColumn).filter((index) => index !== valueIndex),
  };
}
