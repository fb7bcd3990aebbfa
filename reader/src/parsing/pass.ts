import type { DocumentPage } from '../documents/index.ts';
import type { QrLink } from '../ecf/qr-link.ts';
import type { ParsedInvoice } from '../fields/finding.ts';
import type { ReadOptions } from '../invoice-reader.ts';
import type { CropName } from '../ocr/recognize-line.ts';
import type { OrientedPageText, TextSegment } from '../page-text.ts';
import { parsePages } from './parse-pages.ts';

/** One reading of a document: the text of each page, and the invoice that was parsed from it. */
export interface Pass extends ParsedInvoice {
  texts: OrientedPageText[];
  qrLink?: QrLink;
}

export type PageReviser = (page: DocumentPage, text: OrientedPageText) => Promise<OrientedPageText>;

export function createPass(
  texts: OrientedPageText[],
  qrLink: QrLink | undefined,
  options: ReadOptions,
): Pass {
  return { texts, qrLink, ...parsePages(texts, options, qrLink) };
}

/** Applies `revisePage` to the pages that OCR read, and parses the result. */
export async function revisePass(
  pages: DocumentPage[],
  { texts, qrLink }: Pass,
  revisePage: PageReviser,
  options: ReadOptions,
): Promise<Pass> {
  const revisedTexts: OrientedPageText[] = [];
  for (const [index, text] of texts.entries()) {
    const page = pages[index];
    revisedTexts.push(page && text.source === 'ocr' ? await revisePage(page, text) : text);
  }
  return createPass(revisedTexts, qrLink, options);
}

export function createRereader(uncertainSegments: TextSegment[], cropName: CropName): PageReviser {
  return async (page, text) => {
    const segments: TextSegment[] = [];
    for (const segment of text.segments) {
      const isUncertain = uncertainSegments.includes(segment);
      segments.push(isUncertain ? await page.rereadSegment(segment, cropName) : segment);
    }
    return { ...text, segments };
  };
}
