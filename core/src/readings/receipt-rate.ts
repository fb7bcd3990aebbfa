import { buildReceipt } from '../receipts/build-receipt.ts';
import { getExchangeRateDay, needsExchangeRate } from '../receipts/payment.ts';
import type { Receipt, ReceiptPatch } from '../receipts/receipt.ts';
import type { ExchangeRate } from '../records/exchange-rate.ts';
import { isFilingExported, type ExportedFiling } from '../records/export-job.ts';
import type { Day } from '../values/day.ts';

export interface RateRequest {
  base: string;
  date: Day;
}

function isExported(receipt: Receipt, exportJobs: readonly ExportedFiling[]): boolean {
  const hasPurchaseRow = receipt.form === '609' && receipt.ncf !== null;
  return (
    isFilingExported(receipt, exportJobs) ||
    (hasPurchaseRow && isFilingExported({ ...receipt, form: '606' }, exportJobs))
  );
}

/**
 * Returns the rate to look up for `receipt`, or null when its rate is final. A rate from an earlier
 * day stays provisional until the right day's is published or the month is exported.
 */
export function getRateRequest(
  receipt: Receipt,
  exportJobs: readonly ExportedFiling[],
): RateRequest | null {
  const date = getExchangeRateDay(receipt);
  if (!needsExchangeRate(receipt) || receipt.isExchangeRateManual || date === null) return null;
  const rateDay = receipt.exchangeRateDate ?? date;
  const isFinal = rateDay === date || (rateDay < date && isExported(receipt, exportJobs));
  return receipt.exchangeRate !== null && isFinal ? null : { base: receipt.currency, date };
}

/** Returns null when `rate` does not apply to `receipt` or is no better than the one it has. */
export function createRatePatch(
  receipt: Receipt,
  rate: Pick<ExchangeRate, 'base' | 'date' | 'rate'>,
): ReceiptPatch | null {
  const request = getRateRequest(receipt, []);
  if (request?.base !== rate.base || rate.date > request.date) return null;
  const currentDay = receipt.exchangeRate === null ? null : receipt.exchangeRateDate;
  if (currentDay !== null && currentDay <= request.date && currentDay >= rate.date) return null;
  return { exchangeRate: rate.rate, exchangeRateDate: rate.date };
}

/** Extends `patch` to clear a rate that the edit makes wrong, so that it is looked up again. */
export function clearStaleRate(receipt: Receipt, patch: ReceiptPatch): ReceiptPatch {
  if (patch.exchangeRate !== undefined || receipt.exchangeRate === null) return patch;
  const edited = buildReceipt({ ...receipt, ...patch });
  const isAutomaticRateStale =
    receipt.isExchangeRateManual || getExchangeRateDay(edited) !== getExchangeRateDay(receipt);
  const isStale =
    edited.currency !== receipt.currency || (!edited.isExchangeRateManual && isAutomaticRateStale);
  return isStale
    ? { ...patch, exchangeRate: null, exchangeRateDate: null, isExchangeRateManual: false }
    : patch;
}
