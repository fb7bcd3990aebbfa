import {
  openDB,
  type DBSchema,
  type IDBPDatabase,
  type IDBPObjectStore,
  type StoreNames,
} from 'idb';

interface Schema extends DBSchema {
  values: { key: string; value: string };
  // Not Blob: Safari cannot store one in a private window.
  files: { key: string; value: Uint8Array };
}

let connection: Promise<IDBPDatabase<Schema>> | null = null;

/** Connects again after a failure, or after the browser has closed the connection. */
export async function openDatabase(): Promise<IDBPDatabase<Schema>> {
  connection ??= openDB<Schema>('cuadre', 1, {
    upgrade(database) {
      database.createObjectStore('values');
      database.createObjectStore('files');
    },
    terminated() {
      connection = null;
    },
  });
  try {
    return await connection;
  } catch (error) {
    connection = null;
    throw error;
  }
}

/** Resolves once the transaction is on disk. By default, browsers report a commit before that. */
export async function runWriteTransaction<Name extends StoreNames<Schema>>(
  storeName: Name,
  write: (store: IDBPObjectStore<Schema, [Name], Name, 'readwrite'>) => Promise<unknown>,
): Promise<void> {
  const database = await openDatabase();
  const transaction = database.transaction(storeName, 'readwrite', { durability: 'strict' });
  await Promise.all([write(transaction.objectStore(storeName)), transaction.done]);
}

export function createPrefixRange(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}
