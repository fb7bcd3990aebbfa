import { PAYMENT_COLUMN_LABELS } from '@cuadre/core';
import { getButton, getText, getTextbox } from '../browser/support/actions.ts';
import { createImportedTotal, expect, LARGE_CONSUMER_TOTAL, test } from './support/month.ts';

test('a consumer total is typed', async ({ page, language, t, openMonth, captureState }) => {
  const getAmountField = (name: string) => getTextbox(page, t(`consumerTotal.fields.${name}`));
  await openMonth('/consumo');
  await expect(getAmountField('invoiceCount')).toBeVisible();
  await captureState('empty');

  await getButton(page, t('common.save')).click();
  await expect(getText(page, t('consumerTotal.countRequired'))).toBeVisible();
  await captureState('required');

  await getAmountField('invoiceCount').fill('412');
  await getAmountField('amount').fill('100000');
  await getAmountField('itbis').fill('28000');
  await getAmountField('tip').fill('1.2.3');
  await getTextbox(page, PAYMENT_COLUMN_LABELS.card[language]).fill('98765432.10');
  await getButton(page, t('consumerTotal.showRareTaxes')).click();
  await getButton(page, t('consumerTotal.showRarePayments')).click();
  await expect(getText(page, t('consumerTotal.paymentsExceedTotal'))).toBeVisible();
  await captureState('errors');

  await getButton(page, t('common.back')).click();
  await expect(getText(page, t('unsavedForm.title'))).toBeVisible();
  await captureState('unsaved');

  await getButton(page, t('common.cancel')).click();
  await getAmountField('tip').fill('');
  await getButton(page, t('common.save')).click();
  await expect(getText(page, t('consumerTotal.paymentsExceedTotal'))).toHaveCount(2);
  await getTextbox(page, PAYMENT_COLUMN_LABELS.card[language]).fill('30000');
  await getButton(page, t('common.save')).click();
  await expect(getText(page, t('consumerTotal.saved'))).toBeVisible();
  await captureState('done');
});

test('a saved consumer total is deleted', async ({ page, t, openMonth, captureState }) => {
  await openMonth('/consumo', { consumerTotals: [LARGE_CONSUMER_TOTAL] });
  await expect(getTextbox(page, t('consumerTotal.fields.invoiceCount'))).toHaveValue('48210');
  await captureState('saved');

  await getButton(page, t('consumerTotal.delete')).click();
  await expect(getText(page, t('consumerTotal.deleteTitle'))).toBeVisible();
  await captureState('delete');
});

test('an overlapping import is deleted', async ({ page, t, openMonth, captureState }) => {
  const consumerTotals = [
    createImportedTotal('E320000000001', 'E320000048210'),
    { ...createImportedTotal('E320000048000', 'E320000096209'), createdAt: '2026-12-28T15:00:00Z' },
  ];
  await openMonth('/consumo', { consumerTotals });
  await expect(getText(page, t('consumerTotal.overlap.title'))).toBeVisible();
  await captureState('imports-overlap');

  await getButton(page, t('consumerTotal.deleteImport')).last().click();
  await getButton(page, t('common.delete')).click();
  await expect(getText(page, t('consumerTotal.overlap.title'))).toBeHidden();
  await captureState('imported');
});
