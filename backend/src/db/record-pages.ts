import type { CollectionName } from '@cuadre/core';
import { and, gte, sql, type SQL } from 'drizzle-orm';
import { definePreparedQuery, type PlaceholderValues } from './prepared-query.ts';
import { buildOwnerFilter, RECORD_TABLES, type OwnerScope, type RecordRow } from './records.ts';

const MAX_PAGE_RECORDS = 300;
// One export job can be as large as the JSON body limit, so a count alone does not bound memory.
const MAX_PAGE_BYTES = 1024 * 1024;
// A literal, because PostgreSQL plans a statement again on each run when its LIMIT is a parameter.
const CANDIDATE_LIMIT = sql.raw(String(MAX_PAGE_RECORDS + 1));

const MIN_UUID = '00000000-0000-0000-0000-000000000000';

type SortColumn = 'id' | 'revision';

export interface PageRow<Name extends CollectionName> extends RecordRow<Name> {
  collection: Name;
}

interface RecordPage<Name extends CollectionName> {
  rows: PageRow<Name>[];
  /** The sort column's first value in the next page. */
  nextKey: string | null;
}

/** Selects the first records of each collection, with the count and size of those sorted earlier. */
function buildCandidates(names: CollectionName[], sortColumn: SortColumn, filter?: SQL): SQL {
  const selections = names.map((name) => {
    const table = RECORD_TABLES[name];
    const fromFirstKey = and(filter, gte(table[sortColumn], sql.placeholder('firstKey')));
    return sql`(
      select ${name}::text as collection, ${table[sortColumn]} as key,
        id, user_id, fields, revision, updated_at, deleted_at, byte_count
      from ${table} where ${buildOwnerFilter(table, fromFirstKey)}
      order by key limit ${CANDIDATE_LIMIT})`;
  });
  return sql`(
    select *, lead(key) over earlier as next_key, count(*) over earlier as record_offset,
      coalesce(sum(byte_count) over earlier, 0) as byte_offset
    from (${sql.join(selections, sql` union all `)}) as selections
    window earlier as (order by key rows between unbounded preceding and 1 preceding)
  ) as candidates`;
}

/**
 * Defines a query for the page that starts at `firstKey`, over all of the collections `names`. It is
 * one statement, so it reads one snapshot.
 */
export function definePageQuery<Name extends CollectionName>(
  names: Name[],
  sortColumn: SortColumn,
  filter?: SQL,
): (
  scope: OwnerScope,
  values: PlaceholderValues & { firstKey: string | number },
) => Promise<RecordPage<Name>> {
  const parseTimestamp = (text: string): Date => new Date(text);
  const selectRows = definePreparedQuery((executor) =>
    executor
      .select({
        collection: sql<Name>`collection`,
        id: sql<string>`id`,
        userId: sql<string>`user_id`,
        fields: sql<RecordRow<Name>['fields']>`fields`,
        revision: sql`revision`.mapWith(Number),
        updatedAt: sql`updated_at`.mapWith(parseTimestamp),
        deletedAt: sql`deleted_at`.mapWith(parseTimestamp),
        nextKey: sql<string | null>`next_key`,
      })
      .from(buildCandidates(names, sortColumn, filter))
      .where(sql`record_offset < ${MAX_PAGE_RECORDS} and byte_offset < ${MAX_PAGE_BYTES}`)
      .orderBy(sql`key`),
  );
  return async ({ executor, userId }, values) => {
    const rows = await selectRows(executor, { ...values, userId });
    return { rows, nextKey: rows.at(-1)?.nextKey ?? null };
  };
}

/** Defines a query for one page of the records that match `filter`, in the order of their ids. */
export function defineIdPageQuery<Name extends CollectionName>(
  name: Name,
  filter?: SQL,
): (
  scope: OwnerScope,
  firstId?: string | null,
  values?: PlaceholderValues,
) => Promise<RecordPage<Name>> {
  const selectPage = definePageQuery([name], 'id', filter);
  return (scope, firstId, values) =>
    selectPage(scope, { ...values, firstKey: firstId ?? MIN_UUID });
}
