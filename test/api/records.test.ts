import { randomUUID } from 'node:crypto';
import { COLLECTION_NAMES, COLLECTIONS } from '@cuadre/core';
import { startDevServer } from '@cuadre/dev';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { buildReceiptInput, createAccount, sendConcurrently } from './support/api-client.ts';
import { RECORD_EXAMPLES } from './support/records.ts';

const server = await startDevServer();
afterAll(() => server.close());

const { client, businessId } = await createAccount(server, 'accountant');

describe.each(COLLECTION_NAMES)('%s', (name) => {
  const { path } = COLLECTIONS[name];
  const { buildInput, patch } = RECORD_EXAMPLES[name];

  async function createRecord() {
    const input = buildInput(businessId);
    const { body: record } = await client.post(path, input);
    return { input, record, url: `${path}/${input.id}` };
  }

  it('returns the values as they were sent', async () => {
    const { input, url } = await createRecord();
    expect((await client.get(url)).body).toMatchObject({ ...input, deletedAt: null });
  });

  it('changes only the fields of a PUT', async () => {
    const { input, url } = await createRecord();
    expect((await client.put(url, patch)).body).toMatchObject({ ...input, ...patch });
  });

  it('ignores a POST of an existing id', async () => {
    const { input, url } = await createRecord();
    const updated = await client.put(url, patch);
    expect((await client.post(path, input)).body).toEqual(updated.body);
  });

  it('hides a deleted record', async () => {
    const { input, url } = await createRecord();
    await client.delete(url);
    const list = await client.get(`${path}?businessId=${businessId}`);
    expect((await client.get(url)).status).toBe(404);
    expect(list.body[name].map(({ id }) => id)).not.toContain(input.id);
  });

  it('restores a deleted record on an empty PUT', async () => {
    const { input, url } = await createRecord();
    await client.delete(url);
    await client.put(url, {});
    expect((await client.get(url)).body).toMatchObject(input);
  });

  it('keeps a record that changed after the revision of a DELETE', async () => {
    const { record, url } = await createRecord();
    const updated = await client.put(url, patch);
    expect((await client.delete(`${url}?revision=${record.revision}`)).body).toEqual(updated.body);
  });
});

describe('Idempotency-Key', () => {
  it('keeps a retry from undoing a later write', async () => {
    const { id } = (await client.post('/receipts', buildReceiptInput(businessId))).body;
    const headers = { 'idempotency-key': randomUUID() };
    await client.put(`/receipts/${id}`, { tip: '1.00' }, headers);
    const laterWrite = await client.put(`/receipts/${id}`, { tip: '2.00' });
    const retry = await client.put(`/receipts/${id}`, { tip: '1.00' }, headers);
    expect(retry.body).toEqual(laterWrite.body);
  });

  it('is not consumed by a refused write', async () => {
    const input = buildReceiptInput(businessId);
    const headers = { 'idempotency-key': randomUUID() };
    await client.put(`/receipts/${input.id}`, { tip: '1.00' }, headers);
    await client.post('/receipts', input);
    const retry = await client.put(`/receipts/${input.id}`, { tip: '1.00' }, headers);
    expect(retry.body.tip).toBe('1.00');
  });
});

describe('receipt status', () => {
  async function createDuplicates() {
    const first = buildReceiptInput(businessId, { createdAt: '2026-12-16T10:00:00.000Z' });
    const second = { ...first, id: randomUUID(), period: '202701', createdAt: undefined };
    await client.post('/receipts', first);
    await client.post('/receipts', second);
    return { firstUrl: `/receipts/${first.id}`, secondUrl: `/receipts/${second.id}` };
  }

  it('is an error on the later of two duplicates, across periods', async () => {
    const { firstUrl, secondUrl } = await createDuplicates();
    expect((await client.get(firstUrl)).body.status).toBe('valid');
    expect((await client.get(secondUrl)).body.status).toBe('error');
  });

  it('clears when the first duplicate is deleted', async () => {
    const { firstUrl, secondUrl } = await createDuplicates();
    await client.delete(firstUrl);
    expect((await client.get(secondUrl)).body.status).not.toBe('error');
  });

  it.each([
    [{ documentNumber: '#INV 1042' }, { documentNumber: 'Inv-1042' }],
    [{ documentNumber: 'B1700000001' }, { ncf: 'B1700000001' }],
    [{ ncf: 'B1700000002' }, { documentNumber: 'B1700000002' }],
  ])('is an error on a foreign invoice with %j after one with %j', async (second, first) => {
    const postPayment = (fields) =>
      client.post(
        '/receipts',
        buildReceiptInput(businessId, { form: '609', ncf: null, ...fields }),
      );
    await postPayment(first);
    const { body } = await postPayment(second);
    expect(body.issues.map(({ code }) => code)).toContain('duplicateDocument');
  });

  it('is an error on only the later of two duplicates in one list', async () => {
    const account = await createAccount(server);
    const first = buildReceiptInput(account.businessId, { createdAt: '2026-12-16T10:00:00.000Z' });
    const second = { ...first, id: randomUUID(), createdAt: undefined };
    await account.client.post('/receipts', first);
    await account.client.post('/receipts', second);
    const { body } = await account.client.get(`/receipts?businessId=${account.businessId}`);
    expect(body.receipts.filter(({ status }) => status === 'error')).toMatchObject([
      { id: second.id },
    ]);
  });

  it('ignores a status that the caller sends', async () => {
    const input = buildReceiptInput(businessId, { ncf: 'B0100012', status: 'valid', issues: [] });
    const { body } = await client.post('/receipts', input);
    expect(body).toMatchObject({ status: 'error', issues: [{ field: 'ncf' }] });
  });

  it('refuses a foreign amount whose value in pesos overflows', async () => {
    const overflow = { form: '609', amountForeign: '9999999999999.99', exchangeRate: '999999' };
    const response = await client.post('/receipts', buildReceiptInput(businessId, overflow));
    expect(response.status).toBe(400);
  });
});

it('refuses writes to the records of a deleted business', async () => {
  const { client, businessId } = await createAccount(server);
  const { id } = (await client.post('/receipts', buildReceiptInput(businessId))).body;
  await client.delete(`/businesses/${businessId}`);
  expect((await client.put(`/receipts/${id}`, {})).status).toBe(404);
  expect((await client.post('/receipts', buildReceiptInput(businessId))).status).toBe(404);
});

describe('paging', () => {
  async function createExportJobs({ client, businessId }, jobCount) {
    const { buildInput } = RECORD_EXAMPLES.exportJobs;
    const inputs = Array.from({ length: jobCount }, () => buildInput(businessId));
    await Promise.all(inputs.map((input) => client.post('/export-jobs', input)));
    return inputs.map(({ id }) => id).sort();
  }

  it('lists each record once across pages', async () => {
    const account = await createAccount(server);
    const expectedIds = await createExportJobs(account, 25);
    const url = `/export-jobs?businessId=${account.businessId}&period=202612`;
    const firstPage = (await account.client.get(url)).body;
    const lastPage = (await account.client.get(`${url}&cursor=${firstPage.nextCursor}`)).body;
    expect([...firstPage.exportJobs, ...lastPage.exportJobs].map(({ id }) => id)).toEqual(
      expectedIds,
    );
    expect(lastPage.nextCursor).toBeNull();
  });

  it('ends a page of changes at its size limit', async () => {
    const account = await createAccount(server);
    await createExportJobs(account, 25);
    await account.client.post('/receipts', buildReceiptInput(account.businessId));
    const firstPage = (await account.client.get('/changes')).body;
    const lastPage = (await account.client.get(`/changes?cursor=${firstPage.cursor}`)).body;
    expect(firstPage).toMatchObject({ hasMore: true, exportJobs: { length: 20 }, receipts: [] });
    expect(lastPage).toMatchObject({ hasMore: false, exportJobs: { length: 5 }, receipts: [{}] });
  });

  it('ends a page at 300 records', async () => {
    const { client, businessId } = await createAccount(server);
    const { buildInput } = RECORD_EXAMPLES.voidedNcfs;
    await sendConcurrently(301, () => client.post('/voided-ncfs', buildInput(businessId)));
    const { body } = await client.get(`/voided-ncfs?businessId=${businessId}`);
    expect(body).toMatchObject({ voidedNcfs: { length: 300 }, nextCursor: expect.any(String) });
  });

  it('skips no change while concurrent writes commit', async () => {
    const account = await createAccount(server);
    const jobCount = 60;
    const writes = createExportJobs(account, jobCount);
    const seenIds = [];
    // Revision 1 is the business.
    for (let cursor = 1; cursor < 1 + jobCount;) {
      const { body } = await account.client.get(`/changes?cursor=${cursor}`);
      seenIds.push(...body.exportJobs.map(({ id }) => id));
      cursor = body.cursor;
    }
    expect(seenIds.sort()).toEqual(await writes);
  });
});

it('reports a deletion, the user and the usage in the changes', async () => {
  const { client, businessId, user } = await createAccount(server);
  const { id, revision } = (await client.post('/receipts', buildReceiptInput(businessId))).body;
  await client.delete(`/receipts/${id}?revision=${revision}`);
  expect((await client.get(`/changes?cursor=${revision}`)).body).toMatchObject({
    businesses: [],
    receipts: [{ id, deletedAt: expect.any(String) }],
    user,
    usage: [{ businessId, count: 1, limit: 5 }],
  });
});

it("moves a cursor that is past the account's last write back to that write", async () => {
  const { client } = await createAccount(server);
  expect((await client.get('/changes?cursor=50')).body).toMatchObject({
    cursor: 1,
    hasMore: false,
  });
});

it("takes no revision for a write that is refused because its id is another user's", async () => {
  const { id } = (await client.post('/receipts', buildReceiptInput(businessId))).body;
  const other = await createAccount(server);
  await other.client.post('/receipts', buildReceiptInput(other.businessId, { id }));
  expect((await other.client.get('/changes')).body.cursor).toBe(1);
});

describe('with a limit of 10 kB on the records that use no quota', () => {
  const { config } = server.context;
  const { rateLimits } = config;
  beforeEach(() => {
    const unmeteredKilobytesPerUser = { maxRequests: 10, windowMinutes: 60 };
    config.rateLimits = { ...rateLimits, unmeteredKilobytesPerUser };
  });
  afterEach(() => {
    config.rateLimits = rateLimits;
  });

  it.each([
    [0, { 201: 4 }],
    [4000, { 201: 2, 429: 2 }],
  ])('answers four exports of %i characters with %j', async (characterCount, expected) => {
    const { client, businessId } = await createAccount(server);
    const statusCounts = await sendConcurrently(4, () =>
      client.post('/export-jobs', {
        ...RECORD_EXAMPLES.exportJobs.buildInput(businessId),
        content: '0'.repeat(characterCount),
      }),
    );
    expect(statusCounts).toEqual(expected);
  });

  it('refuses an update that makes a consumer total exceed it', async () => {
    const { client, businessId } = await createAccount(server);
    const input = RECORD_EXAMPLES.consumerTotals.buildInput(businessId);
    await client.post('/consumer-totals', input);
    const ncfRanges = Array(300).fill({ first: 'B0200000001', last: 'B0200000001' });
    expect((await client.put(`/consumer-totals/${input.id}`, { ncfRanges })).status).toBe(429);
  });
});
