import { PAYMENT_COLUMNS } from '../../receipts/amounts.ts';
import type { Period } from '../../values/period.ts';
import { listDecimalMarks, type DecimalMark } from '../cells/amounts.ts';
import type { Cell } from '../cells/cell.ts';
import { detectDateOrder, type DateOrder } from '../cells/dates.ts';
import { detectLostZeros, removeNumberFormat } from '../cells/tax-ids.ts';
import type { ColumnId } from '../columns/headings.ts';
import type { RowReader } from './row-reader.ts';

/** The amount billed can be derived from any of these. */
export const BILLED_COLUMNS: readonly ColumnId[] = [
  'amount',
  'amountGoods',
  'amountServices',
  'taxedAmount',
  'exemptAmount',
  'unspecifiedAmount',
  'total',
];

export const AMOUNT_COLUMNS: readonly ColumnId[] = [
  ...BILLED_COLUMNS,
  ...PAYMENT_COLUMNS,
  'itbis',
  'reducedItbis',
  'isc',
  'otherTaxes',
  'tip',
  'itbisWithheld',
  'isrWithheld',
];

/** What the unambiguous cells of a table show about how it was written. */
export interface Conventions {
  decimalMarks: DecimalMark[];
  dateOrder: DateOrder | null;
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
  return {
    decimalMarks: listDecimalMarks(listCells(AMOUNT_COLUMNS)),
    dateOrder: detectDateOrder(listCells(['issueDate', 'paymentDate']), expectedPeriod),
    hasLostZeros: listCells(['taxId']).some(
      (cell) => detectLostZeros(removeNumberFormat(cell)) === 'certain',
    ),
  };
}
