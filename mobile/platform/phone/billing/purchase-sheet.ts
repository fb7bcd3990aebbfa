import { comparePlans, findPlanByProductId, PLANS, type PlanId } from '@cuadre/core';
import {
  fetchProducts,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
  type RequestSubscriptionAndroidProps,
} from 'expo-iap';

interface PurchaseOptions {
  planId: PlanId;
  userId: string;
  /** The subscription that the new one replaces. */
  currentPurchase: Purchase | undefined;
}

/** Google Play sells a subscription through an offer. The base plan's offer has a single phase. */
async function fetchBasePlanOffers(
  sku: string,
): Promise<RequestSubscriptionAndroidProps['subscriptionOffers']> {
  const [product] = (await fetchProducts({ skus: [sku], type: 'subs' })) ?? [];
  if (product?.platform !== 'android') return undefined;
  const offerToken = product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  )?.offerTokenAndroid;
  if (!offerToken) throw new Error(`Product ${sku} has no base plan offer`);
  return [{ sku, offerToken }];
}

/** Without these, Google Play bills both plans. Apple replaces within a subscription group itself. */
function getReplacementProps({
  planId,
  currentPurchase,
}: PurchaseOptions): Partial<RequestSubscriptionAndroidProps> {
  if (!currentPurchase) return {};
  const currentPlanId = findPlanByProductId(currentPurchase.productId) ?? 'free';
  const isUpgrade = comparePlans(planId, currentPlanId) > 0;
  return {
    purchaseToken: currentPurchase.purchaseToken,
    subscriptionProductReplacementParams: {
      oldProductId: currentPurchase.productId,
      replacementMode: isUpgrade ? 'charge-prorated-price' : 'deferred',
    },
  };
}

/** Resolves to undefined when the store closes its sheet with neither a purchase nor an error. */
export async function openPurchaseSheet(options: PurchaseOptions): Promise<Purchase | undefined> {
  const { planId, userId } = options;
  const sku = PLANS[planId].productId;
  if (!sku) throw new Error(`Plan ${planId} has no productId`);
  const request = {
    apple: { sku, appAccountToken: userId },
    google: {
      skus: [sku],
      obfuscatedAccountId: userId,
      subscriptionOffers: await fetchBasePlanOffers(sku),
      ...getReplacementProps(options),
    },
  };

  const listeners: { remove(): void }[] = [];
  try {
    return await new Promise((resolve, reject) => {
      listeners.push(
        purchaseUpdatedListener((purchase) => {
          if (purchase.productId === sku) resolve(purchase);
        }),
        purchaseErrorListener(reject),
      );
      // A downgrade emits no event for `sku`: the store returns the current purchase instead.
      requestPurchase({ type: 'subs', request }).then(
        (result) => resolve(Array.isArray(result) ? result[0] : (result ?? undefined)),
        reject,
      );
    });
  } finally {
    for (const listener of listeners) listener.remove();
  }
}
