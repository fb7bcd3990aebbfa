import { createAccount } from '../api/support/api-client.ts';
import { getButton, navigateToPath } from '../browser/support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { failRequests, suspendRequests } from './support/requests.ts';

test.use({ entry: 'dev' });

function getSubscribeButton(page, t) {
  return getButton(page, t('paywall.subscribe', { plan: t('plans.pro') }));
}

test('a purchase that succeeds', async ({ page, server, t, openApp, captureStateWithText }) => {
  await openApp(await createAccount(server), '/planes');
  await captureStateWithText('offers', 'US$49.99');

  await getSubscribeButton(page, t).click();
  await captureStateWithText('active', t('paywall.result.active', { plan: t('plans.pro') }));
});

test('a purchase that the store does not complete', async ({
  page,
  server,
  t,
  openApp,
  captureStateWithText,
}) => {
  await openApp(await createAccount(server), '/planes');
  const resultsByOutcome = {
    canceled: 'canceled',
    failed: 'store_error',
    subscribedElsewhere: 'subscribed_elsewhere',
    pending: 'pending',
  };

  for (const [outcome, result] of Object.entries(resultsByOutcome)) {
    await page.evaluate((value) => (globalThis.purchaseOutcome = value), outcome);
    await getSubscribeButton(page, t).click();
    await captureStateWithText(result, t(`paywall.result.${result}`));
  }
});

test('a purchase that the server does not confirm', async ({
  page,
  server,
  t,
  openApp,
  captureState,
  captureStateWithText,
}) => {
  await openApp(await createAccount(server), '/planes');
  const messageKeysByCode = {
    service_unavailable: 'paywall.result.unconfirmed',
    purchase_rejected: 'errors.purchase_rejected',
    purchase_already_claimed: 'errors.purchase_already_claimed',
  };

  for (const [code, messageKey] of Object.entries(messageKeysByCode)) {
    await failRequests(page, '**/purchases', code);
    await getSubscribeButton(page, t).click();
    await captureStateWithText(code, t(messageKey));
  }

  await suspendRequests(page, '**/purchases');
  await getSubscribeButton(page, t).click();
  await expect(getSubscribeButton(page, t)).toBeDisabled();
  await captureState('purchasing');
});

test('restoring without a purchase', async ({ page, server, t, openApp, captureStateWithText }) => {
  await openApp(await createAccount(server), '/planes');
  await getButton(page, t('paywall.restore')).click();

  await captureStateWithText('not-found', t('paywall.result.notFound'));
});

test('leaving a paid plan', async ({ page, server, t, openApp, captureStateWithText }) => {
  const account = await createAccount(server);
  await openApp(account, '/planes?reason=clients');
  await getButton(page, t('paywall.subscribe', { plan: t('plans.accountant') })).click();
  await page.getByText(t('paywall.result.active', { plan: t('plans.accountant') })).waitFor();

  await page.getByRole('radio', { name: t('plans.free') }).click();
  await captureStateWithText('cancel', t('paywall.cancel'));

  await page.getByRole('radio', { name: t('plans.pro') }).click();
  await captureStateWithText('downgrade', t('paywall.downgradeTerms', { price: 'US$9.99' }));

  // A store keeps the paid plan until its renewal, which the local verifier does not.
  const { user } = (await account.client.get('/me')).body;
  await page.route('**/purchases', (route) => route.fulfill({ json: { user } }));
  await getButton(page, t('paywall.change', { plan: t('plans.pro') })).click();
  await captureStateWithText('scheduled', t('paywall.result.scheduled', { plan: t('plans.pro') }));
});

test('a store that has not answered yet', async ({ page, server, openApp, captureState }) => {
  await openApp(await createAccount(server));
  await page.evaluate(() => (globalThis.purchaseOutcome = 'unresponsive'));
  await navigateToPath(page, '/planes');

  await expect(page.locator('[aria-busy="true"]')).toBeVisible();
  await captureState('loading-prices');
});

test('a store that gives no prices', async ({ page, server, t, openApp, captureStateWithText }) => {
  await openApp(await createAccount(server));
  await page.evaluate(() => (globalThis.purchaseOutcome = 'unavailable'));
  await navigateToPath(page, '/planes');

  await captureStateWithText('no-prices', t('paywall.pricesUnavailable', { store: 'Google Play' }));
});

test('deleting an account that the store bills', async ({
  page,
  server,
  t,
  openApp,
  captureStateWithText,
}) => {
  await openApp(await createAccount(server, 'pro'), '/ajustes');
  await page.getByRole('button', { name: t('settings.deleteAccount') }).click();

  await captureStateWithText('delete-account', t('paywall.manage'));
});
