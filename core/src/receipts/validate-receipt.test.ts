import { describe, expect, it } from 'vitest';
import {
  BUSINESS,
  CEDULA,
  createPaymentAbroad,
  createPurchase,
  createSale,
  MONTH,
  OTHER_COMPANY_RNC,
} from '../../../test/filings/records.ts';
import { getToday } from '../values/day.ts';
import { validateReceipt, validateReceipts } from './validate-receipt.ts';
import { createValidationContext } from './validation-context.ts';

const formatIssue = ({ severity, field, code }) => `${severity} ${field} ${code}`;

/** Returns the issues of the last receipt. */
function listIssues(...receipts) {
  return validateReceipts({ ...MONTH, receipts })
    .at(-1)
    .issues.map(formatIssue);
}

const PAID = { paymentDate: '2026-12-15' };
const SERVICES = { amountServices: '1000.00' };
const INFORMAL = { ncf: 'B1100000001', counterpartyTaxId: CEDULA };

describe('a purchase', () => {
  it.each([
    ['as built', {}],
    ['with an RNC typed with dashes', { counterpartyTaxId: ' 1-01-85004-3 ' }],
    ['with ITBIS one peso over 18%', { itbis: '181.00' }],
    ['with ISC in the ITBIS base', { amountGoods: '2513.97', isc: '1343.62', itbis: '694.37' }],
    ['of the month before', { issueDate: '2026-11-30' }],
    [
      'of minor expenses with no supplier',
      { ncf: 'B1300000001', counterpartyTaxId: null, itbis: '0.00' },
    ],
    [
      'paid in a later month with a withholding',
      { paymentDate: '2027-01-05', itbisWithheld: '54.00' },
    ],
    [
      'of earlier services paid with no withholding',
      { ...SERVICES, ...PAID, issueDate: '2026-11-30' },
    ],
    [
      'credited on the 30th day',
      { ncf: 'E340000000001', modifiedNcf: 'E310000000005', modifiedIssueDate: '2026-11-10' },
    ],
    ['of type 11 with all its ITBIS withheld', { ...PAID, ...INFORMAL, itbisWithheld: '180.00' }],
  ])('is valid %s', (_, fields) => {
    expect(listIssues(createPurchase(fields))).toEqual([]);
  });

  it.each([
    ['error counterpartyTaxId taxIdMissing', { counterpartyTaxId: null }],
    ['error counterpartyTaxId taxIdMalformed', { counterpartyTaxId: '1018500' }],
    ['warning counterpartyTaxId taxIdCheckDigit', { counterpartyTaxId: '101850042' }],
    ['warning counterpartyTaxId taxIdCheckDigit', { counterpartyTaxId: '101581601' }],
    ['warning counterpartyTaxId taxIdIsFiler', { counterpartyTaxId: BUSINESS.taxId }],
    ['error counterpartyTaxId cedulaRequired', { ncf: 'E410000000001', paymentMethod: '04' }],
    ['warning printedFilerTaxId otherBuyer', { printedFilerTaxId: OTHER_COMPANY_RNC }],
    ['error ncf ncfMissing', { ncf: ' ' }],
    ['error ncf ncfMalformed', { ncf: 'B0100012' }],
    ['error ncf ncfTypeUnknown', { ncf: 'B3100000001' }],
    ['error ncf ncfTypeWrongForm', { ncf: 'B1200000001' }],
    ['warning ncf consumerPurchase', { ncf: 'E320000000123', counterpartyTaxId: null }],
    ['error modifiedNcf modifiedNcfMissing', { ncf: 'E340000000001' }],
    ['error modifiedNcf ncfMalformed', { ncf: 'B0400000001', modifiedNcf: 'B01' }],
    ['error modifiedNcf modifiedNcfIsOwn', { ncf: 'B0400000001', modifiedNcf: 'B0400000001' }],
    [
      'warning modifiedNcf consumerPurchaseNote',
      { ncf: 'B0400000001', modifiedNcf: 'B0200000001' },
    ],
    [
      'warning itbis lateCreditNote',
      { ncf: 'B0400000001', modifiedNcf: 'B0100000001', modifiedIssueDate: '2026-11-09' },
    ],
    [
      'warning amountGoods textCorrection',
      { ncf: 'E340000000001', modifiedNcf: 'E310000000001', amountGoods: '0.00', itbis: '0.00' },
    ],
    ['error issueDate issueDateMissing', { issueDate: null }],
    ['error issueDate issueDateAfterPeriod', { issueDate: '2027-01-02' }],
    ['error issueDate dateInFuture', { issueDate: '2027-01-08', period: '202701' }],
    ['warning issueDate issueDateLongAgo', { issueDate: '2026-09-30' }],
    ['error paymentDate dateInFuture', { paymentDate: '2027-01-08' }],
    ['error paymentDate paymentBeforeIssue', { paymentDate: '2026-12-09' }],
    ['error paymentDate paymentDateMissing', { itbisWithheld: '54.00' }],
    [
      'error paymentDate paymentOutsidePeriod',
      { issueDate: '2026-11-10', paymentDate: '2026-11-30', itbisWithheld: '54.00' },
    ],
    ['error amountGoods amountMissing', { amountGoods: '0.00', itbis: '0.00' }],
    ['error tip amountTooLarge', { tip: '1000000000.00' }],
    ['warning itbis itbisAboveRate', { itbis: '181.01' }],
    ['error itbis itbisNotAllowed', { ncf: 'B1300000001' }],
    ['warning itbis itbisUnexpected', { ncf: 'B1400000001' }],
    ['warning printedTotal totalMismatch', { printedTotal: '1280.00' }],
    ['error itbisWithheld itbisWithheldAboveBilled', { ...PAID, itbisWithheld: '200.00' }],
    [
      'error itbisWithheld itbisWithholdingForPerson',
      { ...PAID, ...SERVICES, counterpartyTaxId: CEDULA },
    ],
    ['error itbisWithheld itbisWithholdingForInformalPurchase', { ...PAID, ...INFORMAL }],
    [
      'warning itbisWithheld itbisWithholdingForInformalPurchase',
      { ...INFORMAL, paymentMethod: '01' },
    ],
    [
      'warning itbisWithheld itbisWithholdingForInformalPurchase',
      { ...INFORMAL, paymentDate: '2027-01-05' },
    ],
    [
      'error itbisWithheld itbisWithholdingForEarlierServices',
      { ...SERVICES, paymentDate: '2027-01-05', isrWithheld: '50.00', isrWithholdingType: '03' },
    ],
    [
      'warning itbisWithheld itbisWithholdingForInformalPurchase',
      { ...PAID, ...INFORMAL, itbisWithheld: '54.00' },
    ],
    ['error isrWithholdingType isrTypeMissing', { ...PAID, isrWithheld: '150.00' }],
    ['error isrWithheld isrAmountMissing', { ...PAID, isrWithholdingType: '02' }],
    [
      'error isrWithheld isrWithheldAboveAmount',
      { ...PAID, isrWithheld: '1000.01', isrWithholdingType: '02' },
    ],
  ])('gets "%s" for %j', (expected, fields) => {
    expect(listIssues(createPurchase(fields))).toEqual([expected]);
  });

  it("needs no withholding on an individual's late credit note, which reports no ITBIS", () => {
    const note = createPurchase({
      ...PAID,
      ...SERVICES,
      counterpartyTaxId: CEDULA,
      ncf: 'B0400000001',
      modifiedNcf: 'B0100000001',
      modifiedIssueDate: '2026-10-01',
    });
    expect(listIssues(note)).toEqual(['warning itbis lateCreditNote']);
  });

  it.each([
    ['B0100000001', []],
    ['B0200000001', ['error modifiedNcf modifiedNcfIsConsumerNote']],
  ])('that credits a debit note on %s gets %j', (invoiceNcf, expected) => {
    const debitNote = createPurchase({ ncf: 'B0300000001', modifiedNcf: invoiceNcf });
    const creditNote = createPurchase({ ncf: 'B0400000001', modifiedNcf: debitNote.ncf });
    expect(listIssues(debitNote, creditNote)).toEqual(expected);
  });
});

describe('a sale', () => {
  const ANONYMOUS = { ncf: 'B0200000005', counterpartyTaxId: null };
  const ANONYMOUS_NOTE = { ...ANONYMOUS, ncf: 'B0400000001', modifiedNcf: 'B0200000005' };

  it.each([
    [['warning ncf consumerSale'], ANONYMOUS],
    [
      ['warning ncf consumerSale', 'warning amountGoods consumerSaleNearThreshold'],
      { ...ANONYMOUS, amountGoods: '249999.99' },
    ],
    [['error counterpartyTaxId buyerRequired'], { ...ANONYMOUS, amountGoods: '250000.00' }],
    [[], ANONYMOUS_NOTE],
    [[], { isPassport: true, counterpartyTaxId: 'XA 123456' }],
    [['error counterpartyTaxId passportMalformed'], { isPassport: true, counterpartyTaxId: '|' }],
    [['error ncf ncfTypeWrongForm'], INFORMAL],
    [['warning printedFilerTaxId otherIssuer'], { printedFilerTaxId: OTHER_COMPANY_RNC }],
    [['error paymentDate paymentDateMissing'], { isrWithheld: '50.00' }],
    [
      ['error paymentSplit paymentSplitMismatch'],
      { paymentMethod: '07', paymentSplit: { cash: '680.00' } },
    ],
  ])('gets %j for %j', (expected, fields) => {
    expect(listIssues(createSale(fields))).toEqual(expected);
  });

  it('needs a buyer on a small note against a large consumer invoice', () => {
    const invoice = createSale({ ncf: 'B0200000005', amountGoods: '300000.00' });
    expect(listIssues(invoice, createSale(ANONYMOUS_NOTE))).toEqual([
      'error counterpartyTaxId buyerRequired',
    ]);
  });
});

describe('a payment abroad', () => {
  it('needs no NCF and no Dominican tax id', () => {
    expect(listIssues(createPaymentAbroad())).toEqual([]);
  });

  it.each([
    ['error counterpartyName payeeNameMissing', { counterpartyName: '東京' }],
    ['error counterpartyTaxId payeeIdMissing', { counterpartyTaxId: null }],
    ['error counterpartyTaxId textTooLong', { counterpartyTaxId: '1'.repeat(51) }],
    ['error country countryMissing', { country: null }],
    ['error country countryNotListed', { country: '214' }],
    ['error serviceDetail serviceDetailMissing', { serviceDetail: null }],
    ['error documentNumber documentNumberMissing', { documentNumber: '#' }],
    ['error ncf ncfNotForPaymentAbroad', { ncf: 'B0100000001' }],
    ['error amountForeign amountMissing', { amountForeign: null }],
    ['error exchangeRate rateMissing', { exchangeRate: null }],
    ['warning exchangeRate rateFromEarlierDay', { exchangeRateDate: '2026-12-09' }],
    ['warning exchangeRate rateFromLaterDay', { exchangeRateDate: '2026-12-11' }],
    ['warning exchangeRate rateManual', { isExchangeRateManual: true }],
    ['warning paymentDate paymentOutsidePeriod', { period: '202701' }],
    ['error paymentDate paymentOutsidePeriod', { period: '202701', isrWithheld: '1595.70' }],
  ])('gets "%s" for %j', (expected, fields) => {
    expect(listIssues(createPaymentAbroad(fields))).toEqual([expected]);
  });
});

describe('duplicates', () => {
  const ncf = 'B0100000001';
  const listStatuses = (receipts) =>
    validateReceipts({ ...MONTH, receipts }).map(({ status }) => status);

  it('marks the later receipt, whatever the order of the list', () => {
    const [first, second] = [createPurchase({ ncf }), createPurchase({ ncf })];
    expect(listStatuses([second, first])).toEqual(['error', 'valid']);
  });

  it('breaks a tie in createdAt the same way in any order', () => {
    const first = createPurchase({ ncf });
    const second = createPurchase({ ncf, createdAt: first.createdAt });
    expect(listStatuses([first, second])).toEqual(['valid', 'error']);
    expect(listStatuses([second, first])).toEqual(['error', 'valid']);
  });

  it.each([
    [
      'in another period',
      ['error ncf duplicate'],
      createPurchase({ ncf, period: '202701' }),
      createPurchase({ ncf }),
    ],
    [
      'from another supplier',
      [],
      createPurchase({ ncf, counterpartyTaxId: CEDULA }),
      createPurchase({ ncf }),
    ],
    [
      'in another business',
      [],
      createPurchase({ ncf, businessId: 'other' }),
      createPurchase({ ncf }),
    ],
    [
      'on a purchase and a sale',
      ['warning ncf duplicateAcrossForms'],
      createPurchase({ ncf }),
      createSale({ ncf }),
    ],
    [
      'on sales to two buyers',
      ['error ncf duplicate'],
      createSale({ ncf, counterpartyTaxId: CEDULA }),
      createSale({ ncf }),
    ],
    [
      'on a 609 and a 606',
      ['error ncf duplicate'],
      createPaymentAbroad({ ncf: 'B1700000001' }),
      createPurchase({ ncf: 'B1700000001', itbis: '0.00' }),
    ],
  ])('one NCF %s gives %j', (_, expected, first, second) => {
    expect(listIssues(first, second)).toEqual(expected);
  });

  it.each(['A-7', '#a 7'])('finds foreign invoice A-7 repeated as %s', (repeatedNumber) => {
    const payments = ['A-7', repeatedNumber].map((documentNumber) =>
      createPaymentAbroad({ documentNumber }),
    );
    expect(listIssues(...payments)).toEqual(['error documentNumber duplicateDocument']);
  });

  it("finds a foreign invoice whose number is the NCF that stands for another's", () => {
    const first = createPaymentAbroad({ ncf: 'B1700000001', documentNumber: null });
    const second = createPaymentAbroad({ documentNumber: 'B1700000001' });
    expect(listIssues(first, second)).toEqual(['error documentNumber duplicateDocument']);
  });

  it('does not take the stored copy of an edited receipt for its duplicate', () => {
    const stored = createPurchase({ ncf });
    const context = createValidationContext({ ...MONTH, receipts: [stored] });
    expect(validateReceipt({ ...stored, period: '202701' }, context).issues).toEqual([]);
  });
});

describe('status', () => {
  it('is draft while the receipt awaits review, whatever its issues', () => {
    const receipts = [createPurchase({ awaiting: 'review', ncf: null })];
    expect(validateReceipts({ ...MONTH, receipts })[0]).toMatchObject({
      status: 'draft',
      issues: [{ code: 'ncfMissing' }],
    });
  });

  it('is error when there are errors and warnings', () => {
    const receipts = [createPurchase({ ncf: 'B0200000001', issueDate: null })];
    expect(validateReceipts({ ...MONTH, receipts })[0].status).toBe('error');
  });

  it("judges a future date by Santo Domingo's day", () => {
    const today = getToday(new Date('2027-01-07T02:00:00Z'));
    const receipts = ['2027-01-06', '2027-01-07'].map((issueDate) =>
      createPurchase({ issueDate, period: '202701' }),
    );
    expect(validateReceipts({ ...MONTH, receipts, today }).map(({ status }) => status)).toEqual([
      'valid',
      'error',
    ]);
  });
});
