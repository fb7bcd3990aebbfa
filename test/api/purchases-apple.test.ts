import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { signIn } from './support/api-client.ts';
import { getPlan, startBillingServer } from './support/billing-server.ts';

const server = await startBillingServer();
afterEach(() => server.resetState());
afterAll(() => server.close());

function addSubscription(account, transaction = {}) {
  return server.appStore.addSubscription({
    appAccountToken: account?.user.id.toUpperCase(),
    expiresDate: server.getTimeAtHour(30).getTime(),
    ...transaction,
  });
}

function submitPurchase({ client }, { token }) {
  return client.post('/purchases', { store: 'apple', token });
}

async function createSubscriber() {
  const account = await signIn(server);
  const subscription = addSubscription(account);
  await submitPurchase(account, subscription);
  return { account, subscription };
}

describe('an App Store purchase', () => {
  it.each(['pro', 'business', 'accountant'])('grants the %s plan', async (plan) => {
    const account = await signIn(server);
    const subscription = addSubscription(account, { productId: `app.cuadre.${plan}.monthly` });
    const { body } = await submitPurchase(account, subscription);
    expect(body.user.plan).toBe(plan);
    expect(await getPlan(account)).toBe(plan);
  });

  it('ignores a plan that the request names', async () => {
    const account = await signIn(server);
    const { token } = addSubscription(account);
    await account.client.post('/purchases', { store: 'apple', token, plan: 'accountant' });
    expect(await getPlan(account)).toBe('pro');
  });

  it.each([
    ['after release', undefined],
    ['before release, when production answers 401', 401],
  ])('is accepted from the sandbox %s', async (_name, productionStatus) => {
    const account = await signIn(server);
    server.appStore.failures.Production = productionStatus;
    await submitPurchase(account, addSubscription(account, { environment: 'Sandbox' }));
    expect(await getPlan(account)).toBe('pro');
  });

  it.each([
    ['of another app', { bundleId: 'com.example.other' }],
    ['of an unknown product', { productId: 'app.cuadre.lifetime' }],
    ['refunded', { revocationDate: 1 }],
    ['past its expiry', { expiresDate: 1 }],
  ])('is refused when %s', async (_name, transaction) => {
    const account = await signIn(server);
    const { body } = await submitPurchase(account, addSubscription(account, transaction));
    expect(body.code).toBe('purchase_rejected');
    expect(await getPlan(account)).toBe('free');
  });

  it.each(['123', 'not-a-transaction'])('is refused for the unknown id %s', async (token) => {
    const { body } = await submitPurchase(await signIn(server), { token });
    expect(body.code).toBe('purchase_rejected');
  });

  it.each([401, 429, 500])('is retryable when the store answers %i', async (status) => {
    const account = await signIn(server);
    server.appStore.failures.Production = status;
    expect((await submitPurchase(account, addSubscription(account))).status).toBe(503);
    expect(await getPlan(account)).toBe('free');
  });
});

describe('binding to one account', () => {
  it('refuses another account, even when that one submits first', async () => {
    const [buyer, otherAccount] = [await signIn(server), await signIn(server)];
    const { body } = await submitPurchase(otherAccount, addSubscription(buyer));
    expect(body.code).toBe('purchase_already_claimed');
    expect(await getPlan(otherAccount)).toBe('free');
  });

  it('admits one of five simultaneous claims to a purchase that names no account', async () => {
    const accounts = await Promise.all(Array.from({ length: 5 }, () => signIn(server)));
    const subscription = addSubscription(null);
    await Promise.all(accounts.map((account) => submitPurchase(account, subscription)));
    const plans = await Promise.all(accounts.map(getPlan));
    expect(plans.sort()).toEqual(['free', 'free', 'free', 'free', 'pro']);
  });

  it("lets a new account claim a deleted account's subscription", async () => {
    const { account, subscription } = await createSubscriber();
    await account.client.delete('/me');
    const newAccount = await signIn(server);
    await submitPurchase(newAccount, subscription);
    expect(await getPlan(newAccount)).toBe('pro');
  });

  it('moves the plan when the same Apple customer subscribes for another account', async () => {
    const { account, subscription } = await createSubscriber();
    const newAccount = await signIn(server);
    subscription.transaction.appAccountToken = newAccount.user.id;
    await submitPurchase(newAccount, subscription);
    expect([await getPlan(account), await getPlan(newAccount)]).toEqual(['free', 'pro']);
  });
});

describe('the periodic check', () => {
  it('ends the plan at its expiry', async () => {
    const { account, subscription } = await createSubscriber();
    await server.refreshAtHour(24);
    subscription.status = 2;
    await server.refreshAtHour(30);
    expect(await getPlan(account)).toBe('free');
  });

  it('follows a renewal to another product', async () => {
    const { account, subscription } = await createSubscriber();
    subscription.transaction.expiresDate = server.getTimeAtHour(750).getTime();
    subscription.transaction.productId = 'app.cuadre.business.monthly';
    await server.refreshAtHour(30);
    expect(await getPlan(account)).toBe('business');
  });

  it('finds a refund within a day', async () => {
    const { account, subscription } = await createSubscriber();
    subscription.status = 5;
    await server.refreshAtHour(24);
    expect(await getPlan(account)).toBe('free');
  });

  it('keeps the plan during the grace period', async () => {
    const { account, subscription } = await createSubscriber();
    subscription.status = 4;
    subscription.renewal.gracePeriodExpiresDate = server.getTimeAtHour(100).getTime();
    await server.refreshAtHour(31);
    expect(await getPlan(account)).toBe('pro');
  });

  it('restores the plan when a failed payment recovers', async () => {
    const { account, subscription } = await createSubscriber();
    subscription.status = 3;
    await server.refreshAtHour(100);
    expect(await getPlan(account)).toBe('free');
    subscription.status = 1;
    subscription.transaction.expiresDate = server.getTimeAtHour(800).getTime();
    await server.refreshAtHour(124);
    expect(await getPlan(account)).toBe('pro');
  });

  it.each([401, 500])(
    'keeps the last state for as long as the store answers %i',
    async (status) => {
      const { account } = await createSubscriber();
      server.appStore.failures.Production = status;
      await server.refreshAtHour(40);
      expect(await getPlan(account)).toBe('pro');
      server.appStore.failures.Production = undefined;
      await server.refreshAtHour(41);
      expect(await getPlan(account)).toBe('free');
    },
  );

  it('asks the store once when several server copies run it together', async () => {
    await createSubscriber();
    const requestCount = server.appStore.requests.length;
    await Promise.all([24, 24, 24].map(server.refreshAtHour));
    expect(server.appStore.requests).toHaveLength(requestCount + 1);
  });
});
