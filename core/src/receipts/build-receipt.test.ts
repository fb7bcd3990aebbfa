import { expect, test } from 'vitest';
import { ZERO_INVOICE_AMOUNTS } from './amounts.ts';
import { buildReceipt } from './build-receipt.ts';
import { receiptPatchSchema, receiptSchema } from './receipt.ts';

const PURCHASE = {
  id: '7b0f3c1e-52a4-4c8e-9d11-0a6f2e9b7c01',
  businessId: '7b0f3c1e-52a4-4c8e-9d11-0a6f2e9b7c02',
  form: '606',
  period: '202701',
};

test('the defaults satisfy the schema', () => {
  const receipt = buildReceipt(PURCHASE);
  expect(receiptSchema.parse(receipt)).toEqual(receipt);
});

test('normalizes typed identifiers', () => {
  expect(
    buildReceipt({ ...PURCHASE, counterpartyTaxId: '1-31-24675-7', ncf: 'b01 0000 0001' }),
  ).toMatchObject({ counterpartyTaxId: '131246757', ncf: 'B0100000001', ncfType: 'B01' });
});

test('keeps the separators of a foreign id', () => {
  const receipt = buildReceipt({ ...PURCHASE, form: '609', counterpartyTaxId: '12-3456789' });
  expect(receipt.counterpartyTaxId).toBe('12-3456789');
});

test.each(['B0200000001', 'E320000000123'])('%s is a consumer invoice', (ncf) => {
  expect(buildReceipt({ ...PURCHASE, ncf }).isConsumer).toBe(true);
});

test('derives the pesos of a 609', () => {
  const payment = { ...PURCHASE, form: '609', amountForeign: '100.00', exchangeRate: '59.10' };
  expect(buildReceipt({ ...payment, amountServices: '1.00' }).amountServices).toBe('5910.00');
});

test('converts each part of a purchase in dollars', () => {
  const foreignAmounts = { ...ZERO_INVOICE_AMOUNTS, amountGoods: '100.00', itbis: '18.00' };
  expect(
    buildReceipt({ ...PURCHASE, currency: 'USD', exchangeRate: '59.10', foreignAmounts }),
  ).toMatchObject({ amountGoods: '5910.00', itbis: '1063.80' });
});

test('a patch gains no defaults', () => {
  expect(receiptPatchSchema.parse({ tip: '10.00' })).toEqual({ tip: '10.00' });
});

test.each(['a\u0000b', 'a\uD800'])('a patch rejects the unstorable text %j', (counterpartyName) => {
  expect(receiptPatchSchema.safeParse({ counterpartyName }).success).toBe(false);
});

test('a patch accepts a surrogate pair', () => {
  expect(receiptPatchSchema.safeParse({ counterpartyName: 'Café 😀' }).success).toBe(true);
});
