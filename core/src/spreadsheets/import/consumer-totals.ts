import { summarizeSale, sumSummaries } from '../../filings/consumer-summary.ts';
import type { Receipt } from '../../receipts/receipt.ts';
import type { ConsumerTotal } from '../../records/consumer-total.ts';

export type NewConsumerTotal = Omit<ConsumerTotal, 'id' | 'createdAt'>;

function isNextNcf(previous: string, ncf: string): boolean {
  return previous[0] === ncf[0] && Number(ncf.slice(1)) === Number(previous.slice(1)) + 1;
}

/** Each range holds consecutive NCFs only, so an NCF that is absent now can be imported later. */
function createNcfRanges(ncfs: readonly string[]): ConsumerTotal['ncfRanges'] {
  const ranges: ConsumerTotal['ncfRanges'] = [];
  for (const ncf of [...ncfs].sort()) {
    const range = ranges[ranges.length - 1];
    if (range && isNextNcf(range.last, ncf)) range.last = ncf;
    else ranges.push({ first: ncf, last: ncf });
  }
  return ranges;
}

/** Returns one total for each period of `sales`. */
export function sumConsumerSales(
  sales: readonly Receipt[],
  businessId: string,
): NewConsumerTotal[] {
  const periods = [...new Set(sales.map(({ period }) => period))].sort();
  return periods.map((period) => {
    const periodSales = sales.filter((sale) => sale.period === period);
    return {
      businessId,
      period,
      source: 'import',
      ...sumSummaries(periodSales.map(summarizeSale)),
      ncfRanges: createNcfRanges(periodSales.flatMap(({ ncf }) => ncf ?? [])),
    };
  });
}
