import { describe, expect, it } from 'vitest';
import {
  BUSINESS,
  createPaymentAbroad,
  createPurchase,
  PERIOD,
} from '../../../test/filings/records.ts';
import { ZERO_INVOICE_AMOUNTS } from '../receipts/amounts.ts';
import { clearStaleRate, createRatePatch, getRateRequest } from './receipt-rate.ts';

const REQUEST = { base: 'USD', date: '2026-12-10' };
const provisional = createPaymentAbroad({ exchangeRateDate: '2026-12-09' });

describe('getRateRequest', () => {
  it("asks for a 609's payment date", () => {
    expect(
      getRateRequest(createPaymentAbroad({ issueDate: '2026-12-01', exchangeRate: null }), []),
    ).toEqual(REQUEST);
  });

  it("asks for a purchase's issue date", () => {
    const purchase = createPurchase({
      currency: 'USD',
      foreignAmounts: ZERO_INVOICE_AMOUNTS,
      paymentDate: '2026-12-20',
    });
    expect(getRateRequest(purchase, [])).toEqual(REQUEST);
  });

  it('asks again while the rate is from an earlier day', () => {
    expect(getRateRequest(provisional, [])).toEqual(REQUEST);
  });

  it('keeps an earlier rate once the month is exported', () => {
    expect(
      getRateRequest(provisional, [{ businessId: BUSINESS.id, form: '609', period: PERIOD }]),
    ).toBeNull();
  });
});

describe('createRatePatch', () => {
  const rate = { ...REQUEST, rate: '60.00' };

  it("replaces an earlier rate with the right day's", () => {
    expect(createRatePatch(provisional, rate)).toEqual({
      exchangeRate: '60.00',
      exchangeRateDate: '2026-12-10',
    });
  });

  it.each([
    ['the rate is final', createPaymentAbroad(), rate],
    ['the rate was typed', { ...provisional, isExchangeRateManual: true }, rate],
    ['the new rate is no more recent', provisional, { ...rate, date: '2026-12-09' }],
    ['the new rate is from after the payment', provisional, { ...rate, date: '2026-12-11' }],
    ['the currency differs', provisional, { ...rate, base: 'EUR' }],
  ])('changes nothing when %s', (_, receipt, fetchedRate) => {
    expect(createRatePatch(receipt, fetchedRate)).toBeNull();
  });
});

describe('clearStaleRate', () => {
  const manual = createPaymentAbroad({ isExchangeRateManual: true });

  it.each([
    [{ paymentDate: '2026-12-11' }, createPaymentAbroad()],
    [{ currency: 'EUR' }, manual],
    [{ isExchangeRateManual: false }, manual],
  ])('clears the rate on %j', (patch, receipt) => {
    expect(clearStaleRate(receipt, patch)).toMatchObject({ ...patch, exchangeRate: null });
  });

  it('keeps a typed rate when the date changes', () => {
    expect(clearStaleRate(manual, { paymentDate: '2026-12-11' })).toEqual({
      paymentDate: '2026-12-11',
    });
  });
});
