import {
  applyReceiptPatch,
  buildReceipt,
  clearStaleRate,
  invoiceAmountsSchema,
  type Receipt,
  type ReceiptInput,
  type ReceiptPatch,
} from '@cuadre/core';
import type { AccountContext } from '../account-context.ts';
import { chooseFilePath } from '../archive/archive-names.ts';
import {
  appendUpdate,
  getLocalReceipt,
  type OutboxEntry,
  type Patch,
} from '../data/outbox-entry.ts';
import { findRatePatch } from '../rates/cached-rates.ts';
import {
  createEntryForNewRecord,
  createIdentity,
  getChangedFields,
  omitUndefined,
  parseRecord,
} from '../records/outbox.ts';

export type NewReceipt = Omit<ReceiptInput, 'id' | 'createdAt'>;
export type ReceiptEdit = Omit<ReceiptPatch, 'fieldEvidence' | 'filePath'>;

export function createReceiptEntry(
  context: AccountContext,
  fields: NewReceipt,
  batchIndex = 0,
): OutboxEntry {
  const receipt = buildReceipt({ ...fields, ...createIdentity(context, batchIndex) });
  const ratePatch = findRatePatch(context.getState(), receipt);
  return createEntryForNewRecord(context, 'receipts', buildReceipt({ ...receipt, ...ratePatch }));
}

/**
 * A change of form or currency turns derived amounts into stored ones. They stay in the patch even
 * when equal, because the outbox may merge it with the update that derived them.
 */
function createOutboxPatch(before: Receipt, requested: ReceiptPatch): Patch {
  const after = parseRecord('receipts', applyReceiptPatch(before, requested));
  const patch = getChangedFields(before, after, Object.keys(requested));
  if (!('form' in patch || 'currency' in patch)) return patch;
  return { ...patch, ...invoiceAmountsSchema.partial().parse(requested) };
}

/** The currency that comes with a change of form is a default, which a reading may replace. */
function listTypedFields(patch: Patch): string[] {
  const fields = Object.keys(patch);
  return 'form' in patch ? fields.filter((field) => field !== 'currency') : fields;
}

function editEntry(
  context: AccountContext,
  entry: OutboxEntry,
  edit: ReceiptPatch,
  usedPaths: Set<string | null>,
): OutboxEntry | null {
  const before = getLocalReceipt(entry);
  const fullEdit = clearStaleRate(before, edit);
  const edited = applyReceiptPatch(before, fullEdit);
  const filePath = chooseFilePath(edited, usedPaths);
  usedPaths.add(filePath);
  const ratePatch = edited.exchangeRate === null ? findRatePatch(context.getState(), edited) : null;
  const { fieldEvidence, ...requested } = { ...fullEdit, ...ratePatch, filePath };
  const patch = createOutboxPatch(before, requested);
  if (Object.keys(patch).length === 0) return null;

  const updated = appendUpdate(entry, patch, context.services.createId());
  const { localDraft } = entry;
  // The edit may have removed the cause of a refusal, and saving releases a local draft.
  if (localDraft === null || edited.awaiting === null) {
    const isStillOverQuota = entry.refusalCode === 'quota_exceeded' && !('businessId' in patch);
    return {
      ...updated,
      localDraft: null,
      refusalCode: isStillOverQuota ? 'quota_exceeded' : null,
    };
  }
  const typedFields = [...new Set([...localDraft.typedFields, ...listTypedFields(patch)])];
  return { ...updated, localDraft: { ...localDraft, typedFields } };
}

/** Applies `edit` with the file name and rate that follow from it. Returns the changed entries. */
export function editReceiptEntries(
  context: AccountContext,
  entries: OutboxEntry[],
  edit: ReceiptEdit,
): OutboxEntry[] {
  const receipts = Object.values(context.getState().data.views).flatMap((view) => view.receipts);
  const usedPaths = new Set(receipts.map(({ filePath }) => filePath));
  return entries
    .map((entry) => editEntry(context, entry, omitUndefined(edit), usedPaths))
    .filter((entry) => entry !== null);
}
