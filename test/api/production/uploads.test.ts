import { readdir } from 'node:fs/promises';
import { LIMITS } from '@cuadre/core';
import PDFDocument from 'pdfkit';
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { createInvoice, createInvoicePdf, createInvoicePhoto } from '../../fixtures/index.ts';
import { createAccount, getUsageCount } from '../support/api-client.ts';
import { dumpDatabase, queryDatabase } from '../support/database.ts';
import { createDeployment } from '../support/deployment.ts';
import { openUpload } from '../support/raw-upload.ts';
import { buildUploadForm, extractFile, extractMedia, uploadMedia } from '../support/uploads.ts';
import { waitUntil } from '../support/wait-until.ts';

const deployment = await createDeployment();
afterAll(() => deployment.close());
// The directory is the server's working directory, HOME and TMPDIR.
const listFiles = () => readdir(deployment.directory, { recursive: true });
const releaseFiles = await listFiles();
const server = await deployment.startServer({ LOG_LEVEL: 'debug' });

describe('no copy of an invoice is kept', async () => {
  const account = await createAccount(server, 'pro');
  const invoice = createInvoice({ ncf: 'B0100073519' });
  const pdf = await createInvoicePdf(invoice);
  const photo = await createInvoicePhoto(invoice);
  const countMediaChunks = async () =>
    (await queryDatabase(deployment.databaseUrl, 'select 1 from media_chunks')).length;

  async function expectNoPlaintext(file) {
    const excerpt = file.subarray(900, 924);
    const markers = [invoice.ncf, 'Yunque', excerpt.toString('hex'), excerpt.toString('base64')];
    const storedText = (await dumpDatabase(deployment.databaseUrl)) + server.getOutput();
    expect(markers.filter((marker) => storedText.includes(marker))).toEqual([]);
    expect(await listFiles()).toEqual(releaseFiles);
  }

  async function expectNoCopy(file) {
    await expectNoPlaintext(file);
    expect(await countMediaChunks()).toBe(0);
  }

  it('after a PDF is read', async () => {
    const { body } = await extractFile(account, pdf);
    expect(body).toMatchObject({
      fields: { ncf: { value: invoice.ncf } },
      pages: [{ image: expect.any(String) }],
    });
    await expectNoCopy(pdf);
  });

  it('while an uploaded photo waits, or after it is read', async () => {
    const mediaId = await uploadMedia(account, photo);
    await expectNoPlaintext(photo);
    expect((await extractMedia(account, [mediaId])).body.fields.ncf.value).toBe(invoice.ncf);
    await expectNoCopy(photo);
  });

  it('after a reading fails', async () => {
    const lockedPdf = await createInvoicePdf(invoice, { password: 'secret' });
    const { body } = await extractMedia(account, [await uploadMedia(account, lockedPdf)]);
    expect(body.code).toBe('password_protected');
    await expectNoCopy(lockedPdf);
  });

  it.each(['/media', '/extract'])('after an upload to %s is abandoned', async (path) => {
    const upload = openUpload(server.url + path, account.token, {
      'content-length': LIMITS.fileBytes,
    });
    await upload.writeBytes(photo);
    upload.disconnect();
    // The user's upload budget is free only once the server has dropped the abandoned request.
    await waitUntil(
      async () => (await extractFile(account, Buffer.alloc(2_000_000))).status !== 503,
    );
    await expectNoCopy(photo);
  });

  it('in the write-ahead log', async () => {
    const statement = "select relpersistence from pg_class where relname = 'media_chunks'";
    expect(await queryDatabase(deployment.databaseUrl, statement)).toEqual([
      { relpersistence: 'u' },
    ]);
  });
});

describe('limits', async () => {
  const account = await createAccount(server);

  function createOversizedImage() {
    const size = Math.sqrt(LIMITS.imagePixels) + 1;
    return sharp({ create: { width: size, height: size, channels: 3, background: 'white' } })
      .jpeg({ optimiseCoding: false })
      .toBuffer();
  }

  function createOverlongPdf() {
    const document = new PDFDocument();
    for (let index = 0; index < LIMITS.pdfPages; index += 1) document.addPage();
    document.end();
    return buffer(document);
  }

  it.each([
    ['file_too_large', () => Buffer.alloc(LIMITS.fileBytes + 1)],
    ['image_too_large', createOversizedImage],
    ['too_many_pages', createOverlongPdf],
    ['unreadable_file', () => Buffer.alloc(0)],
  ])('refuse with %s and use no quota', async (expectedCode, createFile) => {
    expect((await extractFile(account, await createFile())).body.code).toBe(expectedCode);
    expect(await getUsageCount(account.client, account.businessId)).toBe(0);
  });

  it('pass a file of exactly the maximum size to the reader', async () => {
    const { body } = await extractFile(account, Buffer.alloc(LIMITS.fileBytes));
    expect(body.code).toBe('unsupported_file');
  });

  it('refuse a declared size before the body arrives', async () => {
    const upload = openUpload(`${server.url}/media`, account.token, { 'content-length': 10 ** 10 });
    onTestFinished(upload.disconnect);
    expect(await upload.result).toMatchObject({ code: 'file_too_large' });
  });

  it('refuse an undeclared size before the body ends', async () => {
    const upload = openUpload(`${server.url}/media`, account.token);
    onTestFinished(upload.disconnect);
    await upload.writeBytes(Buffer.alloc(LIMITS.fileBytes + 1024));
    expect(await upload.result).toMatchObject({ code: 'file_too_large' });
  });

  it('refuse a seventh photo', async () => {
    const mediaIds = Array(LIMITS.photosPerReceipt + 1).fill('id');
    expect((await extractMedia(account, mediaIds)).body.code).toBe('invalid_request');
  });

  it('refuse photos that are too large together', async () => {
    const mediaId = await uploadMedia(account, Buffer.alloc(LIMITS.bytesPerReceipt / 2 + 1));
    expect((await extractMedia(account, [mediaId, mediaId])).body.code).toBe('file_too_large');
  });

  it('refuse a second file in one request', async () => {
    const form = buildUploadForm('first');
    form.append('file', new Blob(['second']));
    expect((await account.client.post('/media', form)).body.code).toBe('invalid_request');
  });

  it("keep one user's stalled upload from blocking another user", async () => {
    const file = Buffer.alloc(2_000_000);
    const stalledAccount = await createAccount(server);
    const upload = openUpload(`${server.url}/media`, stalledAccount.token, {
      'content-length': LIMITS.fileBytes + 1024,
    });
    onTestFinished(upload.disconnect);
    await upload.writeBytes(Buffer.alloc(LIMITS.fileBytes));
    await waitUntil(
      async () => (await extractFile(stalledAccount, file)).body.code === 'reader_busy',
    );
    expect((await extractFile(account, file)).body.code).toBe('unsupported_file');
  });
});
