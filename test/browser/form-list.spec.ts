import { getButton, getText, openFormList, openHome } from './support/actions.ts';
import { dragRowLeft } from './support/capture.ts';
import { expect, test } from './support/fixtures.ts';

const RECEIPTS = [
  { counterpartyName: 'Papelería Cayena SRL' },
  { counterpartyName: 'Repuestos Bahoruco SRL', amountGoods: '2500.00', itbis: '450.00' },
  { counterpartyName: 'Cafetería El Samán', ncf: 'B0100012' },
];

async function openPurchases(page, server) {
  const account = await openHome(page, server, { receipts: RECEIPTS });
  await openFormList(page, '606');
  return account;
}

async function listStoredReceipts({ client, businessId }) {
  return (await client.get(`/receipts?businessId=${businessId}`)).body.receipts;
}

test('search and the status filter narrow the rows', async ({ page, server }) => {
  await openPurchases(page, server);
  const rows = getButton(page, /15\/12\/2026/);

  await page.getByRole('searchbox').fill('papeleria');
  await expect(rows).toHaveText([/Papelería Cayena/]);

  await page.getByRole('searchbox').fill('2,950');
  await expect(rows).toHaveText([/Repuestos Bahoruco/]);

  await getButton(page, 'Borrar búsqueda').click();
  await page.getByRole('radio', { name: 'Con errores 1' }).click();
  await expect(rows).toHaveText([/Cafetería El Samán/]);
});

test('a swipe deletes the row after confirmation, and undo restores it', async ({
  page,
  server,
}) => {
  const account = await openPurchases(page, server);
  const row = getButton(page, /^Papelería Cayena/);

  await dragRowLeft(row);
  await page.mouse.up();
  await page.getByRole('dialog').getByRole('button', { name: 'Eliminar' }).click();
  await expect(page.getByRole('radio', { name: 'Todas 2' })).toBeVisible();

  await getButton(page, 'Deshacer').click();
  await expect(row).toBeVisible();
  await expect.poll(() => listStoredReceipts(account)).toHaveLength(3);
});

test('a bulk change reaches the selected rows only', async ({ page, server }) => {
  const account = await openPurchases(page, server);

  await getButton(page, 'Seleccionar').click();
  await page.getByRole('checkbox', { name: 'Seleccionar todas' }).click();
  await page.getByRole('checkbox', { name: /^Cafetería/ }).click();
  await getButton(page, 'Cambiar').click();
  await getButton(page, /^Tipo de gasto/).click();
  await page.getByRole('radio', { name: /^09/ }).click();
  await getButton(page, 'Guardar').click();

  const listChangedNames = async () =>
    (await listStoredReceipts(account))
      .filter(({ expenseType }) => expenseType === '09')
      .map(({ counterpartyName }) => counterpartyName)
      .sort();
  await expect.poll(listChangedNames).toEqual(['Papelería Cayena SRL', 'Repuestos Bahoruco SRL']);
});

test('a reload keeps the list and its filter, with Home behind it', async ({ page, server }) => {
  await openPurchases(page, server);
  await page.getByRole('radio', { name: 'Con errores 1' }).click();
  await expect(page).toHaveURL(/\/formularios\/606\?filter=error$/);

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Con errores 1' })).toBeChecked();

  await getButton(page, 'Volver').click();
  await expect(getText(page, '3/5')).toBeVisible();
});
