import { getButton } from '../browser/support/actions.ts';
import { createLongNamedAccount } from './support/accounts.ts';
import { test } from './support/fixtures.ts';

test('the plans in a browser', async ({ server, t, openApp, captureStateWithText }) => {
  await openApp(await createLongNamedAccount(server, 'accountant'), '/planes');

  await captureStateWithText('plans', t('paywall.phoneOnlyTitle'));
});

test('the plans once the quota is used up', async ({
  page,
  server,
  t,
  openApp,
  captureStateWithText,
}) => {
  await openApp(await createLongNamedAccount(server, 'free', Array(5).fill({})));
  await getButton(page, t('home.capture')).click();

  await captureStateWithText('quota', t('paywall.headline.quota.title'));
});

test('the plans when clients need one', async ({
  page,
  server,
  t,
  openApp,
  captureStateWithText,
}) => {
  await openApp(await createLongNamedAccount(server), '/clientes');
  await getButton(page, t('paywall.open')).click();

  await captureStateWithText('clients', t('paywall.headline.clients.message'));
});
