import { LATE_INVOICE_MONTHS } from '../../regime/thresholds.ts';
import { formatDay, type Day } from '../../values/day.ts';
import {
  countMonthsBetween,
  formatNumericPeriod,
  getPeriod,
  type Period,
} from '../../values/period.ts';
import { isConsumerPurchase } from '../classification.ts';
import { createError, createWarning } from '../describe-issue.ts';
import type { Issue } from '../issue.ts';
import { getPaymentPeriod, hasWithholding } from '../payment.ts';
import type { Rule } from './rule.ts';

export function checkIssueDate(
  { issueDate, period }: { issueDate: Day | null; period: Period },
  { today }: { today: Day },
): Issue | null {
  if (!issueDate) return createError('issueDateMissing', 'issueDate');
  if (issueDate > today) return createError('dateInFuture', 'issueDate');
  if (getPeriod(issueDate) <= period) return null;
  return createError('issueDateAfterPeriod', 'issueDate', {
    period: formatNumericPeriod(period),
    datePeriod: formatNumericPeriod(getPeriod(issueDate)),
  });
}

export const checkInvoiceAge: Rule = (receipt) => {
  if (receipt.issueDate === null) return null;
  const issuePeriod = getPeriod(receipt.issueDate);
  const monthCount = countMonthsBetween(issuePeriod, receipt.period);
  if (monthCount < LATE_INVOICE_MONTHS || isConsumerPurchase(receipt)) return null;
  return createWarning('issueDateLongAgo', 'issueDate', {
    datePeriod: formatNumericPeriod(issuePeriod),
    monthCount: String(monthCount),
  });
};

export const checkPaymentDate: Rule = (receipt, { today }) => {
  const { paymentDate, issueDate, form, isrWithholdingType } = receipt;
  if (paymentDate === null) {
    const isRequired = hasWithholding(receipt) || (form === '606' && isrWithholdingType !== null);
    return isRequired ? createError('paymentDateMissing', 'paymentDate') : null;
  }
  if (paymentDate > today) return createError('dateInFuture', 'paymentDate');
  if (issueDate === null || paymentDate >= issueDate) return null;
  return createError('paymentBeforeIssue', 'paymentDate', { issueDate: formatDay(issueDate) });
};

/** A withholding belongs to the month of payment, and so does any payment abroad. */
export const checkPaymentPeriod: Rule = (receipt) => {
  const paymentPeriod = getPaymentPeriod(receipt);
  if (paymentPeriod === null || paymentPeriod === receipt.period) return null;
  const params = { datePeriod: formatNumericPeriod(paymentPeriod) };
  const isAbroad = receipt.form === '609';
  if (hasWithholding(receipt) && (isAbroad || paymentPeriod < receipt.period)) {
    return createError('paymentOutsidePeriod', 'paymentDate', params);
  }
  return isAbroad ? createWarning('paymentOutsidePeriod', 'paymentDate', params) : null;
};
