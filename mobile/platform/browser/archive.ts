import {
  AppError,
  getArchiveExtension,
  getFileName,
  MIME_TYPES,
  type FileArchive,
} from '../../src/services/index.ts';
import { createPrefixRange, openDatabase, runWriteTransaction } from './database.ts';

function requireContent(bytes: Uint8Array | undefined): Uint8Array {
  if (!bytes) throw new AppError('file_missing', 'The archive has no file at this path');
  return bytes;
}

async function readFile(path: string): Promise<Uint8Array> {
  return requireContent(await (await openDatabase()).get('files', path));
}

export async function readArchivedFile(path: string): Promise<File> {
  const type = MIME_TYPES[getArchiveExtension(path)];
  return new File([(await readFile(path)) as BlobPart], getFileName(path), { type });
}

export const archive: FileArchive = {
  hasFile: async (path) => (await (await openDatabase()).getKey('files', path)) !== undefined,
  readFile,
  writeFile: (path, bytes) => runWriteTransaction('files', (store) => store.put(bytes, path)),
  moveFile: (sourcePath, targetPath) =>
    runWriteTransaction('files', async (store) => {
      // `add`, unlike `put`, aborts the transaction when the key exists.
      await store.add(requireContent(await store.get(sourcePath)), targetPath);
      await store.delete(sourcePath);
    }),
  deleteDirectory: (path) =>
    runWriteTransaction('files', (store) => store.delete(createPrefixRange(`${path}/`))),
  getUploadFile: readArchivedFile,
  createUri: async (path) => URL.createObjectURL(await readArchivedFile(path)),
  releaseUri: (uri) => URL.revokeObjectURL(uri),
};
