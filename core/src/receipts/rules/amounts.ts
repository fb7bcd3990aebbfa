import { PAYMENT_METHOD } from '../../regime/codes.ts';
import { ITBIS_RATE, MAX_FILE_AMOUNT, ROUNDING_TOLERANCE } from '../../regime/thresholds.ts';
import {
  compareMoney,
  formatMoney,
  isWithinTolerance,
  multiplyMoney,
  sumMoney,
  ZERO,
  type Money,
} from '../../values/money.ts';
import { getNcfType } from '../../values/ncf.ts';
import {
  getNetAmount,
  getTotalAmount,
  INVOICE_AMOUNT_FIELDS,
  type InvoiceAmounts,
} from '../amounts.ts';
import { getInvoiceKind, isCreditNote, isNote, isTextCorrection } from '../classification.ts';
import { createError, createWarning } from '../describe-issue.ts';
import type { Issue } from '../issue.ts';
import { needsExchangeRate } from '../payment.ts';
import type { InvoiceField, Receipt } from '../receipt.ts';
import { isLateCreditNote } from '../validation-context.ts';
import type { Rule } from './rule.ts';

/** The field in which the user edits the amount billed. */
export function getNetAmountField(receipt: Receipt): InvoiceField {
  if (receipt.form === '609') return 'amountForeign';
  return receipt.amountGoods === ZERO && receipt.amountServices !== ZERO
    ? 'amountServices'
    : 'amountGoods';
}

/** The total in the invoice's own currency, or null when only the pesos are known. */
function getTotalInCurrency(receipt: Receipt): Money | null {
  if (receipt.form === '609') return receipt.amountForeign ?? ZERO;
  if (receipt.currency === 'DOP') return getTotalAmount(receipt);
  return receipt.foreignAmounts && getTotalAmount(receipt.foreignAmounts);
}

export const checkAmountPresence: Rule = (receipt) => {
  if (receipt.amountGoods !== ZERO || receipt.amountServices !== ZERO) return null;
  const field = getNetAmountField(receipt);
  if (isTextCorrection(receipt)) return createWarning('textCorrection', field);
  const isOnlyRateMissing =
    needsExchangeRate(receipt) &&
    receipt.exchangeRate === null &&
    getTotalInCurrency(receipt) !== ZERO;
  return isOnlyRateMissing ? null : createError('amountMissing', field);
};

function findOversizedField(receipt: Receipt): InvoiceField | undefined {
  const isOversized = (amount: Money): boolean => amount.length > MAX_FILE_AMOUNT.length;
  if (receipt.form === '609') {
    if (isOversized(receipt.amountServices)) return 'amountForeign';
    return isOversized(receipt.presumedIncome ?? ZERO) ? 'presumedIncome' : undefined;
  }
  const largestSum = receipt.form === '607' ? getTotalAmount(receipt) : getNetAmount(receipt);
  return (
    INVOICE_AMOUNT_FIELDS.find((field) => isOversized(receipt[field])) ??
    (isOversized(largestSum) ? getNetAmountField(receipt) : undefined)
  );
}

export const checkAmountSize: Rule = (receipt) => {
  const field = findOversizedField(receipt);
  return field
    ? createError('amountTooLarge', field, { maxAmount: formatMoney(MAX_FILE_AMOUNT) })
    : null;
};

/** The ISC on alcohol and tobacco is part of the ITBIS base. */
export const checkItbisRate = ({
  amountGoods,
  amountServices,
  isc,
  itbis,
}: InvoiceAmounts): Issue | null => {
  if (itbis === ZERO) return null;
  const maxItbis = multiplyMoney(sumMoney([amountGoods, amountServices, isc]), ITBIS_RATE);
  if (compareMoney(itbis, maxItbis) <= 0 || isWithinTolerance(itbis, maxItbis, ROUNDING_TOLERANCE))
    return null;
  return createWarning('itbisAboveRate', 'itbis', { maxItbis: formatMoney(maxItbis) });
};

export const checkItbisForType: Rule = (receipt) => {
  if (receipt.itbis === ZERO) return null;
  const params = { type: getNcfType(isNote(receipt) ? receipt.modifiedNcf : receipt.ncf) ?? '' };
  switch (getInvoiceKind(receipt)) {
    case 'minorExpense':
    case 'paymentAbroad':
      return createError('itbisNotAllowed', 'itbis', params);
    case 'specialRegime':
    case 'export':
      return createWarning('itbisUnexpected', 'itbis', params);
    default:
      return null;
  }
};

export const checkLateCreditNote: Rule = (receipt, context) =>
  receipt.itbis !== ZERO && isLateCreditNote(receipt, context)
    ? createWarning('lateCreditNote', 'itbis')
    : null;

export const checkPrintedTotal: Rule = (receipt) => {
  const { printedTotal, currency } = receipt;
  if (printedTotal === null) return null;
  const computedTotal = getTotalInCurrency(receipt);
  if (
    computedTotal === null ||
    isWithinTolerance(computedTotal, printedTotal, ROUNDING_TOLERANCE)
  ) {
    return null;
  }
  return createWarning('totalMismatch', 'printedTotal', {
    computedTotal: formatMoney(computedTotal, currency),
    printedTotal: formatMoney(printedTotal, currency),
  });
};

export const checkPaymentSplit: Rule = (receipt) => {
  if (receipt.paymentMethod !== PAYMENT_METHOD.mixed || isCreditNote(receipt)) return null;
  const splitTotal = sumMoney(Object.values(receipt.paymentSplit ?? {}));
  const total = getTotalAmount(receipt);
  if (splitTotal === total) return null;
  return createError('paymentSplitMismatch', 'paymentSplit', {
    splitTotal: formatMoney(splitTotal),
    total: formatMoney(total),
  });
};
