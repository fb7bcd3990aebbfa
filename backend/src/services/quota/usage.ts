import {
  getAccountReceiptLimit,
  getPeriod,
  getToday,
  PLANS,
  type Business,
  type Period,
  type PlanId,
  type UsageCounter,
} from '@cuadre/core';
import { and, countDistinct, eq, gt, isNull, or, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { buildOwnerFilter } from '../../db/records.ts';
import { businesses } from '../../db/schema/businesses.ts';
import { quotaClaims } from '../../db/schema/quota-claims.ts';
import type { AccountScope } from '../account-scope.ts';
import { createUnknownBusinessError } from '../businesses.ts';

interface BusinessCharges {
  businessId: string;
  isClient: boolean;
  isActive: boolean;
  chargeCount: number;
}

export function getQuotaPeriod(scope: AccountScope): Period {
  return getPeriod(getToday(scope.now));
}

/** Matches the confirmed claims of `userId`, and its reservations that have not expired at `now`. */
export const LIVE_CLAIM_FILTER = and(
  eq(quotaClaims.userId, sql.placeholder('userId')),
  or(isNull(quotaClaims.expiresAt), gt(quotaClaims.expiresAt, sql.placeholder('now'))),
);

const selectBusinessCharges = definePreparedQuery((executor) => {
  // A receipt is charged once for each distinct set of files that was read, and at least once.
  const chargesByReceipt = executor
    .select({
      businessId: quotaClaims.businessId,
      chargeCount: sql`greatest(1, ${countDistinct(quotaClaims.filesHash)})`.as('charge_count'),
    })
    .from(quotaClaims)
    .where(and(LIVE_CLAIM_FILTER, eq(quotaClaims.period, sql.placeholder('period'))))
    .groupBy(quotaClaims.businessId, quotaClaims.receiptId);
  // Materialized, so that no plan counts the account's claims again for each business.
  const charges = sql`(
    with totals as materialized (
      select business_id, sum(charge_count) as total from ${chargesByReceipt} as by_receipt
      group by business_id)
    select * from totals
  ) as charges`;
  return executor
    .select({
      businessId: businesses.id,
      isClient: sql<boolean>`${businesses.fields} -> 'isClient'`,
      isActive: sql<boolean>`${businesses.deletedAt} is null`,
      chargeCount: sql`coalesce(charges.total, 0)`.mapWith(Number),
    })
    .from(businesses)
    .leftJoin(charges, eq(sql`charges.business_id`, businesses.id))
    .where(buildOwnerFilter(businesses))
    .orderBy(businesses.id);
});

/** Includes deleted businesses, whose charges still count for the account. */
export function listBusinessCharges(
  { executor, userId, now }: AccountScope,
  period: Period,
): Promise<BusinessCharges[]> {
  return selectBusinessCharges(executor, { userId, now, period });
}

/** A client takes no new receipts on a plan without clients. */
export function getReceiptLimit(plan: PlanId, business: Pick<Business, 'isClient'>): number {
  const { receiptLimit, clientLimit } = PLANS[plan];
  return business.isClient && clientLimit === 0 ? 0 : receiptLimit;
}

/** Returns the counter of each active business. */
export async function listUsage(scope: AccountScope, period: Period): Promise<UsageCounter[]> {
  const charges = await listBusinessCharges(scope, period);
  const accountCount = charges.reduce((sum, { chargeCount }) => sum + chargeCount, 0);
  const accountRemainder = Math.max(0, getAccountReceiptLimit(scope.plan) - accountCount);
  return charges
    .filter((business) => business.isActive)
    .map((business) => {
      const limit = getReceiptLimit(scope.plan, business);
      const count = Math.max(business.chargeCount, limit - accountRemainder);
      return { businessId: business.businessId, period, count, limit };
    });
}

export async function getUsage(
  scope: AccountScope,
  businessId: string,
  period: Period,
): Promise<UsageCounter> {
  const counters = await listUsage(scope, period);
  const counter = counters.find((candidate) => candidate.businessId === businessId);
  if (!counter) throw createUnknownBusinessError();
  return counter;
}
