import { checkPixelLimit } from '../raster.ts';
import type { Pdfium } from './pdfium.ts';

const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;
/** As a fraction of the page's width. A logo or a QR code is narrower. */
const MIN_WIDE_IMAGE_WIDTH = 0.5;

function listObjects({ api }: Pdfium, page: number): number[] {
  const length = api.FPDFPage_CountObjects(page);
  return Array.from({ length }, (_, index) => api.FPDFPage_GetObject(page, index));
}

function listImages(pdfium: Pdfium, object: number): number[] {
  const { api } = pdfium;
  const type = api.FPDFPageObj_GetType(object);
  if (type !== FPDF_PAGEOBJ_FORM) return type === FPDF_PAGEOBJ_IMAGE ? [object] : [];
  const length = api.FPDFFormObj_CountObjects(object);
  const children = Array.from({ length }, (_, index) => api.FPDFFormObj_GetObject(object, index));
  return children.flatMap((child) => listImages(pdfium, child));
}

function getObjectWidth({ api, getOutputPointer, getOutput }: Pdfium, object: number): number {
  api.FPDFPageObj_GetBounds(
    object,
    getOutputPointer(0),
    getOutputPointer(1),
    getOutputPointer(2),
    getOutputPointer(3),
  );
  const [left, right] = [getOutput(0, 'float'), getOutput(2, 'float')];
  return right - left;
}

export function checkImageSizes(pdfium: Pdfium, page: number): void {
  const { api, getOutputPointer, getOutput } = pdfium;
  for (const image of listObjects(pdfium, page).flatMap((object) => listImages(pdfium, object))) {
    if (api.FPDFImageObj_GetImagePixelSize(image, getOutputPointer(0), getOutputPointer(1))) {
      checkPixelLimit({ width: getOutput(0, 'i32'), height: getOutput(1, 'i32') });
    }
  }
}

/** An image inside a form object counts with the form's width. */
export function hasWideImage(pdfium: Pdfium, page: number): boolean {
  const minWidth = MIN_WIDE_IMAGE_WIDTH * pdfium.api.FPDF_GetPageWidthF(page);
  return listObjects(pdfium, page).some(
    (object) => listImages(pdfium, object).length > 0 && getObjectWidth(pdfium, object) >= minWidth,
  );
}
