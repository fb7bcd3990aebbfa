import type { ExchangeRate, Period, ReadingPage, UsageCounter, User } from '@cuadre/core';
import { parseStoredJson, runWithErrorCode, type KeyValueStorage } from '../../services/index.ts';
import type { OutboxEntry } from './outbox-entry.ts';
import type { VersionedRecord } from './records.ts';

export interface AccountStatus {
  user: User;
  usage: UsageCounter[];
  /** The revision up to which the server's changes are stored. */
  cursor: number;
  hasCompletedSync: boolean;
}

export interface Selection {
  businessId: string | null;
  periodsByBusiness: Record<string, Period>;
}

/** The files that this device holds for one receipt. */
export interface LocalFiles {
  paths: string[];
  /** `previewPath` is the picture of a PDF page, and null for a photo. */
  pages: { rotation: ReadingPage['rotation']; previewPath: string | null }[];
  /** When the receipt ceased to exist. The files are kept for a while, since it may be restored. */
  orphanedAt: string | null;
}

export interface FileMove {
  partition: string;
  receiptId: string;
  sourcePath: string;
  targetPath: string;
}

/** The JSON value of each kind of document that an account stores. */
export interface DocumentValues {
  status: AccountStatus;
  selection: Selection;
  /** Named by record id. */
  outbox: OutboxEntry;
  /** Named `scope/pageName`. The server's version of the records. */
  page: VersionedRecord[];
  /** Every scope that has had a page, those of deleted businesses included. */
  scopes: string[];
  /** Named by currency. */
  rates: ExchangeRate[];
  /** Named by partition, and keyed by receipt id. */
  files: Record<string, LocalFiles>;
  /** The journal of the move in progress. */
  fileMove: FileMove;
  lastPurge: Period;
}
export type DocumentKind = keyof DocumentValues;

/** The name of a document whose kind has only one. */
export const SINGLETON = 'current';

/** A null `value` means that the document does not exist. */
export type StoredDocument<Kind extends DocumentKind = DocumentKind> = {
  [Each in Kind]: { kind: Each; name: string; value: DocumentValues[Each] | null };
}[Kind];

export function getAccountPrefix(userId: string): string {
  return `${userId}:`;
}

export function getDocumentKey(userId: string, kind: DocumentKind, name: string): string {
  return `${getAccountPrefix(userId)}${kind}:${name}`;
}

export function parseDocument(key: string, text: string | undefined): StoredDocument {
  const [, kind, name] = key.split(':');
  return { kind, name, value: text === undefined ? null : parseStoredJson(text) } as StoredDocument;
}

/** Returns one document for each key, in the order of `keys`. */
export function readDocumentsByKey(
  storage: KeyValueStorage,
  keys: string[],
): Promise<StoredDocument[]> {
  return runWithErrorCode('storage_read_failed', async () => {
    const textsByKey = new Map(await storage.readKeys(keys));
    return keys.map((key) => parseDocument(key, textsByKey.get(key)));
  });
}

export function readDocumentsByPrefix(
  storage: KeyValueStorage,
  prefixes: string[],
): Promise<StoredDocument[]> {
  return runWithErrorCode('storage_read_failed', async () => {
    const entries = await storage.readPrefixes(prefixes);
    return entries.map(([key, text]) => parseDocument(key, text));
  });
}
