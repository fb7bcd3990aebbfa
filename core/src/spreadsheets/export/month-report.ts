import type { Filing } from '../../filings/prepare-filing.ts';
import { PAYMENT_COLUMNS } from '../../receipts/amounts.ts';
import { PAYMENT_COLUMN_LABELS } from '../../receipts/labels.ts';
import type { Business } from '../../records/business.ts';
import type { ConsumerSummary } from '../../records/consumer-total.ts';
import type { Money } from '../../values/money.ts';
import type { Period } from '../../values/period.ts';

// The exported documents are in Spanish in every locale: they go to DGII or to an accountant.

/** Some or all of one business's filings for one period. */
export interface MonthReport {
  business: Pick<Business, 'name' | 'taxId'>;
  period: Period;
  filings: readonly Filing[];
}

/** The amounts in the order in which the portal asks for them. */
export function listSummaryAmounts(summary: ConsumerSummary): [label: string, amount: Money][] {
  return [
    ['Monto facturado', summary.amount],
    ['ITBIS facturado', summary.itbis],
    ['Impuesto selectivo al consumo', summary.isc],
    ['Otros impuestos o tasas', summary.otherTaxes],
    ['Propina legal', summary.tip],
    ...PAYMENT_COLUMNS.map((column): [string, Money] => [
      PAYMENT_COLUMN_LABELS[column].es,
      summary.payments[column],
    ]),
  ];
}
