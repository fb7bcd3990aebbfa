import { ITBIS_RATE } from '@cuadre/core';
import { sumCents } from './cents.ts';
import type { Figures } from './figures.ts';
import { listDistinctValues } from './label-amounts.ts';

/** The charges besides ITBIS, in centavos. Zero means that the invoice has none. */
interface Charges {
  tip: number;
  isc: number;
  otherTaxes: number;
}

/** One way to read the amounts of an invoice, in centavos. */
export interface Breakdown extends Charges {
  total: number;
  /** Undefined when the invoice shows no ITBIS. */
  itbis?: number;
}

export const CHARGE_NAMES = ['tip', 'isc', 'otherTaxes'] as const;
export const GENERAL_RATE = Number(ITBIS_RATE);
export const TIP_RATE = 0.1;
const MAX_TAX_RATE = 0.5;

const MAX_VALUE_COUNT = { total: 8, itbis: 6, net: 9, charge: 2, unlabeled: 3 };

function sumCharges({ tip, isc, otherTaxes }: Charges): number {
  return tip + isc + otherTaxes;
}

export function getNetCents(breakdown: Breakdown): number {
  return breakdown.total - (breakdown.itbis ?? 0) - sumCharges(breakdown);
}

function listDistinct(values: (number | undefined)[]): number[] {
  return [...new Set(values.filter((value) => value !== undefined).map(Math.round))];
}

function listCharges(figures: Figures): Charges[] {
  const listOptions = (name: keyof Charges): number[] => [
    0,
    ...figures[name].listValues(MAX_VALUE_COUNT.charge),
    sumCents(listDistinctValues(figures.amounts, name)),
  ];
  const legalTips = figures.subtotalValues
    .slice(0, MAX_VALUE_COUNT.charge)
    .map((subtotal) => subtotal * TIP_RATE);
  return listDistinct([...listOptions('tip'), ...legalTips]).flatMap((tip) =>
    listDistinct(listOptions('isc')).flatMap((isc) =>
      listDistinct(listOptions('otherTaxes')).map((otherTaxes) => ({ tip, isc, otherTaxes })),
    ),
  );
}

/** Where labels are illegible, the total is among the largest amounts. */
function listLargestValues({ amounts }: Figures): number[] {
  const values = amounts.filter(({ decimalCount }) => decimalCount === 2).map(({ cents }) => cents);
  return listDistinct(values)
    .sort((a, b) => b - a)
    .slice(0, MAX_VALUE_COUNT.unlabeled);
}

/** Only ISC can come near the price itself. */
function isPossible(breakdown: Breakdown): boolean {
  const { itbis = 0, tip, otherTaxes } = breakdown;
  return Math.max(itbis, tip, otherTaxes) <= getNetCents(breakdown) * MAX_TAX_RATE;
}

/** Combines the printed values with those that follow from them, in case one was misread. */
export function listBreakdowns(figures: Figures): Breakdown[] {
  const { knownTotal } = figures;
  const nets = figures.printedNets.slice(0, MAX_VALUE_COUNT.net);
  const printedItbis = listDistinct([
    ...figures.itbis.listValues(MAX_VALUE_COUNT.itbis),
    sumCents(figures.itbisByRate) || undefined,
    figures.items.itbisSum,
  ]);
  const printedTotals = [
    ...figures.total.listValues(MAX_VALUE_COUNT.total),
    ...figures.tenders.map(({ paid }) => paid),
    ...listLargestValues(figures),
  ];

  function listTotals(chargeSum: number): number[] {
    if (knownTotal !== undefined) return [knownTotal];
    const sums = nets.flatMap((net) =>
      printedItbis.slice(0, 2).map((itbis) => net + itbis + chargeSum),
    );
    return listDistinct([...printedTotals, ...sums]);
  }

  function listItbisValues(netWithItbis: number): (number | undefined)[] {
    const computedValues = [
      ...nets.map((net) => netWithItbis - net),
      (netWithItbis * GENERAL_RATE) / (1 + GENERAL_RATE),
    ].filter((cents) => cents >= 1);
    return [undefined, ...listDistinct([...printedItbis, ...computedValues])];
  }

  return listCharges(figures)
    .flatMap((charges) =>
      listTotals(sumCharges(charges)).flatMap((total) =>
        listItbisValues(total - sumCharges(charges)).map((itbis) => ({ total, itbis, ...charges })),
      ),
    )
    .filter(isPossible);
}
