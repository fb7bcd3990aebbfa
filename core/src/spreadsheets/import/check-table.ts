import { findTypedConsumerTotal } from '../../filings/consumer-summary.ts';
import { LIMITS } from '../../limits.ts';
import { formatNumericPeriod, type Period } from '../../values/period.ts';
import { formatTaxId } from '../../values/tax-id.ts';
import { hasAmount } from '../cells/amounts.ts';
import { isIrrelevantHeading } from '../columns/match-columns.ts';
import {
  EXPECTED_COLUMNS,
  listMissingColumns,
  REQUIRED_COLUMNS,
} from '../columns/required-columns.ts';
import { getColumnName } from '../tables/table.ts';
import type { ImportInput } from './import-row.ts';
import type { ImportBlocker, ImportWarning } from './notices.ts';
import { countInvoiceRows } from './read-rows.ts';

function checkDuplicateColumns({ table, mapping }: ImportInput): ImportBlocker[] {
  const index = mapping.findIndex((id, columnIndex) => id && mapping.indexOf(id) !== columnIndex);
  if (index === -1) return [];
  return [{ code: 'duplicateColumn', params: { column: getColumnName(table, index) } }];
}

/** The ids are compared as numbers, because a cédula in a title cell can lose its zeros too. */
function checkFiler({ table, business }: ImportInput): (ImportBlocker & ImportWarning)[] {
  if (table.filerTaxId === null || Number(table.filerTaxId) === Number(business.taxId)) return [];
  return [{ code: 'otherFiler', params: { taxId: formatTaxId(table.filerTaxId) } }];
}

function checkRowCount(input: ImportInput): ImportBlocker[] {
  const isOverLimit =
    input.table.rows.length > LIMITS.rowsPerImport &&
    countInvoiceRows(input) > LIMITS.rowsPerImport;
  return isOverLimit ? [{ code: 'tooManyRows' }] : [];
}

function checkIgnoredColumns({ table, mapping }: ImportInput): ImportWarning[] {
  return [...table.headings.entries()]
    .filter(([index, heading]) => !mapping[index] && !isIrrelevantHeading(heading))
    .filter(([index]) => table.rows.some(({ cells }) => hasAmount(cells[index] ?? '')))
    .map(([index]) => ({
      code: 'ignoredAmounts',
      params: { column: getColumnName(table, index) },
    }));
}

/** The RNC in a spreadsheet's title may be the accountant's own, so only a DGII file's blocks. */
export function listBlockers(input: ImportInput): ImportBlocker[] {
  return [
    ...(input.table.isDgiiFile ? checkFiler(input) : []),
    ...listMissingColumns(input.mapping, REQUIRED_COLUMNS),
    ...checkDuplicateColumns(input),
    ...checkRowCount(input),
  ];
}

/** `consumerPeriods` are the periods to which the import adds consumer sales. */
export function listWarnings(
  input: ImportInput,
  consumerPeriods: readonly Period[],
): ImportWarning[] {
  const typedTotalWarnings = consumerPeriods
    .filter((period) => findTypedConsumerTotal(input.consumerTotals, period))
    .map((period): ImportWarning => ({
      code: 'typedTotalExists',
      params: { period: formatNumericPeriod(period) },
    }));
  return [
    ...checkFiler(input),
    ...checkIgnoredColumns(input),
    ...listMissingColumns(input.mapping, EXPECTED_COLUMNS),
    ...typedTotalWarnings,
  ];
}
