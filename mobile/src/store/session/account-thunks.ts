import type { PurchaseRequest, User } from '@cuadre/core';
import { AppError, MIME_TYPES } from '../../services/index.ts';
import {
  createAccountThunk,
  readDocument,
  runWithStorageLock,
  writeDocuments,
  type AccountContext,
} from '../account-context.ts';
import { deleteAccountFiles } from '../archive/clean-up.ts';
import { getAccountPrefix, SINGLETON } from '../data/documents.ts';
import { scanAccount } from '../repair/scan-storage.ts';
import type { AppThunk } from '../state.ts';
import { syncNow } from '../sync/sync-thunks.ts';
import { runWithSyncLock } from '../sync/synchronize.ts';
import { endSession, runWithAccountApi } from './authorized-api.ts';

/** Stores a new plan at once, and then fetches its quota and resumes the work that waits for it. */
export function updateUser(user: User): AppThunk {
  return createAccountThunk(async (context) => {
    await runWithStorageLock(context, async () => {
      const status = await readDocument(context, 'status');
      if (status?.user.id !== user.id) return;
      await writeDocuments(context, [
        { kind: 'status', name: SINGLETON, value: { ...status, user } },
      ]);
    });
    await context.dispatch(syncNow());
  });
}

export function submitPurchase(request: PurchaseRequest): AppThunk<Promise<User>> {
  return createAccountThunk(async (context) => {
    const user = await runWithAccountApi(context, (api) => api.submitPurchase(request));
    await context.dispatch(updateUser(user));
    return user;
  });
}

export function downloadAccountData(): AppThunk {
  return createAccountThunk(async (context) => {
    await context.dispatch(syncNow());
    const content = await runWithAccountApi(context, (api) => api.exportAccount());
    const fileName = `cuadre-${context.getState().session.today}.json`;
    await context.services.sharing.shareFile({ fileName, mimeType: MIME_TYPES.json, content });
  });
}

async function assertNoCorruptDocuments({ services, userId }: AccountContext): Promise<void> {
  const { corrupt } = await scanAccount(services.storage, userId);
  if (corrupt.length === 0) return;
  throw new AppError('storage_corrupt', `Found ${corrupt.length} corrupt documents`);
}

async function eraseLocalAccount(context: AccountContext): Promise<void> {
  const { archive, storage } = context.services;
  await deleteAccountFiles(context);
  // A repair can leave files that the file index does not list.
  for (const scope of (await readDocument(context, 'scopes')) ?? []) {
    await archive.deleteDirectory(`receipts/${scope}`);
  }
  const keys = await storage.listKeys(getAccountPrefix(context.userId));
  await storage.writeKeys(keys.map((key) => [key, null]));
  await endSession(context);
}

/** Deletes the account on the server, and then its records and files on this device. */
export function deleteAccount(): AppThunk {
  return createAccountThunk((context) =>
    runWithSyncLock(context, (api) =>
      // The lock keeps a concurrent request's 401 from ending the session before the erasure.
      runWithStorageLock(context, async () => {
        // No repair is possible once the account is deleted, and the erasure reads the storage.
        await assertNoCorruptDocuments(context);
        await api.deleteAccount();
        await eraseLocalAccount(context);
      }),
    ),
  );
}
