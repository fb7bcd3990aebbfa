import { buildReceipt, ZERO_PAYMENT_SPLIT } from '@cuadre/core';

// Builders of valid records for December 2026. Each record is created after the one before it.

export const BUSINESS = { id: '00000000-0000-4000-8000-b00000000001', taxId: '130999996' };
export const COMPANY_RNC = '130999988';
export const OTHER_COMPANY_RNC = '130999015';
export const CEDULA = '00100000009';
export const PERIOD = '202612';
export const TODAY = '2027-01-07';
export const MONTH = { business: BUSINESS, period: PERIOD, today: TODAY };

let recordCount = 0;

export function createRecordFields() {
  recordCount += 1;
  return {
    id: `00000000-0000-4000-8000-${String(recordCount).padStart(12, '0')}`,
    businessId: BUSINESS.id,
    period: PERIOD,
    createdAt: new Date(Date.UTC(2026, 11, 1) + recordCount * 1000).toISOString(),
  };
}

export function createNcf(type, sequence) {
  return type + String(sequence).padStart(type.startsWith('E') ? 10 : 8, '0');
}

export function createBlankReceipt(overrides = {}) {
  return buildReceipt({ ...createRecordFields(), form: '606', ...overrides });
}

export function createPurchase(overrides = {}) {
  return createBlankReceipt({
    counterpartyTaxId: COMPANY_RNC,
    ncf: createNcf('B01', 500_000 + recordCount),
    issueDate: '2026-12-10',
    amountGoods: 'amountServices' in overrides ? '0.00' : '1000.00',
    itbis: '180.00',
    ...overrides,
  });
}

export function createSale(overrides = {}) {
  return createPurchase({ form: '607', ...overrides });
}

export function createPaymentAbroad(overrides = {}) {
  return createBlankReceipt({
    form: '609',
    counterpartyName: 'Northwind Hosting LLC',
    counterpartyTaxId: '98-7654321',
    country: '840',
    serviceDetail: '21',
    documentNumber: `INV-${recordCount}`,
    issueDate: '2026-12-10',
    paymentDate: '2026-12-10',
    amountForeign: '100.00',
    exchangeRate: '59.10',
    exchangeRateDate: '2026-12-10',
    ...overrides,
  });
}

export function createVoidedNcf(overrides = {}) {
  return {
    ...createRecordFields(),
    ncf: createNcf('B01', 900_000 + recordCount),
    issueDate: '2026-12-10',
    reason: '04',
    ...overrides,
  };
}

export function createConsumerTotal(overrides = {}) {
  return {
    ...createRecordFields(),
    source: 'typed',
    invoiceCount: 10,
    amount: '5000.00',
    itbis: '900.00',
    isc: '0.00',
    otherTaxes: '0.00',
    tip: '0.00',
    payments: { ...ZERO_PAYMENT_SPLIT, cash: '5900.00' },
    ncfRanges: [],
    ...overrides,
  };
}
