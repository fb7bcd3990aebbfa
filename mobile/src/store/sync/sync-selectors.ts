import type { CollectionName } from '@cuadre/core';
import { createSelector } from '@reduxjs/toolkit';
import type { AppErrorCode } from '../../services/index.ts';
import { getLocalRecord, type OutboxEntry } from '../data/outbox-entry.ts';
import { compareByCreation, type RecordOf } from '../data/records.ts';
import type { RootState } from '../state.ts';

export interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the last attempt failed. Null after a success. */
  errorCode: AppErrorCode | null;
  /** Changes and captures that will be sent without the user's help. */
  pendingCount: number;
  refusedCount: number;
  /** Everything that exists on this device only, unsaved drafts included. */
  unsentCount: number;
}

export type RefusedWrite = {
  [Name in CollectionName]: {
    id: string;
    collection: Name;
    record: RecordOf<Name>;
    errorCode: AppErrorCode;
  };
}[CollectionName];

/** Oldest record first. */
export const selectOutboxEntries = createSelector(
  [(state: RootState) => state.data.outbox],
  (outbox) =>
    Object.values(outbox).sort((first, second) =>
      compareByCreation(first.base.record, second.base.record),
    ),
);

export const selectRefusedWrites = createSelector([selectOutboxEntries], (entries) =>
  entries
    .filter(({ refusalCode }) => refusalCode !== null)
    .map((entry) => {
      const record = getLocalRecord(entry);
      const { collection } = entry.base;
      return { id: record.id, collection, record, errorCode: entry.refusalCode } as RefusedWrite;
    }),
);

function isPending({ refusalCode, localDraft }: OutboxEntry): boolean {
  return refusalCode === null && (localDraft === null || localDraft.extractionStatus === 'queued');
}

export const selectSyncStatus = createSelector(
  [
    (state: RootState) => state.activity.isOnline,
    (state: RootState) => state.activity.isSyncing,
    (state: RootState) => state.activity.syncErrorCode,
    selectOutboxEntries,
  ],
  (isOnline, isSyncing, errorCode, entries): SyncStatus => ({
    isOnline,
    isSyncing,
    errorCode,
    pendingCount: entries.filter(isPending).length,
    refusedCount: entries.filter(({ refusalCode }) => refusalCode !== null).length,
    unsentCount: entries.length,
  }),
);
