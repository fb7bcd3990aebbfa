import { isCreditNote } from '../../receipts/classification.ts';
import type { Day } from '../../values/day.ts';
import { ZERO, type Money } from '../../values/money.ts';
import { parseAmountCell, type DecimalMark } from '../cells/amounts.ts';
import { parseDateCell } from '../cells/dates.ts';
import type { ColumnId } from '../columns/headings.ts';
import type { Conventions } from './conventions.ts';
import type { RowReader } from './row-reader.ts';

export interface RowContext {
  reader: RowReader;
  conventions: Conventions;
  ncf: string;
  currency: string;
}

/** Chooses the decimal mark for a cell with one separator before three digits, such as "1.500". */
function resolveDecimalMark({ reader, conventions }: RowContext, columnId: ColumnId): DecimalMark {
  const text = reader.getText(columnId);
  const [separator, otherMark] = text.includes('.') ? (['.', ','] as const) : ([',', '.'] as const);
  const { decimalMarks } = conventions;
  const canBeDecimalMark =
    decimalMarks.length === 0 ? separator === '.' : decimalMarks.includes(separator);
  if (!canBeDecimalMark) return otherMark;

  // Excel writes an unrounded result such as 222.318 without trailing zeros.
  if (decimalMarks.length === 1 && /[1-9]$/.test(text)) return separator;
  return reader.askQuestion('separator', columnId) === 'decimals' ? separator : otherMark;
}

/** Returns the absolute amount, or null for a cell that is blank or invalid. */
export function readAmount(context: RowContext, columnId: ColumnId): Money | null {
  const { reader } = context;
  const cell = reader.getCell(columnId);
  if (cell === '') return null;

  const { values, isNegative, currency } = parseAmountCell(cell);
  const isAmbiguous = values['.'] !== null && values[','] !== null && values['.'] !== values[','];
  const amount = isAmbiguous
    ? values[resolveDecimalMark(context, columnId)]
    : (values['.'] ?? values[',']);

  if (amount === null) reader.reportProblem('invalidAmount', columnId);
  else if (isNegative && amount !== ZERO && !isCreditNote(context)) {
    reader.reportProblem('negativeAmount', columnId);
  } else if (currency !== null && currency !== context.currency) {
    reader.reportProblem('currencyMismatch', columnId);
  }
  return amount;
}

/** Returns null for a cell that is blank or invalid. */
export function readDay({ reader, conventions }: RowContext, columnId: ColumnId): Day | null {
  const cell = reader.getCell(columnId);
  if (cell === '') return null;

  const readings = conventions.readingsByDateCell.get(cell) ?? parseDateCell(cell);
  const { dayFirst, monthFirst } = readings;
  if (dayFirst === null && monthFirst === null) reader.reportProblem('invalidDate', columnId);
  if (dayFirst === null || monthFirst === null || dayFirst === monthFirst)
    return dayFirst ?? monthFirst;

  const order = conventions.dateOrder ?? reader.askQuestion('dateOrder', columnId);
  return order ? readings[order] : null;
}
