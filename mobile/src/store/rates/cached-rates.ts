import { createRatePatch, type ExchangeRate, type Receipt, type ReceiptPatch } from '@cuadre/core';
import { readDocument, writeDocuments, type AccountContext } from '../account-context.ts';
import type { RootState } from '../state.ts';

/** Returns the patch for the latest cached rate that suits `receipt` better than its own, or null. */
export function findRatePatch(state: RootState, receipt: Receipt): ReceiptPatch | null {
  for (const rate of state.data.ratesByCurrency[receipt.currency] ?? []) {
    const patch = createRatePatch(receipt, rate);
    if (patch) return patch;
  }
  return null;
}

/** Keeps each currency's rates latest first. Requires the storage lock. */
export async function cacheRate(context: AccountContext, rate: ExchangeRate): Promise<void> {
  const cachedRates = (await readDocument(context, 'rates', rate.base)) ?? [];
  if (cachedRates.some(({ date }) => date === rate.date)) return;
  const value = [...cachedRates, rate].sort((first, second) => (first.date < second.date ? 1 : -1));
  await writeDocuments(context, [{ kind: 'rates', name: rate.base, value }]);
}
