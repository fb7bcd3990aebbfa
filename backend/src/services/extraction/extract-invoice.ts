import {
  getToday,
  isChargeableReading,
  type Business,
  type ExtractRequest,
  type Reading,
} from '@cuadre/core';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Context } from '../../context.ts';
import { computeHmac } from '../../lib/hmac.ts';
import { runWithAccountLock } from '../account-scope.ts';
import { getActiveBusiness } from '../businesses.ts';
import { claimQuota, confirmClaim, releaseClaim } from '../quota/claims.ts';

/** Includes the wait in the reader's queue. */
export const READING_TIMEOUT_MS = 120_000;
// Outlasts any reading, so a reservation expires only when its server has died.
const RESERVATION_LIFETIME_MS = READING_TIMEOUT_MS + 30_000;

interface Extraction extends Omit<ExtractRequest, 'mediaIds'> {
  userId: string;
  files: Buffer[];
}

function reserveQuota(
  context: Context,
  { userId, businessId, receiptId, files }: Extraction,
): Promise<{ business: Business; claimId: string }> {
  const filesHash = computeHmac(context.config.jwtSecret, ['files', receiptId, ...files]);
  return runWithAccountLock(context, userId, async (scope) => {
    const business = await getActiveBusiness(scope, businessId);
    const expiresAt = addMilliseconds(scope.now, RESERVATION_LIFETIME_MS);
    const claimId = await claimQuota(scope, business, { receiptId, filesHash, expiresAt });
    return { business, claimId };
  });
}

/** Reserves quota before the reader runs, and releases it if reading fails or finds nothing. */
export async function extractInvoice(
  context: Context,
  extraction: Extraction,
  signal: AbortSignal,
): Promise<Reading> {
  const { userId, files, form } = extraction;
  const { business, claimId } = await reserveQuota(context, extraction);
  const releaseReservation = (): Promise<void> =>
    runWithAccountLock(context, userId, (scope) => releaseClaim(scope, claimId));

  const today = getToday(context.getNow());
  const reading = await context.reader
    .readInvoice(
      files,
      { form, today, filerTaxId: business.taxId, includePageImages: true },
      signal,
    )
    .catch(async (error: unknown) => {
      await releaseReservation();
      throw error;
    });

  if (isChargeableReading(reading)) {
    await runWithAccountLock(context, userId, (scope) => confirmClaim(scope, claimId));
  } else {
    await releaseReservation();
  }
  return reading;
}
