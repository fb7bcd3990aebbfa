import { describe, expect, it } from 'vitest';
import {
  BUSINESS,
  CEDULA,
  COMPANY_RNC,
  createBlankReceipt,
  createPaymentAbroad,
  createPurchase,
  MONTH,
  OTHER_COMPANY_RNC,
} from '../../../test/filings/records.ts';
import { applyReceiptPatch } from '../receipts/apply-patch.ts';
import { buildReceipt } from '../receipts/build-receipt.ts';
import { validateReceipts } from '../receipts/validate-receipt.ts';
import { applyReading } from './apply-reading.ts';
import { createFormPatch, suggestMove, suggestPeriod } from './suggest-move.ts';

const CLIENT = { id: 'client', taxId: OTHER_COMPANY_RNC };
const getSuggestion = (fields) =>
  suggestMove({ receipt: createPurchase(fields), businesses: [BUSINESS, CLIENT] });

describe('suggestMove', () => {
  it.each([
    ['names the business as buyer', { printedFilerTaxId: BUSINESS.taxId }],
    ['names a stranger as buyer', { printedFilerTaxId: CEDULA }],
    [
      'is from a client to the business',
      { counterpartyTaxId: CLIENT.taxId, printedFilerTaxId: BUSINESS.taxId },
    ],
  ])('suggests nothing when the invoice %s', (_, fields) => {
    expect(getSuggestion(fields)).toBeNull();
  });

  it.each([
    [CLIENT.id, '606', { printedFilerTaxId: CLIENT.taxId }],
    [CLIENT.id, '607', { counterpartyTaxId: CLIENT.taxId, printedFilerTaxId: CEDULA }],
    [BUSINESS.id, '606', { form: '607', ncf: 'B1100000001' }],
    [BUSINESS.id, '609', { ncf: 'E470000000001' }],
    [BUSINESS.id, '609', { ncf: null, country: '840' }],
  ])('suggests business %s and form %s for %j', (businessId, form, fields) => {
    expect(getSuggestion(fields)).toMatchObject({ businessId, form });
  });

  it('swaps the parties when the business is the issuer', () => {
    const { patch } = getSuggestion({
      counterpartyTaxId: BUSINESS.taxId,
      printedFilerTaxId: COMPANY_RNC,
    });
    expect(patch).toMatchObject({
      form: '607',
      counterpartyTaxId: COMPANY_RNC,
      printedFilerTaxId: BUSINESS.taxId,
    });
  });
});

describe('createFormPatch', () => {
  const moveReceipt = (receipt, form) =>
    buildReceipt({ ...receipt, ...createFormPatch(receipt, form) });

  it('carries an amount in dollars off the 609 and back', () => {
    const purchase = moveReceipt(createPaymentAbroad(), '606');
    expect([purchase.amountServices, moveReceipt(purchase, '609').amountForeign]).toEqual([
      '5910.00',
      '100.00',
    ]);
  });

  it('restores a purchase on credit that was moved to the 609 and back', () => {
    const purchase = createPurchase({ isc: '100.00', paymentMethod: '04' });
    expect(moveReceipt(moveReceipt(purchase, '609'), '606')).toEqual(purchase);
  });

  it('keeps an amount that was changed on the 609', () => {
    const payment = { ...moveReceipt(createPurchase(), '609'), amountForeign: '500.00' };
    expect(moveReceipt(payment, '606')).toMatchObject({
      amountGoods: '0.00',
      amountServices: '500.00',
      itbis: '0.00',
    });
  });
});

describe('a Dominican invoice that is read on the 609 and moved to the 606', () => {
  const createField = (value, needsReview = false) => ({ value, confidence: 1, needsReview });
  const fields = {
    ncf: createField('B0100000001'),
    currency: createField('DOP'),
    subtotal: createField('1000.00'),
    itbis: createField('180.00', true),
    total: createField('1180.01'),
  };
  const receipt = createBlankReceipt({ form: '609', awaiting: 'extraction' });
  const reading = { fields, confidence: 1, notices: [] };
  const draft = applyReceiptPatch(
    receipt,
    applyReading({ receipt, reading, business: BUSINESS, previousReceipts: [], typedFields: [] }),
  );
  const purchase = applyReceiptPatch(draft, createFormPatch(draft, '606'));

  it('has the parts that were read', () => {
    expect(purchase).toMatchObject({ amountGoods: '1000.00', itbis: '180.00' });
  });

  it('still flags an uncertain part', () => {
    expect(purchase.fieldEvidence.itbis.needsReview).toBe(true);
  });
});

describe('suggestPeriod', () => {
  it.each([
    ['202701', createPurchase({ issueDate: '2027-01-02' })],
    ['202701', createPaymentAbroad({ paymentDate: '2027-01-04' })],
    [null, createPurchase({ issueDate: '2028-01-02' })],
    [null, createPurchase({ issueDate: '2026-11-02' })],
  ])('suggests %s', (expected, receipt) => {
    expect(suggestPeriod(validateReceipts({ ...MONTH, receipts: [receipt] })[0])).toBe(expected);
  });
});
