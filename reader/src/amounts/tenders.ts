import { CENTS_PER_PESO } from './cents.ts';
import { listDistinctValues, type LabeledAmount } from './label-amounts.ts';

/** Cash that was handed over, and what it paid once the change is taken off. In centavos. */
export interface Tender {
  tendered: number;
  paid: number;
}

const MAX_TENDER_COUNT = 3;
const MAX_TOTAL_DISTANCE = 2;

function listLabeledTenders(amounts: LabeledAmount[]): Tender[] {
  const change = listDistinctValues(amounts, 'change').at(-1);
  if (change === undefined) return [];
  const payments = listDistinctValues(amounts, 'cash', 'paid');
  return payments.map((tendered) => ({ tendered, paid: tendered - change }));
}

/** Even without labels: a total, then a larger amount, then their difference. */
function listTendersByArithmetic(amounts: LabeledAmount[]): Tender[] {
  return amounts.flatMap(({ cents: tendered }, index) => {
    const change = amounts[index + 1];
    if (!change || change.roles.itbis || change.roles.totalItbis || change.roles.discount)
      return [];
    const paid = tendered - change.cents;
    const precedingAmounts = amounts.slice(Math.max(0, index - MAX_TOTAL_DISTANCE), index);
    const isTender = precedingAmounts.some(({ cents }) => cents === paid);
    return isTender && paid !== change.cents ? [{ tendered, paid }] : [];
  });
}

export function listTenders(amounts: LabeledAmount[]): Tender[] {
  return [...listTendersByArithmetic(amounts), ...listLabeledTenders(amounts)]
    .filter(({ tendered, paid }) => paid > 0 && paid < tendered && tendered % CENTS_PER_PESO === 0)
    .slice(-MAX_TENDER_COUNT);
}
