import type { ValidatedReceipt } from '../receipts/issue.ts';
import type { Receipt } from '../receipts/receipt.ts';
import { findCountry } from '../regime/countries.ts';
import type { ReadingNotice } from './reading.ts';

/** Lists the fields that the reader flagged, as far as they matter on the receipt's current form. */
export function listFlaggedFields(receipt: ValidatedReceipt): string[] {
  const { fieldEvidence, form, issues } = receipt;
  const values: Record<string, unknown> = receipt;
  return Object.entries(fieldEvidence)
    .filter(([field, { needsReview }]) => {
      // Only the 609's file carries the name.
      if (field === 'counterpartyName' && form !== '609') return false;
      // A value that was not found may be optional after a move to another form.
      return (
        needsReview && (values[field] !== null || issues.some((issue) => issue.field === field))
      );
    })
    .map(([field]) => field);
}

/** Lists the reading's notices that no later edit or move has resolved. */
export function listActiveNotices({
  country,
  form,
  ncf,
  readingNotices,
}: Receipt): ReadingNotice[] {
  const isForeignInvoice = form === '609' || findCountry(country ?? '') !== null;
  const isNcfMissing = ncf === null && !isForeignInvoice;
  return readingNotices.filter((notice) => notice !== 'notFiscalDocument' || isNcfMissing);
}
