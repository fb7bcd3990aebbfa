import { getButton } from '../browser/support/actions.ts';
import { fillFields } from '../browser/support/capture.ts';
import { LONG_NAME } from '../browser/support/layout.ts';
import { LONG_EMAIL } from './support/accounts.ts';
import { expect, test } from './support/fixtures.ts';
import { suspendRequests } from './support/requests.ts';

test.beforeEach(({ openApp }) => openApp({ email: LONG_EMAIL }));

test('Business Setup and its sheets', async ({ page, t, captureStateWithText }) => {
  await captureStateWithText('empty', t('business.setupIntro'));

  await getButton(page, t('business.setupAction')).click();
  await captureStateWithText('invalid', t('business.taxIdInvalid'));

  await page.getByRole('button', { name: t('business.sells') }).click();
  await captureStateWithText('activity-sheet', t('business.activity.exempt'));
});

test('Business Setup while it saves', async ({ page, t, captureStateWithText }) => {
  await fillFields(page, { [t('business.name')]: LONG_NAME, [t('business.taxId')]: '131246757' });
  await suspendRequests(page, '**/businesses');
  await getButton(page, t('business.setupAction')).click();

  await expect(getButton(page, t('business.setupAction'))).toBeDisabled();
  await captureStateWithText('saving-with-warning', t('business.taxIdCheckDigit'));
});

test('Business Setup offline', async ({ page, context, t, captureStateWithText }) => {
  await fillFields(page, { [t('business.name')]: LONG_NAME, [t('business.taxId')]: '130999996' });
  await context.setOffline(true);
  await getButton(page, t('business.setupAction')).click();

  await captureStateWithText('offline', t('errors.network_error'));
});

test('Settings before the first business', async ({ page, t, captureStateWithText }) => {
  await getButton(page, t('home.settings')).click();

  await captureStateWithText('settings', t('settings.signOut'));
});
