import { Directory, File, Paths } from 'expo-file-system';
import {
  getArchiveExtension,
  getFileName,
  MIME_TYPES,
  type FileArchive,
} from '../../src/services/index.ts';

/** The system never purges the document directory. Its location changes when iOS updates the app. */
export function getArchivedFile(path: string): File {
  return new File(Paths.document, path);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export const archive: FileArchive = {
  hasFile: async (path) => getArchivedFile(path).exists,
  readFile: (path) => getArchivedFile(path).bytes(),
  async writeFile(path, bytes) {
    const file = getArchivedFile(path);
    createParentDirectory(file);
    file.write(bytes);
    // On Android, a write that fills the disk stops short without an error.
    if (file.size !== bytes.length) throw new Error(`Wrote ${file.size} of ${bytes.length} bytes`);
  },
  async moveFile(sourcePath, targetPath) {
    const target = getArchivedFile(targetPath);
    createParentDirectory(target);
    await getArchivedFile(sourcePath).move(target);
  },
  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
  getUploadFile: async (path) => ({
    uri: getArchivedFile(path).uri,
    name: getFileName(path),
    type: MIME_TYPES[getArchiveExtension(path)],
  }),
  createUri: async (path) => getArchivedFile(path).uri,
  releaseUri: () => undefined,
};
