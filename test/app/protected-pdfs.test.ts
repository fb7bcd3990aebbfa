import { readFile } from 'node:fs/promises';
import { createReaderPool } from '@cuadre/reader';
import { afterAll, expect, it } from 'vitest';
import { captureReceipts, saveReceipts, selectReceipt } from '../../mobile/src/store/index.ts';
import { waitUntil } from '../api/support/wait-until.ts';
import { createInvoice, createInvoicePdf } from '../fixtures/index.ts';
import { createSignedInDevice } from './support/test-environment.ts';

const reader = createReaderPool({ processCount: 1 });
afterAll(() => reader.close());

/** The PDF of `createInvoice()`, with a PKCS #7 signature by a self-signed certificate. */
const signedPdf = await readFile(new URL('../fixtures/signed-invoice.pdf', import.meta.url));
const ownerPasswordPdf = await createInvoicePdf(createInvoice(), { ownerPassword: 'emisor' });

async function extractWithRealReader({ path, body }, send) {
  if (path !== '/extract') return send();
  const options = { form: '606', today: '2027-01-07' } as const;
  return { status: 200, body: await reader.readInvoice([body.file], options) };
}

it.each([
  ['a digital signature', signedPdf],
  ['an owner password', ownerPasswordPdf],
])('reads a PDF with %s and archives it byte for byte', async (_, pdf) => {
  const { environment, device } = await createSignedInDevice();
  const uri = 'file:///cache/factura.pdf';
  device.interceptor = extractWithRealReader;
  device.disk.temporaryFiles.set(uri, Uint8Array.from(pdf));
  const [{ receiptId }] = await device.dispatch(
    captureReceipts({ ...environment.target, receipts: [[{ uri }]] }),
  );
  await waitUntil(async () => device.select(selectReceipt, receiptId).awaiting === 'review');
  await device.dispatch(saveReceipts([receiptId]));

  const receipt = device.select(selectReceipt, receiptId);
  expect(receipt).toMatchObject({ status: 'valid', ncf: 'B0100004271', itbis: '180.00' });
  expect(device.disk.files.get(receipt.filePath)).toEqual(Uint8Array.from(pdf));
});
