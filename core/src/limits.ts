/** Past one of these, the app and the server refuse the input. */
export const LIMITS = {
  fileBytes: 20 * 1024 * 1024,
  imagePixels: 64_000_000,
  pdfPages: 30,
  photosPerReceipt: 6,
  /** All of one receipt's photos together. */
  bytesPerReceipt: 30 * 1024 * 1024,
  filesPerBatch: 300,
  rowsPerImport: 10_000,
  jsonBytes: 1024 * 1024,
  nameLength: 200,
  identifierLength: 60,
} as const;

/** The reader scales a photo down to this size, so the app uploads none larger. */
export const READER_IMAGE_PIXELS = 4_000_000;
