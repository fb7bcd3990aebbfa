import { expect, it } from 'vitest';
import {
  createDraft,
  discardDraft,
  selectDrafts,
  selectReceipt,
  selectUsage,
  updateReceipt,
} from '../../mobile/src/store/index.ts';
import { createSignedInDevice } from './support/test-environment.ts';

async function startManualEntry() {
  const { environment, device, businessId } = await createSignedInDevice();
  const initialValues = new Map(device.disk.values);
  const id = await device.dispatch(createDraft(environment.target));
  return { environment, device, businessId, id, initialValues };
}

it('stores nothing for an untouched manual draft', async () => {
  const { device, initialValues } = await startManualEntry();

  expect(device.disk.values).toEqual(initialValues);
});

it('lists no untouched manual draft, so that it blocks no export', async () => {
  const { device } = await startManualEntry();

  expect(device.select(selectDrafts)).toEqual([]);
});

it('uses no quota for an untouched manual draft', async () => {
  const { environment, device, businessId } = await startManualEntry();
  await environment.waitForSync();

  expect(device.select(selectUsage, businessId).count).toBe(0);
});

it('moves a blank draft to another period without storing it', async () => {
  const { device, id, initialValues } = await startManualEntry();
  await device.dispatch(updateReceipt(id, { period: '202611' }));

  expect(device.select(selectReceipt, id).period).toBe('202611');
  expect(device.disk.values).toEqual(initialValues);
});

it('keeps a manual draft across a restart once a field is entered', async () => {
  const { device, id } = await startManualEntry();
  await device.dispatch(updateReceipt(id, { ncf: 'B01' }));
  await device.restart();

  expect(device.select(selectDrafts)).toMatchObject([{ id, ncf: 'B01' }]);
});

it('removes a manual draft from the storage when its only field is cleared', async () => {
  const { device, id, initialValues } = await startManualEntry();
  await device.dispatch(updateReceipt(id, { ncf: 'B01' }));
  await device.dispatch(updateReceipt(id, { ncf: null }));

  expect(device.disk.values).toEqual(initialValues);
});

it('selects a manual draft in every state between the memory and the storage', async () => {
  const { device, id } = await startManualEntry();
  const selectedIds = new Set();
  device.store.subscribe(() => selectedIds.add(device.select(selectReceipt, id)?.id));
  await device.dispatch(updateReceipt(id, { ncf: 'B01' }));
  await device.dispatch(updateReceipt(id, { ncf: null }));

  expect([...selectedIds]).toEqual([id]);
});

it('leaves no blank draft behind a discarded one', async () => {
  const { device, id } = await startManualEntry();
  await device.dispatch(updateReceipt(id, { ncf: 'B01' }));
  await device.dispatch(discardDraft(id));

  expect(device.select(selectReceipt, id)).toBeUndefined();
});
