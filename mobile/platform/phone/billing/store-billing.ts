import {
  APPLICATION_ID,
  findPlanByProductId,
  PLANS,
  type PlanId,
  type StoreId,
} from '@cuadre/core';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseUpdatedListener,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import {
  AppError,
  trackSystemDialog,
  type Billing,
  type BillingAccount,
  type BillingResult,
  type PlanOffer,
  type Unsubscribe,
} from '../../../src/services/index.ts';
import { openPurchaseSheet } from './purchase-sheet.ts';

const PRODUCT_IDS = Object.values(PLANS).flatMap(({ productId }) => productId ?? []);

function getStoreId(): StoreId {
  return Platform.OS === 'ios' ? 'apple' : 'google';
}

function convertErrorToResult(error: unknown): BillingResult {
  if (error instanceof AppError) return { status: 'failed', errorCode: error.code };
  // The error listener receives plain objects, not Error instances.
  const code = error && typeof error === 'object' && 'code' in error ? error.code : undefined;
  if (code === ErrorCode.UserCancelled) return { status: 'canceled' };
  if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending)
    return { status: 'pending' };
  return { status: 'failed', errorCode: 'store_error' };
}

async function getPlans(): Promise<PlanOffer[]> {
  await initConnection();
  const products = (await fetchProducts({ skus: PRODUCT_IDS, type: 'subs' })) ?? [];
  return products.flatMap(({ id, displayPrice }) => {
    const planId = findPlanByProductId(id);
    return planId ? [{ planId, displayPrice }] : [];
  });
}

async function findCurrentPurchase(): Promise<Purchase | undefined> {
  await initConnection();
  const purchases = (await getAvailablePurchases()).filter(({ productId }) =>
    PRODUCT_IDS.includes(productId),
  );
  return purchases.find(({ purchaseState }) => purchaseState === 'purchased') ?? purchases[0];
}

/** Finishes the transaction only once the server has it, so that the store redelivers it until then. */
async function completePurchase(
  purchase: Purchase,
  account: BillingAccount,
): Promise<BillingResult> {
  if (purchase.purchaseState === 'pending') return { status: 'pending' };
  const store = getStoreId();
  const token = store === 'apple' ? purchase.transactionId : purchase.purchaseToken;
  if (!token) throw new Error('purchase has no transactionId or purchaseToken');
  const planId = await account.verifyPurchase({ store, token });
  // The plan is already granted, and the server also acknowledges Google's purchases.
  await finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
  return { status: 'active', planId };
}

async function purchasePlan(planId: PlanId, account: BillingAccount): Promise<BillingResult> {
  const currentPurchase = await findCurrentPurchase();
  if (currentPurchase) {
    // Rejects before any charge when the subscription is bound to another account.
    const result = await completePurchase(currentPurchase, account);
    if (result.status !== 'active' || result.planId === planId) return result;
  } else if (account.planId !== 'free') {
    return { status: 'failed', errorCode: 'subscribed_elsewhere' };
  }
  const purchase = await trackSystemDialog(() =>
    openPurchaseSheet({ planId, userId: account.userId, currentPurchase }),
  );
  return purchase ? completePurchase(purchase, account) : { status: 'pending' };
}

async function restorePlan(account: BillingAccount): Promise<BillingResult> {
  await initConnection();
  await trackSystemDialog(() => restorePurchases());
  const purchase = await findCurrentPurchase();
  return purchase ? completePurchase(purchase, account) : { status: 'notFound' };
}

async function completeMissedPurchase(account: BillingAccount): Promise<void> {
  const purchase = await findCurrentPurchase();
  if (purchase && findPlanByProductId(purchase.productId) !== account.planId) {
    await completePurchase(purchase, account);
  }
}

// Failures are ignored: the store offers the purchase again at the next start, and on `restore`.
function observePurchases(account: BillingAccount): Unsubscribe {
  const listener = purchaseUpdatedListener((purchase) => {
    completePurchase(purchase, account).catch(() => undefined);
  });
  completeMissedPurchase(account).catch(() => undefined);
  return () => listener.remove();
}

export function createStoreBilling(): Billing {
  return {
    storeId: getStoreId(),
    getPlans,
    purchase: (planId, account) => purchasePlan(planId, account).catch(convertErrorToResult),
    restore: (account) => restorePlan(account).catch(convertErrorToResult),
    observePurchases,
    async openSubscriptionSettings() {
      const skuAndroid = (await findCurrentPurchase())?.productId;
      await deepLinkToSubscriptions({ packageNameAndroid: APPLICATION_ID, skuAndroid });
    },
  };
}
