import type { InvoiceAmounts } from '../../receipts/amounts.ts';
import { ITBIS_RATE, ROUNDING_TOLERANCE } from '../../regime/thresholds.ts';
import {
  compareMoney,
  isWithinTolerance,
  multiplyMoney,
  subtractMoney,
  sumMoney,
  ZERO,
  type Money,
} from '../../values/money.ts';
import type { Cell } from '../cells/cell.ts';
import type { ColumnId } from '../columns/headings.ts';
import { readAmount, type RowContext } from './read-values.ts';

type Taxes = Omit<InvoiceAmounts, 'amountGoods' | 'amountServices'>;

const ITBIS_MATCH_TOLERANCE: Money = '0.02';
/** What a workbook stores for cells that show "18%" and "16%". */
const ITBIS_RATE_CELLS: readonly Cell[] = [0.18, 0.16];

function isItbisBase(amount: Money, { itbis }: Taxes): boolean {
  return isWithinTolerance(multiplyMoney(amount, ITBIS_RATE), itbis, ITBIS_MATCH_TOLERANCE);
}

/** Returns null when every one of the cells is blank. */
function sumColumns(context: RowContext, columnIds: readonly ColumnId[]): Money | null {
  const amounts = columnIds.flatMap((columnId) => readAmount(context, columnId) ?? []);
  return amounts.length > 1 ? sumMoney(amounts) : (amounts[0] ?? null);
}

function readTaxes(context: RowContext): Taxes {
  const { reader } = context;
  if (ITBIS_RATE_CELLS.includes(reader.getCell('itbis')))
    reader.reportProblem('itbisIsRate', 'itbis');
  return {
    itbis: sumColumns(context, ['itbis', 'reducedItbis']) ?? ZERO,
    isc: readAmount(context, 'isc') ?? ZERO,
    otherTaxes: readAmount(context, 'otherTaxes') ?? ZERO,
    tip: readAmount(context, 'tip') ?? ZERO,
  };
}

function subtractTaxes(total: Money, taxes: Taxes): Money {
  return subtractMoney(total, sumMoney(Object.values(taxes)));
}

/**
 * A column named only "Monto" is before taxes when the ITBIS is 18% of it. No other ratio is proof:
 * an amount with taxes looks the same as one that is partly exempt.
 */
function readUnspecifiedAmount(context: RowContext, taxes: Taxes): Money | null {
  const amount = readAmount(context, 'unspecifiedAmount');
  if (amount === null) return null;
  const amountLessTaxes = subtractTaxes(amount, taxes);
  const isBeforeTaxes =
    amountLessTaxes === amount ||
    context.reader.getCell('total') !== '' ||
    isItbisBase(amount, taxes) ||
    context.reader.askQuestion('amountBasis', 'unspecifiedAmount') !== 'withTaxes';
  return isBeforeTaxes ? amount : amountLessTaxes;
}

/** Returns `partsSum`, after it reports a stated net amount that disagrees with it. */
function checkNetAmount(context: RowContext, partsSum: Money): Money {
  const statedNet = readAmount(context, 'amount');
  if (statedNet !== null && !isWithinTolerance(statedNet, partsSum, ROUNDING_TOLERANCE)) {
    context.reader.reportProblem('netAmountMismatch', 'amount');
  }
  return partsSum;
}

function readNetAmount(context: RowContext, taxes: Taxes, total: Money | null): Money {
  const taxed = readAmount(context, 'taxedAmount');
  const exempt = readAmount(context, 'exemptAmount') ?? ZERO;
  if (taxed !== null) return checkNetAmount(context, sumMoney([taxed, exempt]));

  const amount = readAmount(context, 'amount') ?? readUnspecifiedAmount(context, taxes);
  if (amount === null) return total === null ? exempt : subtractTaxes(total, taxes);

  // Only the ITBIS shows whether the amount already includes the exempt part.
  if (exempt === ZERO || isItbisBase(subtractMoney(amount, exempt), taxes)) return amount;
  if (!isItbisBase(amount, taxes))
    context.reader.reportProblem('netAmountMismatch', 'exemptAmount');
  return sumMoney([amount, exempt]);
}

interface RowAmounts {
  amounts: InvoiceAmounts;
  printedTotal: Money | null;
  /** Whether the row itself divides the amount between goods and services. */
  isSplitStated: boolean;
}

export function readInvoiceAmounts(context: RowContext): RowAmounts {
  const taxes = readTaxes(context);
  const printedTotal = readAmount(context, 'total');
  const amountGoods = readAmount(context, 'amountGoods') ?? ZERO;
  const amountServices = readAmount(context, 'amountServices') ?? ZERO;
  if (amountGoods !== ZERO || amountServices !== ZERO) {
    checkNetAmount(context, sumMoney([amountGoods, amountServices]));
    return {
      amounts: { ...taxes, amountGoods, amountServices },
      printedTotal,
      isSplitStated: true,
    };
  }

  const net = readNetAmount(context, taxes, printedTotal);
  if (compareMoney(net, ZERO) < 0) context.reader.problems.push({ code: 'taxesAboveTotal' });
  return {
    amounts: { ...taxes, amountGoods: net, amountServices },
    printedTotal,
    isSplitStated: false,
  };
}
