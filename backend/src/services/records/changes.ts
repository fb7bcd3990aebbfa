import type { Changes, CollectionName } from '@cuadre/core';
import { and, gt, lte, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { defineNextPageKeyQuery } from '../../db/record-pages.ts';
import { defineCollectionQueries, RECORD_TABLES, type RecordRow } from '../../db/records.ts';
import { runWithAccountSnapshot } from '../account-scope.ts';
import { listCurrentUsage } from '../quota/usage.ts';
import { serializeUser } from '../users.ts';
import { serializeBusiness } from './business-collection.ts';
import { serializeRecord } from './collection.ts';

const findNextPageRevision = defineNextPageKeyQuery(
  Object.values(RECORD_TABLES),
  ({ revision }) => gt(revision, sql.placeholder('cursor')),
  'revision',
);

const CHANGE_QUERIES = defineCollectionQueries(
  ({ revision }) =>
    and(gt(revision, sql.placeholder('cursor')), lte(revision, sql.placeholder('nextCursor'))),
  'revision',
);

export function getChanges(context: Context, userId: string, cursor: number): Promise<Changes> {
  return runWithAccountSnapshot(context, userId, async (scope, user) => {
    const isUpToDate = cursor >= user.revision;
    const nextPageRevision = isUpToDate ? undefined : await findNextPageRevision(scope, { cursor });
    const nextCursor = nextPageRevision ? Number(nextPageRevision) - 1 : user.revision;

    async function selectChanged<Name extends CollectionName>(
      name: Name,
    ): Promise<RecordRow<Name>[]> {
      return isUpToDate ? [] : CHANGE_QUERIES[name](scope, { cursor, nextCursor });
    }

    return {
      businesses: (await selectChanged('businesses')).map(serializeBusiness),
      receipts: (await selectChanged('receipts')).map(serializeRecord),
      voidedNcfs: (await selectChanged('voidedNcfs')).map(serializeRecord),
      consumerTotals: (await selectChanged('consumerTotals')).map(serializeRecord),
      exportJobs: (await selectChanged('exportJobs')).map(serializeRecord),
      user: serializeUser(user),
      usage: await listCurrentUsage(scope),
      cursor: nextCursor,
      hasMore: nextCursor < user.revision,
    };
  });
}
