import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { PickedFiles } from '../../src/services/index.ts';
import { assertFileSize, getUploadSize, JPEG_QUALITY } from '../file-limits.ts';

/** The system's decoder reads HEIC and applies the EXIF orientation. */
async function saveAsJpeg(uri: string): Promise<File> {
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    resized = await context.resize(getUploadSize(original)).renderAsync();
    const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return new File(result.uri);
  } finally {
    // A batch would hold hundreds of native bitmaps before the garbage collector freed them.
    for (const nativeObject of [resized, original, context]) nativeObject?.release();
  }
}

export const pickedFiles: PickedFiles = {
  async readBytes({ uri }) {
    const file = new File(uri);
    assertFileSize(file.size);
    return file.bytes();
  },
  async convertToJpeg({ uri }) {
    const file = await saveAsJpeg(uri);
    return file.bytes().finally(() => file.delete());
  },
  computeDigest: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource),
  async deleteTemporaryCopy({ uri }) {
    const file = new File(uri);
    if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
  },
};
