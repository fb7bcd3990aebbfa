import {
  getNetAmount,
  getTotalAmount,
  ZERO_PAYMENT_SPLIT,
  type PaymentSplit,
} from '../receipts/amounts.ts';
import { isCreditNote, isNote, isReportedUnderFiler } from '../receipts/classification.ts';
import { hasWithholding } from '../receipts/payment.ts';
import type { Receipt } from '../receipts/receipt.ts';
import type { ValidationContext } from '../receipts/validation-context.ts';
import { ANNEX_A_MAP } from '../regime/annex-a-map.ts';
import { PAYMENT_METHOD } from '../regime/codes.ts';
import type { LayoutRow } from '../regime/layouts.ts';
import { MAX_FIELD_LENGTH } from '../regime/thresholds.ts';
import { ZERO } from '../values/money.ts';
import { getTaxIdType } from '../values/tax-id.ts';
import { foldToFileText, keepAlphanumeric } from '../values/text.ts';
import { getBoxRoute } from './box-route.ts';

// Each function takes a receipt that has no errors, as `getReportedReceipt` returns it.

type SharedColumn = keyof LayoutRow<'606'> & keyof LayoutRow<'607'>;
type SharedFields = Pick<
  LayoutRow<'606'>,
  Exclude<SharedColumn, 'itbisCollected' | 'isrCollected'>
>;

const ID_TYPE_CODES = { rnc: '1', cedula: '2', passport: '3' };
const PAYEE_KIND_CODES = { person: '1', company: '2' };

const PAYMENT_COLUMN_BY_METHOD = {
  [PAYMENT_METHOD.cash]: 'cash',
  [PAYMENT_METHOD.transfer]: 'transfer',
  [PAYMENT_METHOD.card]: 'card',
  [PAYMENT_METHOD.credit]: 'credit',
  [PAYMENT_METHOD.barter]: 'barter',
  [PAYMENT_METHOD.creditNote]: 'other',
} satisfies Record<string, keyof PaymentSplit>;

export function getPaymentColumns(sale: Receipt): PaymentSplit {
  if (isCreditNote(sale)) return ZERO_PAYMENT_SPLIT;
  if (sale.paymentMethod === PAYMENT_METHOD.mixed)
    return { ...ZERO_PAYMENT_SPLIT, ...sale.paymentSplit };
  return {
    ...ZERO_PAYMENT_SPLIT,
    [PAYMENT_COLUMN_BY_METHOD[sale.paymentMethod]]: getTotalAmount(sale),
  };
}

function getPartyFields(
  receipt: Receipt,
  { business }: ValidationContext,
): Pick<SharedFields, 'taxId' | 'taxIdType'> {
  const isFiler = isReportedUnderFiler(receipt);
  const taxId = isFiler ? business.taxId : receipt.counterpartyTaxId;
  if (taxId !== null && !isFiler && receipt.form === '607' && receipt.isPassport) {
    return { taxId: keepAlphanumeric(taxId).toUpperCase(), taxIdType: ID_TYPE_CODES.passport };
  }
  const type = getTaxIdType(taxId ?? '');
  return { taxId, taxIdType: type && ID_TYPE_CODES[type] };
}

function getSharedFields(receipt: Receipt, context: ValidationContext): SharedFields {
  const { taxId, taxIdType } = getPartyFields(receipt, context);
  return {
    taxId,
    taxIdType,
    ncf: receipt.ncf,
    modifiedNcf: isNote(receipt) ? receipt.modifiedNcf : null,
    issueDate: receipt.issueDate,
    amount: getNetAmount(receipt),
    itbis: receipt.itbis,
    itbisWithheld: receipt.itbisWithheld,
    isrWithheld: receipt.isrWithheld,
    isc: receipt.isc,
    otherTaxes: receipt.otherTaxes,
    tip: receipt.tip,
  };
}

function createPurchaseRow(purchase: Receipt, context: ValidationContext): LayoutRow<'606'> {
  const box = getBoxRoute(purchase, context).goods;
  const isCost = ANNEX_A_MAP.costBoxes.includes(box);
  return {
    expenseType: purchase.expenseType,
    paymentDate: purchase.paymentDate,
    amountServices: purchase.amountServices,
    amountGoods: purchase.amountGoods,
    itbisProportional: box === ANNEX_A_MAP.proportionalBox ? purchase.itbis : ZERO,
    itbisCost: isCost ? purchase.itbis : ZERO,
    itbisClaimed: isCost ? ZERO : purchase.itbis,
    itbisCollected: ZERO,
    isrWithholdingType: purchase.isrWithholdingType,
    isrCollected: ZERO,
    paymentMethod: purchase.paymentMethod,
    ...getSharedFields(purchase, context),
  };
}

function createSaleRow(sale: Receipt, context: ValidationContext): LayoutRow<'607'> {
  return {
    incomeType: sale.incomeType,
    withholdingDate: hasWithholding(sale) ? sale.paymentDate : null,
    itbisCollected: null,
    isrCollected: null,
    ...getSharedFields(sale, context),
    ...getPaymentColumns(sale),
  };
}

function createPaymentAbroadRow(payment: Receipt): LayoutRow<'609'> {
  const payeeName = foldToFileText(payment.counterpartyName ?? '');
  return {
    payeeName: payeeName.slice(0, MAX_FIELD_LENGTH.payeeName).trimEnd(),
    payeeKind: PAYEE_KIND_CODES[payment.payeeKind],
    payeeId: foldToFileText(payment.counterpartyTaxId ?? ''),
    country: payment.country,
    serviceType: payment.serviceDetail?.charAt(0) ?? null,
    serviceDetail: payment.serviceDetail,
    relatedParty: payment.relatedParty ? '1' : '0',
    documentNumber: keepAlphanumeric(payment.documentNumber ?? payment.ncf ?? ''),
    issueDate: payment.issueDate,
    amount: payment.amountServices,
    withholdingDate: hasWithholding(payment) ? payment.paymentDate : null,
    presumedIncome: payment.presumedIncome ?? payment.amountServices,
    isrWithheld: payment.isrWithheld,
  };
}

export const ROW_FACTORIES = {
  606: createPurchaseRow,
  607: createSaleRow,
  609: createPaymentAbroadRow,
};
