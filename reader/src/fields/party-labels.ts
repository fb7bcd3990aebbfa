import { createClassifier } from '../layout/keywords.ts';
import type { Row } from '../layout/rows.ts';
import { getCell, getText, listCells, listCellsInColumn, type Span } from '../layout/spans.ts';

const PARTY_KEYWORDS = {
  neither: `FACTURA, INVOICE, SERVICIO AL CLIENTE, ATENCION AL CLIENTE, COPIA CLIENTE, COPIA DEL CLIENTE,
    ORIGINAL CLIENTE, FIRMA CLIENTE, FIRMA DEL CLIENTE, ESTIMADO CLIENTE, NOMBRE COMERCIAL,
    CUSTOMER SERVICE, CUSTOMER SUPPORT, ASEGURADORA, FACTURADOR, FACTURADO POR, MONSENOR`,
  issuer: 'EMISOR, PROVEEDOR, SUPLIDOR, NUESTRO RNC, SUPPLIER, SELLER, SOLD BY',
  buyer: `CLIENTE, CLI, CLTE, CTE, COMPRADOR, RECEPTOR, ADQUIRIENTE, FACTURADO A, FACTURAR A, VENDIDO A,
    SENORES, SENOR, SRES, ASEGURADO, CONTRATANTE, TITULAR, PACIENTE, CONSIGNATARIO, HUESPED, SOLICITANTE,
    DESTINATARIO, SUSCRIPTOR, INQUILINO, DIRIGIDO A, RECIBIMOS DE,
    BILL TO, BILLED TO, SOLD TO, INVOICE TO, CUSTOMER`,
  // Usually the buyer's, but some letterheads use the same words.
  name: 'RAZON SOCIAL, NOMBRE',
};
export const classifyParty = createClassifier(PARTY_KEYWORDS);
const classifyLeadingParty = createClassifier(PARTY_KEYWORDS, { isAnchored: true });

const HEADING_PREFIX =
  /^\W*((DATOS|INFORMACION|NOMBRE|RAZON ?SOCIAL|CODIGO|COD|NUMERO|RNC|CEDULA|CED|DEL|(DE|NO|ID|O)\b)\W*)*/;
const WORDS_BEFORE_COLON = /(\S+ )?\S+ ?(?=:)/g;

/** A label starts its cell or ends in a colon. Elsewhere, as in "El Señor es mi pastor", it is prose. */
export function classifyHeading(text: string): ReturnType<typeof classifyParty> {
  const labelKind =
    classifyLeadingParty(text.replace(HEADING_PREFIX, '')) ??
    classifyParty(text.match(WORDS_BEFORE_COLON)?.join(' ') ?? '') ??
    classifyLeadingParty(text);
  return labelKind && classifyParty(text);
}

/** In line heights: a name and a short address may lie between a heading and its tax id. */
const MAX_BLOCK_HEIGHT = 5;

/** `span` with the rest of its cell and, if the cell holds nothing else, the cell to its left. */
export function extendOverLabel(span: Span): Span {
  const cell = getCell(span);
  if (cell.start < span.start) return cell;
  const labelCell = listCells(span.row).findLast(({ end }) => end < span.start);
  return { ...cell, start: labelCell?.start ?? cell.start };
}

/** The nearest heading at or above `span` that names a party or, failing that, a name's label. */
export function findBlockHeading(rows: Row[], span: Span): ReturnType<typeof classifyParty> {
  const cells = [span, ...listCellsInColumn(rows, span, 'above', MAX_BLOCK_HEIGHT)];
  const headings = cells.map((cell) => classifyHeading(getText(cell)));
  return (
    headings.find((kind) => kind === 'issuer' || kind === 'buyer') ??
    headings.find((kind) => kind === 'name')
  );
}

export function isInBuyerBlock(rows: Row[], span: Span): boolean {
  return findBlockHeading(rows, span) === 'buyer';
}
