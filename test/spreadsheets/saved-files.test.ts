import { describe, expect, test } from 'vitest';
import { createXlsx, previewFile } from './support.ts';

const HEADER = 'Fecha,NCF,RNC o Cédula,Cliente,Subtotal,ITBIS,Método de pago,NCF modificado';
const LINES = [
  '2026-12-03,B0100000001,130999015,Ferretería El Ñandú SRL,12500.50,2250.09,Efectivo,',
  '2026-12-15,B0100000002,00100000017,Panadería Peña,1000.00,180.00,Crédito,',
  '2026-12-16,B0200000001,,Consumidor,1250.00,225.00,Tarjeta,',
  '2026-12-28,B0400000001,130999015,Ferretería El Ñandú SRL,500.00,90.00,Efectivo,B0100000001',
];
const BODY = LINES.join('\n');
const CLEAN_FILE = `${HEADER}\n${BODY}\n`;
const SEMICOLON_FILE = CLEAN_FILE.replaceAll(',', ';');

const replaceDates = (replacement) => SEMICOLON_FILE.replace(/2026-12-(\d\d)/g, replacement);
const replaceAmounts = (format) =>
  SEMICOLON_FILE.replace(/\d+\.\d\d/g, (text) => format(Number(text)));
const formatIn = (locale) => (amount) =>
  amount.toLocaleString(locale, { minimumFractionDigits: 2 });

test('reads a clean file', async () => {
  const { changes, warnings } = await previewFile(CLEAN_FILE);

  expect(warnings).toEqual([]);
  expect(changes.receipts).toMatchObject([
    {
      period: '202612',
      issueDate: '2026-12-03',
      counterpartyName: 'Ferretería El Ñandú SRL',
      amountGoods: '12500.50',
      itbis: '2250.09',
    },
    { ncf: 'B0100000002', counterpartyTaxId: '00100000017', paymentMethod: '04' },
    { ncf: 'B0400000001', modifiedNcf: 'B0100000001', amountGoods: '500.00' },
  ]);
  expect(changes.consumerTotals).toMatchObject([
    { invoiceCount: 1, amount: '1250.00', itbis: '225.00', payments: { card: '1475.00' } },
  ]);
});

describe('gives the result of the clean file for', () => {
  test.each([
    ['semicolons', SEMICOLON_FILE],
    ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
    ["Excel's separator line", `sep=;\n${SEMICOLON_FILE}`],
    ['Windows-1252', Buffer.from(CLEAN_FILE, 'latin1')],
    ['UTF-8 with a byte order mark', `\uFEFF${CLEAN_FILE}`],
    ['UTF-16LE', Buffer.from(`\uFEFF${CLEAN_FILE}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${CLEAN_FILE}`, 'utf16le').swap16()],
    ['mixed line endings', CLEAN_FILE.replace('\n', '\r\n')],
    ['a title above the header', `Ventas, diciembre\nImpreso el 05/01/2027\n\n${SEMICOLON_FILE}`],
    ['empty rows', CLEAN_FILE.replaceAll('\n', '\n\n,,,,,,,\n')],
    ['a labeled total row', `${CLEAN_FILE}Totales,,,,14250.50,2565.09,,`],
    ['an unlabeled total row', `${CLEAN_FILE},,,,14250.50,2565.09,,`],
    ['a header repeated on each page', LINES.map((line) => `${HEADER}\n${line}`).join('\n')],
    [
      'upper-case headings without accents',
      `${HEADER.replaceAll('é', 'e').toUpperCase()}\n${BODY}`,
    ],
    ['lower-case NCFs', CLEAN_FILE.replaceAll('B0', 'b0')],
    ['ids with hyphens', CLEAN_FILE.replaceAll('130999015', '1-30-99901-5')],
    ['a cédula without its zeros', CLEAN_FILE.replace('00100000017', '100000017')],
    ['a cédula protected as a formula', CLEAN_FILE.replace('00100000017', '="00100000017"')],
    ['a placeholder id', CLEAN_FILE.replace(',,Consumidor', ',000000000,Consumidor')],
    ['decimal commas', replaceAmounts(formatIn('de-DE'))],
    ['spaces between thousands', replaceAmounts(formatIn('fr-FR'))],
    ['currency marks', replaceAmounts((amount) => `RD$ ${formatIn('en-US')(amount)}`)],
    ['a negative credit note', CLEAN_FILE.replace(',500.00,90.00', ',-500.00,(90.00)')],
    ['day-first dates', replaceDates('$1/12/2026')],
    ['month-first dates', replaceDates('12/$1/26')],
    ['dates with a time', replaceDates('$1/12/2026 10:30 p. m.')],
    ['month names', replaceDates('$1-DIC-26')],
    ['AAAAMMDD dates', replaceDates('202612$1')],
  ])('%s', async (_description, content) => {
    const { changes, warnings } = await previewFile(content);

    expect(changes).toEqual((await previewFile(CLEAN_FILE)).changes);
    expect(warnings).toEqual([]);
  });

  test('a workbook with dates, amounts and ids as numbers', async () => {
    const createCell = (text) => {
      if (/^2026-/.test(text)) return { value: new Date(text), format: 'mm/dd/yy' };
      return /^[\d.]+$/.test(text) ? Number(text) : text;
    };
    const workbook = await createXlsx(
      [HEADER, ...LINES].map((line) => line.split(',').map(createCell)),
    );

    expect((await previewFile(workbook)).changes).toEqual((await previewFile(CLEAN_FILE)).changes);
  });
});

test("reads the layout of DGII's 606 template", async () => {
  // prettier-ignore
  const workbook = await createXlsx([
    ['Formato de Envío de Compras de Bienes y Servicios'],
    ['RNC o Cédula', null, 130999996],
    ['Periodo', null, 202612],
    ['Cantidad Registros', null, 1],
    [],
    ['Líneas', 'RNC o Cédula', 'Tipo Id', 'Tipo Bienes y Servicios Comprados', 'NCF',
      'NCF ó Documento Modificado', 'Fecha Comprobante', null, 'Fecha Pago', null,
      'Monto Facturado en Servicios', 'Monto Facturado en Bienes', 'Total Monto Facturado',
      'ITBIS Facturado', 'ITBIS Retenido', 'ITBIS por Adelantar', 'Tipo de Retención en ISR',
      'Monto Retención Renta', 'Forma de Pago', 'Estatus'],
    [null, null, null, null, null, null, 'AAAAMM', 'DD', 'AAAAMM', 'DD'],
    [1, 100000017, 2, '02 - GASTOS POR TRABAJOS, SUMINISTROS Y SERVICIOS', 'B0100000009', null,
      202611, 5, 202612, 20, 1000, null, 1000, 180, 180, 180, '02 - HONORARIOS POR SERVICIOS', 100,
      '02 - CHEQUES/TRANSFERENCIAS/DEPÓSITO'],
    [2, null, null, null, null, null, null, null, null, null, null, null, 0, null, null, 0],
  ]);

  const { rows, warnings } = await previewFile(workbook, { activePeriod: '202701' });

  expect(warnings).toEqual([]);
  expect(rows.map(({ outcome }) => outcome)).toEqual(['skipped', 'new']);
  expect(rows[1]).toMatchObject({
    number: 8,
    issues: [],
    receipt: {
      form: '606',
      period: '202612',
      counterpartyTaxId: '00100000017',
      issueDate: '2026-11-05',
      paymentDate: '2026-12-20',
      amountServices: '1000.00',
      itbisWithheld: '180.00',
      isrWithholdingType: '02',
      isrWithheld: '100.00',
      paymentMethod: '02',
    },
  });
});
