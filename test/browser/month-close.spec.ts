import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { buildBusinessInput, createAccount } from '../api/support/api-client.ts';
import { COMPANIES } from '../fixtures/index.ts';
import { createXlsx } from '../spreadsheets/support.ts';
import { getButton, getText, signInInBrowser, waitForDownload } from './support/actions.ts';
import { createPdfFile, dropFiles } from './support/capture.ts';
import { expect, test } from './support/fixtures.ts';

test.use({ viewport: { width: 1280, height: 800 } });

const { telecom, stationer, restaurant } = COMPANIES;
const CLIENTS = [telecom, stationer, restaurant];

const PURCHASES = [
  { buyer: restaurant, ncf: 'B0100000301', subtotal: '3000.00', issueDate: '2026-12-14' },
  { buyer: telecom, ncf: 'B0100000101', subtotal: '1000.00' },
  { buyer: stationer, ncf: 'B0100000201', subtotal: '2000.00' },
  { buyer: restaurant, ncf: 'B0100000302', subtotal: '500.00' },
];

const SALES_ROWS = [
  [`Ventas de ${restaurant.name}, RNC ${restaurant.taxId}`],
  [],
  ['Fecha', 'NCF', 'RNC', 'Cliente', 'Subtotal', 'ITBIS', 'Forma de pago'],
  ['18/12/2026', 'B0100000001', 130999988, 'Eventos Mar Alto SRL', 5000, 900, 'Transferencia'],
  ['19/12/2026', 'B0200000001', null, null, 400, 72, 'Efectivo'],
  ['20/12/2026', 'B0200000002', null, null, 600, 108, 'Tarjeta'],
  ['Total', null, null, null, 6000, 1080],
];

function createPurchaseLine(ncf: string, date: string, amount: string, itbis: string) {
  return `130999015|1|02|${ncf}||${date}||0.00|${amount}|${amount}|${itbis}|0.00|0.00|0.00|${itbis}|0.00||0.00|0.00|0.00|0.00|0.00|01`;
}

const EXPECTED_LINES_BY_PATH = {
  '01 Enlaces Faro Norte SAS/DGII_F_606_130999041_202612.TXT': [
    '606|130999041|202612|1',
    createPurchaseLine('B0100000101', '20261215', '1000.00', '180.00'),
  ],
  '02 Papeleria Tinta Clara SRL/DGII_F_606_130999023_202612.TXT': [
    '606|130999023|202612|1',
    createPurchaseLine('B0100000201', '20261215', '2000.00', '360.00'),
  ],
  '03 Restaurante Brisa Lenta SRL/DGII_F_606_130999031_202612.TXT': [
    '606|130999031|202612|2',
    createPurchaseLine('B0100000301', '20261214', '3000.00', '540.00'),
    createPurchaseLine('B0100000302', '20261215', '500.00', '90.00'),
  ],
  '03 Restaurante Brisa Lenta SRL/DGII_F_607_130999031_202612.TXT': [
    '607|130999031|202612|1',
    '130999988|1|B0100000001||01|20261218||5000.00|900.00|0.00||0.00||0.00|0.00|0.00|0.00|5900.00|0.00|0.00|0.00|0.00|0.00',
  ],
};

async function pressMainAction(page: Page, label: string) {
  await expect(getButton(page, label)).toBeEnabled();
  await page.keyboard.press('Control+Enter');
}

test('month close: three clients go from a dropped pile and a sales spreadsheet to one ZIP, by keyboard', async ({
  page,
  server,
}) => {
  const { client, email } = await createAccount(server, 'accountant');
  for (const company of CLIENTS) {
    await client.post('/businesses', buildBusinessInput({ ...company, isClient: true }));
  }
  const invoices = await Promise.all(PURCHASES.map((purchase) => createPdfFile(purchase)));
  const spreadsheet = {
    name: 'diciembre.xlsx',
    mimeType: '',
    buffer: await createXlsx(SALES_ROWS),
  };
  await signInInBrowser(page, server, email);

  await test.step('move each invoice to its client and accept them', async () => {
    await dropFiles(page, invoices);
    await pressMainAction(page, 'Mover 4 a donde van');
    await pressMainAction(page, 'Aceptar 4 sin dudas');
    await pressMainAction(page, 'Listo');
  });

  await test.step("import the restaurant's sales", async () => {
    await dropFiles(page, [spreadsheet]);
    await getButton(page, `Importar en ${restaurant.name}`).press('Enter');
    await getButton(page, `Negocio: ${restaurant.name}`).waitFor();
    await pressMainAction(page, 'Importar 3 filas');
    await getButton(page, 'Exportar').waitFor();
    await getButton(page, 'Volver').press('Enter');
  });

  await getButton(page, /^Tablero de clientes/).press('Enter');
  const { content } = await waitForDownload(page, () =>
    getButton(page, 'Exportar 4 listos en un ZIP').press('Enter'),
  );

  const { 'LEEME.txt': readme, ...files } = unzipSync(content);
  const linesByPath = Object.entries(files).map(([path, bytes]) => [
    path,
    strFromU8(bytes).split('\r\n'),
  ]);
  expect(Object.fromEntries(linesByPath)).toEqual(EXPECTED_LINES_BY_PATH);
  expect(strFromU8(readme)).toMatch(
    /NCF emitidos: 2\s+Monto facturado: 1000.00\s+ITBIS facturado: 180.00/,
  );
  await expect(getText(page, /^Exportado$/)).toHaveCount(4);
});
