import { buildReceipt } from '@cuadre/core';
import { buildReceiptInput } from '../api/support/api-client.ts';
import { insertReceipts } from '../api/support/insert-receipts.ts';
import { getButton, getText, navigateToPath, waitForDownload } from '../browser/support/actions.ts';
import { LARGE_AMOUNTS, LONG_NAME } from '../browser/support/layout.ts';
import {
  createImportedTotal,
  expect,
  LARGE_CONSUMER_TOTAL,
  seedRecords,
  SPREADSHEETS_CHUNK,
  SYNC_REQUEST,
  test,
} from './support/month.ts';
import { failStorageWrites } from './support/receipts.ts';
import { suspendRequests } from './support/requests.ts';

const getExportPath = (form: string) => `/formularios/${form}/exportar`;

const WITHHELD_PURCHASE = {
  ...LARGE_AMOUNTS,
  paymentDate: '2026-12-20',
  itbisWithheld: '5333333.33',
  isrWithheld: '9876543.21',
  isrWithholdingType: '02',
  amountGoods: '0.00',
  amountServices: LARGE_AMOUNTS.amountGoods,
};
const CONSUMER_PURCHASE = { ...LARGE_AMOUNTS, ncf: 'E320000000123' };
const PAYMENT_ABROAD = {
  form: '609',
  ncf: null,
  counterpartyName: 'Northern Harbor Software and Cloud Infrastructure Holdings LLC',
  counterpartyTaxId: '98-7654321',
  country: '840',
  serviceDetail: '21',
  documentNumber: 'INV-2026-001042',
  paymentDate: '2026-12-15',
  amountForeign: '1250000.00',
  exchangeRate: '59.10',
  exchangeRateDate: '2026-12-15',
  amountGoods: '0.00',
  itbis: '0.00',
};

test('a 606 is exported, filed and then changed', async ({ page, t, openMonth, captureState }) => {
  const receipts = [WITHHELD_PURCHASE, ...Array(11).fill({})];
  const account = await openMonth(getExportPath('606'), { receipts });
  await expect(getButton(page, t('export.action'))).toBeEnabled();
  await captureState('606-ready');

  const resumeSync = await suspendRequests(page, SYNC_REQUEST);
  await getButton(page, t('export.action')).click();
  await expect(getButton(page, t('export.action'))).toHaveAttribute('aria-busy', 'true');
  await captureState('606-busy');

  resumeSync();
  await expect(getText(page, t('export.state.exported.title'))).toBeVisible();
  await captureState('606-exported');

  await getButton(page, t('export.markFiled')).click();
  await expect(getButton(page, t('export.backHome'))).toBeVisible();
  await captureState('606-filed');

  await seedRecords(account, { receipts: [{}] });
  await page.reload();
  await expect(getText(page, t('export.state.needsCorrection.title'))).toBeVisible();
  await captureState('606-needs-correction');
});

test('a 606 that changed after its exports', async ({ page, t, openMonth, captureState }) => {
  const exportJobs = [20, 21, 22, 23].map((day) => ({
    createdAt: `2026-12-${day}T15:00:00Z`,
    recordCount: day * 100,
  }));
  await openMonth(getExportPath('606'), { receipts: [{}], exportJobs });

  await expect(getText(page, t('export.state.outdated.title'))).toBeVisible();
  await captureState('606-outdated');
});

test('a 606 with errors and drafts', async ({ page, t, openMonth, captureState }) => {
  const receipts = [
    { ...LARGE_AMOUNTS, ncf: 'B0100012' },
    { ncf: null, counterpartyName: null },
    { awaiting: 'review' },
    { awaiting: 'extraction', ncf: null, counterpartyName: null, sourceType: 'photo' },
    {},
  ];
  await openMonth(getExportPath('606'), { receipts });

  await expect(getButton(page, t('export.action'))).toBeDisabled();
  await captureState('606-blocked');
});

test('a 606 with warnings and left-out receipts', async ({ page, t, openMonth, captureState }) => {
  const receipts = [
    CONSUMER_PURCHASE,
    { ncf: 'B0200000124', itbis: '0.00' },
    { counterpartyName: LONG_NAME, itbis: '300.00' },
  ];
  await openMonth(getExportPath('606'), { receipts });

  await expect(getButton(page, t('export.confirmAndExport', { count: 3 }))).toBeEnabled();
  await captureState('606-warnings');
});

test('a warning arrives during an export', async ({ page, t, openMonth, captureState }) => {
  const account = await openMonth(getExportPath('606'), { receipts: [{}] });
  await expect(getButton(page, t('export.action'))).toBeEnabled();
  const resumeSync = await suspendRequests(page, SYNC_REQUEST);
  await seedRecords(account, { receipts: [CONSUMER_PURCHASE] });

  await getButton(page, t('export.action')).click();
  resumeSync();

  await expect(getText(page, t('export.changedMeanwhile'))).toBeVisible();
  await captureState('606-changed-meanwhile');
});

test('an export while offline', async ({ page, context, t, openMonth, captureState }) => {
  await openMonth(getExportPath('606'), { receipts: [{}] });
  await expect(getButton(page, t('export.action'))).toBeEnabled();
  await context.setOffline(true);

  await waitForDownload(page, () => getButton(page, t('export.action')).click());

  await expect(getText(page, t('syncStrip.offlinePending', { count: 1 }))).toBeVisible();
  await captureState('606-offline');
});

test('an export cannot be stored', async ({ page, t, openMonth, captureState }) => {
  await openMonth(getExportPath('606'), { receipts: [{}] });
  await expect(getButton(page, t('export.action'))).toBeEnabled();
  await failStorageWrites(page);

  await getButton(page, t('export.action')).click();

  await expect(getText(page, t('errors.storage_write_failed'))).toBeVisible();
  await captureState('606-failed');
});

test('a workbook download fails', async ({ page, t, openMonth, captureState }) => {
  await openMonth(getExportPath('606'), { receipts: [{}] });
  await page.route(SPREADSHEETS_CHUNK, (route) => route.abort());

  await getButton(page, t('packages.downloadWorkbook')).click();

  await expect(getText(page, t('errors.network_error'))).toBeVisible();
  await captureState('606-workbook-failed');
});

test('a 607 with a consumer summary', async ({ page, context, t, openMonth, captureState }) => {
  await context.grantPermissions(['clipboard-write']);
  await openMonth(getExportPath('607'), {
    receipts: [
      { ...LARGE_AMOUNTS, form: '607' },
      { form: '607', ncf: 'B0200000044' },
    ],
    consumerTotals: [LARGE_CONSUMER_TOTAL],
  });
  await expect(getText(page, t('export.summary.message'))).toBeVisible();
  await captureState('607-summary');

  await getButton(page, t('copy.label', { label: t('consumerTotal.fields.amount') })).click();
  await expect(getText(page, t('copy.done', { value: '98766432.10' }))).toBeVisible();
  await captureState('607-copied');
});

test('a figure that cannot be copied', async ({ page, t, openMonth, captureStateWithText }) => {
  await openMonth(getExportPath('607'), { consumerTotals: [LARGE_CONSUMER_TOTAL] });
  await page.evaluate(() => {
    navigator.clipboard.writeText = () => Promise.reject(new Error('Permission denied'));
    document.execCommand = () => {
      throw new Error('Permission denied');
    };
  });

  await getButton(page, t('copy.label', { label: t('consumerTotal.fields.amount') })).click();

  await captureStateWithText('607-copy-failed', t('copy.failed'));
});

test('a 606 above the row limit', async ({ page, server, t, openMonth, captureStateWithText }) => {
  const { user, businessId } = await openMonth(getExportPath('606'));
  const receipts = Array.from({ length: 10_001 }, () =>
    buildReceipt(buildReceiptInput(businessId)),
  );
  await insertReceipts(server, user.id, receipts);

  await page.reload();

  const message = t('export.tooManyRows', { limit: 10_000 });
  // The screen validates the month again after each of the 34 pages that it downloads.
  await getText(page, message).waitFor({ timeout: 180_000 });
  await captureStateWithText('606-too-many-rows', message);
});

test('a 607 of electronic sales', async ({ page, t, openMonth, captureState }) => {
  await openMonth(getExportPath('607'), { receipts: [{ form: '607', ncf: 'E310000000001' }] });

  await expect(getText(page, t('export.electronic.title'))).toBeVisible();
  await captureState('607-electronic');
});

test('a 607 with only consumer sales', async ({ page, t, openMonth, captureState }) => {
  await openMonth(getExportPath('607'), { consumerTotals: [{}] });

  await expect(getButton(page, t('export.markZeroFiled'))).toBeVisible();
  await captureState('607-summary-only');
});

test('a 607 with overlapping imports', async ({ page, t, openMonth, captureState }) => {
  const consumerTotals = [
    createImportedTotal('B0200000001', 'B0200000040'),
    createImportedTotal('B0200000030', 'B0200000070'),
  ];
  await openMonth(getExportPath('607'), { consumerTotals });

  await expect(getButton(page, t('consumerTotal.overlap.open'))).toBeVisible();
  await captureState('607-overlap');
});

test('a 608 and a 609', async ({ page, t, openMonth, captureState }) => {
  const account = await openMonth(getExportPath('609'), {
    receipts: [PAYMENT_ABROAD],
    voidedNcfs: [{}, { ncf: 'B0200000100' }],
  });
  await expect(getText(page, /^DGII_F_609/)).toBeVisible();
  await captureState('609-ready');

  await navigateToPath(page, getExportPath('608'));
  await expect(getText(page, /^DGII_F_608/)).toBeVisible();
  await captureState('608-ready');

  await seedRecords(account, { voidedNcfs: [{}, { ncf: 'E310000000007' }] });
  await page.reload();
  await expect(getButton(page, t('export.action'))).toBeDisabled();
  await captureState('608-blocked');
});

test('forms with no rows', async ({ page, t, openMonth, captureState }) => {
  await openMonth(getExportPath('609'));
  await expect(getText(page, t('export.zero.optional'))).toBeVisible();
  await captureState('609-zero');

  await navigateToPath(page, getExportPath('606'));
  await expect(getText(page, t('export.zero.required'))).toBeVisible();
  await captureState('606-zero');

  await getButton(page, t('export.markZeroFiled')).click();
  await expect(getButton(page, t('export.backHome'))).toBeVisible();
  await captureState('606-zero-filed');
});
