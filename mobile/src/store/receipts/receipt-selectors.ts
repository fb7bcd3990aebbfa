import {
  createValidationContext,
  validateReceipt,
  type Receipt,
  type ValidatedReceipt,
} from '@cuadre/core';
import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { selectBusiness } from '../businesses/business-selectors.ts';
import { getLocalReceipt, type OutboxEntry } from '../data/outbox-entry.ts';
import { selectView } from '../records/record-selectors.ts';
import { selectToday } from '../session/session-selectors.ts';
import type { RootState } from '../state.ts';

const lastValidated = new WeakMap<Receipt, ValidatedReceipt>();

/** Keeps the identity of a receipt whose issues did not change, so that its row is not rendered. */
function reuseUnchanged(receipt: Receipt, validated: ValidatedReceipt): ValidatedReceipt {
  const previous = lastValidated.get(receipt);
  if (previous && isEqual(previous.issues, validated.issues)) return previous;
  lastValidated.set(receipt, validated);
  return validated;
}

/** The receipts of every period, oldest first. Empty until the business is loaded. */
export const selectReceipts = createSelector(
  [
    (state: RootState, businessId: string) => selectView(state, businessId).receipts,
    selectBusiness,
    selectToday,
  ],
  (receipts, business, today): ValidatedReceipt[] => {
    if (!business) return [];
    const context = createValidationContext({ business, receipts, today });
    return receipts.map((receipt) => reuseUnchanged(receipt, validateReceipt(receipt, context)));
  },
);

export function selectBlankEntry({ blankDraft }: RootState, receiptId: string): OutboxEntry | null {
  return blankDraft?.base.record.id === receiptId ? blankDraft : null;
}

const selectValidatedBlankDraft = createSelector(
  [
    (_: RootState, draft: Receipt) => draft,
    (state: RootState, draft: Receipt) => selectBusiness(state, draft.businessId),
    selectToday,
  ],
  (draft, business, today) =>
    business && validateReceipt(draft, createValidationContext({ business, receipts: [], today })),
);

/** Searches the loaded businesses, and then the blank draft. */
export function selectReceipt(state: RootState, receiptId: string): ValidatedReceipt | undefined {
  for (const [businessId, { receipts }] of Object.entries(state.data.views)) {
    const index = receipts.findIndex(({ id }) => id === receiptId);
    if (index !== -1) return selectReceipts(state, businessId)[index];
  }
  const blankEntry = selectBlankEntry(state, receiptId);
  return blankEntry ? selectValidatedBlankDraft(state, getLocalReceipt(blankEntry)) : undefined;
}
