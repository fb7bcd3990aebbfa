import type { Locator, Page } from '@playwright/test';
import { createInvoice, createInvoicePdf } from '../../fixtures/index.ts';
import { getButton, getTextbox } from './actions.ts';

export interface UploadedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** A text PDF, which the reader needs no OCR for. */
export async function createPdfFile(invoiceOverrides = {}, pdfOptions = {}): Promise<UploadedFile> {
  const invoice = createInvoice(invoiceOverrides);
  return {
    name: `${invoice.ncf ?? 'factura'}.pdf`,
    mimeType: 'application/pdf',
    buffer: await createInvoicePdf(invoice, pdfOptions),
  };
}

/** Opens Capture from Home, and selects `form`. */
export async function openCapture(page: Page, form = '606') {
  await getButton(page, 'Capturar').click();
  await page.getByRole('radio', { name: new RegExp(`^${form}`) }).click();
}

/** Answers the picker that the button `source` opens. */
export async function pickFiles(page: Page, source: RegExp, files: UploadedFile[]) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, source).click(),
  ]);
  await fileChooser.setFiles(files);
}

/** Captures PDF or XML files, starting from Home. */
export async function captureDocuments(page: Page, files: UploadedFile[], form = '606') {
  await openCapture(page, form);
  await pickFiles(page, /^PDF o XML/, files);
}

/** Drags `files` over the window, and returns their `DataTransfer`. */
export async function dragFiles(page: Page, files: UploadedFile[]) {
  const dataTransfer = await page.evaluateHandle(
    (droppedFiles) => {
      const transfer = new DataTransfer();
      for (const { name, mimeType, bytes } of droppedFiles) {
        transfer.items.add(new File([bytes], name, { type: mimeType }));
      }
      return transfer;
    },
    files.map(({ buffer, ...file }) => ({ ...file, bytes: new Uint8Array(buffer) })),
  );
  await page.dispatchEvent('body', 'dragenter', { dataTransfer });
  return dataTransfer;
}

export async function dropFiles(page: Page, files: UploadedFile[]) {
  await page.dispatchEvent('body', 'drop', { dataTransfer: await dragFiles(page, files) });
}

/** Opens an empty Review, starting from Home. */
export async function startManualEntry(page: Page, form = '606') {
  await openCapture(page, form);
  await getButton(page, /^Escribir a mano/).click();
}

/** Fills Review's text fields, which are keyed by label. */
export async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) await getTextbox(page, label).fill(text);
}

export async function selectOption(page: Page, label: string, option: RegExp) {
  await getButton(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('radio', { name: option }).click();
}

/** Delays the app's writes, as a busy tab does. Returns a function that lets them run. */
export async function holdStorageLock(page: Page) {
  const releaseHandle = await page.evaluateHandle(
    () =>
      new Promise<(value?: unknown) => void>((resolve) => {
        void navigator.locks.request('storage', () => new Promise((release) => resolve(release)));
      }),
  );
  return () => releaseHandle.evaluate((release) => release());
}

/** Swipes a receipt's row, and leaves the mouse button down. */
export async function dragRowLeft(row: Locator) {
  const { mouse } = row.page();
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('Expected a visible row');
  const { x, y, width, height } = box;
  await mouse.move(x + width - 20, y + height / 2);
  await mouse.down();
  await mouse.move(x + width - 220, y + height / 2, { steps: 4 });
}
