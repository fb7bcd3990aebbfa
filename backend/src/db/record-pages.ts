import type { CollectionName } from '@cuadre/core';
import { and, eq, gte, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from './database.ts';
import { RECORD_TABLES, selectRecords, type RecordQuery, type RecordRow } from './records.ts';

const MAX_PAGE_RECORDS = 300;
// One export job can be as large as the JSON body limit, so a count alone does not bound memory.
const MAX_PAGE_BYTES = 1024 * 1024;

/** Selects the sort key and size of the records that could be in a page, and of one more. */
export function buildPageCandidates(
  name: CollectionName,
  { userId, where, orderBy = 'id' }: RecordQuery,
): SQL {
  const table = RECORD_TABLES[name];
  return sql`(
    select ${table[orderBy]} as key, ${table.byteCount} from ${table}
    where ${and(eq(table.userId, userId), where)} order by key limit ${MAX_PAGE_RECORDS + 1})`;
}

/** Returns the first sort key that does not fit in a page, or null when all of `candidates` fit. */
export async function findNextPageKey(
  executor: Executor,
  candidates: SQLWrapper[],
): Promise<string | null> {
  const { rows } = await executor.execute<{ key: string }>(sql`
    select key from (
      select key, count(*) over earlier as record_offset, sum(byte_count) over earlier as byte_offset
      from (${sql.join(candidates, sql` union all `)}) as candidates
      window earlier as (order by key rows between unbounded preceding and 1 preceding)
    ) as offsets
    where record_offset >= ${MAX_PAGE_RECORDS} or byte_offset >= ${MAX_PAGE_BYTES}
    order by key limit 1`);
  return rows[0]?.key ?? null;
}

/** Selects one page in the order of ids. A cursor is the first id of its page. */
export async function selectRecordPage<Name extends CollectionName>(
  executor: Executor,
  name: Name,
  { userId, where, cursor }: RecordQuery & { cursor?: string },
): Promise<{ rows: RecordRow<Name>[]; nextCursor: string | null }> {
  const { id } = RECORD_TABLES[name];
  const fromCursor = and(where, cursor ? gte(id, cursor) : undefined);
  const nextCursor = await findNextPageKey(executor, [
    buildPageCandidates(name, { userId, where: fromCursor }),
  ]);
  const inPage = and(fromCursor, nextCursor ? lt(id, nextCursor) : undefined);
  const rows = await selectRecords(executor, name, { userId, where: inPage, orderBy: 'id' });
  return { rows, nextCursor };
}
