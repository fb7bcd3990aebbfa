import { createAccount } from '../api/support/api-client.ts';
import { getButton } from '../browser/support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { failRequests } from './support/requests.ts';

test('Sign-in', async ({ page, server, language, t, captureState, captureStateWithText }) => {
  await page.goto(server.url);
  if (language === 'en') await getButton(page, 'English').click();
  await captureStateWithText('idle', t('signIn.tagline'));

  // The button is busy until the PKCE challenge is computed.
  await page.evaluate(() => void (crypto.subtle.digest = () => new Promise(() => undefined)));
  await getButton(page, t('signIn.action')).click();
  await expect(getButton(page, t('signIn.action'))).toBeDisabled();
  await captureState('busy');

  await page.goto(`${server.url}/sesion?code=unknown&state=unknown`);
  await captureStateWithText('failed', t('errors.sign_in_failed'));
});

test('Sign-in after the session expired', async ({
  page,
  server,
  t,
  openApp,
  captureStateWithText,
}) => {
  await openApp(await createAccount(server));
  await failRequests(page, '**/changes*', 'unauthorized');
  await page.reload();

  await captureStateWithText('expired', t('errors.unauthorized'));
});
