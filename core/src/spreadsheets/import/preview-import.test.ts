import { describe, expect, test } from 'vitest';
import {
  createConsumerTotal,
  createNcf,
  createSale,
  MONTH,
} from '../../../../test/filings/records.ts';
import { createCsv, importFile, previewFile } from '../../../../test/spreadsheets/support.ts';
import { prepareFiling } from '../../filings/index.ts';
import { LIMITS } from '../../limits.ts';

const listOutcomes = ({ rows }) => rows.map(({ outcome }) => outcome);
const createConsumerRow = (sequence, cells) => ({ NCF: createNcf('B02', sequence), ...cells });

test('imports a row with an error, and shows the error', async () => {
  const { rows } = await previewFile(createCsv([{ NCF: 'B0100012' }]));

  expect(rows).toMatchObject([{ outcome: 'new', issues: [{ code: 'ncfMalformed' }] }]);
});

describe('small consumer sales', () => {
  test('fold into a total for each month, with ranges of consecutive NCFs', async () => {
    const rows = [4, 2, 3, 7].map((sequence) => createConsumerRow(sequence));

    const { changes } = await previewFile(
      createCsv([...rows, createConsumerRow(1, { Fecha: '30/11/2026' })]),
    );

    expect(changes.receipts).toEqual([]);
    expect(changes.consumerTotals).toMatchObject([
      { period: '202611', invoiceCount: 1 },
      {
        period: '202612',
        amount: '4000.00',
        itbis: '720.00',
        ncfRanges: [
          { first: 'B0200000002', last: 'B0200000004' },
          { first: 'B0200000007', last: 'B0200000007' },
        ],
      },
    ]);
  });

  test.each([
    ['below RD$250,000', { Subtotal: '249999.99' }, 'consumer'],
    ['from RD$250,000', { Subtotal: '250000.00' }, 'new'],
    ['with a malformed buyer id', { RNC: '123' }, 'consumer'],
    ['in dollars without a rate', { Moneda: 'USD' }, 'new'],
    ['with a total that disagrees', { Total: '900.00' }, 'rejected'],
    ['with more than 18% of ITBIS', { ITBIS: '1800.00' }, 'rejected'],
    ['without a date', { Fecha: '' }, 'rejected'],
  ])('%s have the expected outcome', async (_description, cells, expected) => {
    expect(listOutcomes(await previewFile(createCsv([createConsumerRow(1, cells)])))).toEqual([
      expected,
    ]);
  });

  test('are not added when they are recorded as receipts', async () => {
    const receipts = [createSale({ ncf: 'B0200000001' })];

    expect(
      listOutcomes(await previewFile(createCsv([createConsumerRow(1)]), { receipts })),
    ).toEqual(['recorded']);
  });

  test('get a warning when the month has a typed total', async () => {
    const { warnings } = await previewFile(createCsv([createConsumerRow(1)]), {
      consumerTotals: [createConsumerTotal()],
    });

    expect(warnings).toEqual([{ code: 'typedTotalExists', params: { period: '12/2026' } }]);
  });
});

describe('rows with one NCF', () => {
  test.each([
    ['count once when they are equal', {}, ['new', 'skipped']],
    [
      'are all rejected when their amounts differ',
      { Subtotal: '2000.00' },
      ['rejected', 'rejected'],
    ],
    [
      'are distinct purchases when their suppliers differ',
      { Proveedor: 'X', RNC: '130999015' },
      ['new', 'new'],
    ],
  ])('%s', async (_description, cells, expected) => {
    expect(
      listOutcomes(await previewFile(createCsv([{}, { NCF: 'B0100000001', ...cells }]))),
    ).toEqual(expected);
  });
});

describe('a recorded invoice', () => {
  test('with another total is reported and left unchanged', async () => {
    const records = await importFile(createCsv([{}]));

    const { rows } = await previewFile(createCsv([{ Subtotal: '2000.00' }]), records);

    expect(rows).toMatchObject([
      {
        outcome: 'recorded',
        remarks: [{ code: 'recordedWithOtherTotal', params: { total: 'RD$ 1,180.00' } }],
      },
    ]);
  });

  test('takes the withholding of a later file', async () => {
    const records = await importFile(createCsv([{}]));

    const { receipts } = await importFile(
      createCsv([{ 'Fecha de retención': '2027-01-05', 'ITBIS retenido': '54' }]),
      records,
    );

    expect(receipts).toMatchObject([
      { period: '202612', paymentDate: '2027-01-05', itbisWithheld: '54.00' },
    ]);
  });
});

describe('warns about', () => {
  test.each([
    [
      'an ignored column with amounts',
      createCsv([{ Descuento: '50.00', Teléfono: '8095550100', Nota: 'Ok' }]),
      { code: 'ignoredAmounts', params: { column: 'Descuento' } },
    ],
    [
      'amounts without a heading',
      createCsv([{ '': '50.00' }]),
      { code: 'ignoredAmounts', params: { column: 'G' } },
    ],
    [
      'a missing ITBIS column',
      'NCF;Fecha;Total;Pago\nB0100000001;15/12/2026;118;1',
      { code: 'itbisColumnMissing' },
    ],
    [
      'another RNC in the title',
      `RNC: 1-30-99901-5\n${createCsv([{}])}`,
      { code: 'otherFiler', params: { taxId: '1-30-99901-5' } },
    ],
  ])('%s', async (_description, content, expected) => {
    expect((await previewFile(content)).warnings).toEqual([expected]);
  });
});

describe('imports nothing from', () => {
  const otherFilerText = prepareFiling({
    ...MONTH,
    business: { taxId: '130999015' },
    form: '607',
    receipts: [createSale()],
  }).content;

  test.each([
    ['a table without an amount', 'NCF;Fecha\nB0100000001;15/12/2026', 'amountColumnMissing'],
    ['a table with two ITBIS columns', createCsv([{ itbis: '0' }]), 'duplicateColumn'],
    ["another business's TXT file", otherFilerText, 'otherFiler'],
    [
      'one row more than the limit',
      createCsv(Array(LIMITS.rowsPerImport + 1).fill({})),
      'tooManyRows',
    ],
  ])('%s', async (_description, content, code) => {
    expect(await previewFile(content)).toMatchObject({ blockers: [{ code }], rows: [] });
  });
});

test('does not count a total row against the limit', async () => {
  const content = `${createCsv(Array(LIMITS.rowsPerImport).fill({}))}\nTotal;;;1000`;

  expect((await previewFile(content)).changes.receipts).toHaveLength(LIMITS.rowsPerImport);
});
