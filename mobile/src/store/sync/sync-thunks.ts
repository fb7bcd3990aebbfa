import { createAccountThunk, readDocument } from '../account-context.ts';
import type { OutboxEntry } from '../data/outbox-entry.ts';
import { commitEntries } from '../records/outbox.ts';
import { createWriteThunk } from '../records/record-thunks.ts';
import type { AppThunk } from '../state.ts';
import { runSync } from './scheduler.ts';

const SYNC_WAIT_TIMEOUT_MS = 5000;

/** Resolves to whether a sync completed within the timeout. A slower one goes on. Never rejects. */
export function syncNow(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    if (getState().session.status !== 'signedIn') return false;
    return new Promise((resolve) => {
      const cancelTimer = services.clock.startTimer(() => resolve(false), SYNC_WAIT_TIMEOUT_MS);
      void dispatch(createAccountThunk(runSync)).then(resolve).finally(cancelTimer);
    });
  };
}

function updateRefusedEntry(id: string, changes: Partial<OutboxEntry>): AppThunk {
  return createWriteThunk(async (context) => {
    const entry = await readDocument(context, 'outbox', id);
    if (entry?.refusalCode) await commitEntries(context, [{ ...entry, ...changes }]);
  });
}

export function retryRefusedWrite(id: string): AppThunk {
  return updateRefusedEntry(id, { refusalCode: null });
}

/** Returns the record to the server's version, or removes it if the server has none. */
export function discardRefusedWrite(id: string): AppThunk {
  return updateRefusedEntry(id, { operations: [] });
}
