import * as z from 'zod';
import type { Issue } from '../receipts/issue.ts';
import { checkItbisRate } from '../receipts/rules/amounts.ts';
import { consumerSummarySchema, type ConsumerSummary } from '../records/consumer-total.ts';
import { subtractMoney, sumMoney, ZERO, type Money } from '../values/money.ts';

export function getSummaryTotal({ amount, itbis, isc, otherTaxes, tip }: ConsumerSummary): Money {
  return sumMoney([amount, itbis, isc, otherTaxes, tip]);
}

/** Sets cash to what the other payments leave of the total, which is negative when they exceed it. */
export function balanceWithCash(summary: ConsumerSummary): ConsumerSummary {
  const nonCashTotal = sumMoney(Object.values({ ...summary.payments, cash: ZERO }));
  const cash = subtractMoney(getSummaryTotal(summary), nonCashTotal);
  return { ...summary, payments: { ...summary.payments, cash } };
}

export function listTypedTotalWarnings(summary: ConsumerSummary): Issue[] {
  const issue = checkItbisRate({ ...summary, amountGoods: summary.amount, amountServices: ZERO });
  return issue ? [issue] : [];
}

const { invoiceCount, amount } = consumerSummarySchema.shape;

/** A month's consumer sales as typed from the cash register. Its payments always add up. */
export const typedTotalSchema = z
  .custom<ConsumerSummary>()
  .transform((summary): z.input<typeof consumerSummarySchema> => balanceWithCash(summary))
  .pipe(
    consumerSummarySchema.extend({
      invoiceCount: invoiceCount.min(1),
      amount: amount.refine((value) => value !== ZERO, 'Expected an amount above zero'),
    }),
  );
