import { getNetAmount, PAYMENT_COLUMNS, ZERO_PAYMENT_SPLIT } from '../receipts/amounts.ts';
import type { Receipt } from '../receipts/receipt.ts';
import { compareByCreation } from '../receipts/validation-context.ts';
import type { ConsumerSummary, ConsumerTotal } from '../records/consumer-total.ts';
import { sumMoney } from '../values/money.ts';
import type { Period } from '../values/period.ts';
import { classifyConsumerImports } from './consumer-imports.ts';
import { getReportedReceipt } from './entries.ts';
import { omitLaterPaymentIssues } from './filing-receipts.ts';
import { isReportable, type Ledger } from './ledger.ts';
import { createNcfRangeLookup } from './ncf-ranges.ts';
import { getPaymentColumns } from './rows.ts';

/** Two devices can each type a total for one month. Only the newest counts. */
export function findTypedConsumerTotal(
  consumerTotals: readonly ConsumerTotal[],
  period: Period,
): ConsumerTotal | undefined {
  return consumerTotals
    .filter((total) => total.period === period && total.source === 'typed')
    .sort(compareByCreation)
    .pop();
}

export function summarizeSale(sale: Receipt): ConsumerSummary {
  const { itbis, isc, otherTaxes, tip } = sale;
  const payments = getPaymentColumns(sale);
  return { invoiceCount: 1, amount: getNetAmount(sale), itbis, isc, otherTaxes, tip, payments };
}

export function sumSummaries(parts: readonly ConsumerSummary[]): ConsumerSummary {
  const payments = { ...ZERO_PAYMENT_SPLIT };
  for (const column of PAYMENT_COLUMNS) {
    payments[column] = sumMoney(parts.map((part) => part.payments[column]));
  }
  return {
    invoiceCount: parts.reduce((count, part) => count + part.invoiceCount, 0),
    amount: sumMoney(parts.map((part) => part.amount)),
    itbis: sumMoney(parts.map((part) => part.itbis)),
    isc: sumMoney(parts.map((part) => part.isc)),
    otherTaxes: sumMoney(parts.map((part) => part.otherTaxes)),
    tip: sumMoney(parts.map((part) => part.tip)),
    payments,
  };
}

/**
 * The portal's "Resumen General de Facturas de Consumo", which also covers the consumer invoices
 * that have a 607 row. Returns null for a month without consumer sales.
 */
export function getConsumerSummary(ledger: Ledger, period: Period): ConsumerSummary | null {
  const imports = classifyConsumerImports(ledger.consumerTotals).counted;
  const isImported = createNcfRangeLookup(imports.flatMap(({ ncfRanges }) => ncfRanges));
  const sales = ledger.receipts
    .filter((receipt) => receipt.period === period && receipt.form === '607' && receipt.isConsumer)
    .map(omitLaterPaymentIssues)
    .filter((sale) => isReportable(sale) && !isImported(sale.ncf ?? ''))
    .map((sale) => summarizeSale(getReportedReceipt(sale, sale, ledger.context)));
  const typedTotal = findTypedConsumerTotal(ledger.consumerTotals, period);
  const parts = [
    ...sales,
    ...imports.filter((total) => total.period === period),
    ...(typedTotal ? [typedTotal] : []),
  ];
  return parts.length === 0 ? null : sumSummaries(parts);
}
