import { LIMITS, type Period, type ReceiptForm } from '@cuadre/core';
import {
  AppError,
  getErrorCode,
  runWithErrorCode,
  type AppErrorCode,
  type PickedFile,
} from '../../services/index.ts';
import {
  createAccountThunk,
  readDocument,
  runWithStorageLock,
  type AccountContext,
} from '../account-context.ts';
import { batchChanged } from '../activity-slice.ts';
import { getStagingPath, writeLocalFiles } from '../archive/local-files.ts';
import { appendUpdate, createLocalDraft, type OutboxEntry } from '../data/outbox-entry.ts';
import { getPartition } from '../data/records.ts';
import { createReceiptEntry } from '../receipts/edit-receipt.ts';
import { loadScopes } from '../records/load-scopes.ts';
import { commitEntries } from '../records/outbox.ts';
import { selectView } from '../records/record-selectors.ts';
import { createWriteThunk } from '../records/record-thunks.ts';
import type { AppThunk } from '../state.ts';
import { requestSync, startExtractions } from '../sync/scheduler.ts';
import { selectIsServerReachable } from '../sync/sync-selectors.ts';
import { selectBatchReceiptIds } from './capture-selectors.ts';
import { inspectFiles, prepareFiles, type PreparedFile } from './prepare-files.ts';

interface CaptureTarget {
  businessId: string;
  form: ReceiptForm;
  period: Period;
}

export interface CaptureRequest extends CaptureTarget {
  /** The files of each receipt: its photos in order, or one PDF or XML file. */
  receipts: PickedFile[][];
}

export type CaptureResult =
  | { status: 'captured'; receiptId: string }
  /** `receiptId` is the receipt of this business that already has the same file. */
  | { status: 'duplicate'; receiptId: string }
  | { status: 'rejected'; errorCode: AppErrorCode };

/** The receipt is written last. Until then its files count as orphans, which get purged. */
async function storeCapture(
  context: AccountContext,
  entry: OutboxEntry,
  files: PreparedFile[],
): Promise<void> {
  const { record } = entry.base;
  const staged = files.map(({ extension, bytes }, fileIndex) => ({
    path: getStagingPath(context.userId, record.id, fileIndex, extension),
    bytes,
  }));
  const localFiles = {
    paths: staged.map(({ path }) => path),
    pages: [],
    orphanedAt: record.createdAt,
  };
  await writeLocalFiles(context, getPartition(record), record.id, localFiles);
  await runWithErrorCode('storage_write_failed', async () => {
    for (const { path, bytes } of staged) await context.services.archive.writeFile(path, bytes);
  });
  await commitEntries(context, [entry]);
}

async function captureReceipt(
  context: AccountContext,
  target: CaptureTarget,
  files: PickedFile[],
): Promise<CaptureResult> {
  const { pickedFiles } = context.services;
  const inspected = await inspectFiles(pickedFiles, files);
  const { fileHash, sourceType } = inspected;
  const findDuplicate = (): CaptureResult | undefined => {
    const { receipts } = selectView(context.getState(), target.businessId);
    const original = receipts.find((receipt) => receipt.fileHash === fileHash);
    return original && { status: 'duplicate', receiptId: original.id };
  };
  const knownDuplicate = findDuplicate();
  if (knownDuplicate) return knownDuplicate;

  const prepared = await prepareFiles(pickedFiles, inspected);
  return runWithStorageLock(context, async () => {
    const concurrentDuplicate = findDuplicate();
    if (concurrentDuplicate) return concurrentDuplicate;
    const entry = createReceiptEntry(context, {
      ...target,
      fileHash,
      sourceType,
      awaiting: 'extraction',
    });
    await storeCapture(context, { ...entry, localDraft: createLocalDraft('queued') }, prepared);
    return { status: 'captured', receiptId: entry.base.record.id };
  });
}

/** Stores each receipt durably and queues its extraction. Resolves to one result for each. */
export function captureReceipts(request: CaptureRequest): AppThunk<Promise<CaptureResult[]>> {
  const { receipts, ...target } = request;
  return createAccountThunk(async (context) => {
    const { services, dispatch, getState } = context;
    if (receipts.length > LIMITS.filesPerBatch) {
      const message = `Expected at most ${LIMITS.filesPerBatch} receipts, got ${receipts.length}`;
      throw new AppError('invalid_request', message);
    }
    await loadScopes(context, [target.businessId]);
    dispatch(batchChanged(selectBatchReceiptIds(getState())));

    const results: CaptureResult[] = [];
    for (const files of receipts) {
      const result = await captureReceipt(context, target, files).catch(
        (error: unknown): CaptureResult => ({ status: 'rejected', errorCode: getErrorCode(error) }),
      );
      results.push(result);
      if (result.status === 'rejected') continue;
      // A temporary copy that cannot be deleted is left for the system to purge.
      await Promise.allSettled(files.map((file) => services.pickedFiles.deleteTemporaryCopy(file)));
      if (result.status === 'duplicate') continue;
      dispatch(batchChanged([...getState().activity.batchReceiptIds, result.receiptId]));
      if (selectIsServerReachable(getState())) startExtractions(context);
      else requestSync(context);
    }
    return results;
  });
}

/** Queues a failed extraction again. What the user has typed since is kept. */
export function retryExtraction(receiptId: string): AppThunk {
  return createWriteThunk(async (context) => {
    const entry = await readDocument(context, 'outbox', receiptId);
    if (entry?.localDraft?.extractionStatus !== 'failed') return;
    const localDraft = { ...createLocalDraft('queued'), typedFields: entry.localDraft.typedFields };
    const queued = appendUpdate(entry, { awaiting: 'extraction' }, context.services.createId());
    await commitEntries(context, [{ ...queued, localDraft }]);
  });
}
