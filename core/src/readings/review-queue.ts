import { INVOICE_FIELDS } from '../receipts/edit-receipt.ts';
import type { ValidatedReceipt } from '../receipts/issue.ts';
import type { InvoiceField } from '../receipts/receipt.ts';
import { compareByCreation } from '../receipts/validation-context.ts';
import { isFilingExported, type ExportedFiling } from '../records/export-job.ts';
import { addMonths, getPeriod, type Period } from '../values/period.ts';
import { canAcceptWithoutReview } from './apply-reading.ts';
import { listFlaggedFields } from './reading-flags.ts';
import { suggestPeriod } from './suggest-move.ts';

export interface DraftGroups {
  /** Those with errors come first. */
  uncertain: ValidatedReceipt[];
  clean: ValidatedReceipt[];
  unread: ValidatedReceipt[];
}
export type DraftGroup = keyof DraftGroups;

export function countErrors({ issues }: Pick<ValidatedReceipt, 'issues'>): number {
  return issues.filter(({ severity }) => severity === 'error').length;
}

/** Saving cancels a pending extraction, so an unread draft must first be complete without it. */
export function canSaveDraft(receipt: ValidatedReceipt): boolean {
  return receipt.awaiting === 'extraction' ? countErrors(receipt) === 0 : receipt.awaiting !== null;
}

export function getDraftGroup(draft: ValidatedReceipt): DraftGroup {
  if (draft.awaiting === 'extraction') return 'unread';
  return canAcceptWithoutReview(draft) ? 'clean' : 'uncertain';
}

/** Groups the drafts among `receipts`, each group in the order of capture. */
export function groupDrafts(receipts: readonly ValidatedReceipt[]): DraftGroups {
  const groups: DraftGroups = { uncertain: [], clean: [], unread: [] };
  const drafts = receipts.filter(({ awaiting }) => awaiting !== null).sort(compareByCreation);
  for (const draft of drafts) groups[getDraftGroup(draft)].push(draft);
  groups.uncertain.sort(
    (left, right) => Math.sign(countErrors(right)) - Math.sign(countErrors(left)),
  );
  return groups;
}

/** Lists the fields that have an issue or, in a draft, were flagged by the reader. */
export function listUncertainFields(receipt: ValidatedReceipt): InvoiceField[] {
  const flaggedFields = receipt.awaiting === null ? [] : listFlaggedFields(receipt);
  return INVOICE_FIELDS.filter(
    (field) =>
      flaggedFields.includes(field) || receipt.issues.some((issue) => issue.field === field),
  );
}

/**
 * Extends `suggestPeriod` to a draft dated in the previous month. A month is filed during the next
 * one, so such an invoice usually belongs in its own month while that form is not exported.
 */
export function suggestReviewPeriod(
  receipt: ValidatedReceipt,
  exportJobs: readonly ExportedFiling[],
): Period | null {
  const { awaiting, businessId, form, issueDate } = receipt;
  const requiredPeriod = suggestPeriod(receipt);
  if (requiredPeriod !== null || awaiting === null || form === '609' || issueDate === null) {
    return requiredPeriod;
  }
  const period = getPeriod(issueDate);
  if (period !== addMonths(receipt.period, -1)) return null;
  return isFilingExported({ businessId, form, period }, exportJobs) ? null : period;
}
