import { findNcfTypeDefinition } from '@cuadre/core';
import { DIGIT_LOOKALIKES } from '../layout/fold-text.ts';
import { createClassifier } from '../layout/keywords.ts';
import type { Row } from '../layout/rows.ts';
import {
  getLabelText,
  getText,
  isRecognized,
  listConfidences,
  matchSpans,
  type Span,
} from '../layout/spans.ts';
import { CONFIDENCE } from './finding.ts';
import { readNcfNumber } from './ncf-number.ts';

const classifyLabel = createClassifier({
  modified:
    'MODIFICA, AFECTA, APLICA A, REFERENCIA, NCF ORIGINAL, FACTURA ORIGINAL, ORIGEN, NCF MOD',
  ncf: 'NCF, ENCF, ECF, NFC, NCE, MCF, NOF, NOE, NCP, NCT, CF, NF, NC, COMPROBANTE, SECUENCIA, FISCAL',
  other: 'NIF, RNC, TEL, TELEFONO, CEDULA, CODIGO, CUENTA, SERIAL, LOTE',
});

export interface NcfCandidate {
  value: string;
  confidence: number;
  span: Span;
  label: ReturnType<typeof classifyLabel>;
  hasSeriesLetter: boolean;
  /** Whether a digit was added, dropped or guessed. */
  isRepaired: boolean;
}

/** Every type of series B starts with 0 or 1, and every type of series E with 3 or 4. */
const SERIES = [
  {
    letter: 'B',
    lookalikes: '80369REPDH',
    digitCount: 10,
    misreadDigit: /^[689]/,
    firstDigit: '0',
  },
  { letter: 'E', lookalikes: 'FCB€86L', digitCount: 12, misreadDigit: /^[589]/, firstDigit: '3' },
];
type Series = (typeof SERIES)[number];

/** The lookahead finds overlapping matches, since padding may hide where the NCF starts. */
const NCF_START = new RegExp(
  `(?=(?<body>.(?:(?:[\\s.-]{0,2}| - ):?[\\d${DIGIT_LOOKALIKES}]){8,20}))`,
  'g',
);
/** Issued until April 2018. */
const LEGACY_NCF = /[AP]\d{18}(?!\d)/g;
/** Without a letter or a label, only these types and leading zeros tell an NCF from a barcode. */
const TYPICAL_START = /^[A-Z1-9](0[12]|3[12])00/;
/** Sequences count up from 1, so a 6, 8 or 9 among their leading zeros is a misread zero. */
const SLASHED_ZERO = /(?<=^\d\d)[689](?=0)|(?<=^\d\d0{1,3})[689](?=00\d\d)/;
const MIN_SURE_DIGIT_CONFIDENCE = 0.99;

function getLabel(rows: Row[], span: Span): NcfCandidate['label'] {
  const paddingStart = span.row.text.slice(0, span.start).replace(/[0O]{3,}$/, '').length;
  return classifyLabel(getLabelText(rows, { ...span, start: paddingStart }));
}

/** The first character is the series letter, one that OCR reads for it, or the gap it left. */
function classifyStart(
  { row, start }: Span,
  series: Series,
): 'letter' | 'lookalike' | 'gap' | undefined {
  const character = row.text.charAt(start);
  if (character === series.letter) return 'letter';
  if (row.page.source !== 'ocr' || /[1-9]\d*$/.test(row.text.slice(0, start))) return undefined;
  if (series.lookalikes.includes(character)) return 'lookalike';
  return /[\s:.]/.test(character) ? 'gap' : undefined;
}

/** Corrects the digits that an NCF cannot, or hardly ever does, have in their position. */
function correctDigits(digits: string, span: Span, series: Series): string {
  const confidences = listConfidences(span).slice(1);
  return digits
    .replace(series.misreadDigit, series.firstDigit)
    .replace(SLASHED_ZERO, (digit, index: number) =>
      (confidences[index] ?? 1) < MIN_SURE_DIGIT_CONFIDENCE ? '0' : digit,
    );
}

function readCandidate(rows: Row[], body: Span, series: Series): NcfCandidate | undefined {
  const { row, start, end } = body;
  const startKind = classifyStart(body, series);
  if (!startKind) return undefined;
  const number = readNcfNumber(getText(body).slice(1), row.text.slice(end), series.digitCount);
  if (!number) return undefined;

  const span = { row, start, end: start + 1 + number.textLength };
  const digits = isRecognized(span) ? correctDigits(number.digits, span, series) : number.digits;
  const value = series.letter + digits;
  if (!findNcfTypeDefinition(value)) return undefined;

  const label = getLabel(rows, span);
  const isLabeled = label === 'ncf' || label === 'modified';
  const hasSeriesLetter = startKind === 'letter';
  const isTypical = !label && !number.isRepaired && TYPICAL_START.test(getText(span));
  const hasPrintedStart = getText(span)
    .replaceAll('O', '0')
    .replace(/\W/g, '')
    .startsWith(value.slice(0, 2));
  if (!isLabeled && !hasPrintedStart && !isTypical) return undefined;

  const isRepaired = number.isRepaired || digits !== number.digits;
  // The series and the first digit of the type follow from the shape.
  const confidences = listConfidences(span).slice(2, value.length);
  const isUncertain = isRepaired || (isRecognized(span) && SLASHED_ZERO.test(digits));
  const confidence = Math.min(isUncertain ? CONFIDENCE.uncertain : 1, ...confidences);
  return { value, confidence, span, label, hasSeriesLetter, isRepaired };
}

function findRowCandidates(rows: Row[], row: Row): NcfCandidate[] {
  const bodies = matchSpans(row, NCF_START).map(({ span, groups: { body = '' } }) => ({
    ...span,
    end: span.start + body.length,
  }));
  const legacyCandidates = matchSpans(row, LEGACY_NCF, row.numericText).map(({ span }) => ({
    value: row.numericText.slice(span.start, span.end),
    confidence: CONFIDENCE.ambiguous,
    span,
    label: getLabel(rows, span),
    hasSeriesLetter: true,
    isRepaired: false,
  }));
  return [
    ...bodies.flatMap((body) =>
      SERIES.flatMap((series) => readCandidate(rows, body, series) ?? []),
    ),
    ...legacyCandidates,
  ];
}

export function findNcfCandidates(rows: Row[]): NcfCandidate[] {
  return rows.flatMap((row) => findRowCandidates(rows, row));
}
