import { recallCounterparty } from '../readings/counterparty-memory.ts';
import { getStatedAmounts, invoiceAmountsSchema, type InvoiceAmounts } from './amounts.ts';
import { applyReceiptPatch } from './apply-patch.ts';
import { RECEIPT_DEFAULTS } from './build-receipt.ts';
import { needsExchangeRate } from './payment.ts';
import {
  receiptFieldsSchema,
  type InvoiceField,
  type Receipt,
  type ReceiptPatch,
} from './receipt.ts';

export const INVOICE_FIELDS = receiptFieldsSchema.shape.fieldEvidence.keyType.options;

/** The currency of `getStatedAmounts(receipt)`. */
export function getStatedCurrency({ currency, foreignAmounts, form }: Receipt): string {
  return foreignAmounts === null || form === '609' ? 'DOP' : currency;
}

/** Returns the patch that sets `amounts`, which are in the currency that the invoice states. */
export function createAmountsPatch(
  receipt: Receipt,
  amounts: Partial<InvoiceAmounts>,
): ReceiptPatch {
  return needsExchangeRate(receipt) && receipt.foreignAmounts
    ? { foreignAmounts: { ...receipt.foreignAmounts, ...amounts } }
    : amounts;
}

/** Returns the patch that keeps the stated figures and changes only their currency. */
export function createCurrencyPatch(receipt: Receipt, currency: string): ReceiptPatch {
  if (receipt.form === '609' || currency === receipt.currency) return { currency };
  const amounts = invoiceAmountsSchema.parse(getStatedAmounts(receipt));
  return currency === 'DOP'
    ? { currency, ...amounts, foreignAmounts: null }
    : { currency, foreignAmounts: amounts };
}

/** Lists the fields that hold neither their default nor a value that was read. */
export function listEnteredFields(receipt: Receipt): InvoiceField[] {
  return INVOICE_FIELDS.filter(
    (field) =>
      field !== 'currency' &&
      receipt[field] !== RECEIPT_DEFAULTS[field] &&
      receipt.fieldEvidence[field] === undefined,
  );
}

/** Whether `receipt` was opened for manual entry and nothing has been entered. */
export function isBlankDraft(receipt: Receipt): boolean {
  return (
    receipt.awaiting !== null &&
    receipt.sourceType === 'manual' &&
    listEnteredFields(receipt).length === 0
  );
}

interface EditInput {
  receipt: Receipt;
  patch: ReceiptPatch;
  previousReceipts: readonly Receipt[];
  /** The fields that the user has set, those of `patch` included. */
  typedFields: readonly string[];
}

function recallEditedCounterparty(input: EditInput): ReceiptPatch {
  const { patch, typedFields } = input;
  if (patch.counterpartyTaxId === undefined) return {};
  const receipt = applyReceiptPatch(input.receipt, patch);
  // A name that was neither typed nor read was recalled for the previous tax id.
  const isNameStale =
    !typedFields.includes('counterpartyName') && !receipt.fieldEvidence.counterpartyName;
  return {
    ...(isNameStale && { counterpartyName: null }),
    ...recallCounterparty({ ...input, receipt }),
  };
}

/** A payment abroad is taken as paid on its issue date until the user says otherwise. */
function derivePaymentDate({ receipt, patch, typedFields }: EditInput): ReceiptPatch {
  const isDerived = receipt.form === '609' && !typedFields.includes('paymentDate');
  return isDerived && patch.issueDate !== undefined ? { paymentDate: patch.issueDate } : {};
}

/** Extends the user's `patch` of a draft with the defaults that follow from it. */
export function addDependentDefaults(input: EditInput): ReceiptPatch {
  if (input.receipt.awaiting === null) return input.patch;
  return { ...recallEditedCounterparty(input), ...derivePaymentDate(input), ...input.patch };
}
