import { describe, expect, it } from 'vitest';
import {
  BUSINESS,
  createConsumerTotal,
  createNcf,
  createPaymentAbroad,
  createPurchase,
  createSale,
  createVoidedNcf,
  MONTH,
} from '../../../test/filings/records.ts';
import { validateReceipts } from '../receipts/validate-receipt.ts';
import { annexA } from './annex-a.ts';
import { estimateItbis } from './itbis-estimate.ts';
import { prepareFiling } from './prepare-filing.ts';

const prepareForm = (form, receipts, overrides = {}) =>
  prepareFiling({ ...MONTH, form, receipts, ...overrides });

const listRows = ({ rows, columns }) =>
  rows.map(({ cells }) => Object.fromEntries(columns.map(({ id }, index) => [id, cells[index]])));

describe('prepareFiling', () => {
  it('writes a sparse receipt, ignoring its stale status', () => {
    const receipt = {
      id: 'a',
      businessId: BUSINESS.id,
      form: '606',
      period: '202612',
      status: 'error',
      counterpartyTaxId: ' 1-01-85004-3 ',
      ncf: 'b01 0000 0007',
      issueDate: '2026-12-01',
      amountGoods: '50.00',
    };
    expect(prepareForm('606', [receipt])).toMatchObject({
      fileName: 'DGII_F_606_130999996_202612.TXT',
      recordCount: 1,
      content:
        '606|130999996|202612|1\r\n101850043|1|02|B0100000007||20261201||0.00|50.00|50.00|0.00|0.00|0.00|0.00|0.00|0.00||0.00|0.00|0.00|0.00|0.00|01',
    });
  });

  it.each([
    ['error', { ncf: 'B0100012' }],
    ['draft', { awaiting: 'review' }],
    ['draft', { awaiting: 'extraction' }],
  ])('has no content while blocked by a %s', (reason, fields) => {
    const filing = prepareForm('606', [createPurchase(), createPurchase(fields)]);
    expect(filing).toMatchObject({ isBlocked: true, content: '', blockers: [{ reason }] });
  });

  it.each([{ period: '202611' }, { form: '607' }, { businessId: 'other' }])(
    'ignores an error in %j',
    (fields) => {
      const filing = prepareForm('606', [
        createPurchase(),
        createPurchase({ ncf: null, ...fields }),
      ]);
      expect(filing).toMatchObject({ isBlocked: false, recordCount: 1 });
    },
  );

  it("refuses more rows than the layout's maximum", () => {
    const voidedNcfs = Array.from({ length: 5000 }, () => createVoidedNcf());
    expect(prepareForm('608', [], { voidedNcfs }).blockers).toEqual([
      { reason: 'tooManyRows', maxRowCount: 4999 },
    ]);
  });

  it('has no content for a month whose only purchase is a consumer invoice', () => {
    expect(prepareForm('606', [createPurchase({ ncf: 'E320000000123' })])).toMatchObject({
      isBlocked: false,
      content: '',
      recordCount: 0,
      leftOut: [{ reason: 'consumerPurchase' }],
      warnings: [{ issue: { code: 'consumerPurchase' } }],
    });
  });

  it('subtracts a credit note from the totals', () => {
    const note = createPurchase({
      ncf: 'E340000000001',
      modifiedNcf: 'E310000000005',
      amountGoods: '200.00',
      itbis: '36.00',
    });
    const { totals } = prepareForm('606', [createPurchase({ ncf: 'E310000000005' }), note]);
    expect(totals).toMatchObject({ amount: '800.00', itbis: '144.00' });
  });

  it('keeps the part of a sale that a credit note settled in the payment columns', () => {
    const sale = createSale({
      paymentMethod: '07',
      paymentSplit: { cash: '680.00', other: '500.00' },
    });
    expect(listRows(prepareForm('607', [sale]))).toMatchObject([
      { cash: '680.00', credit: '0.00', other: '500.00' },
    ]);
  });

  it.each([
    [true, ['E31', 'E32']],
    [false, ['E31', 'B01']],
    [false, []],
  ])('sets isAllElectronic to %s for sales of types %j', (expected, types) => {
    const sales = types.map((type) => createSale({ ncf: createNcf(type, 1) }));
    expect(prepareForm('607', sales).isAllElectronic).toBe(expected);
  });
});

describe('an invoice paid in a later month', () => {
  const NOVEMBER = { period: '202611' };
  const unpaid = createPurchase({
    ...NOVEMBER,
    issueDate: '2026-11-20',
    paymentMethod: '04',
    amountServices: '10000.00',
    itbis: '1800.00',
  });
  const paid = { ...unpaid, paymentDate: '2026-12-05', paymentMethod: '02' };
  const withheld = { ...paid, itbisWithheld: '540.00' };

  it.each(['606', '607'])('leaves the bytes of its own %s unchanged', (form) => {
    const [before, after] = [unpaid, withheld].map((receipt) =>
      prepareForm(form, [{ ...receipt, form }], NOVEMBER),
    );
    expect(after).toMatchObject({ recordCount: 1, content: before.content });
  });

  it('is reported again with its withholding', () => {
    expect(listRows(prepareForm('606', [withheld]))).toMatchObject([
      { issueDate: '2026-11-20', paymentDate: '2026-12-05', itbisWithheld: '540.00' },
    ]);
  });

  it("adds only its withholding to that month's totals", () => {
    expect(prepareForm('606', [withheld]).totals).toEqual({
      amount: '0.00',
      itbis: '0.00',
      itbisWithheld: '540.00',
      isrWithheld: '0.00',
    });
  });

  it('is refused when it is a late credit note with ITBIS withheld', () => {
    const lateNote = {
      ...withheld,
      ncf: 'B0400000001',
      modifiedNcf: 'B0100000001',
      modifiedIssueDate: '2026-09-01',
    };
    expect(prepareForm('606', [lateNote]).blockers).toMatchObject([{ reason: 'error' }]);
  });

  describe('with an error in its withholding', () => {
    const excessive = { ...paid, itbisWithheld: '2000.00' };

    it.each(['606', '607'])('leaves its own %s unblocked and unchanged', (form) => {
      const [before, after] = [unpaid, excessive].map((receipt) =>
        prepareForm(form, [{ ...receipt, form }], NOVEMBER),
      );
      expect(after).toMatchObject({ isBlocked: false, recordCount: 1, content: before.content });
    });

    it("stays in its own month's Annex A", () => {
      expect(annexA({ ...MONTH, ...NOVEMBER, receipts: [excessive] }).boxes[51].total).toBe(
        '1800.00',
      );
    });

    it("stays in its own month's ITBIS charged", () => {
      const receipts = validateReceipts({ ...MONTH, receipts: [{ ...excessive, form: '607' }] });
      expect(estimateItbis({ ...MONTH, receipts, periods: ['202611'] })).toMatchObject([
        { charged: '1800.00' },
      ]);
    });

    it('blocks the month of payment', () => {
      expect(prepareForm('606', [excessive]).blockers).toMatchObject([{ reason: 'error' }]);
    });
  });

  it('blocks its own month when the payment date is in the future', () => {
    const mistyped = { ...withheld, paymentDate: '2027-11-25' };
    expect(prepareForm('606', [mistyped], NOVEMBER).isBlocked).toBe(true);
  });

  it('is not reported again without a withholding', () => {
    expect(prepareForm('606', [paid]).recordCount).toBe(0);
  });
});

describe('the 609', () => {
  it.each([
    ['100.00', '5910.00'],
    ['10.35', '611.69'],
  ])('converts US$ %s at 59.10 to %s', (amountForeign, amount) => {
    expect(listRows(prepareForm('609', [createPaymentAbroad({ amountForeign })]))).toMatchObject([
      { amount },
    ]);
  });

  it('cuts a long name to 50 characters', () => {
    const payment = createPaymentAbroad({ counterpartyName: 'Ñ'.repeat(80) });
    expect(listRows(prepareForm('609', [payment]))).toMatchObject([{ payeeName: 'N'.repeat(50) }]);
  });

  it('gives a payment with no NCF no 606 row', () => {
    expect(prepareForm('606', [createPaymentAbroad()]).recordCount).toBe(0);
  });
});

describe('the consumer summary', () => {
  const IMPORT = { source: 'import', ncfRanges: [{ first: 'B0200000001', last: 'B0200000010' }] };
  const getSummary = (receipts, consumerTotals) =>
    prepareForm('607', receipts, { consumerTotals }).consumerSummary;

  it('is null without consumer sales', () => {
    expect(getSummary([createSale()], [createConsumerTotal({ period: '202611' })])).toBeNull();
  });

  it('adds small and large consumer sales to the typed total', () => {
    const large = createSale({
      ncf: 'E320000000001',
      amountGoods: '250000.00',
      paymentMethod: '03',
    });
    expect(
      getSummary([createSale({ ncf: 'B0200000005' }), large], [createConsumerTotal()]),
    ).toMatchObject({
      invoiceCount: 12,
      amount: '256000.00',
      itbis: '1260.00',
      payments: { cash: '7080.00', card: '250180.00' },
    });
  });

  it('counts only the newest typed total', () => {
    const [older, newer] = [7, 9].map((invoiceCount) => createConsumerTotal({ invoiceCount }));
    expect(getSummary([], [newer, older]).invoiceCount).toBe(9);
  });

  it('skips a receipt that an import already counted', () => {
    const sales = ['B0200000010', 'B0200000011'].map((ncf) => createSale({ ncf }));
    expect(getSummary(sales, [createConsumerTotal(IMPORT)]).invoiceCount).toBe(11);
  });

  it('counts a spreadsheet that was imported twice once', () => {
    expect(
      getSummary([], [createConsumerTotal(IMPORT), createConsumerTotal(IMPORT)]).invoiceCount,
    ).toBe(10);
  });
});
