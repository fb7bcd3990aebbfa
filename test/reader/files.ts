import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

export function createPdf(
  draw: (pdf: PDFKit.PDFDocument) => void,
  options?: PDFKit.PDFDocumentOptions,
): Promise<Buffer> {
  const pdf = new PDFDocument(options);
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

export function createBlankImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}
