import { countDaysBetween, type Day } from '@cuadre/core';
import { hasDecimalAmount } from '../layout/fold-text.ts';
import { createClassifier } from '../layout/keywords.ts';
import type { Row } from '../layout/rows.ts';
import {
  getHeadingText,
  getLeadingText,
  getLowestConfidence,
  getText,
  isRecognized,
  type Span,
} from '../layout/spans.ts';
import { findDateCandidates, type DateCandidate } from './date-candidates.ts';
import { applyVerdict, rankByScore, sumWeights, type Findings } from './finding.ts';

type DateOrder = 'dayFirst' | 'monthFirst';

interface DateOptions {
  today?: Day;
  /** The order that is usual in the issuer's country. */
  defaultOrder?: DateOrder;
}

const classifyLabel = createClassifier({
  modified: 'MODIFICA, AFECTA, FACTURA ORIGINAL',
  unrelated: `VENCE, VENCIMIENTO, VENC, VCTO, VTO, FV, VALIDO, VALIDA, VALIDEZ, HASTA, DESDE, VIGENCIA,
    EXPIRA, CADUCA, LIMITE, ANTES DE, RES, RES DGII, RESOLUCION, ENTREGA, PERIODO, ANTERIOR, ULTIMO,
    PROXIMO, NACIMIENTO, LLEGADA, GARANTIA, LOTE, DUE, EXPIRES, PERIOD, DELIVERY, RENEWS`,
  secondary: 'FIRMA, IMPRESION, IMPRESO, IMP, RECIBIDO, PEDIDO, ORDEN, PAGO, CORTE, PAID, ORDER',
  issue: `EMISION, EMITIDO, EMITIDA, EXPEDICION, FECHA FACTURA, FECHA DE FACTURA, FECHA DE LA FACTURA,
    INVOICE DATE, ISSUE, ISSUED`,
  date: 'FECHA, FEC, FCH, DATE, DIA, MES, ANO',
  // These only keep similar words from being taken for an expiry.
  none: 'VALIDO PARA, VALIDA PARA, VENDE',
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
  followsTimestamp: -0.6,
  isBesideAmount: -1.5,
  isRepeated: 1,
  isDamaged: -0.8,
  /** Bare digits may as well be an invoice number. */
  hasNoSeparator: -0.8,
  /** NCF sequences expire on the last day of a year. */
  isYearEnd: -2.5,
  isFuture: -2.5,
  isLongBeforeOthers: -1.5,
};
type DateFeatures = Record<keyof typeof WEIGHTS, boolean>;

interface ScoredDate extends LabeledDate {
  features: DateFeatures;
  confidence: number;
  score: number;
}

const MIN_SCORE = 0.2;
const MIN_CLEAR_SCORE = 2;
const MIN_SCORE_MARGIN = 1.4;
const MAX_PLAUSIBLE_AGE_DAYS = 3 * 365;
const YEAR_END = '-12-31';
const TIME = /^\W{0,3}(HORA\W*)?\d\d?(:\d\d|\.\d\d\.\d\d)/;

function isFollowedByTime({ row, end }: Span): boolean {
  return TIME.test(row.numericText.slice(end));
}

function getLabel(rows: Row[], span: Span): LabeledDate['label'] {
  // A timestamp stands by itself, so the line above it is no heading.
  const headingText = isFollowedByTime(span) ? '' : getHeadingText(rows, span);
  return classifyLabel(getLeadingText(span)) ?? classifyLabel(headingText);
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
    // One misread digit can make a date valid in the unusual order only.
    const usualValue = candidate[defaultOrder];
    const isOrderUncertain = usualValue === null ? isRecognized(span) : value !== usualValue;
    return [{ value, span, isDamaged, isOrderUncertain, label: getLabel(rows, span) }];
  });
}

function getFeatures(date: LabeledDate, dates: LabeledDate[], today?: Day): DateFeatures {
  const { value, span, isDamaged } = date;
  const hasTime = isFollowedByTime(span);
  const others = dates.filter((other) => other !== date && !other.isDamaged);
  return {
    hasTime,
    isBesideAmount: hasDecimalAmount(span.row.text.slice(span.end)) && !hasTime,
    followsTimestamp: dates
      .slice(0, dates.indexOf(date))
      .some((earlier) => isFollowedByTime(earlier.span)),
    isRepeated: others.some((other) => other.value === value),
    isDamaged,
    hasNoSeparator: isDamaged && !getText(span).includes('/'),
    isYearEnd: value.endsWith(YEAR_END) && !hasTime,
    isFuture: today !== undefined && value > today,
    // A fiscal printer also prints the date of the resolution that authorized it.
    isLongBeforeOthers:
      date.label !== 'issue' &&
      others
        .filter((other) => other.label !== 'unrelated' && !other.value.endsWith(YEAR_END))
        .some((other) => countDaysBetween(value, other.value) > MAX_PLAUSIBLE_AGE_DAYS),
  };
}

function scoreDate(date: LabeledDate, dates: LabeledDate[], today?: Day): ScoredDate {
  const features = getFeatures(date, dates, today);
  const confidence = getLowestConfidence(date.span);
  const score = LABEL_SCORES[date.label ?? 'none'] + sumWeights(WEIGHTS, features) + confidence;
  return { ...date, features, confidence, score };
}

function isContested(best: ScoredDate, others: ScoredDate[]): boolean {
  const { features } = best;
  const rival = others.find(({ value }) => value !== best.value);
  const hasCloseRival = rival !== undefined && best.score - rival.score < MIN_SCORE_MARGIN;
  const isUnclear = best.isDamaged || best.label === 'secondary' || best.score < MIN_CLEAR_SCORE;
  const isImplausible = features.isFuture || features.isLongBeforeOthers;
  return (
    hasCloseRival || isImplausible || best.isOrderUncertain || (isUnclear && !features.isRepeated)
  );
}

/** A statement lists many dates. Its own are among the first. */
const MAX_DATE_COUNT = 40;

export function findDates(
  rows: Row[],
  options: DateOptions,
): Pick<Findings, 'issueDate' | 'modifiedIssueDate'> {
  const dates = labelDates(rows, options).slice(0, MAX_DATE_COUNT);
  const ranking = rankByScore(dates.map((date) => scoreDate(date, dates, options.today)));
  const modifiedIssueDate = ranking.find(({ label }) => label === 'modified');
  const [best, ...others] = ranking;
  if (!best || best.score < MIN_SCORE) return { modifiedIssueDate };

  const rating = applyVerdict(best.confidence, {
    isCorroborated: best.features.isRepeated,
    isContested: isContested(best, others),
  });
  return { issueDate: { ...best, ...rating }, modifiedIssueDate };
}
