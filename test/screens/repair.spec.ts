import { createAccount } from '../api/support/api-client.ts';
import { getButton } from '../browser/support/actions.ts';
import { createAccountant, createLongNamedAccount } from './support/accounts.ts';
import { expect, test } from './support/fixtures.ts';
import { writeStorageValue } from './support/storage.ts';

async function corruptDocuments(page, { user }, names) {
  for (const name of names) await writeStorageValue(page, `${user.id}:${name}`, '{');
  await page.reload();
}

test('a repair at start-up', async ({
  page,
  context,
  server,
  t,
  openApp,
  captureState,
  captureStateWithText,
}) => {
  const account = await createLongNamedAccount(server, 'free', [{}]);
  await openApp(account);
  await corruptDocuments(page, account, ['outbox:first', 'outbox:second', 'files:2026-12-0']);
  await captureStateWithText('corrupt', t('repair.message'));

  await getButton(page, t('repair.action')).click();
  await captureStateWithText('confirm-loss', t('repair.lostChanges', { count: 2 }));

  await context.setOffline(true);
  await getButton(page, t('repair.confirmAction')).click();
  await captureStateWithText('offline', t('errors.network_error'));

  await context.setOffline(false);
  const download = new Promise((resolve) => page.route('**/changes*', resolve, { times: 1 }));
  await getButton(page, t('repair.action')).click();
  await getButton(page, t('repair.confirmAction')).click();
  await expect(getButton(page, t('repair.action'))).toBeDisabled();
  await captureState('running');

  await (await download).continue();
  await captureStateWithText('done', t('home.estimate.credit'));
});

test('a repair of the credentials', async ({ page, server, t, openApp, captureStateWithText }) => {
  await openApp(await createAccount(server));
  await writeStorageValue(page, 'credentials', '{');
  await page.reload();
  await getButton(page, t('repair.action')).click();
  await captureStateWithText('confirm-device', t('repair.deviceMessage'));

  await getButton(page, t('repair.confirmAction')).click();
  await expect(getButton(page, 'Entrar con tu correo')).toBeVisible();
});

test('a repair from Sync status', async ({ page, server, t, openApp, captureStateWithText }) => {
  const account = await createAccount(server);
  await openApp(account, '/sincronizacion');
  await getButton(page, t('syncStatus.syncNow')).click();
  await page.getByText(t('syncStatus.complete')).waitFor();
  await corruptDocuments(page, account, ['lastPurge:current']);
  await captureStateWithText('sync-status', t('syncStatus.corruptHint'));

  await page.getByRole('button', { name: t('repair.action') }).click();
  await captureStateWithText('confirm-no-loss', t('repair.noLostChanges'));

  await getButton(page, t('repair.confirmAction')).click();
  await expect(page.getByText(t('syncStatus.syncedHint'))).toBeVisible();
});

test('a repair offered by the board', async ({
  page,
  server,
  t,
  openApp,
  captureStateWithText,
}) => {
  const account = await createAccountant(server, 1);
  await openApp(account);
  await corruptDocuments(page, account, [`page:${account.clientIds[0]}/receipts.2026-12-0`]);
  await getButton(page, t('home.board')).click();

  await captureStateWithText('board', t('repair.message'));
});
