import { LIMITS, type Reading, type ReadingPage } from '@cuadre/core';
import type { DocumentOpener, DocumentPage, OpenedDocument } from './documents/index.ts';
import { readEcf } from './ecf/read-ecf.ts';
import { ReadError, type ReadOptions } from './invoice-reader.ts';
import { createReading } from './parsing/create-reading.ts';
import { runFirstPass } from './parsing/first-pass.ts';
import { runSecondPass } from './parsing/second-pass.ts';

async function readPages(pages: DocumentPage[], options: ReadOptions): Promise<Reading> {
  const pass = await runSecondPass(pages, await runFirstPass(pages, options), options);
  const readingPages: ReadingPage[] = [];
  for (const [index, page] of pages.entries()) {
    const rotation = pass.texts[index]?.rotation ?? 0;
    const image = options.includePageImages && (await page.renderJpeg()).toString('base64');
    readingPages.push(image ? { rotation, image } : { rotation });
  }
  return createReading(pass, readingPages, options);
}

function closeDocument(document: OpenedDocument): void {
  if (document.kind !== 'xml') document.close();
}

/** Reads one invoice from one PDF, one XML file, or photos in order. Rejects with a `ReadError`. */
export async function readInvoice(
  opener: DocumentOpener,
  files: Uint8Array[],
  options: ReadOptions = {},
): Promise<Reading> {
  if (files.length === 0) throw new ReadError('unreadable_file', '`files` is empty.');
  if (files.length > LIMITS.photosPerReceipt) {
    throw new ReadError(
      'too_many_pages',
      `The invoice has ${files.length} files; the limit is ${LIMITS.photosPerReceipt}.`,
    );
  }
  const documents: OpenedDocument[] = [];
  try {
    const photos: DocumentPage[] = [];
    for (const file of files) {
      const document = await opener.openDocument(file);
      documents.push(document);
      if (document.kind !== 'image' && files.length > 1) {
        throw new ReadError('unsupported_file', 'A PDF or XML file must be the only file.');
      }
      if (document.kind === 'xml') return createReading(readEcf(file), [], options);
      if (document.kind === 'pdf') return await readPages(document.pages, options);
      photos.push(...document.pages);
    }
    return await readPages(photos, { ...options, includePageImages: false });
  } finally {
    documents.forEach(closeDocument);
  }
}
