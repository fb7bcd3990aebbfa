import { createClassifier } from '../layout/keywords.ts';
import type { Row } from '../layout/rows.ts';
import { getCell, getText, listCells, listCellsInColumn, type Span } from '../layout/spans.ts';

export const classifyParty = createClassifier({
  neither: `SERVICIO AL CLIENTE, ATENCION AL CLIENTE, COPIA CLIENTE, COPIA DEL CLIENTE,
    ORIGINAL CLIENTE, ESTIMADO CLIENTE, NOMBRE COMERCIAL, CUSTOMER SERVICE, CUSTOMER SUPPORT`,
  issuer: 'EMISOR, PROVEEDOR, SUPLIDOR, SUPPLIER, SELLER, SOLD BY',
  buyer: `CLIENTE, CLI, CLTE, CTE, COMPRADOR, RECEPTOR, ADQUIRIENTE, FACTURADO A, FACTURAR A, VENDIDO A,
    SENORES, SENOR, SRES, RAZON SOCIAL, NOMBRE, ASEGURADO, CONTRATANTE, TITULAR, PACIENTE,
    CONSIGNATARIO, HUESPED, BILL TO, BILLED TO, SOLD TO, INVOICE TO, CUSTOMER`,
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

/** Whether the nearest heading at or above `span` introduces the buyer. */
export function isInBuyerBlock(rows: Row[], span: Span): boolean {
  const cells = [span, ...listCellsInColumn(rows, span, 'above', MAX_BLOCK_HEIGHT)];
  const parties = cells.map((cell) => classifyParty(getText(cell)));
  return parties.find((party) => party === 'issuer' || party === 'buyer') === 'buyer';
}
