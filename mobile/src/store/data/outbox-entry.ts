import { applyReceiptPatch, type Receipt } from '@cuadre/core';
import isEqual from 'fast-deep-equal';
import type { AppErrorCode } from '../../services/index.ts';
import { isReceipt, type AnyRecord, type VersionedRecord } from './records.ts';

export type Patch = Record<string, unknown>;

export type Operation = { idempotencyKey: string } & (
  | { type: 'create' }
  | { type: 'update'; patch: Patch }
  | { type: 'delete'; seenRevision: number; seenRecord: AnyRecord }
);

/** A receipt that stays off the server until it is read or saved, since creating it uses quota. */
export interface LocalDraft {
  /** Null for a receipt that is entered by hand. */
  extractionStatus: 'queued' | 'waitingForQuota' | 'failed' | null;
  /** Whether an extraction request is unanswered, so that the server may have charged for it. */
  isRequestOpen: boolean;
  failureCount: number;
  errorCode: AppErrorCode | null;
  /** The fields that a late reading must not overwrite. */
  typedFields: string[];
}

/** The unconfirmed changes of one record. It is one storage key, so it changes atomically. */
export interface OutboxEntry {
  /** The version that the user changed. A `create` operation sends this record. */
  base: VersionedRecord;
  /** Sent in order. Only the first one may have reached the server. */
  operations: Operation[];
  refusalCode: AppErrorCode | null;
  localDraft: LocalDraft | null;
  /** Whether the server has charged this receipt's quota, for its extraction. */
  isCharged: boolean;
}

export function createEntry(base: VersionedRecord, operations: Operation[] = []): OutboxEntry {
  return { base, operations, refusalCode: null, localDraft: null, isCharged: false };
}

export function createLocalDraft(extractionStatus: LocalDraft['extractionStatus']): LocalDraft {
  return {
    extractionStatus,
    isRequestOpen: false,
    failureCount: 0,
    errorCode: null,
    typedFields: [],
  };
}

export function isUncreated(entry: OutboxEntry): boolean {
  return entry.operations[0]?.type === 'create';
}

export function isSendable(entry: OutboxEntry): boolean {
  return entry.refusalCode === null && entry.localDraft === null;
}

export function isDeletion(entry: OutboxEntry): boolean {
  return entry.operations.at(-1)?.type === 'delete';
}

function applyPatch(record: AnyRecord, patch: Patch): AnyRecord {
  return isReceipt(record) ? applyReceiptPatch(record, patch) : { ...record, ...patch };
}

function applyOperation(record: AnyRecord, operation: Operation): AnyRecord {
  return operation.type === 'update' ? applyPatch(record, operation.patch) : record;
}

/** Returns the record with the unconfirmed changes applied. */
export function getLocalRecord(entry: OutboxEntry): AnyRecord {
  return entry.operations.reduce(applyOperation, entry.base.record);
}

export function getLocalReceipt(entry: OutboxEntry): Receipt {
  const record = getLocalRecord(entry);
  if (!isReceipt(record)) throw new TypeError(`Expected a receipt, got ${entry.base.collection}`);
  return record;
}

/** Merges `patch` into the last operation, unless the server may have applied that one. */
export function appendUpdate(
  entry: OutboxEntry,
  patch: Patch,
  idempotencyKey: string,
): OutboxEntry {
  const { base, operations } = entry;
  const mayBeApplied = operations.length === 1 && isSendable(entry);
  const mergeTarget = mayBeApplied ? undefined : operations.at(-1);
  if (mergeTarget?.type === 'create') {
    return { ...entry, base: { ...base, record: applyPatch(base.record, patch) } };
  }
  const update: Operation = { type: 'update', idempotencyKey, patch };
  if (mergeTarget?.type === 'update') {
    const merged = { ...update, patch: { ...mergeTarget.patch, ...patch } };
    return { ...entry, operations: [...operations.slice(0, -1), merged] };
  }
  return { ...entry, operations: [...operations, update] };
}

/** An entry without operations is complete, and is removed when it is written. */
export function appendDeletion(entry: OutboxEntry, idempotencyKey: string): OutboxEntry {
  const deletion: Operation = {
    type: 'delete',
    idempotencyKey,
    seenRevision: entry.base.revision,
    seenRecord: getLocalRecord(entry),
  };
  if (isSendable(entry)) return { ...entry, operations: [...entry.operations, deletion] };
  return createEntry(entry.base, isUncreated(entry) ? [] : [deletion]);
}

/**
 * Returns the entry that restores a record whose deletion has left the outbox. `entry` is the
 * record's entry from just before that deletion.
 */
export function createRestoration(entry: OutboxEntry, idempotencyKey: string): OutboxEntry {
  if (!isSendable(entry)) return appendUpdate(entry, {}, idempotencyKey);
  // Its updates preceded the deletion. Its creation may have been refused, and is safe to repeat.
  const operations = entry.operations.filter(({ type }) => type === 'create');
  const base = { ...entry.base, record: getLocalRecord(entry) };
  return appendUpdate({ ...entry, base, operations }, {}, idempotencyKey);
}

/** Removes the first operation, which the server answered with `confirmed`. */
export function confirmOperation(entry: OutboxEntry, confirmed: VersionedRecord): OutboxEntry {
  // A queued deletion has seen this device's own writes, but not another device's.
  const advanceRevision = (operation: Operation): Operation =>
    operation.type === 'delete' && isEqual(operation.seenRecord, confirmed.record)
      ? { ...operation, seenRevision: confirmed.revision }
      : operation;
  return createEntry(confirmed, entry.operations.slice(1).map(advanceRevision));
}

/** Merges the later operations into the refused one, since they may remove the cause. */
export function refuseOperation(entry: OutboxEntry, refusalCode: AppErrorCode): OutboxEntry {
  const { base, operations } = entry;
  if (isDeletion(entry) && operations.length > 1) {
    return createEntry(base, isUncreated(entry) ? [] : operations.slice(-1));
  }
  let refused: OutboxEntry = { ...entry, refusalCode, operations: operations.slice(0, 1) };
  for (const operation of operations.slice(1)) {
    if (operation.type !== 'update') continue;
    refused = appendUpdate(refused, operation.patch, operation.idempotencyKey);
  }
  return refused;
}
