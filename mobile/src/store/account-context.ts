import { AppError, runWithErrorCode, type StorageWrite } from '../services/index.ts';
import { documentsChanged } from './data/data-reducer.ts';
import {
  getDocumentKey,
  readDocumentsByKey,
  SINGLETON,
  type DocumentKind,
  type DocumentValues,
  type StoredDocument,
} from './data/documents.ts';
import type { AppDispatch, AppThunk, RootState, ThunkExtra } from './state.ts';

/** Binds asynchronous work to the account that started it. */
export interface AccountContext extends ThunkExtra {
  userId: string;
  dispatch: AppDispatch;
  isCurrent(): boolean;
  /** Throws once the account has signed out, which ends its unfinished work. */
  getState(): RootState;
}

export const STORAGE_LOCK = 'storage';

export function createAccountThunk<Result>(
  run: (context: AccountContext) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getRootState, extra) => {
    const { userId } = getRootState().data;
    if (userId === null) throw new AppError('unauthorized', 'No account is signed in');
    const isCurrent = (): boolean => getRootState().data.userId === userId;
    const getState = (): RootState => {
      if (!isCurrent()) throw new AppError('unauthorized', 'The account has signed out');
      return getRootState();
    };
    return run({ ...extra, userId, dispatch, isCurrent, getState });
  };
}

/** Every read-modify-write of the storage or the archive runs under this lock. Not reentrant. */
export function runWithStorageLock<Result>(
  context: AccountContext,
  task: () => Promise<Result>,
): Promise<Result> {
  return context.services.coordinator.runExclusive(STORAGE_LOCK, async () => {
    if (!context.isCurrent()) throw new AppError('unauthorized', 'The account has signed out');
    return task();
  });
}

/** Reads from the storage, where another tab's writes appear before they reach the state. */
export async function readDocuments<Kind extends DocumentKind>(
  { services, userId }: AccountContext,
  kind: Kind,
  names: string[],
): Promise<Map<string, DocumentValues[Kind]>> {
  const keys = names.map((name) => getDocumentKey(userId, kind, name));
  const documents = await readDocumentsByKey(services.storage, keys);
  const existing = documents.filter(({ value }) => value !== null);
  return new Map(existing.map(({ name, value }) => [name, value as DocumentValues[Kind]]));
}

export async function readDocument<Kind extends DocumentKind>(
  context: AccountContext,
  kind: Kind,
  name = SINGLETON,
): Promise<DocumentValues[Kind] | undefined> {
  return (await readDocuments(context, kind, [name])).get(name);
}

/** Writes to the storage, and then updates the state and the other tabs. Requires the lock. */
export async function writeDocuments(
  { services, userId, dispatch }: AccountContext,
  documents: StoredDocument[],
): Promise<void> {
  if (documents.length === 0) return;
  const writes = documents.map(({ kind, name, value }): StorageWrite => [
    getDocumentKey(userId, kind, name),
    value === null ? null : JSON.stringify(value),
  ]);
  await runWithErrorCode('storage_write_failed', () => services.storage.writeKeys(writes));
  dispatch(documentsChanged({ userId, documents }));
  services.coordinator.broadcast({ type: 'keysChanged', keys: writes.map(([key]) => key) });
}
