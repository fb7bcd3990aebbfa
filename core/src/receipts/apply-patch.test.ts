import { expect, it } from 'vitest';
import { ZERO_INVOICE_AMOUNTS } from './amounts.ts';
import { applyReceiptPatch } from './apply-patch.ts';
import { buildReceipt } from './build-receipt.ts';

const EVIDENCE = { confidence: 0.5, needsReview: true };
const receipt = buildReceipt({
  id: 'receipt',
  businessId: 'business',
  form: '606',
  period: '202612',
  currency: 'USD',
  foreignAmounts: { ...ZERO_INVOICE_AMOUNTS, amountGoods: '100.00', itbis: '18.00' },
  fieldEvidence: { ncf: EVIDENCE, amountGoods: EVIDENCE, itbis: EVIDENCE },
});

it('removes the evidence of a patched field only', () => {
  const { fieldEvidence } = applyReceiptPatch(receipt, { ncf: 'B0100000001' });
  expect(Object.keys(fieldEvidence)).toEqual(['amountGoods', 'itbis']);
});

it('removes the evidence of a changed foreign amount only', () => {
  const foreignAmounts = { ...receipt.foreignAmounts, itbis: '16.00' };
  const { fieldEvidence } = applyReceiptPatch(receipt, { foreignAmounts });
  expect(Object.keys(fieldEvidence)).toEqual(['ncf', 'amountGoods']);
});
