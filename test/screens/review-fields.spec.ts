import { ZERO_PAYMENT_SPLIT } from '@cuadre/core';
import { getButton, getField, getText, getTextbox } from '../browser/support/actions.ts';
import { LARGE_AMOUNTS } from '../browser/support/layout.ts';
import { expect, FOREIGN_PAYMENT, test } from './support/receipts.ts';

const SERVICES_ON_CREDIT = {
  ...LARGE_AMOUNTS,
  paymentMethod: '04',
  amountGoods: '0.00',
  amountServices: LARGE_AMOUNTS.amountGoods,
};

/** By state name: a field that has an issue, and the receipt's overrides. */
const RECEIPTS_WITH_ISSUES = {
  errors: ['ncf', { counterpartyTaxId: '1309', ncf: 'B0100012', issueDate: null, itbis: '500.00' }],
  warnings: ['itbis', { counterpartyTaxId: '130999016', itbis: '500.00' }],
  consumer: ['ncf', { ncf: 'E320000000123' }],
  'credit-note': ['modifiedNcf', { ncf: 'B0400000007' }],
  'total-mismatch': [
    'printedTotal',
    { ...LARGE_AMOUNTS, isc: '9876543.21', tip: '9876543.21', printedTotal: '1.00' },
  ],
  'sale-split': [
    'ncf',
    {
      form: '607',
      ncf: 'B0200000031',
      isPassport: true,
      counterpartyTaxId: 'AB1234567',
      paymentMethod: '07',
      paymentSplit: { ...ZERO_PAYMENT_SPLIT, cash: '500.00' },
    },
  ],
  'rate-earlier': [
    'exchangeRate',
    { ...FOREIGN_PAYMENT, paymentDate: '2026-12-20', exchangeRateDate: '2026-12-18' },
  ],
  'rate-typed': [
    'exchangeRate',
    { ...FOREIGN_PAYMENT, isExchangeRateManual: true, exchangeRateDate: null },
  ],
  'rate-missing': [
    'exchangeRate',
    { ...FOREIGN_PAYMENT, currency: 'CHF', exchangeRate: null, exchangeRateDate: null },
  ],
};

for (const [stateName, [field, overrides]] of Object.entries(RECEIPTS_WITH_ISSUES)) {
  test(`a saved receipt in the state ${stateName}`, async ({
    page,
    t,
    openReceipt,
    captureState,
  }) => {
    await openReceipt(overrides);

    await expect(getField(page, t(`review.fields.${field}`)).getByRole('alert')).toBeVisible();
    await captureState(stateName);
  });
}

test('a duplicate', async ({ page, openReceipt, captureState }) => {
  await openReceipt({ ncf: 'B0100000001' }, { receipts: [{ ncf: 'B0100000001' }] });

  await expect(getField(page, 'NCF').getByRole('alert')).toBeVisible();
  await captureState('duplicate');
});

test('a valid purchase from another device', async ({ t, openReceipt, captureStateWithText }) => {
  await openReceipt({
    ...LARGE_AMOUNTS,
    sourceType: 'pdf',
    filePath: `receipts/${crypto.randomUUID()}/202612/202612_606_B0100004271_130999015.pdf`,
  });

  await captureStateWithText('other-device', t('review.file.otherDevice'));
});

test('a draft with every notice', async ({ page, t, openReceipt, captureStateWithText }) => {
  await openReceipt({
    awaiting: 'review',
    sourceType: 'pdf',
    extractionConfidence: 1,
    readingNotices: ['testDocument', 'replacesReceipt', 'multipleInvoices'],
  });

  await captureStateWithText('notices', t('review.notices.testDocument'));
  await expect(getText(page, t('review.summary.clean'))).toBeHidden();
});

test('the details and withholdings of a purchase', async ({
  page,
  t,
  openReceipt,
  pressButton,
  captureState,
}) => {
  await openReceipt(SERVICES_ON_CREDIT, { clientReceipts: [] });
  await pressButton('review.moreDetails');
  await expect(getText(page, t('review.withholding.suggestions'))).toBeVisible();
  await getText(page, t('review.withholding.suggestions')).scrollIntoViewIfNeeded();
  await captureState('details-606');

  await pressButton('review.withholding.apply');
  await expect(getText(page, t('review.withholding.suggestions'))).toBeHidden();
  await captureState('details-withheld');
});

test('the details of a payment abroad', async ({
  page,
  t,
  openReceipt,
  pressButton,
  captureState,
}) => {
  await openReceipt({ ...FOREIGN_PAYMENT, ncf: 'B1700000001' });
  await pressButton('review.moreDetails');

  await expect(getTextbox(page, t('review.fields.presumedIncome'))).toBeVisible();
  await captureState('details-609');
});

test('a sale of goods and services in dollars', async ({
  page,
  t,
  openReceipt,
  pressButton,
  captureState,
}) => {
  await openReceipt({ form: '607', amountServices: '500.00' });
  await pressButton('review.moreDetails');
  await pressButton('review.fields.currency');
  await page.getByRole('radio', { name: 'USD' }).click();

  await expect(getTextbox(page, t('review.fields.exchangeRate'))).toHaveValue('59.10');
  await captureState('details-607-dollars');
});

test('registering a payment', async ({
  page,
  t,
  openReceipt,
  pressButton,
  captureState,
  captureStateWithText,
}) => {
  const dateInput = getTextbox(page, t('review.fields.paymentDate'));
  await openReceipt(SERVICES_ON_CREDIT);
  await pressButton('review.payment.register');
  await dateInput.fill('01/12/2026');
  await expect(getButton(page, t('review.payment.submit'))).toBeDisabled();
  await captureState('payment-invalid');

  await dateInput.fill('05/01/2027');
  await pressButton('review.payment.withholding');
  const suggestion = page.getByRole('radio', { name: 'ITBIS' }).first();
  await expect(suggestion).toBeVisible();
  await captureState('payment-withholdings');

  await suggestion.click();
  await expect(getButton(page, t('review.payment.submit'))).toBeEnabled();
  await captureState('payment-filled');

  await pressButton('review.payment.submit');
  await captureStateWithText(
    'payment-registered',
    t('review.payment.paidOn', { day: '05/01/2027' }),
  );
});

for (const [form, overrides, labelKeys] of [
  [
    '606',
    {},
    [
      'review.fields.expenseType',
      'review.fields.paymentMethod',
      'review.fields.isrWithholdingType',
      'review.fields.itbisUse',
      'review.business',
      'capture.form',
      'period.label',
    ],
  ],
  ['607', { form: '607' }, ['review.fields.incomeType']],
  [
    '609',
    FOREIGN_PAYMENT,
    [
      'review.fields.country',
      'review.fields.payeeKind',
      'review.fields.serviceDetail',
      'review.fields.currency',
    ],
  ],
]) {
  test(`the option sheets of the ${form}`, async ({
    page,
    t,
    openReceipt,
    pressButton,
    captureState,
  }) => {
    await openReceipt(overrides, { clientReceipts: [] });
    await pressButton('review.moreDetails');
    for (const key of labelKeys) {
      await pressButton(key);
      await expect(page.getByRole('dialog')).toBeVisible();
      await captureState(`sheet-${key.replace('review.fields.', '').replace('.', '-')}`);
      await getButton(page, t('common.close')).click();
    }
  });
}

test('an option sheet without a match', async ({
  page,
  t,
  openReceipt,
  pressButton,
  captureStateWithText,
}) => {
  await openReceipt(FOREIGN_PAYMENT);
  await pressButton('review.fields.country');
  await page.getByRole('searchbox').fill('Atlántida');

  await captureStateWithText('sheet-no-match', t('common.noResults'));
});
