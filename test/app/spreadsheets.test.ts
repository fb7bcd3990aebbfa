import { describe, expect, test } from 'vitest';
import {
  applyImport,
  exportReadyFilings,
  selectBusiness,
  selectConsumerTotals,
  selectExportJobs,
  selectReceipts,
  selectUsage,
  shareMonthPackage,
} from '../../mobile/src/store/index.ts';
import { createCsv, previewFile, unzipStream } from '../spreadsheets/support.ts';
import { createSignedInDevice } from './support/test-environment.ts';

const OPTIONS = { period: '202612', confirmWarnings: async () => true };

async function listSharedPaths(device) {
  return Object.keys(await unzipStream(device.sharedFiles.at(-1).content));
}

test('an offline import reaches another device, and only its receipts use quota', async () => {
  const { environment, device, businessId } = await createSignedInDevice();
  const business = selectBusiness(device.store.getState(), businessId);
  const { changes } = await previewFile(createCsv([{}, { NCF: 'B0200000001' }]), { business });

  device.setOnline(false);
  await device.dispatch(applyImport(changes));
  device.setOnline(true);
  await environment.waitForSync();

  const state = (await environment.addDevice()).store.getState();
  expect(selectReceipts(state, businessId)).toMatchObject([
    { ncf: 'B0100000001', status: 'valid' },
  ]);
  expect(selectConsumerTotals(state, businessId)).toMatchObject([{ amount: '1000.00' }]);
  expect(selectUsage(state, businessId).count).toBe(1);
});

describe('exporting all ready forms', () => {
  test('leaves out a form that has an error', async () => {
    const { environment, device } = await createSignedInDevice();
    await environment.addReceipt(device);
    await environment.addReceipt(device, { ncf: 'B01' });
    await environment.addReceipt(device, { form: '607' });

    await device.dispatch(exportReadyFilings(OPTIONS));

    expect(await listSharedPaths(device)).toEqual([
      'LEEME.txt',
      '01 Colmado Los Almendros SRL/DGII_F_607_130999996_202612.TXT',
    ]);
  });

  test('records the exports, so that nothing is ready afterwards', async () => {
    const { environment, device } = await createSignedInDevice();
    await environment.addReceipt(device);

    await device.dispatch(exportReadyFilings(OPTIONS));

    expect(await device.dispatch(exportReadyFilings(OPTIONS))).toEqual({ status: 'nothingReady' });
  });

  test('shares and records nothing when the user declines the warnings', async () => {
    const { environment, device, businessId } = await createSignedInDevice();
    await environment.addReceipt(device, { itbis: '300.00' });

    await device.dispatch(exportReadyFilings({ ...OPTIONS, confirmWarnings: async () => false }));

    expect(device.sharedFiles).toEqual([]);
    expect(selectExportJobs(device.store.getState(), businessId)).toEqual([]);
  });
});

test('the month package is made offline', async () => {
  const { environment, device, businessId } = await createSignedInDevice();
  const business = selectBusiness(device.store.getState(), businessId);
  device.setOnline(false);
  await environment.addReceipt(device);

  await device.dispatch(shareMonthPackage({ ...OPTIONS, business, includesInvoices: true }));

  expect(await listSharedPaths(device)).toContain('DGII_F_606_130999996_202612.TXT');
});
