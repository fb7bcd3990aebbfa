import { describe, expect, it } from 'vitest';
import {
  addRecords,
  deleteReceipts,
  discardRefusedWrite,
  retryRefusedWrite,
  selectReceipt,
  selectRefusedWrites,
  selectSyncStatus,
  selectUsage,
  syncNow,
  undoDeletion,
  updateReceipt,
  updateRecord,
} from '../../mobile/src/store/index.ts';
import { failRequests, holdNextAnswer, loseNextAnswer } from './support/interceptors.ts';
import { createSignedInDevice } from './support/test-environment.ts';

async function createSynchronizedReceipt() {
  const setup = await createSignedInDevice();
  const id = await setup.environment.addReceipt(setup.device);
  await setup.environment.waitForSync();
  return { ...setup, id };
}

describe('the outbox', () => {
  it('sends offline edits in order after a restart', async () => {
    const { environment, device, account } = await createSignedInDevice();
    device.setOnline(false);
    const id = await environment.addReceipt(device);
    for (const tip of ['1.00', '2.00', '3.00']) await device.dispatch(updateReceipt(id, { tip }));
    await device.restart();
    expect(device.select(selectSyncStatus).pendingCount).toBe(1);

    device.setOnline(true);
    await environment.advanceTime(0);
    expect(account.listRecords('receipts')).toMatchObject([{ id, tip: '3.00' }]);
  });

  it('stays offline when the connection is lost just before a sync ends', async () => {
    const { environment, device } = await createSignedInDevice();
    const { interceptor, release } = holdNextAnswer('/changes');
    device.interceptor = interceptor;
    const sync = device.dispatch(syncNow());
    await environment.advanceTime(0);
    device.setOnline(false);
    release();

    expect(await sync).toBe(true);
    expect(device.select(selectSyncStatus).isOnline).toBe(false);
  });

  it('sends only the fields that changed', async () => {
    const { environment, device } = await createSignedInDevice();
    const id = await environment.captureInvoice(device);
    await environment.waitForSync();
    await device.dispatch(updateReceipt(id, { itbis: '90.00', amountGoods: '1000.00' }));
    await environment.waitForSync();

    expect(device.requests.find(({ method }) => method === 'PUT').body).toEqual({ itbis: '90.00' });
  });

  it('creates one receipt when the answer is lost', async () => {
    const { environment, device, account, businessId } = await createSignedInDevice();
    device.interceptor = loseNextAnswer('/receipts');
    await environment.addReceipt(device);
    await environment.waitForSync();

    expect(account.listRecords('receipts')).toHaveLength(1);
    expect(device.select(selectUsage, businessId).count).toBe(1);
  });

  it('keeps an edit made while the previous one is in flight', async () => {
    const { environment, device, account, id } = await createSynchronizedReceipt();
    const { interceptor, release } = holdNextAnswer('/receipts');
    device.interceptor = interceptor;
    await device.dispatch(updateReceipt(id, { tip: '1.00' }));
    await environment.advanceTime(1000);
    await device.dispatch(updateReceipt(id, { tip: '2.00' }));
    release();
    await environment.waitForSync();

    expect(account.listRecords('receipts')).toMatchObject([{ tip: '2.00' }]);
  });

  it('restores a receipt whose deletion was already sent', async () => {
    const { environment, device, account, id } = await createSynchronizedReceipt();
    const token = await device.dispatch(deleteReceipts([id]));
    await environment.waitForSync();
    expect(account.listRecords('receipts')).toEqual([]);

    await device.dispatch(undoDeletion(token));
    await environment.waitForSync();
    expect(account.listRecords('receipts')).toMatchObject([{ id }]);
  });

  it('deletes again a receipt that was edited, deleted and restored', async () => {
    const { environment, device, account } = await createSignedInDevice();
    const id = await environment.addReceipt(device);
    await device.dispatch(updateReceipt(id, { tip: '1.00' }));
    const token = await device.dispatch(deleteReceipts([id]));
    await environment.waitForSync();
    await device.dispatch(undoDeletion(token));
    await device.dispatch(deleteReceipts([id]));
    await environment.waitForSync();

    expect(account.listRecords('receipts')).toEqual([]);
  });

  it('sends the records of the other collections', async () => {
    const { environment, device, account, businessId } = await createSignedInDevice();
    const voidedNcf = {
      businessId,
      period: '202612',
      ncf: 'B0100000009',
      issueDate: '2026-12-01',
      reason: '01',
    };
    const [id] = await device.dispatch(addRecords('voidedNcfs', [voidedNcf]));
    await device.dispatch(updateRecord('voidedNcfs', id, { reason: '04' }));
    await environment.waitForSync();

    expect(account.listRecords('voidedNcfs')).toMatchObject([{ id, reason: '04' }]);
  });

  it('rejects a value that the server would refuse', async () => {
    const { device, id } = await createSynchronizedReceipt();

    await expect(device.dispatch(updateReceipt(id, { itbis: 'abc' }))).rejects.toMatchObject({
      code: 'invalid_request',
    });
    expect(device.select(selectSyncStatus).unsentCount).toBe(0);
  });

  it.each(['invalid_request', 'internal_error'])(
    'sends other records past one that meets %s',
    async (code) => {
      const { environment, device, account, id } = await createSynchronizedReceipt();
      device.interceptor = failRequests(`/receipts/${id}`, code);
      await device.dispatch(updateReceipt(id, { tip: '1.00' }));
      await environment.addReceipt(device);
      await environment.waitForSync();

      expect(account.listRecords('receipts')).toHaveLength(2);
      expect(device.select(selectSyncStatus).unsentCount).toBe(1);
    },
  );

  it('backs off while the server is unavailable', async () => {
    const { environment, device } = await createSignedInDevice();
    device.interceptor = failRequests('/', 'service_unavailable');
    await environment.addReceipt(device);
    await environment.advanceTime(60_000);

    expect(device.countRequests('POST', '/receipts')).toBeLessThan(10);
    expect(device.select(selectSyncStatus).errorCode).toBe('service_unavailable');
  });

  it('stops waiting for a slow sync after five seconds', async () => {
    const { environment, device } = await createSignedInDevice();
    device.interceptor = holdNextAnswer('/changes').interceptor;
    const result = device.dispatch(syncNow());
    await environment.advanceTime(5000);

    expect(await result).toBe(false);
  });
});

describe('a refused write', () => {
  async function createRefusedEdit() {
    const setup = await createSynchronizedReceipt();
    setup.device.interceptor = failRequests('/receipts', 'invalid_request', { requestCount: 1 });
    await setup.device.dispatch(updateReceipt(setup.id, { tip: '1.00' }));
    await setup.environment.waitForSync();
    return setup;
  }

  it('stays visible with its reason after a restart', async () => {
    const { device, id } = await createRefusedEdit();
    await device.restart();

    expect(device.select(selectRefusedWrites)).toMatchObject([
      { id, errorCode: 'invalid_request', record: { tip: '1.00' } },
    ]);
  });

  it('is sent again on request', async () => {
    const { environment, device, account, id } = await createRefusedEdit();
    await device.dispatch(retryRefusedWrite(id));
    await environment.waitForSync();

    expect(account.listRecords('receipts')).toMatchObject([{ tip: '1.00' }]);
  });

  it("returns to the server's version when it is discarded", async () => {
    const { device, id } = await createRefusedEdit();
    await device.dispatch(discardRefusedWrite(id));

    expect(device.select(selectReceipt, id).tip).toBe('0.00');
  });
});
