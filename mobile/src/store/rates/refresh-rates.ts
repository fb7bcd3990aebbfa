import { getRateRequest, type RateRequest } from '@cuadre/core';
import { getErrorCode, type AccountApi } from '../../services/index.ts';
import { runWithStorageLock, type AccountContext } from '../account-context.ts';
import { selectBusinesses } from '../businesses/business-selectors.ts';
import { appendUpdate, getLocalReceipt } from '../data/outbox-entry.ts';
import { openEntries, writeEntries } from '../records/outbox.ts';
import { selectView } from '../records/record-selectors.ts';
import type { RootState } from '../state.ts';
import { cacheRate, findRatePatch } from './cached-rates.ts';

const REQUEST_INTERVAL_MS = 60 * 60 * 1000;

/** Returns the rate to look up for each loaded receipt whose rate is missing or provisional. */
function findRateRequests(state: RootState, editedIds: Set<string>): Map<string, RateRequest> {
  const requestsByReceiptId = new Map<string, RateRequest>();
  for (const business of selectBusinesses(state)) {
    const { receipts, exportJobs } = selectView(state, business.id);
    const unsentJobs = exportJobs.filter(({ id }) => editedIds.has(id) || id in state.data.outbox);
    for (const receipt of receipts) {
      // An export does not make final the rate of a receipt that was added or edited after it.
      const request = getRateRequest(receipt, editedIds.has(receipt.id) ? unsentJobs : exportJobs);
      if (request) requestsByReceiptId.set(receipt.id, request);
    }
  }
  return requestsByReceiptId;
}

async function fetchRate(
  context: AccountContext,
  api: AccountApi,
  request: RateRequest,
): Promise<void> {
  const { rateRequestTimes } = context.runtime;
  const requestKey = `${context.userId}:${request.base}:${request.date}`;
  const now = context.services.clock.now().getTime();
  if (now - (rateRequestTimes.get(requestKey) ?? 0) < REQUEST_INTERVAL_MS) return;
  try {
    const rate = await api.getRate(request.base, request.date);
    await runWithStorageLock(context, () => cacheRate(context, rate));
  } catch (error) {
    if (getErrorCode(error) === 'network_error') throw error;
    // A rate can be typed, so a failed lookup does not fail the sync. The next one asks again.
    if (getErrorCode(error) !== 'not_found') return;
  }
  rateRequestTimes.set(requestKey, now);
}

/** `editedIds` are the records that had unsent changes when this sync began. */
export async function refreshRates(
  context: AccountContext,
  api: AccountApi,
  editedIds: Set<string>,
): Promise<void> {
  const { data, session } = context.getState();
  const requests = findRateRequests(context.getState(), editedIds);
  // Today's rate of each currency in use is cached in advance, for receipts entered offline.
  const prefetches = Object.keys(data.ratesByCurrency).map((base) => ({
    base,
    date: session.today,
  }));
  for (const request of [...requests.values(), ...prefetches])
    await fetchRate(context, api, request);
  if (requests.size === 0) return;

  await runWithStorageLock(context, async () => {
    const state = context.getState();
    const receiptIds = [...findRateRequests(state, editedIds).keys()];
    const updatedEntries = (await openEntries(context, 'receipts', receiptIds)).flatMap((entry) => {
      const patch = findRatePatch(state, getLocalReceipt(entry));
      return patch ? appendUpdate(entry, patch, context.services.createId()) : [];
    });
    await writeEntries(context, updatedEntries);
  });
}
