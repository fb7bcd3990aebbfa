import { getPeriod, PLANS, type Day, type UsageCounter } from '@cuadre/core';
import { createSelector } from '@reduxjs/toolkit';
import { readDocument, type AccountContext } from '../account-context.ts';
import { SINGLETON, type AccountStatus, type StoredDocument } from '../data/documents.ts';
import { getLocalRecord, isUncreated, type OutboxEntry } from '../data/outbox-entry.ts';
import { getScope } from '../data/records.ts';
import type { RootState } from '../state.ts';

export interface Usage {
  count: number;
  limit: number;
  remaining: number;
}

/** A month that began while the app was offline starts at zero. */
function getCounter(status: AccountStatus | null, businessId: string, today: Day): UsageCounter {
  const period = getPeriod(today);
  const stored = status?.usage.find((counter) => counter.businessId === businessId);
  if (stored && stored.period >= period) return stored;
  const limit = stored?.limit ?? PLANS[status?.user.plan ?? 'free'].receiptLimit;
  return { businessId, period, count: 0, limit };
}

function selectCounter({ data, session }: RootState, businessId: string): UsageCounter {
  return getCounter(data.status, businessId, session.today);
}

/** Whether the server will charge quota for this entry without a further action by the user. */
export function isAwaitingCharge(entry: OutboxEntry): boolean {
  if (entry.base.collection !== 'receipts' || !isUncreated(entry) || entry.isCharged) return false;
  if (entry.localDraft === null) return true;
  const { extractionStatus } = entry.localDraft;
  return extractionStatus === 'queued' || extractionStatus === 'waitingForQuota';
}

const selectUnchargedCount = createSelector(
  [(state: RootState) => state.data.outbox, (_: RootState, businessId: string) => businessId],
  (outbox, businessId) =>
    Object.values(outbox)
      .filter(isAwaitingCharge)
      .filter((entry) => getScope(getLocalRecord(entry)) === businessId).length,
);

/** The quota of the current calendar month, with the receipts that are not sent yet. */
export const selectUsage = createSelector(
  [
    (state: RootState, businessId: string) => selectCounter(state, businessId).count,
    (state: RootState, businessId: string) => selectCounter(state, businessId).limit,
    selectUnchargedCount,
  ],
  (chargedCount, limit, unchargedCount): Usage => {
    const count = Math.max(chargedCount, Math.min(limit, chargedCount + unchargedCount));
    return { count, limit, remaining: Math.max(0, limit - count) };
  },
);

/** The number of further receipts that the server would accept. */
export function selectServerAllowance(state: RootState, businessId: string): number {
  const { count, limit } = selectCounter(state, businessId);
  return limit - count;
}

/** Returns the writes that count one more receipt until the next pull brings the server's counter. */
export async function createChargeDocuments(
  context: AccountContext,
  businessId: string,
): Promise<StoredDocument[]> {
  const status = await readDocument(context, 'status');
  if (!status) return [];
  const counter = getCounter(status, businessId, context.getState().session.today);
  const others = status.usage.filter((other) => other.businessId !== businessId);
  const usage = [...others, { ...counter, count: counter.count + 1 }];
  return [{ kind: 'status', name: SINGLETON, value: { ...status, usage } }];
}

/** True from when background work meets the quota until `paywallOpened` is dispatched. */
export function selectIsPaywallRequested(state: RootState): boolean {
  return state.activity.isPaywallRequested;
}
