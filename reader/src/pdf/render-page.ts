import { LIMITS } from '@cuadre/core';
import { ReadError } from '../invoice-reader.ts';
import type { Size } from '../page-geometry.ts';
import { CHANNEL_COUNT, type Raster } from '../raster.ts';
import type { Pdfium } from './pdfium.ts';

const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;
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

function checkImageSizes(pdfium: Pdfium, object: number): void {
  const { api, outputPointer } = pdfium;
  const type = api.FPDFPageObj_GetType(object);
  if (type === FPDF_PAGEOBJ_FORM) {
    for (let index = 0; index < api.FPDFFormObj_CountObjects(object); index++) {
      checkImageSizes(pdfium, api.FPDFFormObj_GetObject(object, index));
    }
  }
  if (type !== FPDF_PAGEOBJ_IMAGE) return;
  if (!api.FPDFImageObj_GetImagePixelSize(object, outputPointer, outputPointer + 4)) return;
  const width = api.pdfium.getValue(outputPointer, 'i32');
  const height = api.pdfium.getValue(outputPointer + 4, 'i32');
  if (width * height > LIMITS.imagePixels) {
    throw new ReadError(
      'image_too_large',
      `An embedded image has ${width} x ${height} pixels; the limit is ${LIMITS.imagePixels}.`,
    );
  }
}

export function renderPage(pdfium: Pdfium, page: number, pixelCount: number): Raster {
  const { api } = pdfium;
  for (let index = 0; index < api.FPDFPage_CountObjects(page); index++) {
    checkImageSizes(pdfium, api.FPDFPage_GetObject(page, index));
  }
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
