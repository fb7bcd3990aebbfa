import { getTaxIdType, hasValidCheckDigit } from '@cuadre/core';
import { hasDecimalAmount } from '../layout/fold-text.ts';
import { createClassifier } from '../layout/keywords.ts';
import type { Row } from '../layout/rows.ts';
import {
  getLabelText,
  getLowestConfidence,
  isRecognized,
  listConfidences,
  matchSpans,
  type Span,
} from '../layout/spans.ts';
import { listDigitSubstitutions } from './digit-confusions.ts';
import { applyVerdict, CONFIDENCE } from './finding.ts';

export interface TaxIdCandidate {
  value: string;
  confidence: number;
  span: Span;
  isLabeled: boolean;
  isCorroborated?: boolean;
}

const classifyLabel = createClassifier({
  taxId: 'RNC, CEDULA, CED, CONTRIBUYENTE, IDENTIFICACION, ID FISCAL, TAX ID, NIF',
  other: `TEL, TELS, TELEFONO, FAX, CEL, WHATSAPP, NCF, FACTURA, FACT, PEDIDO, ORDEN, CUENTA, CTA,
    CODIGO, COD, AUTORIZACION, APROBACION, REFERENCIA, REF, TICKET, TRANSACCION, CONTRATO, POLIZA,
    LOTE, SERIE, TERMINAL, COMERCIO, AFILIADO, TARJETA, BANCO, RECIBO`,
  // This only keeps a company's name from being taken for "COMERCIO".
  none: 'COMERCIAL',
});
/** "RNC" with one letter misread or cut off, or joined to the word before it. */
const DAMAGED_RNC_LABEL =
  /(R\.?[NMHW]\.?[CGOE0(]|\b[A-Z]?NC|\bR[A-Z]?C|\bRN[A-Z]?)\W*(NO\W*)?$|RNC/;

const DIGIT_GROUPS = /\d+(?:(?: ?[.-] ?|[ ,:_·])\d+)*/g;
const PRINTED_SHAPE =
  /^(\d{9}|\d{11}|\d-\d\d-\d{5}-\d|\d{3}-\d{5}-\d|\d{3}-\d{3}-?\d{3}|\d{3}-\d{7}-\d)$/;
/** No other number is grouped like this, whatever words precede it. */
const FORMATTED_RNC = /^\d-?\d\d-\d{5}-\d(?![\d-])/;
/** What OCR reads for a slashed 0, a faint 7 and a faint 1. */
const DIGITS_BY_SIGN: Partial<Record<string, string>> = {
  E: '0',
  '@': '0',
  '/': '7',
  ':': '1',
  '·': '1',
};
/** Nine characters, of which one is such a sign. */
const DAMAGED_RNC = /(?<![\d/-])(?=[\dE@/:·]{9}(?![\d/:-]))\d{1,7}[E@/:·]\d{1,7}/g;
const UNFORMATTED_CEDULA = /^\d{11}$/;
const PHONE_NUMBER = /(?<![\d-])(1[ -]?)?\(?8[024]9\)?[ .-]?\d{3}[ .-]?\d{4}(?!\d)/g;
/** Companies start with 1, public and non-profit bodies with 4, and foreign persons with 5. */
const RNC_PREFIX = /^(1[0-3]|4[0-3]|5[0-3])/;
/** A wrong digit passes the check one time in ten, so very uncertain text still needs review. */
const MIN_CHECKED_CONFIDENCE = 0.4;
/** Some registered numbers fail the check, so a clearly printed number is never changed. */
const MAX_REPLACEABLE_CONFIDENCE = 0.98;

function isPlausibleTaxId(digits: string): boolean {
  return hasValidCheckDigit(digits) && (digits.length === 11 || RNC_PREFIX.test(digits));
}

function listRepairs(digits: string, span: Span): string[] {
  // A colon and a leading 1 are read as each other.
  if (digits.length === 8) return [`1${digits}`];
  if (digits.length === 10) return [digits.slice(1), digits.slice(0, -1)];
  // The number is joined to a date or a phone number.
  if (digits.length > 11) return [digits.slice(0, 9)];
  const isClear = getLowestConfidence(span) >= MAX_REPLACEABLE_CONFIDENCE;
  return isClear ? [] : listDigitSubstitutions(digits, listConfidences(span));
}

function getNumberText({ row, start, end }: Span): string {
  return row.numericText.slice(start, end);
}

function getDigits(span: Span): string {
  return getNumberText(span).replace(/\D/g, '');
}

/** A space, a comma or a colon may be inside the number or may end it. */
function listPrefixes(span: Span): Span[] {
  const ends = [...getNumberText(span).matchAll(/(?<=\d)([ ,:]|$)/g)];
  return ends.map(({ index }) => ({ ...span, end: span.start + index }));
}

function createCheckedCandidate(span: Span, isLabeled: boolean): TaxIdCandidate {
  const textConfidence = getLowestConfidence(span);
  // An invoice number after its prefix passes the check one time in ten.
  const isJoinedToWord = !isLabeled && /[A-Z]-?$/.test(span.row.text.slice(0, span.start));
  const rating = applyVerdict(textConfidence, {
    // Two stray characters turn an RNC into a cédula, unless dashes confirm the length.
    isCorroborated: !UNFORMATTED_CEDULA.test(getNumberText(span)),
    isContested: isJoinedToWord || textConfidence < MIN_CHECKED_CONFIDENCE,
  });
  return { value: getDigits(span), span, isLabeled, ...rating };
}

function repairNumber(span: Span, isLabeled: boolean): TaxIdCandidate | undefined {
  const value = isRecognized(span) && listRepairs(getDigits(span), span).find(isPlausibleTaxId);
  return value ? { value, confidence: CONFIDENCE.uncertain, span, isLabeled } : undefined;
}

function readLabeledNumber(prefixes: Span[]): TaxIdCandidate | undefined {
  const checkedSpan = prefixes.find((span) => isPlausibleTaxId(getDigits(span)));
  if (checkedSpan) return createCheckedCandidate(checkedSpan, true);

  for (const span of prefixes) {
    const digits = getDigits(span);
    const repaired = repairNumber(span, true);
    if (repaired) return repaired;
    const confidence = isRecognized(span)
      ? CONFIDENCE.ambiguous * getLowestConfidence(span)
      : CONFIDENCE.exact;
    if (getTaxIdType(digits)) return { value: digits, confidence, span, isLabeled: true };
  }
  return undefined;
}

function readUnlabeledNumber(prefixes: Span[]): TaxIdCandidate | undefined {
  const span = prefixes.find((prefix) => PRINTED_SHAPE.test(getNumberText(prefix)));
  if (!span) return undefined;
  if (!isPlausibleTaxId(getDigits(span))) {
    // Without a label, only its dashes show that a number which fails the check is a tax id.
    return getNumberText(span).includes('-') ? repairNumber(span, false) : undefined;
  }

  const isProductCode =
    UNFORMATTED_CEDULA.test(getNumberText(span)) || hasDecimalAmount(span.row.text);
  return isProductCode ? undefined : createCheckedCandidate(span, false);
}

function findLabel(rows: Row[], span: Span): ReturnType<typeof classifyLabel> {
  const labelText = getLabelText(rows, span);
  return DAMAGED_RNC_LABEL.test(labelText) ? 'taxId' : classifyLabel(labelText);
}

function readCandidate(rows: Row[], span: Span): TaxIdCandidate | undefined {
  const prefixes = listPrefixes(span);
  const label = findLabel(rows, span);
  if (label === 'other' && !FORMATTED_RNC.test(getNumberText(span))) return undefined;
  return label === 'taxId' ? readLabeledNumber(prefixes) : readUnlabeledNumber(prefixes);
}

function readDamagedRncs(rows: Row[], row: Row): TaxIdCandidate[] {
  if (row.page.source !== 'ocr') return [];
  return matchSpans(row, DAMAGED_RNC, row.numericText).flatMap(({ span }) => {
    const value = getNumberText(span).replace(/\D/, (sign) => DIGITS_BY_SIGN[sign] ?? sign);
    const label = findLabel(rows, span);
    if (label === 'other' || !isPlausibleTaxId(value)) return [];
    return [{ value, confidence: CONFIDENCE.uncertain, span, isLabeled: label === 'taxId' }];
  });
}

function maskPhoneNumbers(text: string): string {
  return text.replace(PHONE_NUMBER, (phoneNumber) => '#'.repeat(phoneNumber.length));
}

function findRowCandidates(rows: Row[], row: Row): TaxIdCandidate[] {
  const candidates = matchSpans(row, DIGIT_GROUPS, maskPhoneNumbers(row.numericText))
    .filter(({ span }) => getDigits(span).length >= 8)
    .flatMap(({ span }) => readCandidate(rows, span) ?? []);
  return candidates.length > 0 ? candidates : readDamagedRncs(rows, row);
}

export function findTaxIdCandidates(rows: Row[]): TaxIdCandidate[] {
  return rows.flatMap((row) => findRowCandidates(rows, row));
}
