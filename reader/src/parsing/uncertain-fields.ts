import { classifyAmountLabel, TOTALS_ROLES } from '../amounts/amount-roles.ts';
import { CONFIDENCE, omitAbsent, type FieldName, type Findings } from '../fields/finding.ts';
import type { ReadOptions } from '../invoice-reader.ts';
import { countLetters, foldText, hasDecimalAmount } from '../layout/fold-text.ts';
import { buildRows, type Row } from '../layout/rows.ts';
import { getText, listCells, listSegments, matchSpans, type Span } from '../layout/spans.ts';
import type { TextSegment } from '../page-text.ts';
import { listKeyFields } from './create-reading.ts';
import type { Pass } from './pass.ts';

const TAX_ID_REMNANT = /R\.?N\.?C\W*\w+|\b[A-Z]*\d[\dA-Z-]{6,11}\d\b/g;
/** What may be left of a field that was too damaged to be parsed. */
const REMNANT_PATTERNS: Partial<Record<FieldName, RegExp>> = {
  issuerTaxId: TAX_ID_REMNANT,
  buyerTaxId: TAX_ID_REMNANT,
  ncf: /N\.?C\.?F\W*\w+|[BE8][0O3]\w{7,}|\w{2,}[0O]{3}\w{2,}/g,
  issueDate: /FECHA[^\d]*\w+|\w\/\w{1,4}\/\w|\d\/\d{3,}|\d\W?20[23]\d/g,
};
const MAX_REMNANT_COUNT = 3;
const MAX_AMOUNT_COUNT = 6;
/** More letters make a sentence, such as the legend of the ITBIS rates. */
const MAX_LABEL_LETTER_COUNT = 20;

/** The key fields that are missing or need review. */
export function listUncertainFields({ findings }: Pass, options: ReadOptions): FieldName[] {
  const names: FieldName[] = [...listKeyFields(options), 'itbis'];
  // The subtotal is trusted only if nothing suggests an ITBIS that was not read.
  const isUntaxed = !findings.itbis && (findings.subtotal?.confidence ?? 0) >= CONFIDENCE.trusted;
  return names
    .filter((name) => (findings[name]?.confidence ?? 0) < CONFIDENCE.trusted)
    .filter((name) => name !== 'itbis' || !isUntaxed);
}

/** The cell that starts with a label of the totals, and the rest of its row. */
function listTotalsSegments(rows: Row[]): TextSegment[] {
  return rows
    .flatMap(listCells)
    .filter((cell) => TOTALS_ROLES.includes(classifyAmountLabel(getText(cell))))
    .flatMap((cell) => listSegments({ ...cell, end: cell.row.text.length }))
    .filter(({ text }) => /\d/.test(text) && countLetters(foldText(text)) <= MAX_LABEL_LETTER_COUNT)
    .slice(-MAX_AMOUNT_COUNT);
}

function listRemnantSegments(rows: Row[], findings: Findings, name: FieldName): TextSegment[] {
  const pattern = REMNANT_PATTERNS[name];
  if (!pattern) return [];
  const usedSpans = Object.values(omitAbsent(findings)).flatMap(({ span }) => span ?? []);
  const isUsed = ({ row, start, end }: Span): boolean =>
    usedSpans.some((used) => used.row.index === row.index && used.start < end && used.end > start);
  return rows
    .filter(({ text }) => !hasDecimalAmount(text) && !text.startsWith('TEL'))
    .flatMap((row) => matchSpans(row, pattern))
    .filter(({ span }) => !isUsed(span))
    .flatMap(({ span }) => listSegments(span).slice(-1))
    .slice(0, MAX_REMNANT_COUNT);
}

/** The segments that the fields in `names` were read from, or may be hiding in. */
export function listUncertainSegments(
  { texts, findings }: Pass,
  names: FieldName[],
): TextSegment[] {
  if (names.length === 0) return [];
  const rows = buildRows(texts);
  return names.flatMap((name) => {
    const span = findings[name]?.span;
    const segments = span ? listSegments(span) : listRemnantSegments(rows, findings, name);
    return name === 'total' || name === 'itbis'
      ? [...segments, ...listTotalsSegments(rows)]
      : segments;
  });
}

/** Whether a key field is missing from what is otherwise an invoice. */
export function mayHaveMissedLines({ findings, notices }: Pass, options: ReadOptions): boolean {
  const keyFields = listKeyFields(options);
  const missingCount = keyFields.filter((name) => !findings[name]).length;
  const isInformalReceipt = notices.includes('notFiscalDocument') && findings.total !== undefined;
  return missingCount > 0 && missingCount < keyFields.length && !isInformalReceipt;
}

export function hasGarbledName({ findings: { issuerName } }: Pass): boolean {
  return issuerName !== undefined && issuerName.confidence < CONFIDENCE.ambiguous;
}
