import { COLLECTION_NAMES, type Changes, type CollectionName } from '@cuadre/core';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { getFirstRow } from '../../db/database.ts';
import { RECORD_TABLES, selectRecords, type RecordRow } from '../../db/records.ts';
import { users } from '../../db/schema/users.ts';
import { runWithAccountSnapshot, type AccountScope } from '../account-scope.ts';
import { listCurrentUsage } from '../quota/usage.ts';
import { serializeUser } from '../users.ts';
import { serializeBusiness } from './business-collection.ts';
import { serializeRecord } from './collection.ts';
import { SERVER_COLLECTIONS } from './collections.ts';

/** Returns the highest revision up to which no collection exceeds its page size. */
async function findLastRevision(
  { executor, userId }: AccountScope,
  cursor: number,
): Promise<number> {
  const lastRevisionQueries = COLLECTION_NAMES.map((name) => {
    const table = RECORD_TABLES[name];
    return executor
      .select({ revision: table.revision })
      .from(table)
      .where(and(eq(table.userId, userId), gt(table.revision, cursor)))
      .orderBy(table.revision)
      .offset(SERVER_COLLECTIONS[name].pageSize - 1)
      .limit(1);
  });
  // LEAST ignores the NULL of a collection that does not fill a page.
  const revision = sql`least(${sql.join([users.revision, ...lastRevisionQueries], sql`, `)})`;
  const rows = await executor
    .select({ revision: revision.mapWith(Number) })
    .from(users)
    .where(eq(users.id, userId));
  return getFirstRow(rows).revision;
}

export function getChanges(context: Context, userId: string, cursor: number): Promise<Changes> {
  return runWithAccountSnapshot(context, userId, async (scope, user) => {
    const isUpToDate = cursor >= user.revision;
    const lastRevision = isUpToDate ? user.revision : await findLastRevision(scope, cursor);

    async function selectChanged<Name extends CollectionName>(
      name: Name,
    ): Promise<RecordRow<Name>[]> {
      if (isUpToDate) return [];
      const { revision } = RECORD_TABLES[name];
      return selectRecords(scope.executor, name, {
        userId,
        where: and(gt(revision, cursor), lte(revision, lastRevision)),
        page: { orderBy: 'revision', size: SERVER_COLLECTIONS[name].pageSize },
      });
    }

    return {
      businesses: (await selectChanged('businesses')).map(serializeBusiness),
      receipts: (await selectChanged('receipts')).map(serializeRecord),
      voidedNcfs: (await selectChanged('voidedNcfs')).map(serializeRecord),
      consumerTotals: (await selectChanged('consumerTotals')).map(serializeRecord),
      exportJobs: (await selectChanged('exportJobs')).map(serializeRecord),
      user: serializeUser(user),
      usage: await listCurrentUsage(scope),
      cursor: lastRevision,
      hasMore: lastRevision < user.revision,
    };
  });
}
