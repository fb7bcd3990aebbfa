import type { Size } from '../page-geometry.ts';
import { CHANNEL_COUNT, type Raster } from '../raster.ts';
import { checkImageSizes } from './page-images.ts';
import type { Pdfium } from './pdfium.ts';

const FPDF_BITMAP_BGR = 2;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const OPAQUE_WHITE = 0xffffffff;
const MAX_SIDE = 12_000;

/** The page's size when it is scaled to `pixelCount` pixels, whatever its size on paper. */
export function getRenderSize({ api }: Pdfium, page: number, pixelCount: number): Size {
  const width = api.FPDF_GetPageWidthF(page);
  const height = api.FPDF_GetPageHeightF(page);
  const scale = Math.min(
    Math.sqrt(pixelCount / (width * height)),
    MAX_SIDE / Math.max(width, height),
  );
  const scaleSide = (side: number): number => Math.floor(side * scale) || 1;
  return { width: scaleSide(width), height: scaleSide(height) };
}

export function renderPage(pdfium: Pdfium, page: number, pixelCount: number): Raster {
  const { api } = pdfium;
  checkImageSizes(pdfium, page);
  const { width, height } = getRenderSize(pdfium, page, pixelCount);
  const stride = width * CHANNEL_COUNT;
  const pointer = api.pdfium.wasmExports.malloc(stride * height);
  const bitmap = api.FPDFBitmap_CreateEx(width, height, FPDF_BITMAP_BGR, pointer, stride);
  try {
    api.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
    const flags = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
    api.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, flags);
    return { pixels: api.pdfium.HEAPU8.slice(pointer, pointer + stride * height), width, height };
  } finally {
    api.FPDFBitmap_Destroy(bitmap);
    api.pdfium.wasmExports.free(pointer);
  }
}
