import * as z from 'zod';
import { LIMITS } from '../limits.ts';
import { PAYMENT_COLUMNS, paymentSplitSchema } from '../receipts/amounts.ts';
import { moneySchema } from '../values/money.ts';
import { isWellFormedNcf } from '../values/ncf.ts';
import { periodRecordSchema } from './period-record.ts';

const ncfSchema = z.string().refine(isWellFormedNcf, 'Expected a well-formed NCF');

/** The figures of the portal's "Resumen General de Facturas de Consumo". */
export const consumerSummarySchema = z.object({
  invoiceCount: z.int().min(0).max(100_000_000),
  /** Before taxes. */
  amount: moneySchema,
  itbis: moneySchema,
  isc: moneySchema,
  otherTaxes: moneySchema,
  tip: moneySchema,
  payments: paymentSplitSchema,
});
export type ConsumerSummary = z.infer<typeof consumerSummarySchema>;

/** Equal figures give equal text. */
export function serializeSummary(summary: ConsumerSummary | null): string {
  if (summary === null) return '';
  const { invoiceCount, amount, itbis, isc, otherTaxes, tip, payments } = summary;
  const paymentAmounts = PAYMENT_COLUMNS.map((column) => payments[column]);
  return [invoiceCount, amount, itbis, isc, otherTaxes, tip, ...paymentAmounts].join();
}

/** Consumer sales of a month that have no receipt of their own. It uses no quota. */
export const consumerTotalSchema = periodRecordSchema.extend({
  /** Typed from the cash register's report, or added up from an imported spreadsheet. */
  source: z.enum(['typed', 'import']),
  ...consumerSummarySchema.shape,
  /** The NCFs that an import added up, so that none of them is counted again. */
  ncfRanges: z.array(z.object({ first: ncfSchema, last: ncfSchema })).max(LIMITS.rowsPerImport),
});
export type ConsumerTotal = z.infer<typeof consumerTotalSchema>;

export const consumerTotalPatchSchema = consumerTotalSchema
  .omit({ id: true, businessId: true, period: true, source: true, createdAt: true })
  .partial();
