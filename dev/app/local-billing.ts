import {
  getErrorCode,
  type Billing,
  type BillingAccount,
  type BillingResult,
  type KeyValueStorage,
  type PlanOffer,
} from '@cuadre/mobile/src/services/index.ts';
import { createPurchaseToken } from '../billing/purchase-token.ts';

declare global {
  /** Set it in the JavaScript console to choose how purchases end. By default they succeed. */
  var purchaseOutcome:
    | 'canceled'
    | 'failed'
    | 'pending'
    | 'subscribedElsewhere'
    | 'unavailable'
    | 'unresponsive'
    | undefined;
}

const OFFERS: PlanOffer[] = [
  { planId: 'pro', displayPrice: 'US$9.99' },
  { planId: 'business', displayPrice: 'US$19.99' },
  { planId: 'accountant', displayPrice: 'US$49.99' },
];

const TOKEN_KEY = 'local-billing/purchase-token';

async function verifyToken(token: string, account: BillingAccount): Promise<BillingResult> {
  try {
    return { status: 'active', planId: await account.verifyPurchase({ store: 'google', token }) };
  } catch (error) {
    return { status: 'failed', errorCode: getErrorCode(error) };
  }
}

/** Sells fixed plans without a store. `restore` completes a pending purchase. */
export function createLocalBilling(storage: KeyValueStorage): Billing {
  return {
    storeId: 'google',
    async getPlans() {
      if (globalThis.purchaseOutcome === 'unresponsive') return new Promise(() => undefined);
      return globalThis.purchaseOutcome === 'unavailable' ? [] : OFFERS;
    },
    async purchase(planId, account) {
      const outcome = globalThis.purchaseOutcome;
      if (outcome === 'canceled') return { status: 'canceled' };
      if (outcome === 'failed') return { status: 'failed', errorCode: 'store_error' };
      if (outcome === 'subscribedElsewhere') {
        return { status: 'failed', errorCode: 'subscribed_elsewhere' };
      }
      const token = createPurchaseToken(planId, account.userId);
      await storage.writeKeys([[TOKEN_KEY, token]]);
      return outcome === 'pending' ? { status: 'pending' } : verifyToken(token, account);
    },
    async restore(account) {
      const [entry] = await storage.readKeys([TOKEN_KEY]);
      return entry ? verifyToken(entry[1], account) : { status: 'notFound' };
    },
    observePurchases: () => () => undefined,
    async openSubscriptionSettings() {
      alert("On a store build, this opens the store's subscription settings.");
    },
  };
}
