import { COLLECTION_NAMES, type Changes, type UsageCounter } from '@cuadre/core';
import isEqual from 'fast-deep-equal';
import type { AccountApi } from '../../services/index.ts';
import {
  readDocument,
  runWithStorageLock,
  writeDocuments,
  type AccountContext,
} from '../account-context.ts';
import { relocateFiles } from '../archive/relocate-files.ts';
import { SINGLETON, type AccountStatus } from '../data/documents.ts';
import { readActiveBusiness } from '../records/load-scopes.ts';
import { convertResource, storeServerChanges } from './replica.ts';

/**
 * The server charges a receipt before it reads it, and the app counts that receipt until the
 * reading arrives. Subtracting the readings in progress keeps it from being counted twice.
 */
function excludeReadingsInProgress(context: AccountContext, counter: UsageCounter): UsageCounter {
  const { activity, data } = context.getState();
  const stored = data.status?.usage.find(
    ({ businessId, period }) => businessId === counter.businessId && period === counter.period,
  );
  const increase = Math.max(0, counter.count - (stored?.count ?? 0));
  return {
    ...counter,
    count: counter.count - Math.min(increase, activity.readingReceiptIds.length),
  };
}

/** The cursor is written last, so an interrupted page is requested again. Requires both locks. */
export async function storeChanges(context: AccountContext, changes: Changes): Promise<void> {
  const serverChanges = COLLECTION_NAMES.flatMap((collection) =>
    changes[collection].map((resource) => convertResource(collection, resource)),
  );
  await storeServerChanges(context, serverChanges);

  const { outbox, status: previousStatus } = context.getState().data;
  const settledChanges = serverChanges.filter(({ record }) => !(record.id in outbox));
  await relocateFiles(context, settledChanges);
  if (!changes.hasMore) await readActiveBusiness(context);

  const status: AccountStatus = {
    user: changes.user,
    usage: changes.usage.map((counter) => excludeReadingsInProgress(context, counter)),
    cursor: changes.cursor,
    hasCompletedSync: !changes.hasMore || (previousStatus?.hasCompletedSync ?? false),
  };
  if (isEqual(status, previousStatus)) return;
  await writeDocuments(context, [{ kind: 'status', name: SINGLETON, value: status }]);
}

/** Stores every change that the server has after the cursor. Requires the sync lock. */
export async function pullChanges(context: AccountContext, api: AccountApi): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const status = await readDocument(context, 'status');
    const changes = await api.getChanges(status?.cursor ?? 0);
    await runWithStorageLock(context, () => storeChanges(context, changes));
    hasMore = changes.hasMore;
  }
}
