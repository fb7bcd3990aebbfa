import type { PurchaseRequest, User } from '@cuadre/core';
import type { Context } from '../../context.ts';
import { ApiError } from '../../lib/api-error.ts';
import { consumeRateLimits } from '../rate-limiter.ts';
import { saveSubscription } from './save-subscription.ts';

/** Asks the store about `token`, and returns `user` with the plan that results from its answer. */
export async function verifyPurchase(
  context: Context,
  user: User,
  { store: storeId, token }: PurchaseRequest,
): Promise<User> {
  const verifier = context.purchaseVerifiers[storeId];
  if (!verifier)
    throw new ApiError('purchase_rejected', `The server has no keys for store ${storeId}`);
  await consumeRateLimits(context, [['purchasesPerUser', user.id]]);

  const subscription = await verifier
    .fetchSubscription(token, context.getNow())
    .catch((cause: unknown) => {
      throw new ApiError('service_unavailable', `Store ${storeId} is unavailable`, { cause });
    });
  if (!subscription) throw new ApiError('purchase_rejected', 'token names no subscription');

  const owner = await saveSubscription(context, { storeId, subscription, claimantId: user.id });
  if (owner.userId !== user.id) {
    throw new ApiError('purchase_already_claimed', 'The subscription belongs to another account');
  }
  if (!subscription.hasAccess)
    throw new ApiError('purchase_rejected', 'The subscription is not active');
  return { ...user, plan: owner.planId };
}
