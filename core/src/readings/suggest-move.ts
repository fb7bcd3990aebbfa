import {
  getStatedAmounts,
  getTotalAmount,
  invoiceAmountsSchema,
  ZERO_INVOICE_AMOUNTS,
  type InvoiceAmounts,
} from '../receipts/amounts.ts';
import { getInvoiceKind, isIssuedByBuyer } from '../receipts/classification.ts';
import type { ValidatedReceipt } from '../receipts/issue.ts';
import { getPaymentPeriod, hasWithholding } from '../receipts/payment.ts';
import type { Receipt, ReceiptPatch } from '../receipts/receipt.ts';
import type { Business } from '../records/business.ts';
import { PAYMENT_METHOD } from '../regime/codes.ts';
import { findCountry } from '../regime/countries.ts';
import type { ReceiptForm } from '../regime/forms.ts';
import { getNcfKind } from '../regime/ncf-types.ts';
import { ZERO } from '../values/money.ts';
import { getPeriod, type Period } from '../values/period.ts';

export interface MoveSuggestion {
  /** `ownInvoice`: the business is on the other side of the invoice than the form assumes. */
  reason: 'otherBusiness' | 'ownInvoice' | 'otherForm';
  businessId: string;
  form: ReceiptForm;
  patch: ReceiptPatch;
}

interface MoveInput {
  receipt: Receipt;
  /** All of the user's businesses, the receipt's own included. */
  businesses: readonly Pick<Business, 'id' | 'taxId'>[];
}

function createPaymentAbroadPatch(receipt: Receipt): ReceiptPatch {
  const amounts = invoiceAmountsSchema.parse(getStatedAmounts(receipt));
  const total = getTotalAmount(amounts);
  const isBlank = total === ZERO && receipt.currency === 'DOP';
  return {
    amountForeign: total === ZERO ? null : total,
    foreignAmounts: total === ZERO ? null : amounts,
    currency: isBlank ? 'USD' : receipt.currency,
    paymentDate: receipt.paymentDate ?? receipt.issueDate,
  };
}

/** The retained parts apply only while they add up to the 609's amount. */
function splitForeignAmount({ amountForeign, foreignAmounts }: Receipt): InvoiceAmounts {
  return foreignAmounts && getTotalAmount(foreignAmounts) === amountForeign
    ? foreignAmounts
    : { ...ZERO_INVOICE_AMOUNTS, amountServices: amountForeign ?? ZERO };
}

/** The 609 takes every invoice as paid on its issue date, even one on credit. */
function isPaymentDateAssumed(receipt: Receipt): boolean {
  return (
    receipt.paymentMethod === PAYMENT_METHOD.credit &&
    receipt.paymentDate === receipt.issueDate &&
    !hasWithholding({ ...receipt, form: '606' })
  );
}

function createDomesticPatch(receipt: Receipt): ReceiptPatch {
  const amounts = splitForeignAmount(receipt);
  const currency = receipt.amountForeign === null ? 'DOP' : receipt.currency;
  return {
    ...(currency === 'DOP' ? { ...amounts, foreignAmounts: null } : { foreignAmounts: amounts }),
    ...(isPaymentDateAssumed(receipt) && { paymentDate: null }),
    amountForeign: null,
    currency,
  };
}

/** Returns the patch that moves `receipt` to `form`, carrying its amount to or from the 609's field. */
export function createFormPatch(receipt: Receipt, form: ReceiptForm): ReceiptPatch {
  if (form === receipt.form) return {};
  if (form === '609') return { form, ...createPaymentAbroadPatch(receipt) };
  return receipt.form === '609' ? { form, ...createDomesticPatch(receipt) } : { form };
}

function getFormForDocument(receipt: Receipt): ReceiptForm {
  if (getNcfKind(receipt.ncf) === 'paymentAbroad') return '609';
  if (isIssuedByBuyer(receipt)) return '606';
  if (receipt.form === '609') return getInvoiceKind(receipt) === null ? '609' : '606';
  const isForeignInvoice = receipt.ncf === null && findCountry(receipt.country ?? '') !== null;
  return receipt.form === '606' && isForeignInvoice ? '609' : receipt.form;
}

function suggestOppositeSide(receipt: Receipt, businessId: string): MoveSuggestion {
  const form = receipt.form === '606' ? '607' : '606';
  const patch: ReceiptPatch = {
    businessId,
    form,
    counterpartyTaxId: receipt.printedFilerTaxId,
    counterpartyName: receipt.printedFilerName,
    isPassport: form === '607' && /[A-Za-z]/.test(receipt.printedFilerTaxId ?? ''),
    printedFilerTaxId: receipt.counterpartyTaxId,
    printedFilerName: receipt.counterpartyName,
  };
  const reason = businessId === receipt.businessId ? 'ownInvoice' : 'otherBusiness';
  return { reason, businessId, form, patch };
}

function suggestSameSide(receipt: Receipt, businessId: string): MoveSuggestion | null {
  const form = getFormForDocument(receipt);
  const isSameBusiness = businessId === receipt.businessId;
  if (isSameBusiness && form === receipt.form) return null;
  const patch = { ...createFormPatch(receipt, form), businessId };
  return { reason: isSameBusiness ? 'otherForm' : 'otherBusiness', businessId, form, patch };
}

/** Suggests the business and form that the invoice itself names, when they are not the receipt's. */
export function suggestMove({ receipt, businesses }: MoveInput): MoveSuggestion | null {
  const findBusinessId = (taxId: string | null): string | undefined => {
    const ids = businesses.filter((business) => business.taxId === taxId).map(({ id }) => id);
    return ids.includes(receipt.businessId) ? receipt.businessId : ids[0];
  };
  const printedId = findBusinessId(receipt.printedFilerTaxId);
  const hasOppositeSide = receipt.form !== '609' && !isIssuedByBuyer(receipt);
  const counterpartyId = hasOppositeSide ? findBusinessId(receipt.counterpartyTaxId) : undefined;

  if (printedId === receipt.businessId) return suggestSameSide(receipt, printedId);
  if (counterpartyId === receipt.businessId) return suggestOppositeSide(receipt, counterpartyId);
  if (printedId) return suggestSameSide(receipt, printedId);
  if (counterpartyId && receipt.printedFilerTaxId !== null)
    return suggestOppositeSide(receipt, counterpartyId);
  return suggestSameSide(receipt, receipt.businessId);
}

/** Returns the period that resolves an issue about the receipt's month, or null. */
export function suggestPeriod(receipt: ValidatedReceipt): Period | null {
  const hasIssue = (code: string): boolean => receipt.issues.some((issue) => issue.code === code);
  if (hasIssue('dateInFuture') || hasIssue('paymentBeforeIssue')) return null;
  if (hasIssue('paymentOutsidePeriod')) return getPaymentPeriod(receipt);
  return receipt.issueDate !== null && hasIssue('issueDateAfterPeriod')
    ? getPeriod(receipt.issueDate)
    : null;
}
