import type { AccountApi } from '../../services/index.ts';
import type { AccountContext } from '../account-context.ts';
import { purgeOrphanedFiles } from '../archive/clean-up.ts';
import { resumeWaitingWork } from '../quota/waiting-work.ts';
import { refreshRates } from '../rates/refresh-rates.ts';
import { renewToken, runWithAccountApi } from '../session/authorized-api.ts';
import { pullChanges } from './pull.ts';
import { pushOutbox } from './push.ts';

/** One request for records at a time, over all tabs, so that answers are stored in order. */
export function runWithSyncLock<Result>(
  context: AccountContext,
  task: (api: AccountApi) => Promise<Result>,
): Promise<Result> {
  return context.services.coordinator.runExclusive(`sync:${context.userId}`, () =>
    runWithAccountApi(context, task),
  );
}

/** Resolves to the number of records that the server failed to store, which stay in the outbox. */
export function synchronize(context: AccountContext): Promise<number> {
  return runWithSyncLock(context, async (api) => {
    const editedIds = new Set(Object.keys(context.getState().data.outbox));
    const failedCount = await pushOutbox(context, api);
    await pullChanges(context, api);
    await resumeWaitingWork(context);
    await refreshRates(context, api, editedIds);
    await renewToken(context, api);
    await purgeOrphanedFiles(context);
    return failedCount;
  });
}
