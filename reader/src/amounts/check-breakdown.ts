import { getArithmeticFit, isAtRate, type ArithmeticFit } from './arithmetic-fit.ts';
import { GENERAL_RATE, getNetCents, TIP_RATE, type Breakdown } from './breakdowns.ts';
import { CENTS_PER_PESO, sumCents } from './cents.ts';
import type { Figures } from './figures.ts';

/** What the other figures on the page say for and against a breakdown. */
export interface Checks extends ArithmeticFit {
  /** The items, or the payment less the change, come to the total. */
  isTotalConfirmed: boolean;
  /** The total is the cash that was handed over for a smaller, printed amount. */
  isTendered: boolean;
  isTotalBelowItem: boolean;
  /** The total is a previous balance plus another labeled total. */
  includesPreviousBalance: boolean;
  /** The parts add up to the total without its first digit, which is a misread "$". */
  includesCurrencySign: boolean;
  /** The total is what remains to be paid after the withholdings. */
  isNetOfWithholdings: boolean;
  /** Less the withholdings, the total is printed as a total. */
  isBeforeWithholdings: boolean;
  /** The printed subtotal is the net amount with its ITBIS, as on a fiscal printer. */
  hasGrossSubtotal: boolean;
  /** It is so after a discount or a surcharge, which chance would not explain. */
  hasAdjustedGrossSubtotal: boolean;
  isItbisRowSum: boolean;
  isItbisOfOneRate: boolean;
  omitsNamedRate: boolean;
  isItbisColumnSum: boolean;
  isItbisExcessive: boolean;
  isLegalTip: boolean;
  /** The legal tip is printed too, so this one is a gratuity, as on a stapled card slip. */
  isVoluntaryTip: boolean;
}

function isTotalConfirmed(figures: Figures, breakdown: Breakdown): boolean {
  const { total, itbis = 0 } = breakdown;
  const { lineSum, lineTotals } = figures.items;
  if (figures.tenders.some(({ paid }) => paid === total)) return true;
  const { score, amount } = figures.total.getEvidence(total);
  const isItselfAnItem = lineTotals.some((lineTotal) => lineTotal === amount);
  if (lineSum === 0 || score === 0 || isItselfAnItem) return false;
  // The items may be priced with or without ITBIS.
  const net = getNetCents(breakdown);
  return figures.adjustments.some((adjustment) =>
    [net, net + itbis].includes(lineSum + adjustment),
  );
}

function isTendered(figures: Figures, total: number): boolean {
  return figures.tenders.some(
    ({ tendered, paid }) => tendered === total && figures.total.getEvidence(paid).similarity === 1,
  );
}

function includesCurrencySign({ printedNets }: Figures, breakdown: Breakdown): boolean {
  const digits = String(breakdown.total);
  if (!breakdown.itbis || !/^[358][1-9]/.test(digits)) return false;
  const shortNet = getNetCents({ ...breakdown, total: Number(digits.slice(1)) });
  return printedNets.includes(shortNet) && !printedNets.includes(getNetCents(breakdown));
}

function isNetOfWithholdings(figures: Figures, total: number): boolean {
  if (figures.withheld === 0) return false;
  const [printedItbis = 0] = figures.itbis.listValues(1);
  const net = total + figures.withheld - printedItbis;
  return figures.adjustments.some((cents) => figures.labeledSubtotals.includes(net - cents));
}

function isVoluntaryTip({ amounts }: Figures, { tip, itbis = 0 }: Breakdown): boolean {
  const isLegal = (cents: number): boolean => isAtRate(cents, itbis / GENERAL_RATE, TIP_RATE);
  return tip > 0 && !isLegal(tip) && amounts.some(({ cents }) => isLegal(cents));
}

export function checkBreakdown(figures: Figures, breakdown: Breakdown): Checks {
  const { total, itbis = 0, isc, tip } = breakdown;
  const { items, adjustments, itbisByRate, labeledSubtotals, withheld } = figures;
  const net = getNetCents(breakdown);
  const { sumFit, rateFit } = getArithmeticFit(figures, breakdown);
  const grossAdjustment = adjustments.find((cents) =>
    labeledSubtotals.includes(net + itbis - cents),
  );
  const totalBeforeDiscounts = total - Math.min(...adjustments);
  return {
    sumFit,
    rateFit,
    isTotalConfirmed: isTotalConfirmed(figures, breakdown),
    isTendered: rateFit === 0 && isTendered(figures, total),
    isTotalBelowItem: items.lineTotals.some(({ cents }) => cents > totalBeforeDiscounts),
    includesPreviousBalance: figures.previousBalances.some(
      (balance) => balance < total && figures.total.getEvidence(total - balance).score > 1,
    ),
    includesCurrencySign: includesCurrencySign(figures, breakdown),
    isNetOfWithholdings: isNetOfWithholdings(figures, total),
    isBeforeWithholdings:
      isNetOfWithholdings(figures, total - withheld) &&
      figures.total.getEvidence(total - withheld).score > 1,
    hasGrossSubtotal: grossAdjustment !== undefined,
    hasAdjustedGrossSubtotal: grossAdjustment !== undefined && grossAdjustment !== 0,
    isItbisRowSum: itbis > 0 && itbis === sumCents(itbisByRate),
    isItbisOfOneRate: itbisByRate.includes(itbis),
    omitsNamedRate: figures.namesBothRates && itbisByRate.includes(itbis),
    isItbisColumnSum: breakdown.itbis !== undefined && itbis === items.itbisSum,
    isItbisExcessive: itbis > (net + isc) * GENERAL_RATE + CENTS_PER_PESO,
    isLegalTip: isAtRate(tip, net, TIP_RATE),
    isVoluntaryTip: isVoluntaryTip(figures, breakdown),
  };
}
