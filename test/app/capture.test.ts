import { describe, expect, it } from 'vitest';
import { loadReceiptFiles } from '../../mobile/src/store/archive/receipt-files.ts';
import {
  captureReceipts,
  discardDraft,
  retryExtraction,
  saveReceipts,
  selectBatchProgress,
  selectExtraction,
  selectReceipt,
  selectReceipts,
  selectSyncStatus,
  selectUsage,
  updateReceipt,
} from '../../mobile/src/store/index.ts';
import { createErrorResponse, encodeFakeInvoice } from '../fake-server/index.ts';
import { failRequests, holdNextAnswer, loseNextAnswer } from './support/interceptors.ts';
import { createSignedInDevice, INVOICE } from './support/test-environment.ts';

describe('capture', () => {
  it('prefills a draft from the reading and counts it once', async () => {
    const { environment, device, businessId } = await createSignedInDevice();
    const id = await environment.captureInvoice(device);
    await environment.waitForSync();

    expect(device.select(selectReceipt, id)).toMatchObject({
      status: 'draft',
      ncf: INVOICE.ncf,
      itbis: '180.00',
    });
    expect(device.select(selectExtraction, id)).toBeNull();
    expect(device.select(selectUsage, businessId)).toEqual({ count: 1, limit: 5, remaining: 4 });
  });

  it('reads an offline capture after a restart and a reconnection', async () => {
    const { environment, device, businessId } = await createSignedInDevice();
    device.setOnline(false);
    const id = await environment.captureInvoice(device);
    await device.restart();
    expect(device.select(selectExtraction, id)).toEqual({ status: 'offline' });

    device.setOnline(true);
    await environment.advanceTime(0);

    expect(device.select(selectReceipts, businessId)).toMatchObject([{ id, ncf: INVOICE.ncf }]);
    expect([...device.disk.files.values()]).toEqual([encodeFakeInvoice(INVOICE)]);
  });

  it('sends a queued capture after the system has emptied the cache directory', async () => {
    const { environment, device } = await createSignedInDevice();
    device.setOnline(false);
    const id = await environment.captureInvoice(device);
    device.disk.temporaryFiles.clear();
    device.setOnline(true);
    await environment.waitForSync();

    expect(device.select(selectReceipt, id).ncf).toBe(INVOICE.ncf);
  });

  it('reports a queued file that no longer exists', async () => {
    const { environment, device } = await createSignedInDevice();
    device.setOnline(false);
    const id = await environment.captureInvoice(device);
    device.disk.files.clear();
    device.setOnline(true);
    await environment.waitForSync();

    expect(device.select(selectExtraction, id)).toEqual({
      status: 'failed',
      errorCode: 'file_missing',
    });
    expect(await device.dispatch(loadReceiptFiles(device.select(selectReceipt, id)))).toEqual({
      status: 'missing',
    });
  });

  it('reads the photos of a long receipt together', async () => {
    const { environment, device } = await createSignedInDevice();
    const photos = [device.pickFile({ ncf: INVOICE.ncf }), device.pickFile({ total: '1180.00' })];
    const [{ receiptId }] = await device.dispatch(
      captureReceipts({ ...environment.target, receipts: [photos] }),
    );
    await environment.waitForSync();

    expect(device.select(selectReceipt, receiptId)).toMatchObject({
      ncf: INVOICE.ncf,
      printedTotal: '1180.00',
    });
  });

  it('notices a repeated file before it is sent', async () => {
    const { environment, device } = await createSignedInDevice();
    const receipts = [[device.pickFile(INVOICE)], [device.pickFile(INVOICE)]];
    const [first, second] = await device.dispatch(
      captureReceipts({ ...environment.target, receipts }),
    );
    await environment.waitForSync();

    expect(second).toEqual({ status: 'duplicate', receiptId: first.receiptId });
    expect(device.countRequests('POST', '/extract')).toBe(1);
  });

  it('rejects an unreadable file without stopping its batch', async () => {
    const { environment, device } = await createSignedInDevice();
    const receipts = [[{ uri: 'file:///cache/absent' }], [device.pickFile(INVOICE)]];

    expect(
      await device.dispatch(captureReceipts({ ...environment.target, receipts })),
    ).toMatchObject([{ status: 'rejected', errorCode: 'unreadable_file' }, { status: 'captured' }]);
  });

  it.each([
    ['application/msword', 'unsupported_file'],
    ['application/pdf', 'unreadable_file'],
  ])('rejects other content under the type %s as %s', async (mimeType, errorCode) => {
    const { environment, device } = await createSignedInDevice();
    const receipts = [[{ ...device.pickFile(INVOICE), mimeType }]];
    const results = await device.dispatch(captureReceipts({ ...environment.target, receipts }));

    expect(results).toEqual([{ status: 'rejected', errorCode }]);
  });

  it('reports the progress of a batch', async () => {
    const { environment, device } = await createSignedInDevice();
    const heldAnswer = holdNextAnswer('/extract');
    device.interceptor = heldAnswer.interceptor;
    const invoices = [
      INVOICE,
      { ...INVOICE, ncf: 'B0100000002' },
      { errorCode: 'unreadable_file' },
    ];
    const receipts = invoices.map((invoice) => [device.pickFile(invoice)]);
    await device.dispatch(captureReceipts({ ...environment.target, receipts }));
    await environment.advanceTime(0);
    expect(device.select(selectBatchProgress)).toMatchObject({
      totalCount: 3,
      finishedCount: 2,
      failedCount: 1,
    });

    heldAnswer.release();
    await environment.advanceTime(0);
    expect(device.select(selectBatchProgress).totalCount).toBe(0);
  });
});

describe('a failed extraction', () => {
  it('opens an empty draft after two retries, and uses no quota', async () => {
    const { environment, device, account, businessId } = await createSignedInDevice();
    const id = await environment.captureInvoice(device, { errorCode: 'extraction_failed' });
    await environment.waitForSync();

    expect(device.countRequests('POST', '/extract')).toBe(3);
    expect(device.select(selectReceipt, id)).toMatchObject({ awaiting: 'review', ncf: null });
    expect(device.select(selectUsage, businessId).count).toBe(0);
    expect(account.listRecords('receipts')).toEqual([]);
  });

  it.each([
    ['password_protected', { errorCode: 'password_protected' }],
    ['not_an_invoice', { issuerName: 'Menú del día' }],
  ])('reports %s without a retry or a charge', async (errorCode, invoice) => {
    const { environment, device, account } = await createSignedInDevice();
    const id = await environment.captureInvoice(device, invoice, 'pdf');
    await environment.waitForSync();

    expect(device.select(selectExtraction, id)).toEqual({ status: 'failed', errorCode });
    expect(device.countRequests('POST', '/extract')).toBe(1);
    expect(account.charges.size).toBe(0);
  });

  it('waits for Retry-After without spending a retry', async () => {
    const { environment, device } = await createSignedInDevice();
    device.interceptor = failRequests('/extract', 'reader_busy', {
      requestCount: 4,
      headers: { 'retry-after': '10' },
    });
    const id = await environment.captureInvoice(device);
    await environment.advanceTime(9000);
    expect(device.countRequests('POST', '/extract')).toBe(1);

    await environment.waitForSync();
    expect(device.select(selectReceipt, id).ncf).toBe(INVOICE.ncf);
  });

  it('stays queued while the whole server is failing', async () => {
    const { environment, device } = await createSignedInDevice();
    device.interceptor = () => createErrorResponse('internal_error');
    const id = await environment.captureInvoice(device);
    await environment.waitForSync();

    expect(device.select(selectExtraction, id)).toEqual({ status: 'offline' });
  });

  it('can be retried by the user', async () => {
    const { environment, device } = await createSignedInDevice();
    device.interceptor = failRequests('/extract', 'extraction_failed', { requestCount: 3 });
    const id = await environment.captureInvoice(device);
    await environment.waitForSync();
    await device.dispatch(retryExtraction(id));
    await environment.waitForSync();

    expect(device.select(selectReceipt, id).ncf).toBe(INVOICE.ncf);
  });

  it('is repeated when its lost answer took the last unit of quota', async () => {
    const { environment, device, businessId } = await createSignedInDevice();
    for (let index = 0; index < 4; index += 1) await environment.addReceipt(device);
    await environment.waitForSync();
    device.interceptor = holdNextAnswer('/extract').interceptor;
    const id = await environment.captureInvoice(device);
    await environment.advanceTime(0);
    await device.restart();
    await environment.waitForSync();

    expect(device.select(selectReceipt, id).ncf).toBe(INVOICE.ncf);
    expect(device.select(selectUsage, businessId).count).toBe(5);
  });

  it('is counted once when its answer is lost', async () => {
    const { environment, device, businessId } = await createSignedInDevice();
    device.interceptor = loseNextAnswer('/extract');
    await environment.captureInvoice(device);
    await environment.waitForSync();

    expect(device.select(selectReceipts, businessId)).toMatchObject([{ ncf: INVOICE.ncf }]);
    expect(device.select(selectUsage, businessId).count).toBe(1);
  });
});

describe('a reading in progress', () => {
  async function startSlowReading() {
    const setup = await createSignedInDevice();
    const { environment, device } = setup;
    const { interceptor, release } = holdNextAnswer('/extract');
    device.interceptor = interceptor;
    const id = await environment.captureInvoice(device);
    await environment.advanceTime(0);
    const finishReading = async () => {
      release();
      await environment.waitForSync();
    };
    return { ...setup, id, finishReading };
  }

  it('resumes after the app is killed', async () => {
    const { device, id } = await startSlowReading();
    await device.restart();

    expect(device.select(selectReceipt, id).ncf).toBe(INVOICE.ncf);
  });

  it('is counted once by the meter while syncs go on', async () => {
    const { environment, device, businessId } = await startSlowReading();
    await environment.waitForSync();

    expect(device.select(selectUsage, businessId).count).toBe(1);
  });

  it('is unsent work, but not a pending change', async () => {
    const { device } = await startSlowReading();

    expect(device.select(selectSyncStatus)).toMatchObject({ pendingCount: 0, unsentCount: 1 });
  });

  it('does not overwrite what the user typed', async () => {
    const { device, id, finishReading } = await startSlowReading();
    await device.dispatch(updateReceipt(id, { ncf: 'B0100000777' }));
    await finishReading();

    expect(device.select(selectReceipt, id)).toMatchObject({ ncf: 'B0100000777', itbis: '180.00' });
  });

  it('does not change a receipt that the user saved', async () => {
    const { device, account, id, finishReading } = await startSlowReading();
    await device.dispatch(saveReceipts([id]));
    await finishReading();

    expect(account.listRecords('receipts')).toMatchObject([{ id, awaiting: null, ncf: null }]);
  });

  it('does not restore a discarded draft', async () => {
    const { device, businessId, id, finishReading } = await startSlowReading();
    await device.dispatch(discardDraft(id));
    await finishReading();

    expect(device.select(selectReceipts, businessId)).toEqual([]);
    expect(device.disk.files.size).toBe(0);
  });
});
