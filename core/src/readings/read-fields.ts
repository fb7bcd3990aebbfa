import {
  getTotalAmount,
  INVOICE_AMOUNT_FIELDS,
  ZERO_INVOICE_AMOUNTS,
  type InvoiceAmounts,
} from '../receipts/amounts.ts';
import { getInvoiceKind, isIssuedByBuyer } from '../receipts/classification.ts';
import type { InvoiceField, Receipt } from '../receipts/receipt.ts';
import type { Filer } from '../records/business.ts';
import { PAYMENT_METHOD } from '../regime/codes.ts';
import { compareMoney, subtractMoney, sumMoney, ZERO, type Money } from '../values/money.ts';
import { hasValidCheckDigit } from '../values/tax-id.ts';
import type { ReadField, ReadingFields } from './reading.ts';

/** The values of a reading, with their evidence, under the names of a receipt's fields. */
export type ReadReceiptFields = { [Field in InvoiceField]?: ReadField<Receipt[Field]> };

function createDerivedField<Value>(value: Value): ReadField<Value> {
  return { value, confidence: 1, needsReview: false };
}

function mapPrintedFiler(
  taxId: ReadField<string> | undefined,
  name: ReadField<string> | undefined,
  business: Filer,
): ReadReceiptFields {
  const printedFilerName = name && { ...name, needsReview: false };
  if (taxId?.value === business.taxId) {
    return { printedFilerName, printedFilerTaxId: { ...taxId, needsReview: false } };
  }
  // An uncertain number that fails its check digit is a misreading, not another taxpayer.
  const isMisread = taxId?.needsReview === true && !hasValidCheckDigit(taxId.value);
  return { printedFilerName, printedFilerTaxId: isMisread ? undefined : taxId };
}

function mapParties(fields: ReadingFields, receipt: Receipt, business: Filer): ReadReceiptFields {
  if (receipt.form !== '607' && !isIssuedByBuyer(receipt)) {
    return {
      counterpartyTaxId: fields.issuerTaxId,
      counterpartyName: fields.issuerName,
      ...mapPrintedFiler(fields.buyerTaxId ?? fields.buyerForeignId, fields.buyerName, business),
    };
  }
  // On types 41 and 47, the document's "buyer" is the supplier.
  const isPassport = receipt.form === '607' && !fields.buyerTaxId && !!fields.buyerForeignId;
  return {
    counterpartyTaxId: fields.buyerTaxId ?? fields.buyerForeignId,
    counterpartyName: fields.buyerName,
    isPassport: isPassport ? createDerivedField(true) : undefined,
    ...mapPrintedFiler(fields.issuerTaxId, fields.issuerName, business),
  };
}

function findNetAmount(fields: ReadingFields): ReadField<Money> | undefined {
  const { subtotal, total, itbis, isc, otherTaxes, tip } = fields;
  if (subtotal || !total) return subtotal;
  const charges = [itbis, isc, otherTaxes, tip].filter((field) => field !== undefined);
  const value = subtractMoney(total.value, sumMoney(charges.map((field) => field.value)));
  const needsReview = [total, ...charges].some((field) => field.needsReview);
  return compareMoney(value, ZERO) < 0 ? undefined : { ...total, value, needsReview };
}

/** The net amount goes to goods unless the invoice shows a service. */
function splitNetAmount(fields: ReadingFields): ReadReceiptFields {
  const net = findNetAmount(fields);
  if (!net) return { amountGoods: fields.amountGoods, amountServices: fields.amountServices };
  const services = fields.amountServices?.value ?? ZERO;
  if (services === ZERO) return { amountGoods: net };
  if (compareMoney(services, net.value) >= 0) return { amountServices: net };
  return {
    amountGoods: { ...net, value: subtractMoney(net.value, services) },
    amountServices: { ...net, value: services },
  };
}

function collectAmounts(mapped: ReadReceiptFields): ReadField<InvoiceAmounts> {
  const amounts = { ...ZERO_INVOICE_AMOUNTS };
  for (const name of INVOICE_AMOUNT_FIELDS) amounts[name] = mapped[name]?.value ?? ZERO;
  return createDerivedField(amounts);
}

function mapDomesticFields(fields: ReadingFields, receipt: Receipt): ReadReceiptFields {
  const { itbis, isc, otherTaxes, tip, total, itbisUse, incomeType, paymentSplit } = fields;
  const mapped: ReadReceiptFields = {
    ...splitNetAmount(fields),
    ...{ itbis, isc, otherTaxes, tip, printedTotal: total, itbisUse },
    // Only a sale uses these, but a purchase may yet be moved to the 607.
    ...{ incomeType, paymentSplit },
  };
  if (receipt.currency === 'DOP') return mapped;
  return { ...mapped, paymentSplit: undefined, foreignAmounts: collectAmounts(mapped) };
}

function mapPaymentAbroadFields(fields: ReadingFields, receipt: Receipt): ReadReceiptFields {
  const mapped = { amountForeign: fields.total ?? fields.subtotal, paymentDate: fields.issueDate };
  const kind = getInvoiceKind(receipt);
  if (kind === null || kind === 'paymentAbroad') return mapped;

  // A Dominican invoice must move to another form, which needs its parts.
  const domestic = mapDomesticFields(fields, receipt);
  const foreignAmounts = collectAmounts(domestic);
  const amountForeign = createDerivedField(getTotalAmount(foreignAmounts.value));
  return { ...domestic, ...mapped, foreignAmounts, amountForeign };
}

/** No invoice states when it was paid, so the date assumed for its withholdings is flagged. */
function mapWithholdings(fields: ReadingFields, receipt: Receipt): ReadReceiptFields {
  const { itbisWithheld, isrWithheld, issueDate, paymentMethod } = fields;
  const isStated = [itbisWithheld, isrWithheld].some((field) => field && field.value !== ZERO);
  const isOnlyExpected =
    paymentMethod?.value === PAYMENT_METHOD.credit && !isIssuedByBuyer(receipt);
  if (!isStated || isOnlyExpected || receipt.currency !== 'DOP') return {};
  return {
    itbisWithheld,
    isrWithheld,
    paymentDate: issueDate && { ...issueDate, needsReview: true },
  };
}

/** `receipt` already has the NCF, modified NCF and currency that it will keep. */
export function mapReadFields(
  fields: ReadingFields,
  receipt: Receipt,
  business: Filer,
): ReadReceiptFields {
  const { ncf, modifiedNcf, modifiedIssueDate, issueDate } = fields;
  const { currency, paymentMethod, documentNumber, country } = fields;
  return {
    ...{ ncf, modifiedNcf, modifiedIssueDate, issueDate },
    ...{ currency, paymentMethod, documentNumber, country },
    ...mapParties(fields, receipt, business),
    ...(receipt.form === '609'
      ? mapPaymentAbroadFields(fields, receipt)
      : mapDomesticFields(fields, receipt)),
    ...mapWithholdings(fields, receipt),
  };
}
