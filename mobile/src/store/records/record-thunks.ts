import { COLLECTIONS, type CollectionName, type ResourcePatch } from '@cuadre/core';
import { createAccountThunk, runWithStorageLock, type AccountContext } from '../account-context.ts';
import {
  appendDeletion,
  appendUpdate,
  getLocalRecord,
  type OutboxEntry,
} from '../data/outbox-entry.ts';
import type { RecordOf } from '../data/records.ts';
import type { AppThunk } from '../state.ts';
import { requestSync } from '../sync/scheduler.ts';
import {
  commitEntries,
  createEntryForNewRecord,
  createIdentity,
  getChangedFields,
  omitUndefined,
  openEntries,
  parseRecord,
} from './outbox.ts';

type PeriodCollection = Exclude<CollectionName, 'businesses' | 'receipts'>;
export type NewRecord<Name extends CollectionName> = Omit<RecordOf<Name>, 'id' | 'createdAt'>;

/** Runs `write` under the storage lock, and then schedules a sync. */
export function createWriteThunk<Result>(
  write: (context: AccountContext) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return createAccountThunk((context) =>
    runWithStorageLock(context, () => write(context)).finally(() => requestSync(context)),
  );
}

/** Returns the entries as they were before the deletion. Requires the storage lock. */
export async function queueDeletions(
  context: AccountContext,
  collection: CollectionName,
  ids: string[],
): Promise<OutboxEntry[]> {
  const entries = await openEntries(context, collection, ids);
  const deletions = entries.map((entry) => appendDeletion(entry, context.services.createId()));
  await commitEntries(context, deletions);
  return entries;
}

/** Resolves to the ids of the new records. */
export function addRecords<Name extends PeriodCollection>(
  collection: Name,
  records: NewRecord<Name>[],
): AppThunk<Promise<string[]>> {
  return createWriteThunk(async (context) => {
    const entries = records.map((fields, index) =>
      createEntryForNewRecord(context, collection, {
        ...fields,
        ...createIdentity(context, index),
      }),
    );
    await commitEntries(context, entries);
    return entries.map(({ base }) => base.record.id);
  });
}

export function updateRecord<Name extends Exclude<CollectionName, 'receipts'>>(
  collection: Name,
  id: string,
  edit: ResourcePatch<Name>,
): AppThunk {
  return createWriteThunk(async (context) => {
    for (const entry of await openEntries(context, collection, [id])) {
      const before = getLocalRecord(entry);
      const after = parseRecord(collection, { ...before, ...omitUndefined(edit) });
      const patch = getChangedFields(
        before,
        after,
        Object.keys(COLLECTIONS[collection].patch.shape),
      );
      if (Object.keys(patch).length === 0) continue;
      const updated = appendUpdate(entry, patch, context.services.createId());
      await commitEntries(context, [{ ...updated, refusalCode: null }]);
    }
  });
}

export function deleteRecords(collection: PeriodCollection, ids: string[]): AppThunk {
  return createWriteThunk(async (context) => {
    await queueDeletions(context, collection, ids);
  });
}
