import { CHARGE_NAMES, GENERAL_RATE, getNetCents, type Breakdown } from './breakdowns.ts';
import { CENTS_PER_PESO, sumCents } from './cents.ts';
import type { Figures } from './figures.ts';

/** Each fit runs from 0 to 1, and is 1 when every figure involved is printed exactly. */
export interface ArithmeticFit {
  /** The subtotal, ITBIS and charges add up to the total. */
  sumFit: number;
  /** ITBIS is 18% or 16% of the net amount or of a printed base. */
  rateFit: number;
}

const ITBIS_RATES = [GENERAL_RATE, 0.16];
const FITS = {
  printedBase: 0.9,
  roundedSum: 0.85,
  itbisColumnSum: 0.7,
  unlabeledSubtotal: 0.6,
  /** A discount or the change also completes a sum. */
  termWithOtherLabel: 0.25,
};
const MIN_TERM_LABEL_SCORE = { itbis: 1, tip: 0.3, isc: 0.3, otherTaxes: 0.3 };

// In centavos. Issuers round the taxes of each line.
const SUM_TOLERANCE = 2;
const RATE_TOLERANCE = 3;

/** A printed subtotal, after its adjustments, that differs from the net amount by rounding only. */
export function findRoundedNet(figures: Figures, breakdown: Breakdown): number | undefined {
  // Some tills round the total to whole pesos.
  const tolerance = breakdown.total % CENTS_PER_PESO === 0 ? CENTS_PER_PESO - 1 : SUM_TOLERANCE;
  const net = getNetCents(breakdown);
  const nets = figures.printedNets.filter((printedNet) => Math.abs(printedNet - net) <= tolerance);
  return nets.includes(net) ? undefined : nets[0];
}

export function isAtRate(tax: number, base: number, rate: number): boolean {
  return tax >= CENTS_PER_PESO && Math.abs(base * rate - tax) <= RATE_TOLERANCE;
}

function isAtItbisRate(itbis: number, bases: number[]): boolean {
  return bases.some((base) => ITBIS_RATES.some((rate) => isAtRate(itbis, base, rate)));
}

function getSubtotalFit(figures: Figures, cents: number): number {
  const { score, similarity } = figures.subtotal.getEvidence(cents);
  return Math.min(similarity, Math.max(score, similarity === 1 ? FITS.unlabeledSubtotal : 0));
}

function getNetFit(figures: Figures, breakdown: Breakdown): number {
  const net = getNetCents(breakdown);
  return Math.max(
    findRoundedNet(figures, breakdown) === undefined ? 0 : FITS.roundedSum,
    ...figures.adjustments.map((adjustment) => getSubtotalFit(figures, net - adjustment)),
  );
}

function getTotalFit(figures: Figures, total: number): number {
  const isImplied =
    total === figures.knownTotal || figures.tenders.some(({ paid }) => paid === total);
  return isImplied ? 1 : figures.total.getEvidence(total).similarity;
}

function getItbisFit(figures: Figures, itbis: number): number {
  if (itbis === 0 || itbis === sumCents(figures.itbisByRate)) return 1;
  const columnFit = itbis === figures.items.itbisSum ? FITS.itbisColumnSum : 0;
  return Math.max(columnFit, figures.itbis.getEvidence(itbis).similarity);
}

function hasTermWithOtherLabel(figures: Figures, breakdown: Breakdown): boolean {
  return (['itbis', ...CHARGE_NAMES] as const).some((name) => {
    if (!breakdown[name]) return false;
    const { amount, score } = figures[name].getEvidence(breakdown[name]);
    return score < MIN_TERM_LABEL_SCORE[name] && Object.values(amount?.roles ?? {}).includes(1);
  });
}

export function getArithmeticFit(figures: Figures, breakdown: Breakdown): ArithmeticFit {
  const { total, itbis = 0, isc } = breakdown;
  const net = getNetCents(breakdown);
  if (net === total) return { sumFit: 0, rateFit: 0 };

  const totalFit = getTotalFit(figures, total);
  const itbisFit = getItbisFit(figures, itbis);
  const netFit = getNetFit(figures, breakdown);
  // Any two of the three figures give the third, so a rate counts only if two are printed.
  const pairFit = Math.max(totalFit * itbisFit, totalFit * netFit, itbisFit * netFit);
  const printedBases = figures.subtotalValues.filter((base) => base < net);
  const rateFit = Math.max(
    isAtItbisRate(itbis, [net, net + isc]) ? pairFit : 0,
    isAtItbisRate(itbis, printedBases) ? FITS.printedBase * itbisFit : 0,
  );
  const isCoincidence = rateFit === 0 && hasTermWithOtherLabel(figures, breakdown);
  const sumFit = totalFit * itbisFit * netFit * (isCoincidence ? FITS.termWithOtherLabel : 1);
  return { sumFit, rateFit };
}
