import { generateKeyPairSync, randomInt } from 'node:crypto';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { startMockServer, type MockRequest } from './mock-server.ts';

interface AppleSubscription {
  /** 1 active, 2 expired, 3 in billing retry, 4 in the grace period, 5 revoked. */
  status: number;
  transaction: JWTPayload;
  renewal: JWTPayload;
}

const STATUS_PATH = /^\/(Production|Sandbox)\/inApps\/v1\/subscriptions\/([^/]+)$/;

/** Mocks "Get All Subscription Statuses" of the App Store Server API, in both environments. */
export async function startMockAppStore() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentials = {
    issuerId: 'issuer-id',
    keyId: 'KEY1234567',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  const subscriptions = new Map<string, AppleSubscription>();
  /** An HTTP status with which an environment answers every request. */
  const failures: Record<string, number | undefined> = {};

  const signPayload = (payload: JWTPayload) =>
    new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(privateKey);

  async function isAuthorized({ headers }: MockRequest) {
    const token = headers.authorization?.replace('Bearer ', '') ?? '';
    const jwt = await jwtVerify(token, publicKey, {
      typ: 'JWT',
      issuer: credentials.issuerId,
      audience: 'appstoreconnect-v1',
      requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    return (
      jwt?.payload.bid === 'app.cuadre.mobile' && jwt.protectedHeader.kid === credentials.keyId
    );
  }

  const server = await startMockServer(async (request) => {
    const [, environment = '', transactionId = ''] = STATUS_PATH.exec(request.path) ?? [];
    if (failures[environment]) return { status: failures[environment] };
    if (!(await isAuthorized(request))) return { status: 401 };
    if (!/^\d+$/.test(transactionId)) return { status: 400, body: { errorCode: 4000006 } };
    const subscription = subscriptions.get(transactionId);
    if (subscription?.transaction.environment !== environment) {
      return { status: 404, body: { errorCode: 4040010 } };
    }
    const lastTransaction = {
      status: subscription.status,
      signedTransactionInfo: await signPayload(subscription.transaction),
      signedRenewalInfo: await signPayload(subscription.renewal),
    };
    return { status: 200, body: { environment, data: [{ lastTransactions: [lastTransaction] }] } };
  });

  /** Returns the mutable subscription. Its `token` is the transaction id of a renewal. */
  function addSubscription(transaction: JWTPayload) {
    const originalTransactionId = String(randomInt(2 ** 47));
    const subscription = {
      token: `${originalTransactionId}1`,
      status: 1,
      renewal: {},
      transaction: {
        originalTransactionId,
        bundleId: 'app.cuadre.mobile',
        productId: 'app.cuadre.pro.monthly',
        environment: 'Production',
        ...transaction,
      },
    };
    subscriptions.set(originalTransactionId, subscription).set(subscription.token, subscription);
    return subscription;
  }

  const urls = { production: `${server.url}/Production`, sandbox: `${server.url}/Sandbox` };
  return { ...server, credentials, urls, failures, addSubscription };
}
