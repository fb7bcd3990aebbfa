import type { Changes, Receipt } from '@cuadre/core';
import type { AccountApi } from '../../services/index.ts';
import {
  createAccountThunk,
  runWithStorageLock,
  writeDocuments,
  type AccountContext,
} from '../account-context.ts';
import { accountChanged, documentsChanged } from '../data/data-reducer.ts';
import { SINGLETON } from '../data/documents.ts';
import { getLocalRecord, type OutboxEntry } from '../data/outbox-entry.ts';
import { isReceipt, type AnyRecord } from '../data/records.ts';
import { readCredentials, resetDeviceSettings } from '../session/device-settings.ts';
import { sessionStatusChanged } from '../session/session-slice.ts';
import { restoreSession } from '../session/sign-in.ts';
import type { AppThunk } from '../state.ts';
import { storeChanges } from '../sync/pull.ts';
import { runWithSyncLock } from '../sync/synchronize.ts';
import { prunePages } from './prune-pages.ts';
import { rebuildFileIndex } from './rebuild-file-index.ts';
import { hasCorruptDeviceSettings, hasCorruptFileIndex, scanAccount } from './scan-storage.ts';

/** What a repair cannot restore from the server. */
export type RepairLoss =
  { scope: 'device' } | { scope: 'account'; lostChangeCount: number; isFileIndexCorrupt: boolean };

async function downloadAllChanges(api: AccountApi): Promise<Changes[]> {
  const changePages: Changes[] = [];
  do changePages.push(await api.getChanges(changePages.at(-1)?.cursor ?? 0));
  while (changePages.at(-1)?.hasMore);
  return changePages;
}

/** Returns the server's receipts with the unsent changes applied. */
function listReceipts(changePages: Changes[], entries: OutboxEntry[]): Receipt[] {
  const recordsById = new Map<string, AnyRecord>();
  for (const receipt of changePages.flatMap(({ receipts }) => receipts)) {
    if (receipt.deletedAt === null) recordsById.set(receipt.id, receipt);
  }
  for (const record of entries.map(getLocalRecord)) recordsById.set(record.id, record);
  return [...recordsById.values()].filter(isReceipt);
}

/** Requires both locks. */
async function replaceRecords(context: AccountContext, changePages: Changes[]): Promise<void> {
  const { services, userId, dispatch } = context;
  const scan = await scanAccount(services.storage, userId);
  dispatch(sessionStatusChanged({ status: 'loading' }));
  dispatch(accountChanged(userId));
  dispatch(documentsChanged({ userId, documents: scan.readable }));

  if (hasCorruptFileIndex(scan)) {
    const receipts = listReceipts(changePages, Object.values(context.getState().data.outbox));
    await writeDocuments(context, await rebuildFileIndex(context, scan, receipts));
  }
  // The cursor is deleted first, so that the next start completes an interrupted repair.
  await writeDocuments(context, [{ kind: 'status', name: SINGLETON, value: null }]);
  const unrecoverable = scan.corrupt.filter(({ kind }) => kind !== 'files');
  await writeDocuments(context, [...prunePages(scan.pages, changePages), ...unrecoverable]);
  for (const changes of changePages) await storeChanges(context, changes);
}

/** Writes nothing until the download is complete. */
function repairAccount(userId: string): AppThunk {
  const replaceFromServer = createAccountThunk((context) =>
    runWithSyncLock(context, async (api) => {
      const changePages = await downloadAllChanges(api);
      await runWithStorageLock(context, () => replaceRecords(context, changePages));
    }),
  );
  return async (dispatch, getState) => {
    // A failed start-up leaves no account in the state.
    if (getState().data.userId === null) dispatch(accountChanged(userId));
    try {
      await dispatch(replaceFromServer);
    } finally {
      if (getState().session.status !== 'signedIn') {
        dispatch(accountChanged(null));
        await dispatch(restoreSession());
      }
    }
  };
}

/** Resolves to false, with nothing written, when `confirmLoss` does. */
export function repairStorage(
  confirmLoss: (loss: RepairLoss) => Promise<boolean>,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const isDeviceCorrupt = await hasCorruptDeviceSettings(services);
    const credentials = isDeviceCorrupt ? null : await readCredentials(services.tokenStorage);
    if (credentials) {
      const scan = await scanAccount(services.storage, credentials.userId);
      const lostChangeCount = scan.corrupt.filter(({ kind }) => kind === 'outbox').length;
      const isFileIndexCorrupt = hasCorruptFileIndex(scan);
      const loss = { scope: 'account', lostChangeCount, isFileIndexCorrupt } as const;
      if (!(await confirmLoss(loss))) return false;
      await dispatch(repairAccount(credentials.userId));
    } else {
      if (!(await confirmLoss({ scope: 'device' }))) return false;
      await resetDeviceSettings(services);
      await dispatch(restoreSession());
    }
    services.coordinator.broadcast({ type: 'sessionChanged' });
    return true;
  };
}
