import { annexA, prepareFiling } from '@cuadre/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { checkFile, parseRows } from '../dgii-checker/check-file.ts';
import { isCreditNoteNcf, parseCents, sumCents } from '../dgii-checker/fields.ts';
import { errorFreeLedgerArbitrary, PERIODS } from './arbitraries.ts';

const prepareAllFilings = (ledger) =>
  PERIODS.flatMap((period) =>
    ['606', '607', '609'].map((form) => prepareFiling({ ...ledger, form, period })),
  );

describe('any error-free set of receipts', () => {
  it('exports files that the checker accepts', () => {
    const rowCountByForm = { 606: 0, 607: 0, 609: 0 };
    fc.assert(
      fc.property(errorFreeLedgerArbitrary, (ledger) => {
        for (const filing of prepareAllFilings(ledger).filter(
          ({ recordCount }) => recordCount > 0,
        )) {
          expect(checkFile(Buffer.from(filing.content), filing.period)).toEqual([]);
          rowCountByForm[filing.form] += filing.recordCount;
        }
      }),
      { numRuns: 300 },
    );
    expect(Math.min(...Object.values(rowCountByForm))).toBeGreaterThan(200);
  });

  it('exports the same bytes in any order', () => {
    const listContents = (ledger) => prepareAllFilings(ledger).map(({ content }) => content);
    fc.assert(
      fc.property(errorFreeLedgerArbitrary, (ledger) => {
        expect(listContents({ ...ledger, receipts: ledger.receipts.toReversed() })).toEqual(
          listContents(ledger),
        );
      }),
    );
  });

  it('gives an Annex A that agrees with the 606', () => {
    fc.assert(
      fc.property(errorFreeLedgerArbitrary, (ledger) => {
        const reportedKeys = new Set();
        for (const period of PERIODS) {
          const { content } = prepareFiling({ ...ledger, form: '606', period });
          const firstRows = parseRows(Buffer.from(content)).filter(
            (row) => !reportedKeys.has(row(1) + row(4)),
          );
          firstRows.forEach((row) => reportedKeys.add(row(1) + row(4)));
          const sumField = (fieldNumber) =>
            firstRows.reduce(
              (sum, row) => sum + (isCreditNoteNcf(row(4)) ? -1 : 1) * sumCents(row, fieldNumber),
              0,
            );

          const { boxes } = annexA({ ...ledger, period });
          expect(parseCents(boxes[48].total)).toBe(sumField(14));
          expect(parseCents(boxes[52].total)).toBe(sumField(15) - sumField(13));
          expect(parseCents(boxes[53].total)).toBe(sumField(13));
        }
      }),
    );
  });
});
