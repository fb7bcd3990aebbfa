import { createSelector } from '@reduxjs/toolkit';
import type { AppErrorCode } from '../../services/index.ts';
import type { LocalDraft } from '../data/outbox-entry.ts';
import type { RootState } from '../state.ts';
import { selectIsServerReachable, selectOutboxEntries } from '../sync/sync-selectors.ts';

export type Extraction =
  | { status: 'queued' | 'reading' | 'offline' | 'waitingForQuota' }
  | { status: 'failed'; errorCode: AppErrorCode };

export interface BatchProgress {
  totalCount: number;
  /** Includes the failed ones. */
  finishedCount: number;
  failedCount: number;
  waitingForQuotaCount: number;
}

/** Null once the receipt is read or saved, and for a receipt without a file. */
export const selectExtraction = createSelector(
  [
    (state: RootState, receiptId: string) => state.data.outbox[receiptId]?.localDraft,
    (state: RootState, receiptId: string) => state.activity.readingReceiptIds.includes(receiptId),
    selectIsServerReachable,
  ],
  (localDraft, isReading, isServerReachable): Extraction | null => {
    if (!localDraft?.extractionStatus) return null;
    const { extractionStatus: status, errorCode } = localDraft;
    if (status === 'failed') return { status, errorCode: errorCode ?? 'extraction_failed' };
    if (status === 'waitingForQuota') return { status };
    if (!isServerReachable) return { status: 'offline' };
    return { status: isReading ? 'reading' : 'queued' };
  },
);

/** Oldest first. */
export const selectQueuedReceiptIds = createSelector([selectOutboxEntries], (entries) =>
  entries
    .filter(
      (entry) => entry.refusalCode === null && entry.localDraft?.extractionStatus === 'queued',
    )
    .map(({ base }) => base.record.id),
);

/** The receipts of the batch in progress. Empty when none of them is left to read. */
export const selectBatchReceiptIds = createSelector(
  [
    (state: RootState) => state.activity.batchReceiptIds,
    selectQueuedReceiptIds,
    selectOutboxEntries,
  ],
  (batchIds, queuedIds, entries) => {
    const waitingIds = entries
      .filter(({ localDraft }) => localDraft?.extractionStatus === 'waitingForQuota')
      .map(({ base }) => base.record.id);
    const unreadIds = [...queuedIds, ...waitingIds];
    return unreadIds.length === 0 ? [] : [...new Set([...batchIds, ...unreadIds])];
  },
);

export const selectBatchProgress = createSelector(
  [selectBatchReceiptIds, selectQueuedReceiptIds, (state: RootState) => state.data.outbox],
  (batchIds, queuedIds, outbox): BatchProgress => {
    const countStatus = (status: LocalDraft['extractionStatus']): number =>
      batchIds.filter((id) => outbox[id]?.localDraft?.extractionStatus === status).length;
    const waitingForQuotaCount = countStatus('waitingForQuota');
    return {
      totalCount: batchIds.length,
      finishedCount: batchIds.length - queuedIds.length - waitingForQuotaCount,
      failedCount: countStatus('failed'),
      waitingForQuotaCount,
    };
  },
);
