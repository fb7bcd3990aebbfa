import type { PlanId } from '@cuadre/core';
import type { Page } from '@playwright/test';
import { buildBusinessInput, createAccount } from '../../api/support/api-client.ts';
import { getButton, seedReceipts } from '../../browser/support/actions.ts';
import { pickFiles, type UploadedFile } from '../../browser/support/capture.ts';
import { LONG_NAME } from '../../browser/support/layout.ts';
import { COMPANIES, createInvoice, createInvoicePhoto } from '../../fixtures/index.ts';
import { test as base } from './fixtures.ts';

export { expect } from './fixtures.ts';

export const EXTRACT_URL = '**/extract*';

export const CLIENT = { name: LONG_NAME, taxId: COMPANIES.restaurant.taxId };

/** Receipt overrides for a valid 609. */
export const FOREIGN_PAYMENT = {
  form: '609',
  counterpartyName: 'Harbor Lane International Hosting Services LLC',
  counterpartyTaxId: '93-1234567',
  ncf: null,
  documentNumber: 'INV-20418',
  country: '840',
  serviceDetail: '21',
  currency: 'USD',
  amountForeign: '1234567.89',
  amountGoods: '0.00',
  itbis: '0.00',
  paymentDate: '2026-12-15',
  exchangeRate: '59.10',
  exchangeRateDate: '2026-12-15',
};

interface AccountSetup {
  plan?: PlanId;
  receipts?: object[];
  /** Makes the account an accountant's, with `CLIENT` and these receipts of it. */
  clientReceipts?: object[];
}

interface ReceiptFixtures {
  /** Signs in to a new account, and opens `path` in the project's language. */
  openPath: (path: string, setup?: AccountSetup) => Promise<void>;
  /** Opens the Review of a purchase with `overrides`, which is stored after `setup.receipts`. */
  openReceipt: (overrides?: object, setup?: AccountSetup) => Promise<void>;
  /** Presses the button whose name starts with the translation of `key`. */
  pressButton: (key: string, values?: Record<string, unknown>) => Promise<void>;
  /** Picks `files` on the Capture screen. */
  uploadFiles: (...files: UploadedFile[]) => Promise<void>;
}

/** Runs in the page. Drops the timer of a short toast, which ends between two screenshots. */
function keepToastsOpen() {
  const toastDurationMs = 3000;
  window.setTimeout = new Proxy(window.setTimeout, {
    apply: (startTimer, _, args) =>
      args[1] === toastDurationMs ? 0 : Reflect.apply(startTimer, window, args),
  });
}

function createPrefixPattern(text: string) {
  return new RegExp(`^${text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}`);
}

export const test = base.extend<ReceiptFixtures>({
  openPath: ({ page, server, openApp }, use) =>
    use(async (path, { plan = 'pro', receipts = [], clientReceipts } = {}) => {
      const account = await createAccount(server, clientReceipts ? 'accountant' : plan);
      await seedReceipts(account, receipts);
      if (clientReceipts) {
        const business = buildBusinessInput({ ...CLIENT, isClient: true });
        await account.client.post('/businesses', business);
        await seedReceipts({ ...account, businessId: business.id }, clientReceipts);
      }
      await page.addInitScript(keepToastsOpen);
      await openApp(account, path);
    }),

  openReceipt: ({ openPath }, use) =>
    use((overrides, { receipts = [], ...setup } = {}) => {
      const id = crypto.randomUUID();
      return openPath(`/facturas/${id}`, {
        ...setup,
        receipts: [...receipts, { ...overrides, id }],
      });
    }),

  pressButton: ({ page, t }, use) =>
    // A dialog's button follows the screen's button of the same name.
    use((key, values) =>
      getButton(page, createPrefixPattern(t(key, values)))
        .last()
        .click(),
    ),

  uploadFiles: ({ page, t }, use) =>
    use((...files) => {
      const isPhoto = files.every(({ mimeType }) => mimeType.startsWith('image/'));
      const source = t(isPhoto ? 'capture.gallery' : 'capture.document');
      return pickFiles(page, createPrefixPattern(source), files);
    }),
});

export async function createPhotoFile(invoiceOverrides = {}, photoOptions = {}) {
  const buffer = await createInvoicePhoto(createInvoice(invoiceOverrides), photoOptions);
  return { name: 'factura.jpg', mimeType: 'image/jpeg', buffer };
}

/** Makes every later write to IndexedDB fail, as on a full disk. */
export async function failStorageWrites(page: Page) {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
}
