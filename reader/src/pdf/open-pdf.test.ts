import { deflateSync } from 'node:zlib';
import { LIMITS, READER_IMAGE_PIXELS } from '@cuadre/core';
import { describe, expect, test } from 'vitest';
import { createPdf } from '../../../test/reader/files.ts';
import { createPdfOpener } from './open-pdf.ts';

const openPdf = await createPdfOpener();

async function callFirstPage(file, method) {
  const { pages, close } = await openPdf(file);
  try {
    return pages[0][method]();
  } finally {
    close();
  }
}

async function readTexts(file) {
  return (await callFirstPage(file, 'readTextLayer')).segments.map(({ text }) => text);
}

function drawTotal(pdf) {
  pdf.text('Total a pagar', 50, 100).text('1,180.00', 300, 100);
}

/** Draws a deflated stream as it is, without PDFKit decoding it. */
function drawXObject(pdf, dictionary, content) {
  const object = pdf.ref({ Type: 'XObject', Filter: 'FlateDecode', ...dictionary });
  object.end(deflateSync(content, { level: 1 }));
  pdf.page.xobjects.Raw = object;
  pdf.addContent('/Raw Do');
}

function drawImage(pdf, { pixelsPerSide, pointsPerSide }) {
  const format = { Subtype: 'Image', ColorSpace: 'DeviceGray', BitsPerComponent: 8 };
  pdf.scale(pointsPerSide);
  drawXObject(pdf, { ...format, Width: pixelsPerSide, Height: pixelsPerSide }, Buffer.alloc(100));
}

describe('text layer', () => {
  test('splits a row at wide gaps', async () => {
    expect(await readTexts(await createPdf(drawTotal))).toEqual(['Total a pagar', '1,180.00']);
  });

  test('joins words that were drawn out of order', async () => {
    const file = await createPdf((pdf) =>
      pdf.text('B0100000001', 82, 100).text('Pie', 50, 300).text('NCF:', 50, 100),
    );
    expect(await readTexts(file)).toEqual(['NCF: B0100000001', 'Pie']);
  });

  test('leaves out a diagonal watermark', async () => {
    const file = await createPdf((pdf) => {
      drawTotal(pdf);
      pdf
        .rotate(-30, { origin: [50, 150] })
        .fontSize(20)
        .text('COPIA', 50, 130);
    });
    expect(await readTexts(file)).toEqual(['Total a pagar', '1,180.00']);
  });

  test('keeps a space that kerning narrows', async () => {
    const file = await createPdf((pdf) => pdf.font('Helvetica-Bold').text('El Yunque'));
    expect(await readTexts(file)).toEqual(['El Yunque']);
  });

  test('keeps slanted text', async () => {
    const file = await createPdf((pdf) => pdf.text('Factura', 50, 100, { oblique: 20 }));
    expect(await readTexts(file)).toEqual(['Factura']);
  });

  test.each([90, 180, 270])('turns a page rotated by %i degrees upright', async (degrees) => {
    const file = await createPdf((pdf) => {
      pdf.page.dictionary.data.Rotate = degrees;
      drawTotal(pdf);
    });
    const { rotation, width, segments } = await callFirstPage(file, 'readTextLayer');
    const label = segments.find(({ text }) => text === 'Total a pagar');
    expect(rotation).toBe(360 - degrees);
    expect(label.corners[0].x / width).toBeCloseTo(50 / 612);
  });

  test('is undefined on a page without text', async () => {
    const file = await createPdf((pdf) => pdf.rect(0, 0, 9, 9).fill());
    expect(await callFirstPage(file, 'readTextLayer')).toBeUndefined();
  });
});

describe('rendering', () => {
  test('gives RGB pixels', async () => {
    const file = await createPdf((pdf) => pdf.rect(0, 0, 99, 99).fill('red'));
    const { pixels } = await callFirstPage(file, 'renderPreview');
    expect([...pixels.subarray(0, 3)]).toEqual([255, 0, 0]);
  });

  test('scales a huge page down', async () => {
    const file = await createPdf(drawTotal, { size: [200_000, 200_000] });
    const { width, height } = await callFirstPage(file, 'renderRaster');
    expect(width * height).toBeLessThanOrEqual(READER_IMAGE_PIXELS);
  });

  test('refuses an embedded image past the pixel limit', async () => {
    const file = await createPdf((pdf) =>
      drawImage(pdf, { pixelsPerSide: 9000, pointsPerSide: 500 }),
    );
    await expect(callFirstPage(file, 'renderRaster')).rejects.toMatchObject({
      code: 'image_too_large',
    });
  });

  test.each([
    [80, false],
    [500, true],
  ])('hasWideImage for a width of %i points is %s', async (pointsPerSide, expected) => {
    const file = await createPdf((pdf) => drawImage(pdf, { pixelsPerSide: 10, pointsPerSide }));
    expect(await callFirstPage(file, 'hasWideImage')).toBe(expected);
  });
});

describe('loading', () => {
  test('opens a PDF that has only an owner password', async () => {
    const file = await createPdf(drawTotal, {
      ownerPassword: 'owner',
      permissions: { copying: false },
    });
    expect(await readTexts(file)).toContain('1,180.00');
  });

  test('opens a PDF with a signature field', async () => {
    const file = await createPdf((pdf) => {
      drawTotal(pdf);
      const signature = {
        Type: 'Sig',
        Filter: 'Adobe.PPKLite',
        ByteRange: [0, 1, 2, 3],
        Contents: Buffer.alloc(64),
      };
      pdf.annotate(0, 0, 100, 40, { Subtype: 'Widget', FT: 'Sig', V: signature });
    });
    expect(await readTexts(file)).toContain('1,180.00');
  });

  test('refuses a PDF that needs a password', async () => {
    const file = await createPdf(drawTotal, { userPassword: 'user' });
    await expect(openPdf(file)).rejects.toMatchObject({ code: 'password_protected' });
  });

  test('refuses a truncated PDF', async () => {
    const file = (await createPdf(drawTotal)).subarray(0, 300);
    await expect(openPdf(file)).rejects.toMatchObject({ code: 'unreadable_file' });
  });

  test('refuses a PDF past the page limit', async () => {
    const file = await createPdf((pdf) =>
      Array.from({ length: LIMITS.pdfPages }, () => pdf.addPage()),
    );
    await expect(openPdf(file)).rejects.toMatchObject({ code: 'too_many_pages' });
  });

  test('refuses a stream that inflates past the heap limit, then opens the next PDF', async () => {
    const form = { Subtype: 'Form', BBox: [0, 0, 9, 9] };
    const file = await createPdf((pdf) => drawXObject(pdf, form, Buffer.alloc(220e6, ' ')));
    await expect(readTexts(file)).rejects.toMatchObject({ code: 'file_too_large' });
    expect(await readTexts(await createPdf(drawTotal))).toContain('1,180.00');
  });
});
