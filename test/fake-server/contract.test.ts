import { randomUUID } from 'node:crypto';
import { buildReceipt, receiptSchema, type PlanId } from '@cuadre/core';
import { startDevServer } from '@cuadre/dev';
import { ReadError } from '@cuadre/reader';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createApi } from '../../mobile/src/services/index.ts';
import {
  buildBusinessInput,
  buildReceiptInput,
  createApiClient,
  createEmail,
} from '../api/support/api-client.ts';
import { createAxiosAdapter, encodeFakeInvoice, FakeServer, readFakeInvoice } from './index.ts';

async function startFakeServer() {
  const server = new FakeServer();
  return {
    api: createApi({
      adapter: createAxiosAdapter(async (request) => server.handleRequest(request)),
    }),
    async createSessionRequest(email: string, plan: PlanId) {
      server.getAccount(email).user.plan = plan;
      return server.createSessionRequest(email);
    },
    close: async () => undefined,
  };
}

async function startBackend() {
  const reader = {
    async readInvoice(files: Uint8Array[]) {
      try {
        return readFakeInvoice(files);
      } catch (error) {
        throw new ReadError(error.code, error.message);
      }
    },
    close: async () => undefined,
  };
  const server = await startDevServer({ dependencies: { reader } });
  return {
    api: createApi({ baseURL: server.url }),
    async createSessionRequest(email: string, plan: PlanId) {
      await server.setPlan(email, plan);
      await createApiClient(server.url).post('/auth/code', { email });
      return { email, code: await server.mailCatcher.waitForCode(email) };
    },
    close: () => server.close(),
  };
}

function createTarget(id: string, collection = 'receipts') {
  return { collection, id, idempotencyKey: randomUUID() };
}

function expectErrorCode(request: Promise<unknown>, code: string) {
  return expect(request).rejects.toMatchObject({ code });
}

describe.each([
  ['the fake server', startFakeServer],
  ['the backend', startBackend],
])("the app's API client with %s", (_name, startServer) => {
  let server;
  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.close());

  async function createAccount(plan: PlanId = 'free') {
    const { token } = await server.api.createSession(
      await server.createSessionRequest(createEmail(), plan),
    );
    const api = server.api.withToken(token);
    const addBusiness = (overrides = {}) => {
      const business = buildBusinessInput(overrides);
      return api.createRecord(createTarget(business.id, 'businesses'), business);
    };
    const { id: businessId } = await addBusiness();
    const addReceipt = (overrides = {}) => {
      const receipt = buildReceiptInput(businessId, overrides);
      return api.createRecord(createTarget(receipt.id), receipt);
    };
    const extractInvoice = (receiptId: string, ...invoices) =>
      api.extractReceipt(
        { businessId, receiptId, form: '606' },
        invoices.map((invoice) => new Blob([encodeFakeInvoice(invoice)])),
      );
    const getUsageCount = async (id = businessId) =>
      (await api.getChanges(0)).usage.find((counter) => counter.businessId === id).count;
    return { api, businessId, addBusiness, addReceipt, extractInvoice, getUsageCount };
  }

  it('accepts a sign-in code once', async () => {
    const request = await server.createSessionRequest(createEmail(), 'free');
    await server.api.createSession(request);
    await expectErrorCode(server.api.createSession(request), 'invalid_code');
  });

  it('keeps a token valid after it is renewed', async () => {
    const { api } = await createAccount();
    const { token } = await api.refreshSession();
    expect(await server.api.withToken(token).getChanges(0)).toEqual(await api.getChanges(0));
  });

  it.each(['deleteSession', 'deleteAccount'])('rejects a token after %s', async (method) => {
    const { api } = await createAccount();
    await api[method]();
    await expectErrorCode(api.getChanges(0), 'unauthorized');
  });

  it("exports the account's records", async () => {
    const { api, addReceipt } = await createAccount();
    const { id } = await addReceipt();
    expect(JSON.parse(await api.exportAccount()).receipts).toMatchObject([{ id }]);
  });

  it('returns a receipt exactly as it was sent', async () => {
    const { businessId, addReceipt } = await createAccount();
    const fields = {
      form: '609',
      issueDate: '2026-12-01',
      amountForeign: '10.35',
      exchangeRate: '59.10',
      createdAt: '2026-12-01T02:00:00.120Z',
    };
    const receipt = buildReceipt(buildReceiptInput(businessId, fields));
    expect(receiptSchema.parse(await addReceipt(receipt))).toEqual(receipt);
  });

  it('ignores a second creation of the same id', async () => {
    const { addReceipt, getUsageCount } = await createAccount();
    const receipt = await addReceipt();
    expect(await addReceipt({ id: receipt.id, tip: '9.00' })).toEqual(receipt);
    expect(await getUsageCount()).toBe(1);
  });

  it('ignores a write that repeats an idempotency key', async () => {
    const { api, addReceipt } = await createAccount();
    const target = createTarget((await addReceipt()).id);
    await api.updateRecord(target, { tip: '1.00' });
    await api.updateRecord(createTarget(target.id), { tip: '2.00' });
    expect((await api.updateRecord(target, { tip: '1.00' })).tip).toBe('2.00');
  });

  it('does not consume the key of a refused write', async () => {
    const { api, addReceipt } = await createAccount();
    const target = createTarget((await addReceipt()).id);
    await expectErrorCode(api.updateRecord(target, { tip: 'abc' }), 'invalid_request');
    expect((await api.updateRecord(target, { tip: '1.00' })).tip).toBe('1.00');
  });

  it('removes the evidence of an updated field', async () => {
    const { api, addReceipt } = await createAccount();
    const evidence = { confidence: 0.5, needsReview: true };
    const { id } = await addReceipt({ fieldEvidence: { ncf: evidence, itbis: evidence } });
    const updated = await api.updateRecord(createTarget(id), { itbis: '90.00' });
    expect(updated.fieldEvidence).toEqual({ ncf: evidence });
  });

  it('keeps a record that changed after the revision that a deletion saw', async () => {
    const { api, addReceipt } = await createAccount();
    const { id, revision } = await addReceipt();
    await api.updateRecord(createTarget(id), { tip: '1.00' });
    expect((await api.deleteRecord(createTarget(id), revision)).deletedAt).toBeNull();
  });

  it('restores a deleted record on an empty update', async () => {
    const { api, addReceipt } = await createAccount();
    const { id, revision } = await addReceipt();
    await api.deleteRecord(createTarget(id), revision);
    expect((await api.updateRecord(createTarget(id), {})).deletedAt).toBeNull();
  });

  it('lists only the changes after a cursor, deletions included', async () => {
    const { api, addReceipt } = await createAccount();
    const { id, revision } = await addReceipt();
    await addReceipt();
    const { cursor } = await api.getChanges(0);
    await api.deleteRecord(createTarget(id), revision);
    expect(await api.getChanges(cursor)).toMatchObject({
      businesses: [],
      receipts: [{ id, deletedAt: expect.any(String) }],
      hasMore: false,
    });
  });

  it('refuses a receipt of a deleted business', async () => {
    const { api, addBusiness, addReceipt } = await createAccount('accountant');
    const client = await addBusiness({ isClient: true });
    await api.deleteRecord(createTarget(client.id, 'businesses'), client.revision);
    await expectErrorCode(addReceipt({ businessId: client.id }), 'not_found');
  });

  it.each([
    [false, 'business_limit_reached'],
    [true, 'client_limit_reached'],
  ])('refuses a further business with isClient %s on the Free plan', async (isClient, code) => {
    const { addBusiness } = await createAccount();
    await expectErrorCode(addBusiness({ isClient }), code);
  });

  it('refuses a receipt and an extraction over the quota', async () => {
    const { addReceipt, extractInvoice } = await createAccount();
    for (let index = 0; index < 5; index += 1) await addReceipt();
    await expectErrorCode(addReceipt(), 'quota_exceeded');
    await expectErrorCode(extractInvoice(randomUUID(), { total: '1.00' }), 'quota_exceeded');
  });

  it('moves the charge with its receipt', async () => {
    const { api, addBusiness, addReceipt, getUsageCount } = await createAccount('accountant');
    const client = await addBusiness({ isClient: true });
    await api.updateRecord(createTarget((await addReceipt()).id), { businessId: client.id });
    expect([await getUsageCount(), await getUsageCount(client.id)]).toEqual([0, 1]);
  });

  it('charges once for repeated extractions and the receipt that follows', async () => {
    const { addReceipt, extractInvoice, getUsageCount } = await createAccount();
    const id = randomUUID();
    await extractInvoice(id, { total: '1.00' });
    await extractInvoice(id, { total: '1.00' });
    await addReceipt({ id });
    expect(await getUsageCount()).toBe(1);
  });

  it('charges nothing for a failed or an empty reading', async () => {
    const { extractInvoice, getUsageCount } = await createAccount();
    await expectErrorCode(
      extractInvoice(randomUUID(), { errorCode: 'password_protected' }),
      'password_protected',
    );
    await extractInvoice(randomUUID(), {});
    expect(await getUsageCount()).toBe(0);
  });

  it('reads several uploaded photos as one invoice', async () => {
    const { extractInvoice } = await createAccount();
    const { fields } = await extractInvoice(
      randomUUID(),
      { ncf: 'B0100000001' },
      { total: '1.00' },
    );
    expect(Object.keys(fields)).toEqual(['ncf', 'total']);
  });

  it('has no rate before the first published day', async () => {
    const { api } = await createAccount();
    await expectErrorCode(api.getRate('USD', '1950-01-01'), 'not_found');
  });
});
