import { countDaysBetween } from '@cuadre/core';
import { hasDecimalAmount } from '../layout/fold-text.ts';
import type { Row } from '../layout/rows.ts';
import { getLowestConfidence, getText, isRecognized } from '../layout/spans.ts';
import { findDateCandidates, type DateCandidate } from './date-candidates.ts';
import {
  findDateLabel,
  isCitation,
  isFollowedByTime,
  isYearEnd,
  realignExpiryLabel,
  relabelNoteDates,
  relabelRanges,
  type LabeledDate,
} from './date-labels.ts';
import { isDigitConfusion } from './digit-confusions.ts';
import { applyVerdict, rankByScore, sumWeights, type Findings } from './finding.ts';
import { isNoteNcf } from './ncf.ts';
import {
  MAX_PLAUSIBLE_AGE_DAYS,
  predatesNcf,
  resolveYearPosition,
  type DateContext,
} from './year-first-date.ts';

type DateOrder = 'dayFirst' | 'monthFirst';

interface DateOptions extends DateContext {
  /** The order that is usual in the issuer's country. */
  defaultOrder?: DateOrder;
}

const LABEL_SCORES = {
  issue: 4,
  invoice: 4,
  date: 3,
  secondary: 0,
  expiry: -6,
  unrelated: -6,
  modified: -6,
  none: 0.5,
};
const WEIGHTS = {
  hasTime: 1.5,
  followsTimestamp: -0.6,
  isBesideAmount: -1.5,
  isRepeated: 1,
  isCitation: -1.5,
  isDamaged: -0.8,
  /** Bare digits may as well be an invoice number. */
  hasNoSeparator: -0.8,
  /** NCF sequences expire on the last day of a year. */
  isYearEnd: -2.7,
  isFuture: -2.5,
  predatesNcf: -1,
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
    const { span, isDamaged, dayFirst, monthFirst, yearFirst } = candidate;
    const readings = [candidate[order], dayFirst, monthFirst].filter((day) => day !== null);
    const value = readings.find((day) => !today || day <= today) ?? readings[0];
    if (!value) return [];
    // One misread digit can make a date valid in the unusual order only.
    const usualValue = candidate[defaultOrder];
    const isOrderUncertain = usualValue === null ? isRecognized(span) : value !== usualValue;
    const label = findDateLabel(rows, span);
    return [{ value, yearFirst, span, isDamaged, isOrderUncertain, label }];
  });
}

function getFeatures(
  date: LabeledDate,
  dates: LabeledDate[],
  { today, ncf }: DateOptions,
): DateFeatures {
  const { value, span, isDamaged } = date;
  const hasTime = isFollowedByTime(span);
  const others = dates.filter((other) => other !== date && !other.isDamaged);
  return {
    hasTime,
    isBesideAmount: hasDecimalAmount(span.row.text.slice(span.end)) && !hasTime,
    followsTimestamp: dates
      .slice(0, dates.indexOf(date))
      .some((earlier) => earlier.label !== 'secondary' && isFollowedByTime(earlier.span)),
    isRepeated: others.some((other) => other.value === value),
    isCitation: isCitation(span),
    isDamaged,
    hasNoSeparator: isDamaged && !getText(span).includes('/'),
    isYearEnd:
      isYearEnd(value) &&
      !hasTime &&
      !others.some((other) => other.value > value && isYearEnd(other.value)),
    isFuture: today !== undefined && value > today,
    predatesNcf: predatesNcf(value, ncf),
    // A fiscal printer also prints the date of the resolution that authorized it.
    isLongBeforeOthers:
      date.label !== 'issue' &&
      date.label !== 'invoice' &&
      others
        .filter(
          (other) =>
            other.label !== 'expiry' && other.label !== 'unrelated' && !isYearEnd(other.value),
        )
        .some((other) => countDaysBetween(value, other.value) > MAX_PLAUSIBLE_AGE_DAYS),
  };
}

function scoreDate(date: LabeledDate, dates: LabeledDate[], options: DateOptions): ScoredDate {
  const features = getFeatures(date, dates, options);
  const confidence = getLowestConfidence(date.span);
  const score = LABEL_SCORES[date.label ?? 'none'] + sumWeights(WEIGHTS, features) + confidence;
  return { ...date, features, confidence, score };
}

/** An invoice often prints its date twice, so a near copy shows that one of the two was misread. */
function hasNearCopy(best: ScoredDate, others: ScoredDate[]): boolean {
  const swappedValue = best.value.replace(/-(\d\d)-(\d\d)/, '-$2-$1');
  return others
    .filter(({ value, score }) => value !== best.value && score >= MIN_SCORE)
    .some(
      ({ value }) =>
        value === swappedValue || (isRecognized(best.span) && isDigitConfusion(value, best.value)),
    );
}

function isContested(best: ScoredDate, others: ScoredDate[]): boolean {
  const { features } = best;
  const rival = others.find(({ value }) => value !== best.value);
  const hasCloseRival = rival !== undefined && best.score - rival.score < MIN_SCORE_MARGIN;
  const isUnclear =
    best.isDamaged ||
    best.label === 'secondary' ||
    best.score < MIN_CLEAR_SCORE ||
    hasNearCopy(best, others);
  const isImplausible = features.isFuture || features.predatesNcf || features.isLongBeforeOthers;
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
  const labeledDates = realignExpiryLabel(
    relabelRanges(labelDates(rows, options).slice(0, MAX_DATE_COUNT)),
  );
  const dates =
    options.ncf && isNoteNcf(options.ncf) ? relabelNoteDates(labeledDates) : labeledDates;
  const ranking = rankByScore(dates.map((date) => scoreDate(date, dates, options)));
  const modifiedIssueDate = ranking.find(({ label }) => label === 'modified');
  const [best, ...others] = ranking;
  if (!best || best.score < MIN_SCORE) return { modifiedIssueDate };

  const resolvedValue = resolveYearPosition(best, others, options);
  const rating = applyVerdict(best.confidence, {
    isCorroborated: best.features.isRepeated,
    isContested: resolvedValue !== undefined || isContested(best, others),
  });
  return {
    issueDate: { ...best, ...rating, value: resolvedValue ?? best.value },
    modifiedIssueDate,
  };
}
