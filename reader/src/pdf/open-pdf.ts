import { readFile } from 'node:fs/promises';
import { LIMITS, READER_IMAGE_PIXELS } from '@cuadre/core';
import { ReadError } from '../invoice-reader.ts';
import { WASM_PATHS } from '../package-files.ts';
import type { PageSource } from '../page-source.ts';
import { hasWideImage } from './page-images.ts';
import { instantiatePdfium, type Pdfium } from './pdfium.ts';
import { getRenderSize, renderPage } from './render-page.ts';
import { readTextLayer } from './text-layer.ts';

const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;
const PREVIEW_PIXELS = 1_800_000;

interface PdfDocument {
  pages: PageSource[];
  close(): void;
}

function createLoadError(errorCode: number): ReadError {
  return errorCode === FPDF_ERR_PASSWORD || errorCode === FPDF_ERR_SECURITY
    ? new ReadError('password_protected', 'The PDF is encrypted.')
    : new ReadError('unreadable_file', `PDFium cannot load the file (error ${errorCode}).`);
}

function checkPageCount(pageCount: number): void {
  if (pageCount < 1) throw new ReadError('unreadable_file', 'The PDF has no pages.');
  if (pageCount > LIMITS.pdfPages) {
    const message = `The PDF has ${pageCount} pages; the limit is ${LIMITS.pdfPages}.`;
    throw new ReadError('too_many_pages', message);
  }
}

function createPageSource(pdfium: Pdfium, document: number, pageIndex: number): PageSource {
  function runWithPage<Result>(operation: (page: number) => Result): Result {
    return pdfium.runGuarded(() => {
      const page = pdfium.api.FPDF_LoadPage(document, pageIndex);
      if (!page) throw new ReadError('unreadable_file', `Page ${pageIndex + 1} is corrupt.`);
      try {
        return operation(page);
      } finally {
        pdfium.api.FPDF_ClosePage(page);
      }
    });
  }

  return {
    readTextLayer: () =>
      runWithPage((page) =>
        readTextLayer(pdfium, page, getRenderSize(pdfium, page, READER_IMAGE_PIXELS)),
      ),
    hasWideImage: () => runWithPage((page) => hasWideImage(pdfium, page)),
    renderRaster: () => runWithPage((page) => renderPage(pdfium, page, READER_IMAGE_PIXELS)),
    renderPreview: () => runWithPage((page) => renderPage(pdfium, page, PREVIEW_PIXELS)),
  };
}

function loadDocument(pdfium: Pdfium, file: Uint8Array): PdfDocument {
  const { api } = pdfium;
  // PDFium reads from this buffer for as long as the document is open.
  const pointer = api.pdfium.wasmExports.malloc(file.length);
  api.pdfium.HEAPU8.set(file, pointer);
  const document = api.FPDF_LoadMemDocument(pointer, file.length, '');

  function close(): void {
    if (!pdfium.isUsable()) return;
    api.FPDF_CloseDocument(document);
    api.pdfium.wasmExports.free(pointer);
  }

  try {
    if (!document) throw createLoadError(api.FPDF_GetLastError());
    const pageCount = api.FPDF_GetPageCount(document);
    checkPageCount(pageCount);
    const pages = Array.from({ length: pageCount }, (_, pageIndex) =>
      createPageSource(pdfium, document, pageIndex),
    );
    return { pages, close };
  } catch (error) {
    close();
    throw error;
  }
}

export async function createPdfOpener(): Promise<(file: Uint8Array) => Promise<PdfDocument>> {
  const module = await WebAssembly.compile(await readFile(WASM_PATHS.pdfium));
  let pdfium = await instantiatePdfium(module);
  return async (file) => {
    if (!pdfium.isUsable()) pdfium = await instantiatePdfium(module);
    return pdfium.runGuarded(() => loadDocument(pdfium, file));
  };
}
