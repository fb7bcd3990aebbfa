import { rankByScore, sumWeights } from '../fields/finding.ts';
import { getCell } from '../layout/spans.ts';
import { CHARGE_NAMES, listBreakdowns, type Breakdown } from './breakdowns.ts';
import { checkBreakdown, type Checks } from './check-breakdown.ts';
import { RATES_AS_CENTS, type Figures } from './figures.ts';

export interface ScoredBreakdown {
  breakdown: Breakdown;
  checks: Checks;
  score: number;
}

// The scale is that of `Evidence.score`, where a clear "TOTAL" or "ITBIS" label is worth 3.
const CHECK_WEIGHTS: Record<keyof Checks, number> = {
  sumFit: 3,
  rateFit: 2,
  isTotalConfirmed: 1.5,
  hasGrossSubtotal: 0.8,
  hasAdjustedGrossSubtotal: 1.5,
  isTendered: -2,
  isItbisRowSum: 0.2,
  isItbisOfOneRate: -0.5,
  omitsNamedRate: -2,
  isItbisColumnSum: 1.5,
  isItbisExcessive: -4,
  isLegalTip: 0.5,
  isVoluntaryTip: -2,
  isTotalBelowItem: -1.5,
  includesPreviousBalance: -2.5,
  includesCurrencySign: -2.5,
  isNetOfWithholdings: -1.5,
  isBeforeWithholdings: 2,
};
/** What a tax or a charge must earn to be reported instead of left absent. */
const ITBIS_COST = 1;
const CHARGE_COST = 0.8;
const CHARGE_LABEL_WEIGHT = 1.5;
const ITBIS_ROW_SUM_SCORE = 3;
/** A template prints "ITBIS 0.00" for each rate that it does not use. */
const ZERO_ITBIS_FACTOR = 0.7;
const UNPRINTED_TOTAL_SCORE = -0.7;
const ZERO_TOTAL_SCORE = -2.5;
/** Of two totals with equal evidence, the larger includes the other. */
const SCORE_PER_TOTAL_DIGIT = 0.15;

function scoreTotal(figures: Figures, { total }: Breakdown): number {
  const sizeScore = total === 0 ? ZERO_TOTAL_SCORE : SCORE_PER_TOTAL_DIGIT * Math.log10(total);
  const { score, similarity } = figures.total.getEvidence(total);
  return (similarity === 0 ? UNPRINTED_TOTAL_SCORE : score) + sizeScore;
}

function scoreItbis(figures: Figures, { itbis }: Breakdown, checks: Checks): number {
  if (itbis === undefined) return 0;
  const labelScore = figures.itbis.getEvidence(itbis).score * (itbis === 0 ? ZERO_ITBIS_FACTOR : 1);
  return Math.max(labelScore, checks.isItbisRowSum ? ITBIS_ROW_SUM_SCORE : 0) - ITBIS_COST;
}

function scoreCharges(figures: Figures, breakdown: Breakdown): number {
  return CHARGE_NAMES.filter((name) => breakdown[name] > 0)
    .map((name) => figures[name].getEvidence(breakdown[name]).score)
    .reduce((sum, labelScore) => sum + CHARGE_LABEL_WEIGHT * labelScore - CHARGE_COST, 0);
}

function isLabeledAsItbis(figures: Figures, itbis: number): boolean {
  const { score, amount } = figures.itbis.getEvidence(itbis);
  if (!amount || score === 0) return false;
  // "ITBIS 18" is a rate whose percent sign was lost.
  if (RATES_AS_CENTS.includes(itbis)) return getCell(amount.span).start === amount.span.start;
  // A zero in a row of totals may as well be a discount.
  const isZeroInColumn = itbis === 0 && amount.roles.itbisColumn === 1;
  return !isZeroInColumn || figures.mentionsItbis;
}

/** ITBIS is printed, or follows from two printed figures. It is never assumed from the total. */
function isItbisFounded(
  figures: Figures,
  { breakdown: { itbis }, checks }: ScoredBreakdown,
): boolean {
  if (itbis === undefined || isLabeledAsItbis(figures, itbis)) return true;
  return checks.sumFit > 0 || checks.rateFit > 0 || checks.isItbisRowSum || checks.isItbisColumnSum;
}

/** Without its label, a tip is recognized only as the 10% that accompanies the 18%. */
function isTipFounded(figures: Figures, { breakdown: { tip }, checks }: ScoredBreakdown): boolean {
  if (tip === 0 || figures.tip.getEvidence(tip).score > 0) return true;
  return checks.isLegalTip && checks.rateFit > 0;
}

/** The quantities of a delivery note add up as amounts do. */
function isTotalFounded(
  figures: Figures,
  { breakdown: { total }, checks }: ScoredBreakdown,
): boolean {
  if (total === figures.knownTotal || !figures.unrelatedValues.includes(total)) return true;
  return figures.total.getEvidence(total).score > 0 || checks.rateFit > 0;
}

export function rankBreakdowns(figures: Figures): ScoredBreakdown[] {
  const scoredBreakdowns = listBreakdowns(figures).map((breakdown) => {
    const checks = checkBreakdown(figures, breakdown);
    const score =
      scoreTotal(figures, breakdown) +
      scoreItbis(figures, breakdown, checks) +
      scoreCharges(figures, breakdown) +
      sumWeights(CHECK_WEIGHTS, checks);
    return { breakdown, checks, score };
  });
  return rankByScore(
    scoredBreakdowns.filter(
      (scored) =>
        isTotalFounded(figures, scored) &&
        isItbisFounded(figures, scored) &&
        isTipFounded(figures, scored),
    ),
  );
}
