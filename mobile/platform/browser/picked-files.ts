import type { PickedFile, PickedFiles } from '../../src/services/index.ts';
import { assertFileSize, getUploadSize, JPEG_QUALITY } from '../file-limits.ts';

async function readBlob({ uri }: PickedFile): Promise<Blob> {
  const blob = await (await fetch(uri)).blob();
  assertFileSize(blob.size);
  return blob;
}

async function readBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

async function decodeImage(file: PickedFile): Promise<ImageBitmap> {
  const blob = await readBlob(file);
  return createImageBitmap(blob).catch(async () => {
    // Only Safari decodes an iPhone's HEIC photos itself.
    const { heicTo } = await import('heic-to/csp');
    return heicTo({ blob, type: 'bitmap' });
  });
}

async function encodeJpeg(image: ImageBitmap): Promise<Blob> {
  const { width, height } = getUploadSize(image);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser provides no 2D canvas context');
  // JPEG has no transparency, and a transparent pixel would become black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

export const pickedFiles: PickedFiles = {
  readBytes: async (file) => readBytes(await readBlob(file)),
  async convertToJpeg(file) {
    const image = await decodeImage(file);
    return readBytes(await encodeJpeg(image).finally(() => image.close()));
  },
  computeDigest: (bytes) => crypto.subtle.digest('SHA-256', bytes as BufferSource),
  deleteTemporaryCopy: async ({ uri }) => URL.revokeObjectURL(uri),
};
