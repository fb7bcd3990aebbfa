import { runWithStorageLock, type AccountContext } from '../account-context.ts';
import { selectActiveBusiness } from '../businesses/business-selectors.ts';
import { documentsChanged } from '../data/data-reducer.ts';
import { getDocumentKey, readDocumentsByPrefix } from '../data/documents.ts';

/** Reads a scope's pages into the state, unless they are loaded. Requires the storage lock. */
export async function readScope(context: AccountContext, scope: string): Promise<void> {
  const { userId, services, dispatch } = context;
  if (scope in context.getState().data.pages) return;
  const prefix = getDocumentKey(userId, 'page', `${scope}/`);
  const documents = await readDocumentsByPrefix(services.storage, [prefix]);
  dispatch(documentsChanged({ userId, documents, loadedScopes: [scope] }));
}

/** Loads one scope at a time, so that parsing never blocks the interface for long. */
export async function loadScopes(context: AccountContext, scopes: string[]): Promise<void> {
  for (const scope of scopes) await runWithStorageLock(context, () => readScope(context, scope));
}

/** Requires the storage lock. */
export async function readActiveBusiness(context: AccountContext): Promise<void> {
  const business = selectActiveBusiness(context.getState());
  if (business) await readScope(context, business.id);
}
