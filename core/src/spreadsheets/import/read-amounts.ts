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
import type { ColumnId } from '../columns/headings.ts';
import { readAmount, type RowContext } from './read-values.ts';

type Taxes = Omit<InvoiceAmounts, 'amountGoods' | 'amountServices'>;

const ITBIS_MATCH_TOLERANCE: Money = '0.02';

/** Returns null when every one of the cells is blank. */
function sumColumns(context: RowContext, columnIds: readonly ColumnId[]): Money | null {
  const amounts = columnIds.flatMap((columnId) => readAmount(context, columnId) ?? []);
  return amounts.length > 1 ? sumMoney(amounts) : (amounts[0] ?? null);
}

function readTaxes(context: RowContext): Taxes {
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
    isWithinTolerance(multiplyMoney(amount, ITBIS_RATE), taxes.itbis, ITBIS_MATCH_TOLERANCE) ||
    context.reader.askQuestion('amountBasis', 'unspecifiedAmount') !== 'withTaxes';
  return isBeforeTaxes ? amount : amountLessTaxes;
}

interface RowAmounts {
  amounts: InvoiceAmounts;
  printedTotal: Money | null;
  /** Whether the row itself divides the amount between goods and services. */
  isSplitStated: boolean;
}

export function readInvoiceAmounts(context: RowContext): RowAmounts {
  const { reader } = context;
  const taxes = readTaxes(context);
  const printedTotal = readAmount(context, 'total');
  const statedNet = readAmount(context, 'amount');
  const goods = readAmount(context, 'amountGoods') ?? ZERO;
  const services = readAmount(context, 'amountServices') ?? ZERO;

  if (goods !== ZERO || services !== ZERO) {
    if (
      statedNet &&
      !isWithinTolerance(statedNet, sumMoney([goods, services]), ROUNDING_TOLERANCE)
    ) {
      reader.reportProblem('netAmountMismatch', 'amount');
    }
    const amounts = { ...taxes, amountGoods: goods, amountServices: services };
    return { amounts, printedTotal, isSplitStated: true };
  }

  const net =
    statedNet ??
    sumColumns(context, ['taxedAmount', 'exemptAmount']) ??
    readUnspecifiedAmount(context, taxes) ??
    (printedTotal === null ? ZERO : subtractTaxes(printedTotal, taxes));
  if (compareMoney(net, ZERO) < 0) reader.problems.push({ code: 'taxesAboveTotal' });
  const amounts = { ...taxes, amountGoods: net, amountServices: ZERO };
  return { amounts, printedTotal, isSplitStated: false };
}
