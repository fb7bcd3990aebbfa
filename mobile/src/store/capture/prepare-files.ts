import { LIMITS, type ArchiveExtension, type Receipt } from '@cuadre/core';
import {
  AppError,
  MIME_TYPES,
  runWithErrorCode,
  type PickedFile,
  type PickedFiles,
} from '../../services/index.ts';

export interface PreparedFile {
  extension: ArchiveExtension;
  bytes: Uint8Array;
}

/** The files of one receipt as they were picked. */
export interface InspectedFiles {
  sourceType: Receipt['sourceType'];
  /** SHA-256 of the original file, or of the digests of several. */
  fileHash: string;
  originals: (PreparedFile & { file: PickedFile })[];
}

// PDF readers accept a header that starts anywhere in the first kilobyte.
const HEADER_BYTE_COUNT = 1024;
const UNKNOWN_MIME_TYPE = 'application/octet-stream';

function detectExtension(file: PickedFile, bytes: Uint8Array): ArchiveExtension {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTE_COUNT));
  if (header.includes('%PDF-')) return 'pdf';
  const mimeType = file.mimeType || UNKNOWN_MIME_TYPE;
  if (/\.xml$/i.test(file.name ?? '') || mimeType.endsWith('/xml')) return 'xml';
  // The camera reports no type, and neither does Windows for an HEIC photo.
  if (mimeType.startsWith('image/') || mimeType === UNKNOWN_MIME_TYPE) return 'jpg';
  const code = mimeType === MIME_TYPES.pdf ? 'unreadable_file' : 'unsupported_file';
  throw new AppError(code, `The content of a file of type ${mimeType} is not an image, PDF or XML`);
}

export async function computeHash(
  pickedFiles: PickedFiles,
  contents: Uint8Array[],
): Promise<string> {
  const digests = await Promise.all(contents.map((bytes) => pickedFiles.computeDigest(bytes)));
  const digestBytes = digests.flatMap((digest) => [...new Uint8Array(digest)]);
  if (contents.length > 1) return computeHash(pickedFiles, [Uint8Array.from(digestBytes)]);
  return digestBytes.map((byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Accepts up to `LIMITS.photosPerReceipt` photos, or one PDF or XML file. */
export async function inspectFiles(
  pickedFiles: PickedFiles,
  files: PickedFile[],
): Promise<InspectedFiles> {
  if (files.length === 0 || files.length > LIMITS.photosPerReceipt) {
    const message = `Expected 1 to ${LIMITS.photosPerReceipt} files, got ${files.length}`;
    throw new AppError('invalid_request', message);
  }
  const originals: InspectedFiles['originals'] = [];
  for (const file of files) {
    const bytes = await runWithErrorCode('unreadable_file', () => pickedFiles.readBytes(file));
    originals.push({ file, bytes, extension: detectExtension(file, bytes) });
  }
  const documentType = originals.map(({ extension }) => extension).find((type) => type !== 'jpg');
  if (documentType && files.length > 1) {
    throw new AppError('unsupported_file', 'Only photos can be combined into one receipt');
  }
  const fileHash = await computeHash(
    pickedFiles,
    originals.map(({ bytes }) => bytes),
  );
  return { sourceType: documentType ?? 'photo', fileHash, originals };
}

/** Converts photos to JPEG. A PDF or XML file stays byte for byte. */
export async function prepareFiles(
  pickedFiles: PickedFiles,
  { originals }: InspectedFiles,
): Promise<PreparedFile[]> {
  const prepared: PreparedFile[] = [];
  for (const { file, bytes, extension } of originals) {
    const convertPhoto = (): Promise<Uint8Array> =>
      runWithErrorCode('unreadable_file', () => pickedFiles.convertToJpeg(file));
    prepared.push({ extension, bytes: extension === 'jpg' ? await convertPhoto() : bytes });
  }
  return prepared;
}
