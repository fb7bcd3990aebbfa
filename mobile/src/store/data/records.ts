import {
  businessSchema,
  consumerTotalSchema,
  exportJobSchema,
  receiptSchema,
  voidedNcfSchema,
  type CollectionName,
  type Receipt,
} from '@cuadre/core';
import type * as z from 'zod';

/** The records without the fields that the server adds. */
export const RECORD_SCHEMAS = {
  businesses: businessSchema,
  receipts: receiptSchema,
  voidedNcfs: voidedNcfSchema,
  consumerTotals: consumerTotalSchema,
  exportJobs: exportJobSchema,
} satisfies Record<CollectionName, z.ZodType>;

export type RecordOf<Name extends CollectionName> = z.infer<(typeof RECORD_SCHEMAS)[Name]>;
export type AnyRecord = RecordOf<CollectionName>;

export interface VersionedRecord {
  collection: CollectionName;
  /** The server's revision of `record`, or 0 if the server has not confirmed it yet. */
  revision: number;
  record: AnyRecord;
}

/** Records are loaded by scope: a business id, or this one for the businesses themselves. */
export const ACCOUNT_SCOPE = 'account';

const PAGES_PER_MONTH = 8;

export function isReceipt(record: AnyRecord): record is Receipt {
  return 'awaiting' in record;
}

export function getScope(record: AnyRecord): string {
  return 'businessId' in record ? record.businessId : ACCOUNT_SCOPE;
}

/** Depends on immutable fields only. The monthly quota bounds the receipts of one partition. */
export function getPartition({ id, createdAt }: Pick<AnyRecord, 'id' | 'createdAt'>): string {
  const pageIndex = Number.parseInt(id.slice(-1), 16) % PAGES_PER_MONTH;
  return `${createdAt.slice(0, 7)}-${pageIndex}`;
}

/** Returns the name, within a scope, of the page that stores a record. */
export function getPageName({ collection, record }: VersionedRecord): string {
  const canBeLarge = collection === 'exportJobs' || collection === 'consumerTotals';
  return `${collection}.${canBeLarge ? record.id : getPartition(record)}`;
}

export function compareByCreation(first: AnyRecord, second: AnyRecord): number {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}
