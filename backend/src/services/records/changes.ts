import { COLLECTION_NAMES, type Changes, type CollectionName } from '@cuadre/core';
import { and, gt, lte } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { buildPageCandidates, findNextPageKey } from '../../db/record-pages.ts';
import { RECORD_TABLES, selectRecords, type RecordRow } from '../../db/records.ts';
import { runWithAccountSnapshot, type AccountScope } from '../account-scope.ts';
import { listCurrentUsage } from '../quota/usage.ts';
import { serializeUser } from '../users.ts';
import { serializeBusiness } from './business-collection.ts';
import { serializeRecord } from './collection.ts';

/** Returns null when all of the changes after `cursor` fit in one page. */
async function findLastRevisionOfPage(
  { executor, userId }: AccountScope,
  cursor: number,
): Promise<number | null> {
  const candidates = COLLECTION_NAMES.map((name) => {
    const where = gt(RECORD_TABLES[name].revision, cursor);
    return buildPageCandidates(name, { userId, where, orderBy: 'revision' });
  });
  const nextPageRevision = await findNextPageKey(executor, candidates);
  return nextPageRevision === null ? null : Number(nextPageRevision) - 1;
}

export function getChanges(context: Context, userId: string, cursor: number): Promise<Changes> {
  return runWithAccountSnapshot(context, userId, async (scope, user) => {
    const isUpToDate = cursor >= user.revision;
    const lastRevisionOfPage = isUpToDate ? null : await findLastRevisionOfPage(scope, cursor);
    const nextCursor = lastRevisionOfPage ?? user.revision;

    async function selectChanged<Name extends CollectionName>(
      name: Name,
    ): Promise<RecordRow<Name>[]> {
      if (isUpToDate) return [];
      const { revision } = RECORD_TABLES[name];
      const where = and(gt(revision, cursor), lte(revision, nextCursor));
      return selectRecords(scope.executor, name, { userId, where, orderBy: 'revision' });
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
