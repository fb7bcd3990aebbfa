import type { CollectionName, Resource } from '@cuadre/core';
import {
  getErrorCode,
  isRefusal,
  type AccountApi,
  type AppErrorCode,
} from '../../services/index.ts';
import {
  readDocument,
  runWithStorageLock,
  writeDocuments,
  type AccountContext,
} from '../account-context.ts';
import { paywallRequested } from '../activity-slice.ts';
import { relocateFiles } from '../archive/relocate-files.ts';
import {
  confirmOperation,
  isDeletion,
  isSendable,
  refuseOperation,
  type Operation,
  type OutboxEntry,
} from '../data/outbox-entry.ts';
import { getScope, type VersionedRecord } from '../data/records.ts';
import { createChargeDocuments, isAwaitingCharge } from '../quota/usage.ts';
import { createEntryDocument, getRecordChange, writeEntries } from '../records/outbox.ts';
import { pullChanges } from './pull.ts';
import { convertResource, storeServerChanges, type ServerChange } from './replica.ts';
import { selectOutboxEntries } from './sync-selectors.ts';

function sendOperation(
  api: AccountApi,
  { collection, record }: VersionedRecord,
  operation: Operation,
): Promise<Resource<CollectionName>> {
  const target = { collection, id: record.id, idempotencyKey: operation.idempotencyKey };
  switch (operation.type) {
    case 'create':
      return api.createRecord(target, record);
    case 'update':
      return api.updateRecord(target, operation.patch);
    case 'delete':
      return api.deleteRecord(target, operation.seenRevision);
  }
}

/** The operation is removed only after its result is stored. An interruption repeats the request. */
async function storeConfirmation(context: AccountContext, change: ServerChange): Promise<void> {
  const entry = await readDocument(context, 'outbox', change.record.id);
  if (!entry) return;
  const { isDeleted, ...confirmedVersion } = change;
  const nextEntry = confirmOperation(entry, confirmedVersion);
  const isSettled = nextEntry.operations.length === 0;
  await storeServerChanges(context, [change]);
  await relocateFiles(context, [isSettled ? change : getRecordChange(nextEntry)]);
  const charge = isAwaitingCharge(entry)
    ? await createChargeDocuments(context, getScope(change.record))
    : [];
  await writeDocuments(context, [createEntryDocument(nextEntry), ...charge]);
}

async function storeRefusal(
  context: AccountContext,
  id: string,
  code: AppErrorCode,
): Promise<void> {
  const entry = await readDocument(context, 'outbox', id);
  if (!entry) return;
  const isAlreadyDeleted = code === 'not_found' && isDeletion(entry);
  const nextEntry = isAlreadyDeleted ? { ...entry, operations: [] } : refuseOperation(entry, code);
  await writeEntries(context, [nextEntry]);
  if (nextEntry.refusalCode === 'quota_exceeded') context.dispatch(paywallRequested());
}

async function pushEntry(context: AccountContext, api: AccountApi, id: string): Promise<void> {
  for (;;) {
    const entry = await runWithStorageLock(context, () => readDocument(context, 'outbox', id));
    const operation = entry?.operations[0];
    if (!entry || !operation || !isSendable(entry)) return;
    try {
      const resource = await sendOperation(api, entry.base, operation);
      const change = convertResource(entry.base.collection, resource);
      await runWithStorageLock(context, () => storeConfirmation(context, change));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await runWithStorageLock(context, () => storeRefusal(context, id, getErrorCode(error)));
    }
  }
}

/** A deleted business refuses writes to its records, so it is restored first and deleted last. */
function getSendPriority(entry: OutboxEntry): number {
  if (entry.base.collection !== 'businesses') return 1;
  return isDeletion(entry) ? 2 : 0;
}

/** Resolves to the number of entries that met a server error. Requires the sync lock. */
export async function pushOutbox(context: AccountContext, api: AccountApi): Promise<number> {
  const entries = selectOutboxEntries(context.getState())
    .filter(isSendable)
    .sort((first, second) => getSendPriority(first) - getSendPriority(second));
  let failedCount = 0;
  for (const { base } of entries) {
    try {
      await pushEntry(context, api, base.record.id);
    } catch (error) {
      if (getErrorCode(error) !== 'internal_error') throw error;
      // If the server answers a pull, the fault concerns this record and the others can proceed.
      await pullChanges(context, api);
      failedCount += 1;
    }
  }
  return failedCount;
}
