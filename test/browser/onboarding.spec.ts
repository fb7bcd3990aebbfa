import { createEmail } from '../api/support/api-client.ts';
import { getButton, getField, getText, getTextbox, signInInBrowser } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

test.beforeEach(async ({ page, server }) => {
  await signInInBrowser(page, server, createEmail());
  await getTextbox(page, 'Nombre o razón social').fill('Colmado Los Almendros SRL');
});

test('acceptance 1: the first sign-in leads to an empty Home whose meter reads 0/5', async ({
  page,
}) => {
  await getTextbox(page, 'RNC o cédula').fill('131246757');
  await getButton(page, 'Guardar y empezar').click();

  await expect(getText(page, 'No hay facturas este mes.')).toBeVisible();
  await expect(getText(page, '0/5')).toBeVisible();
});

test('Business Setup explains an RNC of the wrong length on its field', async ({ page }) => {
  await getTextbox(page, 'RNC o cédula').fill('1312467');
  await getButton(page, 'Guardar y empezar').click();

  await expect(getField(page, 'RNC o cédula')).toContainText('Un RNC tiene 9 dígitos');
});
