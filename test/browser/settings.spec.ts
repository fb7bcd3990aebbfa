import { signIn } from '../api/support/api-client.ts';
import { getButton, getText, getTextbox, openHome, waitForDownload } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

async function openSettings(page, server) {
  const account = await openHome(page, server, { receipts: [{ ncf: 'B0100004271' }] });
  await getButton(page, 'Ajustes').click();
  return account;
}

async function renameBusiness(page) {
  await getButton(page, /^Datos del negocio/).click();
  await getTextbox(page, 'Nombre o razón social').fill('Colmado Las Palmas SRL');
  await getButton(page, 'Guardar').click();
}

/** Renames the business, has the server refuse that write once, and opens the refusal. */
async function openRefusedWrite(page) {
  const refusal = { status: 400, json: { code: 'invalid_request', message: 'Invalid name' } };
  await page.route('**/businesses/*', (route) => route.fulfill(refusal), { times: 1 });
  await renameBusiness(page);
  await getButton(page, '1 cambio necesita tu atención').click();
  await expect(getText(page, 'El servidor no aceptó estos datos')).toBeVisible();
}

async function readBrowserStorage(context) {
  return JSON.stringify(await context.storageState({ indexedDB: true }));
}

test('deleting the account erases it from the server and the device', async ({
  page,
  context,
  server,
}) => {
  const { client, email, user } = await openSettings(page, server);
  expect(await readBrowserStorage(context)).toContain(user.id);

  await getButton(page, /^Eliminar mi cuenta/).click();
  await page.getByRole('checkbox').click();
  await getButton(page, 'Eliminar todo').click();

  await expect(getButton(page, 'Entrar con tu correo')).toBeVisible();
  expect(await readBrowserStorage(context)).not.toMatch(new RegExp(`${user.id}|B0100004271`));
  expect((await client.get('/me')).status).toBe(401);
  const newAccount = await signIn(server, email);
  expect((await newAccount.client.get('/me')).body.businesses).toEqual([]);
});

test('English applies at once and survives a reload', async ({ page, server }) => {
  await openSettings(page, server);

  await getButton(page, /^Idioma/).click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await page.reload();

  await expect(getButton(page, 'Sign out')).toBeVisible();
});

test('"Descargar mis datos" saves the receipts as JSON', async ({ page, server }) => {
  await openSettings(page, server);

  const { content } = await waitForDownload(page, () =>
    getButton(page, /^Descargar mis datos/).click(),
  );

  expect(JSON.parse(content.toString()).receipts).toMatchObject([{ ncf: 'B0100004271' }]);
});

test('signing out warns about unsent changes', async ({ page, context, server }) => {
  await openSettings(page, server);
  await context.setOffline(true);
  await renameBusiness(page);

  await getButton(page, 'Cerrar sesión').click();

  await expect(getText(page, 'Tienes 1 cambio sin enviar')).toBeVisible();
});

test('a refused write can be retried', async ({ page, server }) => {
  const { client } = await openSettings(page, server);
  await openRefusedWrite(page);

  await getButton(page, 'Intentar de nuevo').click();

  await expect(getText(page, 'Todo al día')).toBeVisible();
  expect((await client.get('/me')).body.businesses[0].name).toBe('Colmado Las Palmas SRL');
});

test("discarding a refused write restores the server's version", async ({ page, server }) => {
  await openSettings(page, server);
  await openRefusedWrite(page);

  await getButton(page, 'Descartar').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Descartar' }).click();
  await getButton(page, 'Volver').click();

  await expect(getText(page, 'Colmado Los Almendros SRL')).toBeVisible();
});
