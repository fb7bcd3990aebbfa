import { LIMITS, READER_IMAGE_PIXELS } from '@cuadre/core';
import { AppError } from '../src/services/index.ts';

export const JPEG_QUALITY = 0.9;

interface ImageSize {
  width: number;
  height: number;
}

export function assertFileSize(byteCount: number): void {
  if (byteCount <= LIMITS.fileBytes) return;
  throw new AppError(
    'file_too_large',
    `Expected at most ${LIMITS.fileBytes} bytes, got ${byteCount}`,
  );
}

/** Returns the size at which a photo is stored and uploaded. It is never enlarged. */
export function getUploadSize({ width, height }: ImageSize): ImageSize {
  if (width * height > LIMITS.imagePixels) {
    const message = `Expected at most ${LIMITS.imagePixels} pixels, got ${width} x ${height}`;
    throw new AppError('image_too_large', message);
  }
  const scale = Math.min(1, Math.sqrt(READER_IMAGE_PIXELS / (width * height)));
  return { width: Math.floor(width * scale), height: Math.floor(height * scale) };
}
