import type { PlanId, PurchaseRequest, StoreId } from '@cuadre/core';
import type { AppErrorCode } from './app-error.ts';
import type { Unsubscribe } from './device.ts';

export interface PlanOffer {
  planId: PlanId;
  /** The monthly price as the store formats it, in the buyer's currency. */
  displayPrice: string;
}

export interface BillingAccount {
  userId: string;
  planId: PlanId;
  /** Has the server verify the purchase with its store. Resolves to the account's plan. */
  verifyPurchase(request: PurchaseRequest): Promise<PlanId>;
}

export type BillingErrorCode =
  | AppErrorCode
  | 'store_error'
  /** Another store account pays for the current plan, so a purchase here would bill twice. */
  | 'subscribed_elsewhere';

export type BillingResult =
  /** `planId` is the plan in effect, so after a downgrade it is still the previous one. */
  | { status: 'active'; planId: PlanId }
  /** The store awaits a payment or a parent's approval. */
  | { status: 'pending' }
  | { status: 'canceled' }
  /** The store account has no subscription to restore. */
  | { status: 'notFound' }
  | { status: 'failed'; errorCode: BillingErrorCode };

/** The subscriptions of an app store. `purchase` and `restore` never reject. */
export interface Billing {
  storeId: StoreId;
  /** Returns the paid plans that the store sells. Rejects when the store is unreachable. */
  getPlans(): Promise<PlanOffer[]>;
  purchase(planId: PlanId, account: BillingAccount): Promise<BillingResult>;
  restore(account: BillingAccount): Promise<BillingResult>;
  /** Verifies the purchases that complete outside `purchase`: pending, interrupted or renewed. */
  observePurchases(account: BillingAccount): Unsubscribe;
  /** Opens the store's page on which a subscription is changed or canceled. */
  openSubscriptionSettings(): Promise<void>;
}
