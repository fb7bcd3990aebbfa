import { READER_IMAGE_PIXELS } from '@cuadre/core';
import sharp from 'sharp';
import { ReadError } from '../invoice-reader.ts';
import { checkPixelLimit, type Raster, convertToRaster } from '../raster.ts';

function throwUnreadableImage(): never {
  throw new ReadError('unreadable_file', 'The image is corrupt or truncated.');
}

/** Applies the EXIF orientation and scales down to `READER_IMAGE_PIXELS`. */
export async function decodeImage(file: Uint8Array): Promise<Raster> {
  // Phone cameras write JPEGs that raise decoder warnings, which sharp rejects by default.
  const image = sharp(file, { failOn: 'truncated', limitInputPixels: false, autoOrient: true });
  const { width, height } = (await image.metadata().catch(throwUnreadableImage)).autoOrient;
  checkPixelLimit({ width, height });
  const scale = Math.min(1, Math.sqrt(READER_IMAGE_PIXELS / (width * height)));
  const scaleSide = (side: number): number => Math.max(1, Math.floor(side * scale));
  image.resize(scaleSide(width), scaleSide(height), { fit: 'fill' });
  return convertToRaster(image).catch(throwUnreadableImage);
}
