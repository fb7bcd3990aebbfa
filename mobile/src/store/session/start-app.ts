import { getToday } from '@cuadre/core';
import { getErrorCode, type InstanceMessage } from '../../services/index.ts';
import { createAccountThunk, runWithStorageLock } from '../account-context.ts';
import { connectivityChanged, syncFailed } from '../activity-slice.ts';
import { documentsChanged } from '../data/data-reducer.ts';
import { getAccountPrefix, readDocumentsByKey } from '../data/documents.ts';
import { readActiveBusiness } from '../records/load-scopes.ts';
import type { AppThunk } from '../state.ts';
import { cancelScheduledSync, scheduleSync } from '../sync/scheduler.ts';
import { todayChanged } from './session-slice.ts';
import { openInitialSession, restoreSession } from './sign-in.ts';

/** Reads what another tab wrote. Each tab keeps its own business and period. */
function reloadKeys(keys: string[]): AppThunk {
  return createAccountThunk(async (context) => {
    const { userId, services, dispatch } = context;
    const accountKeys = keys.filter((key) => key.startsWith(getAccountPrefix(userId)));
    try {
      await runWithStorageLock(context, async () => {
        const stored = await readDocumentsByKey(services.storage, accountKeys);
        const documents = stored.filter(({ kind }) => kind !== 'selection');
        dispatch(documentsChanged({ userId, documents }));
        await readActiveBusiness(context);
      });
    } catch (error) {
      if (context.isCurrent()) dispatch(syncFailed(getErrorCode(error)));
    }
  });
}

/** Opens the stored session and starts the background work. Returns a function that stops it. */
export function startApp(): AppThunk<() => void> {
  return (dispatch, getState, { services, runtime }) => {
    const syncSoon = (): void => {
      if (getState().session.status !== 'signedIn') return;
      runtime.syncFailureCount = 0;
      void dispatch(createAccountThunk(async (context) => scheduleSync(context, 0)));
    };
    const handleConnectivity = (isOnline: boolean): void => {
      dispatch(connectivityChanged(isOnline));
      if (isOnline) syncSoon();
    };
    const handleVisibility = (isVisible: boolean): void => {
      runtime.isVisible = isVisible;
      dispatch(todayChanged(getToday(services.clock.now())));
      syncSoon();
    };
    const handleMessage = (message: InstanceMessage): void => {
      if (message.type === 'sessionChanged') void dispatch(restoreSession());
      else if (getState().data.userId !== null) void dispatch(reloadKeys(message.keys));
    };

    runtime.isStarted = true;
    const subscriptions = [
      services.connectivity.subscribe(handleConnectivity),
      services.appVisibility.subscribe(handleVisibility),
      services.coordinator.subscribe(handleMessage),
      services.signInFlow.subscribe?.(() => void dispatch(openInitialSession())),
    ];
    void dispatch(openInitialSession()).then(syncSoon);

    return () => {
      runtime.isStarted = false;
      cancelScheduledSync(runtime);
      for (const unsubscribe of subscriptions) unsubscribe?.();
    };
  };
}
