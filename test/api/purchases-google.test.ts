import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { createPurchaseVerifiers } from '../../backend/src/integrations/stores/create-verifiers.ts';
import { verifyPurchase } from '../../backend/src/services/subscriptions/verify-purchase.ts';
import { createPurchaseToken } from '../../dev/billing/purchase-token.ts';
import { signIn } from './support/api-client.ts';
import { getPlan, startBillingServer } from './support/billing-server.ts';

const server = await startBillingServer();
afterEach(() => server.resetState());
afterAll(() => server.close());

async function purchasePlan(account, fields = {}) {
  const { token, purchase } = server.googlePlay.addPurchase({
    lineItems: [server.buildLineItem('pro', 30)],
    externalAccountIdentifiers: { obfuscatedExternalAccountId: account.user.id },
    ...fields,
  });
  const response = await account.client.post('/purchases', { store: 'google', token });
  return { token, purchase, response };
}

describe('a Google Play purchase', () => {
  it.each([
    ['ACTIVE', 'pro'],
    ['IN_GRACE_PERIOD', 'pro'],
    ['CANCELED', 'pro'],
    ['PENDING', 'free'],
    ['ON_HOLD', 'free'],
    ['PAUSED', 'free'],
    ['EXPIRED', 'free'],
  ])('in state %s gives the %s plan', async (state, expectedPlan) => {
    const account = await signIn(server);
    await purchasePlan(account, { subscriptionState: `SUBSCRIPTION_STATE_${state}` });
    expect(await getPlan(account)).toBe(expectedPlan);
  });

  it('is acknowledged by the server', async () => {
    const { purchase } = await purchasePlan(await signIn(server));
    expect(purchase.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
  });

  it('is not acknowledged while its payment is pending', async () => {
    const { purchase } = await purchasePlan(await signIn(server), {
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
      lineItems: [{ productId: 'app.cuadre.pro.monthly' }],
    });
    expect(purchase.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_PENDING');
  });

  it("is refused for a token of the dev app's local billing", async () => {
    const { client, user } = await signIn(server);
    const token = createPurchaseToken('pro', user.id);
    const { body } = await client.post('/purchases', { store: 'google', token });
    expect(body.code).toBe('purchase_rejected');
  });

  it('belongs to the earlier buyer when it was resumed in Google Play', async () => {
    const buyer = await signIn(server);
    const { response } = await purchasePlan(await signIn(server), {
      externalAccountIdentifiers: undefined,
      outOfAppPurchaseContext: {
        expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: buyer.user.id },
      },
    });
    expect(response.body.code).toBe('purchase_already_claimed');
  });

  it.each([403, 503])('is retryable when the store answers %i', async (status) => {
    server.googlePlay.failures.api = status;
    const { response } = await purchasePlan(await signIn(server));
    expect(response.status).toBe(503);
  });

  it('lasts until its expiry when the store no longer knows the token', async () => {
    const account = await signIn(server);
    await purchasePlan(account);
    server.googlePlay.failures.api = 410;
    await server.refreshAtHour(24);
    expect(await getPlan(account)).toBe('pro');
    await server.refreshAtHour(30);
    expect(await getPlan(account)).toBe('free');
  });
});

describe('a plan change on Google Play', () => {
  it('retires the linked token permanently', async () => {
    const account = await signIn(server);
    const { token } = await purchasePlan(account, {
      lineItems: [server.buildLineItem('accountant', 30)],
    });
    await purchasePlan(account, { linkedPurchaseToken: token });
    await account.client.post('/purchases', { store: 'google', token });
    expect(await getPlan(account)).toBe('pro');
  });

  it('keeps the higher plan until a deferred downgrade starts', async () => {
    const account = await signIn(server);
    const { purchase } = await purchasePlan(account, {
      lineItems: [{ productId: 'app.cuadre.pro.monthly' }, server.buildLineItem('business', 30)],
    });
    expect(await getPlan(account)).toBe('business');
    purchase.lineItems[0] = server.buildLineItem('pro', 750);
    await server.refreshAtHour(30);
    expect(await getPlan(account)).toBe('pro');
  });
});

describe('a server without store keys', () => {
  it('refuses a purchase that the store would confirm', async () => {
    const { user } = await signIn(server);
    const { token } = server.googlePlay.addPurchase({
      lineItems: [server.buildLineItem('pro', 30)],
    });
    const context = { ...server.context, purchaseVerifiers: createPurchaseVerifiers({}) };
    await expect(verifyPurchase(context, user, { store: 'google', token })).rejects.toMatchObject({
      code: 'purchase_rejected',
    });
  });

  it('does not start with only some of them', () => {
    expect(() => createPurchaseVerifiers({ APPLE_KEY_ID: 'KEY1234567' })).toThrow(
      'APPLE_PRIVATE_KEY',
    );
  });
});
