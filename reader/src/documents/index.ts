import { LIMITS } from '@cuadre/core';
import { ReadError } from '../invoice-reader.ts';
import { loadOcrModels } from '../ocr/load-models.ts';
import { createPdfOpener } from '../pdf/open-pdf.ts';
import { createPage } from './create-page.ts';
import { decodeImage } from './decode-image.ts';
import type { DocumentOpener, PagedDocument } from './document.ts';
import { identifyFileKind } from './file-kind.ts';
import { loadQrDecoder } from './qr-codes.ts';

export type * from './document.ts';

/** Loads the OCR models, PDFium and the QR decoder. Create one per process. */
export async function createDocumentOpener(): Promise<DocumentOpener> {
  const [models, openPdf] = await Promise.all([
    loadOcrModels(),
    createPdfOpener(),
    loadQrDecoder(),
  ]);

  async function openImageDocument(file: Uint8Array): Promise<PagedDocument> {
    const raster = await decodeImage(file);
    const page = createPage(models, {
      readTextLayer: () => undefined,
      hasWideImage: () => true,
      renderRaster: () => raster,
      renderPreview: () => raster,
    });
    return { kind: 'image', pages: [page], close: () => undefined };
  }

  async function openPdfDocument(file: Uint8Array): Promise<PagedDocument> {
    const { pages, close } = await openPdf(file);
    return { kind: 'pdf', pages: pages.map((source) => createPage(models, source)), close };
  }

  return {
    async openDocument(file) {
      if (file.length > LIMITS.fileBytes) {
        throw new ReadError(
          'file_too_large',
          `The file has ${file.length} bytes; the limit is ${LIMITS.fileBytes}.`,
        );
      }
      const kind = await identifyFileKind(file);
      if (kind === 'xml') return { kind };
      return kind === 'pdf' ? openPdfDocument(file) : openImageDocument(file);
    },
  };
}
