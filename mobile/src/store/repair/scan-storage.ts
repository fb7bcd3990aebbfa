import {
  getErrorCode,
  runWithErrorCode,
  type KeyValueStorage,
  type Services,
} from '../../services/index.ts';
import {
  getAccountPrefix,
  parseDocument,
  readDocumentsByKey,
  type StoredDocument,
} from '../data/documents.ts';
import { readCredentials, readPreferences } from '../session/device-settings.ts';

export interface StorageScan {
  /** The readable pages of records. */
  pages: StoredDocument<'page'>[];
  /** The other readable documents. */
  readable: StoredDocument[];
  /** Each has a null value, so writing it deletes it. */
  corrupt: StoredDocument[];
}

/** Resolves to null for a corrupt value. Any other failure may be temporary, so it rejects. */
async function readUnlessCorrupt<Result>(reading: Promise<Result>): Promise<Result | null> {
  try {
    return await reading;
  } catch (error) {
    if (getErrorCode(error) !== 'storage_corrupt') throw error;
    return null;
  }
}

export async function hasCorruptDeviceSettings(services: Services): Promise<boolean> {
  const reading = readPreferences(services.storage).then(async (preferences) => ({
    preferences,
    credentials: await readCredentials(services.tokenStorage),
  }));
  return (await readUnlessCorrupt(reading)) === null;
}

export async function scanAccount(storage: KeyValueStorage, userId: string): Promise<StorageScan> {
  const keys = await runWithErrorCode('storage_read_failed', () =>
    storage.listKeys(getAccountPrefix(userId)),
  );
  const scan: StorageScan = { pages: [], readable: [], corrupt: [] };
  for (const key of keys) {
    const [document] = (await readUnlessCorrupt(readDocumentsByKey(storage, [key]))) ?? [];
    if (!document) scan.corrupt.push(parseDocument(key, undefined));
    else if (document.kind === 'page') scan.pages.push(document);
    else scan.readable.push(document);
  }
  return scan;
}

export function hasCorruptFileIndex({ corrupt }: StorageScan): boolean {
  return corrupt.some(({ kind }) => kind === 'files' || kind === 'fileMove');
}
