import { expect, it } from 'vitest';
import { loadReceiptFiles } from '../../mobile/src/store/archive/receipt-files.ts';
import {
  deleteReceipts,
  findArchivedFiles,
  saveReceipts,
  selectReceipt,
  selectReceipts,
  updateReceipt,
} from '../../mobile/src/store/index.ts';
import { encodeFakeInvoice } from '../fake-server/index.ts';
import { createSignedInDevice, INVOICE, saveInvoice } from './support/test-environment.ts';

const DAY_MS = 24 * 60 * 60 * 1000;

it('archives a saved PDF byte for byte and deletes the temporary file', async () => {
  const setup = await createSignedInDevice();
  const { device, businessId } = setup;
  const id = await saveInvoice(setup, INVOICE, 'pdf');

  const expectedPath = `receipts/${businessId}/202612/202612_606_B0100000001_130999015.pdf`;
  expect(device.select(selectReceipt, id).filePath).toBe(expectedPath);
  expect(device.disk.files.get(expectedPath)).toEqual(encodeFakeInvoice(INVOICE, 'pdf'));
  expect(device.disk.temporaryFiles.size).toBe(0);
});

it.each([
  ['pdf', { uri: expect.stringMatching(/page-1\.jpg$/), rotation: 0 }],
  [undefined, { uri: expect.stringMatching(/_130999015\.jpg$/), rotation: 90 }],
])('gives the pages of a file in format %s with their rotation', async (format, expectedPage) => {
  const setup = await createSignedInDevice();
  const receipt = setup.device.select(selectReceipt, await saveInvoice(setup, INVOICE, format));

  expect((await setup.device.dispatch(loadReceiptFiles(receipt))).pages).toEqual([expectedPage]);
});

it('numbers a second file of the same name', async () => {
  const setup = await createSignedInDevice();
  await saveInvoice(setup);
  const secondInvoice = { ...INVOICE, issueDate: '2026-12-16' };
  const { filePath } = setup.device.select(selectReceipt, await saveInvoice(setup, secondInvoice));

  expect(filePath).toMatch(/_130999015_2\.jpg$/);
  expect(setup.device.disk.files.get(filePath)).toEqual(encodeFakeInvoice(secondInvoice));
});

it('renames the file of a receipt that is edited offline', async () => {
  const setup = await createSignedInDevice();
  const { device, businessId } = setup;
  const id = await saveInvoice(setup);
  device.setOnline(false);
  await device.dispatch(updateReceipt(id, { period: '202701', ncf: null }));

  expect([...device.disk.files.keys()]).toEqual([
    `receipts/${businessId}/202701/202701_606_SIN-NCF_130999015.jpg`,
  ]);
});

it.each([
  [28, 2],
  [60, 1],
])('%i days after one of two receipts is deleted, keeps %i files', async (dayCount, fileCount) => {
  const setup = await createSignedInDevice();
  await saveInvoice(setup);
  const id = await saveInvoice(setup, { ...INVOICE, ncf: 'B0100000002' });
  await setup.device.dispatch(deleteReceipts([id]));
  setup.environment.clock.time += dayCount * DAY_MS - 1000;
  await setup.environment.waitForSync();

  expect(setup.device.disk.files.size).toBe(fileCount);
});

it('ends with one receipt, one file and one charge, whichever write the app is killed at', async () => {
  let wasKilled = true;
  for (let writeCount = 0; wasKilled; writeCount += 1) {
    const { environment, device, account, businessId } = await createSignedInDevice();
    const confirmedFields = {};
    const captureAndEdit = async () => {
      const id = await environment.captureInvoice(device);
      confirmedFields.id = id;
      await environment.advanceTime(1000);
      await device.dispatch(saveReceipts([id]));
      confirmedFields.awaiting = null;
      await device.dispatch(updateReceipt(id, { ncf: 'B0100000777' }));
      confirmedFields.ncf = 'B0100000777';
      await environment.advanceTime(1000);
    };
    device.killAfterWrites(writeCount);
    await Promise.race([device.waitUntilKilled(), captureAndEdit()]);
    wasKilled = device.isKilled;
    await device.restart();
    await environment.waitForSync();
    if (!confirmedFields.id) continue;

    const receipts = device.select(selectReceipts, businessId);
    const [{ path }] = await device.dispatch(findArchivedFiles(receipts));
    expect(receipts).toMatchObject([confirmedFields]);
    expect([...device.disk.files]).toEqual([
      [receipts[0].filePath ?? path, encodeFakeInvoice(INVOICE)],
    ]);
    expect(account.charges.size).toBe(1);
  }
});
