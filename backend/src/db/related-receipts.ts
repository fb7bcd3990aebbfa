import type { Receipt } from '@cuadre/core';
import { and, eq, isNull, sql, type Column, type SQL } from 'drizzle-orm';
import { definePreparedQuery } from './prepared-query.ts';
import { buildOwnerFilter, type OwnerScope } from './records.ts';
import { receipts } from './schema/receipts.ts';

interface ReceiptLookup {
  businessId: string;
  ncfs: string[];
  documentKeys: string[];
  excludedIds: string[];
}

// OFFSET 0 keeps one index lookup for each key. Given `= any(keys)`, PostgreSQL assumes an account
// of average size, and scans all of a large one.
function buildKeyLookup(column: Column, keysPlaceholder: keyof ReceiptLookup): SQL {
  const filter = and(
    eq(receipts.businessId, sql.placeholder('businessId')),
    eq(column, sql`keys.key`),
    isNull(receipts.deletedAt),
    sql`${receipts.id} <> all(${sql.placeholder('excludedIds')})`,
  );
  return sql`
    select fields
    from (select distinct unnest(${sql.placeholder(keysPlaceholder)}::text[]) as key) as keys,
      lateral (select fields from ${receipts} where ${buildOwnerFilter(receipts, filter)} offset 0) as matches`;
}

const selectMatches = definePreparedQuery((executor) =>
  executor.select({ fields: sql<Receipt>`fields` }).from(sql`(
    ${buildKeyLookup(receipts.ncf, 'ncfs')} union ${buildKeyLookup(receipts.documentKey, 'documentKeys')}
  ) as related`),
);

/** Returns the business's active receipts that have one of `ncfs` or of `documentKeys`. */
export async function findReceiptsByKeys(
  { executor, userId }: OwnerScope,
  lookup: ReceiptLookup,
): Promise<Receipt[]> {
  const rows = await selectMatches(executor, { ...lookup, userId });
  return rows.map((row) => row.fields);
}
