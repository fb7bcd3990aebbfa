import { checkFile, parseRows } from '../dgii-checker/check-file.ts';
import {
  getButton,
  getField,
  getText,
  getTextbox,
  openFormList,
  openHome,
  seedReceipts,
  waitForDownload,
} from './support/actions.ts';
import { fillFields, startManualEntry } from './support/capture.ts';
import { expect, test } from './support/fixtures.ts';

const SALE = { form: '607' };
const CONSUMER_PURCHASE = { ncf: 'E320000000123', amountGoods: '500.00', itbis: '90.00' };

const downloadWithButton = (page, name) =>
  waitForDownload(page, () => getButton(page, name).click());

test('acceptance 3: a consumer purchase gets its warning, and Annex A excludes its ITBIS', async ({
  page,
  server,
}) => {
  await openHome(page, server, { receipts: [{}] });
  await startManualEntry(page);
  await fillFields(page, {
    'RNC o cédula': '130999988',
    NCF: 'E320000000123',
    'Fecha de la factura': '10/12/2026',
    'Monto sin impuestos': '500',
    ITBIS: '90',
  });
  await expect(getField(page, 'NCF')).toContainText('Factura de consumo: no da crédito fiscal.');
  await getButton(page, 'Guardar').click();

  await getButton(page, 'Anexo A').click();

  await expect(getButton(page, /^E320000000123/)).toContainText('RD$ 90.00Es de consumo');
  await expect(page.getByRole('group', { name: 'Casilla 50' })).toContainText(
    'Casilla 50RD$ 180.00',
  );
});

test('acceptance 7: one tap exports three sales as a 607 with three records', async ({
  page,
  server,
}) => {
  await openHome(page, server, { receipts: [SALE, SALE, SALE] });
  await openFormList(page, '607');

  const { fileName, content } = await downloadWithButton(page, 'Exportar');

  expect(fileName).toBe('DGII_F_607_130999996_202612.TXT');
  expect(parseRows(content)).toHaveLength(3);
  expect(checkFile(content, '202612')).toEqual([]);
  await expect(getText(page, 'Cuadre no envía nada a la DGII')).toBeVisible();
});

test('a warning is confirmed before export, and a consumer purchase is left out', async ({
  page,
  server,
}) => {
  await openHome(page, server, { receipts: [{}, CONSUMER_PURCHASE] });
  await openFormList(page, '606');
  await getButton(page, 'Exportar').click();
  await expect(getText(page, 'pierdes RD$ 90.00 de ITBIS')).toBeVisible();

  const { content } = await downloadWithButton(page, 'Confirmar aviso y exportar');

  expect(parseRows(content)).toHaveLength(1);
});

test('export waits for a draft and leads to it', async ({ page, server }) => {
  const { receiptIds } = await openHome(page, server, { receipts: [{ awaiting: 'review' }, {}] });
  await openFormList(page, '606');
  await getButton(page, 'Exportar').click();

  await expect(getButton(page, 'Exportar archivo')).toBeDisabled();
  await getButton(page, /Por revisar$/).click();
  await expect(page).toHaveURL(new RegExp(receiptIds[0]));
});

test("export includes another device's receipt", async ({ page, server }) => {
  const account = await openHome(page, server, { receipts: [{}] });
  await openFormList(page, '606');
  await seedReceipts(account, [{}]);

  const { content } = await downloadWithButton(page, 'Exportar');

  expect(parseRows(content)).toHaveLength(2);
});

test('a warning that arrives with the sync stops a one-tap export', async ({ page, server }) => {
  const account = await openHome(page, server, { receipts: [{}] });
  await openFormList(page, '606');
  await seedReceipts(account, [CONSUMER_PURCHASE]);

  await getButton(page, 'Exportar').click();

  await expect(getButton(page, 'Confirmar aviso y exportar')).toBeEnabled();
});

test('a filed month that changes needs correcting and keeps its first file', async ({
  page,
  server,
}) => {
  const account = await openHome(page, server, { receipts: [{}] });
  await openFormList(page, '606');
  const filed = await downloadWithButton(page, 'Exportar');
  await getButton(page, 'Ya lo presenté').click();
  await expect(page.getByRole('checkbox', { name: 'Presentado en la DGII' })).toBeChecked();

  await seedReceipts(account, [{}]);
  await page.reload();

  await expect(getText(page, 'Hay que rectificar este mes')).toBeVisible();
  expect(await downloadWithButton(page, /^Compartir el archivo del/)).toEqual(filed);
});

test('a typed consumer total gives a summary to copy and a 607 "en cero"', async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openHome(page, server);
  await openFormList(page, '607');
  await getButton(page, /^Ventas de consumo/).click();
  await getTextbox(page, 'Cantidad de facturas').fill('412');
  await getTextbox(page, 'Monto facturado').fill('RD$ 100,000');
  await getTextbox(page, 'ITBIS facturado').fill('18000');
  await getTextbox(page, 'Tarjeta de débito o crédito').fill('30,000.50');
  await getButton(page, 'Guardar').click();

  await getButton(page, 'Exportar').click();
  await getButton(page, 'Copiar Efectivo').click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('87999.50');
  await getButton(page, 'Ya lo presenté en cero').click();
  await expect(page.getByRole('checkbox', { name: 'Presentado en la DGII' })).toBeChecked();
});

test('a voided NCF is checked, saved and exported as a 608 while offline', async ({
  page,
  context,
  server,
}) => {
  await openHome(page, server);
  await getButton(page, '608 · Anulados').click();
  await context.setOffline(true);
  await getButton(page, 'Agregar').click();
  await getTextbox(page, 'NCF').fill('B0100008');
  await getTextbox(page, 'Fecha del comprobante').fill('11/12/2026');
  await getButton(page, 'Guardar').click();
  await expect(getField(page, 'NCF')).toContainText('El NCF no es válido');
  await getTextbox(page, 'NCF').fill('b01 0000 0008');
  await getButton(page, 'Guardar').click();

  const { content } = await downloadWithButton(page, 'Exportar');

  expect(content.toString()).toBe('608|130999996|202612|1\r\nB0100000008|20261211|04');
});
