import { getButton } from '../browser/support/actions.ts';
import { createLongNamedAccount, renameBusiness } from './support/accounts.ts';
import { expect, test } from './support/fixtures.ts';
import { failRequests, suspendRequests } from './support/requests.ts';

test('Settings and its language sheet', async ({
  page,
  server,
  t,
  openApp,
  captureStateWithText,
}) => {
  await openApp(await createLongNamedAccount(server, 'accountant'), '/ajustes');
  await captureStateWithText('accountant', t('clients.count', { count: 0 }));

  await page.getByRole('button', { name: t('settings.language') }).click();
  await expect(page.getByRole('radio')).toHaveCount(2);
  await captureStateWithText('language-sheet', 'English');
});

test('downloading the data', async ({ page, server, t, openApp, captureStateWithText }) => {
  await openApp(await createLongNamedAccount(server), '/ajustes');
  await failRequests(page, '**/me/export', 'rate_limited');
  await page.getByRole('button', { name: t('settings.download') }).click();
  await captureStateWithText('download-failed', t('errors.rate_limited'));

  await page.reload();
  await suspendRequests(page, '**/me/export');
  await page.getByRole('button', { name: t('settings.download') }).click();
  await captureStateWithText('downloading', t('settings.downloading'));
});

test('signing out', async ({ page, context, server, t, openApp, captureStateWithText }) => {
  await openApp(await createLongNamedAccount(server), '/ajustes');
  await getButton(page, t('settings.signOut')).click();
  await captureStateWithText('sign-out', t('settings.signOutMessage'));

  await getButton(page, t('common.cancel')).click();
  await context.setOffline(true);
  await renameBusiness(page, t);
  await getButton(page, t('settings.signOut')).click();
  await captureStateWithText('sign-out-unsent', t('settings.signOutUnsent', { count: 1 }));
});

test('deleting a free account', async ({ page, server, t, openApp, captureStateWithText }) => {
  await openApp(await createLongNamedAccount(server), '/ajustes');
  await page.getByRole('button', { name: t('settings.deleteAccount') }).click();
  await captureStateWithText('delete', t('deleteAccount.message'));

  await page.getByRole('checkbox').click();
  await getButton(page, t('deleteAccount.action')).click();
  await captureStateWithText('deleted', t('deleteAccount.done'));
});

test('deleting a subscribed account', async ({
  page,
  server,
  t,
  openApp,
  captureStateWithText,
}) => {
  await openApp(await createLongNamedAccount(server, 'pro'), '/ajustes');
  await page.getByRole('button', { name: t('settings.deleteAccount') }).click();
  await page.getByRole('checkbox').click();
  await failRequests(page, '**/me', 'service_unavailable');
  await getButton(page, t('deleteAccount.action')).click();
  await captureStateWithText('delete-failed', t('errors.service_unavailable'));

  await suspendRequests(page, '**/me');
  await getButton(page, t('deleteAccount.action')).click();
  await expect(getButton(page, t('deleteAccount.action'))).toBeDisabled();
  await captureStateWithText('deleting', t('deleteAccount.subscription'));
});
