import type { ReceiptStatus, ValidatedReceipt } from '../receipts/issue.ts';
import type { ConsumerSummary } from '../records/consumer-total.ts';
import type { ExportJob } from '../records/export-job.ts';
import type { FilingForm } from '../regime/forms.ts';
import { FILING_DUE_DAY } from '../regime/thresholds.ts';
import { addDays, countDaysBetween, type Day } from '../values/day.ts';
import { sumMoney, ZERO, type Money } from '../values/money.ts';
import { addMonths, getFirstDay, type Period } from '../values/period.ts';
import { getConsumerSummary } from './consumer-summary.ts';
import {
  findExclusionReason,
  getReportedReceipt,
  isReceiptInFiling,
  sumReportedReceipts,
  type FilingKey,
} from './entries.ts';
import { getExportState, listFilingExports, type ExportState } from './export-jobs.ts';
import { buildItbisEstimate, type ItbisEstimate } from './itbis-estimate.ts';
import { createLedger, filterByBusiness, type Ledger, type LedgerInput } from './ledger.ts';
import { buildFiling, listFilingRecords, listImportBlockers } from './prepare-filing.ts';

export type FilingState = 'empty' | 'inProgress' | 'ready' | ExportState;

export interface FormOverview {
  /** The records that the filing depends on, whether or not they get a row. */
  count: number;
  errorCount: number;
  warningCount: number;
  draftCount: number;
  /** Of the saved receipts. The 606's leave out consumer invoices; the 607's include its summary. */
  amount: Money;
  itbis: Money;
  state: FilingState;
}

interface Deadline {
  dueDate: Day;
  /** Negative once the due date has passed. */
  daysLeft: number;
}

export interface MonthOverview {
  forms: Record<FilingForm, FormOverview>;
  consumerSummary: ConsumerSummary | null;
  estimate: ItbisEstimate;
  deadline: Deadline;
}

export function getDeadline(period: Period, today: Day): Deadline {
  const dueDate = addDays(getFirstDay(addMonths(period, 1)), FILING_DUE_DAY - 1);
  return { dueDate, daysLeft: countDaysBetween(today, dueDate) };
}

function getUnexportedState(hasActivity: boolean, blockerCount: number): FilingState {
  if (!hasActivity) return 'empty';
  return blockerCount > 0 ? 'inProgress' : 'ready';
}

function getFormOverview(
  ledger: Ledger,
  key: FilingKey,
  exportJobs: readonly ExportJob[],
  summary: ConsumerSummary | null,
): FormOverview {
  const records = listFilingRecords(ledger, key);
  const countRecords = (status: ReceiptStatus): number =>
    records.filter((record) => record.status === status).length;
  const [errorCount, draftCount] = [countRecords('error'), countRecords('draft')];

  const saved = ledger.receipts
    .filter((receipt) => isReceiptInFiling(receipt, key) && receipt.status !== 'draft')
    .filter((receipt) => !receipt.isConsumer && findExclusionReason(receipt) === null)
    .map((receipt) => getReportedReceipt(receipt, key, ledger.context));
  const totals = sumReportedReceipts(saved, key.period);

  // The file is built only when there is an export to compare it with.
  const jobs = listFilingExports(exportJobs, key);
  const exportState = jobs.length > 0 ? getExportState(buildFiling(ledger, key), jobs) : null;
  const hasActivity = records.length > 0 || summary !== null;
  const blockerCount = errorCount + draftCount + listImportBlockers(ledger, key).length;
  return {
    count: records.length,
    errorCount,
    warningCount: countRecords('warning'),
    draftCount,
    amount: sumMoney([totals.amount, summary?.amount ?? ZERO]),
    itbis: sumMoney([totals.itbis, summary?.itbis ?? ZERO]),
    state: exportState ?? getUnexportedState(hasActivity, blockerCount),
  };
}

/** Summarizes a month from receipts that are already validated. */
export function getMonthOverview(
  input: LedgerInput<ValidatedReceipt> & { exportJobs?: readonly ExportJob[]; period: Period },
): MonthOverview {
  const { business, period, today } = input;
  const ledger = createLedger(input);
  const exportJobs = filterByBusiness(input.exportJobs, business);
  const consumerSummary = getConsumerSummary(ledger, period);
  const getOverview = (form: FilingForm): FormOverview =>
    getFormOverview(ledger, { form, period }, exportJobs, form === '607' ? consumerSummary : null);
  return {
    forms: {
      606: getOverview('606'),
      607: getOverview('607'),
      608: getOverview('608'),
      609: getOverview('609'),
    },
    consumerSummary,
    estimate: buildItbisEstimate(ledger, period, consumerSummary),
    deadline: getDeadline(period, today),
  };
}
