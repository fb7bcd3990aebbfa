import { CHARGE_NAMES, GENERAL_RATE, getNetCents, TIP_RATE, type Breakdown } from './breakdowns.ts';
import type { Figures } from './figures.ts';

/** How well a breakdown agrees with the page. Each `…Fit` is from 0 to 1. */
export interface CheckedBreakdown {
  breakdown: Breakdown;
  /** The printed subtotal, ITBIS and charges add up to the printed total. */
  sumFit: number;
  /** ITBIS is 18% or 16% of the net amount or of a printed base. */
  rateFit: number;
  /** The items, or the payment less the change, come to the total. */
  isTotalConfirmed: boolean;
  /** The ITBIS of the items, or of each rate, adds up to the ITBIS. */
  isItbisSum: boolean;
  isItbisExcessive: boolean;
  score: number;
}

const WEIGHTS = {
  sumFit: 3,
  rateFit: 2,
  grossSubtotalFit: 0.8,
  totalConfirmed: 1.5,
  itbisRowSum: 3.3,
  itbisColumnSum: 1.5,
  excessiveItbis: -5,
  unprintedValue: -0.6,
  legalTip: 0.5,
  zeroTotal: -2.5,
  /** Of two totals with equal evidence, the larger includes the other. */
  totalDigit: 0.15,
};
const ITBIS_RATES = [GENERAL_RATE, 0.16];
/** A template prints "ITBIS 0.00" for each rate that it does not use. */
const ZERO_ITBIS_FACTOR = 0.7;
const UNLABELED_SUBTOTAL_FIT = 0.6;
const ROUNDED_SUM_FACTOR = 0.85;
/** Issuers round the ITBIS of each line. */
const RATE_TOLERANCE_CENTS = 3;
const PESO = 100;

function getSubtotalFit(figures: Figures, cents: number): number {
  const { score, similarity, amount } = figures.subtotal.getEvidence(cents);
  return Math.min(
    similarity,
    Math.max(score, amount?.cents === cents ? UNLABELED_SUBTOTAL_FIT : 0),
  );
}

/** How well a printed subtotal, after discounts and surcharges, gives `net`. */
function getNetFit(figures: Figures, net: number, toleranceCents: number): number {
  const fits = figures.adjustments.flatMap((adjustment) => [
    getSubtotalFit(figures, net - adjustment),
    ...figures.subtotalValues
      .filter((subtotal) => Math.abs(subtotal + adjustment - net) <= toleranceCents)
      .map((subtotal) => ROUNDED_SUM_FACTOR * getSubtotalFit(figures, subtotal)),
  ]);
  return Math.max(...fits);
}

function isAtItbisRate(itbis: number, base: number): boolean {
  return (
    itbis > RATE_TOLERANCE_CENTS * 10 &&
    ITBIS_RATES.some((rate) => Math.abs(base * rate - itbis) <= RATE_TOLERANCE_CENTS)
  );
}

function scoreCharges(figures: Figures, breakdown: Breakdown): number {
  const isLegalTip =
    breakdown.tip > 0 &&
    Math.abs(getNetCents(breakdown) * TIP_RATE - breakdown.tip) <= RATE_TOLERANCE_CENTS;
  return CHARGE_NAMES.filter((name) => breakdown[name] > 0)
    .map((name) => 1.5 * figures[name].getEvidence(breakdown[name]).score + WEIGHTS.unprintedValue)
    .reduce((sum, score) => sum + score, isLegalTip ? WEIGHTS.legalTip : 0);
}

function scoreItbis(figures: Figures, itbis: number | undefined): number {
  if (itbis === undefined) return 0;
  const labelScore = figures.itbis.getEvidence(itbis).score;
  const score =
    Math.max(labelScore, itbis === figures.itbisRowSum ? WEIGHTS.itbisRowSum : 0) +
    (itbis === figures.items.itbisSum ? WEIGHTS.itbisColumnSum : 0);
  return (itbis === 0 ? ZERO_ITBIS_FACTOR * score : score) - 1;
}

export function checkBreakdown(
  figures: Figures,
  breakdown: Breakdown,
  isTotalKnown: boolean,
): CheckedBreakdown {
  const { total, itbis = 0, isc } = breakdown;
  const net = getNetCents(breakdown);
  const totalEvidence = figures.total.getEvidence(total);
  const isItbisSum = itbis === figures.itbisRowSum || itbis === figures.items.itbisSum;
  const isTotalConfirmed =
    figures.netPayments.includes(total) ||
    (totalEvidence.score > 0 && [total, net].includes(figures.items.lineSum));

  const totalFit =
    isTotalKnown || figures.netPayments.includes(total) ? 1 : totalEvidence.similarity;
  const itbisFit = itbis === 0 || isItbisSum ? 1 : figures.itbis.getEvidence(itbis).similarity;
  const netFit = getNetFit(figures, net, total % PESO === 0 ? PESO - 1 : 2);
  const sumFit = net === total ? 0 : totalFit * itbisFit * netFit;

  // Any two of the three figures give the third, so a rate means something only if two are printed.
  const pairFit = Math.max(totalFit * itbisFit, totalFit * netFit, itbisFit * netFit);
  const rateFit = Math.max(
    isAtItbisRate(itbis, net) || isAtItbisRate(itbis, net + isc) ? pairFit : 0,
    figures.subtotalValues.some((base) => base < total && isAtItbisRate(itbis, base))
      ? 0.9 * itbisFit
      : 0,
  );
  const isItbisExcessive = itbis > (net + isc) * GENERAL_RATE * 1.01 + PESO;
  const hasGrossSubtotal = figures.adjustments.some((adjustment) =>
    figures.labeledSubtotals.includes(net + itbis - adjustment),
  );

  const score =
    (totalFit > 0 ? totalEvidence.score : WEIGHTS.unprintedValue) +
    scoreItbis(figures, breakdown.itbis) +
    scoreCharges(figures, breakdown) +
    WEIGHTS.sumFit * sumFit +
    WEIGHTS.rateFit * rateFit +
    (hasGrossSubtotal ? WEIGHTS.grossSubtotalFit : 0) +
    (isTotalConfirmed ? WEIGHTS.totalConfirmed : 0) +
    (isItbisExcessive ? WEIGHTS.excessiveItbis * (1 - 0.6 * sumFit) : 0) +
    (total === 0 ? WEIGHTS.zeroTotal : WEIGHTS.totalDigit * Math.log10(total));
  return { breakdown, sumFit, rateFit, isTotalConfirmed, isItbisSum, isItbisExcessive, score };
}
