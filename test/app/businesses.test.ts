import { expect, it } from 'vitest';
import {
  createBusiness,
  deleteBusiness,
  selectActiveBusiness,
  selectActivePeriod,
  selectBusinesses,
  selectReceipts,
  setActiveBusiness,
  setActivePeriod,
  updateReceipt,
} from '../../mobile/src/store/index.ts';
import { loseNextAnswer } from './support/interceptors.ts';
import { createSignedInDevice } from './support/test-environment.ts';

const CLIENT = {
  name: 'Farmacia La Brisa SRL',
  taxId: '130999023',
  defaultPeriod: '202611',
  sells: 'goods',
  isClient: true,
};

async function createFullAccountant() {
  const setup = await createSignedInDevice('accountant');
  const clientIds = Array.from({ length: 15 }, () => setup.environment.addBusiness());
  await setup.environment.waitForSync();
  return { ...setup, clientIds };
}

it('creates one client when the user retries after a lost answer', async () => {
  const { device } = await createSignedInDevice('accountant');
  device.interceptor = loseNextAnswer('/businesses');
  await expect(device.dispatch(createBusiness(CLIENT))).rejects.toMatchObject({
    code: 'network_error',
  });
  await device.dispatch(createBusiness(CLIENT));

  expect(device.select(selectBusinesses)).toMatchObject([{ isClient: false }, CLIENT]);
});

it('rejects a client over the limit', async () => {
  const { device } = await createFullAccountant();

  await expect(device.dispatch(createBusiness(CLIENT))).rejects.toMatchObject({
    code: 'client_limit_reached',
  });
});

it('uses the slot of a client whose deletion is still unsent', async () => {
  const { device, clientIds } = await createFullAccountant();
  await device.dispatch(deleteBusiness(clientIds[0]));

  expect(await device.dispatch(createBusiness(CLIENT))).toMatchObject(CLIENT);
});

it('opens a business on its default period, and later on the last one used', async () => {
  const { device } = await createSignedInDevice('accountant');
  const client = await device.dispatch(createBusiness(CLIENT));
  await device.dispatch(setActiveBusiness(client.id));
  expect(device.select(selectActivePeriod)).toBe('202611');

  await device.dispatch(setActivePeriod('202610'));
  await device.restart();
  expect(device.select(selectActiveBusiness)).toEqual(client);
  expect(device.select(selectActivePeriod)).toBe('202610');
});

it('keeps the object identity of the receipts that an edit does not affect', async () => {
  const { environment, device, businessId } = await createSignedInDevice();
  await environment.addReceipt(device);
  const editedId = await environment.addReceipt(device);
  const [unaffectedReceipt] = device.select(selectReceipts, businessId);
  await device.dispatch(updateReceipt(editedId, { tip: '1.00' }));
  await environment.waitForSync();

  expect(device.select(selectReceipts, businessId)[0]).toBe(unaffectedReceipt);
});
