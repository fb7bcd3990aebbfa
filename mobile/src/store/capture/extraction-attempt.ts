import type { Receipt } from '@cuadre/core';
import {
  AppError,
  getErrorCode,
  isRefusal,
  type AppErrorCode,
  type UploadFile,
} from '../../services/index.ts';
import { readDocument, runWithStorageLock, type AccountContext } from '../account-context.ts';
import { paywallRequested } from '../activity-slice.ts';
import { readLocalFiles } from '../archive/local-files.ts';
import { documentsChanged } from '../data/data-reducer.ts';
import {
  appendUpdate,
  getLocalReceipt,
  type LocalDraft,
  type OutboxEntry,
} from '../data/outbox-entry.ts';
import { selectServerAllowance } from '../quota/usage.ts';
import { writeEntries } from '../records/outbox.ts';
import { runWithAccountApi } from '../session/authorized-api.ts';
import { storeReading } from './store-reading.ts';

const MAX_RETRY_COUNT = 2;
const SERVER_BUSY_CODES: AppErrorCode[] = ['reader_busy', 'rate_limited', 'service_unavailable'];

type DraftEntry = OutboxEntry & { localDraft: LocalDraft };

/** Returns null if the receipt was read, saved or discarded meanwhile. Requires the storage lock. */
async function readQueuedEntry(context: AccountContext, id: string): Promise<DraftEntry | null> {
  const entry = (await readDocument(context, 'outbox', id)) ?? null;
  if (entry?.refusalCode === null && entry.localDraft?.extractionStatus === 'queued') {
    return { ...entry, localDraft: entry.localDraft };
  }
  // Another tab's message may not have arrived yet, and the queue must not pick this one again.
  const { userId } = context;
  context.dispatch(
    documentsChanged({ userId, documents: [{ kind: 'outbox', name: id, value: entry }] }),
  );
  return null;
}

function updateDraft(entry: DraftEntry, changes: Partial<LocalDraft>): OutboxEntry {
  return { ...entry, localDraft: { ...entry.localDraft, ...changes } };
}

async function storeFailure(
  context: AccountContext,
  entry: DraftEntry,
  error: unknown,
): Promise<void> {
  const errorCode = getErrorCode(error);
  const failureCount = entry.localDraft.failureCount + 1;
  if (errorCode === 'quota_exceeded') {
    const isFirstToWait = Object.values(context.getState().data.outbox).every(
      ({ localDraft }) => localDraft?.extractionStatus !== 'waitingForQuota',
    );
    await writeEntries(context, [
      updateDraft(entry, { extractionStatus: 'waitingForQuota', isRequestOpen: false }),
    ]);
    if (isFirstToWait) context.dispatch(paywallRequested());
  } else if (errorCode === 'not_found') {
    await writeEntries(context, [{ ...entry, refusalCode: errorCode }]);
  } else if (failureCount > MAX_RETRY_COUNT || isRefusal(error) || errorCode === 'file_missing') {
    const failed = updateDraft(entry, { extractionStatus: 'failed', failureCount, errorCode });
    await writeEntries(context, [
      appendUpdate(failed, { awaiting: 'review' }, context.services.createId()),
    ]);
  } else {
    await writeEntries(context, [updateDraft(entry, { failureCount })]);
  }
}

/** Returns what to upload, or null if the receipt is no longer queued. Requires the storage lock. */
async function openRequest(
  context: AccountContext,
  receiptId: string,
): Promise<{ receipt: Receipt; files: UploadFile[] } | null> {
  const { archive } = context.services;
  const entry = await readQueuedEntry(context, receiptId);
  if (!entry) return null;
  const receipt = getLocalReceipt(entry);
  const hasQuota = selectServerAllowance(context.getState(), receipt.businessId) > 0;
  if (!hasQuota && !entry.localDraft.isRequestOpen) {
    throw new AppError('quota_exceeded', 'The business has no quota left');
  }
  const paths = (await readLocalFiles(context, receipt))?.paths ?? [];
  const existence = await Promise.all(paths.map((path) => archive.hasFile(path)));
  if (paths.length === 0 || existence.includes(false)) {
    throw new AppError('file_missing', `A file of receipt ${receiptId} is missing`);
  }
  await writeEntries(context, [updateDraft(entry, { isRequestOpen: true })]);
  return { receipt, files: await Promise.all(paths.map((path) => archive.getUploadFile(path))) };
}

async function requestReading(context: AccountContext, receiptId: string): Promise<void> {
  const request = await runWithStorageLock(context, () => openRequest(context, receiptId));
  if (!request) return;
  const { receipt, files } = request;
  const { businessId, form } = receipt;
  const reading = await runWithAccountApi(context, (api) =>
    api.extractReceipt({ businessId, form, receiptId }, files),
  );
  await runWithStorageLock(context, () => storeReading(context, receipt, reading));
}

/** Rejects when the server does not answer a cheap request either. */
async function assertServerIsReachable(context: AccountContext): Promise<void> {
  const cursor = context.getState().data.status?.cursor ?? 0;
  await runWithAccountApi(context, (api) => api.getChanges(cursor));
}

/** Rejects, without spending a retry, when the server is busy or unreachable. */
export async function attemptExtraction(context: AccountContext, receiptId: string): Promise<void> {
  try {
    await requestReading(context, receiptId);
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (errorCode === 'unauthorized' || SERVER_BUSY_CODES.includes(errorCode)) throw error;
    if (errorCode === 'network_error' || errorCode === 'internal_error') {
      await assertServerIsReachable(context);
    }
    await runWithStorageLock(context, async () => {
      const entry = await readQueuedEntry(context, receiptId);
      if (entry) await storeFailure(context, entry, error);
    });
  }
}
