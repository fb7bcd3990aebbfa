import { LIMITS } from '@cuadre/core';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import {
  createInvoice,
  createInvoicePdf,
  createInvoicePhoto,
  createQrLink,
} from '../../../test/fixtures/index.ts';
import { rasterizePdf } from '../../../test/fixtures/rasterize-pdf.ts';
import { createBlankImage, createPdf } from '../../../test/reader/files.ts';
import { createDocumentOpener } from './index.ts';

const LINES = ['Colmado Los Almendros', 'Factura de consumo', 'B0200004271', '11,800.00'];

const opener = await createDocumentOpener();
const pdf = await createPdf((page) => page.text(LINES.join('\n'), { lineGap: 8 }), {
  size: [200, 140],
  margin: 20,
});
const photo = await (await rasterizePdf(pdf, 2)).png().toBuffer();

async function openFirstPage(file) {
  const document = await opener.openDocument(file);
  onTestFinished(document.close);
  return document.pages[0];
}

function getTexts({ segments }) {
  return segments.map(({ text }) => text);
}

test.each([0, 90, 180, 270])(
  'reads a photo turned by %i degrees as an upright page',
  async (degrees) => {
    const page = await openFirstPage(await sharp(photo).rotate(degrees).toBuffer());
    const pageText = await page.recognizeText();
    expect(pageText).toMatchObject({ rotation: (360 - degrees) % 360, width: 400, height: 280 });
    expect(getTexts(pageText)).toEqual(LINES);
  },
);

test('gives tilted corners for a tilted photo', async () => {
  const page = await openFirstPage(
    await sharp(photo).rotate(10, { background: 'white' }).toBuffer(),
  );
  const [topLeft, topRight] = (await page.recognizeText()).segments[0].corners;
  const angle = Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x);
  expect(angle).toBeCloseTo((10 * Math.PI) / 180, 1);
});

test.each([
  [200, 200],
  [1, 1],
  [1, 9000],
])('finds nothing on a blank image of %i x %i', async (width, height) => {
  const page = await openFirstPage(await createBlankImage(width, height).png().toBuffer());
  expect(getTexts(await page.recognizeText())).toEqual([]);
  expect(await page.readQrCodes()).toEqual([]);
});

test('recognizes a rendered PDF page', async () => {
  const page = await openFirstPage(pdf);
  expect(getTexts(await page.recognizeText())).toContain('B0200004271');
});

test('rereads a segment under every crop', async () => {
  const page = await openFirstPage(await sharp(photo).rotate(90).toBuffer());
  const segment = (await page.recognizeText()).segments[2];
  for (const crop of ['standard', 'wide', 'tight', 'padded']) {
    expect((await page.rereadSegment(segment, crop)).text).toBe('B0200004271');
  }
});

test('a close pass keeps the known segments and adds the missing ones', async () => {
  const page = await openFirstPage(photo);
  const [title] = (await page.recognizeText()).segments;
  const pageText = await page.recognizeText('close', [{ ...title, text: 'known' }]);
  expect(getTexts(pageText)).toEqual(['known', ...LINES.slice(1)]);
});

test('a close pass reads a garbled segment again', async () => {
  const page = await openFirstPage(photo);
  const [title, ...others] = (await page.recognizeText()).segments;
  const garbledTitle = { ...title, text: 'xqv', characterConfidences: [0.3, 0.3, 0.3] };
  const pageText = await page.recognizeText('close', [garbledTitle, ...others]);
  expect(getTexts(pageText)).toEqual([...LINES.slice(1), LINES[0]]);
});

test.each([
  ['photo', createInvoicePhoto],
  ['PDF', createInvoicePdf],
])('reads the QR code of a %s', async (_, createFile) => {
  const invoice = createInvoice({ ncf: 'E310000000001' });
  const qrText = createQrLink(invoice);
  const page = await openFirstPage(await createFile(invoice, { qrText, rotation: 4 }));
  expect(await page.readQrCodes()).toEqual([qrText]);
});

test('renders a PDF page as a JPEG', async () => {
  const page = await openFirstPage(pdf);
  const { format, width, height } = await sharp(await page.renderJpeg()).metadata();
  expect(format).toBe('jpeg');
  expect(width / height).toBeCloseTo(200 / 140);
});

test('refuses a file past the byte limit', async () => {
  const file = Buffer.concat([photo], LIMITS.fileBytes + 1);
  await expect(opener.openDocument(file)).rejects.toMatchObject({ code: 'file_too_large' });
});
