import { getPaymentPeriod, hasWithholding } from '../../receipts/payment.ts';
import { FIRST_PERIOD } from '../../regime/thresholds.ts';
import { formatDay, type Day } from '../../values/day.ts';
import { formatNumericPeriod, getPeriod } from '../../values/period.ts';
import { getColumnName } from '../tables/table.ts';
import type { ImportInput, ImportRow } from './import-row.ts';
import type { ImportQuestion } from './notices.ts';

// An invoice is reported a second time in the month of its withholding. That row looks the same as
// a late first report, but its ITBIS must not count again.

/** Returns the date of a new row's invoice if it is from an earlier month than its withholding. */
function findEarlierIssueDate({ receipt, outcome }: ImportRow): Day | null {
  if (outcome !== 'new' || !receipt?.issueDate) return null;
  if (!hasWithholding(receipt) || getPaymentPeriod(receipt) !== receipt.period) return null;
  const issuePeriod = getPeriod(receipt.issueDate);
  return issuePeriod >= FIRST_PERIOD && issuePeriod < receipt.period ? receipt.issueDate : null;
}

export function listSecondReportQuestions(
  rows: readonly ImportRow[],
  { table, mapping }: ImportInput,
): ImportQuestion[] {
  for (const row of rows) {
    const issueDate = findEarlierIssueDate(row);
    if (issueDate === null) continue;
    const column = getColumnName(table, mapping.indexOf('issueDate'));
    return [{ id: 'earlierInvoice', rowNumber: row.number, column, value: formatDay(issueDate) }];
  }
  return [];
}

/** Moves a row to its month of issue when the user answers that it was reported there. */
export function moveSecondReport(row: ImportRow, { answers }: ImportInput): ImportRow {
  const issueDate = answers.earlierInvoice === 'reported' ? findEarlierIssueDate(row) : null;
  if (row.receipt === null || issueDate === null) return row;
  const period = getPeriod(issueDate);
  const params = { period: formatNumericPeriod(period) };
  return {
    ...row,
    receipt: { ...row.receipt, period },
    remarks: [...row.remarks, { code: 'reportedAgain', params }],
  };
}
