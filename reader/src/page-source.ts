import type { OrientedPageText } from './page-text.ts';
import type { Raster } from './raster.ts';

/** A photo, or one page of a PDF. */
export interface PageSource {
  readTextLayer(): OrientedPageText | undefined;
  hasWideImage(): boolean;
  /** The full resolution, for OCR. */
  renderRaster(): Raster;
  /** Enough resolution for a screen, and for a clean QR code. */
  renderPreview(): Raster;
}
