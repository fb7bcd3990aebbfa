import type { Row } from '../layout/rows.ts';
import { createAmountIndex, type AmountIndex } from './amount-index.ts';
import type { AmountRole } from './amount-roles.ts';
import { sumCents } from './cents.ts';
import { readItemTable, type ItemTable } from './item-table.ts';
import { labelAmounts, listAmountsWithRole, type LabeledAmount } from './label-amounts.ts';

/** Everything that an invoice prints about its amounts. Values are in centavos. */
export interface Figures {
  amounts: LabeledAmount[];
  items: ItemTable;
  /** The total in the QR code. */
  knownTotal?: number;
  total: AmountIndex;
  itbis: AmountIndex;
  subtotal: AmountIndex;
  tip: AmountIndex;
  isc: AmountIndex;
  otherTaxes: AmountIndex;
  /** The values that may be a subtotal, the best labeled first. */
  subtotalValues: number[];
  /** The values that are clearly labeled as a subtotal. */
  labeledSubtotals: number[];
  /** What may lie between a subtotal and the net amount: discounts, freight, exempt goods. */
  adjustments: number[];
  /** The likeliest subtotals after each adjustment. */
  printedNets: number[];
  /** The sum of the ITBIS rows, where each rate has its own. */
  itbisRowSum?: number;
  /** Each payment less the change. */
  netPayments: number[];
}

const TOTAL_SCORES = {
  grandTotal: 3.5,
  grossTotal: 3.5,
  total: 3,
  net: 2.2,
  card: 1.8,
  amount: 1.5,
  transfer: 1.2,
  paid: 1.2,
  cash: 1,
  subtotal: 1,
};
const ITBIS_SCORES = { totalItbis: 3.5, itbis: 3, itbisColumn: 2.2, grossTotal: 1 };
const SUBTOTAL_SCORES = {
  subtotal: 1,
  taxed: 1,
  exempt: 0.9,
  net: 0.9,
  total: 0.9,
  amount: 0.9,
  grandTotal: 0.6,
};
const MAX_SUBTOTAL_COUNT = 5;
const MAX_NET_BASE_COUNT = 3;
/** "18.00%" and "16.00%" with the percent sign misread. */
const RATES_AS_CENTS = [1800, 1600];
const MAX_ADJUSTMENT_COUNT = 4;

export function listDistinctValues(amounts: LabeledAmount[], ...roles: AmountRole[]): number[] {
  const values = listAmountsWithRole(amounts, ...roles).map(({ cents }) => cents);
  return [...new Set(values)].filter((cents) => cents > 0);
}

function listAdjustments(amounts: LabeledAmount[]): number[] {
  const terms = [
    ...listDistinctValues(amounts, 'discount')
      .slice(-2)
      .map((cents) => -cents),
    ...listDistinctValues(amounts, 'exempt', 'surcharge'),
    ...listDistinctValues(amounts, 'taxed').slice(1),
  ].slice(0, MAX_ADJUSTMENT_COUNT);
  return terms.reduce((sums, term) => [...sums, ...sums.map((sum) => sum + term)], [0]);
}

function listNetPayments(amounts: LabeledAmount[]): number[] {
  const change = listDistinctValues(amounts, 'change').at(-1);
  if (change === undefined) return [];
  return listDistinctValues(amounts, 'cash', 'paid')
    .slice(-3)
    .map((payment) => payment - change);
}

export function collectFigures(rows: Row[], knownTotal?: number): Figures {
  const amounts = labelAmounts(rows);
  const itbisRows = listDistinctValues(amounts, 'itbis').filter(
    (cents) => !RATES_AS_CENTS.includes(cents),
  );
  const subtotal = createAmountIndex(amounts, SUBTOTAL_SCORES);
  const subtotalValues = subtotal.listValues(MAX_SUBTOTAL_COUNT).filter((cents) => cents > 0);
  const adjustments = listAdjustments(amounts);
  return {
    amounts,
    knownTotal,
    items: readItemTable(rows, amounts),
    total: createAmountIndex(amounts, TOTAL_SCORES),
    itbis: createAmountIndex(amounts, ITBIS_SCORES),
    subtotal,
    subtotalValues,
    labeledSubtotals: listDistinctValues(amounts, 'subtotal', 'taxed', 'exempt'),
    tip: createAmountIndex(amounts, { tip: 1 }),
    isc: createAmountIndex(amounts, { isc: 1 }),
    otherTaxes: createAmountIndex(amounts, { otherTaxes: 1 }),
    adjustments,
    printedNets: adjustments
      .flatMap((adjustment) =>
        subtotalValues.slice(0, MAX_NET_BASE_COUNT).map((cents) => cents + adjustment),
      )
      .filter((cents) => cents > 0),
    itbisRowSum:
      itbisRows.length > 1 ? sumCents(itbisRows.slice(0, RATES_AS_CENTS.length)) : undefined,
    netPayments: listNetPayments(amounts),
  };
}
