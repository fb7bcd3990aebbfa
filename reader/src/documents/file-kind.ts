import { fileTypeFromBuffer } from 'file-type';
import { ReadError } from '../invoice-reader.ts';
import type { OpenedDocument } from './document.ts';

type FileKind = OpenedDocument['kind'];

const KINDS_BY_MIME_TYPE: Record<string, FileKind> = {
  'image/jpeg': 'image',
  'image/png': 'image',
  'image/webp': 'image',
  'application/pdf': 'pdf',
  'application/xml': 'xml',
};

/** PDF viewers accept a header anywhere in this many bytes. */
const HEADER_LENGTH = 1024;

export async function identifyFileKind(file: Uint8Array): Promise<FileKind> {
  if (file.length === 0) throw new ReadError('unreadable_file', 'The file is empty.');
  const header = file.subarray(0, HEADER_LENGTH);
  const mimeType = (await fileTypeFromBuffer(header))?.mime ?? 'unknown';
  const kind = KINDS_BY_MIME_TYPE[mimeType];
  if (kind) return kind;

  // These have no signature at offset 0: a PDF after stray output, and XML with no declaration.
  const headerText = mimeType === 'unknown' ? new TextDecoder().decode(header) : '';
  if (headerText.includes('%PDF-')) return 'pdf';
  if (headerText.trimStart().startsWith('<')) return 'xml';
  throw new ReadError('unsupported_file', `The file's type (${mimeType}) is not supported.`);
}
