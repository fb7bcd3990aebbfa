import type {
  Business,
  CollectionName,
  ConsumerTotal,
  ExportJob,
  Receipt,
  VoidedNcf,
} from '@cuadre/core';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Executor } from './database.ts';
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

export interface RecordQuery {
  userId: string;
  where?: SQL;
  orderBy?: 'id' | 'revision';
}

/** The only read of a record table, so every read is scoped to `userId`. */
export async function selectRecords<Name extends CollectionName>(
  executor: Executor,
  name: Name,
  { userId, where, orderBy }: RecordQuery,
): Promise<RecordRow<Name>[]> {
  const table = RECORD_TABLES[name as CollectionName];
  const { id, fields, revision, updatedAt, deletedAt } = table;
  const query = executor
    .select({ id, userId: table.userId, fields, revision, updatedAt, deletedAt })
    .from(table)
    .where(and(eq(table.userId, userId), where));
  const rows = await (orderBy ? query.orderBy(table[orderBy]) : query);
  // `fields` is jsonb that only `upsertRecord` writes.
  return rows as RecordRow<Name>[];
}

/** Returns a deleted record too. */
export async function findRecord<Name extends CollectionName>(
  executor: Executor,
  name: Name,
  { userId, id }: { userId: string; id: string },
): Promise<RecordRow<Name> | undefined> {
  const where = eq(RECORD_TABLES[name].id, id);
  const [row] = await selectRecords(executor, name, { userId, where });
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
