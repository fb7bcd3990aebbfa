import { getNetAmount } from '../receipts/amounts.ts';
import {
  isConsumerPurchase,
  isCreditNote,
  isSmallConsumerSale,
  isTextCorrection,
} from '../receipts/classification.ts';
import {
  getPaymentPeriod,
  hasWithholding,
  isPaidInLaterPeriod,
  isPaymentDateReported,
} from '../receipts/payment.ts';
import type { Receipt } from '../receipts/receipt.ts';
import { isLateCreditNote, type ValidationContext } from '../receipts/validation-context.ts';
import { PAYMENT_METHOD } from '../regime/codes.ts';
import type { FilingForm } from '../regime/forms.ts';
import { getNcfKind } from '../regime/ncf-types.ts';
import { negateMoney, sumMoney, ZERO, type Money } from '../values/money.ts';
import type { Period } from '../values/period.ts';

export interface FilingKey {
  form: FilingForm;
  period: Period;
}

export type ExclusionReason = 'consumerPurchase' | 'smallConsumerSale' | 'textCorrection';

export interface FilingTotals {
  amount: Money;
  itbis: Money;
  itbisWithheld: Money;
  isrWithheld: Money;
}

const NO_WITHHOLDING = { itbisWithheld: ZERO, isrWithheld: ZERO, isrWithholdingType: null };

/**
 * Whether a filing depends on `receipt`. Besides its own receipts, it takes earlier invoices that
 * were paid with a withholding in its period, and the 606 takes payments abroad with a B17 or E47.
 */
export function isReceiptInFiling(receipt: Receipt, { form, period }: FilingKey): boolean {
  if (receipt.form === '609') {
    const hasPurchaseRow = form === '606' && getNcfKind(receipt.ncf) === 'paymentAbroad';
    return receipt.period === period && (form === '609' || hasPurchaseRow);
  }
  if (receipt.form !== form || receipt.period > period) return false;
  return (
    receipt.period === period || (getPaymentPeriod(receipt) === period && hasWithholding(receipt))
  );
}

/** Returns why a receipt gets no row, or null when it gets one. */
export function findExclusionReason(receipt: Receipt): ExclusionReason | null {
  if (isConsumerPurchase(receipt)) return 'consumerPurchase';
  if (isSmallConsumerSale(receipt)) return 'smallConsumerSale';
  return isTextCorrection(receipt) ? 'textCorrection' : null;
}

function applyPaymentRules(receipt: Receipt, period: Period): Receipt {
  if (period === receipt.period && isPaidInLaterPeriod(receipt)) {
    return {
      ...receipt,
      ...NO_WITHHOLDING,
      paymentDate: null,
      paymentMethod: PAYMENT_METHOD.credit,
    };
  }
  return receipt.paymentDate === null || isPaymentDateReported(receipt)
    ? receipt
    : { ...receipt, paymentDate: null };
}

/** Returns `receipt` with the values that one filing reports, where they differ from those stored. */
export function getReportedReceipt(
  receipt: Receipt,
  { form, period }: FilingKey,
  context: ValidationContext,
): Receipt {
  if (form === '609') return { ...receipt, itbisWithheld: ZERO };
  // What is withheld from a payment abroad is reported on the 609 only.
  if (receipt.form === '609') return applyPaymentRules({ ...receipt, ...NO_WITHHOLDING }, period);
  if (isLateCreditNote(receipt, context)) {
    return applyPaymentRules({ ...receipt, itbis: ZERO }, period);
  }
  return applyPaymentRules(receipt, period);
}

/** A credit note is stored and reported with positive amounts, and subtracts in every total. */
export function applySign(receipt: Pick<Receipt, 'ncf'>, amount: Money): Money {
  return isCreditNote(receipt) ? negateMoney(amount) : amount;
}

/** An invoice that is reported again for its withholding adds only that withholding. */
export function sumReportedReceipts(receipts: readonly Receipt[], period: Period): FilingTotals {
  const billed = receipts.filter((receipt) => receipt.period === period);
  const withheld = receipts.filter(hasWithholding);
  return {
    amount: sumMoney(billed.map((receipt) => applySign(receipt, getNetAmount(receipt)))),
    itbis: sumMoney(billed.map((receipt) => applySign(receipt, receipt.itbis))),
    itbisWithheld: sumMoney(withheld.map((receipt) => applySign(receipt, receipt.itbisWithheld))),
    isrWithheld: sumMoney(withheld.map((receipt) => applySign(receipt, receipt.isrWithheld))),
  };
}
