import { getButton, getText, getTextbox } from '../browser/support/actions.ts';
import { expect, test } from './support/month.ts';

test('the first voided NCF is added', async ({ page, t, openMonth, captureState }) => {
  await openMonth('/anulados');
  await expect(getText(page, t('voidedNcfs.emptyTitle'))).toBeVisible();
  await captureState('empty');

  await getButton(page, t('voidedNcfs.add')).click();
  await expect(getTextbox(page, t('voidedNcfs.ncf'))).toBeVisible();
  await captureState('form');

  await getTextbox(page, t('voidedNcfs.ncf')).fill('B0100008');
  await getTextbox(page, t('voidedNcfs.issueDate')).fill('31/02/2026');
  await getButton(page, t('common.save')).click();
  await expect(getText(page, t('field.invalidDay'))).toBeVisible();
  await captureState('form-errors');

  await getButton(page, new RegExp(`^${t('voidedNcfs.reason')}:`)).click();
  await expect(page.getByRole('radio', { name: /^10/ })).toBeVisible();
  await captureState('reasons');

  await page.getByRole('radio', { name: /^10/ }).click();
  await getTextbox(page, t('voidedNcfs.ncf')).fill('B0100000008');
  await getTextbox(page, t('voidedNcfs.issueDate')).fill('11/12/2026');
  await getButton(page, t('common.save')).click();
  await expect(getButton(page, /^B0100000008/)).toBeVisible();
  await captureState('list');
});

test('a voided NCF with an error is deleted', async ({ page, t, openMonth, captureState }) => {
  await openMonth('/anulados', {
    receipts: [{ form: '607', ncf: 'B0100000777' }],
    voidedNcfs: [{ reason: '01' }, { ncf: 'B0100000777' }, { ncf: 'E310000000007' }],
  });
  await expect(getText(page, t('export.blockedByErrors', { count: 1 }))).toBeVisible();
  await captureState('list-issues');

  await getButton(page, /^B0100000777/).click();
  await expect(getButton(page, t('voidedNcfs.delete'))).toBeVisible();
  await captureState('form-saved');

  await getButton(page, t('voidedNcfs.delete')).click();
  await expect(getText(page, t('voidedNcfs.deleteTitle'))).toBeVisible();
  await captureState('delete');
});

test('a range of NCFs is voided', async ({ page, t, openMonth, captureState }) => {
  await openMonth('/anulados', { receipts: [{ form: '607', ncf: 'B0100000061' }] });
  await getButton(page, t('voidedNcfs.add')).click();
  const lastNcfField = getTextbox(page, t('voidedNcfs.lastNcf'));
  await getTextbox(page, t('voidedNcfs.ncf')).fill('B0100000001');
  await lastNcfField.fill('B0200000100');
  await getTextbox(page, t('voidedNcfs.issueDate')).fill('11/12/2026');
  await expect(getText(page, t('voidedNcfs.invalidRange', { limit: 200 }))).toBeVisible();
  await captureState('range-invalid');

  await lastNcfField.fill('B0100000100');
  await expect(getText(page, /^B0100000061: /)).toBeVisible();
  await captureState('range-in-use');

  await lastNcfField.fill('B0100000060');
  await getButton(page, t('voidedNcfs.saveRange', { count: 60 })).click();
  await expect(getButton(page, /^B0100000060/)).toBeVisible();
  await captureState('range-saved');
});

test('a saved range is undone', async ({ page, t, openMonth }) => {
  await openMonth('/anulados');
  await getButton(page, t('voidedNcfs.add')).click();
  await getTextbox(page, t('voidedNcfs.ncf')).fill('B0100000001');
  await getTextbox(page, t('voidedNcfs.lastNcf')).fill('B0100000200');
  await getTextbox(page, t('voidedNcfs.issueDate')).fill('11/12/2026');
  await getButton(page, t('voidedNcfs.saveRange', { count: 200 })).click();

  await getButton(page, t('common.undo')).click();

  await expect(getText(page, t('voidedNcfs.emptyTitle'))).toBeVisible();
});
