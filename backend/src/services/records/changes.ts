import { COLLECTION_NAMES, type Changes, type CollectionName, type User } from '@cuadre/core';
import type { Context } from '../../context.ts';
import { definePageQuery, type PageRow } from '../../db/record-pages.ts';
import type { RecordRow } from '../../db/records.ts';
import { runWithAccount } from '../account-scope.ts';
import { getQuotaPeriod, listUsage } from '../quota/usage.ts';
import { serializeBusiness } from './business-collection.ts';
import { serializeRecord } from './collection.ts';

const EMPTY_PAGE = { rows: [], nextKey: null };

const selectChangesPage = definePageQuery(COLLECTION_NAMES, 'revision');

function filterCollection<Name extends CollectionName>(
  rows: PageRow<CollectionName>[],
  name: Name,
): RecordRow<Name>[] {
  return rows.filter((row): row is PageRow<Name> => row.collection === name);
}

/** `revision` was read before the page is, so the page's snapshot has every write up to it. */
export function getChanges(
  context: Context,
  { user, revision }: { user: User; revision: number },
  cursor: number,
): Promise<Changes> {
  return runWithAccount(context, user, async (scope) => {
    const { rows, nextKey } =
      cursor >= revision ? EMPTY_PAGE : await selectChangesPage(scope, { firstKey: cursor + 1 });
    const hasMore = nextKey !== null;
    const lastRevision = rows.at(-1)?.revision ?? 0;
    return {
      businesses: filterCollection(rows, 'businesses').map(serializeBusiness),
      receipts: filterCollection(rows, 'receipts').map(serializeRecord),
      voidedNcfs: filterCollection(rows, 'voidedNcfs').map(serializeRecord),
      consumerTotals: filterCollection(rows, 'consumerTotals').map(serializeRecord),
      exportJobs: filterCollection(rows, 'exportJobs').map(serializeRecord),
      user,
      usage: await listUsage(scope, getQuotaPeriod(scope)),
      cursor: hasMore ? lastRevision : Math.max(revision, lastRevision),
      hasMore,
    };
  });
}
