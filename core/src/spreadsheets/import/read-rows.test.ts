import { describe, expect, test } from 'vitest';
import { createPurchase } from '../../../../test/filings/records.ts';
import { createCsv, createXlsx, previewFile } from '../../../../test/spreadsheets/support.ts';

async function previewRow(cells, overrides) {
  return (await previewFile(createCsv([cells]), overrides)).rows[0];
}

describe('rejects a row, naming the cell,', () => {
  test.each([
    ['invalidAmount', 'ITBIS', '18%', {}],
    ['negativeAmount', 'Subtotal', '-1000', {}],
    ['currencyMismatch', 'Subtotal', 'US$ 100.00', {}],
    ['foreignWithholding', 'ITBIS retenido', '54', { Moneda: 'USD' }],
    ['netAmountMismatch', 'Subtotal', '1000', { Proveedor: 'X', Bienes: '400', Servicios: '400' }],
    ['partialItbisUse', 'ITBIS al costo', '90', { Proveedor: 'X' }],
    ['invalidDate', 'Fecha', '31/11/2026', {}],
    ['invalidValue', 'Forma de pago', 'Puntos', {}],
    ['truncatedTaxId', 'RNC', '4.02E+10', {}],
  ])('with %s', async (code, column, value, otherCells) => {
    expect(await previewRow({ ...otherCells, [column]: value })).toMatchObject({
      number: 2,
      outcome: 'rejected',
      problems: [{ code, params: { column, value } }],
    });
  });
});

test.each([
  ['ncfMissing', { NCF: '' }],
  ['misaligned', { Subtotal: '1;000.00' }],
  ['taxesAboveTotal', { Subtotal: '', Total: '100' }],
])('rejects a row with %s', async (code, cells) => {
  expect(await previewRow(cells)).toMatchObject({ outcome: 'rejected', problems: [{ code }] });
});

describe.each([
  ['dateOrder', { Fecha: '12/03/2026' }, 'monthFirst', { issueDate: '2026-12-03' }],
  ['separator', { Subtotal: '1.500' }, 'thousands', { amountGoods: '1500.00' }],
  ['amountBasis', { Monto: '1180', Subtotal: '' }, 'withTaxes', { amountGoods: '1000.00' }],
  ['canceledStatus', { Estado: 'Cancelada' }, 'paid', { ncf: 'B0100000001' }],
])('the question %s', (id, cells, answer, expectedFields) => {
  test('holds its row back until it is answered', async () => {
    const [[column, value]] = Object.entries(cells);

    const { questions, changes } = await previewFile(createCsv([cells]));

    expect(questions).toEqual([{ id, rowNumber: 2, column, value }]);
    expect(changes.receipts).toEqual([]);
  });

  test(`applies the answer ${answer}`, async () => {
    expect((await previewRow(cells, { answers: { [id]: answer } })).receipt).toMatchObject(
      expectedFields,
    );
  });
});

test.each([
  [
    'a comma before three digits as thousands',
    { Subtotal: '1,500', ITBIS: '270' },
    { amountGoods: '1500.00' },
  ],
  [
    'a point as thousands among decimal commas',
    { Subtotal: '1.500', ITBIS: '270,00' },
    { amountGoods: '1500.00' },
  ],
  ['an unrounded ITBIS', { Subtotal: '1235.1', ITBIS: '222.318' }, { itbis: '222.32' }],
  [
    'the net amount from a total',
    { Subtotal: '', Total: '1280', Propina: '100' },
    { amountGoods: '1000.00' },
  ],
  [
    '"Monto" as net when the ITBIS is 18% of it',
    { Subtotal: '', Monto: '1000' },
    { amountGoods: '1000.00' },
  ],
  [
    'taxed and exempt amounts as their sum',
    { Subtotal: '', Gravado: '1000', Exento: '250' },
    { amountGoods: '1250.00' },
  ],
  ['a subtotal without its exempt part', { Exento: '250' }, { amountGoods: '1250.00' }],
  [
    'a subtotal with its exempt part',
    { Subtotal: '1250', Exento: '250' },
    { amountGoods: '1250.00' },
  ],
  [
    'a total beside an exempt column',
    { Subtotal: '', Exento: '0', Total: '1180' },
    { amountGoods: '1000.00' },
  ],
  ['the ITBIS beside its rate', { '% ITBIS': '18' }, { itbis: '180.00' }],
  [
    'dollars at the stated rate',
    { Moneda: 'US$', 'Tasa de cambio': '59,10' },
    { amountGoods: '59100.00' },
  ],
  [
    'two payment columns as a mixed payment',
    { Efectivo: '180', Tarjeta: '1000' },
    { paymentMethod: '07', paymentSplit: { cash: '180.00', card: '1000.00' } },
  ],
  [
    'a passport',
    { RNC: 'AB-123456', 'Tipo Id': '3' },
    { counterpartyTaxId: 'AB-123456', isPassport: true },
  ],
  [
    'a customer named "Total"',
    { Cliente: 'Total Repuestos SRL' },
    { counterpartyName: 'Total Repuestos SRL' },
  ],
])('reads %s', async (_description, cells, expectedFields) => {
  expect((await previewRow(cells)).receipt).toMatchObject(expectedFields);
});

test('rejects a row whose ITBIS cell is a percentage', async () => {
  const workbook = await createXlsx([
    ['NCF', 'Fecha', 'Subtotal', 'ITBIS'],
    ['B0100000001', '15/12/2026', 1000, { value: 0.18, format: '0%' }],
  ]);

  expect((await previewFile(workbook)).rows[0].problems).toMatchObject([{ code: 'itbisIsRate' }]);
});

test('skips a voided invoice', async () => {
  expect(await previewRow({ Estado: 'ANULADA' })).toMatchObject({
    outcome: 'skipped',
    remarks: [{ code: 'voided' }],
  });
});

describe('a nine-digit id that is valid both as an RNC and as a cédula', () => {
  const AMBIGUOUS_ID = '130999139';

  test('is taken as an RNC', async () => {
    expect(await previewRow({ RNC: AMBIGUOUS_ID })).toMatchObject({
      receipt: { counterpartyTaxId: AMBIGUOUS_ID },
      remarks: [],
    });
  });

  test('gets a remark when another id of the file lost its zeros', async () => {
    const { rows } = await previewFile(createCsv([{ RNC: AMBIGUOUS_ID }, { RNC: '100000017' }]));

    expect(rows.map(({ remarks }) => remarks[0].code)).toEqual([
      'zerosPossiblyLost',
      'zerosRestored',
    ]);
  });
});

test("fills in from the supplier's last receipt only what the row does not state", async () => {
  const receipts = [
    createPurchase({
      counterpartyName: 'Seguros Ancla SA',
      expenseType: '11',
      paymentMethod: '02',
    }),
  ];

  const { receipt } = await previewRow({ Proveedor: '', 'Forma de pago': 'Tarjeta' }, { receipts });

  expect(receipt).toMatchObject({
    counterpartyName: 'Seguros Ancla SA',
    expenseType: '11',
    paymentMethod: '03',
  });
});

test.each([
  [{}, '1000.00'],
  [{ Moneda: 'USD', 'Tasa de cambio': '60' }, '60000.00'],
  [{ Bienes: '1000' }, '0.00'],
])(
  'gives the row %j of a supplier of services an amountServices of %s',
  async (cells, expected) => {
    const receipts = [createPurchase({ amountServices: '1000.00' })];

    const { receipt } = await previewRow({ Proveedor: '', ...cells }, { receipts });

    expect(receipt.amountServices).toBe(expected);
  },
);

test.each([
  ['the month of its date', '15/11/2026', null, '202611'],
  ['the chosen month', '15/11/2026', '202701', '202701'],
  ['the active month when its date is in the future', '15/11/2062', null, '202612'],
])('puts a row in %s', async (_description, date, period, expected) => {
  expect((await previewRow({ Fecha: date }, { period })).receipt.period).toBe(expected);
});
