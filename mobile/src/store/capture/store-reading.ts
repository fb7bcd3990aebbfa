import {
  applyReading,
  applyReceiptPatch,
  clearStaleRate,
  isChargeableReading,
  type Reading,
  type Receipt,
} from '@cuadre/core';
import { toByteArray } from 'base64-js';
import { AppError, runWithErrorCode } from '../../services/index.ts';
import { readDocument, writeDocuments, type AccountContext } from '../account-context.ts';
import { getStagingDirectory, readLocalFiles, writeLocalFiles } from '../archive/local-files.ts';
import { selectBusiness } from '../businesses/business-selectors.ts';
import type { LocalFiles } from '../data/documents.ts';
import { getLocalReceipt } from '../data/outbox-entry.ts';
import { getPartition } from '../data/records.ts';
import { createChargeDocuments } from '../quota/usage.ts';
import { findRatePatch } from '../rates/cached-rates.ts';
import { readScope } from '../records/load-scopes.ts';
import { createEntryDocument } from '../records/outbox.ts';
import { selectView } from '../records/record-selectors.ts';

async function storePages(
  context: AccountContext,
  receipt: Receipt,
  reading: Reading,
): Promise<void> {
  const files = await readLocalFiles(context, receipt);
  if (!files) return;
  const directory = getStagingDirectory(context.userId, receipt.id);
  const pages: LocalFiles['pages'] = [];
  for (const [pageIndex, { rotation, image }] of reading.pages.entries()) {
    const previewPath = `${directory}/page-${pageIndex + 1}.jpg`;
    if (image) await context.services.archive.writeFile(previewPath, toByteArray(image));
    pages.push({ rotation, previewPath: image ? previewPath : null });
  }
  await writeLocalFiles(context, getPartition(receipt), receipt.id, { ...files, pages });
}

async function prefillReceipt(
  context: AccountContext,
  receipt: Receipt,
  reading: Reading,
  typedFields: string[],
): Promise<Receipt> {
  await readScope(context, receipt.businessId);
  const state = context.getState();
  const business = selectBusiness(state, receipt.businessId);
  if (!business) throw new AppError('not_found', `Business ${receipt.businessId} was deleted`);
  const previousReceipts = selectView(state, business.id).receipts;
  const patch = applyReading({ receipt, reading, business, previousReceipts, typedFields });
  const prefilled = applyReceiptPatch(receipt, clearStaleRate(receipt, patch));
  return applyReceiptPatch(prefilled, findRatePatch(state, prefilled) ?? {});
}

/** Prefills the draft and releases it to the server. Requires the storage lock. */
export async function storeReading(
  context: AccountContext,
  sentReceipt: Receipt,
  reading: Reading,
): Promise<void> {
  await runWithErrorCode('storage_write_failed', () => storePages(context, sentReceipt, reading));
  if (!isChargeableReading(reading)) throw new AppError('not_an_invoice', 'The reading is empty');
  const entry = await readDocument(context, 'outbox', sentReceipt.id);
  // A receipt that the user saved or discarded while it was being read stays as it is.
  if (!entry?.localDraft) return;
  const { typedFields } = entry.localDraft;
  const record = await prefillReceipt(context, getLocalReceipt(entry), reading, typedFields);
  const base = { ...entry.base, record };
  await writeDocuments(context, [
    createEntryDocument({ ...entry, base, localDraft: null, isCharged: true }),
    ...(await createChargeDocuments(context, record.businessId)),
  ]);
}
