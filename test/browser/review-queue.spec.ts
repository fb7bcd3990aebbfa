import { buildBusinessInput, createAccount } from '../api/support/api-client.ts';
import { COMPANIES } from '../fixtures/index.ts';
import {
  expectNoSeriousViolations,
  getButton,
  getText,
  getTextbox,
  openFormList,
  openHome,
  signInInBrowser,
  waitForDownload,
} from './support/actions.ts';
import { createPdfFile, dropFiles } from './support/capture.ts';
import { expect, test } from './support/fixtures.ts';

test.use({ viewport: { width: 1280, height: 800 } });

const SUPPLIERS = [COMPANIES.hardwareStore, COMPANIES.stationer, COMPANIES.telecom];

test('thirty clean invoices from known suppliers go from drop to exported 606 in ten clicks or fewer', async ({
  page,
  server,
}) => {
  const knownPurchases = SUPPLIERS.map(({ name, taxId }) => ({
    counterpartyTaxId: taxId,
    counterpartyName: name,
    period: '202611',
    issueDate: '2026-11-15',
    expenseType: '09',
  }));
  const ncfs = Array.from({ length: 30 }, (_, index) => `B01${77_000_000 + index}`);
  const files = await Promise.all(
    ncfs.map((ncf, index) => createPdfFile({ ncf, issuer: SUPPLIERS[index % SUPPLIERS.length] })),
  );
  await openHome(page, server, { plan: 'pro', receipts: knownPurchases });
  await page.evaluate(() => {
    window.clickCount = 0;
    window.addEventListener('pointerdown', () => (window.clickCount += 1), { capture: true });
  });

  await dropFiles(page, files);
  await getButton(page, 'Aceptar 30 sin dudas').click({ timeout: 180_000 });
  await getButton(page, 'Listo').click();
  await openFormList(page, '606');
  const { content } = await waitForDownload(page, () => getButton(page, 'Exportar').click());

  const [header, ...rows] = content
    .toString()
    .trim()
    .split('\r\n')
    .map((line) => line.split('|'));
  expect(header).toEqual(['606', COMPANIES.buyer.taxId, '202612', '30']);
  expect(rows.map(([, , expenseType, ncf]) => `${expenseType} ${ncf}`).sort()).toEqual(
    ncfs.map((ncf) => `09 ${ncf}`),
  );
  expect(await page.evaluate(() => window.clickCount)).toBeLessThanOrEqual(10);
});

test('the keyboard alone moves, accepts and corrects a batch', async ({ page, server }) => {
  const { client, email } = await createAccount(server, 'accountant');
  await client.post('/businesses', buildBusinessInput({ ...COMPANIES.restaurant, isClient: true }));
  await signInInBrowser(page, server, email);
  await dropFiles(page, [
    await createPdfFile({ ncf: 'B0100000001', buyer: COMPANIES.restaurant }),
    await createPdfFile({ ncf: null, subtotal: '200.00' }),
    await createPdfFile({ ncf: null, subtotal: '300.00' }),
  ]);
  await getText(page, 'Con dudas · 3').waitFor();
  await expectNoSeriousViolations(page);

  for (const step of ['Mover 1 a donde va', 'Aceptar 1 sin dudas', 'Revisar 2 con dudas']) {
    // The main step is named twice: on its button and in the shortcut's hint.
    await expect(getText(page, step)).toHaveCount(2);
    await expect(getButton(page, step)).toBeEnabled();
    await page.keyboard.press('Control+Enter');
  }
  for (const ncf of ['B0100000002', 'B0100000003']) {
    await expect(getTextbox(page, 'NCF')).toBeEmpty();
    await expect(getTextbox(page, 'NCF')).toBeFocused();
    await page.keyboard.type(ncf);
    await page.keyboard.press('Control+Enter');
  }

  await expect(getText(page, 'Todo revisado')).toBeVisible();
  await page.keyboard.press('Control+Enter');
  await openFormList(page, '606');
  await expect(getButton(page, /236\.00.*B0100000002.*Válida/)).toBeVisible();
  await expect(getButton(page, /354\.00.*B0100000003.*Válida/)).toBeVisible();
});
