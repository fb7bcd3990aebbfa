import { LIMITS } from '@cuadre/core';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { MIME_TYPES, trackSystemDialog, type PickedFile } from '../../services/index.ts';

/** The `selectionLimit` that stands for the system's own maximum. */
const SYSTEM_SELECTION_LIMIT = 0;

/** The files of each receipt: one document, or its photos in order. */
export type PickedReceipts = PickedFile[][];

export function splitIntoReceipts(files: readonly PickedFile[]): PickedReceipts {
  return files.map((file) => [file]);
}

async function pickImages(selectionLimit: number): Promise<PickedFile[]> {
  const { assets } = await trackSystemDialog(() =>
    launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
    }),
  );
  return (assets ?? []).map(({ uri, fileName, mimeType }) => ({ uri, name: fileName, mimeType }));
}

export async function pickPhotos(): Promise<PickedReceipts> {
  // Android's photo picker does not open with a limit above its maximum, which is usually 100.
  const selectionLimit = Platform.OS === 'android' ? SYSTEM_SELECTION_LIMIT : LIMITS.filesPerBatch;
  return splitIntoReceipts(await pickImages(selectionLimit));
}

export async function pickLongReceipt(): Promise<PickedReceipts> {
  const photos = await pickImages(LIMITS.photosPerReceipt);
  return photos.length === 0 ? [] : [photos];
}

export async function pickDocuments(): Promise<PickedReceipts> {
  const { assets } = await trackSystemDialog(() =>
    // Android's document providers report XML under either type.
    getDocumentAsync({ type: [MIME_TYPES.pdf, MIME_TYPES.xml, 'text/xml'], multiple: true }),
  );
  return splitIntoReceipts(assets ?? []);
}
