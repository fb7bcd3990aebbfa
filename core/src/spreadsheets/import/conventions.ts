import type { Period } from '../../values/period.ts';
import { listDecimalMarks, type DecimalMark } from '../cells/amounts.ts';
import type { Cell } from '../cells/cell.ts';
import {
  detectDateOrder,
  parseDateCell,
  type DateOrder,
  type DateReadings,
} from '../cells/dates.ts';
import { detectLostZeros, removeNumberFormat } from '../cells/tax-ids.ts';
import type { ColumnId } from '../columns/headings.ts';
import { AMOUNT_COLUMNS } from '../columns/required-columns.ts';
import type { RowReader } from './row-reader.ts';

/** What the unambiguous cells of a table show about how it was written. */
export interface Conventions {
  decimalMarks: DecimalMark[];
  dateOrder: DateOrder | null;
  /** Each distinct date cell, parsed once: thousands of rows share a month's few dates. */
  readingsByDateCell: ReadonlyMap<Cell, DateReadings>;
  hasLostZeros: boolean;
}

export function detectConventions(
  readers: readonly RowReader[],
  expectedPeriod: Period,
): Conventions {
  const listCells = (columnIds: readonly ColumnId[]): Cell[] =>
    columnIds.flatMap((columnId) => [
      ...new Set(readers.map((reader) => reader.getCell(columnId))),
    ]);
  const readingsByDateCell = new Map(
    listCells(['issueDate', 'paymentDate']).map((cell) => [cell, parseDateCell(cell)]),
  );
  return {
    decimalMarks: listDecimalMarks(listCells(AMOUNT_COLUMNS)),
    dateOrder: detectDateOrder([...readingsByDateCell.values()], expectedPeriod),
    readingsByDateCell,
    hasLostZeros: listCells(['taxId']).some(
      (cell) => detectLostZeros(removeNumberFormat(cell)) === 'certain',
    ),
  };
}
