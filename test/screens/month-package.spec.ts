import { getButton, getText, navigateToPath, waitForDownload } from '../browser/support/actions.ts';
import { createPdfFile, dropFiles } from '../browser/support/capture.ts';
import { expect, SPREADSHEETS_CHUNK, test } from './support/month.ts';
import { suspendRequests } from './support/requests.ts';

test('the package of an empty month', async ({ page, t, openMonth, captureState }) => {
  await openMonth('/paquete');

  await expect(getText(page, t('monthPackage.emptyTitle'))).toBeVisible();
  await captureState('empty');
});

test('a package with an invoice is downloaded', async ({ page, t, openMonth, captureState }) => {
  await openMonth('/', { receipts: [{ form: '607' }], consumerTotals: [{}], voidedNcfs: [{}] });
  await dropFiles(page, [await createPdfFile()]);
  await getButton(page, t('common.save')).click();
  await getButton(page, t('home.capture')).waitFor();
  await navigateToPath(page, '/paquete');
  await expect(getText(page, t('monthPackage.fileCount', { count: 1 }))).toBeVisible();
  await captureState('ready');

  const resumeLoading = await suspendRequests(page, SPREADSHEETS_CHUNK);
  await getButton(page, t('monthPackage.download')).click();
  await expect(page.locator('[aria-busy="true"]')).toBeVisible();
  await captureState('busy');

  await waitForDownload(page, async () => resumeLoading());
  await expect(getText(page, t('monthPackage.done'))).toBeVisible();
  await captureState('done');
});

test('a package with a blocked form, warnings and missing files', async ({
  page,
  t,
  openMonth,
  captureState,
}) => {
  const receipts = [
    { sourceType: 'photo', itbis: '300.00' },
    { sourceType: 'pdf', ncf: 'E320000000123' },
    { ncf: 'E320000000124' },
    { form: '609', ncf: null },
  ];
  await openMonth('/paquete', { receipts, consumerTotals: [{}] });
  await expect(getText(page, t('monthPackage.missingTitle', { count: 2 }))).toBeVisible();
  await captureState('blocked-and-missing');

  await getButton(page, t('monthPackage.download')).click();
  await expect(getText(page, t('packages.warningsTitle'))).toBeVisible();
  await captureState('warnings');
});

test('a package download fails', async ({ page, t, openMonth, captureState }) => {
  await openMonth('/paquete', { receipts: [{}] });
  await page.route(SPREADSHEETS_CHUNK, (route) => route.abort());

  await getButton(page, t('monthPackage.download')).click();

  await expect(getText(page, t('errors.network_error'))).toBeVisible();
  await captureState('failed');
});
