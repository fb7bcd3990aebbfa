import type { Reading } from '@cuadre/core';
import type { DocumentOpener } from '../documents/index.ts';
import { readInvoice } from '../read-invoice.ts';

const INVOICE_LINES = [
  'Comercial Ejemplo SRL',
  'RNC: 131000002',
  'Factura de Consumo Electronica',
  'e-NCF: E320000000001',
  'Fecha: 15/01/2026',
  'Subtotal 100.00',
  'ITBIS 18.00',
  'Total RD$ 118.00',
];

/** PDFium rebuilds the cross-reference table and the stream length that this file leaves out. */
const INVOICE_PDF = `%PDF-1.4
1 0 obj << /Type /Catalog /Pages 2 0 R >> endobj
2 0 obj << /Type /Pages /Kids [3 0 R] /Count 1 >> endobj
3 0 obj << /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R
  /Resources << /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >> >> endobj
4 0 obj << >> stream
BT /F1 12 Tf 18 TL 72 720 Td ${INVOICE_LINES.map((line) => `(${line}) '`).join(' ')} ET
endstream endobj
trailer << /Root 1 0 R >>
%%EOF`;

/** V8 compiles PDFium, ZXing and the parser on first use. This keeps that out of the first job. */
export function warmUpReader(opener: DocumentOpener): Promise<Reading> {
  return readInvoice(opener, [Buffer.from(INVOICE_PDF)], { includePageImages: true });
}
