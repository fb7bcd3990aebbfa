import { describe, expect, it } from 'vitest';
import {
  captureReceipts,
  loadAllBusinesses,
  restoreSession,
  selectActivePeriod,
  selectAppPhase,
  selectReceipt,
  selectReceipts,
  selectSessionErrorCode,
  setActivePeriod,
  updateReceipt,
} from '../../mobile/src/store/index.ts';
import { buildReceiptHistory } from './support/receipt-history.ts';
import { createSignedInDevice, INVOICE } from './support/test-environment.ts';

const MEGABYTE = 1024 * 1024;
// The total is the one that `mobile/plugins/with-async-storage.js` sets.
const ANDROID_LIMITS = { valueLength: 2 * MEGABYTE, totalLength: 1024 * MEGABYTE };

async function createUnsentReceipt(plan?: 'accountant') {
  const setup = await createSignedInDevice(plan);
  setup.device.setOnline(false);
  return { ...setup, id: await setup.environment.addReceipt(setup.device) };
}

describe('an unreadable storage', () => {
  it.each([
    ['cannot be opened', 'storage_read_failed', (disk) => (disk.isUnreadable = true)],
    [
      'has a newer format',
      'storage_version_unsupported',
      (disk) => disk.values.set('formatVersion', '2'),
    ],
    [
      'has a corrupt value',
      'storage_corrupt',
      (disk) => disk.values.set([...disk.values.keys()].at(-1), '{"base":'),
    ],
  ])(
    'that %s is reported as %s, and is not written',
    async (_description, errorCode, damageDisk) => {
      const { environment, device } = await createUnsentReceipt();
      damageDisk(device.disk);
      const valuesBefore = new Map(device.disk.values);
      await device.restart();
      device.setOnline(true);
      await environment.waitForSync();

      expect(device.select(selectAppPhase)).toBe('storageError');
      expect(device.select(selectSessionErrorCode)).toBe(errorCode);
      expect(device.disk.values).toEqual(valuesBefore);
    },
  );

  it('gives back the unsent work once it can be read again', async () => {
    const { device, id } = await createUnsentReceipt();
    device.disk.isUnreadable = true;
    await device.restart();
    device.disk.isUnreadable = false;
    await device.dispatch(restoreSession());

    expect(device.select(selectReceipt, id).status).toBe('valid');
  });
});

describe('a full disk', () => {
  it('rejects an edit, which is then not shown', async () => {
    const { device, id } = await createUnsentReceipt();
    device.disk.isFull = true;

    await expect(device.dispatch(updateReceipt(id, { tip: '1.00' }))).rejects.toMatchObject({
      code: 'storage_write_failed',
    });
    expect(device.select(selectReceipt, id).tip).toBe('0.00');
  });

  it('rejects a capture and keeps its temporary file', async () => {
    const { environment, device } = await createSignedInDevice();
    device.disk.isFull = true;
    const results = await device.dispatch(
      captureReceipts({ ...environment.target, receipts: [[device.pickFile(INVOICE)]] }),
    );

    expect(results).toEqual([{ status: 'rejected', errorCode: 'storage_write_failed' }]);
    expect(device.disk.temporaryFiles.size).toBe(1);
  });

  it('still opens and can be browsed', async () => {
    const { device } = await createUnsentReceipt();
    device.disk.isFull = true;
    await device.restart();
    await device.dispatch(setActivePeriod('202610'));

    expect(device.select(selectActivePeriod)).toBe('202610');
  });
});

describe('a long history', () => {
  it("of 15 clients for a year survives a restart under Android's limits", async () => {
    const { environment, device, account } = await createSignedInDevice('accountant');
    device.disk.limits = ANDROID_LIMITS;
    const clientIds = Array.from({ length: 15 }, () => environment.addBusiness());
    for (const clientId of clientIds) account.seedReceipts(buildReceiptHistory(clientId, 12));
    await environment.waitForSync();
    device.setOnline(false);
    const unsentId = await environment.addReceipt(device);
    await device.restart();
    await device.dispatch(loadAllBusinesses());

    expect(device.select(selectReceipt, unsentId).status).toBe('valid');
    expect(clientIds.flatMap((id) => device.select(selectReceipts, id)).length).toBe(18_000);
  });

  it('of another business is not read at start-up', async () => {
    const { environment, device, account } = await createSignedInDevice('accountant');
    account.seedReceipts(buildReceiptHistory(environment.addBusiness(), 3));
    await environment.waitForSync();
    device.disk.readLength = 0;
    await device.restart();

    expect(device.disk.readLength).toBeLessThan(5000);
  });

  it('does not add to the bytes that an edit writes', async () => {
    const { environment, device, account, businessId } = await createSignedInDevice('pro');
    const history = buildReceiptHistory(businessId, 12);
    const measureEdit = async (newReceipts, tip) => {
      account.seedReceipts(newReceipts);
      await environment.waitForSync();
      device.disk.writtenLength = 0;
      await device.dispatch(updateReceipt(history[0].id, { tip }));
      await environment.waitForSync();
      return device.disk.writtenLength;
    };

    const lengthAfterMonth = await measureEdit(history.slice(0, 100), '1.00');
    const lengthAfterYear = await measureEdit(history.slice(100), '2.00');
    expect(lengthAfterYear / lengthAfterMonth).toBeCloseTo(1, 2);
  });
});
