import { describe, expect, it } from 'vitest';
import {
  BUSINESS,
  CEDULA,
  COMPANY_RNC,
  createBlankReceipt,
  createPaymentAbroad,
  createPurchase,
  MONTH,
} from '../../../test/filings/records.ts';
import { buildReceipt } from '../receipts/build-receipt.ts';
import { receiptPatchSchema } from '../receipts/receipt.ts';
import { validateReceipts } from '../receipts/validate-receipt.ts';
import { applyReading, canAcceptWithoutReview } from './apply-reading.ts';

const INVOICE = {
  issuerTaxId: COMPANY_RNC,
  issuerName: 'Ferretería El Yunque',
  buyerTaxId: BUSINESS.taxId,
  ncf: 'B0100000001',
  issueDate: '2026-12-10',
  subtotal: '1000.00',
  itbis: '180.00',
  total: '1180.00',
};
const OWN_INVOICE = { ...INVOICE, issuerTaxId: BUSINESS.taxId, buyerTaxId: CEDULA };
const FOREIGN_INVOICE = {
  issuerName: 'NORTHWIND HOSTING LLC',
  documentNumber: 'A-7',
  issueDate: '2026-12-10',
  total: '100.00',
};

/** Returns the validated draft that reading `values` gives. */
function prefillReceipt(
  values,
  { form = '606', uncertain = [], typed = {}, previousReceipts = [], notices = [] } = {},
) {
  const fields = Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [
        name,
        { value, confidence: 0.9, needsReview: uncertain.includes(name) },
      ]),
  );
  const receipt = createBlankReceipt({ form, awaiting: 'extraction', ...typed });
  const reading = { fields, confidence: 0.9, notices, pages: [] };
  const patch = applyReading({
    receipt,
    reading,
    business: BUSINESS,
    previousReceipts,
    typedFields: Object.keys(typed),
  });
  const receipts = [buildReceipt({ ...receipt, ...receiptPatchSchema.strict().parse(patch) })];
  return validateReceipts({ ...MONTH, receipts })[0];
}

describe('applyReading', () => {
  it('prefills a purchase from its issuer', () => {
    expect(prefillReceipt(INVOICE)).toMatchObject({
      awaiting: 'review',
      counterpartyTaxId: COMPANY_RNC,
      printedFilerTaxId: BUSINESS.taxId,
      amountGoods: '1000.00',
      itbis: '180.00',
      printedTotal: '1180.00',
      issues: [],
    });
  });

  it.each([
    ['a sale', '607', 'B0100000001'],
    ['a type 41 purchase', '606', 'E410000000001'],
    ['a type 47 payment', '609', 'E470000000001'],
  ])('takes the counterparty of %s from the buyer', (_, form, ncf) => {
    expect(prefillReceipt({ ...OWN_INVOICE, ncf }, { form })).toMatchObject({
      counterpartyTaxId: CEDULA,
      printedFilerTaxId: BUSINESS.taxId,
    });
  });

  it("takes a buyer's foreign id as a passport", () => {
    const values = { ...OWN_INVOICE, buyerTaxId: undefined, buyerForeignId: 'XA123456' };
    expect(prefillReceipt(values, { form: '607' })).toMatchObject({
      counterpartyTaxId: 'XA123456',
      isPassport: true,
    });
  });

  it('derives the net amount from the total less taxes and tip', () => {
    expect(
      prefillReceipt({ ...INVOICE, subtotal: undefined, tip: '100.00', total: '1280.00' })
        .amountGoods,
    ).toBe('1000.00');
  });

  it('takes the ITBIS of an invoice that gives no tax credit to cost', () => {
    expect(prefillReceipt({ ...INVOICE, itbisUse: 'cost' }).itbisUse).toBe('cost');
  });

  it('keeps the split between goods and services', () => {
    expect(prefillReceipt({ ...INVOICE, amountServices: '400.00' })).toMatchObject({
      amountGoods: '600.00',
      amountServices: '400.00',
    });
  });

  it('keeps the payment split of a sale that was captured as a purchase', () => {
    const paymentSplit = { cash: '180.00', card: '1000.00' };
    expect(prefillReceipt({ ...OWN_INVOICE, paymentMethod: '07', paymentSplit })).toMatchObject({
      paymentSplit,
    });
  });

  it('never takes dollars for pesos', () => {
    expect(prefillReceipt({ ...INVOICE, currency: 'USD' })).toMatchObject({
      amountGoods: '0.00',
      foreignAmounts: { amountGoods: '1000.00', itbis: '180.00' },
    });
  });

  it('prefills a 609 in dollars, paid on its issue date', () => {
    expect(prefillReceipt(FOREIGN_INVOICE, { form: '609' })).toMatchObject({
      currency: 'USD',
      amountForeign: '100.00',
      paymentDate: '2026-12-10',
    });
  });

  it('flags the payment date that it assumes for a stated withholding', () => {
    expect(prefillReceipt({ ...INVOICE, itbisWithheld: '54.00' })).toMatchObject({
      itbisWithheld: '54.00',
      paymentDate: '2026-12-10',
      fieldEvidence: { paymentDate: { needsReview: true } },
    });
  });

  it('leaves out the withholding that an unpaid invoice expects', () => {
    expect(
      prefillReceipt({ ...INVOICE, itbisWithheld: '54.00', paymentMethod: '04' }).itbisWithheld,
    ).toBe('0.00');
  });

  it('flags a required field that was not found', () => {
    expect(prefillReceipt({ ...INVOICE, ncf: undefined }).fieldEvidence.ncf).toEqual({
      confidence: 0,
      needsReview: true,
    });
  });

  it('does not take a misread buyer for another taxpayer', () => {
    expect(
      prefillReceipt({ ...INVOICE, buyerTaxId: '130999990' }, { uncertain: ['buyerTaxId'] }).issues,
    ).toEqual([]);
  });
});

describe('typed fields', () => {
  it('keep their value', () => {
    expect(prefillReceipt(INVOICE, { typed: { ncf: 'B0100000777' } }).ncf).toBe('B0100000777');
  });

  it('are not doubled by a net amount read into the other field', () => {
    expect(prefillReceipt(INVOICE, { typed: { amountServices: '1000.00' } })).toMatchObject({
      amountGoods: '0.00',
      amountServices: '1000.00',
    });
  });

  it('in pesos survive a reading in dollars', () => {
    const receipt = prefillReceipt(
      { ...INVOICE, currency: 'USD' },
      { typed: { amountGoods: '59100.00' } },
    );
    expect(receipt).toMatchObject({ currency: 'DOP', amountGoods: '59100.00', itbis: '0.00' });
  });
});

describe('a known supplier', () => {
  const CHOICES = { expenseType: '03', paymentMethod: '02', amountServices: '1000.00' };
  const previousReceipts = [
    createPurchase({ expenseType: '05' }),
    createPurchase({ ...CHOICES, counterpartyName: 'El Yunque SRL' }),
    createPurchase({ expenseType: '07', awaiting: 'review' }),
  ];

  it('brings back the choices of its last reviewed receipt', () => {
    expect(prefillReceipt(INVOICE, { previousReceipts })).toMatchObject({
      ...CHOICES,
      amountGoods: '0.00',
    });
  });

  it('does not override what was read with confidence', () => {
    const receipt = prefillReceipt(
      { ...INVOICE, paymentMethod: '03', amountGoods: '1000.00' },
      { previousReceipts },
    );
    expect(receipt).toMatchObject({
      counterpartyName: INVOICE.issuerName,
      paymentMethod: '03',
      amountGoods: '1000.00',
    });
  });

  it('replaces an uncertain name and clears its flag', () => {
    const receipt = prefillReceipt(INVOICE, { previousReceipts, uncertain: ['issuerName'] });
    expect([receipt.counterpartyName, canAcceptWithoutReview(receipt)]).toEqual([
      'El Yunque SRL',
      true,
    ]);
  });

  it('keeps the flag of an uncertain amount that moves to services', () => {
    const receipt = prefillReceipt(INVOICE, { previousReceipts, uncertain: ['subtotal'] });
    expect(receipt.fieldEvidence.amountServices.needsReview).toBe(true);
  });

  it('is recognized by name on the 609', () => {
    const receipt = prefillReceipt(FOREIGN_INVOICE, {
      form: '609',
      previousReceipts: [createPaymentAbroad()],
    });
    expect(receipt).toMatchObject({
      counterpartyTaxId: '98-7654321',
      country: '840',
      serviceDetail: '21',
    });
  });
});

describe('canAcceptWithoutReview', () => {
  it.each([
    [true, 'a clean reading', prefillReceipt(INVOICE)],
    [false, 'a flag', prefillReceipt(INVOICE, { uncertain: ['itbis'] })],
    [false, 'a notice', prefillReceipt(INVOICE, { notices: ['testDocument'] })],
    [false, 'a warning', prefillReceipt({ ...INVOICE, ncf: 'B0200000001' })],
  ])('is %s for %s', (expected, _, receipt) => {
    expect(canAcceptWithoutReview(receipt)).toBe(expected);
  });
});
