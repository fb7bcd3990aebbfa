import type { ValidatedReceipt } from '../receipts/issue.ts';
import { hasWithholding, isPaidInLaterPeriod } from '../receipts/payment.ts';
import type { InvoiceField } from '../receipts/receipt.ts';
import { collectIssues } from '../receipts/validate-receipt.ts';
import { isReceiptInFiling, type FilingKey } from './entries.ts';

/** `paymentDate` is not one of them: it decides what the invoice's own month reports. */
const LATER_PAYMENT_FIELDS: ReadonlySet<string> = new Set<InvoiceField>([
  'itbisWithheld',
  'isrWithheld',
  'isrWithholdingType',
  'paymentSplit',
]);

/**
 * Returns `receipt` with the status that it has in its own period. A later month reports a payment
 * with a withholding, so the issues of that payment block only that month.
 */
export function omitLaterPaymentIssues(receipt: ValidatedReceipt): ValidatedReceipt {
  const isReportedAgain = hasWithholding(receipt) && isPaidInLaterPeriod(receipt);
  if (!isReportedAgain || receipt.form === '609' || receipt.status === 'draft') return receipt;
  const issues = receipt.issues.filter(({ field }) => !LATER_PAYMENT_FIELDS.has(field));
  return { ...receipt, ...collectIssues(issues) };
}

/** Lists the receipts that a filing depends on, each with the issues that concern that filing. */
export function listFilingReceipts(
  receipts: readonly ValidatedReceipt[],
  key: FilingKey,
): ValidatedReceipt[] {
  return receipts
    .filter((receipt) => isReceiptInFiling(receipt, key))
    .map((receipt) => (receipt.period === key.period ? omitLaterPaymentIssues(receipt) : receipt));
}
