import { getButton, getTextbox, navigateToPath, seedReceipts } from '../browser/support/actions.ts';
import { createPdfFile, pickFiles } from '../browser/support/capture.ts';
import { LARGE_AMOUNTS } from '../browser/support/layout.ts';
import { createLongNamedAccount, renameBusiness } from './support/accounts.ts';
import { expect, test } from './support/fixtures.ts';
import { failRequests, suspendRequests } from './support/requests.ts';

test('everything synchronized', async ({ page, server, t, openApp, captureStateWithText }) => {
  await openApp(await createLongNamedAccount(server), '/sincronizacion');
  await captureStateWithText('synced', t('syncStatus.syncedHint'));

  await getButton(page, t('syncStatus.syncNow')).click();
  await captureStateWithText('sync-complete', t('syncStatus.complete'));
});

test('offline', async ({ page, context, server, t, openApp, captureStateWithText }) => {
  await openApp(await createLongNamedAccount(server));
  await context.setOffline(true);
  await captureStateWithText('strip-offline', t('syncStrip.offline'));

  await getButton(page, t('home.settings')).click();
  await renameBusiness(page, t);
  await captureStateWithText('strip-offline-pending', t('syncStrip.offlinePending', { count: 1 }));

  await getButton(page, t('syncStrip.offlinePending', { count: 1 })).click();
  await getButton(page, t('syncStatus.syncNow')).click();
  await captureStateWithText('offline', t('syncStatus.incomplete'));
});

test('a slow write', async ({ page, server, t, openApp, captureStateWithText }) => {
  await openApp(await createLongNamedAccount(server), '/ajustes');
  await suspendRequests(page, '**/businesses/*');
  await renameBusiness(page, t);
  await captureStateWithText('strip-sending', t('syncStrip.sending', { count: 1 }));

  await getButton(page, t('syncStrip.sending', { count: 1 })).click();
  await captureStateWithText('sending', t('syncStatus.sendingHint'));
});

test('a failing server', async ({ page, server, t, openApp, captureStateWithText }) => {
  await openApp(await createLongNamedAccount(server, 'free', [{}]));
  await failRequests(page, '**/changes*', 'service_unavailable');
  await page.reload();
  await captureStateWithText('strip-failed', t('syncStrip.failed'));

  await getButton(page, t('syncStrip.failed')).click();
  await captureStateWithText('failed', t('errors.service_unavailable'));
});

test('a draft that is only on the device', async ({
  page,
  server,
  t,
  openApp,
  captureStateWithText,
}) => {
  await openApp(await createLongNamedAccount(server), '/capturar');
  await failRequests(page, '**/extract', 'not_an_invoice');
  await pickFiles(page, /^PDF/, [await createPdfFile()]);
  await getTextbox(page, 'NCF').waitFor();
  await page.goto(`${server.url}/sincronizacion`);

  await captureStateWithText('draft', t('syncStatus.draftCount'));
});

test('refused writes', async ({ page, server, t, openApp, captureStateWithText }) => {
  const account = await createLongNamedAccount(server);
  const [invalidId, overQuotaId] = await seedReceipts(account, [LARGE_AMOUNTS, {}, {}, {}, {}]);
  await failRequests(page, '**/businesses/*', 'not_found');
  await failRequests(page, `**/receipts/${invalidId}`, 'invalid_request');
  await failRequests(page, `**/receipts/${overQuotaId}`, 'quota_exceeded');
  await openApp(account, '/ajustes');
  await renameBusiness(page, t);
  await getButton(page, t('syncStrip.refused', { count: 1 })).waitFor();
  for (const [index, receiptId] of [invalidId, overQuotaId].entries()) {
    await page.goto(`${server.url}/facturas/${receiptId}`);
    await getTextbox(page, 'NCF').fill(`B010000900${index}`);
    await getButton(page, t('syncStrip.refused', { count: index + 2 })).waitFor();
  }
  await navigateToPath(page, '/');
  await captureStateWithText('strip-refused', t('syncStrip.refused', { count: 3 }));

  await getButton(page, t('syncStrip.refused', { count: 3 })).click();
  await captureStateWithText('refused', t('syncStatus.refusedHint'));

  await getButton(page, t('syncStatus.discard')).first().click();
  await captureStateWithText('discard', t('syncStatus.discardMessage'));
});

test('more refused writes than one page shows', async ({
  page,
  server,
  t,
  openApp,
  captureState,
}) => {
  await openApp(await createLongNamedAccount(server), '/anulados');
  await failRequests(page, '**/voided-ncfs', 'invalid_request');
  await getButton(page, t('voidedNcfs.add')).click();
  await getTextbox(page, t('voidedNcfs.ncf')).fill('B0100000001');
  await getTextbox(page, t('voidedNcfs.lastNcf')).fill('B0100000023');
  await getTextbox(page, t('voidedNcfs.issueDate')).fill('11/12/2026');
  await getButton(page, t('voidedNcfs.saveRange', { count: 23 })).click();
  await getButton(page, t('syncStrip.refused', { count: 23 })).click();

  await captureState('refused-many', async () => {
    const showMoreButton = getButton(page, t('pagedRows.showMore', { count: 3 }));
    await showMoreButton.scrollIntoViewIfNeeded();
    await expect(showMoreButton).toBeInViewport();
  });
});
