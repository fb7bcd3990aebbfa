import type { PlanId } from '@cuadre/core';
import type { Page } from '@playwright/test';
import { buildBusinessInput, createAccount, type ApiServer } from '../../api/support/api-client.ts';
import { RECORD_EXAMPLES } from '../../api/support/records.ts';
import { getButton, getTextbox, seedReceipts } from '../../browser/support/actions.ts';
import { LONG_NAME } from '../../browser/support/layout.ts';
import type { Translate } from './fixtures.ts';

export const LONG_EMAIL = 'departamento.de.contabilidad.y.finanzas@distribuidora-del-cibao.test';

const CLIENT_NAMES = [LONG_NAME, 'Panadería La Espiga SRL', 'Taller El Pistón SRL'];

/** Creates an account whose business has the longest name that the screens must fit. */
export async function createLongNamedAccount(
  server: ApiServer,
  plan: PlanId = 'free',
  receipts: object[] = [],
) {
  const account = await createAccount(server, plan);
  await account.client.put(`/businesses/${account.businessId}`, { name: LONG_NAME });
  await seedReceipts(account, receipts);
  return account;
}

export async function createAccountant(server: ApiServer, clientCount: number) {
  const account = await createAccount(server, 'accountant');
  const clients = Array.from({ length: clientCount }, (_, index) =>
    buildBusinessInput({
      name: CLIENT_NAMES[index] ?? `Tienda ${index + 1} SRL`,
      taxId: String(101_000_007 + index),
      isClient: true,
    }),
  );
  for (const client of clients) await account.client.post('/businesses', client);
  return { ...account, clientIds: clients.map(({ id }) => id) };
}

/** Puts one change in the outbox, starting and ending in Settings. */
export async function renameBusiness(page: Page, t: Translate) {
  await page.getByRole('button', { name: t('businessDetails.title') }).click();
  await getTextbox(page, t('business.name')).fill('Colmado Las Palmas SRL');
  await getButton(page, t('common.save')).click();
}

/** Marks the 606 of December 2026 as filed "en cero". */
export async function fileZeroReturn({ client }, businessId) {
  const { buildInput, patch } = RECORD_EXAMPLES.exportJobs;
  await client.post('/export-jobs', { ...buildInput(businessId), ...patch, content: '' });
}
