import { randomBytes, randomUUID } from 'node:crypto';
import { startDevServer } from '@cuadre/dev';
import { ReadError } from '@cuadre/reader';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { deleteExpiredRows } from '../../backend/src/services/expired-rows.ts';
import {
  buildBusinessInput,
  buildReceiptInput,
  createAccount,
  getUsageCount,
  sendConcurrently,
} from './support/api-client.ts';
import { dumpDatabase } from './support/database.ts';
import { createTestClock } from './support/test-clock.ts';
import { buildUploadForm, extractFile, extractMedia, uploadMedia } from './support/uploads.ts';
import { waitUntil } from './support/wait-until.ts';

const EMPTY_READING = { fields: {}, confidence: 0, notices: [], pages: [] };
const READING = {
  ...EMPTY_READING,
  fields: { ncf: { value: 'B0100000001', confidence: 1, needsReview: false } },
};

// The reader is scripted here to control each outcome. The production tests use the real one.
const readInvoice = vi.fn();
const clock = createTestClock();
const server = await startDevServer({
  dependencies: { getNow: clock.getNow, reader: { readInvoice, close: vi.fn() } },
});
afterAll(() => server.close());

let account;
let receiptId;
beforeEach(async () => {
  clock.reset();
  readInvoice.mockReset().mockResolvedValue(READING);
  account = await createAccount(server);
  receiptId = randomUUID();
});

const getChargeCount = () => getUsageCount(account.client, account.businessId);
const saveReceipt = (businessId = account.businessId) =>
  account.client.post('/receipts', buildReceiptInput(businessId, { id: receiptId }));

/** Starts a reading that stays in progress until the returned function makes it fail. */
async function startPendingReading() {
  let rejectReading;
  readInvoice.mockReturnValueOnce(new Promise((_resolve, reject) => (rejectReading = reject)));
  const response = extractFile(account, 'invoice', receiptId);
  await waitUntil(() => readInvoice.mock.calls.length === 1);
  return async () => {
    rejectReading(new ReadError('extraction_failed', 'The process exited'));
    await response;
  };
}

describe('quota', () => {
  it('is checked before the reader runs', async () => {
    expect(await sendConcurrently(20, () => extractFile(account, 'invoice'))).toEqual({
      200: 5,
      402: 15,
    });
    expect(readInvoice).toHaveBeenCalledTimes(5);
  });

  it('charges a reading, its retry and its saved draft once', async () => {
    await extractFile(account, 'invoice', receiptId);
    await extractFile(account, 'invoice', receiptId);
    await saveReceipt();
    expect(await getChargeCount()).toBe(1);
  });

  it('charges a receipt that is saved before it is read once', async () => {
    await saveReceipt();
    await extractFile(account, 'invoice', receiptId);
    expect(await getChargeCount()).toBe(1);
  });

  it('charges a different file under the same receipt id again', async () => {
    await extractFile(account, 'first invoice', receiptId);
    await extractFile(account, 'second invoice', receiptId);
    expect(await getChargeCount()).toBe(2);
  });

  it('charges nothing in the month in which an earlier draft is saved', async () => {
    await extractFile(account, 'invoice', receiptId);
    clock.advance({ days: 31 });
    await saveReceipt();
    expect((await account.client.get('/changes')).body.usage).toMatchObject([{ count: 0 }]);
  });

  it('moves the charge of a draft that is saved under another business', async () => {
    await server.setPlan(account.email, 'accountant');
    const { body } = await account.client.post(
      '/businesses',
      buildBusinessInput({ isClient: true }),
    );
    await extractFile(account, 'invoice', receiptId);
    await saveReceipt(body.id);
    expect(await getChargeCount()).toBe(0);
    expect(await getUsageCount(account.client, body.id)).toBe(1);
  });

  it('charges nothing for a reading that finds nothing', async () => {
    readInvoice.mockResolvedValue(EMPTY_READING);
    expect((await extractFile(account, 'blank page')).status).toBe(200);
    expect(await getChargeCount()).toBe(0);
  });

  it('charges nothing for a reading that fails', async () => {
    readInvoice.mockRejectedValue(new ReadError('password_protected', 'The PDF needs a password'));
    expect((await extractFile(account, 'locked')).body.code).toBe('password_protected');
    expect(await getChargeCount()).toBe(0);
  });

  it('keeps the charge of a retry when the first attempt fails afterwards', async () => {
    const failReading = await startPendingReading();
    await extractFile(account, 'invoice', receiptId);
    await failReading();
    expect(await getChargeCount()).toBe(1);
  });

  it('keeps the charge of a receipt that is saved during a failing reading', async () => {
    const failReading = await startPendingReading();
    await saveReceipt();
    await failReading();
    expect(await getChargeCount()).toBe(1);
  });
});

it('answers a full reading queue with 503 and Retry-After', async () => {
  readInvoice.mockRejectedValue(new ReadError('reader_busy', 'The queue is full'));
  const { status, headers } = await extractFile(account, 'invoice');
  expect(status).toBe(503);
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
});

it('aborts the reading when the caller disconnects', async () => {
  const controller = new AbortController();
  readInvoice.mockImplementation(async (_files, _options, signal) => {
    controller.abort();
    await waitUntil(() => signal.aborted);
    throw new ReadError('extraction_failed', 'The job was aborted');
  });
  const response = fetch(`${server.url}/extract`, {
    method: 'POST',
    headers: { authorization: `Bearer ${account.token}` },
    body: buildUploadForm('invoice', { businessId: account.businessId, receiptId }),
    signal: controller.signal,
  });
  await expect(response).rejects.toThrow('aborted');
  await waitUntil(async () => (await getChargeCount()) === 0);
});

describe('media', () => {
  it('reaches the reader byte for byte and in order', async () => {
    const photos = [randomBytes(1_300_000), randomBytes(10)];
    await extractMedia(
      account,
      await Promise.all(photos.map((photo) => uploadMedia(account, photo))),
    );
    const [files] = readInvoice.mock.calls[0];
    expect(files.map((file, index) => file.equals(photos[index]))).toEqual([true, true]);
  });

  it('is read only once', async () => {
    const mediaId = await uploadMedia(account, 'photo');
    await extractMedia(account, [mediaId]);
    expect((await extractMedia(account, [mediaId])).status).toBe(404);
  });

  it('cannot be read with a wrong key', async () => {
    const [storageId, , authTag] = (await uploadMedia(account, 'photo')).split('.');
    const wrongId = [storageId, randomBytes(32).toString('base64url'), authTag].join('.');
    expect((await extractMedia(account, [wrongId])).status).toBe(404);
  });

  it('is neither read nor deleted by another user', async () => {
    const mediaId = await uploadMedia(account, 'photo');
    expect((await extractMedia(await createAccount(server), [mediaId])).status).toBe(404);
    expect((await extractMedia(account, [mediaId])).status).toBe(200);
  });

  it('is deleted within ten minutes when it is never read', async () => {
    const { databaseUrl } = server.context.config;
    const [storageId] = (await uploadMedia(account, 'photo')).split('.');
    expect(await dumpDatabase(databaseUrl)).toContain(storageId);
    clock.advance({ minutes: 9 });
    await deleteExpiredRows(server.context);
    expect(await dumpDatabase(databaseUrl)).not.toContain(storageId);
  });
});
