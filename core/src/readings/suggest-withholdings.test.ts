import { describe, expect, it } from 'vitest';
import {
  CEDULA,
  createPaymentAbroad,
  createPurchase,
  createSale,
  MONTH,
  TODAY,
} from '../../../test/filings/records.ts';
import { validateReceipts } from '../receipts/validate-receipt.ts';
import { createPaymentPatch, suggestWithholdings } from './suggest-withholdings.ts';

const SERVICES = { amountServices: '10000.00', itbis: '1800.00' };
const FEES = { ...SERVICES, counterpartyTaxId: CEDULA };
const listSuggestions = (receipt) => suggestWithholdings({ ...MONTH, receipt });

describe('suggestWithholdings', () => {
  describe.each([
    [
      "an individual's fees in May 2026",
      '1800.00',
      '1000.00',
      createPurchase({ ...FEES, period: '202605', issueDate: '2026-05-12' }),
    ],
    [
      'fees billed in June and paid on July 1',
      '1800.00',
      '1500.00',
      createPurchase({
        ...FEES,
        period: '202606',
        issueDate: '2026-06-12',
        paymentDate: '2026-07-01',
      }),
    ],
    ["an individual's fees in December 2026", '1800.00', '1500.00', createPurchase(FEES)],
    [
      'goods from an unregistered person',
      '180.00',
      '0.00',
      createPurchase({ ncf: 'B1100000001', counterpartyTaxId: CEDULA }),
    ],
    ["a company's services", '540.00', '0.00', createPurchase(SERVICES)],
    ['a sale to the State', '0.00', '50.00', createSale({ ncf: 'B1500000001' })],
    ['fees paid abroad', '0.00', '1595.70', createPaymentAbroad()],
    ['royalties paid abroad', '0.00', '886.50', createPaymentAbroad({ serviceDetail: '81' })],
  ])('for %s', (_, itbisWithheld, isrWithheld, receipt) => {
    const [{ patch }] = listSuggestions(receipt);

    it('uses the rates of the payment date', () => {
      expect(patch).toMatchObject({ itbisWithheld, isrWithheld });
    });

    it('leaves the receipt valid', () => {
      expect(
        validateReceipts({ ...MONTH, receipts: [{ ...receipt, ...patch }] })[0].issues,
      ).toEqual([]);
    });
  });

  it('suggests nothing for goods from a company', () => {
    expect(listSuggestions(createPurchase())).toEqual([]);
  });

  it('omits the 30% for a company that bills by e-CF', () => {
    const suggestions = listSuggestions(createPurchase({ ...SERVICES, ncf: 'E310000000001' }));
    expect(suggestions.map(({ kind }) => kind)).toEqual(['securityServices']);
  });

  it('takes an invoice on credit as paid today', () => {
    expect(
      listSuggestions(createPurchase({ ...FEES, paymentMethod: '04' }))[0].patch.paymentDate,
    ).toBe(TODAY);
  });
});

it('drops the ISR type from a payment with no ISR withheld', () => {
  const payment = { paymentDate: TODAY, paymentMethod: '02', isrWithholdingType: '02' };
  expect(createPaymentPatch(createPurchase(), payment).isrWithholdingType).toBeNull();
});
