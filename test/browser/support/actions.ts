import { readFile } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import type { PlanId } from '@cuadre/core';
import { expect, type Page } from '@playwright/test';
import {
  buildReceiptInput,
  createAccount,
  type ApiServer,
  type TestAccount,
} from '../../api/support/api-client.ts';

/** Screens lower in the stack stay mounted but hidden, so these match visible elements only. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string | RegExp) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

/** A text field together with its label, marker and messages. */
export function getField(page: Page, name: string | RegExp) {
  return page
    .getByRole('group')
    .filter({ has: getTextbox(page, name) })
    .last();
}

/** Signs in through the backend's page, with the code that arrives by SMTP. */
export async function signInInBrowser(page: Page, server: ApiServer, email: string) {
  await page.goto(server.url);
  await getButton(page, 'Entrar con tu correo').click();
  await getTextbox(page, 'Correo electrónico').fill(email);
  await getButton(page, 'Enviar código').click();
  await getTextbox(page, 'Código').fill(await server.mailCatcher.waitForCode(email));
  await getButton(page, 'Entrar').click();
  await getButton(page, 'Ajustes').waitFor();
}

/** Stores valid purchases of December 2026, each changed by its overrides. Returns their ids. */
export async function seedReceipts(account: TestAccount, overridesList: object[]) {
  const receiptIds: string[] = [];
  for (const overrides of overridesList) {
    const response = await account.client.post(
      '/receipts',
      buildReceiptInput(account.businessId, overrides),
    );
    expect(response.status, JSON.stringify(response.body)).toBe(201);
    receiptIds.push(response.body.id);
  }
  return receiptIds;
}

/** Creates an account with a business and receipts, and opens its Home on December 2026. */
export async function openHome(
  page: Page,
  server: ApiServer,
  { plan = 'free', receipts = [] }: { plan?: PlanId; receipts?: object[] } = {},
) {
  const account = await createAccount(server, plan);
  const receiptIds = await seedReceipts(account, receipts);
  await signInInBrowser(page, server, account.email);
  return { ...account, receiptIds };
}

/** Navigates as the browser's history does, which is cheaper than a reload. */
export async function navigateToPath(page: Page, path: string) {
  await page.evaluate((url) => {
    window.history.pushState(null, '', url);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

/** Opens a form's list from Home. */
export async function openFormList(page: Page, form: string) {
  await getButton(page, new RegExp(`^${form}`)).click();
}

export async function waitForDownload(page: Page, triggerDownload: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download'), triggerDownload()]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}

export async function expectNoSeriousViolations(page: Page) {
  // react-native-web removes the role of a sheet that another covers, but not its aria-modal.
  const coveredSheet = '[aria-modal]:not([role])';
  const { violations } = await new AxeBuilder({ page })
    .exclude(coveredSheet)
    .setLegacyMode()
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(seriousViolations, page.url()).toEqual([]);
}
