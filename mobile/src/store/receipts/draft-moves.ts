import { suggestMove, suggestReviewPeriod, type ValidatedReceipt } from '@cuadre/core';
import { getErrorCode } from '../../services/index.ts';
import { selectBusinesses } from '../businesses/business-selectors.ts';
import { selectExportJobs } from '../records/record-selectors.ts';
import type { AppThunk, RootState } from '../state.ts';
import type { ReceiptEdit } from './edit-receipt.ts';
import { updateReceipt } from './receipt-thunks.ts';

export interface DraftMove {
  receiptId: string;
  patch: ReceiptEdit;
}

/** The moves of the drafts whose invoice names another business or belongs on another form. */
export function selectDestinationMoves(
  state: RootState,
  drafts: readonly ValidatedReceipt[],
): DraftMove[] {
  const businesses = selectBusinesses(state);
  return drafts.flatMap((receipt) => {
    const move = suggestMove({ receipt, businesses });
    return move ? [{ receiptId: receipt.id, patch: move.patch }] : [];
  });
}

/** The moves of the drafts that are dated in another month. */
export function selectPeriodMoves(
  state: RootState,
  drafts: readonly ValidatedReceipt[],
): DraftMove[] {
  return drafts.flatMap((receipt) => {
    const period = suggestReviewPeriod(receipt, selectExportJobs(state, receipt.businessId));
    return period ? [{ receiptId: receipt.id, patch: { period } }] : [];
  });
}

/** Skips a draft whose target business has no quota left. Resolves to the number skipped. */
export function moveDrafts(moves: readonly DraftMove[]): AppThunk<Promise<number>> {
  return async (dispatch) => {
    let skippedCount = 0;
    for (const { receiptId, patch } of moves) {
      try {
        await dispatch(updateReceipt(receiptId, patch));
      } catch (error) {
        if (getErrorCode(error) !== 'quota_exceeded') throw error;
        skippedCount += 1;
      }
    }
    return skippedCount;
  };
}
