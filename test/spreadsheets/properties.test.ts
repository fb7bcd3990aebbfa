import { consumerTotalSchema, prepareFiling, receiptSchema, sumMoney } from '@cuadre/core';
import { createWorkbook } from '@cuadre/core/spreadsheets';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { errorFreeLedgerArbitrary, PERIODS } from '../filings/arbitraries.ts';
import { createNcf, MONTH } from '../filings/records.ts';
import { createXlsx, importFile, readContent } from './support.ts';

const FILE_WRITERS = {
  TXT: (filing) => filing.content,
  XLSX: (filing, { business, receipts }) =>
    createWorkbook({
      business: { ...business, name: 'Colmado' },
      period: filing.period,
      filings: [filing],
      receipts,
    }),
};

describe.each(['606', '607'])('the %s', (form) => {
  test.each(Object.keys(FILE_WRITERS))('is exported unchanged after its %s is imported', (format) =>
    fc.assert(
      fc.asyncProperty(errorFreeLedgerArbitrary, async (ledger) => {
        const filings = PERIODS.map((period) => prepareFiling({ ...ledger, form, period }));
        let importedLedger = { ...ledger, receipts: [] };
        for (const filing of filings.filter(({ recordCount }) => recordCount > 0)) {
          importedLedger = await importFile(
            await FILE_WRITERS[format](filing, ledger),
            importedLedger,
          );
        }

        const contents = PERIODS.map(
          (period) => prepareFiling({ ...importedLedger, form, period }).content,
        );
        expect(contents).toEqual(filings.map(({ content }) => content));
      }),
      { numRuns: 60 },
    ),
  );
});

test('overlapping imports count each consumer sale once', () => {
  const sequencesArbitrary = fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1 });
  const createFile = (sequences) =>
    [
      'NCF,Fecha,Subtotal',
      ...sequences.map((sequence) => `${createNcf('B02', sequence)},2026-12-15,${sequence}.25`),
    ].join('\n');

  return fc.assert(
    fc.asyncProperty(fc.array(sequencesArbitrary, { minLength: 1 }), async (files) => {
      let records = {};
      for (const sequences of files) records = await importFile(createFile(sequences), records);

      const distinctSequences = [...new Set(files.flat())];
      expect(prepareFiling({ ...MONTH, ...records, form: '607' }).consumerSummary).toMatchObject({
        invoiceCount: distinctSequences.length,
        amount: sumMoney(distinctSequences.map((sequence) => `${sequence}.25`)),
      });
    }),
  );
});

describe('a file with arbitrary cells', () => {
  const VALID_CELLS = {
    NCF: 'B0100000001',
    Fecha: '15/12/2026',
    RNC: '130999015',
    Total: '1,180.00',
    ITBIS: '180',
    Moneda: 'DOP',
  };
  const arbitraryText = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 250 }),
    fc.stringMatching(/^[-(]?[\d.,]{0,18}(E\+\d\d)?$/),
    fc.constantFrom('B0200000001', 'B0400000001', '31/12/1900', '31/12/2099', 'USD'),
  );
  const rowArbitrary = fc.tuple(
    ...Object.values(VALID_CELLS).map((cell) =>
      fc.oneof({ arbitrary: fc.constant(cell), weight: 3 }, arbitraryText),
    ),
    arbitraryText,
  );
  const fileArbitrary = fc
    .tuple(fc.constantFrom('Cliente', 'Proveedor'), fc.array(rowArbitrary))
    .map(([nameHeading, rows]) =>
      [[...Object.keys(VALID_CELLS), nameHeading], Object.values(VALID_CELLS), ...rows]
        .map((cells) => cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(','))
        .join('\n'),
    );

  test('yields only records that the server accepts', () =>
    fc.assert(
      fc.asyncProperty(fileArbitrary, async (content) => {
        const { receipts, consumerTotals } = await importFile(content);

        expect(receiptSchema.array().safeParse(receipts).error).toBeUndefined();
        expect(consumerTotalSchema.array().safeParse(consumerTotals).error).toBeUndefined();
      }),
    ));

  test('adds nothing the second time', () =>
    fc.assert(
      fc.asyncProperty(fileArbitrary, async (content) => {
        const records = await importFile(content);

        expect(await importFile(content, records)).toEqual(records);
      }),
    ));
});

test('a truncated workbook is rejected', async () => {
  const workbook = await createXlsx([
    ['NCF', 'Fecha', 'Monto'],
    ['B0100000001', '15/12/2026', 100],
  ]);

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 4, max: workbook.length - 22 }), async (length) => {
      expect((await readContent(workbook.subarray(0, length))).problem).toEqual({
        code: 'corruptWorkbook',
      });
    }),
  );
});
