import type { ArchiveExtension } from '@cuadre/core';

export const MIME_TYPES = {
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
  xml: 'application/xml',
  txt: 'text/plain',
  json: 'application/json',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
} as const;

/** A result of the camera, a picker or a drop. The assets of Expo's pickers fit this type. */
export interface PickedFile {
  uri: string;
  name?: string | null;
  mimeType?: string | null;
}

export interface PickedFiles {
  /** Rejects with `file_too_large` above `LIMITS.fileBytes`, before it reads the content. */
  readBytes(file: PickedFile): Promise<Uint8Array>;
  /**
   * Returns an upright JPEG of at most `READER_IMAGE_PIXELS`. Rejects with `image_too_large` above
   * `LIMITS.imagePixels`, and with `unreadable_file` when the image cannot be decoded.
   */
  convertToJpeg(file: PickedFile): Promise<Uint8Array>;
  /** Returns the SHA-256 digest. */
  computeDigest(bytes: Uint8Array): Promise<ArrayBuffer>;
  /** Deletes the temporary copy that the camera or a picker made, never the user's original. */
  deleteTemporaryCopy(file: PickedFile): Promise<void>;
}

/** A multipart file in the form that the platform's `FormData` accepts. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

/** Durable file storage. Paths are relative and use forward slashes. */
export interface FileArchive {
  hasFile(path: string): Promise<boolean>;
  readFile(path: string): Promise<Uint8Array>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Atomic. Rejects when `targetPath` exists. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Recursive. Does nothing when the directory does not exist. */
  deleteDirectory(path: string): Promise<void>;
  getUploadFile(path: string): Promise<UploadFile>;
  /** Returns a URI for an image component, valid until `releaseUri` or until the file moves. */
  createUri(path: string): Promise<string>;
  releaseUri(uri: string): void;
}

export interface SharedFile {
  /** The exact name that the receiver sees. */
  fileName: string;
  mimeType: string;
  /** A string is written as UTF-8 without a byte order mark. */
  content: string | Uint8Array | AsyncIterable<Uint8Array>;
}

export interface Sharing {
  /** Opens the share sheet, or downloads the file in a desktop browser. */
  shareFile(file: SharedFile): Promise<void>;
  openArchivedFile(path: string): Promise<void>;
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** `path` must be a path of the archive. */
export function getArchiveExtension(path: string): ArchiveExtension {
  return path.slice(path.lastIndexOf('.') + 1) as ArchiveExtension;
}
