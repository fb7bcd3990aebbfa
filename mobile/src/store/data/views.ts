import { COLLECTION_NAMES, type CollectionName } from '@cuadre/core';
import isEqual from 'fast-deep-equal';
import { getLocalRecord, isDeletion, type OutboxEntry } from './outbox-entry.ts';
import {
  compareByCreation,
  getPageName,
  getScope,
  type AnyRecord,
  type RecordOf,
  type VersionedRecord,
} from './records.ts';

/** The server's records of each loaded scope, by page name. */
export type PagesByScope = Record<string, Record<string, VersionedRecord[]>>;

/** The records of one scope as the user sees them, oldest first. */
export type ScopeView = { [Name in CollectionName]: RecordOf<Name>[] };

export const EMPTY_VIEW: ScopeView = {
  businesses: [],
  receipts: [],
  voidedNcfs: [],
  consumerTotals: [],
  exportJobs: [],
};

/** Returns the newest loaded version of a record. Another device may have changed its scope. */
function findLatestVersion(pages: PagesByScope, known: VersionedRecord): VersionedRecord {
  const pageName = getPageName(known);
  return Object.values(pages)
    .flatMap((scopePages) => scopePages[pageName] ?? [])
    .filter(({ record }) => record.id === known.record.id)
    .reduce((latest, version) => (version.revision > latest.revision ? version : latest), known);
}

export function rebaseEntry(pages: PagesByScope, entry: OutboxEntry): OutboxEntry {
  return { ...entry, base: findLatestVersion(pages, entry.base) };
}

/** Keeps the identity of equal records, and of the array, so that memoized work is not repeated. */
function reuseEqualRecords(records: AnyRecord[], previousRecords: AnyRecord[]): AnyRecord[] {
  const previousById = new Map(previousRecords.map((record) => [record.id, record]));
  const reused = records.map((record) => {
    const previous = previousById.get(record.id);
    return previous && isEqual(previous, record) ? previous : record;
  });
  return isEqual(reused, previousRecords) ? previousRecords : reused;
}

/** Overlays the rebased `entries` on the server's records of `scope`. */
export function buildView(
  scope: string,
  pages: PagesByScope,
  entries: OutboxEntry[],
  previousView: ScopeView = EMPTY_VIEW,
): ScopeView {
  const changedIds = new Set(entries.map(({ base }) => base.record.id));
  const unchanged = Object.values(pages[scope] ?? {})
    .flat()
    .filter(({ record }) => !changedIds.has(record.id));
  const changed = entries
    .filter((entry) => !isDeletion(entry))
    .map((entry) => ({ ...entry.base, record: getLocalRecord(entry) }))
    .filter(({ record }) => getScope(record) === scope);
  const versions = [...unchanged, ...changed];

  const collections = COLLECTION_NAMES.map((name) => {
    const records = versions
      .filter(({ collection }) => collection === name)
      .map(({ record }) => record)
      .sort(compareByCreation);
    return [name, reuseEqualRecords(records, previousView[name])];
  });
  return Object.fromEntries(collections) as ScopeView;
}
