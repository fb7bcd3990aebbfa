import {
  parseStoredJson,
  type KeyValueStorage,
  type StorageEntry,
  type TokenStorage,
} from '../../src/services/index.ts';
import { createPrefixRange, openDatabase, runWriteTransaction } from './database.ts';

const CREDENTIALS_KEY = 'credentials';

export const storage: KeyValueStorage = {
  async readKeys(keys) {
    const { store } = (await openDatabase()).transaction('values');
    const entries = await Promise.all(keys.map(async (key) => [key, await store.get(key)]));
    return entries.filter((entry): entry is StorageEntry => entry[1] !== undefined);
  },
  async readPrefixes(prefixes) {
    const { store } = (await openDatabase()).transaction('values');
    const readRange = async (range: IDBKeyRange): Promise<StorageEntry[]> => {
      const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
      return keys.map((key, index) => [key, values[index]] as StorageEntry);
    };
    return (await Promise.all(prefixes.map(createPrefixRange).map(readRange))).flat();
  },
  listKeys: async (prefix) =>
    (await openDatabase()).getAllKeys('values', createPrefixRange(prefix)),
  writeKeys: (writes) =>
    runWriteTransaction('values', (store) =>
      Promise.all(
        writes.map(([key, value]) => (value === null ? store.delete(key) : store.put(value, key))),
      ),
    ),
};

export const tokenStorage: TokenStorage = {
  async readCredentials() {
    const database = await openDatabase();
    return parseStoredJson((await database.get('values', CREDENTIALS_KEY)) ?? 'null');
  },
  async writeCredentials(credentials) {
    await storage.writeKeys([[CREDENTIALS_KEY, JSON.stringify(credentials)]]);
    // The archive is the only copy of the invoices, so the browser must not evict it.
    void navigator.storage.persist();
  },
  clearCredentials: () => storage.writeKeys([[CREDENTIALS_KEY, null]]),
};
