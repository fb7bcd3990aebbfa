import type { Day } from '../values/day.ts';
import { ZERO } from '../values/money.ts';
import { getPeriod, type Period } from '../values/period.ts';
import type { Receipt } from './receipt.ts';

export function hasWithholding(receipt: Receipt): boolean {
  return receipt.isrWithheld !== ZERO || (receipt.form !== '609' && receipt.itbisWithheld !== ZERO);
}

export function getPaymentPeriod({ paymentDate }: Receipt): Period | null {
  return paymentDate === null ? null : getPeriod(paymentDate);
}

export function isPaidInLaterPeriod(receipt: Receipt): boolean {
  return (getPaymentPeriod(receipt) ?? receipt.period) > receipt.period;
}

export function isPaidInMonthOfIssue(receipt: Receipt): boolean {
  return receipt.issueDate !== null && getPeriod(receipt.issueDate) === getPaymentPeriod(receipt);
}

/**
 * Whether any 606 carries the payment date. With nothing withheld, the portal accepts one only
 * when the invoice was issued and paid within the period.
 */
export function isPaymentDateReported(receipt: Receipt): boolean {
  if (receipt.paymentDate === null) return false;
  return (
    hasWithholding(receipt) ||
    (isPaidInMonthOfIssue(receipt) && getPaymentPeriod(receipt) === receipt.period)
  );
}

/** Whether the amounts in pesos are derived from amounts in another currency. */
export function needsExchangeRate({ currency, form, foreignAmounts }: Receipt): boolean {
  return currency !== 'DOP' && (form === '609' || foreignAmounts !== null);
}

/** The day whose exchange rate applies: that of the payment on the 609, else that of the invoice. */
export function getExchangeRateDay({ form, paymentDate, issueDate }: Receipt): Day | null {
  return form === '609' ? (paymentDate ?? issueDate) : issueDate;
}
