import { GENERAL_RATE, getNetCents, TIP_RATE, type Breakdown } from './breakdowns.ts';
import { CENTS_PER_PESO, sumCents } from './cents.ts';
import type { Figures } from './figures.ts';

/** The arithmetic that a breakdown satisfies. A fit runs from 0 to 1, and is 1 for exact text. */
export interface Checks {
  /** The printed subtotal, ITBIS and charges add up to the printed total. */
  sumFit: number;
  /** ITBIS is 18% or 16% of the net amount or of a printed base. */
  rateFit: number;
  /** The items, or the payment less the change, come to the total. */
  isTotalConfirmed: boolean;
  /** The printed subtotal is the net amount with its ITBIS, as on a fiscal printer. */
  hasGrossSubtotal: boolean;
  /** The total is the cash that was handed over for a smaller, printed amount. */
  isTendered: boolean;
  isItbisRowSum: boolean;
  isItbisOfOneRate: boolean;
  isItbisColumnSum: boolean;
  isItbisExcessive: boolean;
  isLegalTip: boolean;
  isTotalBelowItem: boolean;
}

const ITBIS_RATES = [GENERAL_RATE, 0.16];
const UNLABELED_SUBTOTAL_FIT = 0.6;
const ROUNDED_SUM_FIT = 0.85;
const PRINTED_BASE_FIT = 0.9;
const COLUMN_SUM_FIT = 0.7;
const OTHER_LABEL_FIT = 0.4;

// In centavos.

const SUM_TOLERANCE = 2;
/** Issuers round the ITBIS of each line. */
const RATE_TOLERANCE = 3;

/** A printed subtotal, after its adjustments, that differs from the net amount by rounding only. */
export function findRoundedNet(figures: Figures, breakdown: Breakdown): number | undefined {
  // Some tills round the total to whole pesos.
  const tolerance = breakdown.total % CENTS_PER_PESO === 0 ? CENTS_PER_PESO - 1 : SUM_TOLERANCE;
  const net = getNetCents(breakdown);
  const nets = figures.printedNets.filter((printedNet) => Math.abs(printedNet - net) <= tolerance);
  return nets.includes(net) ? undefined : nets[0];
}

function getSubtotalFit(figures: Figures, cents: number): number {
  const { score, similarity } = figures.subtotal.getEvidence(cents);
  return Math.min(similarity, Math.max(score, similarity === 1 ? UNLABELED_SUBTOTAL_FIT : 0));
}

function getNetFit(figures: Figures, breakdown: Breakdown): number {
  const net = getNetCents(breakdown);
  return Math.max(
    findRoundedNet(figures, breakdown) === undefined ? 0 : ROUNDED_SUM_FIT,
    ...figures.adjustments.map((adjustment) => getSubtotalFit(figures, net - adjustment)),
  );
}

function isAtRate(tax: number, base: number, rate: number): boolean {
  return tax >= CENTS_PER_PESO && Math.abs(base * rate - tax) <= RATE_TOLERANCE;
}

function isAtItbisRate(itbis: number, bases: number[]): boolean {
  return bases.some((base) => ITBIS_RATES.some((rate) => isAtRate(itbis, base, rate)));
}

/** The items may be priced with or without ITBIS. */
function matchesItems({ items, adjustments }: Figures, breakdown: Breakdown): boolean {
  const net = getNetCents(breakdown);
  const sums = adjustments.map((adjustment) => items.lineSum + adjustment);
  return items.lineSum > 0 && (sums.includes(net) || sums.includes(net + (breakdown.itbis ?? 0)));
}

/** A discount or the change also completes a sum, so without the rate it says little. */
function getItbisTermFit(figures: Figures, itbis: number): number {
  const { amount, score } = figures.itbis.getEvidence(itbis);
  const hasOtherLabel =
    amount !== undefined && score < 1 && Object.values(amount.roles).includes(1);
  return itbis > 0 && hasOtherLabel ? OTHER_LABEL_FIT : 1;
}

export function checkBreakdown(figures: Figures, breakdown: Breakdown): Checks {
  const { total, itbis = 0, isc, tip } = breakdown;
  const { items, adjustments } = figures;
  const net = getNetCents(breakdown);
  const totalEvidence = figures.total.getEvidence(total);
  const isNetPayment = figures.tenders.some(({ paid }) => paid === total);
  const isItbisRowSum = itbis > 0 && itbis === sumCents(figures.itbisByRate);
  const isItbisColumnSum = breakdown.itbis !== undefined && itbis === items.itbisSum;

  const totalFit = isNetPayment || total === figures.knownTotal ? 1 : totalEvidence.similarity;
  const itbisFit = Math.max(
    itbis === 0 || isItbisRowSum ? 1 : figures.itbis.getEvidence(itbis).similarity,
    isItbisColumnSum ? COLUMN_SUM_FIT : 0,
  );
  const netFit = getNetFit(figures, breakdown);
  // Any two of the three figures give the third, so a rate counts only if two are printed.
  const pairFit = Math.max(totalFit * itbisFit, totalFit * netFit, itbisFit * netFit);
  const printedBases = figures.subtotalValues.filter((base) => base < net);

  const rateFit = Math.max(
    isAtItbisRate(itbis, [net, net + isc]) ? pairFit : 0,
    isAtItbisRate(itbis, printedBases) ? PRINTED_BASE_FIT * itbisFit : 0,
  );
  const termFit = rateFit > 0 ? 1 : getItbisTermFit(figures, itbis);
  // With no tax and no adjustment, there is no sum to check.
  const hasTerms =
    net < total ||
    figures.labeledSubtotals.some((cents) => cents !== net && adjustments.includes(net - cents));

  const sumFit = hasTerms ? totalFit * itbisFit * netFit * termFit : 0;

  return {
    sumFit,
    rateFit,
    isTotalConfirmed: isNetPayment || (totalEvidence.score > 0 && matchesItems(figures, breakdown)),
    hasGrossSubtotal: adjustments.some((adjustment) =>
      figures.labeledSubtotals.includes(net + itbis - adjustment),
    ),
    isTendered:
      sumFit === 0 &&
      figures.tenders.some(
        ({ tendered, paid }) =>
          tendered === total && figures.total.getEvidence(paid).similarity === 1,
      ),
    isItbisRowSum,
    isItbisOfOneRate: figures.itbisByRate.includes(itbis),
    isItbisColumnSum,
    isItbisExcessive: itbis > (net + isc) * GENERAL_RATE + CENTS_PER_PESO,
    isLegalTip: isAtRate(tip, net, TIP_RATE),
    isTotalBelowItem: items.lineTotals.some(
      ({ cents }) => cents + Math.min(...adjustments) > total,
    ),
  };
}
