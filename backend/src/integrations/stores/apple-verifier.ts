import { APPLICATION_ID, findPlanByProductId } from '@cuadre/core';
import axios from 'axios';
import { createDecoder, createSigner } from 'fast-jwt';
import * as z from 'zod';
import {
  STORE_TIMEOUT_MS,
  type PurchaseVerifier,
  type StoreSubscription,
} from './purchase-verifier.ts';

const APPLE_URLS = {
  production: 'https://api.storekit.apple.com',
  sandbox: 'https://api.storekit-sandbox.apple.com',
};

const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;

/** InvalidTransactionIdError and TransactionIdNotFoundError. */
const unknownTransactionSchema = z.object({ errorCode: z.literal([4000006, 4040010]) });

const decodeJwt = createDecoder();

// A JWS that comes straight from Apple over TLS needs no signature check.
const jwsPayloadSchema = z.string().transform((jws): unknown => decodeJwt(jws));

const lastTransactionSchema = z.object({
  status: z.int(),
  signedTransactionInfo: jwsPayloadSchema.pipe(
    z.object({
      bundleId: z.string(),
      productId: z.string(),
      originalTransactionId: z.string(),
      environment: z.string(),
      expiresDate: z.number(),
      revocationDate: z.number().optional(),
      appAccountToken: z.string().toLowerCase().optional(),
    }),
  ),
  signedRenewalInfo: jwsPayloadSchema.pipe(
    z.object({ gracePeriodExpiresDate: z.number().optional() }),
  ),
});

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

/** An In-App Purchase key of App Store Connect. */
interface AppleCredentials {
  issuerId: string;
  keyId: string;
  /** In PEM format. */
  privateKey: string;
}

function convertTransaction(
  {
    status,
    signedTransactionInfo: transaction,
    signedRenewalInfo,
  }: z.infer<typeof lastTransactionSchema>,
  now: Date,
): StoreSubscription | null {
  const planId = findPlanByProductId(transaction.productId);
  const isKnownEnvironment = ['Production', 'Sandbox'].includes(transaction.environment);
  if (!planId || transaction.bundleId !== APPLICATION_ID || !isKnownEnvironment) return null;

  const isInGracePeriod = status === STATUS_GRACE_PERIOD;
  const graceEndMs = isInGracePeriod ? signedRenewalInfo.gracePeriodExpiresDate : undefined;
  const expiresAt = new Date(graceEndMs ?? transaction.expiresDate);
  const isRevoked = transaction.revocationDate !== undefined;
  return {
    subscriptionId: transaction.originalTransactionId,
    planId,
    hasAccess: (status === STATUS_ACTIVE || isInGracePeriod) && !isRevoked && expiresAt > now,
    expiresAt,
    isSandbox: transaction.environment === 'Sandbox',
    accountToken: transaction.appAccountToken,
  };
}

function parseStatusResponse(body: unknown, now: Date): StoreSubscription | null {
  const subscriptions = statusResponseSchema
    .parse(body)
    .data.flatMap(({ lastTransactions }) => lastTransactions)
    .flatMap((transaction) => convertTransaction(transaction, now) ?? []);
  return subscriptions.find(({ hasAccess }) => hasAccess) ?? subscriptions[0] ?? null;
}

function signBearerToken({ issuerId, keyId, privateKey }: AppleCredentials): string {
  const signToken = createSigner({
    key: privateKey,
    algorithm: 'ES256',
    kid: keyId,
    expiresIn: '5m',
  });
  return signToken({ iss: issuerId, aud: 'appstoreconnect-v1', bid: APPLICATION_ID });
}

/** Uses "Get All Subscription Statuses" of the App Store Server API. */
export function createAppleVerifier(
  credentials: AppleCredentials,
  urls = APPLE_URLS,
): PurchaseVerifier {
  return {
    async fetchSubscription(transactionId, now) {
      const path = `/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`;
      const http = axios.create({
        headers: { Authorization: `Bearer ${signBearerToken(credentials)}` },
        timeout: STORE_TIMEOUT_MS,
        validateStatus: (status) => [200, 400, 401, 404].includes(status),
      });

      const production = await http.get(urls.production + path);
      if (production.status === 200) return parseStatusResponse(production.data, now);
      // App Review buys in the sandbox, and production answers 401 until the app is released.
      const sandbox = await http.get(urls.sandbox + path);
      if (sandbox.status === 200) return parseStatusResponse(sandbox.data, now);

      const responses = [production, sandbox];
      if (responses.every(({ data }) => unknownTransactionSchema.safeParse(data).success)) {
        return null;
      }
      throw new Error(
        `The App Store answered ${production.status} in production and ${sandbox.status} in the sandbox`,
      );
    },
  };
}
