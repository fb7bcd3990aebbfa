import type { Issue, ValidatedReceipt } from '../receipts/issue.ts';
import type { ConsumerSummary, ConsumerTotal } from '../records/consumer-total.ts';
import { filingFormSchema, type ReceiptForm } from '../regime/forms.ts';
import { LAYOUTS, type LayoutColumn } from '../regime/layouts.ts';
import { isElectronicNcf } from '../values/ncf.ts';
import type { Period } from '../values/period.ts';
import { listOverlappingImports } from './consumer-imports.ts';
import { getConsumerSummary } from './consumer-summary.ts';
import {
  findExclusionReason,
  getReportedReceipt,
  isReceiptInFiling,
  sumReportedReceipts,
  type ExclusionReason,
  type FilingKey,
  type FilingTotals,
} from './entries.ts';
import { createFilingRows, getFileName, serializeFiling, type FilingRow } from './file-format.ts';
import { listFilingReceipts } from './filing-receipts.ts';
import { isReportable, validateLedger, type Ledger, type LedgerInput } from './ledger.ts';
import { ROW_FACTORIES } from './rows.ts';
import type { ValidatedVoidedNcf } from './voided-ncfs.ts';

export type FilingRecord = ValidatedReceipt | ValidatedVoidedNcf;

export type FilingBlocker =
  | { reason: 'error' | 'draft'; record: FilingRecord }
  | { reason: 'overlappingImport'; total: ConsumerTotal }
  | { reason: 'tooManyRows'; maxRowCount: number };

export interface Filing extends FilingKey {
  fileName: string;
  /** Empty when the filing is blocked or has no rows. */
  content: string;
  recordCount: number;
  layoutVersion: string;
  columns: readonly LayoutColumn[];
  /** The rows of the records that are reviewed and free of errors. */
  rows: FilingRow[];
  totals: FilingTotals;
  /** Whether the month is complete and has no rows, so that it is declared "en cero". */
  isZero: boolean;
  isBlocked: boolean;
  blockers: FilingBlocker[];
  /** The user confirms these before the file is shared. */
  warnings: { record: FilingRecord; issue: Issue }[];
  leftOut: { receipt: ValidatedReceipt; reason: ExclusionReason }[];
  /** 607 only. */
  consumerSummary: ConsumerSummary | null;
  /** 607 only: whether every sale is an e-CF. A business that issues no others owes no 607. */
  isAllElectronic: boolean;
}

type FilingBody = Pick<Filing, 'rows' | 'totals' | 'leftOut'>;

export function listFilingRecords(ledger: Ledger, key: FilingKey): FilingRecord[] {
  return key.form === '608'
    ? ledger.voidedNcfs.filter(({ period }) => period === key.period)
    : listFilingReceipts(ledger.receipts, key);
}

function buildReceiptBody(ledger: Ledger, form: ReceiptForm, period: Period): FilingBody {
  const key = { form, period };
  const classified = listFilingReceipts(ledger.receipts, key)
    .filter(isReportable)
    .map((receipt) => ({ receipt, reason: findExclusionReason(receipt) }));
  const reported = classified
    .filter(({ reason }) => reason === null)
    .map(({ receipt }) => getReportedReceipt(receipt, key, ledger.context));
  return {
    rows: createFilingRows(form, reported, (receipt) =>
      ROW_FACTORIES[form](receipt, ledger.context),
    ),
    totals: sumReportedReceipts(reported, period),
    leftOut: classified.flatMap(({ receipt, reason }) => (reason ? [{ receipt, reason }] : [])),
  };
}

function buildVoidedBody(ledger: Ledger, period: Period): FilingBody {
  const records = ledger.voidedNcfs.filter(
    (record) => record.period === period && isReportable(record),
  );
  return {
    rows: createFilingRows('608', records, ({ ncf, issueDate, reason }) => ({
      ncf,
      issueDate,
      reason,
    })),
    totals: sumReportedReceipts([], period),
    leftOut: [],
  };
}

function listBlockers(
  records: readonly FilingRecord[],
  rowCount: number,
  maxRowCount: number,
): FilingBlocker[] {
  const blockers = records.flatMap((record): FilingBlocker[] =>
    record.status === 'error' || record.status === 'draft'
      ? [{ reason: record.status, record }]
      : [],
  );
  return rowCount > maxRowCount ? [...blockers, { reason: 'tooManyRows', maxRowCount }] : blockers;
}

export function listImportBlockers(ledger: Ledger, { form, period }: FilingKey): FilingBlocker[] {
  const totals = form === '607' ? listOverlappingImports(ledger.consumerTotals, period) : [];
  return totals.map((total) => ({ reason: 'overlappingImport', total }));
}

function areAllSalesElectronic({ receipts, consumerTotals }: Ledger, period: Period): boolean {
  const saleNcfs = receipts
    .filter((receipt) => receipt.period === period && receipt.form === '607')
    .map(({ ncf }) => ncf);
  // A typed total names no NCFs, so its sales cannot be taken as electronic.
  const totalNcfs = consumerTotals
    .filter((total) => total.period === period)
    .flatMap(({ ncfRanges }) =>
      ncfRanges.length === 0 ? [null] : ncfRanges.map(({ first }) => first),
    );
  const ncfs = [...saleNcfs, ...totalNcfs];
  return ncfs.length > 0 && ncfs.every(isElectronicNcf);
}

export function buildFiling(ledger: Ledger, { form, period }: FilingKey): Filing {
  const layout = LAYOUTS[form];
  const records = listFilingRecords(ledger, { form, period });
  const body =
    form === '608' ? buildVoidedBody(ledger, period) : buildReceiptBody(ledger, form, period);
  const recordCount = body.rows.length;
  const blockers = [
    ...listBlockers(records, recordCount, layout.maxRowCount),
    ...listImportBlockers(ledger, { form, period }),
  ];
  const isBlocked = blockers.length > 0;
  const header = { form, period, taxId: ledger.context.business.taxId };
  return {
    form,
    period,
    fileName: getFileName(header),
    content: isBlocked || recordCount === 0 ? '' : serializeFiling(header, body.rows),
    recordCount,
    layoutVersion: layout.version,
    columns: layout.columns,
    ...body,
    isZero: !isBlocked && recordCount === 0,
    isBlocked,
    blockers,
    warnings: records
      .filter(isReportable)
      .flatMap((record) => record.issues.map((issue) => ({ record, issue }))),
    consumerSummary: form === '607' ? getConsumerSummary(ledger, period) : null,
    isAllElectronic: form === '607' && areAllSalesElectronic(ledger, period),
  };
}

/** Validates the records afresh, whatever `status` they carry, and builds one form's file. */
export function prepareFiling(input: LedgerInput & FilingKey): Filing {
  const ledger = validateLedger(input, (receipt) => isReceiptInFiling(receipt, input));
  return buildFiling(ledger, input);
}

/** Like `prepareFiling` for each form, but it indexes and validates the records once. */
export function prepareMonthFilings(input: LedgerInput & { period: Period }): Filing[] {
  const keys = filingFormSchema.options.map((form) => ({ form, period: input.period }));
  const ledger = validateLedger(input, (receipt) =>
    keys.some((key) => isReceiptInFiling(receipt, key)),
  );
  return keys.map((key) => buildFiling(ledger, key));
}
