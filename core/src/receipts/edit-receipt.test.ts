import { describe, expect, test } from 'vitest';
import {
  COMPANY_RNC,
  createBlankReceipt,
  createPurchase,
  OTHER_COMPANY_RNC,
} from '../../../test/filings/records.ts';
import { applyReceiptPatch } from './apply-patch.ts';
import {
  addDependentDefaults,
  createAmountsPatch,
  createCurrencyPatch,
  isBlankDraft,
} from './edit-receipt.ts';

const changeCurrency = (receipt, currency) =>
  applyReceiptPatch(receipt, createCurrencyPatch(receipt, currency));

describe('createCurrencyPatch', () => {
  test('converts the same figures at the rate of the new currency', () => {
    const receipt = changeCurrency(createPurchase({ exchangeRate: '59.10' }), 'USD');
    expect(receipt).toMatchObject({ amountGoods: '59100.00', itbis: '10638.00' });
  });

  test('restores the figures when the currency returns to pesos', () => {
    const original = createPurchase();
    expect(changeCurrency(changeCurrency(original, 'USD'), 'DOP')).toEqual(original);
  });
});

test('createAmountsPatch edits a foreign invoice in its own currency', () => {
  const receipt = changeCurrency(createPurchase({ exchangeRate: '59.10' }), 'USD');
  const edited = applyReceiptPatch(receipt, createAmountsPatch(receipt, { itbis: '10.35' }));
  expect(edited).toMatchObject({ amountGoods: '59100.00', itbis: '611.69' });
});

describe('isBlankDraft', () => {
  test.each(['606', '607', '609'])('accepts a new manual draft of the %s', (form) => {
    expect(isBlankDraft(createBlankReceipt({ form, awaiting: 'review' }))).toBe(true);
  });

  test.each([
    ['a typed value', { awaiting: 'review', counterpartyName: 'F' }],
    ['a photo', { awaiting: 'review', sourceType: 'photo' }],
    ['a saved state', { awaiting: null }],
  ])('rejects a receipt with %s', (_description, overrides) => {
    expect(isBlankDraft(createBlankReceipt(overrides))).toBe(false);
  });
});

describe('addDependentDefaults', () => {
  const previousReceipts = [
    createPurchase({ counterpartyName: 'Inmobiliaria Sol', expenseType: '03' }),
  ];

  function editReceipt(overrides, patch, typedFields = []) {
    const receipt = createBlankReceipt({ awaiting: 'review', ...overrides });
    return applyReceiptPatch(
      receipt,
      addDependentDefaults({
        receipt,
        patch,
        previousReceipts,
        typedFields: [...typedFields, ...Object.keys(patch)],
      }),
    );
  }

  test('recalls the supplier of a tax id typed with separators', () => {
    expect(editReceipt({}, { counterpartyTaxId: '1-30-99998-8' })).toMatchObject({
      counterpartyName: 'Inmobiliaria Sol',
      expenseType: '03',
    });
  });

  test('keeps a typed name', () => {
    const receipt = editReceipt({ counterpartyName: 'Sol' }, { counterpartyTaxId: COMPANY_RNC }, [
      'counterpartyName',
    ]);
    expect(receipt.counterpartyName).toBe('Sol');
  });

  test('clears a recalled name when the tax id changes to an unknown one', () => {
    const recalled = editReceipt({}, { counterpartyTaxId: COMPANY_RNC });
    expect(
      editReceipt(recalled, { counterpartyTaxId: OTHER_COMPANY_RNC }).counterpartyName,
    ).toBeNull();
  });

  test('recalls nothing into a saved receipt', () => {
    expect(editReceipt({ awaiting: null }, { counterpartyTaxId: COMPANY_RNC }).expenseType).toBe(
      '02',
    );
  });

  test('takes a payment abroad as paid on its issue date', () => {
    expect(editReceipt({ form: '609' }, { issueDate: '2026-12-10' }).paymentDate).toBe(
      '2026-12-10',
    );
  });

  test('keeps a typed payment date', () => {
    const receipt = editReceipt(
      { form: '609', paymentDate: '2026-12-20' },
      { issueDate: '2026-12-10' },
      ['paymentDate'],
    );
    expect(receipt.paymentDate).toBe('2026-12-20');
  });
});
