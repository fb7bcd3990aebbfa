import { getButton } from '../browser/support/actions.ts';
import { createPdfFile, dragRowLeft } from '../browser/support/capture.ts';
import { LARGE_AMOUNTS } from '../browser/support/layout.ts';
import { expect, FOREIGN_PAYMENT, test } from './support/receipts.ts';

const RECEIPTS_BY_FORM = {
  606: [
    {
      period: '202611',
      issueDate: '2026-11-20',
      paymentDate: '2026-12-10',
      itbisWithheld: '54.00',
    },
    { ...FOREIGN_PAYMENT, ncf: 'B1700000001' },
    { ncf: 'B0400000007', modifiedNcf: 'B0100000001' },
    { ncf: 'E320000000123', counterpartyName: null },
    { ...LARGE_AMOUNTS, ncf: 'E310000004271' },
  ],
  607: [
    { form: '607', ncf: 'B0200000031', counterpartyName: null, counterpartyTaxId: null },
    { form: '607', ...LARGE_AMOUNTS },
  ],
  609: [
    FOREIGN_PAYMENT,
    {
      ...FOREIGN_PAYMENT,
      documentNumber: 'INV-20419',
      currency: 'CHF',
      exchangeRate: null,
      exchangeRateDate: null,
    },
  ],
};

const MIXED_RECEIPTS = [
  {},
  { awaiting: 'review' },
  { itbis: '500.00' },
  { ...LARGE_AMOUNTS, ncf: 'B0100012' },
];

for (const [form, receipts] of Object.entries(RECEIPTS_BY_FORM)) {
  test(`an empty ${form}`, async ({ t, openPath, captureStateWithText }) => {
    await openPath(`/formularios/${form}`);

    await captureStateWithText(`empty-${form}`, t('formList.emptyTitle', { form }));
  });

  test(`a ${form} with receipts`, async ({ page, t, openPath, captureState }) => {
    await openPath(`/formularios/${form}`, { receipts });

    const name = `${t('formList.filters.all')} ${receipts.length}`;
    await expect(page.getByRole('radio', { name })).toBeChecked();
    await captureState(`full-${form}`);
  });
}

test('a list with a capture that awaits the connection', async ({
  page,
  context,
  t,
  openPath,
  uploadFiles,
  pressButton,
  captureState,
}) => {
  await openPath('/formularios/606');
  await context.setOffline(true);
  await pressButton('home.capture');
  await uploadFiles(await createPdfFile());
  await pressButton('common.done');

  await expect(getButton(page, new RegExp(t('status.pendingExtraction')))).toBeVisible();
  await captureState('pending-offline');
});

test.describe('a list with every status', () => {
  test.beforeEach(({ openPath }) => openPath('/formularios/606', { receipts: MIXED_RECEIPTS }));

  test('blocks the export', async ({ page, t, captureState }) => {
    await expect(getButton(page, t('formList.export'))).toBeDisabled();
    await captureState('blocked');
  });

  test('leads from the blocked export to the errors', async ({ page, pressButton }) => {
    await pressButton('formList.showErrors');

    await expect(getButton(page, /15\/12\/2026/)).toHaveText([/B0100012/]);
  });

  test('under each filter', async ({ page, t, captureState }) => {
    for (const filter of ['error', 'warning', 'draft']) {
      await page.getByRole('radio', { name: t(`formList.filters.${filter}`) }).click();
      await expect(getButton(page, /15\/12\/2026/)).toHaveText([new RegExp(t(`status.${filter}`))]);
      await captureState(`filter-${filter}`);
    }
  });

  test('with no search result', async ({ page, t, captureStateWithText }) => {
    await page.getByRole('searchbox').fill('farmacia');

    await captureStateWithText('no-match', t('formList.noMatchTitle'));
  });

  test('in a bulk edit', async ({ page, t, pressButton, captureState, captureStateWithText }) => {
    await pressButton('formList.select');
    await expect(getButton(page, t('formList.change'))).toBeDisabled();
    await captureState('selection-empty');

    await page.getByRole('checkbox', { name: t('formList.selectAll') }).click();
    await captureStateWithText('selection-all', t('formList.selectedCount', { count: 4 }));

    await pressButton('formList.change');
    await expect(getButton(page, t('common.save'))).toBeDisabled();
    await captureState('bulk-edit');

    await pressButton('formList.fields.expenseType');
    await page.getByRole('radio', { name: /^09/ }).click();
    await expect(getButton(page, t('common.save'))).toBeEnabled();
    await captureState('bulk-edit-filled');

    await pressButton('common.save');
    await captureStateWithText('bulk-edit-saved', t('formList.changed', { count: 4 }));
  });

  test('with a row swiped away', async ({
    page,
    t,
    pressButton,
    captureState,
    captureStateWithText,
  }) => {
    await dragRowLeft(getButton(page, /B0100012/));
    await expect(page.locator('.lucide-trash').first()).toBeVisible();
    await captureState('swipe');

    await page.mouse.up();
    await captureStateWithText('swipe-confirmation', t('deleteReceipts.title', { count: 1 }));

    await pressButton('common.delete');
    await expect(getButton(page, t('common.undo'))).toBeVisible();
    await captureState('swipe-deleted');
  });
});
