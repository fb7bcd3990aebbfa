import { findNcfTypeDefinition } from '@cuadre/core';
import { convertToDigits, DIGIT_LOOKALIKES } from '../layout/fold-text.ts';
import { createClassifier } from '../layout/keywords.ts';
import type { Row } from '../layout/rows.ts';
import {
  getLabelText,
  isRecognized,
  listConfidences,
  matchSpans,
  type Span,
} from '../layout/spans.ts';
import { CONFIDENCE } from './finding.ts';

export const classifyNcfLabel = createClassifier({
  modified:
    'MODIFICA, AFECTA, APLICA A, REFERENCIA, NCF ORIGINAL, FACTURA ORIGINAL, ORIGEN, NCF MOD',
  ncf: `NCF, ENCF, ECF, NFC, NCE, MCF, HCF, NGF, NOF, NCP, CF, COMPROBANTE, SECUENCIA, FISCAL`,
  other: 'NIF, RNC, TEL, TELEFONO, CEDULA, CODIGO, CUENTA, SERIAL, LOTE',
});

export interface NcfCandidate {
  value: string;
  confidence: number;
  span: Span;
  label: ReturnType<typeof classifyNcfLabel>;
  /** Whether digits were added, dropped or changed to give `value` its shape. */
  isRepaired: boolean;
}

const SERIES = [
  { letter: 'B', lookalikes: '8368REPDH', digitCount: 10 },
  { letter: 'E', lookalikes: 'FCB€86L', digitCount: 12 },
];
type Series = (typeof SERIES)[number];

const DIGIT = `[\\d${DIGIT_LOOKALIKES}]`;
/** The lookahead finds overlapping matches, since padding may hide where the NCF starts. */
const NCF_START = new RegExp(`(?=(?<body>[A-Z\\d€](?:[ .\t-]{0,2}${DIGIT}){8,20}))`, 'g');
const MAX_LOST_ZERO_COUNT = 2;
const MIN_REAL_DIGIT_COUNT = 4;
const TYPE_LENGTH = 2;

/** OCR miscounts the zeros that start a sequence. Returns undefined if no such run explains it. */
function resizeZeroRun(digits: string, digitCount: number): string | undefined {
  const sequence = digits.slice(TYPE_LENGTH);
  if (Math.abs(digits.length - digitCount) > MAX_LOST_ZERO_COUNT) return undefined;
  if (!sequence.startsWith('00')) return undefined;
  const resizedSequence = sequence.replace(/^0+/, '').padStart(digitCount - TYPE_LENGTH, '0');
  return digits.slice(0, TYPE_LENGTH) + resizedSequence;
}

/** Each way to end the number that starts `text`: at a separator, a letter or a joined date. */
function listNumberTexts(text: string, followingText: string): string[] {
  const ends = [...text.matchAll(/(?<=[^ .\t-])(?:[ .\t-]|$)|(?<=\d)(?=[A-Z]+(?![A-Z\d]))/g)];
  const numberTexts = ends.map(({ index }) => text.slice(0, index));
  return followingText.startsWith('/') ? [text.slice(0, -2), ...numberTexts] : numberTexts;
}

interface NcfNumber {
  digits: string;
  textLength: number;
  isRepaired: boolean;
}

function readNumber(numberTexts: string[], digitCount: number): NcfNumber | undefined {
  const numbers = numberTexts
    .filter((text) => text.replace(/\D/g, '').length >= MIN_REAL_DIGIT_COUNT)
    .map((text) => ({ digits: convertToDigits(text).replace(/\D/g, ''), textLength: text.length }));
  const paddedNumber = new RegExp(`^\\d{${digitCount}}(0{3}\\d*|\\d{1,3}0{4,})?$`);
  const whole = numbers.find(({ digits }) => paddedNumber.test(digits));
  if (whole) return { ...whole, digits: whole.digits.slice(0, digitCount), isRepaired: false };

  return numbers
    .map((number) => ({ ...number, digits: resizeZeroRun(number.digits, digitCount) ?? '' }))
    .map((number) => ({ ...number, isRepaired: true }))
    .findLast(({ digits }) => digits.length === digitCount);
}

function readCandidate(rows: Row[], body: Span, series: Series): NcfCandidate | undefined {
  const { row, start, end } = body;
  const firstCharacter = row.text.charAt(start);
  const hasSeriesLetter = firstCharacter === series.letter;
  if (!hasSeriesLetter && !series.lookalikes.includes(firstCharacter)) return undefined;
  if (!hasSeriesLetter && /[1-9]\d*$/.test(row.text.slice(0, start))) return undefined;

  const numberTexts = listNumberTexts(row.text.slice(start + 1, end), row.text.slice(end));
  const number = readNumber(numberTexts, series.digitCount);
  if (!number) return undefined;
  const span = { row, start, end: start + 1 + number.textLength };
  const label = classifyNcfLabel(getLabelText(rows, extendOverPadding(span)));

  const readValue = series.letter + number.digits;
  const value = label === 'ncf' ? repairType(readValue) : readValue;
  const isRepaired = number.isRepaired || value !== readValue;
  if (!findNcfTypeDefinition(value)) return undefined;
  if ((isRepaired || !hasSeriesLetter) && !isRecognized(span)) return undefined;
  // Without its letter or its label, only the leading zeros tell an NCF from a product code.
  const isLabeled = label === 'ncf' || label === 'modified';
  if (!hasSeriesLetter && !isLabeled && (isRepaired || label || !/^.(0[12]|3[12])00/.test(value))) {
    return undefined;
  }

  // The series and the first digit of the type follow from the shape.
  const confidences = listConfidences(span).slice(2, 1 + series.digitCount);
  const confidence = Math.min(isRepaired ? CONFIDENCE.doubtful : 1, ...confidences);
  return { value, confidence, span, label, isRepaired };
}

function extendOverPadding(span: Span): Span {
  return { ...span, start: span.row.text.slice(0, span.start).replace(/[0O]{3,}$/, '').length };
}

/** Every type of series B starts with 0 or 1, and of series E with 3 or 4. */
function repairType(ncf: string): string {
  return ncf.replace(/^B[689]/, 'B0').replace(/^E[589]/, 'E3');
}

export function findNcfCandidates(rows: Row[]): NcfCandidate[] {
  return rows
    .flatMap((row) => matchSpans(row, NCF_START))
    .flatMap(({ span, groups: { body = '' } }) =>
      SERIES.flatMap(
        (series) => readCandidate(rows, { ...span, end: span.start + body.length }, series) ?? [],
      ),
    );
}
