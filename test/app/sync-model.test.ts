import { receiptSchema } from '@cuadre/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isArchivePathOf } from '../../mobile/src/store/archive/archive-names.ts';
import {
  findArchivedFiles,
  selectExtraction,
  selectSyncStatus,
  selectUsage,
  retryExtraction,
} from '../../mobile/src/store/index.ts';
import { encodeFakeInvoice } from '../fake-server/index.ts';
import { EXCLUSIVE_FIELDS, NETWORK_FAULTS, SyncModel } from './support/sync-model.ts';
import { INVOICE } from './support/test-environment.ts';

const RUN_COUNT = Number(process.env.SYNC_MODEL_RUNS ?? 200);
const TIMEOUT_PER_RUN_MS = 2000;

const stepArbitrary = fc.tuple(
  fc.constantFrom(
    ...Object.keys(new SyncModel().actions),
    'editField',
    'editField',
    'wait',
    'wait',
  ),
  fc.integer({ min: 0, max: 1 }),
  fc.integer({ min: 0, max: 99 }),
);
const faultArbitrary = fc.constantFrom(...NETWORK_FAULTS, 'none', 'none', 'none');

async function finishWithoutFaults(model: SyncModel) {
  const { devices, environment } = model;
  for (const device of devices) {
    device.interceptor = null;
    device.killAfterWrites(Infinity);
    device.setOnline(true);
  }
  await environment.advanceTime();
  for (const device of devices) {
    await model.recoverDevice(device);
    for (const { id } of model.listReceipts(device)) {
      if (device.select(selectExtraction, id)) await device.dispatch(retryExtraction(id));
    }
  }
  await environment.waitForSync();
}

function expectDevicesToEqualServer(model: SyncModel) {
  const indexById = (receipts) =>
    Object.fromEntries(receipts.map((receipt) => [receipt.id, receiptSchema.parse(receipt)]));
  const serverReceipts = indexById(model.environment.account.listRecords('receipts'));
  for (const device of model.devices) {
    expect(device.select(selectSyncStatus)).toMatchObject({ unsentCount: 0, errorCode: null });
    expect(indexById(model.listReceipts(device))).toEqual(serverReceipts);
  }
}

function expectNoConfirmedWriteMissing({ environment, expectedReceipts }: SyncModel) {
  for (const [id, expected] of expectedReceipts) {
    const row = environment.account.rows.get(id);
    const isDeleted = row?.deletedAt !== null;
    if (expected.deletedVersions.length === 0) expect(isDeleted).toBe(false);
    if (expected.isDeletionConfirmed && expected.writerIndexes.size === 1)
      expect(isDeleted).toBe(true);
    if (!row) continue;
    for (const name of EXCLUSIVE_FIELDS) expect(expected.values[name]).toContain(row.fields[name]);
    if (!isDeleted) continue;
    const pickValues = (receipt) => EXCLUSIVE_FIELDS.map((name) => receipt[name]);
    expect(expected.deletedVersions.map(pickValues)).toContainEqual(pickValues(row.fields));
  }
}

function expectQuotaCountedOnce({
  environment: { account },
  devices,
  businessIds,
  creationCount,
}: SyncModel) {
  expect(account.charges.size).toBeLessThanOrEqual(creationCount);
  for (const device of devices) {
    for (const id of businessIds)
      expect(device.select(selectUsage, id).count).toBe(account.getUsage(id).count);
  }
}

async function expectFilesArchived({ environment, devices, expectedReceipts }: SyncModel) {
  for (const receipt of environment.account.listRecords('receipts')) {
    const file = expectedReceipts.get(receipt.id)?.file;
    if (!file) continue;
    const device = devices[file.deviceIndex];
    const [{ path }] = await device.dispatch(findArchivedFiles([receipt]));
    expect(device.disk.files.get(path)).toEqual(encodeFakeInvoice({ ...INVOICE, ncf: file.ncf }));
    expect(isArchivePathOf(receipt, path)).toBe(receipt.awaiting === null);
  }
}

it(
  'keeps every confirmed write of two devices through random faults',
  { timeout: RUN_COUNT * TIMEOUT_PER_RUN_MS },
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
      fc.array(faultArbitrary, { maxLength: 120, size: 'max' }),
      async (steps, networkFaults) => {
        const model = new SyncModel();
        await model.start([...networkFaults]);
        for (const step of steps) await model.runAction(...step);
        await finishWithoutFaults(model);

        expectDevicesToEqualServer(model);
        expectNoConfirmedWriteMissing(model);
        expectQuotaCountedOnce(model);
        await expectFilesArchived(model);
      },
    );
    await fc.assert(property, { numRuns: RUN_COUNT });
  },
);
