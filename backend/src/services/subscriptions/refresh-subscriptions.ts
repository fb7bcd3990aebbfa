import { lte, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { subscriptions, type SubscriptionRow } from '../../db/schema/subscriptions.ts';
import { getRetryTime } from './check-schedule.ts';
import { saveSubscription } from './save-subscription.ts';

/** At one batch a minute, a server copy checks 36,000 subscriptions a day. */
const BATCH_SIZE = 25;

/** Postpones the rows that it returns, so other server copies skip them and a failure is retried. */
function claimDueSubscriptions(context: Context): Promise<SubscriptionRow[]> {
  const { storeId, subscriptionId, nextCheckAt } = subscriptions;
  const now = context.getNow();
  const dueKeys = context.database
    .select({ storeId, subscriptionId })
    .from(subscriptions)
    .where(lte(nextCheckAt, now))
    .orderBy(nextCheckAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  return context.database
    .update(subscriptions)
    .set({ nextCheckAt: getRetryTime(now) })
    .where(sql`(${storeId}, ${subscriptionId}) in ${dueKeys}`)
    .returning();
}

async function refreshSubscription(context: Context, row: SubscriptionRow): Promise<void> {
  const { storeId } = row;
  const verifier = context.purchaseVerifiers[storeId];
  if (!verifier) throw new Error(`The server has no keys for store ${storeId}`);
  const now = context.getNow();
  const answer = await verifier.fetchSubscription(row.subscriptionId, now);
  // A subscription that the store no longer reports keeps the period that was paid for.
  const subscription =
    answer?.subscriptionId === row.subscriptionId
      ? answer
      : { ...row, hasAccess: row.hasAccess && row.expiresAt > now };
  await saveSubscription(context, { storeId, subscription, claimantId: row.userId });
}

/** Asks the stores about the subscriptions that are due. A failed check keeps the last state. */
export async function refreshSubscriptions(context: Context): Promise<void> {
  const rows = await claimDueSubscriptions(context);
  await Promise.all(
    rows.map((row) =>
      refreshSubscription(context, row).catch((error: unknown) => {
        context.logger.warn({ err: error, storeId: row.storeId }, 'Subscription check failed');
      }),
    ),
  );
}
