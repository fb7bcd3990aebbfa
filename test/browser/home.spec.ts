import { getButton, getText, openHome } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

const RECEIPTS = [
  { amountGoods: '1000.00', itbis: '180.00' },
  { ncf: 'B0200000001', amountGoods: '500.00', itbis: '90.00' },
  { form: '607', amountGoods: '10000.00', itbis: '1800.00' },
  { period: '202611', issueDate: '2026-11-10', amountGoods: '2000.00', itbis: '360.00' },
];

test("Home estimates the month's ITBIS without the consumer invoice", async ({ page, server }) => {
  await openHome(page, server, { receipts: RECEIPTS });

  await expect(getText(page, 'RD$ 1,620.00')).toBeVisible();
  await expect(getText(page, 'Perdiste RD$ 90.00 de ITBIS')).toBeVisible();
});

test('Home reopens on the last month used', async ({ page, server }) => {
  await openHome(page, server, { receipts: RECEIPTS });
  await getButton(page, /^Período/).click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Noviembre 2026' }).click();
  await expect(getText(page, 'ITBIS estimado a tu favor')).toBeVisible();

  await page.reload();
  await expect(getButton(page, 'Período: Noviembre 2026')).toBeVisible();
});

test('reloading Sign-in reports no failed sign-in', async ({ page, server }) => {
  await page.goto(`${server.url}/sesion`);
  await getButton(page, 'Entrar con tu correo').waitFor();

  await expect(getText(page, 'No pudimos iniciar tu sesión')).toBeHidden();
});

test('the theme reaches the page', async ({ page, server }) => {
  await page.goto(server.url);
  await expect(getButton(page, 'Entrar con tu correo')).toHaveCSS(
    'background-color',
    'rgb(11, 95, 255)',
  );
});
