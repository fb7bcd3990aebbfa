import {
  applyReceiptPatch,
  buildReceipt,
  createValidationContext,
  getDocumentKey,
  getToday,
  receiptSchema,
  validateReceipt,
  type Receipt,
  type Resource,
} from '@cuadre/core';
import type { RecordRow } from '../../db/records.ts';
import { findReceiptsByKeys } from '../../db/related-receipts.ts';
import { parseRequestData } from '../../lib/parse-request.ts';
import type { AccountScope } from '../account-scope.ts';
import { findBusiness, getActiveBusiness } from '../businesses.ts';
import { claimQuota, moveClaims } from '../quota/claims.ts';
import { addServerFields, type Collection } from './collection.ts';

// Valid input can derive an invalid field: a foreign amount times its rate may exceed the maximum.
function parseDerivedReceipt(receipt: Receipt): Receipt {
  return parseRequestData(receiptSchema, receipt);
}

/** Returns the other receipts that the rules compare with `subjects`. */
function findRelatedReceipts(
  scope: AccountScope,
  businessId: string,
  subjects: Receipt[],
): Promise<Receipt[]> {
  const documentKeys = subjects.flatMap((receipt) => getDocumentKey(receipt) ?? []);
  const ncfs = subjects
    .flatMap(({ ncf, modifiedNcf }) => [ncf, modifiedNcf])
    .filter((ncf) => ncf !== null)
    // A 609 without a `documentNumber` has its NCF as its key.
    .concat(documentKeys);
  const excludedIds = subjects.map((receipt) => receipt.id);
  return findReceiptsByKeys(scope, { businessId, ncfs, documentKeys, excludedIds });
}

/** Derives `status` and `issues`. All of `rows` must belong to one business. */
async function buildReceiptResources(
  scope: AccountScope,
  rows: RecordRow<'receipts'>[],
): Promise<Resource<'receipts'>[]> {
  const subjects = rows.map((row) => row.fields);
  const businessId = subjects[0]?.businessId;
  if (!businessId) return [];
  const business = await findBusiness(scope, businessId);
  if (!business) return [];

  const validationContext = createValidationContext({
    business: business.fields,
    receipts: [...subjects, ...(await findRelatedReceipts(scope, businessId, subjects))],
    today: getToday(scope.now),
  });
  return rows.map((row) => addServerFields(row, validateReceipt(row.fields, validationContext)));
}

export const receiptCollection: Collection<'receipts'> = {
  buildFields: (input, now) =>
    parseDerivedReceipt(buildReceipt({ createdAt: now.toISOString(), ...input })),
  applyPatch: (fields, patch) => parseDerivedReceipt(applyReceiptPatch(fields, patch)),
  async authorizeWrite(scope, next, previous) {
    const business = await getActiveBusiness(scope, next.fields.businessId);
    if (previous?.fields.businessId === business.id) return;

    if (previous) await getActiveBusiness(scope, previous.fields.businessId);
    // A new receipt has claims too, when it was read under another business before being saved.
    await moveClaims(scope, business, next.id);
    if (!previous) {
      await claimQuota(scope, business, { receiptId: next.id, filesHash: null, expiresAt: null });
    }
  },
  buildResources: buildReceiptResources,
};
