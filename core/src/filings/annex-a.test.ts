import { describe, expect, it } from 'vitest';
import { BUSINESS, createPurchase, MONTH } from '../../../test/filings/records.ts';
import { annexA } from './annex-a.ts';

const MIXED = { amountGoods: '250.00', amountServices: '750.00' };

describe('annexA', () => {
  it.each([
    ['goods', '50'],
    ['services', '51'],
    ['exempt', '45'],
    ['partlyExempt', '53'],
  ])('sends the ITBIS of a business that sells "%s" to box %s', (sells, box) => {
    const { boxes } = annexA({
      ...MONTH,
      business: { ...BUSINESS, sells },
      receipts: [createPurchase(MIXED)],
    });
    expect(boxes[box]).toEqual({ goods: '45.00', services: '135.00', total: '180.00' });
  });

  it('splits an odd centavo between boxes 50 and 51 without losing it', () => {
    const receipts = [
      createPurchase({ amountGoods: '500.00', amountServices: '500.00', itbis: '180.01' }),
    ];
    expect(annexA({ ...MONTH, receipts }).boxes).toMatchObject({
      50: { total: '90.01' },
      51: { total: '90.00' },
      56: { total: '180.01' },
    });
  });

  it('subtracts a credit note from the box of its invoice', () => {
    const invoice = createPurchase({ ncf: 'E310000000005', itbisUse: 'cost' });
    const note = createPurchase({ ncf: 'E340000000001', modifiedNcf: invoice.ncf, itbis: '36.00' });
    expect(annexA({ ...MONTH, receipts: [invoice, note] }).boxes).toMatchObject({
      47: { total: '144.00' },
      50: { total: '0.00' },
    });
  });

  it("subtracts a credit note on a debit note from the box of that note's invoice", () => {
    const receipts = [
      createPurchase({ ncf: 'B0100000001', itbisUse: 'cost' }),
      createPurchase({ ncf: 'B0300000001', modifiedNcf: 'B0100000001' }),
      createPurchase({ ncf: 'B0400000001', modifiedNcf: 'B0300000001' }),
    ];
    expect(annexA({ ...MONTH, receipts }).boxes).toMatchObject({
      47: { total: '180.00' },
      50: { total: '0.00' },
    });
  });

  it('counts an invoice paid in a later month in its own month only', () => {
    const receipts = [createPurchase({ paymentDate: '2027-01-05', itbisWithheld: '54.00' })];
    const totals = ['202612', '202701'].map(
      (period) => annexA({ ...MONTH, receipts, period }).boxes[52].total,
    );
    expect(totals).toEqual(['180.00', '0.00']);
  });

  it.each([
    ['consumerPurchase', { ncf: 'E320000000123' }],
    [
      'lateCreditNote',
      { ncf: 'B0400000001', modifiedNcf: 'B0100000001', modifiedIssueDate: '2026-10-01' },
    ],
    ['draft', { awaiting: 'review' }],
    ['error', { ncf: 'B0100012' }],
  ])('leaves out a receipt for the reason %s', (reason, fields) => {
    expect(annexA({ ...MONTH, receipts: [createPurchase(fields)] })).toMatchObject({
      boxes: { 52: { total: '0.00' } },
      leftOut: [{ reason }],
    });
  });
});
