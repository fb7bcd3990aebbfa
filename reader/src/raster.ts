import { LIMITS } from '@cuadre/core';
import sharp, { type Region, type Sharp } from 'sharp';
import { ReadError } from './invoice-reader.ts';
import type { Size } from './page-geometry.ts';
import type { Point } from './page-text.ts';

// The pool runs one process per core, and no image is decoded twice.
sharp.concurrency(1);
sharp.cache(false);

export const CHANNEL_COUNT = 3;

/** An image as interleaved 8-bit RGB. */
export interface Raster extends Size {
  pixels: Uint8Array;
}

export function checkPixelLimit({ width, height }: Size): void {
  if (width * height > LIMITS.imagePixels) {
    throw new ReadError(
      'image_too_large',
      `The image has ${width} x ${height} pixels; the limit is ${LIMITS.imagePixels}.`,
    );
  }
}

/** The pixels around `points`, with a `margin` that is a fraction of each side. */
export function getBoundingRegion(
  { width, height }: Size,
  points: Point[],
  margin: number,
): Region {
  function getRange(axis: 'x' | 'y', limit: number): [start: number, end: number] {
    const start = points.reduce((lowest, point) => Math.min(lowest, point[axis]), limit);
    const end = points.reduce((highest, point) => Math.max(highest, point[axis]), 0);
    const padding = margin * (end - start);
    return [Math.max(0, Math.floor(start - padding)), Math.min(limit, Math.ceil(end + padding))];
  }
  const [left, right] = getRange('x', width);
  const [top, bottom] = getRange('y', height);
  return { left, top, width: right - left, height: bottom - top };
}

export function convertToSharp({ pixels, width, height }: Raster): Sharp {
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } });
}

export async function convertToRaster(image: Sharp): Promise<Raster> {
  const { data, info } = await image
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
