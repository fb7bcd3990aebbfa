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

/** The documents of `corrupt` and `replica` have a null value, so writing them deletes them. */
export interface StorageScan {
  readable: StoredDocument[];
  corrupt: StoredDocument[];
  /** The copy of the server's records, which is replaced without being read. */
  replica: StoredDocument[];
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
  const scan: StorageScan = { readable: [], corrupt: [], replica: [] };
  for (const key of keys) {
    const deletion = parseDocument(key, undefined);
    if (deletion.kind === 'page') {
      scan.replica.push(deletion);
      continue;
    }
    const documents = await readUnlessCorrupt(readDocumentsByKey(storage, [key]));
    if (documents) scan.readable.push(...documents);
    else scan.corrupt.push(deletion);
  }
  return scan;
}

export function hasCorruptFileIndex({ corrupt }: StorageScan): boolean {
  return corrupt.some(({ kind }) => kind === 'files' || kind === 'fileMove');
}
