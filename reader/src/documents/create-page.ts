import type { OcrModels } from '../ocr/load-models.ts';
import { CROPS, recognizeLine } from '../ocr/recognize-line.ts';
import { detectLayout, type PageLayout, refineLayout } from '../ocr/page-layout.ts';
import { recognizePage } from '../ocr/recognize-page.ts';
import { convertToTextBox } from '../ocr/text-box.ts';
import type { PageSource } from '../page-source.ts';
import { type Raster, convertToSharp } from '../raster.ts';
import type { DocumentPage } from './document.ts';
import { readQrCodes } from './qr-codes.ts';

const JPEG_QUALITY = 75;

export function createPage(models: OcrModels, source: PageSource): DocumentPage {
  let cachedLayout: PageLayout | undefined;
  let cachedPreview: Raster | undefined;

  async function getLayout(): Promise<PageLayout> {
    cachedLayout ??= await detectLayout(models, source.renderRaster());
    return cachedLayout;
  }

  return {
    readTextLayer: source.readTextLayer,
    hasWideImage: source.hasWideImage,
    async recognizeText(detail = 'standard', knownSegments = []) {
      const standardLayout = await getLayout();
      const layout =
        detail === 'close' ? await refineLayout(models, standardLayout) : standardLayout;
      return recognizePage(models, layout, knownSegments);
    },
    async rereadSegment({ corners }, crop) {
      const { raster } = await getLayout();
      return {
        ...(await recognizeLine(models, raster, convertToTextBox(corners), CROPS[crop])),
        corners,
      };
    },
    async readQrCodes() {
      if (cachedLayout) return readQrCodes(cachedLayout.raster);
      cachedPreview ??= source.renderPreview();
      return readQrCodes(cachedPreview);
    },
    async renderJpeg() {
      // Does not fill the cache, which would hold every page of a long PDF.
      return convertToSharp(cachedPreview ?? source.renderPreview())
        .jpeg({ quality: JPEG_QUALITY, optimiseCoding: false })
        .toBuffer();
    },
  };
}
