import type { Row } from '../layout/rows.ts';
import { createAmountIndex, type AmountIndex } from './amount-index.ts';
import { sumCents, sumColumn } from './cents.ts';
import type { Entry } from './entries.ts';
import { readItemTable, type ItemTable } from './item-table.ts';
import {
  labelAmounts,
  listDistinctValues,
  type Alignment,
  type LabeledAmount,
} from './label-amounts.ts';
import { restoreDecimalPoints } from './printed-amounts.ts';
import { listTenders, type Tender } from './tenders.ts';

/** Everything that an invoice prints about its amounts. Values are in centavos. */
export interface Figures {
  amounts: LabeledAmount[];
  alignment: Alignment;
  items: ItemTable;
  mentionsItbis: boolean;
  /** The values that are clearly labeled as a count, a balance or the like. */
  unrelatedValues: number[];
  previousBalances: number[];
  /** The sum of the taxes that the buyer withholds from the payment. */
  withheld: number;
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
  /** The ITBIS at 16% and at 18%, where each has its own row. Otherwise empty. */
  itbisByRate: number[];
  /** Whether those rows say "16%" and "18%", so that neither can be the whole ITBIS. */
  namesBothRates: boolean;
  tenders: Tender[];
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
export const RATES_AS_CENTS = [1800, 1600];
const PRINTED_RATE = /(1[68])([.,]0+)? ?%/;
const MAX_ITBIS_COUNT = 8;
const MAX_ADJUSTMENT_COUNT = 4;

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

/** A printed sum shows which rows are its terms. Without one, the first rows are. */
function findItbisByRate(amounts: LabeledAmount[], itbis: AmountIndex): number[] {
  const isAmount = (cents: number): boolean => cents > 0 && !RATES_AS_CENTS.includes(cents);
  const values = itbis.listValues(MAX_ITBIS_COUNT).filter(isAmount);
  const summedPair = values
    .flatMap((first, index) => values.slice(index + 1).map((second) => [first, second]))
    .find((pair) => values.includes(sumCents(pair)));
  const firstRows = listDistinctValues(amounts, 'itbis').filter(isAmount).slice(0, 2);
  return summedPair ?? (firstRows.length === 2 ? firstRows : []);
}

function namesBothRates(itbis: AmountIndex, itbisByRate: number[]): boolean {
  const rates = itbisByRate.map(
    (cents) => PRINTED_RATE.exec(itbis.getEvidence(cents).amount?.span.row.text ?? '')?.[1],
  );
  return rates.includes('16') && rates.includes('18');
}

/** An item's row may name the withholdings that apply to it. */
function sumWithholdings(amounts: LabeledAmount[], { lineTotals }: ItemTable): number {
  const totals = amounts.filter((amount) => !lineTotals.includes(amount));
  return sumColumn(listDistinctValues(totals, 'itbisWithheld', 'isrWithheld', 'withheld'));
}

export function collectFigures(
  rows: Row[],
  entriesByRow: Entry[][],
  alignment: Alignment,
): Figures {
  const amounts = restoreDecimalPoints(labelAmounts(rows, entriesByRow, alignment));
  const items = readItemTable(rows, amounts);
  const itbis = createAmountIndex(amounts, ITBIS_SCORES);
  const subtotal = createAmountIndex(amounts, SUBTOTAL_SCORES);
  const subtotalValues = subtotal.listValues(MAX_SUBTOTAL_COUNT).filter((cents) => cents > 0);
  const adjustments = listAdjustments(amounts);
  const itbisByRate = findItbisByRate(amounts, itbis);
  return {
    amounts,
    alignment,
    items,
    mentionsItbis: rows.some(({ text }) => text.includes('ITBIS')),
    unrelatedValues: listDistinctValues(
      amounts,
      'unrelated',
      'withheld',
      'previousBalance',
      'count',
    ),
    previousBalances: listDistinctValues(amounts, 'previousBalance'),
    withheld: sumWithholdings(amounts, items),
    total: createAmountIndex(amounts, TOTAL_SCORES),
    itbis,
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
    itbisByRate,
    namesBothRates: namesBothRates(itbis, itbisByRate),
    tenders: listTenders(amounts),
  };
}
