import { jwtDecode } from 'jwt-decode';
import {
  AppError,
  getErrorCode,
  type AccountApi,
  type AppErrorCode,
} from '../../services/index.ts';
import { runWithStorageLock, type AccountContext } from '../account-context.ts';
import { accountChanged } from '../data/data-reducer.ts';
import { sessionStatusChanged } from './session-slice.ts';

export async function readToken({ services, userId }: AccountContext): Promise<string | null> {
  const credentials = await services.tokenStorage.readCredentials();
  return credentials?.userId === userId ? credentials.token : null;
}

/** Returns to Sign-in. The account's stored data stays. Requires the storage lock. */
export async function endSession(context: AccountContext, errorCode?: AppErrorCode): Promise<void> {
  const { services, dispatch } = context;
  if ((await readToken(context)) !== null) await services.tokenStorage.clearCredentials();
  dispatch(sessionStatusChanged({ status: 'signedOut', errorCode }));
  dispatch(accountChanged(null));
  services.coordinator.broadcast({ type: 'sessionChanged' });
}

/** Runs `task` with the account's token. A 401 ends the session, unless the token was replaced. */
export async function runWithAccountApi<Result>(
  context: AccountContext,
  task: (api: AccountApi) => Promise<Result>,
): Promise<Result> {
  const token = await readToken(context);
  try {
    if (token === null) throw new AppError('unauthorized', 'No token is stored for this account');
    return await task(context.services.api.withToken(token));
  } catch (error) {
    if (getErrorCode(error) === 'unauthorized' && context.isCurrent()) {
      await runWithStorageLock(context, async () => {
        if ((await readToken(context)) === token) await endSession(context, 'unauthorized');
      });
    }
    throw error;
  }
}

/** Replaces the token once half of its lifetime has passed. */
export async function renewToken(context: AccountContext, api: AccountApi): Promise<void> {
  const { services, userId } = context;
  const token = await readToken(context);
  if (token === null) return;
  const { iat: issuedAt = 0, exp: expiresAt = Infinity } = jwtDecode(token);
  if (services.clock.now().getTime() / 1000 < (issuedAt + expiresAt) / 2) return;

  const session = await api.refreshSession();
  await runWithStorageLock(context, async () => {
    if ((await readToken(context)) !== token) return;
    await services.tokenStorage.writeCredentials({ userId, token: session.token });
  });
}
