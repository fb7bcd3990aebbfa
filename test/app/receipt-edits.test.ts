import {
  createAmountsPatch,
  createCurrencyPatch,
  createFormPatch,
  formatDay,
  parseDay,
} from '@cuadre/core';
import { expect, it, onTestFinished, vi } from 'vitest';
import { prepareStoredFiling, selectReceipt, updateReceipt } from '../../mobile/src/store/index.ts';
import { createSignedInDevice, INVOICE } from './support/test-environment.ts';

function editReceipt(device, id, createPatch, value) {
  return device.dispatch(updateReceipt(id, createPatch(device.select(selectReceipt, id), value)));
}

it('keeps the ITBIS of a Dominican invoice that was read on the 609', async () => {
  const { environment, device } = await createSignedInDevice();
  device.setOnline(false);
  const id = await environment.captureInvoice(device, { ...INVOICE, currency: 'DOP' });
  await editReceipt(device, id, createFormPatch, '609');
  device.setOnline(true);
  await environment.waitForSync();
  await editReceipt(device, id, createFormPatch, '606');

  expect(device.select(selectReceipt, id)).toMatchObject({
    currency: 'DOP',
    amountGoods: '1000.00',
    amountServices: '0.00',
    itbis: '180.00',
  });
});

it("takes the invoice's currency after its form was changed before the reading", async () => {
  const { environment, device } = await createSignedInDevice();
  device.setOnline(false);
  const id = await environment.captureInvoice(device, { currency: 'EUR', total: '100.00' });
  await editReceipt(device, id, createFormPatch, '609');
  device.setOnline(true);
  await environment.waitForSync();

  expect(device.select(selectReceipt, id)).toMatchObject({
    currency: 'EUR',
    amountForeign: '100.00',
  });
});

it('keeps an amount that was cleared offline between two changes of currency', async () => {
  const { environment, device, account } = await createSignedInDevice();
  const id = await environment.addReceipt(device);
  device.setOnline(false);
  const amounts = { amountGoods: '0.00', amountServices: '1000.00' };
  await editReceipt(device, id, createCurrencyPatch, 'USD');
  await editReceipt(device, id, createAmountsPatch, amounts);
  await editReceipt(device, id, createCurrencyPatch, 'DOP');
  device.setOnline(true);
  await environment.waitForSync();

  expect(account.listRecords('receipts')).toMatchObject([amounts]);
});

it.each(['America/Santo_Domingo', 'Pacific/Auckland'])(
  'keeps the first day of a month through three saves on a device in %s',
  async (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => void vi.unstubAllEnvs());
    const { environment, device, businessId } = await createSignedInDevice();
    const id = await environment.addReceipt(device, { issueDate: '2026-12-01' });
    for (const counterpartyName of ['Uno', 'Dos', 'Tres']) {
      const { issueDate } = device.select(selectReceipt, id);
      await device.dispatch(
        updateReceipt(id, { counterpartyName, issueDate: parseDay(formatDay(issueDate)) }),
      );
      await environment.waitForSync();
      await device.restart();
    }

    const { content } = prepareStoredFiling(
      device.store.getState(),
      businessId,
      environment.target,
    );
    expect(content).toMatch(/^606\|130999996\|202612\|1\r\n.*\|20261201\|/);
  },
);
