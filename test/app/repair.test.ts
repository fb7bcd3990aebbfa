import { describe, expect, it, vi } from 'vitest';
import { loadReceiptFiles } from '../../mobile/src/store/archive/receipt-files.ts';
import {
  captureReceipts,
  deleteAccount,
  findArchivedFiles,
  repairStorage,
  selectAppPhase,
  selectReceipt,
  selectReceipts,
  setActiveBusiness,
  setActivePeriod,
  updateReceipt,
} from '../../mobile/src/store/index.ts';
import { failRequests } from './support/interceptors.ts';
import { buildReceiptHistory } from './support/receipt-history.ts';
import { createSignedInDevice, INVOICE, saveInvoice } from './support/test-environment.ts';

const acceptLoss = async () => true;

/** One archived PDF that the server has, and one receipt that it has not received. */
async function createUsedDevice() {
  const setup = await createSignedInDevice();
  const { environment, device } = setup;
  const archivedId = await saveInvoice(setup, INVOICE, 'pdf');
  await device.dispatch(setActivePeriod('202612'));
  await environment.waitForSync();
  device.interceptor = failRequests('/receipts', 'service_unavailable');
  return { ...setup, archivedId, unsentId: await environment.addReceipt(device) };
}

/** Truncates each value whose key contains `keyPart`, and restarts the app. */
async function corruptValues(device, keyPart: string) {
  const entries = [...device.disk.values].filter(([key]) => key.includes(keyPart));
  expect(entries).not.toEqual([]);
  for (const [key, value] of entries) device.disk.values.set(key, value.slice(0, -1));
  await device.restart();
}

async function readContents({ device, businessId }) {
  const receipts = device.select(selectReceipts, businessId);
  const links = await device.dispatch(findArchivedFiles(receipts));
  return { receipts, links, files: new Map(device.disk.files) };
}

it.each(['page', 'status', 'selection', 'scopes', 'files', 'lastPurge'])(
  'restores every receipt and file after a corrupt %s document',
  async (kind) => {
    const setup = await createUsedDevice();
    const expectedContents = await readContents(setup);
    await corruptValues(setup.device, `:${kind}:`);

    await setup.device.dispatch(repairStorage(acceptLoss));

    expect(await readContents(setup)).toEqual(expectedContents);
  },
);

it('keeps a receipt that the server has lost', async () => {
  const setup = await createUsedDevice();
  const expectedContents = await readContents(setup);
  setup.account.rows.delete(setup.archivedId);

  await setup.device.dispatch(repairStorage(acceptLoss));

  expect(await readContents(setup)).toEqual(expectedContents);
});

it('replaces a page that is JSON of another shape', async () => {
  const setup = await createUsedDevice();
  const expectedContents = await readContents(setup);
  const { values } = setup.device.disk;
  values.set(
    [...values.keys()].find((key) => key.includes('/receipts.')),
    '[{}]',
  );

  await setup.device.dispatch(repairStorage(acceptLoss));

  expect(await readContents(setup)).toEqual(expectedContents);
});

it('repairs a business that is not the active one', async () => {
  const { environment, device, account } = await createSignedInDevice('accountant');
  const clientId = environment.addBusiness();
  account.seedReceipts(buildReceiptHistory(clientId, 3));
  await environment.waitForSync();
  await corruptValues(device, `:page:${clientId}`);

  await device.dispatch(repairStorage(acceptLoss));
  await device.dispatch(setActiveBusiness(clientId));

  expect(device.select(selectReceipts, clientId)).toHaveLength(300);
});

it('loses nothing when the app is killed at any write of a repair', async () => {
  for (let writeCount = 0, wasKilled = true; wasKilled; writeCount += 1) {
    const setup = await createUsedDevice();
    const { environment, device } = setup;
    const expectedContents = await readContents(setup);
    await corruptValues(device, ':files:');
    await corruptValues(device, ':page:');
    device.killAfterWrites(writeCount);
    await Promise.race([device.waitUntilKilled(), device.dispatch(repairStorage(acceptLoss))]);
    wasKilled = device.isKilled;

    device.interceptor = null;
    await device.restart();
    if (device.select(selectAppPhase) !== 'ready') await device.dispatch(repairStorage(acceptLoss));
    await environment.waitForSync();

    expect(await readContents(setup)).toEqual(expectedContents);
  }
});

describe('a corrupt unsent change', () => {
  async function corruptUnsentEdit() {
    const setup = await createUsedDevice();
    await setup.device.dispatch(updateReceipt(setup.archivedId, { ncf: 'B0100000777' }));
    await corruptValues(setup.device, `:outbox:${setup.archivedId}`);
    return setup;
  }

  it('is counted in the confirmation', async () => {
    const { device } = await corruptUnsentEdit();
    const confirmLoss = vi.fn(acceptLoss);

    await device.dispatch(repairStorage(confirmLoss));

    expect(confirmLoss.mock.calls).toMatchObject([[{ lostChangeCount: 1 }]]);
  });

  it("returns its receipt's file to the server's name", async () => {
    const setup = await corruptUnsentEdit();

    await setup.device.dispatch(repairStorage(acceptLoss));

    const { links } = await readContents(setup);
    expect(links).toMatchObject([{ path: expect.stringContaining(INVOICE.ncf) }]);
  });

  it('does not keep the readable ones from the server', async () => {
    const { environment, device, unsentId } = await corruptUnsentEdit();
    device.interceptor = null;

    await device.dispatch(repairStorage(acceptLoss));
    await environment.waitForSync();

    const otherDevice = await environment.addDevice();
    expect(otherDevice.select(selectReceipt, unsentId).status).toBe('valid');
  });
});

describe('a repair writes nothing', () => {
  it('unless the user confirms it', async () => {
    const { device } = await createUsedDevice();
    await corruptValues(device, ':outbox:');
    const valuesBefore = new Map(device.disk.values);

    await device.dispatch(repairStorage(async () => false));

    expect(device.disk.values).toEqual(valuesBefore);
  });

  it.each([
    ['network_error', (device) => device.setOnline(false)],
    ['unauthorized', (device) => (device.interceptor = failRequests('/', 'unauthorized'))],
    ['storage_read_failed', (device) => (device.disk.isUnreadable = true)],
    ['storage_version_unsupported', (device) => device.disk.values.set('formatVersion', '2')],
  ])('when it meets %s', async (code, causeFailure) => {
    const { environment, device } = await createUsedDevice();
    await corruptValues(device, ':outbox:');
    causeFailure(device);
    const valuesBefore = new Map(device.disk.values);

    await expect(device.dispatch(repairStorage(acceptLoss))).rejects.toMatchObject({ code });
    await environment.waitForSync();

    expect(device.disk.values).toEqual(valuesBefore);
  });
});

describe('a rebuilt file index', () => {
  async function repairFileIndex({ device }) {
    await corruptValues(device, ':files:');
    await device.dispatch(repairStorage(acceptLoss));
  }

  async function createPhotosWithOneName() {
    const setup = await createSignedInDevice();
    const { pickedFiles } = setup.device.services;
    // As on a real device, the conversion changes a photo's hash.
    pickedFiles.convertToJpeg = async (file) =>
      Uint8Array.of(...(await pickedFiles.readBytes(file)), 0x20);
    await saveInvoice(setup);
    await saveInvoice(setup, { ...INVOICE, issueDate: '2026-12-16' });
    await setup.environment.waitForSync();
    return setup;
  }

  it('has all the photos of a capture that is not read yet', async () => {
    const setup = await createSignedInDevice();
    const { environment, device } = setup;
    device.interceptor = failRequests('/media', 'service_unavailable');
    const receipts = [[device.pickFile(INVOICE), device.pickFile(INVOICE)]];
    await device.dispatch(captureReceipts({ ...environment.target, receipts }));

    await repairFileIndex(setup);

    expect((await readContents(setup)).links).toHaveLength(2);
  });

  it("has the pictures of a PDF's pages", async () => {
    const setup = await createUsedDevice();
    const receipt = setup.device.select(selectReceipt, setup.archivedId);

    await repairFileIndex(setup);

    const { pages } = await setup.device.dispatch(loadReceiptFiles(receipt));
    expect(pages).toMatchObject([{ uri: expect.stringMatching(/page-1\.jpg$/) }]);
  });

  it('distinguishes two PDFs with one name by their hashes', async () => {
    const setup = await createUsedDevice();
    await saveInvoice(setup, { ...INVOICE, issueDate: '2026-12-16' }, 'pdf');
    const expectedContents = await readContents(setup);

    await repairFileIndex(setup);

    expect(expectedContents.links[1].path).toMatch(/_2\.pdf$/);
    expect(await readContents(setup)).toEqual(expectedContents);
  });

  it('keeps two photos with one name, and gives neither to a receipt', async () => {
    const setup = await createPhotosWithOneName();
    const contentsBefore = await readContents(setup);

    await repairFileIndex(setup);

    expect(await readContents(setup)).toEqual({ ...contentsBefore, links: [] });
  });

  it('leaves no file behind when the account is deleted', async () => {
    const setup = await createPhotosWithOneName();
    await repairFileIndex(setup);

    await setup.device.dispatch(deleteAccount());

    expect(setup.device.disk.files.size).toBe(0);
  });

  it('finds a file whose move has a corrupt journal', async () => {
    const setup = await createUsedDevice();
    const { device, account, archivedId } = setup;
    const staleIndex = [...device.disk.values].find(([key]) => key.includes(':files:'));
    await device.dispatch(updateReceipt(archivedId, { ncf: 'B0100000777' }));
    const expectedContents = await readContents(setup);
    device.disk.values.set(...staleIndex).set(`${account.user.id}:fileMove:current`, '{');

    await device.dispatch(repairStorage(acceptLoss));

    expect(await readContents(setup)).toEqual(expectedContents);
  });
});

it('does not delete the account on the server while its files cannot be erased', async () => {
  const { device } = await createUsedDevice();
  await corruptValues(device, ':files:');

  await expect(device.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'storage_corrupt' });

  expect(device.countRequests('DELETE', '/me')).toBe(0);
});

describe.each(['preferences', 'formatVersion'])('repairing the device key %s', (key) => {
  async function repairDeviceKey({ device }) {
    device.disk.values.set(key, '{');
    await device.restart();
    await device.dispatch(repairStorage(acceptLoss));
  }

  it('signs out, so that it cannot bypass the lock', async () => {
    const setup = await createUsedDevice();

    await repairDeviceKey(setup);

    expect(setup.device.select(selectAppPhase)).toBe('signedOut');
  });

  it("keeps the account's receipts and files", async () => {
    const setup = await createUsedDevice();
    const expectedContents = await readContents(setup);

    await repairDeviceKey(setup);
    await setup.device.signIn();

    expect(await readContents(setup)).toEqual(expectedContents);
  });
});
