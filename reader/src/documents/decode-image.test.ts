import { READER_IMAGE_PIXELS } from '@cuadre/core';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createBlankImage } from '../../../test/reader/files.ts';
import { decodeImage } from './decode-image.ts';

test('applies the EXIF orientation', async () => {
  const file = await createBlankImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  expect(await decodeImage(file)).toMatchObject({ width: 20, height: 40 });
});

test('scales a large photo down and keeps its aspect ratio', async () => {
  const { width, height } = await decodeImage(await createBlankImage(4000, 3000).jpeg().toBuffer());
  expect(width * height).toBeLessThanOrEqual(READER_IMAGE_PIXELS);
  expect(width / height).toBeCloseTo(4 / 3);
});

test.each([
  ['grayscale', createBlankImage(1, 1).toColourspace('b-w').png()],
  ['16-bit', createBlankImage(1, 1).toColourspace('rgb16').png()],
  ['CMYK', createBlankImage(1, 1).toColourspace('cmyk').jpeg()],
  ['transparent', sharp(Buffer.alloc(4), { raw: { width: 1, height: 1, channels: 4 } }).png()],
])('decodes a blank %s image as white RGB', async (_, image) => {
  const { pixels } = await decodeImage(await image.toBuffer());
  expect([...pixels]).toEqual([255, 255, 255]);
});

test('refuses a small file that is past the pixel limit', async () => {
  const file = await createBlankImage(8, 8).jpeg().toBuffer();
  const frameOffset = file.indexOf(Buffer.from([0xff, 0xc0]));
  file.writeUInt16BE(9000, frameOffset + 5);
  file.writeUInt16BE(9000, frameOffset + 7);
  await expect(decodeImage(file)).rejects.toMatchObject({ code: 'image_too_large' });
});

test.each([20, 2000])('refuses a JPEG cut to %i bytes', async (length) => {
  const file = await createBlankImage(1000, 1000).jpeg().toBuffer();
  await expect(decodeImage(file.subarray(0, length))).rejects.toMatchObject({
    code: 'unreadable_file',
  });
});
