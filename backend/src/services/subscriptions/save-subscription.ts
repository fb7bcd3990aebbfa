import { comparePlans, idSchema, type PlanId, type StoreId } from '@cuadre/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { runTransaction, type Executor } from '../../db/database.ts';
import { subscriptions } from '../../db/schema/subscriptions.ts';
import { users } from '../../db/schema/users.ts';
import type { StoreSubscription } from '../../integrations/stores/purchase-verifier.ts';
import { getNextCheckTime } from './check-schedule.ts';

interface SubscriptionUpdate {
  storeId: StoreId;
  subscription: StoreSubscription;
  /** Becomes the owner when the subscription belongs to no existing account. */
  claimantId: string;
}

interface SubscriptionOwner {
  userId: string;
  planId: PlanId;
}

function matchSubscription(storeId: StoreId, subscriptionId: string): SQL | undefined {
  return and(eq(subscriptions.storeId, storeId), eq(subscriptions.subscriptionId, subscriptionId));
}

/** Returns undefined when the purchase names no user, or one who has since been deleted. */
async function findBuyerId(
  transaction: Executor,
  { accountToken }: StoreSubscription,
): Promise<string | undefined> {
  const userId = idSchema.safeParse(accountToken).data;
  if (!userId) return undefined;
  const [buyer] = await transaction.select().from(users).where(eq(users.id, userId));
  return buyer?.id;
}

/** Returns the ids of the users who lost a subscription. */
async function retireReplacedSubscription(
  transaction: Executor,
  { storeId, subscription }: SubscriptionUpdate,
): Promise<string[]> {
  if (!subscription.hasAccess || !subscription.replacedSubscriptionId) return [];
  const rows = await transaction
    .update(subscriptions)
    .set({ isReplaced: true, nextCheckAt: null })
    .where(matchSubscription(storeId, subscription.replacedSubscriptionId))
    .returning();
  return rows.map(({ userId }) => userId);
}

/** Sets the user's plan to the highest one that their subscriptions grant. */
async function updateUserPlan(transaction: Executor, userId: string): Promise<PlanId> {
  const rows = await transaction
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId));
  const grantedPlanIds = rows
    .filter(({ hasAccess, isReplaced }) => hasAccess && !isReplaced)
    .map(({ planId }) => planId);
  const plan = grantedPlanIds.sort(comparePlans).at(-1) ?? 'free';
  await transaction.update(users).set({ plan }).where(eq(users.id, userId));
  return plan;
}

async function writeSubscription(
  transaction: Executor,
  update: SubscriptionUpdate,
  now: Date,
): Promise<SubscriptionOwner> {
  // One lock for all subscriptions, since a write is short and may change several accounts.
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('cuadre.subscriptions'))`);
  const { storeId, subscription, claimantId } = update;
  const { subscriptionId, planId, hasAccess, expiresAt, isSandbox } = subscription;
  const [previousRow] = await transaction
    .select()
    .from(subscriptions)
    .where(matchSubscription(storeId, subscriptionId));
  // The buyer comes first: Apple keeps the id when its customer subscribes for another account.
  const userId =
    (await findBuyerId(transaction, subscription)) ?? previousRow?.userId ?? claimantId;

  const nextCheckAt = getNextCheckTime(subscription, now);
  const state = { userId, planId, hasAccess, expiresAt, isSandbox, nextCheckAt };
  await transaction
    .insert(subscriptions)
    .values({ storeId, subscriptionId, ...state })
    .onConflictDoUpdate({
      target: [subscriptions.storeId, subscriptions.subscriptionId],
      set: state,
    });

  const formerOwnerIds = await retireReplacedSubscription(transaction, update);
  if (previousRow && previousRow.userId !== userId) formerOwnerIds.push(previousRow.userId);
  for (const formerOwnerId of formerOwnerIds) await updateUserPlan(transaction, formerOwnerId);
  return { userId, planId: await updateUserPlan(transaction, userId) };
}

/** Stores a store's answer and updates the plan of each account that it affects. */
export async function saveSubscription(
  context: Context,
  update: SubscriptionUpdate,
): Promise<SubscriptionOwner> {
  const owner = await runTransaction(context.database, (transaction) =>
    writeSubscription(transaction, update, context.getNow()),
  );
  // The app acknowledges too, and the daily check tries again within Google's three days.
  await update.subscription.acknowledge?.().catch((error: unknown) => {
    context.logger.warn({ err: error }, 'Purchase acknowledgment failed');
  });
  return owner;
}
