import { randomUUID } from 'node:crypto';
import type { Business } from '@cuadre/core';
import { and, eq, ne, sql } from 'drizzle-orm';
import { createColumnPlaceholders, definePreparedQuery } from '../../db/prepared-query.ts';
import { quotaClaims, type QuotaClaimRow } from '../../db/schema/quota-claims.ts';
import { ApiError } from '../../lib/api-error.ts';
import type { AccountScope } from '../account-scope.ts';
import {
  getQuotaPeriod,
  getReceiptLimit,
  getUsage,
  listBusinessCharges,
  LIVE_CLAIM_FILTER,
} from './usage.ts';

type ClaimRequest = Pick<QuotaClaimRow, 'receiptId' | 'filesHash' | 'expiresAt'>;

const receiptFilter = and(
  LIVE_CLAIM_FILTER,
  eq(quotaClaims.receiptId, sql.placeholder('receiptId')),
);

const selectReceiptClaims = definePreparedQuery((executor) =>
  executor.select().from(quotaClaims).where(receiptFilter),
);

const insertClaim = definePreparedQuery((executor) =>
  executor
    .insert(quotaClaims)
    .values(
      createColumnPlaceholders([
        'id',
        'userId',
        'receiptId',
        'businessId',
        'period',
        'filesHash',
        'expiresAt',
      ]),
    ),
);

const updateClaimBusiness = definePreparedQuery((executor) =>
  executor
    .update(quotaClaims)
    .set(createColumnPlaceholders(['businessId']))
    .where(and(receiptFilter, ne(quotaClaims.businessId, sql.placeholder('businessId'))))
    .returning({ period: quotaClaims.period }),
);

const clearClaimExpiry = definePreparedQuery((executor) =>
  executor
    .update(quotaClaims)
    .set({ expiresAt: null })
    .where(and(LIVE_CLAIM_FILTER, eq(quotaClaims.id, sql.placeholder('claimId')))),
);

function createQuotaError(limit: number): ApiError {
  return new ApiError('quota_exceeded', `The monthly limit of ${limit} receipts is reached`);
}

/** Returns an earlier claim on the receipt whose charge also pays for `request`. */
async function findCoveringClaim(
  { executor, userId, now }: AccountScope,
  { receiptId, filesHash }: ClaimRequest,
): Promise<QuotaClaimRow | undefined> {
  const claims = await selectReceiptClaims(executor, { userId, now, receiptId });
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
    const { count, limit } = await getUsage(scope, business.id, period);
    if (count >= limit) throw createQuotaError(limit);
  }

  const id = randomUUID();
  const businessId = coveringClaim?.businessId ?? business.id;
  await insertClaim(scope.executor, { ...request, id, userId: scope.userId, businessId, period });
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
  const { executor, userId, now } = scope;
  const movedClaims = await updateClaimBusiness(executor, {
    userId,
    now,
    receiptId,
    businessId: business.id,
  });

  const limit = getReceiptLimit(scope.plan, business);
  for (const period of new Set(movedClaims.map((claim) => claim.period))) {
    const charges = await listBusinessCharges(scope, period);
    const target = charges.find(({ businessId }) => businessId === business.id);
    if (target && target.chargeCount > limit) throw createQuotaError(limit);
  }
}

/** Makes a reservation permanent. One that has expired may have been replaced, so it fails. */
export async function confirmClaim(scope: AccountScope, claimId: string): Promise<void> {
  const { executor, userId, now } = scope;
  const result = await clearClaimExpiry(executor, { userId, now, claimId });
  if (result.rowCount === 0) throw new ApiError('extraction_failed', 'The reservation expired');
}

export async function releaseClaim(scope: AccountScope, claimId: string): Promise<void> {
  await scope.executor.delete(quotaClaims).where(eq(quotaClaims.id, claimId));
}
