import { getStatedAmounts, NET_AMOUNT_FIELDS, type InvoiceAmounts } from '../receipts/amounts.ts';
import { isNote } from '../receipts/classification.ts';
import { isPaidInLaterPeriod } from '../receipts/payment.ts';
import type { InvoiceField, Receipt, ReceiptPatch } from '../receipts/receipt.ts';
import { compareByCreation } from '../receipts/validation-context.ts';
import { PAYMENT_METHOD, type PaymentMethod } from '../regime/codes.ts';
import type { ReceiptForm } from '../regime/forms.ts';
import { ZERO } from '../values/money.ts';

interface MemoryInput {
  receipt: Receipt;
  previousReceipts: readonly Receipt[];
}

type NetAmountField = 'amountGoods' | 'amountServices';

const REMEMBERED_FIELDS: Record<ReceiptForm, readonly InvoiceField[]> = {
  606: ['counterpartyName', 'paymentMethod', 'expenseType'],
  607: ['counterpartyName', 'paymentMethod', 'incomeType'],
  609: [
    'counterpartyName',
    'counterpartyTaxId',
    'paymentMethod',
    'expenseType',
    'country',
    'payeeKind',
    'serviceDetail',
    'relatedParty',
  ],
};

/** Many foreign invoices print no tax id, so a payee is also recognized by name. */
function isSameCounterparty(receipt: Receipt, other: Receipt): boolean {
  const { counterpartyTaxId: taxId, counterpartyName: name } = receipt;
  if (taxId !== null) return taxId === other.counterpartyTaxId;
  return (
    receipt.form === '609' &&
    name !== null &&
    name.toUpperCase() === other.counterpartyName?.toUpperCase()
  );
}

function findLastReceipt({ receipt, previousReceipts }: MemoryInput): Receipt | undefined {
  return previousReceipts
    .filter((other) => isSameCounterparty(receipt, other) && other.id !== receipt.id)
    .filter((other) => other.businessId === receipt.businessId && other.form === receipt.form)
    .filter((other) => other.awaiting === null && !isNote(other))
    .sort(compareByCreation)
    .pop();
}

/** Returns null when the net amount is zero or is split between goods and services. */
function findSoleAmountField(receipt: Receipt): NetAmountField | null {
  const { amountGoods, amountServices } = getStatedAmounts(receipt);
  if ((amountGoods === ZERO) === (amountServices === ZERO)) return null;
  return amountGoods === ZERO ? 'amountServices' : 'amountGoods';
}

/** The field for an amount not yet typed: where this counterparty's last receipt had it. */
export function getUsualAmountField(input: MemoryInput): NetAmountField {
  const last = findLastReceipt(input);
  return (last && findSoleAmountField(last)) ?? 'amountGoods';
}

function swapNetAmounts(amounts: InvoiceAmounts): Pick<InvoiceAmounts, NetAmountField> {
  return { amountGoods: amounts.amountServices, amountServices: amounts.amountGoods };
}

function recallAmountField(receipt: Receipt, last: Receipt): ReceiptPatch {
  const [currentField, lastField] = [receipt, last].map(findSoleAmountField);
  if (!currentField || !lastField || currentField === lastField) return {};
  const { foreignAmounts } = receipt;
  return {
    ...swapNetAmounts(receipt),
    ...(foreignAmounts && {
      foreignAmounts: { ...foreignAmounts, ...swapNetAmounts(foreignAmounts) },
    }),
  };
}

/** A mixed payment or one by credit note is particular to its invoice, so it is not recalled. */
function recallPaymentMethod(receipt: Receipt, last: Receipt): PaymentMethod {
  if (last.form !== '609' && isPaidInLaterPeriod(last)) return PAYMENT_METHOD.credit;
  const isParticular =
    last.paymentMethod === PAYMENT_METHOD.mixed || last.paymentMethod === PAYMENT_METHOD.creditNote;
  return isParticular ? receipt.paymentMethod : last.paymentMethod;
}

/**
 * Returns the patch that repeats the choices made on the counterparty's last reviewed receipt. It
 * changes no field that was typed or read with confidence.
 */
export function recallCounterparty(
  input: MemoryInput & { typedFields: readonly string[] },
): ReceiptPatch {
  const { receipt, typedFields } = input;
  const last = findLastReceipt(input);
  if (!last) return {};

  const recalled = { ...last, paymentMethod: recallPaymentMethod(receipt, last) };
  const entries = REMEMBERED_FIELDS[receipt.form]
    .filter(
      (field) =>
        !typedFields.includes(field) && receipt.fieldEvidence[field]?.needsReview !== false,
    )
    .filter((field) => recalled[field] !== null)
    .map((field) => [field, recalled[field]] as const);
  const isAmountTyped = NET_AMOUNT_FIELDS.some((field) => typedFields.includes(field));
  return {
    ...Object.fromEntries(entries),
    ...(!isAmountTyped && recallAmountField(receipt, last)),
  };
}
