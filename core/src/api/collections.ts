import * as z from 'zod';
import { validatedReceiptSchema } from '../receipts/issue.ts';
import { receiptInputSchema, receiptPatchSchema } from '../receipts/receipt.ts';
import { businessInputSchema, businessPatchSchema, businessSchema } from '../records/business.ts';
import { consumerTotalPatchSchema, consumerTotalSchema } from '../records/consumer-total.ts';
import { exportJobPatchSchema, exportJobSchema } from '../records/export-job.ts';
import { voidedNcfPatchSchema, voidedNcfSchema } from '../records/voided-ncf.ts';
import { timestampSchema } from '../values/day.ts';
import { periodSchema } from '../values/period.ts';
import { taxIdTypeSchema } from '../values/tax-id.ts';
import { idSchema } from '../values/text.ts';

const serverFields = {
  /** The account's write counter at the record's last change. */
  revision: z.int(),
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
};

/**
 * The synchronized collections. Each has `GET path`, `POST path` (`input`), and `GET`, `PUT`
 * (`patch`) and `DELETE` on `path/:id`. Every write answers with the `resource` as it now stands.
 */
export const COLLECTIONS = {
  businesses: {
    path: '/businesses',
    input: businessInputSchema,
    patch: businessPatchSchema,
    resource: businessSchema.extend({
      ownerUserId: idSchema,
      taxIdType: taxIdTypeSchema,
      ...serverFields,
    }),
  },
  receipts: {
    path: '/receipts',
    input: receiptInputSchema,
    patch: receiptPatchSchema,
    resource: validatedReceiptSchema.extend(serverFields),
  },
  voidedNcfs: {
    path: '/voided-ncfs',
    input: voidedNcfSchema,
    patch: voidedNcfPatchSchema,
    resource: voidedNcfSchema.extend(serverFields),
  },
  consumerTotals: {
    path: '/consumer-totals',
    input: consumerTotalSchema,
    patch: consumerTotalPatchSchema,
    resource: consumerTotalSchema.extend(serverFields),
  },
  exportJobs: {
    path: '/export-jobs',
    input: exportJobSchema,
    patch: exportJobPatchSchema,
    resource: exportJobSchema.extend(serverFields),
  },
} as const;

export type CollectionName = keyof typeof COLLECTIONS;
export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

type Schemas<Name extends CollectionName> = (typeof COLLECTIONS)[Name];
export type ResourceInput<Name extends CollectionName> = z.infer<Schemas<Name>['input']>;
export type ResourcePatch<Name extends CollectionName> = z.infer<Schemas<Name>['patch']>;
export type Resource<Name extends CollectionName> = z.infer<Schemas<Name>['resource']>;

/** A write that repeats a key changes nothing, so a retry cannot undo a later write. */
export const writeHeadersSchema = z.looseObject({ 'idempotency-key': idSchema.optional() });

export const deleteQuerySchema = z.object({
  /** The last revision that the caller saw. A record that changed since is kept. */
  revision: z.coerce.number().int().min(0).optional(),
});

export const listQuerySchema = z.object({
  businessId: idSchema,
  period: periodSchema.optional(),
  cursor: idSchema.optional(),
});
