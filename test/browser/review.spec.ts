import { addDays, formatDay, getToday } from '@cuadre/core';
import {
  getButton,
  getField,
  getText,
  getTextbox,
  openFormList,
  openHome,
} from './support/actions.ts';
import { fillFields, holdStorageLock, selectOption, startManualEntry } from './support/capture.ts';
import { expect, test } from './support/fixtures.ts';

const NCF = 'B0100000001';

/** Opens the Review of a stored purchase. */
async function openSavedReceipt(page, server, overrides = {}) {
  const account = await openHome(page, server, { receipts: [{ ncf: NCF, ...overrides }] });
  await openFormList(page, '606');
  await getButton(page, new RegExp(NCF)).first().click();
  return account;
}

test('acceptance 4: a malformed NCF shows an error on its field and disables Export', async ({
  page,
  server,
}) => {
  await openSavedReceipt(page, server);
  await getTextbox(page, 'NCF').fill('B0100012');

  await expect(getField(page, 'NCF').getByRole('alert')).toContainText('El NCF no es válido');
  await getButton(page, 'Volver').click();
  await expect(getButton(page, 'Exportar')).toBeDisabled();
});

test('acceptance 6: 100 USD at a rate of 59.10 shows RD$ 5,910.00', async ({ page, server }) => {
  const { client } = await openHome(page, server);
  const rate = (await client.get(`/rates?base=USD&date=${addDays(getToday(new Date()), -1)}`)).body;
  await startManualEntry(page, '609');
  await fillFields(page, { 'Monto facturado': '100', 'Fecha de pago': formatDay(rate.date) });

  await expect(getTextbox(page, 'Tasa de cambio')).toHaveValue('59.10');
  await expect(getText(page, 'RD$ 5,910.00')).toBeVisible();
});

test('acceptance 11: a second receipt with the same NCF and supplier is a duplicate', async ({
  page,
  server,
}) => {
  await openHome(page, server, { receipts: [{ ncf: NCF }] });
  await startManualEntry(page);
  await fillFields(page, {
    'RNC o cédula': '1-30-99901-5',
    NCF: 'b01 0000 0001',
    'Fecha de la factura': '16/12/26',
    'Monto sin impuestos': 'RD$ 1,180.00',
  });
  await expect(getField(page, 'NCF').getByRole('alert')).toContainText('Comprobante duplicado');

  await getButton(page, 'Guardar').click();
  await openFormList(page, '606');
  await expect(getButton(page, /16\/12\/2026.*Con error.*duplicado/)).toBeVisible();
  await expect(getButton(page, /15\/12\/2026.*Válida/)).toBeVisible();
});

test('Registrar pago stores the payment with the suggested withholding', async ({
  page,
  server,
}) => {
  const { client, receiptIds } = await openSavedReceipt(page, server, {
    paymentMethod: '04',
    amountGoods: '0.00',
    amountServices: '10000.00',
    itbis: '1800.00',
  });
  await getButton(page, 'Registrar pago').click();
  await getTextbox(page, 'Fecha de pago').fill('05/01/2027');
  await selectOption(page, 'Retención', /^Servicios profesionales/);
  await getButton(page, 'Guardar pago').click();

  await expect
    .poll(async () => (await client.get(`/receipts/${receiptIds[0]}`)).body)
    .toMatchObject({
      period: '202612',
      paymentDate: '2027-01-05',
      paymentMethod: '02',
      itbisWithheld: '540.00',
      status: 'valid',
    });
});

test('a reload asks for confirmation until the typed text is stored', async ({ page, server }) => {
  await openSavedReceipt(page, server);
  const dialogTypes = [];
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    return dialog.dismiss();
  });
  const releaseLock = await holdStorageLock(page);
  await getTextbox(page, 'NCF').fill('B0100012');
  await page.evaluate(() => window.location.reload());
  await expect.poll(() => dialogTypes).toEqual(['beforeunload']);

  await releaseLock();
  await getField(page, 'NCF').getByRole('alert').waitFor();
  await page.reload();
  await expect(getTextbox(page, 'NCF')).toHaveValue('B0100012');
  expect(dialogTypes).toHaveLength(1);
});

test('a reload of an untouched manual entry opens the same empty form', async ({
  page,
  server,
}) => {
  await openHome(page, server);
  await startManualEntry(page, '609');
  await page.waitForURL(/\/facturas\//);
  await page.reload();

  await expect(getTextbox(page, 'Monto facturado')).toBeEmpty();
});
