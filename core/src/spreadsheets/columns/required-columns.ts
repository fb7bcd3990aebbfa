import { PAYMENT_COLUMNS } from '../../receipts/amounts.ts';
import type { Table } from '../tables/table.ts';
import type { ColumnId } from './headings.ts';
import { matchColumns, type ColumnMapping } from './match-columns.ts';

/** The amount billed can be derived from any of these. */
const BILLED_COLUMNS: readonly ColumnId[] = [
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

// Each notice code applies when a table has none of its columns.

export const REQUIRED_COLUMNS = [
  ['ncfColumnMissing', ['ncf']],
  ['dateColumnMissing', ['issueDate']],
  ['amountColumnMissing', BILLED_COLUMNS],
] as const;

export const EXPECTED_COLUMNS = [
  ['itbisColumnMissing', ['itbis', 'reducedItbis']],
  ['paymentColumnMissing', ['paymentMethod', ...PAYMENT_COLUMNS]],
] as const;

export function listMissingColumns<Code>(
  mapping: ColumnMapping,
  requirements: readonly (readonly [Code, readonly ColumnId[]])[],
): { code: Code }[] {
  return requirements
    .filter(([, columnIds]) => !columnIds.some((columnId) => mapping.includes(columnId)))
    .map(([code]) => ({ code }));
}

export function hasRequiredColumns({ headings, form }: Table): boolean {
  return listMissingColumns(matchColumns(headings, form ?? '606'), REQUIRED_COLUMNS).length === 0;
}
