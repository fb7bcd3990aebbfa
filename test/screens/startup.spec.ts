import es from '../../mobile/src/i18n/es.json' with { type: 'json' };
import { createAccount } from '../api/support/api-client.ts';
import { getButton } from '../browser/support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { failRequests, suspendRequests } from './support/requests.ts';
import { failRangeReads, writeStorageValue } from './support/storage.ts';

test('loading', async ({ page, server, t, openApp, captureState }) => {
  await openApp(await createAccount(server));
  await page.addInitScript(() => {
    void navigator.locks.request('storage', () => new Promise(() => undefined));
  });
  await page.reload();

  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureState('loading');
});

test('the first sync', async ({ page, server, t, openApp, captureStateWithText }) => {
  const account = await createAccount(server);
  await openApp(account);
  await suspendRequests(page, '**/changes*');
  await page.reload();
  await writeStorageValue(page, `${account.user.id}:status:current`, 'null');
  await page.reload();
  await captureStateWithText('first-sync', t('startup.firstSync'));

  await failRequests(page, '**/changes*', 'service_unavailable');
  await page.reload();
  await captureStateWithText('first-sync-failed', t('startup.firstSyncFailedTitle'));
});

test('a storage that cannot be read', async ({
  page,
  server,
  t,
  openApp,
  captureStateWithText,
}) => {
  await openApp(await createAccount(server));
  await page.addInitScript(failRangeReads);
  await page.reload();

  await captureStateWithText('read-failed', t('errors.storage_read_failed'));
});

test('a storage in a newer format, whose language is not read', async ({
  page,
  server,
  openApp,
  captureStateWithText,
}) => {
  await openApp(await createAccount(server));
  await writeStorageValue(page, 'formatVersion', '2');
  await page.reload();

  await captureStateWithText('newer-format', es.errors.storage_version_unsupported);
});

test('a screen that throws', async ({
  page,
  server,
  t,
  openApp,
  consoleProblems,
  captureStateWithText,
}) => {
  await openApp(await createAccount(server));
  // The period sheet is the first component to call it.
  await page.evaluate(() => {
    const createArray = Array.from;
    Array.from = (source, mapItem) => {
      if (source.length === 12) throw new Error('Injected fault');
      return createArray(source, mapItem);
    };
    globalThis.removeFault = () => (Array.from = createArray);
  });
  await getButton(page, new RegExp(`^${t('period.label')}:`)).click();
  await page.evaluate(() => void globalThis.removeFault());

  await captureStateWithText('crash', t('crash.title'));
  expect(consoleProblems.splice(0).join()).toContain('Injected fault');
});
