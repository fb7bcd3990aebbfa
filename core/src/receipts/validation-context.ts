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

/** The receipts that share an NCF or a document number. */
interface ReceiptGroup {
  receipts: Receipt[];
  /** Built on first use. Two receipts a key are enough to find one other than the receipt itself. */
  earliestByKey?: Map<string, Receipt[]>;
}

export interface ValidationContext {
  business: Filer;
  today: Day;
  groupByIdentifier: ReadonlyMap<string, ReceiptGroup>;
}

/** Selects, among the receipts with `identifier`, those with `key`. A null part matches nothing. */
interface ReceiptQuery {
  identifier: string | null;
  key: string | null;
}

type QueryFactory = (receipt: Receipt, business: Filer) => ReceiptQuery;

/** Identifies a fiscal receipt by its issuer and NCF. */
export const createNcfQuery: QueryFactory = (receipt, business) => {
  const issuer = isIssuedByFiler(receipt) ? business.taxId : receipt.counterpartyTaxId;
  const side = receipt.form === '607' ? 'sale' : 'purchase';
  return { identifier: receipt.ncf, key: issuer && `${side}|${receipt.businessId}|${issuer}` };
};

/** Identifies the number that a 609 row reports: "INV-1042" and "inv 1042" have one key. */
export function getDocumentKey({ form, documentNumber, ncf }: Receipt): string | null {
  if (form !== '609') return null;
  return (documentNumber ?? ncf)?.replace(/[^A-Za-z0-9]/g, '').toUpperCase() || null;
}

/** Identifies a foreign invoice by its payee and number. */
export const createDocumentQuery: QueryFactory = (receipt) => {
  const payee = receipt.counterpartyTaxId ?? receipt.counterpartyName;
  return {
    identifier: getDocumentKey(receipt),
    key: payee && `document|${receipt.businessId}|${keepAlphanumeric(payee).toUpperCase()}`,
  };
};

function createCounterpartyQuery(receipt: Receipt, form: string): ReceiptQuery {
  const { businessId, counterpartyTaxId: taxId, ncf } = receipt;
  return { identifier: ncf, key: taxId && `${form}|${businessId}|${taxId}` };
}

/** Matches the same NCF and counterparty among sales for a purchase, and the reverse. */
export const createOppositeFormQuery: QueryFactory = (receipt) =>
  createCounterpartyQuery(receipt, receipt.form === '606' ? '607' : '606');

const INDEXED_QUERIES: readonly QueryFactory[] = [
  createNcfQuery,
  createDocumentQuery,
  (receipt) => createCounterpartyQuery(receipt, receipt.form),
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
  const groupByIdentifier = new Map<string, ReceiptGroup>();
  const addToGroup = (identifier: string | null, receipt: Receipt): void => {
    if (identifier === null) return;
    const group = groupByIdentifier.get(identifier);
    if (group) group.receipts.push(receipt);
    else groupByIdentifier.set(identifier, { receipts: [receipt] });
  };
  for (const receipt of receipts) {
    addToGroup(receipt.ncf, receipt);
    const documentKey = getDocumentKey(receipt);
    if (documentKey !== receipt.ncf) addToGroup(documentKey, receipt);
  }
  return { business, today, groupByIdentifier };
}

function indexGroup(
  receipts: readonly Receipt[],
  identifier: string,
  business: Filer,
): Map<string, Receipt[]> {
  const earliestByKey = new Map<string, Receipt[]>();
  for (const receipt of receipts) {
    for (const createQuery of INDEXED_QUERIES) {
      const query = createQuery(receipt, business);
      if (query.identifier !== identifier || query.key === null) continue;
      const candidates = [...(earliestByKey.get(query.key) ?? []), receipt];
      earliestByKey.set(query.key, candidates.sort(compareByCreation).slice(0, 2));
    }
  }
  return earliestByKey;
}

function findOtherReceipt(
  receipt: Receipt,
  { identifier, key }: ReceiptQuery,
  context: ValidationContext,
): Receipt | null {
  if (identifier === null || key === null) return null;
  const isOther = ({ id }: Receipt): boolean => id !== receipt.id;
  const group = context.groupByIdentifier.get(identifier);
  if (!group?.receipts.some(isOther)) return null;
  group.earliestByKey ??= indexGroup(group.receipts, identifier, context.business);
  return group.earliestByKey.get(key)?.find(isOther) ?? null;
}

export function findEarlierReceipt(
  receipt: Receipt,
  createQuery: QueryFactory,
  context: ValidationContext,
): Receipt | null {
  const other = findOtherReceipt(receipt, createQuery(receipt, context.business), context);
  return other !== null && compareByCreation(other, receipt) < 0 ? other : null;
}

/** Returns the invoice that a note modifies, if it is recorded. */
export function findModifiedReceipt(note: Receipt, context: ValidationContext): Receipt | null {
  if (!isNote(note)) return null;
  const { key } = createNcfQuery(note, context.business);
  return findOtherReceipt(note, { identifier: note.modifiedNcf, key }, context);
}

/** Whether a credit note was issued too late to return ITBIS. */
export function isLateCreditNote(receipt: Receipt, context: ValidationContext): boolean {
  if (!isCreditNote(receipt) || receipt.issueDate === null) return false;
  const invoiceDate = receipt.modifiedIssueDate ?? findModifiedReceipt(receipt, context)?.issueDate;
  return invoiceDate
    ? countDaysBetween(invoiceDate, receipt.issueDate) > CREDIT_NOTE_ITBIS_DAYS
    : false;
}
