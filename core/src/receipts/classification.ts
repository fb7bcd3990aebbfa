import { getNcfKind, type NcfKind } from '../regime/ncf-types.ts';
import { CONSUMER_ROW_THRESHOLD } from '../regime/thresholds.ts';
import { compareMoney, ZERO } from '../values/money.ts';
import { getNetAmount, getStatedAmounts, getTotalAmount } from './amounts.ts';
import type { Receipt } from './receipt.ts';

type NcfFields = Pick<Receipt, 'ncf' | 'modifiedNcf'>;

export function isCreditNote({ ncf }: Pick<Receipt, 'ncf'>): boolean {
  return getNcfKind(ncf) === 'creditNote';
}

/** Whether the receipt is a credit or debit note. */
export function isNote({ ncf }: Pick<Receipt, 'ncf'>): boolean {
  const kind = getNcfKind(ncf);
  return kind === 'creditNote' || kind === 'debitNote';
}

/** A note takes the kind of the invoice that it modifies. */
export function getInvoiceKind(receipt: NcfFields): NcfKind | null {
  return getNcfKind(isNote(receipt) ? receipt.modifiedNcf : receipt.ncf);
}

/** Whether the buyer issues this kind of receipt: types 11, 13 and 17, and notes on them. */
export function isIssuedByBuyer(receipt: NcfFields): boolean {
  const kind = getInvoiceKind(receipt);
  return kind === 'informalPurchase' || kind === 'minorExpense' || kind === 'paymentAbroad';
}

/** Whether the NCF comes from one of the filer's own sequences. */
export function isIssuedByFiler(receipt: Receipt): boolean {
  return receipt.form !== '606' || isIssuedByBuyer(receipt);
}

/** Whether the 606 or 607 row carries the filer's tax id in place of the counterparty's. */
export function isReportedUnderFiler(receipt: NcfFields): boolean {
  const kind = getInvoiceKind(receipt);
  return kind === 'minorExpense' || kind === 'paymentAbroad' || kind === 'dailyIncome';
}

/** A consumer invoice received, or a note on one. It gives no credit and gets no 606 row. */
export function isConsumerPurchase(receipt: Receipt): boolean {
  return receipt.form === '606' && getInvoiceKind(receipt) === 'consumer';
}

/** A consumer sale that counts in the consumer summary only. */
export function isSmallConsumerSale(receipt: Receipt): boolean {
  return (
    receipt.form === '607' &&
    receipt.isConsumer &&
    compareMoney(getNetAmount(receipt), CONSUMER_ROW_THRESHOLD) < 0
  );
}

/** An electronic note with no amount, which only corrects an invoice's text. */
export function isTextCorrection(receipt: Receipt): boolean {
  return (
    (receipt.ncfType === 'E33' || receipt.ncfType === 'E34') &&
    getTotalAmount(getStatedAmounts(receipt)) === ZERO
  );
}
