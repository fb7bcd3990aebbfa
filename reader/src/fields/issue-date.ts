import { countDaysBetween, type Day } from '@cuadre/core';
import { createClassifier } from '../layout/keywords.ts';
import type { Row } from '../layout/rows.ts';
import { getHeadingText, getLeadingText, getLowestConfidence, type Span } from '../layout/spans.ts';
import { findDateCandidates, type DateCandidate } from './date-candidates.ts';
import { CONFIDENCE, rankByScore, sumWeights, type Findings } from './finding.ts';

type DateOrder = 'dayFirst' | 'monthFirst';

interface DateOptions {
  today?: Day;
  /** The order that is usual in the issuer's country. */
  defaultOrder?: DateOrder;
}

const classifyLabel = createClassifier({
  modified: 'MODIFICA, AFECTA, FACTURA ORIGINAL',
  unrelated: `VENCE, VENCIMIENTO, VENC, VCTO, VTO, FV, VALIDO, VALIDA, VALIDEZ, HASTA, DESDE, VIGENCIA,
    EXPIRA, CADUCA, LIMITE, ANTES DE, RES, RESOLUCION, DGII, ENTREGA, PERIODO, ANTERIOR, ULTIMO,
    PROXIMO, NACIMIENTO, LLEGADA, GARANTIA, LOTE, DUE, EXPIRES, PERIOD, DELIVERY, RENEWS`,
  secondary: 'FIRMA, IMPRESION, IMPRESO, IMP, RECIBIDO, PEDIDO, ORDEN, PAGO, CORTE, PAID, ORDER',
  issue: `EMISION, EMITIDO, EMITIDA, EXPEDICION, FECHA FACTURA, FECHA DE FACTURA, FECHA DE LA FACTURA,
    FACTURACION, INVOICE DATE, ISSUE, ISSUED`,
  date: 'FECHA, FEC, FCH, DATE, DIA',
});

interface LabeledDate {
  value: Day;
  span: Span;
  label: ReturnType<typeof classifyLabel>;
  isDamaged: boolean;
  /** Whether the day and the month may be the other way round. */
  isOrderUncertain: boolean;
}

const LABEL_SCORES = { issue: 4, date: 3, secondary: 0, unrelated: -6, modified: -6, none: 0.5 };
const WEIGHTS = {
  hasTime: 1.5,
  isRepeated: 1,
  isDamaged: -1.5,
  /** NCF sequences expire on the last day of a year. */
  isYearEnd: -2.5,
  isFuture: -2.5,
  isLongBeforeOthers: -1.5,
};
const MIN_SCORE_MARGIN = 1.5;
const MAX_PLAUSIBLE_AGE_DAYS = 3 * 365;
const TIME = /^\W{0,3}(HORA\W*)?\d\d?[:.]\d\d/;

function getLabel(rows: Row[], span: Span): LabeledDate['label'] {
  return classifyLabel(getLeadingText(span)) ?? classifyLabel(getHeadingText(rows, span));
}

/** A date such as 25/12/2026 shows the order that the document uses. */
function inferOrder(candidates: DateCandidate[]): DateOrder | undefined {
  const wholeDates = candidates.filter(({ isDamaged }) => !isDamaged);
  if (wholeDates.some(({ monthFirst }) => monthFirst === null)) return 'dayFirst';
  return wholeDates.some(({ dayFirst }) => dayFirst === null) ? 'monthFirst' : undefined;
}

function labelDates(rows: Row[], { today, defaultOrder = 'dayFirst' }: DateOptions): LabeledDate[] {
  const candidates = findDateCandidates(rows);
  const order = inferOrder(candidates) ?? defaultOrder;
  return candidates.flatMap((candidate) => {
    const { span, isDamaged, dayFirst, monthFirst } = candidate;
    const readings = [candidate[order], dayFirst, monthFirst].filter((day) => day !== null);
    const value = readings.find((day) => !today || day <= today) ?? readings[0];
    if (!value) return [];
    const isOrderUncertain = value !== (candidate[defaultOrder] ?? value);
    return [{ value, span, isDamaged, isOrderUncertain, label: getLabel(rows, span) }];
  });
}

function isRepeated(date: LabeledDate, dates: LabeledDate[]): boolean {
  return dates.some(({ value, span }) => value === date.value && span !== date.span);
}

function getFeatures(
  date: LabeledDate,
  dates: LabeledDate[],
  today?: Day,
): Record<keyof typeof WEIGHTS, boolean> {
  const { value, span } = date;
  const otherDays = [...dates.filter(({ isDamaged }) => !isDamaged).map((other) => other.value)];
  return {
    hasTime: TIME.test(span.row.numericText.slice(span.end)),
    isRepeated: isRepeated(date, dates),
    isDamaged: date.isDamaged,
    isYearEnd: value.endsWith('-12-31'),
    isFuture: today !== undefined && value > today,
    isLongBeforeOthers: otherDays.some(
      (day) => countDaysBetween(value, day) > MAX_PLAUSIBLE_AGE_DAYS,
    ),
  };
}

/** A statement lists many dates. Its own are among the first. */
const MAX_DATE_COUNT = 40;

export function findDates(
  rows: Row[],
  options: DateOptions,
): Pick<Findings, 'issueDate' | 'modifiedIssueDate'> {
  const dates = labelDates(rows, options).slice(0, MAX_DATE_COUNT);
  const ranking = rankByScore(
    dates.map((date) => {
      const features = getFeatures(date, dates, options.today);
      const score =
        LABEL_SCORES[date.label ?? 'none'] +
        sumWeights(WEIGHTS, { ...features, isYearEnd: features.isYearEnd && !features.hasTime });
      return { ...date, features, score, confidence: getLowestConfidence(date.span) };
    }),
  );
  const modifiedIssueDate = ranking.find(({ label }) => label === 'modified');
  const [best] = ranking;
  if (!best || best.score < 0) return { modifiedIssueDate };

  const rival = ranking.find(({ value }) => value !== best.value);
  const isAmbiguous =
    (rival !== undefined && best.score - rival.score < MIN_SCORE_MARGIN) ||
    best.isOrderUncertain ||
    best.features.isFuture ||
    best.features.isLongBeforeOthers ||
    ((best.isDamaged || best.label === 'secondary' || best.score < 1) && !best.features.isRepeated);
  const confidence = Math.min(
    Math.max(best.confidence, best.features.isRepeated ? CONFIDENCE.corroborated : 0),
    isAmbiguous ? CONFIDENCE.ambiguous : 1,
  );
  return { issueDate: { ...best, confidence }, modifiedIssueDate };
}
