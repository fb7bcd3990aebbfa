import { createNcfRangeLookup } from '../../filings/ncf-ranges.ts';
import { getStatedAmounts, getTotalAmount } from '../../receipts/amounts.ts';
import { createPaymentPatch } from '../../readings/suggest-withholdings.ts';
import { hasWithholding } from '../../receipts/payment.ts';
import type { Receipt } from '../../receipts/receipt.ts';
import { createNcfQuery } from '../../receipts/validation-context.ts';
import type { Filer } from '../../records/business.ts';
import { formatMoney, type Money } from '../../values/money.ts';
import { formatNumericPeriod } from '../../values/period.ts';
import type { ImportInput, ImportRow } from './import-row.ts';

function getStatedTotal(receipt: Receipt): Money {
  return getTotalAmount(getStatedAmounts(receipt));
}

/** A purchase without its supplier's id is identified by its NCF and date. */
function getInvoiceKey(receipt: Receipt, business: Filer): string {
  const { identifier, key } = createNcfQuery(receipt, business);
  return key === null ? getKeyWithoutIssuer(receipt) : `${key}|${identifier}`;
}

function getKeyWithoutIssuer({ form, ncf, issueDate }: Receipt): string {
  return `${form}|${ncf}|${issueDate}`;
}

function serializeFigures(receipt: Receipt): string {
  const { issueDate, itbis, itbisWithheld, isrWithheld } = receipt;
  return [issueDate, getStatedTotal(receipt), itbis, itbisWithheld, isrWithheld].join();
}

/**
 * Skips a row that repeats an earlier one. Rows that share an NCF but differ in their figures are
 * all rejected: they may be the lines of one invoice, so no single one is right.
 */
export function markRepeatedRows(rows: readonly ImportRow[], business: Filer): ImportRow[] {
  const groups = new Map<
    string,
    { firstNumber: number; first: Receipt; conflictNumber?: number }
  >();
  for (const { receipt, number } of rows) {
    if (receipt === null) continue;
    const key = getInvoiceKey(receipt, business);
    const group = groups.get(key);
    if (!group) groups.set(key, { firstNumber: number, first: receipt });
    else if (serializeFigures(group.first) !== serializeFigures(receipt))
      group.conflictNumber ??= number;
  }

  return rows.map((row): ImportRow => {
    const group = row.receipt && groups.get(getInvoiceKey(row.receipt, business));
    if (!group) return row;
    const { firstNumber, conflictNumber } = group;
    if (conflictNumber !== undefined) {
      const params = { rowNumber: row.number === firstNumber ? conflictNumber : firstNumber };
      return { ...row, outcome: 'rejected', problems: [{ code: 'conflictingRows', params }] };
    }
    if (row.number === firstNumber) return row;
    const params = { rowNumber: firstNumber };
    return { ...row, outcome: 'skipped', remarks: [{ code: 'repeated', params }] };
  });
}

function compareWithRecorded(receipt: Receipt, recorded: Receipt): Partial<ImportRow> {
  const total = formatMoney(getTotalAmount(recorded));
  const params = { period: formatNumericPeriod(recorded.period), total };
  const hasSameTotal = [getTotalAmount(recorded), getStatedTotal(recorded)].includes(
    getStatedTotal(receipt),
  );
  if (!hasSameTotal)
    return { outcome: 'recorded', remarks: [{ code: 'recordedWithOtherTotal', params }] };

  // An invoice on credit is reported again in the month in which it is paid with a withholding.
  const { paymentDate, paymentSplit } = receipt;
  if (paymentDate === null || !hasWithholding(receipt) || hasWithholding(recorded)) {
    return { outcome: 'recorded', remarks: [{ code: 'recorded', params }] };
  }
  const patch = { ...createPaymentPatch(recorded, { ...receipt, paymentDate }), paymentSplit };
  return {
    outcome: 'payment',
    receipt: { ...recorded, ...patch },
    payment: { receiptId: recorded.id, patch },
    remarks: [{ code: 'withholdingAdded', params }],
  };
}

/** Marks the rows that are already recorded, as a receipt or inside an imported consumer total. */
export function markRecordedRows(rows: readonly ImportRow[], input: ImportInput): ImportRow[] {
  const { business, receipts, consumerTotals } = input;
  const recordedByKey = new Map<string, Receipt>();
  for (const receipt of [...receipts].reverse()) {
    recordedByKey.set(getInvoiceKey(receipt, business), receipt);
    // Still matches after the user has added the supplier's id that the file lacks.
    recordedByKey.set(getKeyWithoutIssuer(receipt), receipt);
  }
  const isInConsumerTotal = createNcfRangeLookup(
    consumerTotals.flatMap(({ ncfRanges }) => ncfRanges),
  );

  return rows.map((row): ImportRow => {
    const { receipt } = row;
    if (receipt === null || row.outcome !== 'new') return row;
    const recorded = recordedByKey.get(getInvoiceKey(receipt, business));
    if (recorded) return { ...row, ...compareWithRecorded(receipt, recorded) };
    return receipt.form === '607' && receipt.isConsumer && isInConsumerTotal(receipt.ncf ?? '')
      ? { ...row, outcome: 'recorded', remarks: [{ code: 'inConsumerTotal' }] }
      : row;
  });
}
