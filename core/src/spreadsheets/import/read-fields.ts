import {
  getTotalAmount,
  NET_AMOUNT_FIELDS,
  PAYMENT_COLUMNS,
  ZERO_PAYMENT_SPLIT,
  type InvoiceAmounts,
} from '../../receipts/amounts.ts';
import type { ItbisUse, ReceiptPatch } from '../../receipts/receipt.ts';
import type { Filer } from '../../records/business.ts';
import { PAYMENT_METHOD } from '../../regime/codes.ts';
import { ZERO, type Money } from '../../values/money.ts';
import { normalizeNcf } from '../../values/ncf.ts';
import { parseRate } from '../../values/rate.ts';
import {
  parseCurrency,
  parseExpenseType,
  parseIncomeType,
  parseIsrWithholdingType,
  parsePaymentMethod,
} from '../cells/codes.ts';
import type { Conventions } from './conventions.ts';
import { readInvoiceAmounts } from './read-amounts.ts';
import { readCounterparty } from './read-counterparty.ts';
import { readAmount, readDay, type RowContext } from './read-values.ts';
import type { RowReader } from './row-reader.ts';

function readPayment(context: RowContext, amounts: InvoiceAmounts): ReceiptPatch {
  const paymentSplit = { ...ZERO_PAYMENT_SPLIT };
  for (const column of PAYMENT_COLUMNS) paymentSplit[column] = readAmount(context, column) ?? ZERO;

  const [column, ...otherColumns] = PAYMENT_COLUMNS.filter((name) => paymentSplit[name] !== ZERO);
  if (column === undefined) {
    return { paymentMethod: context.reader.parseText('paymentMethod', parsePaymentMethod) };
  }
  const isSinglePayment =
    otherColumns.length === 0 && paymentSplit[column] === getTotalAmount(amounts);
  return isSinglePayment && column !== 'giftVoucher' && column !== 'other'
    ? { paymentMethod: PAYMENT_METHOD[column] }
    : { paymentMethod: PAYMENT_METHOD.mixed, paymentSplit };
}

/** Returns undefined when the row's use of its ITBIS is the business's default, or is not stated. */
function readItbisUse(
  context: RowContext,
  amounts: InvoiceAmounts,
  { sells }: Filer,
): ItbisUse | undefined {
  const readShare = (columnId: 'itbisCost' | 'itbisProportional'): Money | null => {
    const share = readAmount(context, columnId);
    if (share !== null && share !== ZERO && share !== amounts.itbis) {
      context.reader.reportProblem('partialItbisUse', columnId);
    }
    return share;
  };
  const [cost, proportional] = [readShare('itbisCost'), readShare('itbisProportional')];
  if (amounts.itbis === ZERO) return undefined;
  if (cost === amounts.itbis) return sells === 'exempt' ? undefined : 'cost';
  if (proportional === amounts.itbis) return sells === 'partlyExempt' ? undefined : 'proportional';

  const isClaimedAgainstDefault =
    (sells === 'exempt' && cost === ZERO) || (sells === 'partlyExempt' && proportional === ZERO);
  if (!isClaimedAgainstDefault) return undefined;
  return amounts.amountGoods === ZERO ? 'taxedServices' : 'taxedGoods';
}

/** A withholding is stored in pesos, and a row in another currency could state it in either. */
function readWithheldAmount(context: RowContext, columnId: 'itbisWithheld' | 'isrWithheld'): Money {
  const amount = readAmount(context, columnId) ?? ZERO;
  if (amount !== ZERO && context.currency !== 'DOP') {
    context.reader.reportProblem('foreignWithholding', columnId);
  }
  return amount;
}

function readWithholdings(context: RowContext): ReceiptPatch {
  const { reader } = context;
  // Some programs fill an unused code with zeros.
  const hasType = !/^0+$/.test(reader.getText('isrWithholdingType'));
  return {
    itbisWithheld: readWithheldAmount(context, 'itbisWithheld'),
    isrWithheld: readWithheldAmount(context, 'isrWithheld'),
    isrWithholdingType: hasType
      ? reader.parseText('isrWithholdingType', parseIsrWithholdingType)
      : null,
  };
}

/** Without a rate in the row, the app fetches the Banco Central's after the import. */
function readForeignAmounts({ reader }: RowContext, foreignAmounts: InvoiceAmounts): ReceiptPatch {
  const exchangeRate = reader.parseText('exchangeRate', parseRate);
  return { foreignAmounts, exchangeRate, isExchangeRateManual: exchangeRate !== undefined };
}

export interface RowFields {
  fields: ReceiptPatch;
  isSplitStated: boolean;
}

/** The result is meaningful only if `reader` has no problems afterwards. */
export function readFields(
  reader: RowReader,
  conventions: Conventions,
  business: Filer,
): RowFields {
  const ncf = normalizeNcf(reader.getText('ncf'));
  const currency = reader.parseText('currency', parseCurrency) ?? 'DOP';
  const context = { reader, conventions, ncf, currency };
  const { amounts, printedTotal, isSplitStated } = readInvoiceAmounts(context);
  const fields: ReceiptPatch = {
    ncf,
    currency,
    printedTotal,
    modifiedNcf: reader.getText('modifiedNcf'),
    issueDate: readDay(context, 'issueDate'),
    paymentDate: readDay(context, 'paymentDate'),
    expenseType: reader.parseText('expenseType', parseExpenseType),
    incomeType: reader.parseText('incomeType', parseIncomeType),
    itbisUse: readItbisUse(context, amounts, business),
    ...readCounterparty(context),
    ...readWithholdings(context),
    ...readPayment(context, amounts),
    ...(currency === 'DOP' ? amounts : readForeignAmounts(context, amounts)),
  };
  return { fields, isSplitStated };
}

/** Lists the fields that the row states, which supplier memory must not replace. */
export function listStatedFields({ fields, isSplitStated }: RowFields): string[] {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name]) => name)
    .filter((name) => isSplitStated || !NET_AMOUNT_FIELDS.includes(name));
}
