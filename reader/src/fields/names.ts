import { LIMITS, sanitizeText } from '@cuadre/core';
import { countLetters, hasDecimalAmount } from '../layout/fold-text.ts';
import { createClassifier } from '../layout/keywords.ts';
import type { Row } from '../layout/rows.ts';
import {
  getCell,
  getColumnOverlap,
  getDistanceBelow,
  getLineHeight,
  getLowestConfidence,
  getPrintedText,
  getText,
  listCells,
  listCellsInColumn,
  type Span,
} from '../layout/spans.ts';
import { CONFIDENCE, rankByScore, sumWeights, type Finding, type Findings } from './finding.ts';
import { classifyHeading, classifyParty, extendOverLabel, isInBuyerBlock } from './party-labels.ts';

const classifyLine = createClassifier({
  other: `RNC, NCF, NIF, TEL, TELEFONO, FAX, EMAIL, WWW, COM, AV, AVE, AVENIDA, CALLE, CARRETERA, AUTOPISTA,
    ESQ, KM, ENSANCHE, SANTO DOMINGO, REPUBLICA DOMINICANA, REP DOM, DIRECCION, DIR, SUCURSAL, FACTURA,
    COMPROBANTE, CREDITO, CONTADO, CONSUMIDOR, FECHA, HORA, VALIDO, VENCE, VENCIMIENTO, DGII, ORIGINAL, COPIA,
    PAGINA, CODIGO, VENDEDOR, CAJERO, GRACIAS, BIENVENIDO, DESCRIPCION, PRECIO, UNIDAD, ITBIS, TOTAL, INVOICE, RECEIPT, PAGE,
    DATE, STREET, PHONE, PAID`,
  trade: `SUPERMERCADO, HIPERMERCADO, MARKET, COLMADO, FERRETERIA, FARMACIA, RESTAURANT, CAFETERIA, ESTACION,
    ALMACEN, COMERCIAL, DISTRIBUIDORA, IMPORTADORA, INVERSIONES, GRUPO, TIENDA, PAPELERIA, REPUESTOS,
    SEGUROS, BANCO, HOTEL, CLINICA, LABORATORIO, COMPANIA`,
  // This only keeps a similar word from being taken for "CALLE".
  none: 'VALLE',
});

const LEGAL_FORM =
  /(S\.? ?R\.? ?[LI1]|[ ,]S[A-Z]L|,? SR|E\.?I\.?R\.?L|[ ,](S\.? ?A\.?(S| DE C\.?V)?|C\.? ?(POR|X) ?A|S\.?L\.?U?|INC|LLC|LTDA?|LIMITED|CORP(ORATION)?|GMBH|B\.?V))\.?$/;
/** A label, and the customer number that may follow it. */
const NAME_LABEL = /^([^:]{0,32}:|(NOMBRE|RAZON SOCIAL|CLIENTE|SENORES)\b\.?) *(\d+ ?- ?)?/;
const CONTACT_DETAILS = /[\s|·•,(-]+(R\.?N\.?C|TELS?)\W*\d.*$|(?<=.{8}) ?[·•].*$/;
const BRANCH_PHONE = /\d{3}-\d{4}$/;
/** A line that ends like this continues on the next one. */
const TRAILING_CONNECTIVE = / (DE|DEL|LA|LAS|LOS|Y|&)$/;

const WEIGHTS = {
  hasLegalForm: 3,
  hasTradeWord: 1.5,
  hasSeveralWords: 1,
  isFirst: 1.4,
  isTallest: 0.5,
  taxIdProximity: 2.5,
  isLegalNameOfBranch: 2.5,
  textConfidence: 1,
};
const MIN_SCORE = 2.4;
const MIN_CERTAIN_SCORE = 4.5;
const LETTERHEAD_ROW_COUNT = 12;
const MAX_NAME_ROW_DISTANCE = 3;
/** In line heights. A cell further to the right belongs to another column. */
const MAX_LABEL_GAP = 9;
const MIN_NAME_LETTER_COUNT = 4;

function isPossibleName(span: Span): boolean {
  const text = getText(span);
  if (countLetters(text) < MIN_NAME_LETTER_COUNT || /[:@!]/.test(text)) return false;
  if (LEGAL_FORM.test(text)) return true;
  // "Suplidora" starts many names, and resembles the heading "Suplidor".
  const isHeading = classifyHeading(text.replace(/^(SUPLI|PROVEE)DORA/, '')) !== undefined;
  return !/\d{2}|#/.test(text) && classifyLine(text) !== 'other' && !isHeading;
}

function removeLabel(cell: Span): Span {
  return { ...cell, start: cell.start + (NAME_LABEL.exec(getText(cell))?.[0].length ?? 0) };
}

function removeContactDetails(cell: Span): Span {
  return { ...cell, end: cell.end - (CONTACT_DETAILS.exec(getText(cell))?.[0].length ?? 0) };
}

function createNameFinding(span: Span, isCertain: boolean): Finding {
  const confidence = Math.min(getLowestConfidence(span), isCertain ? 1 : CONFIDENCE.ambiguous);
  return { value: sanitizeText(getPrintedText(span), LIMITS.nameLength), confidence, span };
}

/** The name follows its label in the same cell, in the next cell or on the next line. */
function listLabeledNames(rows: Row[], label: Span): Span[] {
  const inlineName = removeLabel(label);
  if (inlineName.start > label.start && inlineName.start < label.end) return [inlineName];
  const nextCell = listCells(label.row)
    .filter((cell) => cell.start > label.end && getColumnOverlap(label, cell) > -MAX_LABEL_GAP)
    .slice(0, 1);
  const cellsBelow = listCellsInColumn(rows, label, 'below').slice(0, 1);
  return getText(label).endsWith(':') ? [...nextCell, ...cellsBelow] : [...cellsBelow, ...nextCell];
}

function isBuyerLabel(cell: Span, taxId: Span | undefined): boolean {
  const party = classifyHeading(getText(cell).replace(/(?<=:).*/, ''));
  const rowDistance = Math.abs(cell.row.index - (taxId?.row.index ?? Infinity));
  return party === 'buyer' || (party === 'name' && rowDistance <= MAX_NAME_ROW_DISTANCE);
}

export function findBuyerName(
  rows: Row[],
  { issuerTaxId, buyerTaxId, total }: Findings,
): Finding | undefined {
  const labeledName = rows
    .slice(0, total?.span?.row.index)
    .flatMap(listCells)
    .filter((cell) => isBuyerLabel(cell, buyerTaxId?.span))
    .flatMap((label) => listLabeledNames(rows, label))
    .find(isPossibleName);
  if (labeledName) return createNameFinding(labeledName, true);
  if (!buyerTaxId?.span) return undefined;

  const taxIdCell = extendOverLabel(buyerTaxId.span);
  const issuerRowIndex = issuerTaxId?.span?.row.index ?? Infinity;
  const cellsAbove = listCellsInColumn(rows, taxIdCell, 'above').filter(
    ({ row }) => row.index > issuerRowIndex || issuerRowIndex >= taxIdCell.row.index,
  );
  const adjacentName = [
    ...listCellsInColumn(rows, taxIdCell, 'below').slice(0, 1),
    ...cellsAbove.slice(0, 1),
    // An address may lie between the name and the tax id.
    ...cellsAbove.filter((cell) => cell.row.index > 0 && LEGAL_FORM.test(getText(cell))),
  ].find(isPossibleName);
  return adjacentName && createNameFinding(adjacentName, LEGAL_FORM.test(getText(adjacentName)));
}

function listLetterheadNames(
  rows: Row[],
  { issuerTaxId, buyerTaxId, buyerName }: Findings,
): Span[] {
  const buyerRowIndex = (buyerName?.span ?? buyerTaxId?.span)?.row.index ?? Infinity;
  const lastRowIndex = Math.max(LETTERHEAD_ROW_COUNT, (issuerTaxId?.span?.row.index ?? 0) + 1);
  return rows
    .slice(0, Math.min(lastRowIndex, buyerRowIndex, 2 * LETTERHEAD_ROW_COUNT) + 1)
    .filter(({ text }) => !hasDecimalAmount(text))
    .flatMap(listCells)
    .map(removeContactDetails)
    .map((cell) =>
      ['issuer', 'name'].includes(classifyParty(getText(cell)) ?? '') ? removeLabel(cell) : cell,
    )
    .filter((span) => isPossibleName(span) && getPrintedText(span).trim() !== buyerName?.value)
    .filter((span) => !isInBuyerBlock(rows, span));
}

/** From 1 for the line above the tax id, down toward 0 for distant ones. */
function getTaxIdProximity(name: Span, taxId: Span | undefined): number {
  if (!taxId || getColumnOverlap(name, getCell(taxId)) < -1) return 0;
  const rowCount = taxId.row.index - name.row.index;
  return rowCount < 0 ? 0 : 1 / Math.sqrt(Math.max(1, rowCount));
}

/** A chain prints the branch and its phone number first, then the legal name over the tax id. */
function isLegalNameOfBranch(rows: Row[], name: Span, taxId: Span | undefined): boolean {
  const { index } = name.row;
  return (
    taxId?.row.index === index + 1 &&
    /^[^,]+ [^,]+$/.test(getText(name)) &&
    BRANCH_PHONE.test(rows[index - 1]?.text ?? '')
  );
}

function continuesName(first: Span, second: Span): boolean {
  return (
    TRAILING_CONNECTIVE.test(getText(first)) &&
    getColumnOverlap(first, second) > 0 &&
    Math.round(getDistanceBelow(first, second)) === 1
  );
}

function joinWrappedName(names: Span[], span: Span): Finding | undefined {
  const lines = names.filter(
    (line) => line === span || continuesName(line, span) || continuesName(span, line),
  );
  if (lines.length === 1) return undefined;
  const value = sanitizeText(lines.map(getPrintedText).join(' '), LIMITS.nameLength);
  return { ...createNameFinding(span, false), value };
}

export function findIssuerName(rows: Row[], findings: Findings): Finding | undefined {
  const names = listLetterheadNames(rows, findings);
  const maxHeight = Math.max(...names.map(getLineHeight));
  const [best] = rankByScore(
    names.map((span) => {
      const text = getText(span);
      const textConfidence = getLowestConfidence(span);
      const score = sumWeights(WEIGHTS, {
        hasLegalForm: LEGAL_FORM.test(text),
        hasTradeWord: classifyLine(text) === 'trade',
        hasSeveralWords: text.includes(' '),
        // A logo is first and tall too, but it is read badly.
        isFirst: span.row.index === 0 && textConfidence,
        isTallest: getLineHeight(span) === maxHeight && textConfidence,
        taxIdProximity: getTaxIdProximity(span, findings.issuerTaxId?.span),
        isLegalNameOfBranch: isLegalNameOfBranch(rows, span, findings.issuerTaxId?.span),
        textConfidence,
      });
      return { span, score };
    }),
  );
  if (!best || best.score < MIN_SCORE) return undefined;
  // Another line between the name and the tax id may be the rest of the name, or the legal name.
  const hasRival = names.some(
    ({ row }) =>
      row.index > best.span.row.index && row.index < (findings.issuerTaxId?.span?.row.index ?? 0),
  );
  const isCertain =
    best.score >= MIN_CERTAIN_SCORE && (LEGAL_FORM.test(getText(best.span)) || !hasRival);
  return joinWrappedName(names, best.span) ?? createNameFinding(best.span, isCertain);
}

/** The first name with a legal form, wherever it is. Foreign suppliers often sign at the foot. */
export function findCompanyName(rows: Row[], buyerName: string | undefined): Finding | undefined {
  const span = rows
    .flatMap(listCells)
    .filter((cell) => LEGAL_FORM.test(getText(cell)) && isPossibleName(cell))
    .find((cell) => getPrintedText(cell) !== buyerName && !isInBuyerBlock(rows, cell));
  return span && createNameFinding(span, false);
}
