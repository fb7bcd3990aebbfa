import type { SessionRequest } from '@cuadre/core';
import {
  getErrorCode,
  runWithErrorCode,
  type AppErrorCode,
  type Services,
} from '../../services/index.ts';
import { createAccountThunk, runWithStorageLock, type AccountContext } from '../account-context.ts';
import { accountChanged, documentsChanged } from '../data/data-reducer.ts';
import { getDocumentKey, readDocumentsByPrefix } from '../data/documents.ts';
import { ACCOUNT_SCOPE } from '../data/records.ts';
import { readActiveBusiness } from '../records/load-scopes.ts';
import type { AppThunk } from '../state.ts';
import { scheduleSync } from '../sync/scheduler.ts';
import { endSession, readToken } from './authorized-api.ts';
import { readCredentials, readPreferences, writeFormatVersion } from './device-settings.ts';
import { preferencesChanged, sessionStatusChanged } from './session-slice.ts';

const START_UP_KINDS = ['status', 'selection', 'outbox', 'rates'] as const;

/** Loads only what Home needs: the other businesses' records are loaded when they are opened. */
async function loadAccount(context: AccountContext): Promise<void> {
  const { userId, services, dispatch } = context;
  await runWithStorageLock(context, async () => {
    const documents = await readDocumentsByPrefix(services.storage, [
      ...START_UP_KINDS.map((kind) => getDocumentKey(userId, kind, '')),
      getDocumentKey(userId, 'page', `${ACCOUNT_SCOPE}/`),
    ]);
    dispatch(documentsChanged({ userId, documents, loadedScopes: [ACCOUNT_SCOPE] }));
    await readActiveBusiness(context);
  });
  dispatch(sessionStatusChanged({ status: 'signedIn' }));
  scheduleSync(context, 0);
}

/** Opens the stored session without the network. Never rejects: a failure becomes the phase. */
export function restoreSession(signInErrorCode?: AppErrorCode): AppThunk {
  return async (dispatch, getState, { services }) => {
    try {
      dispatch(preferencesChanged(await readPreferences(services.storage)));
      const credentials = await readCredentials(services.tokenStorage);
      if (credentials && credentials.userId === getState().data.userId) return;
      const status = credentials ? 'loading' : 'signedOut';
      dispatch(sessionStatusChanged({ status, errorCode: signInErrorCode }));
      dispatch(accountChanged(credentials?.userId ?? null));
      if (credentials) await dispatch(createAccountThunk(loadAccount));
    } catch (error) {
      const errorCode = getErrorCode(error);
      // The account was replaced while it loaded, and its successor sets the phase.
      if (errorCode === 'unauthorized') return;
      dispatch(sessionStatusChanged({ status: 'storageError', errorCode }));
      dispatch(accountChanged(null));
    }
  };
}

async function createSession(services: Services, request: SessionRequest): Promise<void> {
  const { token, user } = await services.api.createSession(request);
  await runWithErrorCode('storage_write_failed', async () => {
    await writeFormatVersion(services.storage);
    await services.tokenStorage.writeCredentials({ userId: user.id, token });
  });
  services.coordinator.broadcast({ type: 'sessionChanged' });
}

/** Resolves without a session when the user cancels. */
export function signIn(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { language } = getState().session.preferences;
    const request = await services.signInFlow.openSignInPage(language);
    if (!request) return;
    await createSession(services, request);
    await dispatch(restoreSession());
  };
}

/** Completes a sign-in whose redirect is pending, and then opens the stored session. */
export function openInitialSession(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    let signInErrorCode: AppErrorCode | undefined;
    try {
      const request = await services.signInFlow.consumeRedirect();
      if (request) await createSession(services, request);
    } catch (error) {
      signInErrorCode = getErrorCode(error);
    }
    await dispatch(restoreSession(signInErrorCode));
  };
}

/** Works offline. Unsent work and the archive stay on the device, for this account alone. */
export function signOut(): AppThunk {
  return createAccountThunk(async (context) => {
    const token = await readToken(context);
    await runWithStorageLock(context, () => endSession(context));
    if (token === null) return;
    // If the server is unreachable, the discarded token expires by itself.
    context.services.api
      .withToken(token)
      .deleteSession()
      .catch(() => undefined);
  });
}
