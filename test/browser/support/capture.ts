import type { Page } from '@playwright/test';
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

export async function dropFiles(page: Page, files: UploadedFile[]) {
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
  await page.dispatchEvent('body', 'drop', { dataTransfer });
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
