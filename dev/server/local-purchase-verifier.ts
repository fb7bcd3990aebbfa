import type { PurchaseVerifier } from '@cuadre/backend';
import { parsePurchaseToken } from '../billing/purchase-token.ts';

const SUBSCRIPTION_DURATION_MS = 30 * 24 * 60 * 60 * 1000;

/** Accepts the tokens of the dev app's local billing. Each purchase replaces the user's last one. */
export const localPurchaseVerifier: PurchaseVerifier = {
  async fetchSubscription(token, now) {
    const purchase = parsePurchaseToken(token);
    if (!purchase) return null;
    return {
      subscriptionId: purchase.userId,
      planId: purchase.planId,
      accountToken: purchase.userId,
      hasAccess: true,
      expiresAt: new Date(now.getTime() + SUBSCRIPTION_DURATION_MS),
      isSandbox: true,
    };
  },
};
