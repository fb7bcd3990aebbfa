import { getNetAmount } from '../receipts/amounts.ts';
import {
  getInvoiceKind,
  isConsumerPurchase,
  isCreditNote,
  isReportedUnderFiler,
} from '../receipts/classification.ts';
import type { Receipt, ReceiptPatch } from '../receipts/receipt.ts';
import type { Filer } from '../records/business.ts';
import { PAYMENT_METHOD } from '../regime/codes.ts';
import {
  ELECTRONIC_ISSUER_EXEMPTION_START,
  getRateOnDay,
  WITHHOLDINGS,
  type WithholdingDefinition,
  type WithholdingKind,
} from '../regime/withholding-rates.ts';
import type { Day } from '../values/day.ts';
import { multiplyMoney, prorateMoney, ZERO } from '../values/money.ts';
import { isElectronicNcf } from '../values/ncf.ts';
import { getTaxIdType } from '../values/tax-id.ts';
import type { LocalizedText } from '../values/text.ts';

type Withholding = Pick<Receipt, 'itbisWithheld' | 'isrWithheld' | 'isrWithholdingType'>;

export interface WithholdingSuggestion {
  kind: WithholdingKind;
  label: LocalizedText;
  patch: Withholding & { paymentDate: Day };
}

const RENT_EXPENSE_TYPE = '03';
const RENT_INCOME_TYPE = '04';
const LOAN_DETAILS = ['61', '62', '63', '64'];
const ROYALTY_DETAILS = ['81', '82', '83', '84'];

function listAbroadKinds({ serviceDetail }: Receipt): WithholdingKind[] {
  if (LOAN_DETAILS.includes(serviceDetail ?? '')) return ['abroadInterest'];
  if (ROYALTY_DETAILS.includes(serviceDetail ?? '')) return ['abroadRoyalties'];
  return ['abroadGeneral', 'abroadRoyalties'];
}

function listDomesticKinds(receipt: Receipt, business: Filer, paymentDate: Day): WithholdingKind[] {
  const isSale = receipt.form === '607';
  const kind = getInvoiceKind(receipt);
  if (kind === 'consumer' || isCreditNote(receipt) || isReportedUnderFiler(receipt)) return [];
  if (isSale && kind === 'government') return ['statePayment'];
  if (receipt.amountServices === ZERO) return kind === 'informalPurchase' ? ['informalGoods'] : [];

  const idTypes = [business.taxId, receipt.counterpartyTaxId ?? ''].map(getTaxIdType);
  const [sellerIdType, buyerIdType] = isSale ? idTypes : idTypes.reverse();
  if (sellerIdType === 'cedula') {
    const isRent = isSale
      ? receipt.incomeType === RENT_INCOME_TYPE
      : receipt.expenseType === RENT_EXPENSE_TYPE;
    return isRent ? ['individualRent'] : ['individualFees', 'individualTechnical'];
  }
  if (sellerIdType !== 'rnc' || buyerIdType !== 'rnc') return [];
  const isExempt = isElectronicNcf(receipt.ncf) && paymentDate >= ELECTRONIC_ISSUER_EXEMPTION_START;
  return isExempt ? ['securityServices'] : ['companyServices', 'securityServices'];
}

function createSuggestion(
  kind: WithholdingKind,
  receipt: Receipt,
  paymentDate: Day,
): WithholdingSuggestion {
  const { label, itbis, isr, isrType }: WithholdingDefinition = WITHHOLDINGS[kind];
  const netAmount = getNetAmount(receipt);
  const itbisBase =
    getInvoiceKind(receipt) === 'informalPurchase'
      ? receipt.itbis
      : prorateMoney(receipt.itbis, receipt.amountServices, netAmount);
  const isrBase = kind === 'statePayment' ? netAmount : receipt.amountServices;
  const withholding = normalizeWithholding(receipt, {
    itbisWithheld: multiplyMoney(itbisBase, getRateOnDay(itbis, paymentDate)),
    isrWithheld: multiplyMoney(isrBase, getRateOnDay(isr, paymentDate)),
    isrWithholdingType: isrType,
  });
  return { kind, label, patch: { ...withholding, paymentDate } };
}

function normalizeWithholding({ form }: Receipt, withholding: Partial<Withholding>): Withholding {
  const { itbisWithheld = ZERO, isrWithheld = ZERO, isrWithholdingType = null } = withholding;
  const needsType = form === '606' && isrWithheld !== ZERO;
  return { itbisWithheld, isrWithheld, isrWithholdingType: needsType ? isrWithholdingType : null };
}

/**
 * Lists the withholdings that may apply, the likeliest first, at the rates of the payment date.
 * Without one, an invoice on credit is taken as paid today and any other on its issue date.
 */
export function suggestWithholdings(input: {
  receipt: Receipt;
  business: Filer;
  today: Day;
}): WithholdingSuggestion[] {
  const { receipt, business, today } = input;
  if (getNetAmount(receipt) === ZERO) return [];
  const isOnCredit = receipt.paymentMethod === PAYMENT_METHOD.credit;
  const paymentDate = receipt.paymentDate ?? (isOnCredit ? null : receipt.issueDate) ?? today;
  const kinds =
    receipt.form === '609'
      ? listAbroadKinds(receipt)
      : listDomesticKinds(receipt, business, paymentDate);
  return kinds
    .map((kind) => createSuggestion(kind, receipt, paymentDate))
    .filter(({ patch }) => patch.itbisWithheld !== ZERO || patch.isrWithheld !== ZERO);
}

export function canRegisterPayment(receipt: Receipt): boolean {
  return (
    receipt.form !== '609' &&
    receipt.paymentDate === null &&
    !isCreditNote(receipt) &&
    !isConsumerPurchase(receipt)
  );
}

/** The patch of "Registrar pago". The receipt stays in its own period. */
export function createPaymentPatch(
  receipt: Receipt,
  payment: Partial<Withholding> & Pick<Receipt, 'paymentMethod'> & { paymentDate: Day },
): ReceiptPatch {
  const { paymentDate, paymentMethod } = payment;
  return { paymentDate, paymentMethod, ...normalizeWithholding(receipt, payment) };
}
