import { APPLICATION_ID, findPlanByProductId, PLANS } from '@cuadre/core';
import axios from 'axios';
import { compareDesc } from 'date-fns/compareDesc';
import * as z from 'zod';
import { createAccessTokenProvider, type GoogleCredentials } from './google-access-token.ts';
import {
  STORE_TIMEOUT_MS,
  type PurchaseVerifier,
  type StoreSubscription,
} from './purchase-verifier.ts';

const GOOGLE_URLS = {
  token: 'https://oauth2.googleapis.com/token',
  api: 'https://androidpublisher.googleapis.com',
};

/** A canceled subscription does not renew, but it lasts until its expiry. */
const STATES_WITH_ACCESS = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** A malformed token, an unknown one, and one that expired over 60 days ago. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const accountIdentifiersSchema = z
  .object({ obfuscatedExternalAccountId: z.string().optional() })
  .optional();

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: accountIdentifiersSchema,
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: accountIdentifiersSchema })
    .optional(),
});

function convertPurchase(
  purchaseToken: string,
  purchase: z.infer<typeof purchaseSchema>,
  now: Date,
): StoreSubscription | null {
  // A deferred plan change has two items. The one that has not started has no expiry.
  const [currentItem] = purchase.lineItems
    .map(({ productId, expiryTime }) => ({ productId, expiresAt: expiryTime ?? now }))
    .sort((left, right) => compareDesc(left.expiresAt, right.expiresAt));
  const planId = currentItem && findPlanByProductId(currentItem.productId);
  if (!planId) return null;

  const { expiresAt } = currentItem;
  const accountIdentifiers =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    subscriptionId: purchaseToken,
    planId,
    hasAccess: STATES_WITH_ACCESS.includes(purchase.subscriptionState) && expiresAt > now,
    expiresAt,
    isSandbox: purchase.testPurchase !== undefined,
    accountToken: accountIdentifiers?.obfuscatedExternalAccountId,
    replacedSubscriptionId: purchase.linkedPurchaseToken,
  };
}

/** Uses `purchases.subscriptionsv2` of the Google Play Developer API. */
export function createGoogleVerifier(
  credentials: GoogleCredentials,
  urls = GOOGLE_URLS,
): PurchaseVerifier {
  const getAccessToken = createAccessTokenProvider(credentials, urls.token);
  return {
    async fetchSubscription(purchaseToken, now) {
      const http = axios.create({
        baseURL: `${urls.api}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`,
        headers: { Authorization: `Bearer ${await getAccessToken(now)}` },
        timeout: STORE_TIMEOUT_MS,
      });
      const tokenPath = `tokens/${encodeURIComponent(purchaseToken)}`;
      const response = await http.get(`/subscriptionsv2/${tokenPath}`, {
        validateStatus: (status) => status === 200 || UNKNOWN_TOKEN_STATUSES.includes(status),
      });
      if (response.status !== 200) return null;

      const purchase = purchaseSchema.parse(response.data);
      const subscription = convertPurchase(purchaseToken, purchase, now);
      const isAcknowledged = purchase.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING';
      if (!subscription?.hasAccess || isAcknowledged) return subscription;
      const { productId } = PLANS[subscription.planId];
      return {
        ...subscription,
        acknowledge: () => http.post(`/subscriptions/${productId}/${tokenPath}:acknowledge`, {}),
      };
    },
  };
}
