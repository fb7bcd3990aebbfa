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
import {
  and,
  countDistinct,
  eq,
  gt,
  isNull,
  or,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { definePreparedQuery } from '../../db/prepared-query.ts';
import { quotaClaims } from '../../db/schema/quota-claims.ts';
import type { AccountScope } from '../account-scope.ts';
import { getActiveBusiness, listActiveBusinesses } from '../businesses.ts';

/** The charges of one month by business id, deleted businesses included. */
type ChargeCounts = Map<string, number>;

export function getQuotaPeriod(scope: AccountScope): Period {
  return getPeriod(getToday(scope.now));
}

/** Matches the account's confirmed claims and its reservations that have not expired. */
export function buildLiveClaimFilter({
  userId,
  now,
}: {
  userId: string | Placeholder;
  now: Date | Placeholder;
}): SQL | undefined {
  const { expiresAt } = quotaClaims;
  return and(eq(quotaClaims.userId, userId), or(isNull(expiresAt), gt(expiresAt, now)));
}

/** A receipt is charged once for each distinct set of files that was read, and at least once. */
const selectChargeCounts = definePreparedQuery((executor) => {
  const isLive = buildLiveClaimFilter({
    userId: sql.placeholder('userId'),
    now: sql.placeholder('now'),
  });
  const chargesByReceipt = executor
    .select({
      businessId: quotaClaims.businessId,
      chargeCount: sql`greatest(1, ${countDistinct(quotaClaims.filesHash)})`.as('charge_count'),
    })
    .from(quotaClaims)
    .where(and(isLive, eq(quotaClaims.period, sql.placeholder('period'))))
    .groupBy(quotaClaims.businessId, quotaClaims.receiptId)
    .as('charges_by_receipt');
  return executor
    .select({
      businessId: chargesByReceipt.businessId,
      chargeCount: sql`sum(${chargesByReceipt.chargeCount})`.mapWith(Number),
    })
    .from(chargesByReceipt)
    .groupBy(chargesByReceipt.businessId);
});

export async function countCharges(
  { executor, userId, now }: AccountScope,
  period: Period,
): Promise<ChargeCounts> {
  const rows = await selectChargeCounts(executor, { userId, now, period });
  return new Map(rows.map((row) => [row.businessId, row.chargeCount]));
}

/** A client takes no new receipts on a plan without clients. */
export function getReceiptLimit(plan: PlanId, business: Business): number {
  const { receiptLimit, clientLimit } = PLANS[plan];
  return business.isClient && clientLimit === 0 ? 0 : receiptLimit;
}

function buildUsageCounter(
  plan: PlanId,
  business: Business,
  period: Period,
  chargeCounts: ChargeCounts,
): UsageCounter {
  const limit = getReceiptLimit(plan, business);
  const accountCount = [...chargeCounts.values()].reduce((sum, count) => sum + count, 0);
  const accountRemainder = Math.max(0, getAccountReceiptLimit(plan) - accountCount);
  const count = Math.max(chargeCounts.get(business.id) ?? 0, limit - accountRemainder);
  return { businessId: business.id, period, count, limit };
}

export async function computeUsage(
  scope: AccountScope,
  business: Business,
  period: Period,
): Promise<UsageCounter> {
  return buildUsageCounter(scope.plan, business, period, await countCharges(scope, period));
}

export async function getUsage(
  scope: AccountScope,
  businessId: string,
  period: Period,
): Promise<UsageCounter> {
  return computeUsage(scope, await getActiveBusiness(scope, businessId), period);
}

export async function listCurrentUsage(scope: AccountScope): Promise<UsageCounter[]> {
  const period = getQuotaPeriod(scope);
  const chargeCounts = await countCharges(scope, period);
  const businesses = await listActiveBusinesses(scope);
  return businesses.map(({ fields }) =>
    buildUsageCounter(scope.plan, fields, period, chargeCounts),
  );
}
