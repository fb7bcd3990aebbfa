import type { PlanId, StoreId } from '@cuadre/core';

export const STORE_TIMEOUT_MS = 10_000;

export interface StoreSubscription {
  /** Constant across renewals: Apple's original transaction id, or Google's purchase token. */
  subscriptionId: string;
  planId: PlanId;
  hasAccess: boolean;
  /** The end of the paid period, or of the grace period. */
  expiresAt: Date;
  isSandbox: boolean;
  /** The id of the user for whom the app made the purchase. */
  accountToken?: string;
  /** The subscription that this one supersedes. */
  replacedSubscriptionId?: string;
  /** Present while the store awaits an acknowledgment, without which it refunds the purchase. */
  acknowledge?: () => Promise<void>;
}

export interface PurchaseVerifier {
  /**
   * Asks the store about a purchase token or a `subscriptionId`. Resolves to null when it names no
   * subscription of this app. Rejects when the store gives no usable answer.
   */
  fetchSubscription(token: string, now: Date): Promise<StoreSubscription | null>;
}

/** A store without a verifier has all of its purchases refused. */
export type PurchaseVerifiers = Partial<Record<StoreId, PurchaseVerifier>>;
