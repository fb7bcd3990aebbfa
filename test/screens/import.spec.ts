import { LIMITS } from '@cuadre/core';
import { zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/node';
import { getButton, getText } from '../browser/support/actions.ts';
import { holdStorageLock, pickFiles } from '../browser/support/capture.ts';
import { LONG_NAME } from '../browser/support/layout.ts';
import { createCsv } from '../spreadsheets/support.ts';
import { expect, SPREADSHEETS_CHUNK, test as base } from './support/month.ts';
import { failStorageWrites } from './support/receipts.ts';
import { suspendRequests } from './support/requests.ts';

const LONG_FILE_NAME = 'Reporte de ventas por sucursal diciembre 2026 (versión final).csv';
const LARGE_SALE = { Cliente: LONG_NAME, Subtotal: '98765432.10', ITBIS: '17777777.78' };
const OTHER_TAX_ID = '131246753';

const test = base.extend<{
  selectFiles: (contentByName: Record<string, string | Buffer>) => Promise<void>;
}>({
  selectFiles: ({ page, t }, use) =>
    use((contentByName) =>
      pickFiles(
        page,
        new RegExp(`^${t('import.pickFile')}`),
        Object.entries(contentByName).map(([name, content]) => ({
          name,
          mimeType: 'application/octet-stream',
          buffer: Buffer.from(content),
        })),
      ),
    ),
});

const REFUSALS = [
  { code: 'legacyWorkbook', content: Buffer.from([0xd0, 0xcf, 0x11, 0xe0]) },
  { code: 'corruptWorkbook', content: 'PK\x03\x04' },
  { code: 'unbalancedQuotes', content: createCsv([{ NCF: '"B01' }]), params: { rowNumber: 2 } },
  { code: 'tooLarge', content: Buffer.from(zipSync({ 'xl/workbook.xml': new Uint8Array(51e6) })) },
  { code: 'headerMissing', content: 'Llamar al banco' },
  { code: 'noRows', content: 'NCF,Fecha,Monto' },
  { code: 'tooManyRows', content: '\n'.repeat(LIMITS.rowsPerImport * 11) },
  { code: 'unsupportedForm', content: '608|130999996|202612|0', params: { form: '608' } },
  {
    code: 'rowCountMismatch',
    content: '606|130999996|202612|3',
    params: { statedCount: 3, rowCount: 0 },
  },
];

test('a clean file is imported', async ({ page, t, openMonth, selectFiles, captureState }) => {
  await openMonth('/importar');
  await expect(getButton(page, t('import.pickFile'))).toBeVisible();
  await captureState('picker');

  const resumeLoading = await suspendRequests(page, SPREADSHEETS_CHUNK);
  await selectFiles({ [LONG_FILE_NAME]: createCsv([LARGE_SALE, {}, { NCF: 'B0200000001' }]) });
  await expect(getText(page, t('import.reading'))).toBeVisible();
  await captureState('reading');

  resumeLoading();
  await expect(getButton(page, t('import.confirm', { count: 3 }))).toBeEnabled();
  await captureState('preview');

  await getButton(page, t('import.confirm', { count: 3 })).click();
  await expect(getText(page, t('import.done', { count: 3, form: '607' }))).toBeVisible();
  await captureState('done');
});

test.describe('a confirmed import', () => {
  test.beforeEach(async ({ page, t, openMonth, selectFiles }) => {
    await openMonth('/importar');
    await selectFiles({ 'ventas.csv': createCsv([{}]) });
    await expect(getButton(page, t('import.confirm', { count: 1 }))).toBeEnabled();
  });

  test('is being stored', async ({ page, t, captureState }) => {
    await holdStorageLock(page);

    await getButton(page, t('import.confirm', { count: 1 })).click();

    await expect(page.locator('[aria-busy="true"]')).toBeVisible();
    await captureState('saving');
  });

  test('cannot be stored', async ({ page, t, captureState }) => {
    await failStorageWrites(page);

    await getButton(page, t('import.confirm', { count: 1 })).click();

    await expect(getText(page, t('errors.storage_write_failed'))).toBeVisible();
    await captureState('save-failed');
  });
});

test('unreadable files are refused', async ({ page, t, openMonth, selectFiles, captureState }) => {
  await openMonth('/importar');

  for (const { code, content, params } of REFUSALS) {
    await selectFiles({ 'ventas.xlsx': content });
    await expect(getText(page, t(`import.notices.${code}`, params))).toBeVisible();
    await captureState(`refused-${code}`);
  }

  await selectFiles({ [LONG_FILE_NAME]: Buffer.alloc(LIMITS.fileBytes + 1), 'enero.csv': '' });
  await expect(getButton(page, t('import.nextFile'))).toBeVisible();
  await captureState('refused-with-next-file');
});

test('a preview with every row status', async ({
  page,
  t,
  openMonth,
  selectFiles,
  captureState,
}) => {
  const recordedSale = { form: '607', counterpartyTaxId: '130999988' };
  await openMonth('/importar', {
    plan: 'free',
    receipts: ['B0100000801', 'B0100000802'].map((ncf) => ({ ...recordedSale, ncf })),
    consumerTotals: [{}],
  });
  const rows = [
    LARGE_SALE,
    { ITBIS: '300.00', Descuento: '50.00' },
    { NCF: 'B0100012', Fecha: '15/11/2026' },
    {},
    { NCF: 'B0200000001' },
    { NCF: 'B0100000801', 'Fecha de pago': '20/12/2026', 'Retención ITBIS': '54.00' },
    { NCF: 'B0100000802', Subtotal: '2000.00' },
    { Estado: 'Anulada' },
    { Subtotal: 'mil pesos', Cliente: LONG_NAME },
  ];
  await selectFiles({ 'ventas.csv': createCsv(rows), 'enero.csv': '' });
  await expect(getText(page, t('import.overQuota.title', { count: 1 }))).toBeVisible();
  await captureState('preview-problems');

  const filter = page.getByRole('radio', { name: t('import.filters.attention') });
  await filter.click();
  await expect(filter).toBeChecked();
  await captureState('preview-filtered');
});

test('a file that is already imported', async ({
  page,
  t,
  openMonth,
  selectFiles,
  captureState,
}) => {
  await openMonth('/importar', { receipts: [{ form: '607', ncf: 'B0100000001' }] });

  await selectFiles({ 'ventas.csv': createCsv([{}]) });

  await expect(getText(page, t('import.summary.allRecorded'))).toBeVisible();
  await captureState('preview-duplicates');
});

test('a file with no readable row', async ({ page, t, openMonth, selectFiles, captureState }) => {
  await openMonth('/importar');

  await selectFiles({ 'ventas.csv': createCsv([{ Fecha: '31/11/2026' }, { RNC: '4.02E+10' }]) });

  await expect(getText(page, t('import.summary.noneImportable'))).toBeVisible();
  await captureState('preview-rejected');
});

test('a file with ambiguous values', async ({ page, t, openMonth, selectFiles, captureState }) => {
  await openMonth('/importar');
  const csv = [
    'Ventas, período 202612',
    'NCF;RNC;Fecha;Monto;ITBIS;Estado;Fecha de pago;Retención ITBIS',
    'B0100000001;130999988;11/03/2026;1.500;100;Cancelada;;',
    'B0100000002;130999988;2026-11-20;1000;180;;2026-12-20;54',
  ].join('\n');
  await selectFiles({ 'ventas.csv': csv });
  await expect(getText(page, t('import.questions.earlierInvoice'))).toBeVisible();
  await captureState('questions');

  for (const answer of ['monthFirst', 'thousands', 'beforeTaxes', 'paid', 'reported']) {
    await page.getByRole('radio', { name: t(`import.answers.${answer}`), exact: true }).click();
  }
  await expect(getButton(page, t('import.confirm', { count: 2 }))).toBeEnabled();
  await captureState('questions-answered');
});

test('a file with no form and an unknown column', async ({
  page,
  t,
  openMonth,
  selectFiles,
  captureState,
}) => {
  await openMonth('/importar');
  await selectFiles({
    'datos.csv': `NCF,RNC,Fecha,Cobrado,Nombre\nB0100000001,130999988,15/12/2026,500,${LONG_NAME}`,
  });
  await expect(getText(page, t('import.settings.formUnknown'))).toBeVisible();
  await captureState('form-unknown');

  await page.getByRole('radio', { name: /^606/ }).click();
  await expect(getText(page, t('import.notices.amountColumnMissing'))).toBeVisible();
  await captureState('column-missing');

  await getButton(page, t('import.chooseColumns')).click();
  await expect(getText(page, t('import.settings.columnsHint'))).toBeVisible();
  await captureState('columns-sheet');

  await getButton(page, /^Cobrado:/).click();
  await expect(page.getByRole('radio', { name: t('import.columns.ignored') })).toBeVisible();
  await captureState('column-options');
});

test("another business's files", async ({ page, t, openMonth, selectFiles, captureState }) => {
  const name = 'Constructora e Inmobiliaria Costa Ámbar del Atlántico Norte SRL';
  await openMonth('/importar', { plan: 'accountant', businesses: [{ name, taxId: OTHER_TAX_ID }] });
  const data = [
    [`RNC ${OTHER_TAX_ID}`],
    ['NCF', 'RNC', 'Fecha', 'Subtotal'],
    ['B0100000001', '130999988', '15/12/2026', 500],
  ];
  const workbook = writeXlsxFile(['Compras', 'Ventas'].map((sheet) => ({ sheet, data })));
  await selectFiles({
    'diciembre.xlsx': await workbook.toBuffer(),
    'DGII_F_606.TXT': '606|130999015|202612|1\n130999988',
  });
  await expect(getButton(page, t('import.switchBusiness', { name }))).toBeVisible();
  await captureState('other-business-workbook');

  for (const setting of ['business', 'sheet', 'month']) {
    const label = t(`import.settings.${setting}`, { number: 1, total: 2 });
    await captureState(`${setting}-options`, async () => {
      await getButton(page, new RegExp(`^${label}:`)).click();
      await expect(page.getByRole('dialog').getByRole('radio', { checked: true })).toBeVisible();
    });
  }

  await getButton(page, t('import.skipFile')).click();
  await expect(getText(page, '1-30-99901-5')).toBeVisible();
  await captureState('other-business-txt');
});
