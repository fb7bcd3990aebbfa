import { readingSchema } from '@cuadre/core';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  COMPANIES,
  createEcfXml,
  createInvoice,
  createInvoicePdf,
  createInvoicePhoto,
  createQrLink,
  createScannedInvoicePdf,
} from '../../test/fixtures/index.ts';
import { getValues } from '../../test/fixtures/page-text.ts';
import { createDocumentOpener } from './documents/index.ts';
import { readInvoice } from './read-invoice.ts';

const invoice = createInvoice({ issuer: COMPANIES.stationer, subtotal: '2347.50' });
const electronicInvoice = createInvoice({ ncf: 'E310000000417' });
const VALUES = {
  issuerTaxId: '130999023',
  buyerTaxId: '130999996',
  ncf: 'B0100004271',
  issueDate: '2026-12-15',
  subtotal: '2347.50',
  itbis: '422.55',
  total: '2770.05',
};

let opener;
beforeAll(async () => {
  opener = await createDocumentOpener();
});

async function readFiles(files, options) {
  const reading = readingSchema.parse(await readInvoice(opener, files, options));
  return { ...reading, values: getValues(reading.fields) };
}

describe('photos', () => {
  it.each([
    { layout: 'ticket', rotation: 6 },
    { layout: 'ticket', rotation: 184, isDegraded: true },
    { layout: 'fiscalPrinter', rotation: 90, isDegraded: true },
    { layout: 'letter', rotation: 266 },
  ])('reads %j', async (photoOptions) => {
    const { values } = await readFiles([await createInvoicePhoto(invoice, photoOptions)]);
    expect(values).toMatchObject(VALUES);
  });

  it('places the boxes on the upright page', async () => {
    const { pages, fields } = await readFiles([
      await createInvoicePhoto(invoice, { rotation: 90 }),
    ]);
    expect(pages).toEqual([{ rotation: 270 }]);
    expect(fields.total.box.y).toBeGreaterThan(fields.ncf.box.y);
    expect(fields.total.box.x).toBeGreaterThan(0.5);
  });

  it('reads a long receipt from two overlapping photos', async () => {
    const photo = await createInvoicePhoto(invoice);
    const { width, height } = await sharp(photo).metadata();
    const partHeight = Math.round(height * 0.6);
    const parts = [0, height - partHeight].map((top) =>
      sharp(photo).extract({ left: 0, top, width, height: partHeight }).toBuffer(),
    );
    expect((await readFiles(await Promise.all(parts))).values).toMatchObject(VALUES);
  });

  it('finds no field on a blank photo', async () => {
    const blank = sharp({ create: { width: 300, height: 300, channels: 3, background: 'white' } });
    expect(await readFiles([await blank.jpeg().toBuffer()])).toMatchObject({
      fields: {},
      confidence: 0,
    });
  });
});

describe('PDFs', () => {
  it.each(['ticket', 'fiscalPrinter', 'letter'])('reads the text layer of a %s', async (layout) => {
    const { values } = await readFiles([await createInvoicePdf(invoice, { layout })]);
    expect(values).toEqual({
      ...VALUES,
      issuerName: invoice.issuer.name,
      buyerName: invoice.buyer.name,
      currency: 'DOP',
      paymentMethod: '01',
    });
  });

  it('flags nothing in a clean text layer', async () => {
    const { fields } = await readFiles([await createInvoicePdf(invoice)]);
    expect(Object.keys(fields).filter((name) => fields[name].needsReview)).toEqual([]);
  });

  it('falls back to OCR when the text layer is only a caption', async () => {
    const pdf = await createScannedInvoicePdf(invoice, { caption: 'Escaneado el 02/01/2027' });
    expect((await readFiles([pdf])).values).toMatchObject(VALUES);
  });

  it('returns a picture of each page on request', async () => {
    const { pages } = await readFiles([await createInvoicePdf(invoice)], {
      includePageImages: true,
    });
    expect(await sharp(Buffer.from(pages[0].image, 'base64')).metadata()).toMatchObject({
      format: 'jpeg',
    });
  });
});

describe('QR codes', () => {
  it('supplies a value that is not printed', async () => {
    const pdf = await createInvoicePdf(
      { ...electronicInvoice, buyer: null },
      { qrText: createQrLink(electronicInvoice) },
    );
    expect((await readFiles([pdf])).fields.buyerTaxId).toMatchObject({
      value: '130999996',
      needsReview: false,
    });
  });

  it('flags a value on which the code and clear print disagree', async () => {
    const qrText = createQrLink({ ...electronicInvoice, issueDate: '2026-11-30' });
    const { fields } = await readFiles([await createInvoicePdf(electronicInvoice, { qrText })]);
    expect(fields.issueDate).toMatchObject({ value: '2026-11-30', needsReview: true });
  });

  it('keeps the printed amounts of an invoice in dollars, whose code is in pesos', async () => {
    const qrText = createQrLink({ ...electronicInvoice, total: '70800.00' });
    const pdf = await createInvoicePdf({ ...electronicInvoice, currency: 'USD' }, { qrText });
    expect((await readFiles([pdf])).values).toMatchObject({
      currency: 'USD',
      itbis: '180.00',
      total: '1180.00',
    });
  });

  it("reports a code of DGII's test environment", async () => {
    const qrText = createQrLink(electronicInvoice).replace('/ecf/', '/testecf/');
    const { notices } = await readFiles([await createInvoicePdf(electronicInvoice, { qrText })]);
    expect(notices).toEqual(['testDocument']);
  });
});

describe('sets of files', () => {
  const xml = createEcfXml(electronicInvoice);

  it('reads an XML file', async () => {
    expect(await readFiles([xml])).toMatchObject({ confidence: 1, values: { total: '1180.00' } });
  });

  it.each([
    ['no file', [], 'unreadable_file'],
    ['two documents', [xml, xml], 'unsupported_file'],
    ['more files than a receipt may have', Array(7).fill(xml), 'too_many_pages'],
  ])('refuses %s', async (_, files, code) => {
    await expect(readFiles(files)).rejects.toMatchObject({ code });
  });
});
