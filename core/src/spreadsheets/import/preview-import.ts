import { isSmallConsumerSale } from '../../receipts/classification.ts';
import { hasWithholding, needsExchangeRate } from '../../receipts/payment.ts';
import type { Receipt, ReceiptFields } from '../../receipts/receipt.ts';
import { validateReceipt } from '../../receipts/validate-receipt.ts';
import {
  createValidationContext,
  type ValidationContext,
} from '../../receipts/validation-context.ts';
import type { Period } from '../../values/period.ts';
import { compareText } from '../../values/text.ts';
import { listBlockers, listWarnings } from './check-table.ts';
import { sumConsumerSales, type NewConsumerTotal } from './consumer-totals.ts';
import { markRecordedRows, markRepeatedRows } from './find-duplicates.ts';
import {
  listReceipts,
  type ImportedPayment,
  type ImportInput,
  type ImportRow,
} from './import-row.ts';
import type { ImportBlocker, ImportQuestion, ImportWarning } from './notices.ts';
import { readRows } from './read-rows.ts';
import { listSecondReportQuestions, moveSecondReport } from './second-reports.ts';

/** What confirming an import stores. */
export interface ImportChanges {
  /** Each uses one unit of quota. Nothing else does. */
  receipts: Omit<ReceiptFields, 'id' | 'createdAt'>[];
  consumerTotals: NewConsumerTotal[];
  payments: ImportedPayment[];
}

export interface ImportPreview {
  /** With any blocker, no row is read. */
  blockers: ImportBlocker[];
  warnings: ImportWarning[];
  /** Includes the questions that are already answered. */
  questions: ImportQuestion[];
  rows: ImportRow[];
  /** The periods that receive rows, the one with the most rows first. */
  periods: { period: Period; rowCount: number }[];
  changes: ImportChanges;
}

/** A consumer total has no field for a withholding, nor for amounts that await an exchange rate. */
function canFoldIntoTotal(receipt: Receipt): boolean {
  const awaitsRate = needsExchangeRate(receipt) && receipt.exchangeRate === null;
  return isSmallConsumerSale(receipt) && !hasWithholding(receipt) && !awaitsRate;
}

function validateRow(row: ImportRow, context: ValidationContext): ImportRow {
  const { receipt, outcome } = row;
  if (receipt === null || (outcome !== 'new' && outcome !== 'payment')) return row;
  const { issues } = validateReceipt(receipt, context);
  if (!canFoldIntoTotal(receipt)) return { ...row, issues };

  // A sale cannot be corrected once it is inside a total, so its figures must agree beforehand.
  const isRejected = issues.some(
    ({ severity, code }) =>
      severity === 'error' || code === 'totalMismatch' || code === 'itbisAboveRate',
  );
  return {
    ...row,
    outcome: isRejected ? 'rejected' : 'consumer',
    issues: issues.filter(({ code }) => code !== 'consumerSale'),
  };
}

/** A total records no buyers, so a malformed id on a small consumer sale is no reason to reject it. */
function dropConsumerTaxId(row: ImportRow): ImportRow {
  if (row.receipt === null || !canFoldIntoTotal(row.receipt)) return row;
  return { ...row, receipt: { ...row.receipt, counterpartyTaxId: null }, remarks: [] };
}

function markDuplicateRows(rows: readonly ImportRow[], input: ImportInput): ImportRow[] {
  return markRecordedRows(markRepeatedRows(rows.map(dropConsumerTaxId), input.business), input);
}

function validateRows(rows: readonly ImportRow[], input: ImportInput): ImportRow[] {
  const { business, today } = input;
  const receipts = [...input.receipts, ...listReceipts(rows, 'new')];
  const context = createValidationContext({ business, receipts, today });
  return rows.map((row) => validateRow(row, context));
}

export function countRowsByPeriod({
  receipts,
  consumerTotals,
}: ImportChanges): ImportPreview['periods'] {
  const rowCounts = new Map(
    consumerTotals.map(({ period, invoiceCount }) => [period, invoiceCount]),
  );
  for (const { period } of receipts) {
    rowCounts.set(period, (rowCounts.get(period) ?? 0) + 1);
  }
  return [...rowCounts]
    .map(([period, rowCount]) => ({ period, rowCount }))
    .sort(
      (left, right) => right.rowCount - left.rowCount || compareText(right.period, left.period),
    );
}

function collectChanges(rows: readonly ImportRow[], businessId: string): ImportChanges {
  return {
    receipts: listReceipts(rows, 'new').map(
      ({ id, createdAt, ncfType, isConsumer, ...fields }) => fields,
    ),
    consumerTotals: sumConsumerSales(listReceipts(rows, 'consumer'), businessId),
    payments: rows.flatMap(({ payment }) => payment ?? []),
  };
}

/** Works out what importing a table would do. Its time is linear in the row count. */
export function previewImport(input: ImportInput): ImportPreview {
  const blockers = listBlockers(input);
  const { rows: unclassifiedRows, questions: cellQuestions } =
    blockers.length > 0 ? { rows: [], questions: [] } : readRows(input);
  const markedRows = markDuplicateRows(unclassifiedRows, input);
  const questions = [...cellQuestions, ...listSecondReportQuestions(markedRows, input)];
  const movedRows = markedRows.map((row) => moveSecondReport(row, input));
  const rows = validateRows(movedRows, input);
  const changes = collectChanges(rows, input.business.id);
  const consumerPeriods = changes.consumerTotals.map(({ period }) => period);
  const warnings = blockers.length > 0 ? [] : listWarnings(input, consumerPeriods);
  return { blockers, warnings, questions, rows, periods: countRowsByPeriod(changes), changes };
}
