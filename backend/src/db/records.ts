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
import {
  createColumnPlaceholders,
  definePreparedQuery,
  type PlaceholderValues,
} from './prepared-query.ts';
import { businesses } from './schema/businesses.ts';
import { consumerTotals } from './schema/consumer-totals.ts';
import { exportJobs } from './schema/export-jobs.ts';
import { receipts } from './schema/receipts.ts';
import { users } from './schema/users.ts';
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

/** Every query on a record table goes through this filter. */
export function buildOwnerFilter(table: RecordTable, filter?: SQL): SQL | undefined {
  return and(eq(table.userId, sql.placeholder('userId')), filter);
}

/** Defines a query on one collection for the records that `scope.userId` owns. */
export function defineRecordQuery<Name extends CollectionName>(
  name: Name,
  filter: SQL | undefined,
): (scope: OwnerScope, values?: PlaceholderValues) => Promise<RecordRow<Name>[]> {
  const table: RecordTable = RECORD_TABLES[name];
  const { id, userId, fields, revision, updatedAt, deletedAt } = table;
  const selectRows = definePreparedQuery((executor) =>
    executor
      .select({ id, userId, fields, revision, updatedAt, deletedAt })
      .from(table)
      .where(buildOwnerFilter(table, filter))
      .orderBy(id),
  );
  return async (scope, values) => {
    const rows = await selectRows(scope.executor, { ...values, userId: scope.userId });
    // `fields` is jsonb that only `upsertRecord` writes.
    return rows as RecordRow<Name>[];
  };
}

/** Defines the same query on every collection. */
function defineCollectionQueries<Query>(
  defineQuery: (name: CollectionName) => Query,
): Record<CollectionName, Query> {
  const entries = COLLECTION_NAMES.map((name) => [name, defineQuery(name)]);
  return Object.fromEntries(entries) as Record<CollectionName, Query>;
}

const QUERIES_BY_ID = defineCollectionQueries((name) =>
  defineRecordQuery(name, eq(RECORD_TABLES[name].id, sql.placeholder('id'))),
);

/** Returns a deleted record too. */
export async function findRecord<Name extends CollectionName>(
  scope: OwnerScope,
  name: Name,
  id: string,
): Promise<RecordRow<Name> | undefined> {
  const [row] = await QUERIES_BY_ID[name](scope, { id });
  return row as RecordRow<Name> | undefined;
}

const UPSERT_QUERIES = defineCollectionQueries((name) =>
  definePreparedQuery((executor) => {
    const table = RECORD_TABLES[name];
    const changes = createColumnPlaceholders(['fields', 'revision', 'updatedAt', 'deletedAt']);
    const updateOwner = executor
      .update(users)
      .set({ revision: changes.revision })
      .where(eq(users.id, sql.placeholder('userId')));
    return executor
      .with(executor.$with('updated_owner').as(updateOwner))
      .insert(table)
      .values({ ...createColumnPlaceholders(['id', 'userId']), ...changes })
      .onConflictDoUpdate({ target: table.id, set: changes, setWhere: buildOwnerFilter(table) });
  }),
);

/**
 * Stores `row`, and its revision as the owner's latest. Returns false when `row.id` belongs to
 * another user: the caller must then roll its transaction back.
 */
export async function upsertRecord(
  transaction: Executor,
  name: CollectionName,
  row: RecordRow<CollectionName>,
): Promise<boolean> {
  const result = await UPSERT_QUERIES[name](transaction, { ...row });
  return result.rowCount === 1;
}
