import { RECORD_EXAMPLES } from '../api/support/records.ts';
import { getButton, seedReceipts } from '../browser/support/actions.ts';
import { holdStorageLock } from '../browser/support/capture.ts';
import { createAccountant, fileZeroReturn } from './support/accounts.ts';
import { expect, test } from './support/fixtures.ts';
import { failRangeReads } from './support/storage.ts';

test('the board without clients', async ({ server, t, openApp, captureStateWithText }) => {
  await openApp(await createAccountant(server, 0), '/tablero');

  await captureStateWithText('empty', t('board.progressValue', { filed: 0, total: 1 }));
});

test('the board with forms in each state', async ({
  page,
  server,
  t,
  openApp,
  captureStateWithText,
}) => {
  const account = await createAccountant(server, 15);
  const [busyId, filedId, correctedId] = account.clientIds;
  await fileZeroReturn(account, filedId);
  await fileZeroReturn(account, correctedId);
  await account.client.post('/voided-ncfs', RECORD_EXAMPLES.voidedNcfs.buildInput(busyId));
  await seedReceipts(account, [
    { itbis: '400.00' },
    { form: '607' },
    ...Array(12).fill({ businessId: busyId, ncf: 'B0100012' }),
    { businessId: busyId, form: '607', awaiting: 'review' },
    { businessId: correctedId },
  ]);
  await openApp(account, '/tablero');
  await captureStateWithText('full', t('filingState.needsCorrection'));

  await getButton(page, /ZIP$/).click();
  await captureStateWithText('warnings', t('packages.warningsTitle'));

  await getButton(page, t('packages.acceptWarnings')).click();
  await captureStateWithText('exported', t('packages.exported', { count: 3 }));
});

test('the board after a downgrade', async ({ server, t, openApp, captureStateWithText }) => {
  const account = await createAccountant(server, 2);
  await seedReceipts(account, [{ businessId: account.clientIds[0] }]);
  await server.setPlan(account.email, 'free');
  await openApp(account, '/tablero');

  await captureStateWithText('downgraded', t('board.exportAll', { count: 1 }));
});

test('the board while it loads', async ({ page, server, t, openApp, captureState }) => {
  await openApp(await createAccountant(server, 1));
  await holdStorageLock(page);
  await getButton(page, t('home.board')).click();

  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureState('loading');
});

test('the board when a client cannot be read', async ({
  page,
  server,
  t,
  openApp,
  captureStateWithText,
}) => {
  await openApp(await createAccountant(server, 1));
  await page.evaluate(failRangeReads);
  await getButton(page, t('home.board')).click();

  await captureStateWithText('read-failed', t('errors.storage_read_failed'));
});
