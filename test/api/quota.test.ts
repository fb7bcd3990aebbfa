import { randomUUID } from 'node:crypto';
import { startDevServer } from '@cuadre/dev';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import {
  buildBusinessInput,
  buildReceiptInput,
  createAccount,
  getUsageCount,
  sendConcurrently,
} from './support/api-client.ts';
import { RECORD_EXAMPLES } from './support/records.ts';
import { createTestClock } from './support/test-clock.ts';

const clock = createTestClock();
const server = await startDevServer({ dependencies: { getNow: clock.getNow } });
afterEach(clock.reset);
afterAll(() => server.close());

function createReceipts(client, businessId, receiptCount) {
  return sendConcurrently(receiptCount, () =>
    client.post('/receipts', buildReceiptInput(businessId)),
  );
}

function createClientBusiness(client) {
  return client.post('/businesses', buildBusinessInput({ isClient: true }));
}

it('admits exactly 5 of 20 simultaneous receipts on the Free plan', async () => {
  const { client, businessId } = await createAccount(server);
  expect(await createReceipts(client, businessId, 20)).toEqual({ 201: 5, 402: 15 });
});

it('charges simultaneous retries of one receipt once', async () => {
  const { client, businessId } = await createAccount(server);
  const input = buildReceiptInput(businessId);
  await sendConcurrently(8, () => client.post('/receipts', input));
  expect(await getUsageCount(client, businessId)).toBe(1);
});

describe('with the quota used up', () => {
  async function createExhaustedAccount() {
    const { client, businessId } = await createAccount(server);
    const receiptId = randomUUID();
    await client.post('/receipts', buildReceiptInput(businessId, { id: receiptId }));
    await createReceipts(client, businessId, 4);
    return { client, businessId, receiptUrl: `/receipts/${receiptId}` };
  }

  it('gives another period no new allowance', async () => {
    const { client, businessId } = await createExhaustedAccount();
    const { body } = await client.post(
      '/receipts',
      buildReceiptInput(businessId, { period: '202501' }),
    );
    expect(body.code).toBe('quota_exceeded');
  });

  it('refunds nothing for a deleted receipt', async () => {
    const { client, businessId, receiptUrl } = await createExhaustedAccount();
    await client.delete(receiptUrl);
    expect(await getUsageCount(client, businessId)).toBe(5);
  });

  it('resets nothing for a business that is deleted and created again', async () => {
    const { client, businessId } = await createExhaustedAccount();
    await client.delete(`/businesses/${businessId}`);
    const { body: newBusiness } = await client.post('/businesses', buildBusinessInput());
    expect(await createReceipts(client, newBusiness.id, 1)).toEqual({ 402: 1 });
  });

  it('allows editing', async () => {
    const { client, receiptUrl } = await createExhaustedAccount();
    expect((await client.put(receiptUrl, { tip: '10.00' })).status).toBe(200);
  });

  it('starts again in the next calendar month', async () => {
    const { client, businessId } = await createExhaustedAccount();
    clock.advance({ days: 31 });
    expect(await createReceipts(client, businessId, 6)).toEqual({ 201: 5, 402: 1 });
  });
});

describe('business limits', () => {
  it('refuses a second business', async () => {
    const { client } = await createAccount(server, 'business');
    const { body } = await client.post('/businesses', buildBusinessInput());
    expect(body.code).toBe('business_limit_reached');
  });

  it('refuses a client on a plan without clients', async () => {
    const { client } = await createAccount(server, 'business');
    expect((await createClientBusiness(client)).body.code).toBe('client_limit_reached');
  });

  it('admits exactly 15 of 20 simultaneous clients', async () => {
    const { client } = await createAccount(server, 'accountant');
    expect(await sendConcurrently(20, () => createClientBusiness(client))).toEqual({
      201: 15,
      403: 5,
    });
  });

  it("gives a deleted client's slot to a new one", async () => {
    const { client } = await createAccount(server, 'accountant');
    const url = `/businesses/${(await createClientBusiness(client)).body.id}`;
    await client.delete(url);
    expect(await sendConcurrently(15, () => createClientBusiness(client))).toEqual({ 201: 15 });
    expect((await client.put(url, {})).body.code).toBe('client_limit_reached');
  });
});

describe('clients', () => {
  async function createAccountant() {
    const account = await createAccount(server, 'accountant');
    const clientId = (await createClientBusiness(account.client)).body.id;
    const receipt = await account.client.post('/receipts', buildReceiptInput(clientId));
    return { ...account, clientId, receiptUrl: `/receipts/${receipt.body.id}` };
  }

  it('moves the charge with the receipt', async () => {
    const { client, businessId, clientId, receiptUrl } = await createAccountant();
    await client.put(receiptUrl, { businessId });
    expect(await getUsageCount(client, businessId)).toBe(1);
    expect(await getUsageCount(client, clientId)).toBe(0);
  });

  it('refuses a move to a business with no quota left', async () => {
    const { client, businessId, clientId, receiptUrl } = await createAccountant();
    await createReceipts(client, businessId, 100);
    expect((await client.put(receiptUrl, { businessId })).status).toBe(402);
    expect(await getUsageCount(client, clientId)).toBe(1);
  });

  it('takes no new receipts for a client after a downgrade', async () => {
    const { client, email, clientId } = await createAccountant();
    await server.setPlan(email, 'pro');
    expect(await createReceipts(client, clientId, 1)).toEqual({ 402: 1 });
  });

  it('keeps a client readable, editable and exportable after a downgrade', async () => {
    const { client, email, clientId, receiptUrl } = await createAccountant();
    await server.setPlan(email, 'free');
    const exportJob = RECORD_EXAMPLES.exportJobs.buildInput(clientId);
    expect((await client.get(receiptUrl)).status).toBe(200);
    expect((await client.put(receiptUrl, { tip: '10.00' })).status).toBe(200);
    expect((await client.post('/export-jobs', exportJob)).status).toBe(201);
  });
});
