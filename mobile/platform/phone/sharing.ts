import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import {
  getArchiveExtension,
  MIME_TYPES,
  runWithErrorCode,
  trackSystemDialog,
  type SharedFile,
  type Sharing,
} from '../../src/services/index.ts';
import { getArchivedFile } from './archive.ts';

/** The previous file is deleted only now, because its receiver reads it after the sheet closes. */
async function writeSharedFile({ fileName, content }: SharedFile): Promise<File> {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  const file = new File(directory, fileName);
  file.create({ intermediates: true });
  if (typeof content === 'string' || content instanceof Uint8Array) {
    file.write(content);
    return file;
  }
  const handle = file.open();
  try {
    for await (const chunk of content) handle.writeBytes(chunk);
  } finally {
    handle.close();
  }
  return file;
}

function openShareSheet(file: File, mimeType: string): Promise<void> {
  return trackSystemDialog(() => shareAsync(file.uri, { mimeType, dialogTitle: file.name }));
}

export const sharing: Sharing = {
  async shareFile(sharedFile) {
    const file = await runWithErrorCode('storage_write_failed', () => writeSharedFile(sharedFile));
    await openShareSheet(file, sharedFile.mimeType);
  },
  openArchivedFile: (path) =>
    openShareSheet(getArchivedFile(path), MIME_TYPES[getArchiveExtension(path)]),
};
