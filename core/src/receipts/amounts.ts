import * as z from 'zod';
import { moneySchema, sumMoney, ZERO, type Money } from '../values/money.ts';

/** The parts that add up to an invoice's total. */
export const invoiceAmountsSchema = z.object({
  amountGoods: moneySchema,
  amountServices: moneySchema,
  itbis: moneySchema,
  isc: moneySchema,
  otherTaxes: moneySchema,
  tip: moneySchema,
});
export type InvoiceAmounts = z.infer<typeof invoiceAmountsSchema>;
export const INVOICE_AMOUNT_FIELDS = invoiceAmountsSchema.keyof().options;

/** The fields that divide the net amount between goods and services. */
export const NET_AMOUNT_FIELDS = ['amountGoods', 'amountServices', 'foreignAmounts'];

export const ZERO_INVOICE_AMOUNTS: InvoiceAmounts = {
  amountGoods: ZERO,
  amountServices: ZERO,
  itbis: ZERO,
  isc: ZERO,
  otherTaxes: ZERO,
  tip: ZERO,
};

const paymentAmountSchema = moneySchema.default(ZERO);

/** The 607's seven payment columns, in the file's order. They include taxes. */
export const paymentSplitSchema = z.object({
  cash: paymentAmountSchema,
  transfer: paymentAmountSchema,
  card: paymentAmountSchema,
  credit: paymentAmountSchema,
  giftVoucher: paymentAmountSchema,
  barter: paymentAmountSchema,
  other: paymentAmountSchema,
});
export type PaymentSplit = z.infer<typeof paymentSplitSchema>;
export const PAYMENT_COLUMNS = paymentSplitSchema.keyof().options;
export const ZERO_PAYMENT_SPLIT: PaymentSplit = paymentSplitSchema.parse({});

/** The amount billed, before taxes and tip. */
export function getNetAmount(amounts: InvoiceAmounts): Money {
  return sumMoney([amounts.amountGoods, amounts.amountServices]);
}

export function getTotalAmount(amounts: InvoiceAmounts): Money {
  return sumMoney(INVOICE_AMOUNT_FIELDS.map((field) => amounts[field]));
}

/** The amounts as the invoice states them, before any conversion. A 609's are in pesos. */
export function getStatedAmounts(
  receipt: InvoiceAmounts & {
    form: string;
    currency: string;
    foreignAmounts: InvoiceAmounts | null;
  },
): InvoiceAmounts {
  if (receipt.currency === 'DOP' || receipt.form === '609') return receipt;
  return receipt.foreignAmounts ?? receipt;
}
