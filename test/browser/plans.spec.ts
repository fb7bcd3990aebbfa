import { buildBusinessInput, createAccount } from '../api/support/api-client.ts';
import { getButton, getText, getTextbox, openHome, signInInBrowser } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

async function openClients(page, server, clientCount) {
  const account = await createAccount(server, 'accountant');
  for (let index = 1; index <= clientCount; index += 1) {
    const client = {
      name: `Cliente ${index} SRL`,
      taxId: String(101_000_000 + index),
      isClient: true,
    };
    await account.client.post('/businesses', buildBusinessInput(client));
  }
  await signInInBrowser(page, server, account.email);
  await getButton(page, 'Ajustes').click();
  await getButton(page, /^Clientes/).click();
  return account;
}

async function addClient(page) {
  await getButton(page, 'Agregar cliente').click();
  await getTextbox(page, 'Nombre o razón social').fill('Panadería La Espiga SRL');
  await getTextbox(page, 'RNC o cédula').fill('130999015');
  await getButton(page, 'Guardar cliente').click();
}

async function getClientNames({ client }) {
  const { businesses } = (await client.get('/me')).body;
  return businesses.filter(({ isClient }) => isClient).map(({ name }) => name);
}

test('acceptance 5: at 5/5, Capture opens the Paywall and extracts nothing', async ({
  page,
  server,
}) => {
  const requestPaths = [];
  page.on('request', (request) => requestPaths.push(new URL(request.url()).pathname));
  await openHome(page, server, { receipts: [{}, {}, {}, {}, {}] });
  await expect(getText(page, '5/5')).toBeVisible();

  await getButton(page, 'Capturar').click();

  await expect(getText(page, 'Llegaste al límite del mes')).toBeVisible();
  await expect(getText(page, 'Los planes se compran en la app del teléfono')).toBeVisible();
  expect(requestPaths).not.toContain('/extract');
});

test('acceptance 8: a 16th client is blocked with a limit message', async ({ page, server }) => {
  const account = await openClients(page, server, 15);

  await getButton(page, 'Agregar cliente').click();

  await expect(getText(page, 'Llegaste al límite de 15 clientes')).toBeVisible();
  await expect(getButton(page, 'Guardar cliente')).toBeHidden();
  expect(await getClientNames(account)).toHaveLength(15);
});

test('deleting a client frees its slot', async ({ page, server }) => {
  const account = await openClients(page, server, 15);
  await getButton(page, /^Cliente 1 SRL/).click();
  await getButton(page, 'Eliminar cliente').click();
  await getButton(page, 'Eliminar').click();
  await expect(getText(page, '14 de 15')).toBeVisible();

  await addClient(page);

  await expect(getText(page, '15 de 15')).toBeVisible();
  expect(await getClientNames(account)).toContain('Panadería La Espiga SRL');
});

test("a client's new name shows in the list and reaches the server", async ({ page, server }) => {
  const account = await openClients(page, server, 1);
  await getButton(page, /^Cliente 1 SRL/).click();
  await getTextbox(page, 'Nombre o razón social').fill('Taller El Pistón SRL');

  await getButton(page, 'Guardar').click();

  await expect(getButton(page, /^Taller El Pistón SRL/)).toBeVisible();
  await expect.poll(() => getClientNames(account)).toEqual(['Taller El Pistón SRL']);
});

test('leaving a half-typed client asks first', async ({ page, server }) => {
  await openClients(page, server, 0);
  await getButton(page, 'Agregar cliente').click();
  await getTextbox(page, 'Nombre o razón social').fill('Panadería');

  await getButton(page, 'Volver').click();
  await getButton(page, 'Cancelar').click();

  await expect(getTextbox(page, 'Nombre o razón social')).toHaveValue('Panadería');
});
