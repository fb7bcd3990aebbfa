import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { startMockServer, type MockRequest } from './mock-server.ts';

const PURCHASES_PATH = '/androidpublisher/v3/applications/app.cuadre.mobile/purchases';
const READ_PATH = new RegExp(`^${PURCHASES_PATH}/subscriptionsv2/tokens/([^/]+)$`);
const ACKNOWLEDGE_PATH = new RegExp(
  `^${PURCHASES_PATH}/subscriptions/app\\.cuadre\\.[^/]+/tokens/([^/]+):acknowledge$`,
);

/** Mocks Google's OAuth token endpoint and the subscription calls of the Play Developer API. */
export async function startMockGooglePlay() {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const credentials = {
    clientEmail: 'billing@cuadre.test',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  const accessToken = randomUUID();
  const purchases = new Map<string, Record<string, unknown>>();
  /** An HTTP status with which the API answers every request. */
  const failures: { api?: number } = {};

  async function issueAccessToken({ body, headers }: MockRequest) {
    const form = new URLSearchParams(body);
    const jwt = await jwtVerify(form.get('assertion') ?? '', publicKey, {
      issuer: credentials.clientEmail,
      audience: `http://${headers.host}/token`,
      requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    const isValid =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      jwt?.payload.scope === 'https://www.googleapis.com/auth/androidpublisher';
    return isValid
      ? { status: 200, body: { access_token: accessToken, expires_in: 3599 } }
      : { status: 400, body: { error: 'invalid_grant' } };
  }

  const server = await startMockServer((request) => {
    if (request.path === '/token') return issueAccessToken(request);
    if (failures.api) return { status: failures.api };
    if (request.headers.authorization !== `Bearer ${accessToken}`) return { status: 401 };
    const isRead = request.method === 'GET';
    const [, token = ''] = (isRead ? READ_PATH : ACKNOWLEDGE_PATH).exec(request.path) ?? [];
    const purchase = purchases.get(token);
    if (!purchase) return { status: 404 };
    if (isRead) return { status: 200, body: purchase };
    purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return { status: 200 };
  });

  /** Returns the purchase token and the mutable SubscriptionPurchaseV2. */
  function addPurchase(fields: Record<string, unknown>) {
    const token = `token.${randomUUID()}`;
    const purchase = {
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      ...fields,
    };
    purchases.set(token, purchase);
    return { token, purchase };
  }

  const urls = { token: `${server.url}/token`, api: server.url };
  return { ...server, credentials, urls, failures, addPurchase };
}
