import type { ValidatedReceipt } from '../receipts/issue.ts';
import type { ConsumerSummary } from '../records/consumer-total.ts';
import { subtractMoney, sumMoney, ZERO, type Money } from '../values/money.ts';
import type { Period } from '../values/period.ts';
import { buildAnnexA } from './annex-a.ts';
import { getConsumerSummary } from './consumer-summary.ts';
import { getReportedReceipt, sumReportedReceipts } from './entries.ts';
import { listFilingReceipts } from './filing-receipts.ts';
import { createLedger, isReportable, type Ledger, type LedgerInput } from './ledger.ts';

/** It omits what only the IT-1 knows: earlier credit, imports and the proportionality coefficient. */
export interface ItbisEstimate {
  period: Period;
  charged: Money;
  deductible: Money;
  withheldByCustomers: Money;
  lostToConsumerInvoices: Money;
  /** Charged, less deductible and withheld. Negative when it is in the filer's favor. */
  balance: Money;
}

export function buildItbisEstimate(
  ledger: Ledger,
  period: Period,
  consumerSummary: ConsumerSummary | null,
): ItbisEstimate {
  const key = { form: '607', period } as const;
  const sales = listFilingReceipts(ledger.receipts, key)
    .filter(isReportable)
    .map((sale) => getReportedReceipt(sale, key, ledger.context));
  const otherSales = sales.filter(({ isConsumer }) => !isConsumer);
  const consumerItbis = consumerSummary?.itbis ?? ZERO;
  const charged = sumMoney([sumReportedReceipts(otherSales, period).itbis, consumerItbis]);
  const withheldByCustomers = sumReportedReceipts(sales, period).itbisWithheld;

  const { boxes, leftOut } = buildAnnexA(ledger, period);
  const consumerPurchases = leftOut.filter(({ reason }) => reason === 'consumerPurchase');
  const deductible = boxes[52].total;
  return {
    period,
    charged,
    deductible,
    withheldByCustomers,
    lostToConsumerInvoices: sumMoney(consumerPurchases.map(({ itbis }) => itbis)),
    balance: subtractMoney(charged, sumMoney([deductible, withheldByCustomers])),
  };
}

export function estimateItbis(
  input: LedgerInput<ValidatedReceipt> & { periods: readonly Period[] },
): ItbisEstimate[] {
  const ledger = createLedger(input);
  return input.periods.map((period) =>
    buildItbisEstimate(ledger, period, getConsumerSummary(ledger, period)),
  );
}
