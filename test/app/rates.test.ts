import { expect, it } from 'vitest';
import {
  addRecords,
  createDraft,
  selectReceipt,
  updateReceipt,
} from '../../mobile/src/store/index.ts';
import { holdNextAnswer } from './support/interceptors.ts';
import { createSignedInDevice } from './support/test-environment.ts';

const HOUR_MS = 60 * 60 * 1000;
const PAYMENT = {
  form: '609',
  period: '202701',
  ncf: null,
  amountForeign: '100.00',
  paymentDate: '2027-01-07',
};

/** A payment of today, whose rate is not published yet. */
async function createPayment() {
  const setup = await createSignedInDevice();
  const { environment, device } = setup;
  environment.server.rates.push({ base: 'USD', date: '2027-01-05', rate: '59.10' });
  const id = await environment.addReceipt(device, PAYMENT);
  await environment.waitForSync();
  const publishRate = async () => {
    environment.server.rates.push({ base: 'USD', date: '2027-01-07', rate: '60.00' });
    environment.clock.time += HOUR_MS;
    await environment.waitForSync();
  };
  return { ...setup, id, publishRate };
}

it('uses the rate of the latest earlier day', async () => {
  const { device, id } = await createPayment();

  expect(device.select(selectReceipt, id)).toMatchObject({
    amountServices: '5910.00',
    exchangeRateDate: '2027-01-05',
  });
});

it('fetches at once the rate of a draft that was entered during a sync', async () => {
  const { environment, device } = await createSignedInDevice();
  environment.server.rates.push({ base: 'USD', date: '2027-01-07', rate: '60.00' });
  const { interceptor, release } = holdNextAnswer('/rates');
  device.interceptor = interceptor;
  await environment.addReceipt(device, { ...PAYMENT, currency: 'EUR' });
  await environment.advanceTime(1000);
  const id = await device.dispatch(createDraft({ ...environment.target, ...PAYMENT }));
  await environment.advanceTime(1000);
  release();
  await environment.advanceTime(1000);

  expect(device.select(selectReceipt, id).amountServices).toBe('6000.00');
});

it('uses a cached rate offline', async () => {
  const { environment, device } = await createPayment();
  device.setOnline(false);
  await device.restart();
  const id = await environment.addReceipt(device, { ...PAYMENT, paymentDate: '2027-01-06' });

  expect(device.select(selectReceipt, id).amountServices).toBe('5910.00');
});

it('never keeps the rate of a later day than the payment', async () => {
  const { device, id } = await createPayment();
  await device.dispatch(updateReceipt(id, { paymentDate: '2027-01-04' }));

  expect(device.select(selectReceipt, id).exchangeRate).toBeNull();
});

it("replaces an earlier day's rate when the right one is published", async () => {
  const { account, publishRate } = await createPayment();
  await publishRate();

  expect(account.listRecords('receipts')).toMatchObject([{ amountServices: '6000.00' }]);
});

it('keeps a typed rate', async () => {
  const { device, id, publishRate } = await createPayment();
  await device.dispatch(updateReceipt(id, { exchangeRate: '58.00', isExchangeRateManual: true }));
  await publishRate();

  expect(device.select(selectReceipt, id).amountServices).toBe('5800.00');
});

it('keeps the rate once the month is exported', async () => {
  const { environment, device, businessId, id, publishRate } = await createPayment();
  const exportJob = {
    businessId,
    period: '202701',
    form: '609',
    recordCount: 1,
    filePath: 'DGII_F_609_130999996_202701.TXT',
    layoutVersion: '1',
    content: '',
    filedAt: null,
  };
  await device.dispatch(addRecords('exportJobs', [exportJob]));
  await environment.waitForSync();
  await publishRate();

  expect(device.select(selectReceipt, id).amountServices).toBe('5910.00');
});
