import { buildReceipt } from '../../receipts/build-receipt.ts';
import { recallCounterparty } from '../../readings/counterparty-memory.ts';
import type { Receipt } from '../../receipts/receipt.ts';
import { FIRST_PERIOD } from '../../regime/thresholds.ts';
import type { Day } from '../../values/day.ts';
import { getPeriod, type Period } from '../../values/period.ts';
import { sanitizeText } from '../../values/text.ts';
import type { TableRow } from '../tables/table.ts';
import { detectConventions } from './conventions.ts';
import type { ImportInput, ImportRow } from './import-row.ts';
import type { ImportQuestion } from './notices.ts';
import { listStatedFields, readFields, type RowFields } from './read-fields.ts';
import { getRowKind, isVoided } from './row-kind.ts';
import { RowReader } from './row-reader.ts';

const EXCERPT_LENGTH = 160;
/** Later than any recorded receipt, so that a duplicate is reported on the imported row. */
const PREVIEW_CREATED_AT = '2099-12-31T00:00:00.000Z';
/** Bounds the work of supplier memory for each row. */
const RECALLED_RECEIPT_COUNT = 5;

function groupRecentReceipts({ receipts, form }: ImportInput): Map<string | null, Receipt[]> {
  const receiptsByTaxId = new Map<string | null, Receipt[]>();
  for (const receipt of receipts) {
    if (receipt.form !== form || receipt.counterpartyTaxId === null) continue;
    const group = [...(receiptsByTaxId.get(receipt.counterpartyTaxId) ?? []), receipt];
    receiptsByTaxId.set(receipt.counterpartyTaxId, group.slice(-RECALLED_RECEIPT_COUNT));
  }
  return receiptsByTaxId;
}

/** A missing or mistyped date stays in the active period, where the user can open and correct it. */
function getPeriodOfDate(
  day: Day | null | undefined,
  { activePeriod, today }: ImportInput,
): Period {
  if (!day) return activePeriod;
  const period = getPeriod(day);
  return period >= FIRST_PERIOD && period <= getPeriod(today) ? period : activePeriod;
}

function createReceiptBuilder(input: ImportInput): (rowNumber: number, row: RowFields) => Receipt {
  const { business, form, period } = input;
  const receiptsByTaxId = groupRecentReceipts(input);
  return (rowNumber, row) => {
    const receipt = buildReceipt({
      id: `row-${rowNumber}`,
      businessId: business.id,
      form,
      period: period ?? getPeriodOfDate(row.fields.issueDate, input),
      sourceType: 'import',
      createdAt: PREVIEW_CREATED_AT,
      // Last, because V8 is several times slower at adding properties after a spread.
      ...row.fields,
    });
    const previousReceipts = receiptsByTaxId.get(receipt.counterpartyTaxId);
    if (!previousReceipts) return receipt;
    const patch = recallCounterparty({
      receipt,
      previousReceipts,
      typedFields: listStatedFields(row),
    });
    return buildReceipt({ ...receipt, ...patch });
  };
}

function createExcerpt({ cells }: TableRow): string {
  return sanitizeText(cells.filter((cell) => cell !== '').join(' · '), EXCERPT_LENGTH);
}

function createRow(
  { row }: RowReader,
  {
    outcome,
    receipt = null,
    problems = [],
    remarks = [],
  }: Partial<ImportRow> & Pick<ImportRow, 'outcome'>,
): ImportRow {
  const excerpt = receipt ? '' : createExcerpt(row);
  return { number: row.number, outcome, excerpt, receipt, issues: [], problems, remarks };
}

function listFirstQuestions(readers: readonly RowReader[]): ImportQuestion[] {
  const questionById = new Map<string, ImportQuestion>();
  for (const question of readers.flatMap(({ questions }) => questions)) {
    if (!questionById.has(question.id)) questionById.set(question.id, question);
  }
  return [...questionById.values()];
}

export function countInvoiceRows(input: ImportInput): number {
  return input.table.rows.filter((row) => getRowKind(new RowReader(row, input)) === 'invoice')
    .length;
}

/** Reads each row by itself. The outcomes are "new", "skipped" and "rejected". */
export function readRows(input: ImportInput): { rows: ImportRow[]; questions: ImportQuestion[] } {
  const readers = input.table.rows.map((row) => new RowReader(row, input));
  const kinds = readers.map(getRowKind);
  const invoiceReaders = readers.filter((_, index) => kinds[index] === 'invoice');
  const conventions = detectConventions(invoiceReaders, input.period ?? input.activePeriod);
  const buildRowReceipt = createReceiptBuilder(input);

  const readInvoiceRow = (reader: RowReader): ImportRow => {
    const { row, problems, remarks } = reader;
    if (row.isMisaligned) {
      return createRow(reader, { outcome: 'rejected', problems: [{ code: 'misaligned' }] });
    }
    if (isVoided(reader))
      return createRow(reader, { outcome: 'skipped', remarks: [{ code: 'voided' }] });

    // Without an NCF, a second import could not recognize the row.
    if (!/\d/.test(reader.getText('ncf'))) problems.push({ code: 'ncfMissing' });
    const rowFields = readFields(reader, conventions, input.business);
    if (problems.length > 0) return createRow(reader, { outcome: 'rejected', problems });
    return createRow(reader, {
      outcome: 'new',
      receipt: buildRowReceipt(row.number, rowFields),
      remarks,
    });
  };

  const rows = readers.flatMap((reader, index) => {
    if (kinds[index] === 'empty') return [];
    if (kinds[index] === 'invoice') return readInvoiceRow(reader);
    return createRow(reader, { outcome: 'skipped', remarks: [{ code: 'notInvoice' }] });
  });
  return { rows, questions: listFirstQuestions(invoiceReaders) };
}
