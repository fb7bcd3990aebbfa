import type { CollectionName } from '@cuadre/core';
import isEqual from 'fast-deep-equal';
import { AppError } from '../../services/index.ts';
import { readDocuments, writeDocuments, type AccountContext } from '../account-context.ts';
import { relocateFiles, type RecordChange } from '../archive/relocate-files.ts';
import type { StoredDocument } from '../data/documents.ts';
import {
  createEntry,
  getLocalRecord,
  isDeletion,
  type OutboxEntry,
  type Patch,
} from '../data/outbox-entry.ts';
import { RECORD_SCHEMAS, type AnyRecord } from '../data/records.ts';
import { rebaseEntry } from '../data/views.ts';

/** Rejects a record that the server would refuse, and returns it normalized. */
export function parseRecord(collection: CollectionName, fields: object): AnyRecord {
  const result = RECORD_SCHEMAS[collection].safeParse(fields);
  if (result.success) return result.data;
  const paths = result.error.issues.map(({ path }) => path.join('.')).join(', ');
  throw new AppError('invalid_request', `Invalid fields in ${collection}: ${paths}`);
}

/** `index` orders the records of one batch, which decides the later of two duplicates. */
export function createIdentity(
  { services }: AccountContext,
  index = 0,
): Pick<AnyRecord, 'id' | 'createdAt'> {
  const createdAt = new Date(services.clock.now().getTime() + index).toISOString();
  return { id: services.createId(), createdAt };
}

export function createEntryForNewRecord(
  { services }: AccountContext,
  collection: CollectionName,
  fields: object,
): OutboxEntry {
  const base = { collection, revision: 0, record: parseRecord(collection, fields) };
  return createEntry(base, [{ type: 'create', idempotencyKey: services.createId() }]);
}

/** Returns the values of `fieldNames` that differ, so that no other device's edit is overwritten. */
export function getChangedFields(before: Patch, after: Patch, fieldNames: string[]): Patch {
  const changedNames = fieldNames.filter((name) => !isEqual(before[name], after[name]));
  return Object.fromEntries(changedNames.map((name) => [name, after[name]]));
}

export function omitUndefined<Fields extends object>(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Fields;
}

/**
 * Returns the entry of each record, without operations if it has no unconfirmed changes. Rejects
 * with `not_found` for a record that is deleted or not loaded. Requires the storage lock.
 */
export async function openEntries(
  context: AccountContext,
  collection: CollectionName,
  ids: string[],
): Promise<OutboxEntry[]> {
  const storedEntries = await readDocuments(context, 'outbox', ids);
  const { pages, views } = context.getState().data;
  const records = Object.values(views).flatMap((view): AnyRecord[] => view[collection]);
  return [...new Set(ids)].map((id) => {
    const record = records.find((candidate) => candidate.id === id);
    if (!record) throw new AppError('not_found', `No record with id ${id} in ${collection}`);
    const entry = storedEntries.get(id) ?? createEntry({ collection, revision: 0, record });
    return rebaseEntry(pages, entry);
  });
}

export function createEntryDocument(entry: OutboxEntry): StoredDocument {
  const value = entry.operations.length > 0 ? entry : null;
  return { kind: 'outbox', name: entry.base.record.id, value };
}

/** Requires the storage lock. */
export function writeEntries(context: AccountContext, entries: OutboxEntry[]): Promise<void> {
  return writeDocuments(context, entries.map(createEntryDocument));
}

export function getRecordChange(entry: OutboxEntry): RecordChange {
  const isAbandoned = entry.operations.length === 0 && entry.base.revision === 0;
  return { record: getLocalRecord(entry), isDeleted: isDeletion(entry) || isAbandoned };
}

/** Stores the user's changes, and then renames the files to match. Requires the storage lock. */
export async function commitEntries(
  context: AccountContext,
  entries: OutboxEntry[],
): Promise<void> {
  await writeEntries(context, entries);
  await relocateFiles(context, entries.map(getRecordChange));
}
