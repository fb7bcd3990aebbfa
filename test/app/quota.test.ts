import { expect, it } from 'vitest';
import {
  captureReceipts,
  createDraft,
  saveReceipts,
  selectBatchProgress,
  selectIsPaywallRequested,
  selectRefusedWrites,
  selectUsage,
  updateReceipt,
  updateUser,
} from '../../mobile/src/store/index.ts';
import { failRequests } from './support/interceptors.ts';
import { createSignedInDevice, INVOICE } from './support/test-environment.ts';

async function captureEightOnFreePlan() {
  const setup = await createSignedInDevice();
  const { environment, device } = setup;
  const receipts = Array.from({ length: 8 }, (_, index) => [
    device.pickFile({ ...INVOICE, ncf: `B010000001${index}` }),
  ]);
  await device.dispatch(captureReceipts({ ...environment.target, receipts }));
  await environment.waitForSync();
  return setup;
}

async function addSixOnFreePlan() {
  const setup = await createSignedInDevice();
  for (let index = 0; index < 6; index += 1) await setup.environment.addReceipt(setup.device);
  await setup.environment.waitForSync();
  return setup;
}

it('counts receipts and captures that are not sent yet', async () => {
  const { environment, device, businessId } = await createSignedInDevice();
  device.setOnline(false);
  await environment.addReceipt(device);
  await environment.captureInvoice(device);

  expect(device.select(selectUsage, businessId)).toEqual({ count: 2, limit: 5, remaining: 3 });
});

it('counts a manual draft only once it is saved', async () => {
  const { environment, device, businessId } = await createSignedInDevice();
  const id = await device.dispatch(createDraft(environment.target));
  await environment.waitForSync();
  expect(device.select(selectUsage, businessId).count).toBe(0);

  await device.dispatch(saveReceipts([id]));
  expect(device.select(selectUsage, businessId).count).toBe(1);
});

it('shows no other count while a capture and a receipt are sent', async () => {
  const { environment, device, businessId } = await createSignedInDevice();
  await environment.addReceipt(device);
  await environment.captureInvoice(device);
  const shownCounts = new Set();
  device.store.subscribe(() => shownCounts.add(device.select(selectUsage, businessId).count));
  await environment.waitForSync();

  expect([...shownCounts]).toEqual([2]);
});

it('holds the rest of a batch and requests the paywall when the quota runs out', async () => {
  const { device } = await captureEightOnFreePlan();

  expect(device.select(selectBatchProgress)).toMatchObject({
    finishedCount: 5,
    waitingForQuotaCount: 3,
  });
  expect(device.select(selectIsPaywallRequested)).toBe(true);
});

it('reads the rest of a batch after an upgrade', async () => {
  const { environment, device, account } = await captureEightOnFreePlan();
  account.user.plan = 'pro';
  await device.dispatch(updateUser({ ...account.user }));
  await environment.advanceTime(1000);

  expect(account.listRecords('receipts')).toHaveLength(8);
});

it('holds a receipt that is refused for quota, without repeating the request', async () => {
  const { device } = await addSixOnFreePlan();

  expect(device.select(selectRefusedWrites)).toMatchObject([{ errorCode: 'quota_exceeded' }]);
  expect(device.select(selectIsPaywallRequested)).toBe(true);
  expect(device.countRequests('POST', '/receipts')).toBe(6);
});

it('sends a held receipt when the next month begins', async () => {
  const { environment, account } = await addSixOnFreePlan();
  environment.clock.time = Date.parse('2027-02-01T12:00:00Z');
  await environment.waitForSync();

  expect(account.listRecords('receipts')).toHaveLength(6);
});

it('rejects a move to a business without quota', async () => {
  const { environment, device, account } = await createSignedInDevice('accountant');
  const clientId = environment.addBusiness();
  const id = await environment.addReceipt(device);
  account.user.plan = 'pro';
  await environment.waitForSync();

  await expect(device.dispatch(updateReceipt(id, { businessId: clientId }))).rejects.toMatchObject({
    code: 'quota_exceeded',
  });
});

it('does not repeat a move that the quota of an earlier month refuses', async () => {
  const { environment, device } = await createSignedInDevice('accountant');
  const clientId = environment.addBusiness();
  const id = await environment.addReceipt(device);
  await environment.waitForSync();
  device.interceptor = failRequests('/receipts', 'quota_exceeded');
  await device.dispatch(updateReceipt(id, { businessId: clientId }));
  await environment.waitForSync();

  expect(device.countRequests('PUT', '/receipts')).toBe(1);
});
