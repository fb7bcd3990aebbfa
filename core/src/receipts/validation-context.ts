import type { Filer } from '../records/business.ts';
import { CREDIT_NOTE_ITBIS_DAYS } from '../regime/thresholds.ts';
import { countDaysBetween, type Day } from '../values/day.ts';
import { compareText, keepAlphanumeric } from '../values/text.ts';
import { isCreditNote, isIssuedByFiler, isNote } from './classification.ts';
import type { Receipt } from './receipt.ts';

export interface ValidationInput {
  business: Filer;
  /** The business's receipts of every period. */
  receipts: readonly Receipt[];
  today: Day;
}

export interface ValidationContext {
  business: Filer;
  today: Day;
  /** The two earliest receipts for each key: enough to find one other than the receipt itself. */
  earliestByKey: ReadonlyMap<string, readonly Receipt[]>;
}

type KeyFunction = (receipt: Receipt, business: Filer) => string | null;

function createIssuedKey(receipt: Receipt, business: Filer, ncf: string | null): string | null {
  const issuer = isIssuedByFiler(receipt) ? business.taxId : receipt.counterpartyTaxId;
  const side = receipt.form === '607' ? 'sale' : 'purchase';
  return ncf === null || issuer === null ? null : `${side}|${receipt.businessId}|${issuer}|${ncf}`;
}

/** Identifies a fiscal receipt by its issuer and NCF. */
export const getNcfKey: KeyFunction = (receipt, business) =>
  createIssuedKey(receipt, business, receipt.ncf);

/** Identifies a foreign invoice by its payee and number. */
export const getDocumentKey: KeyFunction = (receipt) => {
  const payee = receipt.counterpartyTaxId ?? receipt.counterpartyName;
  if (receipt.form !== '609' || receipt.documentNumber === null || payee === null) return null;
  const normalizedPayee = keepAlphanumeric(payee).toUpperCase();
  return `document|${receipt.businessId}|${normalizedPayee}|${receipt.documentNumber}`;
};

function createCounterpartyKey(receipt: Receipt, form: string): string | null {
  const { businessId, counterpartyTaxId, ncf } = receipt;
  if (receipt.form === '609' || ncf === null || counterpartyTaxId === null) return null;
  return `${form}|${businessId}|${counterpartyTaxId}|${ncf}`;
}

/** Matches the same NCF and counterparty among sales for a purchase, and the reverse. */
export const getOppositeFormKey: KeyFunction = (receipt) =>
  createCounterpartyKey(receipt, receipt.form === '606' ? '607' : '606');

const INDEXED_KEYS: readonly KeyFunction[] = [
  getNcfKey,
  getDocumentKey,
  (receipt) => createCounterpartyKey(receipt, receipt.form),
];

/** Orders records by creation. Ties break by period, then id, so every device agrees. */
export function compareByCreation(
  left: Pick<Receipt, 'createdAt' | 'period' | 'id'>,
  right: Pick<Receipt, 'createdAt' | 'period' | 'id'>,
): number {
  return (
    Date.parse(left.createdAt) - Date.parse(right.createdAt) ||
    compareText(left.period, right.period) ||
    compareText(left.id, right.id)
  );
}

export function createValidationContext(input: ValidationInput): ValidationContext {
  const { business, receipts, today } = input;
  const earliestByKey = new Map<string, Receipt[]>();
  for (const receipt of receipts) {
    for (const getKey of INDEXED_KEYS) {
      const key = getKey(receipt, business);
      if (key === null) continue;
      const others = earliestByKey.get(key);
      earliestByKey.set(
        key,
        others ? [...others, receipt].sort(compareByCreation).slice(0, 2) : [receipt],
      );
    }
  }
  return { business, today, earliestByKey };
}

function findOther(
  receipt: Receipt,
  key: string | null,
  context: ValidationContext,
): Receipt | null {
  if (key === null) return null;
  return context.earliestByKey.get(key)?.find(({ id }) => id !== receipt.id) ?? null;
}

export function findEarlierReceipt(
  receipt: Receipt,
  getKey: KeyFunction,
  context: ValidationContext,
): Receipt | null {
  const other = findOther(receipt, getKey(receipt, context.business), context);
  return other !== null && compareByCreation(other, receipt) < 0 ? other : null;
}

/** Returns the invoice that a note modifies, if it is recorded. */
export function findModifiedReceipt(note: Receipt, context: ValidationContext): Receipt | null {
  if (!isNote(note)) return null;
  return findOther(note, createIssuedKey(note, context.business, note.modifiedNcf), context);
}

/** Whether a credit note was issued too late to return ITBIS. */
export function isLateCreditNote(receipt: Receipt, context: ValidationContext): boolean {
  if (!isCreditNote(receipt) || receipt.issueDate === null) return false;
  const invoiceDate = receipt.modifiedIssueDate ?? findModifiedReceipt(receipt, context)?.issueDate;
  return invoiceDate
    ? countDaysBetween(invoiceDate, receipt.issueDate) > CREDIT_NOTE_ITBIS_DAYS
    : false;
}
