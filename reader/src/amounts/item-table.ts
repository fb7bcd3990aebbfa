import type { Row } from '../layout/rows.ts';
import { getColumnOverlap, getText, matchSpans } from '../layout/spans.ts';
import { classifyAmountLabel, isItemHeading } from './amount-roles.ts';
import { sumCents } from './cents.ts';
import { listAmountsWithRole, type LabeledAmount } from './label-amounts.ts';

export interface ItemTable {
  /** The amounts in the rightmost column, above the totals. */
  lineTotals: LabeledAmount[];
  lineSum: number;
  /** The sum of the column headed "ITBIS", if there is one. */
  itbisSum?: number;
}

function sumItbisColumn(headingRows: Row[], itemAmounts: LabeledAmount[]): number | undefined {
  const heading = headingRows
    .flatMap((row) => matchSpans(row, /\S+/g))
    .find(({ span }) => classifyAmountLabel(getText(span)) === 'itbis');
  if (!heading) return undefined;
  const column = itemAmounts.filter(({ span }) => getColumnOverlap(heading.span, span) > -0.5);
  return column.length > 0 ? sumCents(column.map(({ cents }) => cents)) : undefined;
}

export function readItemTable(rows: Row[], amounts: LabeledAmount[]): ItemTable {
  const [firstTotal] = listAmountsWithRole(amounts, 'subtotal', 'taxed', 'total', 'grandTotal');
  const endIndex = firstTotal?.span.row.index ?? rows.length;
  const amountsAboveTotals = amounts.filter(
    ({ span, decimalCount }) => decimalCount >= 2 && span.row.index < endIndex,
  );
  const lastItemIndex = amountsAboveTotals.at(-1)?.span.row.index ?? 0;
  const headingIndex = rows
    .slice(0, lastItemIndex)
    .findLastIndex(
      (row) => row.pageIndex === 0 && isItemHeading(row.text) && classifyAmountLabel(row.text),
    );
  const itemAmounts = amountsAboveTotals.filter(({ span }) => span.row.index > headingIndex);

  const lastAmount = itemAmounts.at(-1);
  const lineTotals = itemAmounts.filter(
    ({ span }) => lastAmount && getColumnOverlap(lastAmount.span, span) > 0,
  );
  // A narrow ticket spreads its headings over two rows.
  const headingRows =
    headingIndex === -1 ? [] : rows.slice(Math.max(0, headingIndex - 1), headingIndex + 2);
  return {
    lineTotals,
    lineSum: sumCents(lineTotals.map(({ cents }) => cents)),
    itbisSum: sumItbisColumn(headingRows, itemAmounts),
  };
}
