import { fileURLToPath } from 'node:url';
import type { Page } from '@playwright/test';
import { createBearerClient, getUsageCount } from '../api/support/api-client.ts';
import {
  getButton,
  getText,
  getTextbox,
  openFormList,
  openHome,
  signInInBrowser,
  waitForDownload,
} from './support/actions.ts';
import { pickFiles } from './support/capture.ts';
import { expect, test } from './support/fixtures.ts';

const PHOTO_PATH = fileURLToPath(
  new URL('../../dev/samples/factura-ferreteria.jpg', import.meta.url),
);
const HEIC_PATH = fileURLToPath(new URL('../fixtures/gray-128x64.heic', import.meta.url));

async function capturePhoto(page: Page, path: string) {
  await getButton(page, 'Capturar').click();
  await pickFiles(page, /^Galería/, [path]);
}

async function openFirstPurchase(page: Page) {
  await openFormList(page, '606');
  await getButton(page, /B01\d{8}/).click();
}

async function renameSupplier(page: Page, name: string) {
  await getTextbox(page, 'Nombre').fill(name);
  await getButton(page, 'Listo').click();
  await getText(page, name).waitFor();
}

test('acceptance 10: an offline capture is read when the connection returns', async ({
  page,
  context,
  server,
}) => {
  const { client, businessId } = await openHome(page, server);
  await context.setOffline(true);
  await capturePhoto(page, PHOTO_PATH);
  await expect(getText(page, 'Extracción pendiente').first()).toBeVisible();

  await context.setOffline(false);
  await expect(getTextbox(page, 'NCF')).toHaveValue(/^B01\d{8}$/);
  await expect(getTextbox(page, 'ITBIS')).toHaveValue(/[1-9]/);
  expect(await getUsageCount(client, businessId)).toBe(1);
});

test('an HEIC photo is converted on the device', async ({ page, server }) => {
  await openHome(page, server);
  await page.route('**/extract', (route) =>
    route.fulfill({ status: 422, json: { code: 'not_an_invoice', message: '' } }),
  );
  await capturePhoto(page, HEIC_PATH);

  await expect(page.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 128);
});

test('two offline tabs that edit one receipt keep both edits', async ({
  page,
  context,
  server,
}) => {
  const { client, receiptIds } = await openHome(page, server, { receipts: [{}] });
  const secondTab = await context.newPage();
  await secondTab.goto(server.url);
  for (const tab of [page, secondTab]) await openFirstPurchase(tab);
  await context.setOffline(true);
  await getTextbox(secondTab, 'NCF').fill('B0100000777');
  await renameSupplier(page, 'Suplidora Las Palmas');
  await getButton(secondTab, 'Listo').click();
  await expect(getText(page, /B0100000777/)).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(async () => (await client.get(`/receipts/${receiptIds[0]}`)).body)
    .toMatchObject({ ncf: 'B0100000777', counterpartyName: 'Suplidora Las Palmas' });
});

test('two devices converge after editing different fields', async ({
  page,
  context,
  browser,
  server,
}) => {
  const { email } = await openHome(page, server, { receipts: [{}] });
  const computer = await browser.newPage();
  await signInInBrowser(computer, server, email);
  for (const device of [page, computer]) await openFirstPurchase(device);
  await context.setOffline(true);
  await renameSupplier(page, 'Suplidora Las Palmas');
  const computerWrite = computer.waitForResponse(
    (response) => response.request().method() === 'PUT',
  );
  await getTextbox(computer, 'NCF').fill('B0100000777');
  await computerWrite;

  await context.setOffline(false);
  await expect(getText(page, /B0100000777/)).toBeVisible();
  await computer.reload();
  await expect(getTextbox(computer, 'Nombre')).toHaveValue('Suplidora Las Palmas');
  await computer.close();
});

test('a 401 returns to sign-in, and the unsent edit is sent afterwards', async ({
  page,
  server,
}) => {
  const firstSync = page.waitForRequest('**/changes*');
  const { email, client, receiptIds } = await openHome(page, server, { receipts: [{}] });
  const token = (await firstSync).headers().authorization.replace('Bearer ', '');
  await openFirstPurchase(page);
  await page.context().setOffline(true);
  await renameSupplier(page, 'Suplidora Las Palmas');
  await createBearerClient(server.url, token).delete('/auth/session');
  await page.context().setOffline(false);
  await expect(getButton(page, 'Entrar con tu correo')).toBeVisible();

  await signInInBrowser(page, server, email);
  await expect
    .poll(async () => (await client.get(`/receipts/${receiptIds[0]}`)).body.counterpartyName)
    .toBe('Suplidora Las Palmas');
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  async function waitForServiceWorker(page: Page) {
    await expect
      .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
      .toBe('activated');
  }

  test('the app reloads and exports offline', async ({ page, context, server }) => {
    await openHome(page, server, { receipts: [{}] });
    await waitForServiceWorker(page);
    await openFormList(page, '606');
    await context.setOffline(true);
    await page.reload();

    const { content } = await waitForDownload(page, () => getButton(page, 'Exportar').click());
    expect(content.toString()).toMatch(/^606\|130999996\|202612\|1\r\n/);
  });

  test('every path of the server still reaches the server', async ({ page, request, server }) => {
    await page.goto(server.url);
    await waitForServiceWorker(page);
    const { paths } = await (await request.get(`${server.url}/openapi.json`)).json();

    for (const path of [
      ...Object.keys(paths),
      '/openapi.json',
      '/auth/authorize',
      '/legal/terms',
    ]) {
      const response = await page.goto(server.url + path);
      expect(response.fromServiceWorker(), path).toBe(false);
    }
  });
});
