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
  /** Changes that will be sent without the user's help, and captures that wait for the server. */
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

export function selectIsServerReachable({ activity }: RootState): boolean {
  return activity.isOnline && activity.syncErrorCode === null;
}

function isPending({ refusalCode, localDraft }: OutboxEntry, isServerReachable: boolean): boolean {
  if (refusalCode !== null) return false;
  return localDraft === null || (localDraft.extractionStatus === 'queued' && !isServerReachable);
}

export const selectSyncStatus = createSelector(
  [
    (state: RootState) => state.activity.isOnline,
    (state: RootState) => state.activity.isSyncing,
    (state: RootState) => state.activity.syncErrorCode,
    selectOutboxEntries,
    selectIsServerReachable,
  ],
  (isOnline, isSyncing, errorCode, entries, isServerReachable): SyncStatus => ({
    isOnline,
    isSyncing,
    errorCode,
    pendingCount: entries.filter((entry) => isPending(entry, isServerReachable)).length,
    refusedCount: entries.filter(({ refusalCode }) => refusalCode !== null).length,
    unsentCount: entries.length,
  }),
);
