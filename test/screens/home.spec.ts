import { getButton, openHome } from '../browser/support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { setLanguage } from './support/storage.ts';

test('Home with no receipts', async ({ page, server, language, t, captureState }) => {
  await openHome(page, server);
  await setLanguage(page, language);

  await expect(getButton(page, t('home.capture'))).toBeVisible();
  await captureState('empty');
});
