import {
  COLLECTION_NAMES,
  type Business,
  type CollectionName,
  type ConsumerTotal,
  type ExportJob,
  type Receipt,
  type VoidedNcf,
} from '@cuadre/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from './database.ts';
import { definePreparedQuery, type PlaceholderValues } from './prepared-query.ts';
import { businesses } from './schema/businesses.ts';
import { consumerTotals } from './schema/consumer-totals.ts';
import { exportJobs } from './schema/export-jobs.ts';
import { receipts } from './schema/receipts.ts';
import { voidedNcfs } from './schema/voided-ncfs.ts';

export const RECORD_TABLES = { businesses, receipts, voidedNcfs, consumerTotals, exportJobs };

export interface RecordFields {
  businesses: Business;
  receipts: Receipt;
  voidedNcfs: VoidedNcf;
  consumerTotals: ConsumerTotal;
  exportJobs: ExportJob;
}

export interface RecordRow<Name extends CollectionName> {
  id: string;
  userId: string;
  fields: RecordFields[Name];
  revision: number;
  updatedAt: Date;
  deletedAt: Date | null;
}

export interface OwnerScope {
  executor: Executor;
  userId: string;
}

export type RecordTable = (typeof RECORD_TABLES)[CollectionName];
export type SortKey = 'id' | 'revision';

/** Every read of a record table goes through this filter. */
export function buildOwnerFilter(table: RecordTable, filter: SQL | undefined): SQL | undefined {
  return and(eq(table.userId, sql.placeholder('userId')), filter);
}

/** Defines a query on one collection for the records that `scope.userId` owns. */
export function defineRecordQuery<Name extends CollectionName>(
  name: Name,
  filter: SQL | undefined,
  orderBy: SortKey = 'id',
): (scope: OwnerScope, values?: PlaceholderValues) => Promise<RecordRow<Name>[]> {
  const table: RecordTable = RECORD_TABLES[name];
  const { id, userId, fields, revision, updatedAt, deletedAt } = table;
  const selectRows = definePreparedQuery((executor) =>
    executor
      .select({ id, userId, fields, revision, updatedAt, deletedAt })
      .from(table)
      .where(buildOwnerFilter(table, filter))
      .orderBy(table[orderBy]),
  );
  return async (scope, values) => {
    const rows = await selectRows(scope.executor, { ...values, userId: scope.userId });
    // `fields` is jsonb that only `upsertRecord` writes.
    return rows as RecordRow<Name>[];
  };
}

type CollectionQueries = { [Name in CollectionName]: ReturnType<typeof defineRecordQuery<Name>> };

/** Defines the same query on every collection. */
export function defineCollectionQueries(
  buildFilter: (table: RecordTable) => SQL | undefined,
  orderBy?: SortKey,
): CollectionQueries {
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      name,
      defineRecordQuery(name, buildFilter(RECORD_TABLES[name]), orderBy),
    ]),
  ) as CollectionQueries;
}

const QUERIES_BY_ID = defineCollectionQueries((table) => eq(table.id, sql.placeholder('id')));

/** Returns a deleted record too. */
export async function findRecord<Name extends CollectionName>(
  scope: OwnerScope,
  name: Name,
  id: string,
): Promise<RecordRow<Name> | undefined> {
  const [row] = await QUERIES_BY_ID[name](scope, { id });
  return row;
}

/** Returns false, and writes nothing, when `row.id` belongs to another user. */
export async function upsertRecord(
  executor: Executor,
  name: CollectionName,
  row: RecordRow<CollectionName>,
): Promise<boolean> {
  const table = RECORD_TABLES[name];
  const { id, userId, ...changes } = row;
  const result = await executor
    .insert(table)
    .values(row)
    .onConflictDoUpdate({ target: table.id, set: changes, setWhere: eq(table.userId, userId) });
  return result.rowCount === 1;
}
