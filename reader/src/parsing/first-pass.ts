import type { DocumentPage } from '../documents/index.ts';
import { parseQrLink, type QrLink } from '../ecf/qr-link.ts';
import type { ReadOptions } from '../invoice-reader.ts';
import type { OrientedPageText } from '../page-text.ts';
import { correctDrafts } from './correct-drafts.ts';
import { getOverallConfidence, listKeyFields } from './create-reading.ts';
import { createPass, type Pass } from './pass.ts';

const BLANK_PAGE: OrientedPageText = {
  width: 1,
  height: 1,
  source: 'textLayer',
  rotation: 0,
  segments: [],
};

/** A longer scan is read from its first pages and its last, which hold the header and totals. */
const MAX_RECOGNIZED_PAGE_COUNT = 6;

/** The code is printed on the first or the last page. */
async function findQrLink(pages: DocumentPage[]): Promise<QrLink | undefined> {
  for (const page of new Set([...pages.slice(0, 1), ...pages.slice(-1)])) {
    const qrLink = (await page.readQrCodes()).map(parseQrLink).find(Boolean);
    if (qrLink) return qrLink;
  }
  return undefined;
}

async function parseWithQrCode(
  pages: DocumentPage[],
  texts: OrientedPageText[],
  options: ReadOptions,
): Promise<Pass> {
  const pass = createPass(texts, undefined, options);
  const mayBeElectronic = pass.findings.ncf?.value.startsWith('E') ?? options.form !== '609';
  const qrLink = mayBeElectronic ? await findQrLink(pages) : undefined;
  return qrLink ? createPass(texts, qrLink, options) : pass;
}

async function recognizePages(pages: DocumentPage[]): Promise<OrientedPageText[]> {
  const texts: OrientedPageText[] = [];
  for (const [index, page] of pages.entries()) {
    const isSkipped = index >= MAX_RECOGNIZED_PAGE_COUNT - 1 && index < pages.length - 1;
    texts.push(isSkipped ? BLANK_PAGE : await page.recognizeText());
  }
  return texts;
}

/** A picture may hold the letterhead or the whole invoice, and a font may have no readable text. */
function needsRecognition(
  { findings }: Pass,
  pages: DocumentPage[],
  options: ReadOptions,
): boolean {
  // A total without a span came from the QR code.
  if (!findings.total?.span || !findings.issueDate) return true;
  const lacksKeyField = listKeyFields(options).some((name) => !findings[name]);
  return lacksKeyField && pages.some((page) => page.hasWideImage());
}

/** Reads a PDF's text layer. OCR takes over if there is none, or if it holds no whole invoice. */
export async function runFirstPass(pages: DocumentPage[], options: ReadOptions): Promise<Pass> {
  const layers = pages.map((page) => page.readTextLayer() ?? BLANK_PAGE);
  const hasTextLayer = layers.some((layer) => layer !== BLANK_PAGE);
  const textPass = hasTextLayer ? await parseWithQrCode(pages, layers, options) : undefined;
  if (textPass && !needsRecognition(textPass, pages, options)) return textPass;

  const draftPass = await parseWithQrCode(pages, await recognizePages(pages), options);
  const ocrPass = await correctDrafts(pages, draftPass, options);
  const isTextBetter =
    textPass?.findings.total?.span &&
    getOverallConfidence(textPass.findings, options) >=
      getOverallConfidence(ocrPass.findings, options);
  return isTextBetter ? textPass : ocrPass;
}
