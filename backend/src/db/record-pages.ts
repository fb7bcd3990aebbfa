import type { CollectionName } from '@cuadre/core';
import { and, between, gte, sql, type SQL } from 'drizzle-orm';
import { definePreparedQuery, type PlaceholderValues } from './prepared-query.ts';
import {
  buildOwnerFilter,
  defineRecordQuery,
  RECORD_TABLES,
  type OwnerScope,
  type RecordRow,
  type RecordTable,
  type SortKey,
} from './records.ts';

const MAX_PAGE_RECORDS = 300;
// One export job can be as large as the JSON body limit, so a count alone does not bound memory.
const MAX_PAGE_BYTES = 1024 * 1024;

const MIN_UUID = '00000000-0000-0000-0000-000000000000';
const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

interface RecordPage<Name extends CollectionName> {
  rows: RecordRow<Name>[];
  /** The first id of the next page. */
  nextCursor: string | undefined;
}

/** Defines a query for the first sort key, over all of `tables`, that does not fit in one page. */
export function defineNextPageKeyQuery(
  tables: RecordTable[],
  buildFilter: (table: RecordTable) => SQL | undefined,
  orderBy: SortKey,
): (scope: OwnerScope, values: PlaceholderValues) => Promise<string | undefined> {
  const candidates = tables.map(
    (table) => sql`(
      select ${table[orderBy]} as key, ${table.byteCount} from ${table}
      where ${buildOwnerFilter(table, buildFilter(table))}
      order by key limit ${MAX_PAGE_RECORDS + 1})`,
  );
  const offsets = sql`(
    select key, count(*) over earlier as record_offset, sum(byte_count) over earlier as byte_offset
    from (${sql.join(candidates, sql` union all `)}) as candidates
    window earlier as (order by key rows between unbounded preceding and 1 preceding)
  ) as offsets`;
  const selectKeys = definePreparedQuery((executor) =>
    executor
      .select({ key: sql<string>`key` })
      .from(offsets)
      .where(sql`record_offset >= ${MAX_PAGE_RECORDS} or byte_offset >= ${MAX_PAGE_BYTES}`)
      .orderBy(sql`key`)
      .limit(1),
  );
  return async ({ executor, userId }, values) => {
    const [row] = await selectKeys(executor, { ...values, userId });
    return row?.key;
  };
}

/** Defines a query for one page of the records that match `filter`, in the order of their ids. */
export function definePageQuery<Name extends CollectionName>(
  name: Name,
  filter?: SQL,
): (scope: OwnerScope, cursor?: string, values?: PlaceholderValues) => Promise<RecordPage<Name>> {
  const table: RecordTable = RECORD_TABLES[name];
  const fromFirstId = and(filter, gte(table.id, sql.placeholder('firstId')));
  const inIdRange = and(
    filter,
    between(table.id, sql.placeholder('firstId'), sql.placeholder('lastId')),
  );
  const findNextCursor = defineNextPageKeyQuery([table], () => fromFirstId, 'id');
  const selectIdRange = defineRecordQuery(name, inIdRange);

  return async (scope, firstId = MIN_UUID, values) => {
    const nextCursor = await findNextCursor(scope, { ...values, firstId });
    const rows = await selectIdRange(scope, { ...values, firstId, lastId: nextCursor ?? MAX_UUID });
    return { rows: rows.filter((row) => row.id !== nextCursor), nextCursor };
  };
}
