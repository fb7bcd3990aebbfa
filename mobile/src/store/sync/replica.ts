import type { CollectionName } from '@cuadre/core';
import {
  readDocument,
  readDocuments,
  writeDocuments,
  type AccountContext,
} from '../account-context.ts';
import { SINGLETON, type StoredDocument } from '../data/documents.ts';
import { getPageName, getScope, RECORD_SCHEMAS, type VersionedRecord } from '../data/records.ts';

export interface ServerChange extends VersionedRecord {
  isDeleted: boolean;
}

export function convertResource(
  collection: CollectionName,
  resource: { revision: number; deletedAt: string | null },
): ServerChange {
  const { revision, deletedAt } = resource;
  const record = RECORD_SCHEMAS[collection].parse(resource);
  return { collection, revision, record, isDeleted: deletedAt !== null };
}

/** Adds the scopes of `changes` to the stored list, and returns the whole list. */
async function registerScopes(context: AccountContext, changes: ServerChange[]): Promise<string[]> {
  const storedScopes = (await readDocument(context, 'scopes')) ?? [];
  const scopes = [...new Set([...storedScopes, ...changes.map(({ record }) => getScope(record))])];
  if (scopes.length > storedScopes.length) {
    await writeDocuments(context, [{ kind: 'scopes', name: SINGLETON, value: scopes }]);
  }
  return scopes;
}

/** Stores the server's version of each record. Idempotent. Requires the storage lock. */
export async function storeServerChanges(
  context: AccountContext,
  changes: ServerChange[],
): Promise<void> {
  const knownScopes = await registerScopes(context, changes);
  // The first is the record's own page. A receipt may have moved there from any other business.
  const getCandidatePages = (change: VersionedRecord): string[] => {
    const formerScopes = change.collection === 'receipts' ? knownScopes : [];
    const scopes = new Set([getScope(change.record), ...formerScopes]);
    return [...scopes].map((scope) => `${scope}/${getPageName(change)}`);
  };
  const names = new Set(changes.flatMap(getCandidatePages));
  const pages = await readDocuments(context, 'page', [...names]);

  const writes = new Map<string, StoredDocument>();
  for (const { isDeleted, ...version } of changes) {
    for (const [index, name] of getCandidatePages(version).entries()) {
      const isOwnPage = index === 0;
      const storedPage = pages.get(name) ?? [];
      const page = storedPage.filter(({ record }) => record.id !== version.record.id);
      if (!isOwnPage && page.length === storedPage.length) continue;
      if (isOwnPage && !isDeleted) page.push(version);
      pages.set(name, page);
      writes.set(name, { kind: 'page', name, value: page.length > 0 ? page : null });
    }
  }
  await writeDocuments(context, [...writes.values()]);
}
