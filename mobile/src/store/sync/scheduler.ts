import { getToday } from '@cuadre/core';
import { AppError, getErrorCode } from '../../services/index.ts';
import type { AccountContext } from '../account-context.ts';
import { connectivityChanged, syncFailed, syncStarted, syncSucceeded } from '../activity-slice.ts';
import { startQueuedAttempts } from '../capture/extraction-queue.ts';
import { isSendable } from '../data/outbox-entry.ts';
import { todayChanged } from '../session/session-slice.ts';
import type { Runtime } from '../state.ts';
import { synchronize } from './synchronize.ts';

const WRITE_DELAY_MS = 300;
const POLL_INTERVAL_MS = 30_000;
const FIRST_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 32_000;
const EXTRACTION_PAUSE_MS = 3000;

export function cancelScheduledSync(runtime: Runtime): void {
  runtime.syncTimer?.cancel();
  runtime.syncTimer = null;
}

/** Schedules a sync after `delayMs`, unless one of the same account is due sooner. */
export function scheduleSync(context: AccountContext, delayMs: number): void {
  const { runtime, services, userId } = context;
  if (!runtime.isStarted || !context.isCurrent()) return;
  const now = services.clock.now().getTime();
  const dueTime = now + delayMs;
  const timer = runtime.syncTimer;
  // A timer can be overdue, because timers do not run while the device sleeps.
  if (timer?.userId === userId && timer.dueTime >= now && timer.dueTime <= dueTime) return;
  cancelScheduledSync(runtime);
  const cancel = services.clock.startTimer(() => {
    runtime.syncTimer = null;
    if (!context.isCurrent()) return;
    if (context.getState().activity.isSyncing) requestSync(context);
    else void runSync(context);
  }, delayMs);
  runtime.syncTimer = { userId, dueTime, cancel };
}

/** Schedules a sync after a local write. The delay lets a burst of edits share one request. */
export function requestSync(context: AccountContext): void {
  scheduleSync(context, WRITE_DELAY_MS);
}

function getRetryAfterMs(error: unknown): number | undefined {
  return error instanceof AppError ? error.retryAfterMs : undefined;
}

function scheduleRetry(context: AccountContext, error: unknown): void {
  if (!context.isCurrent()) return;
  const { runtime, dispatch } = context;
  dispatch(syncFailed(getErrorCode(error)));
  const backoffMs = Math.min(MAX_BACKOFF_MS, FIRST_BACKOFF_MS * 2 ** runtime.syncFailureCount);
  runtime.syncFailureCount += 1;
  // The jitter keeps all devices from retrying at once after an outage.
  scheduleSync(context, getRetryAfterMs(error) ?? backoffMs * (1 - Math.random() / 2));
}

function pauseExtractions(context: AccountContext, error: unknown): void {
  const delayMs = getRetryAfterMs(error) ?? EXTRACTION_PAUSE_MS;
  context.runtime.extractionResumeTime = context.services.clock.now().getTime() + delayMs;
}

/** Reads the queued captures in the background. After a pause, a successful sync resumes it. */
export function startExtractions(context: AccountContext): void {
  const { runtime, services } = context;
  if (!runtime.isStarted || !context.isCurrent()) return;
  const pauseMs = runtime.extractionResumeTime - services.clock.now().getTime();
  if (pauseMs > 0) {
    scheduleSync(context, pauseMs);
    return;
  }
  for (const attempt of startQueuedAttempts(context)) {
    void attempt
      .then(() => startExtractions(context))
      .catch((error: unknown) => pauseExtractions(context, error))
      .finally(() => requestSync(context));
  }
}

/** Resolves to whether everything was synchronized. Never rejects. */
export async function runSync(context: AccountContext): Promise<boolean> {
  const { dispatch, runtime, services } = context;
  dispatch(todayChanged(getToday(services.clock.now())));
  dispatch(syncStarted());
  try {
    const wasReportedOffline = !context.getState().activity.isOnline;
    const failedCount = await synchronize(context);
    startExtractions(context);
    if (failedCount > 0) {
      throw new AppError('internal_error', `The server failed to store ${failedCount} records`);
    }
    const hasNewWrites = Object.values(context.getState().data.outbox).some(isSendable);
    runtime.syncFailureCount = 0;
    dispatch(syncSucceeded());
    // A success disproves an earlier report of no connection, but not one made during the sync.
    if (wasReportedOffline) dispatch(connectivityChanged(true));
    if (hasNewWrites) requestSync(context);
    else if (runtime.isVisible) scheduleSync(context, POLL_INTERVAL_MS);
    return true;
  } catch (error) {
    scheduleRetry(context, error);
    return false;
  }
}
