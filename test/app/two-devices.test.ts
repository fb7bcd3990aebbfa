import { expect, it } from 'vitest';
import { loadReceiptFiles } from '../../mobile/src/store/archive/receipt-files.ts';
import {
  deleteBusiness,
  deleteReceipts,
  loadAllBusinesses,
  saveReceipts,
  selectReceipt,
  selectReceipts,
  selectRefusedWrites,
  updateReceipt,
} from '../../mobile/src/store/index.ts';
import { holdNextAnswer } from './support/interceptors.ts';
import { createSignedInDevice } from './support/test-environment.ts';

/** The phone captured a receipt, and both devices have it. */
async function createSharedReceipt() {
  const { environment, device: phone, businessId } = await createSignedInDevice('accountant');
  const computer = await environment.addDevice();
  const id = await environment.captureInvoice(phone);
  await environment.advanceTime(0);
  await phone.dispatch(saveReceipts([id]));
  await environment.waitForSync();

  /** The phone's change reaches the server first, and the computer makes its own without seeing it. */
  const runConcurrently = async (phoneThunk, computerThunk) => {
    computer.setOnline(false);
    await phone.dispatch(phoneThunk);
    await computer.dispatch(computerThunk);
    await environment.waitForSync();
    computer.setOnline(true);
    await environment.waitForSync();
  };
  return { environment, phone, computer, businessId, id, runConcurrently };
}

it('keeps concurrent edits to different fields', async () => {
  const { phone, computer, id, runConcurrently } = await createSharedReceipt();
  await runConcurrently(
    updateReceipt(id, { itbis: '90.00' }),
    updateReceipt(id, { issueDate: '2026-12-01' }),
  );

  expect(phone.select(selectReceipt, id)).toMatchObject({
    itbis: '90.00',
    issueDate: '2026-12-01',
  });
  expect(computer.select(selectReceipt, id)).toEqual(phone.select(selectReceipt, id));
});

it('removes the evidence of both concurrently edited fields', async () => {
  const { phone, id, runConcurrently } = await createSharedReceipt();
  const { itbis, issueDate, ...expectedEvidence } = phone.select(selectReceipt, id).fieldEvidence;
  await runConcurrently(
    updateReceipt(id, { itbis: '90.00' }),
    updateReceipt(id, { issueDate: '2026-12-01' }),
  );

  expect(phone.select(selectReceipt, id).fieldEvidence).toEqual(expectedEvidence);
});

it('keeps a receipt that was edited before a deletion that had not seen the edit', async () => {
  const { computer, id, runConcurrently } = await createSharedReceipt();
  await runConcurrently(updateReceipt(id, { tip: '5.00' }), deleteReceipts([id]));

  expect(computer.select(selectReceipt, id).tip).toBe('5.00');
});

it('restores a deleted receipt and its file when an edit arrives later', async () => {
  const { phone, id, runConcurrently } = await createSharedReceipt();
  await runConcurrently(deleteReceipts([id]), updateReceipt(id, { tip: '5.00' }));

  const receipt = phone.select(selectReceipt, id);
  expect(receipt.tip).toBe('5.00');
  expect([...phone.disk.files.keys()]).toEqual([receipt.filePath]);
});

it("does not undo the other device's edit when a write is repeated", async () => {
  const { environment, phone, computer, id } = await createSharedReceipt();
  phone.interceptor = holdNextAnswer('/receipts').interceptor;
  await phone.dispatch(updateReceipt(id, { tip: '1.00' }));
  await environment.waitForSync();
  await computer.dispatch(updateReceipt(id, { tip: '2.00' }));
  await environment.waitForSync();
  await phone.restart();
  await environment.waitForSync();

  expect(phone.select(selectReceipt, id).tip).toBe('2.00');
});

it('removes a receipt that the other device deleted', async () => {
  const { environment, phone, computer, id } = await createSharedReceipt();
  await computer.dispatch(deleteReceipts([id]));
  await environment.waitForSync();

  expect(phone.select(selectReceipt, id)).toBeUndefined();
});

it('follows a receipt to the business that the other device moved it to', async () => {
  const { environment, phone, computer, businessId, id } = await createSharedReceipt();
  const clientId = environment.addBusiness();
  await environment.waitForSync();
  await computer.dispatch(updateReceipt(id, { businessId: clientId }));
  await environment.waitForSync();
  await phone.dispatch(loadAllBusinesses());

  expect(phone.select(selectReceipts, businessId)).toEqual([]);
  expect(phone.select(selectReceipts, clientId)).toMatchObject([{ id }]);
});

it('renames the file after an edit on the other device', async () => {
  const { environment, phone, computer, businessId, id } = await createSharedReceipt();
  await computer.dispatch(updateReceipt(id, { ncf: 'B0100000777' }));
  await environment.waitForSync();

  expect([...phone.disk.files.keys()]).toEqual([
    `receipts/${businessId}/202612/202612_606_B0100000777_130999015.jpg`,
  ]);
});

it('says that the file is on another device', async () => {
  const { computer, id } = await createSharedReceipt();

  expect(await computer.dispatch(loadReceiptFiles(computer.select(selectReceipt, id)))).toEqual({
    status: 'otherDevice',
  });
});

it('shows an edit under a business that the other device deleted as refused', async () => {
  const { computer, businessId, id, runConcurrently } = await createSharedReceipt();
  await runConcurrently(deleteBusiness(businessId), updateReceipt(id, { tip: '5.00' }));

  expect(computer.select(selectRefusedWrites)).toMatchObject([{ id, errorCode: 'not_found' }]);
});
