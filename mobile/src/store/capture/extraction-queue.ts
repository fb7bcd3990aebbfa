import type { AccountContext } from '../account-context.ts';
import { readingEnded, readingStarted } from '../activity-slice.ts';
import { selectQueuedReceiptIds } from './capture-selectors.ts';
import { attemptExtraction } from './extraction-attempt.ts';

// One file uploads while the server reads another.
const MAX_CONCURRENT_EXTRACTIONS = 2;

/** Starts an attempt for the oldest queued receipts, as many as there are free slots. */
export function startQueuedAttempts(context: AccountContext): Promise<void>[] {
  const { services, dispatch } = context;
  const state = context.getState();
  const { readingReceiptIds } = state.activity;
  return selectQueuedReceiptIds(state)
    .filter((id) => !readingReceiptIds.includes(id))
    .slice(0, Math.max(0, MAX_CONCURRENT_EXTRACTIONS - readingReceiptIds.length))
    .map((id) => {
      dispatch(readingStarted(id));
      // The lock keeps a second tab from uploading the same file.
      return services.coordinator
        .runExclusive(`extraction:${id}`, () => attemptExtraction(context, id))
        .finally(() => dispatch(readingEnded(id)));
    });
}
