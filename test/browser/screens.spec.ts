import { buildBusinessInput, createAccount } from '../api/support/api-client.ts';
import {
  expectNoSeriousViolations,
  getButton,
  navigateToPath,
  seedReceipts,
  signInInBrowser,
} from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';
import { expectNoOverflowingText, LARGE_AMOUNTS, LONG_NAME } from './support/layout.ts';

const RECEIPTS = [
  LARGE_AMOUNTS,
  { ...LARGE_AMOUNTS, form: '607', amountGoods: '398765432.10', itbis: '71777777.78' },
  {
    form: '609',
    ncf: null,
    counterpartyName: 'Northern Harbor Software LLC',
    amountForeign: '100.00',
  },
  { ncf: 'E320000000123' },
  { form: '607', ncf: 'B0200000044' },
  { form: '607', ncf: 'B0100012', awaiting: 'review', period: '202611' },
];

const PATHS = [
  '/',
  '/capturar',
  '/revision',
  '/formularios/606',
  '/formularios/607',
  '/formularios/606/exportar',
  '/formularios/607/exportar',
  '/formularios/608/exportar',
  '/formularios/609/exportar',
  '/anulados',
  '/consumo',
  '/anexo-a',
  '/importar',
  '/paquete',
  '/tablero',
  '/clientes',
  '/negocio',
  '/planes',
  '/ajustes',
  '/sincronizacion',
];

const VARIANTS = [
  { width: 360, height: 640, language: 'Español', colorScheme: 'light' },
  { width: 1280, height: 800, language: 'English', colorScheme: 'dark' },
];

for (const { width, height, language, colorScheme } of VARIANTS) {
  test(`every screen fits and passes axe at ${width} × ${height}, ${language}, ${colorScheme}`, async ({
    page,
    server,
  }) => {
    const account = await createAccount(server, 'accountant');
    await account.client.put(`/businesses/${account.businessId}`, { name: LONG_NAME });
    await account.client.post(
      '/businesses',
      buildBusinessInput({ isClient: true, taxId: '131246753' }),
    );
    const receiptIds = await seedReceipts(account, RECEIPTS);
    const reviewPaths = [0, 2, 5].map((index) => `/facturas/${receiptIds[index]}`);

    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await signInInBrowser(page, server, account.email);
    await getButton(page, 'Ajustes').click();
    await getButton(page, /^Idioma/).click();
    await page.getByRole('radio', { name: language }).click();

    for (const path of [...PATHS, ...reviewPaths]) {
      await navigateToPath(page, path);
      await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
      await expect(page).toHaveURL(server.url + path);
      await expectNoSeriousViolations(page);
      await expectNoOverflowingText(page);
    }
  });
}
