import { businessSchema, type Business, type BusinessPatch, type Period } from '@cuadre/core';
import {
  createAccountThunk,
  runWithStorageLock,
  writeDocuments,
  type AccountContext,
} from '../account-context.ts';
import { documentsChanged } from '../data/data-reducer.ts';
import { SINGLETON, type StoredDocument } from '../data/documents.ts';
import { getLocalRecord, isSendable } from '../data/outbox-entry.ts';
import { getScope } from '../data/records.ts';
import { readActiveBusiness, loadScopes, readScope } from '../records/load-scopes.ts';
import { commitEntries, createIdentity, parseRecord } from '../records/outbox.ts';
import {
  createWriteThunk,
  queueDeletions,
  updateRecord,
  type NewRecord,
} from '../records/record-thunks.ts';
import type { AppThunk } from '../state.ts';
import { pullChanges } from '../sync/pull.ts';
import { pushOutbox } from '../sync/push.ts';
import { runWithSyncLock } from '../sync/synchronize.ts';
import { selectActiveBusiness, selectBusinesses } from './business-selectors.ts';

/** Waits for the server, which decides whether the plan has room for the business. */
export function createBusiness(fields: NewRecord<'businesses'>): AppThunk<Promise<Business>> {
  return createAccountThunk(async (context) => {
    const { attemptedBusinessIds } = context.runtime;
    const attemptKey = JSON.stringify([context.userId, fields]);
    const { id: newId, createdAt } = createIdentity(context);
    const id = attemptedBusinessIds.get(attemptKey) ?? newId;
    const record = parseRecord('businesses', { ...fields, id, createdAt });
    attemptedBusinessIds.set(attemptKey, id);

    return runWithSyncLock(context, async (api) => {
      // A deletion that is still unsent frees the slot that this business may need.
      const entries = Object.values(context.getState().data.outbox);
      if (entries.some(({ base }) => base.collection === 'businesses'))
        await pushOutbox(context, api);
      const target = { collection: 'businesses', id, idempotencyKey: newId } as const;
      const resource = await api.createRecord(target, record);
      await pullChanges(context, api);
      await loadScopes(context, [id]);
      attemptedBusinessIds.delete(attemptKey);
      return businessSchema.parse(resource);
    });
  });
}

export function updateBusiness(id: string, edit: BusinessPatch): AppThunk {
  return updateRecord('businesses', id, edit);
}

export function deleteBusiness(id: string): AppThunk {
  return createWriteThunk(async (context) => {
    await queueDeletions(context, 'businesses', [id]);
    const unsendable = Object.values(context.getState().data.outbox).filter(
      (entry) => !isSendable(entry) && getScope(getLocalRecord(entry)) === id,
    );
    await commitEntries(
      context,
      unsendable.map((entry) => ({ ...entry, operations: [] })),
    );
    await readActiveBusiness(context);
  });
}

/** Browsing must work on a full disk, so a selection that cannot be stored still applies. */
async function writeSelection(
  context: AccountContext,
  businessId: string,
  period?: Period,
): Promise<void> {
  const stored = context.getState().data.selection.periodsByBusiness;
  const periodsByBusiness = period ? { ...stored, [businessId]: period } : stored;
  const value = { businessId, periodsByBusiness };
  const documents: StoredDocument[] = [{ kind: 'selection', name: SINGLETON, value }];
  await writeDocuments(context, documents).catch(() =>
    context.dispatch(documentsChanged({ userId: context.userId, documents })),
  );
}

/** Loads the business first, so that no screen shows it empty. */
export function setActiveBusiness(businessId: string): AppThunk {
  return createAccountThunk((context) =>
    runWithStorageLock(context, async () => {
      await readScope(context, businessId);
      await writeSelection(context, businessId);
    }),
  );
}

export function setActivePeriod(period: Period): AppThunk {
  return createAccountThunk((context) =>
    runWithStorageLock(context, async () => {
      const business = selectActiveBusiness(context.getState());
      if (business) await writeSelection(context, business.id, period);
    }),
  );
}

export function loadAllBusinesses(): AppThunk {
  return createAccountThunk((context) => {
    const businessIds = selectBusinesses(context.getState()).map(({ id }) => id);
    return loadScopes(context, businessIds);
  });
}
