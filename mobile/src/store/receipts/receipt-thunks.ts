import { AppError } from '../../services/index.ts';
import { readDocuments, type AccountContext } from '../account-context.ts';
import { deleteOrphanedFiles } from '../archive/local-files.ts';
import {
  appendUpdate,
  createLocalDraft,
  createRestoration,
  getLocalReceipt,
  type OutboxEntry,
} from '../data/outbox-entry.ts';
import { getPartition } from '../data/records.ts';
import { selectUsage } from '../quota/usage.ts';
import { readScope } from '../records/load-scopes.ts';
import { commitEntries } from '../records/outbox.ts';
import { createWriteThunk, queueDeletions } from '../records/record-thunks.ts';
import type { AppThunk } from '../state.ts';
import {
  createReceiptEntry,
  editReceiptEntries,
  type NewReceipt,
  type ReceiptEdit,
} from './edit-receipt.ts';
import { commitReceiptEntries, openReceiptEntries } from './receipt-entries.ts';

/** What `undoDeletion` needs. Screens only pass it on. */
export interface DeletionToken {
  entries: OutboxEntry[];
}

/**
 * Creates a receipt to enter by hand, and resolves to its id. It is stored only while it has an
 * entered field, and uses no quota until it is saved.
 */
export function createDraft(fields: NewReceipt): AppThunk<Promise<string>> {
  return createWriteThunk(async (context) => {
    const entry = createReceiptEntry(context, { ...fields, awaiting: 'review' });
    await commitReceiptEntries(context, [{ ...entry, localDraft: createLocalDraft(null) }]);
    return entry.base.record.id;
  });
}

/** Adds receipts that need no review, such as imported rows. Resolves to their ids. */
export function addReceipts(receipts: NewReceipt[]): AppThunk<Promise<string[]>> {
  return createWriteThunk(async (context) => {
    const entries = receipts.map((fields, index) => createReceiptEntry(context, fields, index));
    await commitEntries(context, entries);
    return entries.map(({ base }) => base.record.id);
  });
}

function assertQuotaForMove(
  context: AccountContext,
  entries: OutboxEntry[],
  businessId: string,
): void {
  const movedCount = entries.filter(
    (entry) => entry.localDraft === null && getLocalReceipt(entry).businessId !== businessId,
  ).length;
  if (movedCount > selectUsage(context.getState(), businessId).remaining) {
    throw new AppError('quota_exceeded', `The target business has no quota for ${movedCount} more`);
  }
}

export function updateReceipts(ids: string[], edit: ReceiptEdit): AppThunk {
  return createWriteThunk(async (context) => {
    const entries = await openReceiptEntries(context, ids);
    if (edit.businessId) {
      assertQuotaForMove(context, entries, edit.businessId);
      await readScope(context, edit.businessId);
    }
    await commitReceiptEntries(context, editReceiptEntries(context, entries, edit));
  });
}

export function updateReceipt(id: string, edit: ReceiptEdit): AppThunk {
  return updateReceipts([id], edit);
}

/** Marks drafts as reviewed, which moves their files to the archive. */
export function saveReceipts(ids: string[]): AppThunk {
  return updateReceipts(ids, { awaiting: null });
}

export function deleteReceipts(ids: string[]): AppThunk<Promise<DeletionToken>> {
  return createWriteThunk(async (context) => ({
    entries: await queueDeletions(context, 'receipts', ids),
  }));
}

export function undoDeletion({ entries }: DeletionToken): AppThunk {
  return createWriteThunk(async (context) => {
    const ids = entries.map(({ base }) => base.record.id);
    const storedEntries = await readDocuments(context, 'outbox', ids);
    const restored = entries.map((entry) => {
      const unsentDeletion = storedEntries.get(entry.base.record.id);
      const idempotencyKey = context.services.createId();
      // On the server, any update restores a deleted record.
      return unsentDeletion
        ? appendUpdate(unsentDeletion, {}, idempotencyKey)
        : createRestoration(entry, idempotencyKey);
    });
    await commitEntries(context, restored);
  });
}

/** Deletes a draft and its files. It cannot be undone. */
export function discardDraft(id: string): AppThunk {
  return createWriteThunk(async (context) => {
    for (const { base } of await queueDeletions(context, 'receipts', [id])) {
      await deleteOrphanedFiles(context, getPartition(base.record), id);
    }
  });
}
