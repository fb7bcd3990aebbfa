import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { expect, test } from 'vitest';
import {
  BUSINESS,
  CEDULA,
  createPaymentAbroad,
  createPurchase,
  createSale,
  MONTH,
  PERIOD,
} from '../../../../test/filings/records.ts';
import { annexA, prepareFiling } from '../../filings/index.ts';
import { LAYOUTS } from '../../regime/layouts.ts';
import { matchColumns } from '../columns/match-columns.ts';
import { createImportTemplate, createWorkbook } from './workbooks.ts';

const HEADER_INDEX = 2;

function writeWorkbook(form, receipts, annex) {
  const filings = [prepareFiling({ ...MONTH, form, receipts })];
  return createWorkbook({
    business: { ...BUSINESS, name: 'Colmado' },
    period: PERIOD,
    filings,
    receipts,
    annex,
  });
}

async function readSheets(workbook) {
  const sheets = await readXlsxFile(await workbook);
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data.slice(HEADER_INDEX)]));
}

test.each(['606', '607', '608', '609'])(
  "starts the %s with DGII's columns in order",
  async (form) => {
    const expected = LAYOUTS[form].columns.map(({ label }) => label.es);

    const [header] = (await readSheets(writeWorkbook(form, [])))[form];

    expect(header.slice(0, expected.length)).toEqual(expected);
  },
);

test('writes ids and codes as text, dates as dates and amounts as numbers', async () => {
  const sheets = await readSheets(
    writeWorkbook('606', [createPurchase({ counterpartyTaxId: CEDULA, ncf: 'B0100000007' })]),
  );

  expect(sheets[606][1].slice(0, 9)).toEqual([
    CEDULA,
    '2',
    '02',
    'B0100000007',
    null,
    new Date('2026-12-10'),
    null,
    null,
    1000,
  ]);
});

test('writes a name that looks like a formula as text', async () => {
  const counterpartyName = '=HYPERLINK("x") & <b>';

  const workbook = await writeWorkbook('609', [createPaymentAbroad({ counterpartyName })]);

  expect((await readSheets(workbook))[609][1][0]).toBe(counterpartyName);
  expect(strFromU8(unzipSync(workbook)['xl/worksheets/sheet1.xml'])).not.toMatch(/<f[ >]/);
});

test("adds the 607's consumer summary", async () => {
  const sheets = await readSheets(writeWorkbook('607', [createSale({ ncf: 'B0200000001' })]));

  expect(Object.fromEntries(sheets['Resumen de consumo'])).toMatchObject({
    'Cantidad de NCF emitidos': 1,
    'Monto facturado': 1000,
    Efectivo: 1180,
  });
});

test("writes Annex A's boxes", async () => {
  const receipts = [createPurchase(), createPurchase({ amountServices: '500.00', itbis: '90.00' })];

  const sheets = await readSheets(writeWorkbook('606', receipts, annexA({ ...MONTH, receipts })));

  const totalByBox = Object.fromEntries(sheets['Anexo A'].map((cells) => [cells[0], cells[4]]));
  expect(totalByBox).toMatchObject({ 50: 180, 51: 90, 56: 270 });
});

test('gives a blocked filing no sheet', async () => {
  const receipts = [createPurchase(), createPurchase({ ncf: 'B01' })];

  const sheets = await readSheets(writeWorkbook('606', receipts, annexA({ ...MONTH, receipts })));

  expect(Object.keys(sheets)).toEqual(['Anexo A', 'Detalle del Anexo A']);
});

test.each(['606', '607'])('the import recognizes every column of the %s template', async (form) => {
  const [{ data }] = await readXlsxFile(await createImportTemplate(form));

  expect(matchColumns(data[0], form)).not.toContain(null);
});

test("the template's empty id cells have a format", async () => {
  const parts = unzipSync(await createImportTemplate('606'));

  expect(strFromU8(parts['xl/worksheets/sheet1.xml'])).toMatch(/<c r="A2" s="\d+"/);
});
