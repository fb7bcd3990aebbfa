import { createClassifier } from '../layout/keywords.ts';
import type { Row } from '../layout/rows.ts';
import { getCell, getText, listCells, listCellsInColumn, type Span } from '../layout/spans.ts';

export const classifyParty = createClassifier({
  neither: `FACTURA, SERVICIO AL CLIENTE, ATENCION AL CLIENTE, COPIA CLIENTE, COPIA DEL CLIENTE,
    ORIGINAL CLIENTE, ESTIMADO CLIENTE, NOMBRE COMERCIAL, CUSTOMER SERVICE, CUSTOMER SUPPORT`,
  issuer: 'EMISOR, PROVEEDOR, SUPLIDOR, SUPPLIER, SELLER, SOLD BY',
  buyer: `CLIENTE, CLI, CLTE, CTE, COMPRADOR, RECEPTOR, ADQUIRIENTE, FACTURADO A, FACTURAR A, VENDIDO A,
    SENORES, SENOR, SRES, ASEGURADO, CONTRATANTE, TITULAR, PACIENTE,
    CONSIGNATARIO, HUESPED, BILL TO, BILLED TO, SOLD TO, INVOICE TO, CUSTOMER`,
  // Usually the buyer's, but some letterheads use the same words.
  name: 'RAZON SOCIAL, NOMBRE',
});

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
  const headings = cells.map((cell) => classifyParty(getText(cell)));
  return (
    headings.find((kind) => kind === 'issuer' || kind === 'buyer') ??
    headings.find((kind) => kind === 'name')
  );
}

export function isInBuyerBlock(rows: Row[], span: Span): boolean {
  return findBlockHeading(rows, span) === 'buyer';
}
