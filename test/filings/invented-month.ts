import {
  CEDULA,
  createPaymentAbroad,
  createPurchase,
  createSale,
  createVoidedNcf,
  OTHER_COMPANY_RNC,
} from './records.ts';

// A month with every kind of receipt. The files in ./expected were worked out from DGII's rules:
// never regenerate them from the product's output.

const NO_AMOUNTS = {
  amountGoods: '0.00',
  amountServices: '0.00',
  itbis: '0.00',
  isc: '0.00',
  otherTaxes: '0.00',
  tip: '0.00',
};

// prettier-ignore
const PURCHASES = [
  { ncf: 'B0100000101', issueDate: '2026-12-01', expenseType: '09' },
  { ncf: 'E310000000102', issueDate: '2026-12-02', counterpartyTaxId: OTHER_COMPANY_RNC,
    amountServices: '1000.00', isc: '100.00', otherTaxes: '20.00',
    paymentDate: '2026-12-03', paymentMethod: '02' },
  { ncf: 'B0100000103', issueDate: '2026-12-03', expenseType: '05', paymentMethod: '03',
    amountGoods: '100.00', amountServices: '200.00', itbis: '50.00', tip: '30.00' },
  { ncf: 'B0200000104', issueDate: '2026-12-04', amountGoods: '500.00', itbis: '90.00' },
  { ncf: 'B0400000105', issueDate: '2026-12-05', modifiedNcf: 'B0200000104',
    amountGoods: '100.00', itbis: '18.00' },
  { ncf: 'E340000000106', issueDate: '2026-12-06', modifiedNcf: 'E310000000102',
    counterpartyTaxId: OTHER_COMPANY_RNC, amountServices: '200.00', itbis: '36.00',
    paymentMethod: '06' },
  { ncf: 'B0300000107', issueDate: '2026-12-07', modifiedNcf: 'B0100000101',
    amountGoods: '50.00', itbis: '9.00' },
  { ncf: 'B1100000001', issueDate: '2026-12-08', counterpartyTaxId: CEDULA,
    amountServices: '10000.00', itbis: '1800.00', paymentDate: '2026-12-08',
    itbisWithheld: '1800.00', isrWithheld: '1500.00', isrWithholdingType: '02' },
  { ncf: 'E430000000001', issueDate: '2026-12-09', counterpartyTaxId: null,
    amountGoods: '250.00', itbis: '0.00' },
  { ncf: 'B1400000110', issueDate: '2026-12-10', amountGoods: '3000.00', itbis: '0.00' },
  { ncf: 'B0100000111', issueDate: '2026-12-11', amountServices: '2000.00', itbis: '360.00',
    paymentDate: '2027-01-05', paymentMethod: '02', itbisWithheld: '108.00' },
  { ncf: 'B0100000010', issueDate: '2026-11-20', period: '202611',
    amountServices: '10000.00', itbis: '1800.00',
    paymentDate: '2026-12-05', paymentMethod: '02', itbisWithheld: '540.00' },
  { ncf: 'B0100000113', issueDate: '2026-11-28', amountServices: '400.00', itbis: '72.00',
    paymentDate: '2026-12-02' },
  { ncf: 'B0100000114', issueDate: '2026-12-14', expenseType: '10', itbisUse: 'cost',
    amountGoods: '5000.00', itbis: '900.00' },
  { ncf: 'B0100000115', issueDate: '2026-12-15', expenseType: '03', itbisUse: 'proportional',
    amountServices: '1500.00', itbis: '270.00' },
  { ncf: 'B0100000116', issueDate: '2026-12-16', itbisUse: 'exports',
    currency: 'USD', exchangeRate: '59.10', exchangeRateDate: '2026-12-16',
    foreignAmounts: { ...NO_AMOUNTS, amountGoods: '10.35', itbis: '1.86' } },
  { ncf: 'B0400000117', issueDate: '2026-12-17', amountGoods: '100.00', itbis: '18.00',
    modifiedNcf: 'B0100000009', modifiedIssueDate: '2026-10-01' },
].map((fields) => createPurchase(fields));

// prettier-ignore
const SALES = [
  { ncf: 'B0100000201', issueDate: '2026-12-01', paymentMethod: '02' },
  { ncf: 'E310000000202', issueDate: '2026-12-02', counterpartyTaxId: CEDULA,
    isc: '100.00', otherTaxes: '20.00', tip: '100.00', paymentMethod: '03' },
  { ncf: 'B0100000203', issueDate: '2026-12-03', paymentMethod: '07',
    paymentSplit: { cash: '100.00', transfer: '200.00', card: '300.00', credit: '400.00',
      giftVoucher: '50.00', barter: '60.00', other: '70.00' } },
  { ncf: 'B0200000204', issueDate: '2026-12-04', counterpartyTaxId: null },
  { ncf: 'B0400000205', issueDate: '2026-12-05', counterpartyTaxId: null,
    modifiedNcf: 'B0200000204' },
  { ncf: 'B0200000206', issueDate: '2026-12-06', counterpartyTaxId: 'xa-123456', isPassport: true,
    amountGoods: '250000.00', itbis: '45000.00', paymentMethod: '03' },
  { ncf: 'B0300000207', issueDate: '2026-12-07', modifiedNcf: 'B0100000201',
    amountGoods: '50.00', itbis: '9.00', paymentMethod: '05' },
  { ncf: 'B1200000001', issueDate: '2026-12-08', counterpartyTaxId: null },
  { ncf: 'B1400000209', issueDate: '2026-12-09', itbis: '0.00', paymentMethod: '06' },
  { ncf: 'B1500000210', issueDate: '2026-12-10', amountServices: '20000.00', itbis: '3600.00',
    paymentDate: '2026-12-28', paymentMethod: '02',
    itbisWithheld: '1080.00', isrWithheld: '1000.00' },
  { ncf: 'B1600000211', issueDate: '2026-12-11', counterpartyTaxId: '660123456', isPassport: true,
    itbis: '0.00', paymentMethod: '04' },
  { ncf: 'B0100000212', issueDate: '2026-12-12',
    paymentDate: '2027-01-04', paymentMethod: '02', itbisWithheld: '54.00' },
  { ncf: 'B1500000150', issueDate: '2026-11-15', period: '202611',
    amountGoods: '100000.00', itbis: '18000.00',
    paymentDate: '2026-12-10', paymentMethod: '02', isrWithheld: '5000.00' },
].map((fields) => createSale(fields));

// prettier-ignore
const PAYMENTS_ABROAD = [
  { documentNumber: 'INV-1042' },
  { documentNumber: null, ncf: 'B1700000001', paymentMethod: '02', isrWithheld: '3191.40',
    issueDate: '2026-12-18', paymentDate: '2026-12-21', exchangeRateDate: '2026-12-21',
    amountForeign: '200.00' },
  { documentNumber: '2026/77', counterpartyName: 'Begoña Muñoz | Diseño\nGráfico',
    counterpartyTaxId: 'X1234567L', country: '724', payeeKind: 'person', relatedParty: true,
    serviceDetail: '52', issueDate: '2026-11-30', currency: 'EUR', amountForeign: '27.80',
    exchangeRate: '68.4525', presumedIncome: '1000.00', isrWithheld: '150.00' },
].map((fields) => createPaymentAbroad(fields));

export const INVENTED_MONTH = {
  receipts: [...PURCHASES, ...SALES, ...PAYMENTS_ABROAD],
  voidedNcfs: [
    createVoidedNcf({ ncf: 'b02 0000 0299', issueDate: '2026-12-20', reason: '10' }),
    createVoidedNcf({ ncf: 'B0100000208', issueDate: '2026-12-08', reason: '04' }),
    createVoidedNcf({ ncf: 'B0100000140', issueDate: '2026-11-08', period: '202611' }),
  ],
};
