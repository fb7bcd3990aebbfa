import { randomUUID } from 'node:crypto';
import type { Business } from '@cuadre/core';
import { and, eq, ne } from 'drizzle-orm';
import { quotaClaims, type QuotaClaimRow } from '../../db/schema/quota-claims.ts';
import { ApiError } from '../../lib/api-error.ts';
import type { AccountScope } from '../account-scope.ts';
import {
  buildLiveClaimFilter,
  computeUsage,
  countCharges,
  getQuotaPeriod,
  getReceiptLimit,
} from './usage.ts';

type ClaimRequest = Pick<QuotaClaimRow, 'receiptId' | 'filesHash' | 'expiresAt'>;

function createQuotaError(limit: number): ApiError {
  return new ApiError('quota_exceeded', `The monthly limit of ${limit} receipts is reached`);
}

/** Returns an earlier claim on the receipt whose charge also pays for `request`. */
async function findCoveringClaim(
  scope: AccountScope,
  { receiptId, filesHash }: ClaimRequest,
): Promise<QuotaClaimRow | undefined> {
  const claims = await scope.executor
    .select()
    .from(quotaClaims)
    .where(and(buildLiveClaimFilter(scope), eq(quotaClaims.receiptId, receiptId)));
  const isFirstReading = claims.every((claim) => claim.filesHash === null);
  if (filesHash === null || isFirstReading) return claims[0];
  return claims.find((claim) => claim.filesHash === filesHash);
}

/**
 * Records a claim and returns its id, or throws `quota_exceeded`. Each attempt has its own row, so
 * releasing a failed one never cancels a concurrent retry. `scope` must hold the account lock.
 */
export async function claimQuota(
  scope: AccountScope,
  business: Business,
  request: ClaimRequest,
): Promise<string> {
  const coveringClaim = await findCoveringClaim(scope, request);
  const period = coveringClaim?.period ?? getQuotaPeriod(scope);
  if (!coveringClaim) {
    const { count, limit } = await computeUsage(scope, business, period);
    if (count >= limit) throw createQuotaError(limit);
  }

  const id = randomUUID();
  const businessId = coveringClaim?.businessId ?? business.id;
  await scope.executor
    .insert(quotaClaims)
    .values({ ...request, id, userId: scope.userId, businessId, period });
  return id;
}

/**
 * Moves a receipt's charges to `business`. `scope` must hold the account lock: when there is no
 * room, `quota_exceeded` rolls its transaction back.
 */
export async function moveClaims(
  scope: AccountScope,
  business: Business,
  receiptId: string,
): Promise<void> {
  const movedClaims = await scope.executor
    .update(quotaClaims)
    .set({ businessId: business.id })
    .where(
      and(
        buildLiveClaimFilter(scope),
        eq(quotaClaims.receiptId, receiptId),
        ne(quotaClaims.businessId, business.id),
      ),
    )
    .returning({ period: quotaClaims.period });

  const limit = getReceiptLimit(scope.plan, business);
  for (const period of new Set(movedClaims.map((claim) => claim.period))) {
    const chargeCounts = await countCharges(scope, period);
    if ((chargeCounts.get(business.id) ?? 0) > limit) throw createQuotaError(limit);
  }
}

/** Makes a reservation permanent. One that has expired may have been replaced, so it fails. */
export async function confirmClaim(scope: AccountScope, claimId: string): Promise<void> {
  const result = await scope.executor
    .update(quotaClaims)
    .set({ expiresAt: null })
    .where(and(buildLiveClaimFilter(scope), eq(quotaClaims.id, claimId)));
  if (result.rowCount === 0) throw new ApiError('extraction_failed', 'The reservation expired');
}

export async function releaseClaim(scope: AccountScope, claimId: string): Promise<void> {
  await scope.executor.delete(quotaClaims).where(eq(quotaClaims.id, claimId));
}
